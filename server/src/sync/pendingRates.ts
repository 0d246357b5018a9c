import type { Day } from '@waypurse/core/calendar';
import { groupBy } from '@waypurse/core/collections';
import { buildExpense } from '@waypurse/core/ledger/expense';
import type { Expense } from '@waypurse/core/ledger/types';
import { findReferenceRate } from '@waypurse/core/rates/expenseRate';
import { decodeExpense, encodeExpense } from '@waypurse/core/wire/expenseRow';
import type { RateTable } from '@waypurse/core/wire/rates';
import { and, eq, sql } from 'drizzle-orm';

import { type LockedTrip, withLockedTrip } from './lockedTrip';
import type { Database } from '../db/connection';
import { IS_PENDING_EXPENSE, tripRows } from '../db/schema';
import type { RateService } from '../rates/rateService';

/** Rate tables by the day of spending, which may be later than the day of publication. */
export type RateTablesByDay = ReadonlyMap<Day, RateTable>;

const SPENT_ON = sql<Day>`data ->> 'spent_on'`;

/** Returns `expense` at its live rate, or null when it is not pending or no table covers it. */
export function resolveExpenseRate(expense: Expense, rateTables: RateTablesByDay): Expense | null {
  const table = expense.rate.source === 'pending' ? rateTables.get(expense.spentOn) : undefined;
  const rate = table && findReferenceRate(table, expense);
  return rate ? buildExpense({ ...expense, rate }) : null;
}

/** Resolving is not an edit: it raises `version` and keeps `updated_at` and `edit_id`. */
async function resolveTripDay(trip: LockedTrip, spentOn: Day, table: RateTable): Promise<void> {
  await trip.loadRows(and(IS_PENDING_EXPENSE, eq(SPENT_ON, spentOn)));
  const rateTables = new Map([[spentOn, table]]);
  for (const row of trip.listRows('expenses')) {
    const resolved = resolveExpenseRate(decodeExpense(row.row_id, row.data), rateTables);
    if (resolved) trip.putRow({ ...row, data: { ...row.data, ...encodeExpense(resolved) } });
  }
}

/** Resolves every pending expense whose rate is in a stored table. It never waits for a bank. */
export async function resolvePendingRates(database: Database, rates: RateService): Promise<void> {
  const pendingKeys = await database
    .selectDistinct({
      tripId: tripRows.tripId,
      spentOn: SPENT_ON,
      currency: sql<string>`data ->> 'currency'`,
      homeCurrency: sql<string>`data ->> 'home_currency'`,
    })
    .from(tripRows)
    .where(IS_PENDING_EXPENSE);
  const keysByDay = groupBy(pendingKeys, (key) => key.spentOn);

  for (const [spentOn, table] of await rates.findStoredTables([...keysByDay.keys()])) {
    const resolvableKeys = (keysByDay.get(spentOn) ?? []).filter((key) => findReferenceRate(table, key));
    for (const tripId of new Set(resolvableKeys.map((key) => key.tripId))) {
      await withLockedTrip(database, tripId, (trip) => resolveTripDay(trip, spentOn, table));
    }
  }
}

/** Downloads the missing or partial table of every day that has a pending expense. */
export async function downloadPendingTables(database: Database, rates: RateService): Promise<void> {
  const pendingDays = await database
    .selectDistinct({ spentOn: SPENT_ON })
    .from(tripRows)
    .where(IS_PENDING_EXPENSE);
  for (const { spentOn } of pendingDays) await rates.getTable(spentOn);
}
