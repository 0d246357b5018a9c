import { z } from 'zod';

import { countDays } from '../calendar';
import type { Trip } from '../ledger/types';
import { LIMITS } from '../limits';
import {
  categoryKeySchema,
  colorSchema,
  createTextSchema,
  currencySchema,
  daySchema,
  decimalSchema,
  idSchema,
  isPositiveAmount,
  nameSchema,
} from './primitives';
import { toDecimalString, toMinorUnits } from '../money/amount';

export const tripPayloadSchema = z
  .object({
    name: nameSchema,
    emoji: createTextSchema(16).min(1).default('🧳'),
    color: colorSchema.default('#CC4A28'),
    start_date: daySchema,
    end_date: daySchema,
    home_currency: currencySchema,
    default_currency: currencySchema,
    total_budget: decimalSchema.nullable().default(null),
    category_budgets: z
      .array(z.object({ category: categoryKeySchema, amount: decimalSchema }))
      .max(100)
      .default([]),
    owner_participant_id: idSchema.optional().describe('Required when the trip is new'),
  })
  .refine((trip) => trip.start_date <= trip.end_date, {
    path: ['end_date'],
    error: 'must not be before start_date',
  })
  .refine((trip) => countDays({ startDate: trip.start_date, endDate: trip.end_date }) <= LIMITS.tripDays, {
    path: ['end_date'],
    error: `must be within ${LIMITS.tripDays} days of start_date`,
  })
  .refine((trip) => trip.total_budget === null || isPositiveAmount(trip.total_budget, trip.home_currency), {
    path: ['total_budget'],
    error: 'must be a positive amount of home_currency',
  })
  .refine(
    (trip) => trip.category_budgets.every(({ amount }) => isPositiveAmount(amount, trip.home_currency)),
    {
      path: ['category_budgets'],
      error: 'must hold positive amounts of home_currency',
    },
  )
  .refine(
    (trip) =>
      new Set(trip.category_budgets.map(({ category }) => category)).size === trip.category_budgets.length,
    {
      path: ['category_budgets'],
      error: 'must name each category once',
    },
  );

export type TripContent = z.infer<typeof tripPayloadSchema> & {
  owner_id: string;
  owner_participant_id: string;
};

export function decodeTrip(id: string, content: TripContent): Trip {
  const homeCurrency = content.home_currency;
  return {
    id,
    ownerId: content.owner_id,
    ownerParticipantId: content.owner_participant_id,
    name: content.name,
    emoji: content.emoji,
    color: content.color,
    startDate: content.start_date,
    endDate: content.end_date,
    homeCurrency,
    defaultCurrency: content.default_currency,
    totalBudget: content.total_budget === null ? null : toMinorUnits(content.total_budget, homeCurrency),
    categoryBudgets: content.category_budgets.map(({ category, amount }) => ({
      category,
      amount: toMinorUnits(amount, homeCurrency),
    })),
  };
}

export function encodeTrip(trip: Trip): TripContent {
  return {
    owner_id: trip.ownerId,
    owner_participant_id: trip.ownerParticipantId,
    name: trip.name,
    emoji: trip.emoji,
    color: trip.color,
    start_date: trip.startDate,
    end_date: trip.endDate,
    home_currency: trip.homeCurrency,
    default_currency: trip.defaultCurrency,
    total_budget: trip.totalBudget === null ? null : toDecimalString(trip.totalBudget, trip.homeCurrency),
    category_budgets: trip.categoryBudgets.map(({ category, amount }) => ({
      category,
      amount: toDecimalString(amount, trip.homeCurrency),
    })),
  };
}
