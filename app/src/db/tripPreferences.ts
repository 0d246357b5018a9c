import { dequal } from 'dequal/lite';
import { eq } from 'drizzle-orm';

import type { Queryable } from './database';
import { type TripPreferences, tripPreferences } from './schema';

const DEFAULT_PREFERENCES: TripPreferences = { lastCurrency: null, cashRates: [], dismissedExpenseIds: [] };

export async function readTripPreferences(database: Queryable, tripId: string): Promise<TripPreferences> {
  const [record] = await database.select().from(tripPreferences).where(eq(tripPreferences.tripId, tripId));
  return { ...DEFAULT_PREFERENCES, ...record?.data };
}

export async function mergeTripPreferences(
  transaction: Queryable,
  tripId: string,
  changes: Partial<TripPreferences>,
): Promise<void> {
  const stored = await readTripPreferences(transaction, tripId);
  const data = { ...stored, ...changes };
  if (dequal(data, stored)) return;
  await transaction
    .insert(tripPreferences)
    .values({ tripId, data })
    .onConflictDoUpdate({ target: tripPreferences.tripId, set: { data } });
}
