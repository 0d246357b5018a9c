import { sumBy } from '../collections';
import { countRequiredParts, divideEvenly, type MinorUnits } from '../money/amount';
import { convertToHome, deriveRate, isValidManualRate } from '../rates/conversion';
import type { ExpenseRate } from '../rates/expenseRate';
import { computeShares, type Split } from '../splits/shares';
import { compareStrings } from '../text';
import type { Expense, ExpenseFields, ExpenseIdentity } from './types';

/** Derives the home amount and the shares from the expense's stored rate. */
export function buildExpense(expense: ExpenseFields & ExpenseIdentity): Expense {
  if (expense.rate.value === null) return { ...expense, amountHome: null, shares: [] };
  const amountHome = convertToHome(expense.amountLocal, expense.rate.value, expense);
  return { ...expense, amountHome, shares: computeShares(amountHome, expense) };
}

/** Orders expenses by day and then by time of logging, newest first. */
export function compareExpenses(left: Expense, right: Expense): number {
  return (
    compareStrings(right.spentOn, left.spentOn) ||
    compareStrings(right.createdAt, left.createdAt) ||
    compareStrings(left.id, right.id)
  );
}

export function getShare(expense: Expense, participantId: string): MinorUnits {
  return expense.shares.find((share) => share.participantId === participantId)?.amount ?? 0;
}

/**
 * Returns part `partIndex` of a split by amounts. Remainders are dealt out round-robin across participants,
 * so each part's weights sum to the matching part of `divideEvenly`.
 */
function divideSplit(split: Split, partCount: number, partIndex: number): Split {
  if (split.mode !== 'amount') return split;
  const parts = split.parts.map(({ participantId, weight }, index) => {
    const offset = sumBy(split.parts.slice(0, index), (previous) => previous.weight) % partCount;
    return {
      participantId,
      weight: divideEvenly(weight, partCount)[(partIndex - offset + partCount) % partCount] ?? 0,
    };
  });
  return { mode: 'amount', parts };
}

/** Gives each part of a card payment the rate of its part of the charge, so that the parts sum to the charge. */
function divideRate(
  expense: ExpenseFields,
  partAmount: MinorUnits,
  partCount: number,
  partIndex: number,
): ExpenseRate {
  const { amountLocal, rate } = expense;
  if (partCount === 1 || rate.origin !== 'card' || rate.value === null) return rate;
  const partCharge = divideEvenly(convertToHome(amountLocal, rate.value, expense), partCount)[partIndex];
  const value = partCharge ? deriveRate(partAmount, partCharge, expense) : rate.value;
  return isValidManualRate(value) ? { ...rate, value } : rate;
}

/** Divides an expense above the amount limit into equal parts. The first part keeps the line items. */
export function divideExpense(expense: ExpenseFields): ExpenseFields[] {
  const partCount = countRequiredParts(expense.amountLocal, expense.currency);
  return divideEvenly(expense.amountLocal, partCount).map((amountLocal, partIndex) => ({
    ...expense,
    amountLocal,
    rate: divideRate(expense, amountLocal, partCount, partIndex),
    split: divideSplit(expense.split, partCount, partIndex),
    lineItems: partIndex === 0 ? expense.lineItems : [],
  }));
}
