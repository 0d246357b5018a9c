import { groupBy } from '../collections';
import type { Expense } from './types';

function findSharedAcrossAuthors(
  expenses: readonly Expense[],
  getKey: (expense: Expense) => unknown,
): Expense[] {
  return [...groupBy(expenses, getKey).values()]
    .filter((group) => group.some((expense) => expense.createdBy !== group[0]?.createdBy))
    .flat();
}

/** Returns the ids of expenses with the same amount, currency, day and payer that different users logged. */
export function findLikelyDuplicates(expenses: readonly Expense[]): Set<string> {
  // Narrowing by amount first spares most expenses the building of a string key.
  const candidates = findSharedAcrossAuthors(expenses, (expense) => expense.amountLocal);
  const duplicates = findSharedAcrossAuthors(
    candidates,
    ({ amountLocal, currency, spentOn, payerId }) => `${amountLocal} ${currency} ${spentOn} ${payerId}`,
  );
  return new Set(duplicates.map((expense) => expense.id));
}
