import type { BudgetPace, Pace } from '@waypurse/core/budget/pace';
import { sumBy } from '@waypurse/core/collections';
import { getShare } from '@waypurse/core/ledger/expense';
import type { MinorUnits } from '@waypurse/core/money/amount';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Figure } from './figures';
import type { LocalMoneyFormatter } from './useLocalMoney';
import { describeVerdict } from '../../i18n/describeBudget';
import { joinParts } from '../../i18n/i18n';
import { useI18n } from '../../i18n/useI18n';
import { isSharedTrip, type Ledger } from '../../services/ledger';
import { applyOpacity } from '../../theme/colors';
import { BLACK, RADII, SPACING, WHITE } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { FittedText } from '../ui/FittedText';
import { HeroSurface } from '../ui/HeroSurface';
import { Row } from '../ui/Layout';
import { TONE_ICONS } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Overline } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface FigureProps {
  ledger: Ledger;
  pace: Pace;
  formatLocalMoney: LocalMoneyFormatter;
  onExplain(figure: Figure): void;
}

function BudgetPanel({
  ledger,
  pace,
  budget,
  formatLocalMoney,
  onExplain,
}: FigureProps & { budget: BudgetPace }): ReactElement {
  const { t, format } = useI18n();
  const { homeCurrency } = ledger.trip;
  const formatMagnitude = (amount: MinorUnits): string =>
    format.formatMoney(Math.abs(amount), homeCurrency, pace.spent);
  const total = format.formatMoney(budget.total, homeCurrency, { trimZeroFraction: true });
  const showsToday = pace.phase === 'active' && budget.status !== 'over_budget';
  return (
    <Touchable onPress={() => onExplain('remaining')} style={styles.panel}>
      <Row justify="space-between" wrap lineGap="none">
        <Text size="sm" color="onFill">
          <Text size="sm" weight="bold" color="onFill">
            {formatMagnitude(budget.remaining)}
          </Text>{' '}
          {t(budget.remaining < 0 ? 'pace.over' : 'pace.remaining')}
        </Text>
        <Text size="sm" color="onFill">
          {t(isSharedTrip(ledger) ? 'budget.ofGroupTotal' : 'budget.ofTotal', { amount: total })}
        </Text>
      </Row>
      <ProgressBar
        label={t('budget.used')}
        fraction={pace.spent.amount / budget.total}
        color={WHITE}
        trackColor={applyOpacity(WHITE, 0.28)}
      />
      {showsToday ? (
        <Text size="sm" color="onFill">
          <Text size="sm" weight="bold" color="onFill">
            {formatMagnitude(budget.leftToday)}
          </Text>{' '}
          {joinParts(
            t(budget.leftToday < 0 ? 'pace.overToday' : 'pace.leftToday'),
            formatLocalMoney(Math.abs(budget.leftToday)),
          )}
        </Text>
      ) : null}
    </Touchable>
  );
}

export function SpendingHero(props: FigureProps): ReactElement {
  const { ledger, pace, onExplain } = props;
  const i18n = useI18n();
  const { t, format } = i18n;
  const { color, homeCurrency } = ledger.trip;
  const verdict = describeVerdict(i18n, pace, homeCurrency);
  const ownShare = isSharedTrip(ledger)
    ? sumBy(ledger.expenses, (expense) => getShare(expense, ledger.selfId))
    : null;

  return (
    <HeroSurface color={color} style={styles.hero}>
      <Touchable onPress={() => onExplain('spent')}>
        <Row justify="space-between">
          <Overline color="onFill">{t(ownShare === null ? 'figure.spent' : 'figure.groupSpent')}</Overline>
          <Badge tone="onFill" icon={TONE_ICONS[verdict.tone]} label={verdict.label} />
        </Row>
        <FittedText size="hero" weight="bold" color="onFill">
          {format.formatMoney(pace.spent.amount, homeCurrency, pace.spent)}
        </FittedText>
        {ownShare === null ? null : (
          <Text size="sm" weight="medium" color="onFill">
            {t('split.yourShare', { amount: format.formatMoney(ownShare, homeCurrency, pace.spent) })}
          </Text>
        )}
      </Touchable>
      {pace.budget ? <BudgetPanel {...props} budget={pace.budget} /> : null}
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.md },
  panel: {
    gap: SPACING.sm,
    padding: 14,
    borderRadius: RADII.tile,
    backgroundColor: applyOpacity(BLACK, 0.18),
  },
});
