import { groupBy } from '../collections';
import type { Expense } from './types';

/** Returns the ids of expenses with the same amount, currency, day and payer that different users logged. */
export function findLikelyDuplicates(expenses: readonly Expense[]): Set<string> {
  const groups = groupBy(
    expenses,
    ({ amountLocal, currency, spentOn, payerId }) => `${amountLocal} ${currency} ${spentOn} ${payerId}`,
  );
  const duplicates = [...groups.values()].filter((group) =>
    group.some((expense) => expense.createdBy !== group[0]?.createdBy),
  );
  return new Set(duplicates.flat().map((expense) => expense.id));
}
