import { sumBy } from '@waypurse/core/collections';
import type { CategoryKey } from '@waypurse/core/ledger/types';
import type { MinorUnits } from '@waypurse/core/money/amount';
import { parseAmount } from '@waypurse/core/money/numberParser';
import { type ReactElement, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getCategoryInfo } from '../../i18n/describeLedger';
import { useI18n } from '../../i18n/useI18n';
import type { Ledger } from '../../services/ledger';
import { useTheme } from '../../theme/useTheme';
import { CategorySheet } from '../category/CategorySheet';
import type { TripForm } from '../trip/useTripForm';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { IconTile } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** Shows how much of the total budget the category budgets take. */
export function AllocationSummary({ form: { control } }: { form: TripForm }): ReactElement | null {
  const { t, format } = useI18n();
  const { colors } = useTheme();
  const [homeCurrency, totalText, budgets] = useWatch({
    control,
    name: ['homeCurrency', 'totalBudget', 'categoryBudgets'],
  });

  function parseBudget(text: string): MinorUnits {
    const amount = parseAmount(text, homeCurrency, format.decimalMark);
    return amount.ok ? amount.value : 0;
  }
  const total = parseBudget(totalText);
  const allocated = sumBy(budgets, (budget) => parseBudget(budget.amount));
  if (allocated === 0) return null;

  const formatMoney = (amount: MinorUnits): string =>
    format.formatMoney(amount, homeCurrency, { trimZeroFraction: true });
  const values = {
    allocated: formatMoney(allocated),
    total: formatMoney(total),
    difference: formatMoney(Math.abs(total - allocated)),
  };
  const isExceeded = total > 0 && allocated > total;
  const messageKey = isExceeded ? 'budget.overAllocated' : 'budget.allocated';
  return (
    <Column gap="sm">
      {total > 0 ? (
        <ProgressBar
          label={t('budget.allocation')}
          fraction={allocated / total}
          color={isExceeded ? colors.warningBar : colors.good}
          trackColor={colors.fill}
        />
      ) : null}
      <Text size="sm" weight="medium" color={isExceeded ? 'warning' : 'secondary'}>
        {t(total > 0 ? messageKey : 'budget.allocatedWithoutTotal', values)}
      </Text>
    </Column>
  );
}

export function CategoryBudgetFields({
  form: { control },
  ledger,
}: {
  form: TripForm;
  ledger?: Ledger;
}): ReactElement {
  const { t } = useTranslation();
  const { fields, append } = useFieldArray({ control, name: 'categoryBudgets' });
  const homeCurrency = useWatch({ control, name: 'homeCurrency' });
  const [isChoosing, setIsChoosing] = useState(false);

  function addBudget(category: CategoryKey): void {
    if (!fields.some((field) => field.category === category)) append({ category, amount: '' });
  }

  return (
    <Column gap="sm">
      {fields.map((field, index) => {
        const { label, icon, color } = getCategoryInfo(t, field.category, ledger?.categories ?? []);
        return (
          <Row key={field.id}>
            <IconTile icon={icon} color={color} />
            <Text size="sm" weight="bold" numberOfLines={2} fill>
              {label}
            </Text>
            <FormTextField
              fill
              isLabelHidden
              control={control}
              name={`categoryBudgets.${index}.amount`}
              currency={homeCurrency}
              label={t('budget.forCategory', { name: label })}
              placeholder={t('budget.noLimit')}
            />
          </Row>
        );
      })}
      <Button
        variant="dashed"
        icon="add"
        label={t('budget.addCategory')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing ? (
        <CategorySheet
          ledger={ledger}
          value={null}
          onSelect={addBudget}
          onClose={() => setIsChoosing(false)}
        />
      ) : null}
    </Column>
  );
}
