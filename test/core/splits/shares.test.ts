import { sumBy } from '@waypurse/core/collections';
import type { ExpenseFields } from '@waypurse/core/ledger/types';
import { computeRate } from '@waypurse/core/rates/conversion';
import { computeUnallocatedWeight, createEqualSplit, isSplitComplete } from '@waypurse/core/splits/shares';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { sharedExpenseArbitrary } from '../arbitraries';
import { assertProperty, createExpense, createLiveRate, createSplit } from '../fixtures';

const THIRDS = createSplit('percent', { A: 333_300, B: 333_300, C: 333_300 });

function getSharesById(fields: Partial<ExpenseFields>): Record<string, number> {
  return Object.fromEntries(
    createExpense(fields).shares.map(({ participantId, amount }) => [participantId, amount]),
  );
}

describe('shares of an expense that A paid', () => {
  it('gives the remainder to the payer', () => {
    const fields = {
      amountLocal: 1000,
      currency: 'JPY',
      homeCurrency: 'JPY',
      split: createEqualSplit(['B', 'A', 'C']),
    };
    expect(getSharesById(fields)).toEqual({ A: 334, B: 333, C: 333 });
  });

  it('gives the remainder to a payer who is not in the split', () => {
    expect(getSharesById({ amountLocal: 10_000, split: createEqualSplit(['B', 'C', 'D']) })).toEqual({
      A: 1,
      B: 3333,
      C: 3333,
      D: 3333,
    });
  });

  it('divides the home amount by weights in the local currency', () => {
    const split = createSplit('amount', { A: 1000, B: 1000, C: 1000 });
    const rate = createLiveRate(computeRate(1, 160.2));
    expect(getSharesById({ amountLocal: 3000, currency: 'JPY', rate, split })).toEqual({
      A: 625,
      B: 624,
      C: 624,
    });
  });

  it('adds a missing cent to the payer', () => {
    expect(getSharesById({ amountLocal: 5000, split: createSplit('amount', { A: 2000, B: 2999 }) })).toEqual({
      A: 2001,
      B: 2999,
    });
  });

  it('takes an extra cent from the payer', () => {
    const split = createSplit('amount', { A: 2501, B: 2500, C: 2500, D: 2500 });
    expect(getSharesById({ amountLocal: 10_000, split })).toEqual({ A: 2500, B: 2500, C: 2500, D: 2500 });
  });

  it('does not take an extra cent from a payer who has no weight', () => {
    expect(getSharesById({ amountLocal: 5000, split: createSplit('amount', { B: 2501, C: 2500 }) })).toEqual({
      A: 1,
      B: 2500,
      C: 2499,
    });
  });

  it('adds the missing 0.01 percent to the payer', () => {
    expect(getSharesById({ amountLocal: 10_000, split: THIRDS })).toEqual({ A: 3334, B: 3333, C: 3333 });
  });

  it('stays exact when amount times weight exceeds a double', () => {
    const weights = { A: 1, B: 333_333_331, C: 666_666_667 };
    expect(getSharesById({ amountLocal: 999_999_999, split: createSplit('amount', weights) })).toEqual(
      weights,
    );
  });
});

describe('isSplitComplete', () => {
  it.each([
    ['20.00 and 29.98 of 50.00', 5000, 'EUR', createSplit('amount', { A: 2000, B: 2998 }), 2],
    ['90 percent', 5000, 'EUR', createSplit('percent', { A: 500_000, B: 400_000 }), 100_000],
    ['a split that is one yen short', 3000, 'JPY', createSplit('amount', { A: 2000, B: 999 }), 1],
  ])('blocks %s and reports the rest', (_, amountLocal, currency, split, expected) => {
    expect(isSplitComplete({ amountLocal, currency, split })).toBe(false);
    expect(computeUnallocatedWeight({ amountLocal, currency, split })).toBe(expected);
  });

  it.each([
    ['20.00 and 29.99 of 50.00', createSplit('amount', { A: 2000, B: 2999 })],
    ['33.33 percent three times', THIRDS],
  ])('accepts %s', (_, split) => {
    expect(isSplitComplete({ amountLocal: 5000, currency: 'EUR', split })).toBe(true);
  });

  it.each([createEqualSplit([]), createSplit('amount', { A: 0 })])(
    'blocks an $mode split with no share',
    (split) => {
      expect(isSplitComplete({ amountLocal: 1, currency: 'EUR', split })).toBe(false);
    },
  );
});

it('sums shares to the home amount of any expense', () => {
  assertProperty(
    fc.property(
      sharedExpenseArbitrary,
      ({ amountHome, shares }) => sumBy(shares, ({ amount }) => amount) === amountHome,
    ),
    2000,
  );
});

it('never gives a negative or fractional share', () => {
  assertProperty(
    fc.property(sharedExpenseArbitrary, ({ shares }) =>
      shares.every(({ amount }) => Number.isInteger(amount) && amount >= 0),
    ),
    2000,
  );
});
