import { groupBy } from '../collections';
import type { Expense, Settlement } from './types';
import type { Balance } from '../splits/balances';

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

const DUPLICATE_SETTLEMENT_WINDOW_MS = 24 * 60 * 60 * 1000;

/**
 * Whether `settlement` may be one payment recorded twice. That happens when two phones settle a debt whose amount
 * differs between them: the same pair then has two payments within a day, and the payer has overpaid.
 */
export function isLikelyDuplicateSettlement(
  settlement: Settlement,
  settlements: readonly Settlement[],
  balances: readonly Balance[],
): boolean {
  const { id, fromId, toId, settledAt } = settlement;
  const hasOverpaid = balances.some((balance) => balance.participantId === fromId && balance.net > 0);
  return (
    hasOverpaid &&
    settlements.some(
      (other) =>
        other.id !== id &&
        other.fromId === fromId &&
        other.toId === toId &&
        Math.abs(Date.parse(other.settledAt) - Date.parse(settledAt)) < DUPLICATE_SETTLEMENT_WINDOW_MS,
    )
  );
}
