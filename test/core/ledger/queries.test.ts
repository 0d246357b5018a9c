import { resolveCategory } from '@waypurse/core/ledger/categories';
import { findLikelyDuplicates } from '@waypurse/core/ledger/duplicates';
import { EMPTY_FILTER, filterExpenses } from '@waypurse/core/ledger/filter';
import { computeCurrencyTotals } from '@waypurse/core/ledger/totals';
import { UNKNOWN_RATE } from '@waypurse/core/rates/expenseRate';
import { describe, expect, it } from 'vitest';

import { createExpense, createLiveRate } from '../fixtures';

describe('filterExpenses', () => {
  const expenses = [
    createExpense({ id: 'cafe', merchant: 'Café São Bento', lineItems: [{ label: 'Pastel', amount: 120 }] }),
    createExpense({ id: 'tram', note: 'Straßenbahn', category: 'transport', currency: 'CHF', payerId: 'B' }),
    createExpense({
      id: 'hotel',
      merchant: 'İstanbul Inn',
      pacing: { kind: 'spread', startDate: '2026-02-12', endDate: '2026-02-14' },
    }),
  ];

  it.each([
    [{}, ['cafe', 'tram', 'hotel']],
    [{ query: 'SAO cafe' }, ['cafe']],
    [{ query: 'pastel' }, ['cafe']],
    [{ query: 'strassenbahn' }, ['tram']],
    [{ query: 'istanbul' }, ['hotel']],
    [{ query: 'transp' }, ['tram']],
    [{ categories: ['food'] }, ['cafe', 'hotel']],
    [{ currencies: ['CHF'] }, ['tram']],
    [{ payerIds: ['B'] }, ['tram']],
    [{ day: '2026-02-13' }, ['hotel']],
    [{ query: 'cafe', currencies: ['CHF'] }, []],
  ])('applies %j', (filter, expected) => {
    const matches = filterExpenses(expenses, { ...EMPTY_FILTER, ...filter }, [
      { key: 'transport', label: 'Transport' },
    ]);
    expect(matches.map(({ id }) => id)).toEqual(expected);
  });
});

describe('findLikelyDuplicates', () => {
  const first = createExpense({ id: 'first' });

  it('marks one payment that two people logged', () => {
    expect(findLikelyDuplicates([first, createExpense({ id: 'second', createdBy: 'user-b' })])).toEqual(
      new Set(['first', 'second']),
    );
  });

  it.each([
    { createdBy: 'user-a' },
    { payerId: 'B' },
    { amountLocal: 1001 },
    { currency: 'USD' },
    { spentOn: '2026-02-12' },
  ])('does not mark a second expense with %j', (changes) => {
    expect(
      findLikelyDuplicates([first, createExpense({ id: 'second', createdBy: 'user-b', ...changes })]).size,
    ).toBe(0);
  });
});

it('averages the rate of a currency over its converted expenses', () => {
  const expenses = [
    createExpense({ currency: 'GBP', amountLocal: 1000, rate: createLiveRate('1.1') }),
    createExpense({ currency: 'GBP', amountLocal: 3000, rate: createLiveRate('1.2') }),
    createExpense({ currency: 'GBP', amountLocal: 5000, rate: UNKNOWN_RATE }),
  ];
  expect(computeCurrencyTotals(expenses, 'EUR')).toMatchObject([{ amountLocal: 9000, averageRate: '1.175' }]);
});

it('resolves a removed category to "other"', () => {
  const categories = [{ id: 'diving', label: 'Diving', icon: 'water', color: '#000000' }];
  expect(['food', 'diving', 'removed'].map((key) => resolveCategory(key, categories))).toEqual([
    'food',
    'diving',
    'other',
  ]);
});
