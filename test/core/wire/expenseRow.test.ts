import { decodeExpense, encodeExpense } from '@waypurse/core/wire/expenseRow';
import { expensePayloadSchema } from '@waypurse/core/wire/expenseSchema';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { sharedExpenseArbitrary } from '../arbitraries';
import { assertProperty, createExpense } from '../fixtures';

const PARTICIPANT_ID = '00000000-0000-4000-8000-00000000000a';
const EQUAL_PART = { participant_id: PARTICIPANT_ID, mode: 'equal' };
const PAYLOAD = { ...encodeExpense(createExpense()), payer_id: PARTICIPANT_ID, splits: [EQUAL_PART] };

it('decodes any expense as it was encoded', () => {
  assertProperty(
    fc.property(sharedExpenseArbitrary, (expense) => {
      expect(decodeExpense(expense.id, encodeExpense(expense))).toEqual(expense);
    }),
  );
});

it.each([{}, { amount_local: '9999999.99' }, { rate: null, rate_source: 'pending' }, { note: '🍕' }])(
  'accepts a payload with %j',
  (changes) => {
    expect(expensePayloadSchema.safeParse({ ...PAYLOAD, ...changes }).error).toBeUndefined();
  },
);

it.each([
  [{ amount_local: '0.00' }, 'amount_local'],
  [{ amount_local: '10000000' }, 'amount_local'],
  [{ amount_local: '12.50', currency: 'JPY' }, 'amount_local'],
  [{ amount_local: '1e3' }, 'amount_local'],
  [{ currency: 'ABC' }, 'currency'],
  [{ rate: null }, 'rate'],
  [{ rate: '0' }, 'rate'],
  [{ rate: '1000001', rate_source: 'manual' }, 'rate'],
  [{ spent_on: '2026-02-30' }, 'spent_on'],
  [{ created_at: '9999-12-31T23:00:00-05:00' }, 'created_at'],
  [{ note: 'a\0b' }, 'note'],
  [{ merchant: '\ud83c' }, 'merchant'],
  [{ lat: 38.7 }, 'lng'],
  [{ spread: { start_date: '2026-02-12', end_date: '2026-02-11' } }, 'spread'],
  [{ splits: [] }, 'splits'],
  [{ splits: [EQUAL_PART, EQUAL_PART] }, 'splits'],
  [{ splits: [{ ...EQUAL_PART, mode: 'percent', value: '90' }] }, 'splits'],
])('rejects a payload with %j at %s', (changes, expected) => {
  expect(expensePayloadSchema.safeParse({ ...PAYLOAD, ...changes }).error?.issues[0]?.path).toEqual([
    expected,
  ]);
});
