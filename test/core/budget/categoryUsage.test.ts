import {
  computeCategoryUsage,
  getBudgetLevel,
  hasCrossedThreshold,
} from '@waypurse/core/budget/categoryUsage';
import { expect, it } from 'vitest';

import { createExpense } from '../fixtures';

it.each([
  [7999, 'normal'],
  [8000, 'warning'],
  [10_000, 'warning'],
  [10_001, 'exceeded'],
])('rates %i of 10,000 as %s', (spent, expected) => {
  expect(getBudgetLevel(spent, 10_000)).toBe(expected);
});

it.each([
  [0, 8500, true],
  [8500, 9000, false],
  [9000, 10_001, true],
  [10_001, 9000, false],
])(
  'reports whether going from %i to %i of 10,000 crosses a threshold',
  (spentBefore, spentAfter, expected) => {
    expect(hasCrossedThreshold(spentBefore, spentAfter, 10_000)).toBe(expected);
  },
);

it('lists the most used budget first and unbudgeted spending last', () => {
  const budgets = [
    { category: 'gifts', amount: 5000 },
    { category: 'food', amount: 10_000 },
    { category: 'coffee', amount: 2000 },
  ];
  const expenses = ['flights', 'food', 'coffee'].map((category) => createExpense({ category }));
  expect(computeCategoryUsage(budgets, expenses).map(({ category }) => category)).toEqual([
    'coffee',
    'food',
    'gifts',
    'flights',
  ]);
});
