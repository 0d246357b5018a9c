import type { MinorUnits } from '@waypurse/core/money/amount';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { FigureProps } from './SpendingHero';
import { useI18n } from '../../i18n/useI18n';
import { SPACING, SWATCHES } from '../../theme/tokens';
import { TouchableCard } from '../ui/Card';
import { FittedText } from '../ui/FittedText';
import { IconTile } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const TILE_STYLES = {
  safeDaily: { icon: 'wallet', color: SWATCHES.green },
  dailyAverage: { icon: 'calendar', color: SWATCHES.coral },
  projected: { icon: 'trending-up', color: SWATCHES.violet },
} as const;

/** Longer amounts, or larger text, get a row each. */
const MAX_SIDE_BY_SIDE_LENGTH = 11;

interface Stat {
  figure: keyof typeof TILE_STYLES;
  amount: MinorUnits;
  caption: string;
}

/** Safe daily, daily average and projected cost. Without a budget, or after the trip, only the average applies. */
export function StatTiles({ ledger, pace, formatLocalMoney, onExplain }: FigureProps): ReactElement {
  const { t, format } = useI18n();
  const { fontScale } = useWindowDimensions();
  const { homeCurrency } = ledger.trip;
  const { budget, projected } = pace;
  const formatShort = (amount: MinorUnits): string =>
    format.formatMoney(amount, homeCurrency, { ...pace.spent, trimZeroFraction: true });

  const average: Stat = {
    figure: 'dailyAverage',
    amount: pace.dailyAverage,
    caption:
      pace.phase === 'active'
        ? t('pace.today', { amount: formatShort(pace.breakdown.unmarkedToday) })
        : t('pace.overDays', { count: pace.tripDays }),
  };
  const stats: Stat[] =
    budget && pace.phase === 'active'
      ? [
          {
            figure: 'safeDaily',
            amount: budget.safeDaily,
            caption: formatLocalMoney(budget.safeDaily) ?? t('pace.daysLeft', { count: pace.daysLeft }),
          },
          average,
          {
            figure: 'projected',
            amount: projected,
            caption:
              projected === budget.total
                ? t('pace.onBudget')
                : t(projected > budget.total ? 'pace.overBy' : 'pace.underBy', {
                    amount: formatShort(Math.abs(budget.total - projected)),
                  }),
          },
        ]
      : [average];
  const longestLength = Math.max(
    ...stats.map(({ amount }) => format.formatMoney(amount, homeCurrency).length),
  );
  const isStacked = stats.length === 1 || longestLength * fontScale > MAX_SIDE_BY_SIDE_LENGTH;

  return (
    <Row align="stretch" wrap={isStacked}>
      {stats.map(({ figure, amount, caption }) => (
        <TouchableCard
          key={figure}
          onPress={() => onExplain(figure)}
          style={[styles.tile, isStacked ? styles.wideTile : null]}
        >
          <IconTile {...TILE_STYLES[figure]} size={isStacked ? 44 : 32} />
          <Column gap="xxs" fill={isStacked}>
            <Text size="xs" weight="medium" color="secondary">
              {t(`figure.${figure}`)}
            </Text>
            <FittedText size="lg" weight="bold">
              {format.formatMoney(amount, homeCurrency, pace.spent)}
            </FittedText>
            <Text size="xs" color="secondary">
              {caption}
            </Text>
          </Column>
        </TouchableCard>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: SPACING.sm, padding: SPACING.md, paddingRight: SPACING.xxs },
  wideTile: {
    flexBasis: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
});
