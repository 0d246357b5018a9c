import type { Pace } from '@waypurse/core/budget/pace';
import { type MinorUnits, multiplyAndDivide } from '@waypurse/core/money/amount';
import type { CurrencyCode } from '@waypurse/core/money/currencies';

import type { I18n } from '../../i18n/i18n';

export type Figure = 'spent' | 'remaining' | 'safeDaily' | 'dailyAverage' | 'projected';

export interface CalculationStep {
  label: string;
  value: string;
  isResult?: boolean;
}

/** Returns the calculation behind `figure` with the trip's own numbers. */
export function explainFigure(
  { t, format }: I18n,
  figure: Figure,
  pace: Pace,
  homeCurrency: CurrencyCode,
): CalculationStep[] {
  const { breakdown, budget, spent } = pace;
  const createStep = (label: string, amount: MinorUnits): CalculationStep => ({
    label,
    value: format.formatMoney(amount, homeCurrency),
  });
  const createOptionalStep = (label: string, amount: MinorUnits): CalculationStep[] =>
    amount === 0 ? [] : [createStep(label, amount)];
  const createResult = (label: string, amount: MinorUnits): CalculationStep => ({
    label,
    value: format.formatMoney(amount, homeCurrency, spent),
    isResult: true,
  });
  const pacedSpending = breakdown.unmarked + breakdown.spreadElapsed;
  const daysElapsedStep = {
    label: t('explain.daysElapsed'),
    value: `÷ ${format.formatNumber(pace.daysElapsed)}`,
  };

  switch (figure) {
    case 'spent':
      return [
        createStep(t('explain.unmarked'), breakdown.unmarked),
        ...createOptionalStep(t('explain.oneOff'), breakdown.oneOff),
        ...createOptionalStep(t('explain.spread'), breakdown.spread),
        createResult(t('figure.spent'), spent.amount),
      ];
    case 'dailyAverage':
      return [
        createStep(t('figure.spent'), spent.amount),
        ...createOptionalStep(t('explain.oneOff'), -breakdown.oneOff),
        ...createOptionalStep(t('explain.spreadAhead'), breakdown.spreadElapsed - breakdown.spread),
        daysElapsedStep,
        createResult(t('figure.dailyAverage'), pace.dailyAverage),
      ];
    case 'projected':
      return [
        createStep(t('explain.paced'), pacedSpending),
        daysElapsedStep,
        { label: t('explain.tripDays'), value: `× ${format.formatNumber(pace.tripDays)}` },
        ...createOptionalStep(t('explain.plusOneOff'), breakdown.oneOff),
        ...createOptionalStep(
          t('explain.plusSpread'),
          pace.projected -
            breakdown.oneOff -
            multiplyAndDivide(pacedSpending, pace.tripDays, pace.daysElapsed),
        ),
        createResult(t('figure.projected'), pace.projected),
      ];
    case 'safeDaily':
      if (!budget) return [];
      return [
        createStep(t('figure.remaining'), Math.max(budget.remaining, 0)),
        { label: t('explain.daysLeft'), value: `÷ ${format.formatNumber(pace.daysLeft)}` },
        createResult(t('figure.safeDaily'), budget.safeDaily),
      ];
    case 'remaining': {
      if (!budget) return [];
      const todaySteps = [
        createStep(t('explain.allowanceToday'), budget.leftToday + breakdown.unmarkedToday),
        createStep(t('explain.spentToday'), -breakdown.unmarkedToday),
        createResult(t('explain.leftToday'), budget.leftToday),
      ];
      return [
        createStep(t('field.budget'), budget.total),
        createStep(t('figure.spent'), -spent.amount),
        createResult(t('figure.remaining'), budget.remaining),
        ...(pace.phase === 'active' ? todaySteps : []),
      ];
    }
  }
}
