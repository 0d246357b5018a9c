import { groupBy } from '@waypurse/core/collections';
import type { CurrencyCode } from '@waypurse/core/money/currencies';
import type { RateTable } from '@waypurse/core/wire/rates';
import { inArray } from 'drizzle-orm';

import type { Queryable } from './database';
import { rateCache } from './schema';

/** Caches a table under its day of publication, never under the day that it was a fallback for. */
export async function cacheRateTable(
  transaction: Queryable,
  { date, rates, providers }: RateTable,
): Promise<void> {
  const values = Object.entries(rates).map(([currency, perEur]) => ({
    currency,
    date,
    perEur,
    provider: providers[currency] ?? 'ecb',
  }));
  if (values.length > 0) await transaction.insert(rateCache).values(values).onConflictDoNothing();
}

/** Reads the cached rates of `currencies` as one table per day, oldest first. */
export async function readCachedTables(
  database: Queryable,
  currencies: CurrencyCode[],
): Promise<RateTable[]> {
  const rows = await database
    .select()
    .from(rateCache)
    .where(inArray(rateCache.currency, currencies))
    .orderBy(rateCache.date);
  return [...groupBy(rows, (row) => row.date)].map(([date, dayRows]) => ({
    date,
    base: 'EUR',
    final: false,
    rates: Object.fromEntries(dayRows.map((row) => [row.currency, row.perEur])),
    providers: Object.fromEntries(dayRows.map((row) => [row.currency, row.provider])),
  }));
}
