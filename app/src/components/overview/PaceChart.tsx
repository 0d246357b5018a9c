import type { DailySpending } from '@waypurse/core/budget/dailySeries';
import type { Pace } from '@waypurse/core/budget/pace';
import { samplePaceCurve } from '@waypurse/core/budget/paceCurve';
import type { Trip } from '@waypurse/core/ledger/types';
import type { MinorUnits } from '@waypurse/core/money/amount';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { BARE_CHART_PROPS, CHART_TOP_PADDING } from './chartDefaults';
import { joinParts } from '../../i18n/i18n';
import { useI18n } from '../../i18n/useI18n';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Card, CardHeading } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useMeasuredWidth } from '../ui/useMeasuredWidth';

const PLOT_HEIGHT = 96;
const DOT_SIZE = 10;
const LABEL_HEIGHT = 18;
/** Leaves room above the highest value for its label. */
const HEADROOM = 1.12;

/** The running total against the budget, continued by the projection. */
export function PaceChart({
  trip,
  pace,
  series,
}: {
  trip: Trip;
  pace: Pace;
  series: DailySpending[];
}): ReactElement {
  const { t, format } = useI18n();
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredWidth();
  const { budget, spent, breakdown } = pace;
  const formatMoney = (amount: MinorUnits, isEstimate = spent.isEstimate): string =>
    format.formatMoney(amount, trip.homeCurrency, { isEstimate, trimZeroFraction: true });

  const { values, todayIndex } = samplePaceCurve(series, pace);
  const todayFraction = todayIndex / (values.length - 1);
  const showsProjection = budget !== null && todayFraction < 1;
  const endValue = showsProjection ? pace.projected : spent.amount;
  const maxValue = Math.max(endValue, budget?.total ?? 0, 1) * HEADROOM;
  const plotWidth = width - DOT_SIZE / 2;
  const getTop = (value: MinorUnits): number => CHART_TOP_PADDING.line + PLOT_HEIGHT * (1 - value / maxValue);
  // A label that would straddle the budget line moves above it.
  const budgetTop = getTop(budget?.total ?? 0);
  const endTop = getTop(endValue) - DOT_SIZE / 2;
  const endLabelBottom = endTop > budgetTop && endTop - LABEL_HEIGHT < budgetTop ? budgetTop : endTop;
  const points = values.map((value) => ({ value }));

  const budgetLabel = budget && t('chart.budget', { amount: formatMoney(budget.total, false) });
  const description = joinParts(
    t('chart.runningTotal', { amount: formatMoney(spent.amount) }),
    budgetLabel,
    showsProjection && t('chart.projected', { amount: formatMoney(endValue) }),
  );

  return (
    <Card style={styles.card}>
      <CardHeading title={t('chart.pace')}>
        {breakdown.oneOff > 0 ? (
          <Text size="xs" color="secondary" align="right" shrink>
            {t('chart.oneOffs', { amount: formatMoney(breakdown.oneOff, false) })}
          </Text>
        ) : null}
      </CardHeading>
      <View accessible role="img" aria-label={description} onLayout={onLayout} style={styles.plot}>
        {budget ? (
          <View
            style={[
              styles.budgetLine,
              { top: getTop(budget.total) - LABEL_HEIGHT, borderColor: colors.outline },
            ]}
          >
            <Text size="xs" color="secondary" allowFontScaling={false}>
              {budgetLabel}
            </Text>
          </View>
        ) : null}
        {width > 0 ? (
          <LineChart
            {...BARE_CHART_PROPS}
            areaChart1
            data={points.slice(0, todayIndex + 1)}
            data2={showsProjection ? points : undefined}
            startIndex2={todayIndex}
            width={width}
            height={PLOT_HEIGHT}
            maxValue={maxValue}
            spacing={plotWidth / (values.length - 1)}
            color={colors.accent}
            thickness1={3}
            thickness2={2}
            strokeDashArray2={[3, 5]}
            startFillColor={colors.accentFill}
            endFillColor={colors.accentFill}
            startOpacity={0.22}
            endOpacity={0.08}
            hideDataPoints
          />
        ) : null}
        <View
          style={[
            styles.dot,
            {
              left: plotWidth * todayFraction - DOT_SIZE / 2,
              top: getTop(spent.amount) - DOT_SIZE / 2,
              backgroundColor: colors.accent,
            },
          ]}
        />
        <Text
          size="xs"
          weight="bold"
          allowFontScaling={false}
          style={[styles.endLabel, { top: endLabelBottom - LABEL_HEIGHT }]}
        >
          {formatMoney(endValue)}
        </Text>
      </View>
      <Row justify="space-between">
        <Text size="xs" color="secondary">
          {format.formatDay(trip.startDate)}
        </Text>
        {todayFraction > 0.24 && todayFraction < 0.76 ? (
          <Text
            size="xs"
            color="secondary"
            align="center"
            style={[styles.todayLabel, { left: plotWidth * todayFraction }]}
          >
            {t('common.today')}
          </Text>
        ) : null}
        <Text size="xs" color="secondary">
          {format.formatDay(trip.endDate)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  plot: { height: PLOT_HEIGHT + CHART_TOP_PADDING.line + 2, marginTop: SPACING.xs, pointerEvents: 'none' },
  budgetLine: { position: 'absolute', left: 0, right: 0, height: LABEL_HEIGHT, borderBottomWidth: 1 },
  dot: { position: 'absolute', width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE },
  endLabel: { position: 'absolute', right: 0 },
  todayLabel: { position: 'absolute', width: 60, marginLeft: -30 },
});
