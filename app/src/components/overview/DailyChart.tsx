import type { DailySpending } from '@waypurse/core/budget/dailySeries';
import type { Pace } from '@waypurse/core/budget/pace';
import type { Day } from '@waypurse/core/calendar';
import { toDecimalString } from '@waypurse/core/money/amount';
import type { CurrencyCode } from '@waypurse/core/money/currencies';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { BARE_CHART_PROPS, CHART_TOP_PADDING } from './chartDefaults';
import { joinParts } from '../../i18n/i18n';
import { useI18n } from '../../i18n/useI18n';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../ui/Button';
import { Card, CardHeading } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useMeasuredWidth } from '../ui/useMeasuredWidth';

const MAX_DAYS_PER_PAGE = 7;
const PLOT_HEIGHT = 104;
const BAR_WIDTH = 24;
/** Leaves room above the highest bar for its value. */
const HEADROOM = 1.1;

interface DailyChartProps {
  series: DailySpending[];
  pace: Pace;
  homeCurrency: CurrencyCode;
  onSelectDay(day: Day): void;
}

/** Spending by day against the daily allowance, a week at a time so that bars stay wide enough to tap. */
export function DailyChart({ series, pace, homeCurrency, onSelectDay }: DailyChartProps): ReactElement {
  const { t, format } = useI18n();
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredWidth();
  const [requestedPage, setPage] = useState(0);

  const pageSize = Math.min(Math.floor(width / MIN_TOUCH_SIZE) || MAX_DAYS_PER_PAGE, MAX_DAYS_PER_PAGE);
  const lastPage = Math.ceil(series.length / pageSize) - 1;
  const page = Math.min(requestedPage, lastPage);
  const firstIndex = Math.max(series.length - (page + 1) * pageSize, 0);
  const days = series.slice(firstIndex, firstIndex + pageSize);

  const allowance = pace.budget?.dailyAllowance ?? null;
  const maxValue = Math.max(...days.map(({ amount }) => amount), allowance ?? 0, 1) * HEADROOM;
  const getTop = (amount: number): number => CHART_TOP_PADDING.bar + PLOT_HEIGHT * (1 - amount / maxValue);
  const isOver = (amount: number): boolean => allowance !== null && amount > allowance;
  const spacing = width / days.length - BAR_WIDTH;

  /** Hermes on iOS has no compact notation. */
  function abbreviateAmount(amount: number): string {
    const value = Number(toDecimalString(amount, homeCurrency));
    if (value >= 1e6)
      return t('chart.millions', { value: format.formatNumber(value / 1e6, 0, value < 1e8 ? 1 : 0) });
    return value >= 1e4
      ? t('chart.thousands', { value: format.formatNumber(value / 1e3) })
      : format.formatNumber(value);
  }

  return (
    <Card>
      <CardHeading title={t('chart.byDay')}>
        {lastPage > 0 ? (
          <Row gap="none" style={styles.pager}>
            <IconButton
              icon="chevron-back"
              surface="none"
              label={t('chart.earlierDays')}
              disabled={page === lastPage}
              onPress={() => setPage(page + 1)}
            />
            <IconButton
              icon="chevron-forward"
              surface="none"
              label={t('chart.laterDays')}
              disabled={page === 0}
              onPress={() => setPage(page - 1)}
            />
          </Row>
        ) : null}
      </CardHeading>
      <View onLayout={onLayout}>
        <View accessible role="figure" aria-label={t('chart.byDayDescription')} style={styles.plot}>
          {allowance === null ? null : (
            <View
              style={[styles.allowanceLine, { top: getTop(allowance), backgroundColor: colors.outline }]}
            />
          )}
          {width > 0 ? (
            <View style={{ marginLeft: spacing / 2 }}>
              <BarChart
                {...BARE_CHART_PROPS}
                data={days.map(({ amount }) => ({
                  value: amount,
                  frontColor: isOver(amount) ? colors.warningBar : colors.good,
                }))}
                width={width - spacing / 2}
                height={PLOT_HEIGHT}
                maxValue={maxValue}
                barWidth={BAR_WIDTH}
                barBorderRadius={6}
                spacing={spacing}
                disablePress
              />
            </View>
          ) : null}
        </View>
        <Row gap="none" align="stretch">
          {days.map(({ day, amount }) => (
            <Touchable
              key={day}
              aria-label={joinParts(
                format.formatDay(day, 'long'),
                format.formatMoney(amount, homeCurrency),
                isOver(amount) && t('chart.overAllowance'),
              )}
              onPress={() => onSelectDay(day)}
              style={styles.day}
            >
              <Text
                size="xxs"
                weight="bold"
                allowFontScaling={false}
                style={[styles.value, { top: getTop(amount) - 17, backgroundColor: colors.card }]}
              >
                {abbreviateAmount(amount)}
              </Text>
              <Text size="xxs" color="secondary" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {format.formatDay(day)}
              </Text>
            </Touchable>
          ))}
        </Row>
      </View>
      <Text size="xs" color="secondary">
        {allowance === null
          ? t('chart.dailyCaption', { currency: homeCurrency })
          : t('chart.allowanceCaption', { amount: format.formatMoney(allowance, homeCurrency) })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  pager: { marginVertical: -12, marginRight: -12 },
  plot: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  allowanceLine: { position: 'absolute', left: 0, right: 0, height: 1 },
  day: { flex: 1, paddingTop: PLOT_HEIGHT + CHART_TOP_PADDING.bar + 6 },
  value: { position: 'absolute', alignSelf: 'center', paddingHorizontal: 2 },
});
