import { type Day, listDays } from '@waypurse/core/calendar';
import { splitIntoChunks } from '@waypurse/core/collections';
import { and, eq, isNull, sql } from 'drizzle-orm';

import type { PublishedRates } from './rateFeeds';
import { type Database, runTransaction } from '../db/connection';
import { type PerEurRates, rateDays } from '../db/schema';

export type StoredRateDay = typeof rateDays.$inferSelect;

const DAYS_PER_INSERT = 500;

export async function readRateDays(database: Database, days: Day[]): Promise<Map<Day, StoredRateDay>> {
  // One array parameter, because `days` can exceed the 65,535 parameters of a statement.
  const rows = await database
    .select()
    .from(rateDays)
    .where(sql`${rateDays.day} = any(${sql.param(days)})`);
  return new Map(rows.map((row) => [row.day, row]));
}

/**
 * Stores the days of one ECB file, and the gaps between them as days without publication. Stored days never
 * change. Returns whether any day was new.
 */
export function storeEcbRates(database: Database, publications: PublishedRates[]): Promise<boolean> {
  const ratesByDay = new Map(publications.map(({ day, rates }) => [day, rates]));
  const publishedDays = [...ratesByDay.keys()].sort();
  const [startDate, endDate] = [publishedDays[0], publishedDays.at(-1)];
  const days = startDate && endDate ? listDays({ startDate, endDate }) : [];

  return runTransaction(database, async (transaction) => {
    let insertedCount = 0;
    for (const chunk of splitIntoChunks(days, DAYS_PER_INSERT)) {
      const values = chunk.map((day) => ({ day, ecb: ratesByDay.get(day) ?? null }));
      const { rowCount } = await transaction.insert(rateDays).values(values).onConflictDoNothing();
      insertedCount += rowCount ?? 0;
    }
    return insertedCount > 0;
  });
}

/** Returns whether the rates were new. */
export async function storeBdiRates(database: Database, day: Day, rates: PerEurRates): Promise<boolean> {
  const { rowCount } = await database
    .update(rateDays)
    .set({ bdi: rates })
    .where(and(eq(rateDays.day, day), isNull(rateDays.bdi)));
  return rowCount === 1;
}
