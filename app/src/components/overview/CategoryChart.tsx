import { type CategoryUsage, rankBySpending } from '@waypurse/core/budget/categoryUsage';
import { sumBy } from '@waypurse/core/collections';
import type { CategoryKey } from '@waypurse/core/ledger/types';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { getCategoryInfo } from '../../i18n/describeLedger';
import { joinParts } from '../../i18n/i18n';
import { useI18n } from '../../i18n/useI18n';
import type { Ledger } from '../../services/ledger';
import { adaptColor } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { Card, CardHeading } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { RowAmount } from '../ui/RowAmount';
import { Text } from '../ui/Text';

interface CategoryChartProps {
  ledger: Ledger;
  usage: CategoryUsage[];
  onSelectCategory(category: CategoryKey): void;
}

/** A donut of spending by category. The list under it is its legend and its text equivalent. */
export function CategoryChart({ ledger, usage, onSelectCategory }: CategoryChartProps): ReactElement | null {
  const { t, format } = useI18n();
  const theme = useTheme();
  const slices = rankBySpending(usage).map(({ category, spent }) => ({
    ...getCategoryInfo(t, category, ledger.categories),
    spent,
  }));
  const total = sumBy(slices, ({ spent }) => spent.amount);
  if (total === 0) return null;

  return (
    <Card>
      <CardHeading title={t('chart.byCategory')} />
      <Column
        accessible
        role="figure"
        aria-label={t('chart.byCategoryDescription')}
        align="center"
        justify="center"
      >
        <PieChart
          donut
          data={slices.map(({ spent, color }) => ({ value: spent.amount, color: adaptColor(color, theme) }))}
          onPress={(_slice: unknown, index: number) => onSelectCategory(slices[index]?.key ?? 'other')}
          radius={76}
          innerRadius={52}
          innerCircleColor={theme.colors.card}
          strokeColor={theme.colors.card}
          strokeWidth={slices.length > 1 ? 2 : 0}
        />
        <Column align="center" style={styles.center}>
          <Text size="xl" weight="bold" allowFontScaling={false}>
            {format.formatNumber(ledger.expenses.length)}
          </Text>
          <Text size="xs" color="secondary" allowFontScaling={false}>
            {t('chart.expenses', { count: ledger.expenses.length })}
          </Text>
        </Column>
      </Column>
      <Column>
        {slices.map(({ key, label, icon, color, spent }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} color={color} size={36} />}
            title={label}
            subtitle={joinParts(
              t('common.percent', { value: format.formatNumber((spent.amount / total) * 100, 0, 1) }),
              t('common.expenses', { count: spent.expenseCount }),
            )}
            trailing={
              <RowAmount>{format.formatMoney(spent.amount, ledger.trip.homeCurrency, spent)}</RowAmount>
            }
            onPress={() => onSelectCategory(key)}
          />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ center: { position: 'absolute' } });
