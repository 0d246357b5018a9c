import { type BudgetLevel, getBudgetLevel } from '@waypurse/core/budget/categoryUsage';
import type { Pace } from '@waypurse/core/budget/pace';
import type { Total } from '@waypurse/core/ledger/totals';
import type { MinorUnits } from '@waypurse/core/money/amount';
import type { CurrencyCode } from '@waypurse/core/money/currencies';

import type { I18n } from './i18n';
import type { Tone } from '../theme/tokens';

export interface Verdict {
  tone: Tone;
  /** Two or three words for a badge. */
  label: string;
  sentence: string;
}

export const BUDGET_LEVEL_TONES: Record<BudgetLevel, Tone> = {
  normal: 'good',
  warning: 'warning',
  exceeded: 'bad',
};

export function describePhase({ t }: I18n, pace: Pace): string {
  if (pace.phase === 'upcoming') return t('pace.startsIn', { count: pace.daysUntilStart });
  if (pace.phase === 'ended') return t('pace.endedAfter', { count: pace.tripDays });
  return pace.tripDays === 1
    ? t('pace.dayTrip')
    : t('pace.dayOf', { day: pace.daysElapsed, total: pace.tripDays });
}

export function describeVerdict(i18n: I18n, pace: Pace, homeCurrency: CurrencyCode): Verdict {
  const { t, format } = i18n;
  const { budget, phase } = pace;
  const formatMoney = (amount: MinorUnits): string =>
    format.formatMoney(Math.abs(amount), homeCurrency, pace.spent);

  if (budget?.status === 'over_budget') {
    const sentence = t(phase === 'ended' ? 'verdict.endedOver' : 'verdict.overBy', {
      amount: formatMoney(budget.remaining),
    });
    return { tone: 'bad', label: t('verdict.over'), sentence };
  }
  if (phase === 'upcoming')
    return { tone: 'neutral', label: t('verdict.upcoming'), sentence: describePhase(i18n, pace) };
  if (!budget) {
    return {
      tone: 'neutral',
      label: t('verdict.noBudget'),
      sentence: t('verdict.average', { amount: formatMoney(pace.dailyAverage) }),
    };
  }
  if (phase === 'ended') {
    return {
      tone: BUDGET_LEVEL_TONES[getBudgetLevel(pace.spent.amount, budget.total)],
      label: t('verdict.within'),
      sentence:
        budget.remaining === 0
          ? t('verdict.endedExactly')
          : t('verdict.endedUnder', { amount: formatMoney(budget.remaining) }),
    };
  }
  if (budget.exhaustedOn) {
    return {
      tone: 'warning',
      label: t('verdict.fast'),
      sentence: t('verdict.runsOut', { day: format.formatDay(budget.exhaustedOn) }),
    };
  }
  return {
    tone: 'good',
    label: t('verdict.onTrack'),
    sentence: t('verdict.onTrackWith', { amount: formatMoney(budget.safeDaily) }),
  };
}

/** Returns the state of a category budget in words, such as "Nearly spent · €45.00 left". */
export function describeBudgetUse(
  { t, format }: I18n,
  spent: Pick<Total, 'amount' | 'isEstimate'>,
  budget: MinorUnits,
  homeCurrency: CurrencyCode,
): string {
  if (spent.amount === budget) return t('budget.fullySpent');
  const amount = format.formatMoney(Math.abs(budget - spent.amount), homeCurrency, spent);
  return t(`budget.level.${getBudgetLevel(spent.amount, budget)}`, { amount });
}
