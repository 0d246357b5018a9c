import { getBudgetLevel } from '@waypurse/core/budget/categoryUsage';
import type { Total } from '@waypurse/core/ledger/totals';
import type { MinorUnits } from '@waypurse/core/money/amount';
import type { CurrencyCode } from '@waypurse/core/money/currencies';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BudgetBar } from './BudgetBar';
import { BUDGET_LEVEL_TONES, describeBudgetUse } from '../../i18n/describeBudget';
import type { CategoryInfo } from '../../i18n/describeLedger';
import { useI18n } from '../../i18n/useI18n';
import { RADII, SPACING } from '../../theme/tokens';
import { TouchableCard } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface CategoryBudgetCardProps {
  category: CategoryInfo;
  spent: Total;
  budget: MinorUnits;
  homeCurrency: CurrencyCode;
  onPress(): void;
}

export function CategoryBudgetCard({
  category,
  spent,
  budget,
  homeCurrency,
  onPress,
}: CategoryBudgetCardProps): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  return (
    <TouchableCard onPress={onPress} style={styles.card}>
      <IconTile icon={category.icon} color={category.color} />
      <Column fill style={styles.details}>
        <Row justify="space-between" wrap lineGap="none">
          <Text weight="bold">{category.label}</Text>
          <Text size="sm" color="secondary">
            <Text size="sm" weight="bold">
              {format.formatMoney(spent.amount, homeCurrency, spent)}
            </Text>{' '}
            {t('budget.ofTotal', {
              amount: format.formatMoney(budget, homeCurrency, { trimZeroFraction: true }),
            })}
          </Text>
        </Row>
        <BudgetBar
          label={t('budget.forCategory', { name: category.label })}
          spent={spent.amount}
          budget={budget}
        />
        <Text size="xs" weight="medium" color={BUDGET_LEVEL_TONES[getBudgetLevel(spent.amount, budget)]}>
          {describeBudgetUse(i18n, spent, budget, homeCurrency)}
        </Text>
      </Column>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADII.row,
  },
  details: { rowGap: 6 },
});
