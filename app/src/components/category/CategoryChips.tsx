import { toggleItem } from '@waypurse/core/collections';
import type { CategoryKey, CustomCategory, Expense } from '@waypurse/core/ledger/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listCategoryInfos } from '../../i18n/describeLedger';
import { ChoiceChip } from '../ui/Chip';

interface CategoryChipsProps {
  expenses: readonly Expense[];
  customCategories: readonly CustomCategory[];
  selection: CategoryKey[];
  onChange(selection: CategoryKey[]): void;
}

/** A filter chip for each category that `expenses` use. */
export function CategoryChips({
  expenses,
  customCategories,
  selection,
  onChange,
}: CategoryChipsProps): ReactElement[] {
  const { t } = useTranslation();
  const usedKeys = new Set([...expenses.map((expense) => expense.category), ...selection]);
  return listCategoryInfos(t, customCategories)
    .filter(({ key }) => usedKeys.has(key))
    .map(({ key, label, icon, color }) => (
      <ChoiceChip
        key={key}
        label={label}
        icon={icon}
        iconTint={color}
        isSelected={selection.includes(key)}
        onPress={() => onChange(toggleItem(selection, key))}
      />
    ));
}
