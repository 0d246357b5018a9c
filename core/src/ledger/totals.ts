import { groupBy, sumBy } from '../collections';
import type { Expense } from './types';
import { type DecimalString, type MinorUnits, toDecimalString } from '../money/amount';
import type { CurrencyCode } from '../money/currencies';
import { computeRate } from '../rates/conversion';

export interface Total {
  /** In the home currency. Unconverted expenses are left out. */
  amount: MinorUnits;
  /** Whether any expense has a pending rate. */
  isEstimate: boolean;
  /** The expenses that have no rate at all yet. */
  unconvertedCount: number;
  expenseCount: number;
}

export interface CurrencyTotal {
  currency: CurrencyCode;
  amountLocal: MinorUnits;
  total: Total;
  /** The amount-weighted rate of the converted expenses. */
  averageRate: DecimalString | null;
}

export function computeTotal(expenses: readonly Expense[]): Total {
  const total: Total = { amount: 0, isEstimate: false, unconvertedCount: 0, expenseCount: expenses.length };
  for (const expense of expenses) {
    if (expense.rate.source === 'pending') total.isEstimate = true;
    if (expense.amountHome === null) total.unconvertedCount += 1;
    else total.amount += expense.amountHome;
  }
  return total;
}

/** Totals spending per currency, largest first. */
export function computeCurrencyTotals(
  expenses: readonly Expense[],
  homeCurrency: CurrencyCode,
): CurrencyTotal[] {
  return [...groupBy(expenses, (expense) => expense.currency)]
    .map(([currency, group]) => {
      const total = computeTotal(group);
      const convertedLocal = sumBy(group, (expense) =>
        expense.amountHome === null ? 0 : expense.amountLocal,
      );
      const averageRate =
        total.amount > 0
          ? computeRate(
              toDecimalString(total.amount, homeCurrency),
              toDecimalString(convertedLocal, currency),
            )
          : null;
      return { currency, amountLocal: sumBy(group, (expense) => expense.amountLocal), total, averageRate };
    })
    .sort((left, right) => right.total.amount - left.total.amount);
}
