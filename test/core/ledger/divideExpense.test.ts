import { sumBy } from '@waypurse/core/collections';
import { divideExpense } from '@waypurse/core/ledger/expense';
import { getMaxExpenseAmount } from '@waypurse/core/money/amount';
import { deriveRate } from '@waypurse/core/rates/conversion';
import { createManualRate } from '@waypurse/core/rates/expenseRate';
import { isSplitComplete } from '@waypurse/core/splits/shares';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createSplitArbitrary, currencyArbitrary } from '../arbitraries';
import { assertProperty, createExpense, createLiveRate } from '../fixtures';

const villa = createExpense({ amountLocal: 1_250_000_000, currency: 'IDR', rate: createLiveRate('0.00005') });

const largeExpenseArbitrary = currencyArbitrary.chain((currency) =>
  fc
    .integer({ min: getMaxExpenseAmount(currency), max: 20 * getMaxExpenseAmount(currency) })
    .chain((amountLocal) =>
      createSplitArbitrary(amountLocal, currency).map((split) =>
        createExpense({ amountLocal, currency, split }),
      ),
    ),
);

it('divides 12,500,000 IDR into two expenses of 6,250,000', () => {
  expect(divideExpense(villa).map((part) => part.amountLocal)).toEqual([625_000_000, 625_000_000]);
});

it.each([
  [9_999_999, 1],
  [10_000_000, 2],
])('saves %i VND as %i expenses', (amountLocal, expected) => {
  expect(divideExpense(createExpense({ amountLocal, currency: 'VND' }))).toHaveLength(expected);
});

it('keeps the line items on the first part only', () => {
  const lineItems = [{ label: 'Villa', amount: villa.amountLocal }];
  expect(divideExpense({ ...villa, lineItems }).map((part) => part.lineItems)).toEqual([lineItems, []]);
});

it('sums the parts of a card payment to the charge', () => {
  const rate = createManualRate(deriveRate(villa.amountLocal, 70_001, villa), 'card', villa.spentOn);
  expect(divideExpense({ ...villa, rate }).map((part) => createExpense(part).amountHome)).toEqual([
    35_001, 35_000,
  ]);
});

it('keeps every part within the limit and its split complete', () => {
  assertProperty(
    fc.property(largeExpenseArbitrary, (expense) =>
      divideExpense(expense).every(
        (part) =>
          part.amountLocal > 0 &&
          part.amountLocal <= getMaxExpenseAmount(part.currency) &&
          isSplitComplete(part),
      ),
    ),
  );
});

it('sums the parts to the amount', () => {
  assertProperty(
    fc.property(
      largeExpenseArbitrary,
      (expense) => sumBy(divideExpense(expense), (part) => part.amountLocal) === expense.amountLocal,
    ),
  );
});

it("preserves each participant's total in a split by amounts", () => {
  assertProperty(
    fc.property(largeExpenseArbitrary, (expense) => {
      fc.pre(expense.split.mode === 'amount');
      const parts = divideExpense(expense);
      return expense.split.parts.every(
        ({ weight }, index) => sumBy(parts, ({ split }) => split.parts[index]!.weight) === weight,
      );
    }),
    200,
  );
});
