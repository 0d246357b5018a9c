import { groupBy } from '../collections';
import { computeTotal, type Total } from '../ledger/totals';
import type { CategoryBudget, CategoryKey, Expense } from '../ledger/types';
import type { MinorUnits } from '../money/amount';

const BUDGET_LEVELS = ['normal', 'warning', 'exceeded'] as const;
export type BudgetLevel = (typeof BUDGET_LEVELS)[number];

export interface CategoryUsage {
  category: CategoryKey;
  spent: Total;
  budget: MinorUnits | null;
}

/** Returns "warning" from 80 % of `budget` and "exceeded" above 100 %. */
export function getBudgetLevel(spent: MinorUnits, budget: MinorUnits): BudgetLevel {
  if (spent > budget) return 'exceeded';
  return spent * 5 >= budget * 4 ? 'warning' : 'normal';
}

export function hasCrossedThreshold(
  spentBefore: MinorUnits,
  spentAfter: MinorUnits,
  budget: MinorUnits,
): boolean {
  return (
    BUDGET_LEVELS.indexOf(getBudgetLevel(spentAfter, budget)) >
    BUDGET_LEVELS.indexOf(getBudgetLevel(spentBefore, budget))
  );
}

function getUsedFraction({ spent, budget }: CategoryUsage): number {
  return budget === null ? -1 : spent.amount / budget;
}

/** Lists budgeted categories, most used first, then the other categories with spending, largest first. */
export function computeCategoryUsage(
  budgets: readonly CategoryBudget[],
  expenses: readonly Expense[],
): CategoryUsage[] {
  const budgetByCategory = new Map(budgets.map(({ category, amount }) => [category, amount]));
  const expensesByCategory = groupBy(expenses, (expense) => expense.category);
  return [...new Set([...budgetByCategory.keys(), ...expensesByCategory.keys()])]
    .map((category) => ({
      category,
      spent: computeTotal(expensesByCategory.get(category) ?? []),
      budget: budgetByCategory.get(category) ?? null,
    }))
    .sort(
      (left, right) =>
        getUsedFraction(right) - getUsedFraction(left) || right.spent.amount - left.spent.amount,
    );
}

/** Lists the categories that have spending, largest first. */
export function rankBySpending(usage: readonly CategoryUsage[]): CategoryUsage[] {
  return usage
    .filter(({ spent }) => spent.amount > 0)
    .sort((left, right) => right.spent.amount - left.spent.amount);
}
