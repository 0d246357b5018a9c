import { expect, it } from 'vitest';

import { ENGLISH, TODAY } from './fixtures';
import {
  createDefaultTrip,
  createTripDraft,
  createTripDraftSchema,
} from '../../../app/src/services/tripDraft';

const trip = {
  ...createDefaultTrip('EUR', TODAY),
  name: 'Lisbon',
  totalBudget: 240_000,
  categoryBudgets: [{ category: 'food', amount: 10_050 }],
};
const draft = createTripDraft(trip, ENGLISH, ['food', 'coffee']);
const schema = createTripDraftSchema('.');

it('saves a trip unchanged, without its empty category budgets', () => {
  expect(schema.parse(draft)).toEqual(trip);
});

it('reads a budget of 2,400 with its last digit deleted as 240', () => {
  expect(schema.parse({ ...draft, totalBudget: draft.totalBudget.slice(0, -1) }).totalBudget).toBe(24_000);
});

it('reads a blank budget as no budget', () => {
  expect(schema.parse({ ...draft, totalBudget: ' ' }).totalBudget).toBeNull();
});

it('accepts a budget above the expense limit', () => {
  expect(schema.parse({ ...draft, homeCurrency: 'IDR', totalBudget: '45.000.000' }).totalBudget).toBe(
    4_500_000_000,
  );
});

it.each([
  [{ name: ' ' }, ['name'], 'name_required'],
  [{ name: 'a'.repeat(61) }, ['name'], 'name_invalid'],
  [{ endDate: '2026-02-10' }, ['endDate'], 'end_before_start'],
  [{ endDate: '2037-01-01' }, ['endDate'], 'trip_too_long'],
  [{ totalBudget: '0' }, ['totalBudget'], 'amount_not_positive'],
  [{ homeCurrency: 'JPY' }, ['categoryBudgets', 0, 'amount'], 'number_too_precise'],
])('refuses %j', (changes, path, message) => {
  expect(schema.safeParse({ ...draft, ...changes }).error?.issues).toMatchObject([{ path, message }]);
});
