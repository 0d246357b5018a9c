import { getBudgetLevel, hasCrossedThreshold } from '@waypurse/core/budget/categoryUsage';
import { computeTotal } from '@waypurse/core/ledger/totals';
import type { Expense } from '@waypurse/core/ledger/types';

import { BUDGET_LEVEL_TONES, describeBudgetUse } from '../../i18n/describeBudget';
import { describeHomeAmount, getCategoryInfo } from '../../i18n/describeLedger';
import type { I18n } from '../../i18n/i18n';
import type { Ledger } from '../../services/ledger';
import { showErrorToast, showToast, type ToastContent } from '../ui/toast';

/** Returns the warning for the first of the category's budget and the trip's whose threshold `saved` crosses. */
function findBudgetWarning(
  i18n: I18n,
  { trip, expenses, categories }: Ledger,
  saved: Expense[],
): Pick<ToastContent, 'detail' | 'tone'> | null {
  const { t } = i18n;
  const budgets: { amount: number; name: string; includes(expense: Expense): boolean }[] =
    trip.categoryBudgets
      .filter(({ category }) => category === saved[0]?.category)
      .map(({ category, amount }) => ({
        amount,
        name: t('budget.forCategory', { name: getCategoryInfo(t, category, categories).label }),
        includes: (expense: Expense) => expense.category === category,
      }));
  if (trip.totalBudget !== null)
    budgets.push({ amount: trip.totalBudget, name: t('budget.total'), includes: () => true });

  const expensesAfter = [...expenses.filter((expense) => expense.id !== saved[0]?.id), ...saved];
  for (const { amount, name, includes } of budgets) {
    const spent = computeTotal(expensesAfter.filter(includes));
    if (hasCrossedThreshold(computeTotal(expenses.filter(includes)).amount, spent.amount, amount)) {
      return {
        detail: `${name}: ${describeBudgetUse(i18n, spent, amount, trip.homeCurrency)}`,
        tone: BUDGET_LEVEL_TONES[getBudgetLevel(spent.amount, amount)],
      };
    }
  }
  return null;
}

/** `ledger` is the trip as it was before the save. */
export function showSavedToast(i18n: I18n, ledger: Ledger, saved: Expense[]): void {
  const message = i18n.t('expense.saved', {
    count: saved.length,
    amount: saved[0] ? describeHomeAmount(i18n, saved[0]) : '',
  });
  showToast({ message, ...findBudgetWarning(i18n, ledger, saved) });
}

export function showDeletedToast({ t }: I18n, restoreExpense: () => Promise<void>): void {
  const undo = (): void => void restoreExpense().catch((error: unknown) => showErrorToast(t, error));
  showToast({ message: t('expense.deleted'), action: { label: t('common.undo'), onPress: undo } });
}
