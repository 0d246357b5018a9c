import { getBudgetLevel } from '@waypurse/core/budget/categoryUsage';
import type { MinorUnits } from '@waypurse/core/money/amount';
import type { ReactElement } from 'react';

import { BUDGET_BAR_COLORS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { ProgressBar } from '../ui/ProgressBar';

export function BudgetBar({
  label,
  spent,
  budget,
}: {
  label: string;
  spent: MinorUnits;
  budget: MinorUnits;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <ProgressBar
      label={label}
      fraction={spent / budget}
      color={colors[BUDGET_BAR_COLORS[getBudgetLevel(spent, budget)]]}
      trackColor={colors.fill}
    />
  );
}
