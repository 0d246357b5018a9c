import { LIMITS } from '@waypurse/core/limits';
import { isRowOf, type RowData, type TableData } from '@waypurse/core/wire/rows';
import { and, inArray, sql } from 'drizzle-orm';

import { EntryRejection } from './entryRejection';
import type { LockedTrip } from './lockedTrip';
import { tripRows } from '../db/schema';

const ROW_LIMITS = {
  participants: { reason: 'participant_limit', maxCount: LIMITS.participantsPerTrip },
  categories: { reason: 'category_limit', maxCount: LIMITS.categoriesPerTrip },
  expenses: { reason: 'expense_limit', maxCount: LIMITS.expensesPerTrip },
  settlements: { reason: 'expense_limit', maxCount: LIMITS.expensesPerTrip },
} as const;

function countRows(trip: LockedTrip, table: keyof typeof ROW_LIMITS): number {
  if (table === 'expenses') return trip.head.expenseCount;
  return table === 'settlements' ? trip.head.settlementCount : trip.listRows(table).length;
}

function checkRowLimit(trip: LockedTrip, table: keyof typeof ROW_LIMITS): void {
  const { reason, maxCount } = ROW_LIMITS[table];
  if (countRows(trip, table) >= maxCount)
    throw new EntryRejection(reason, `a trip can have at most ${maxCount} ${table}`);
}

function listParticipantIds(data: RowData<'expenses' | 'settlements'>): string[] {
  return 'splits' in data
    ? [data.payer_id, ...data.splits.map((split) => split.participant_id)]
    : [data.from_id, data.to_id];
}

function checkLedgerRow(trip: LockedTrip, data: RowData<'expenses' | 'settlements'>): void {
  const homeCurrency = trip.getRow('trips', trip.id)?.data.home_currency;
  if (data.home_currency !== homeCurrency) {
    throw new EntryRejection(
      'home_currency_mismatch',
      `home_currency must be the trip's, which is ${homeCurrency}`,
    );
  }
  const unknownId = listParticipantIds(data).find(
    (id) => trip.getRow('participants', id)?.data.deleted !== false,
  );
  if (unknownId)
    throw new EntryRejection('unknown_participant', `participant ${unknownId} is not in this trip`);
}

function checkHomeCurrencyLock(trip: LockedTrip, data: RowData<'trips'>): void {
  const isLocked = trip.head.expenseCount + trip.head.settlementCount > 0;
  if (isLocked && data.home_currency !== trip.getRow('trips', trip.id)?.data.home_currency) {
    throw new EntryRejection(
      'home_currency_locked',
      'home_currency cannot change once the trip has an expense or settlement',
    );
  }
}

async function checkGuestUnused(trip: LockedTrip, guestId: string): Promise<void> {
  await trip.loadRows(
    and(inArray(tripRows.tableName, ['expenses', 'settlements']), sql`strpos(data::text, ${guestId}) > 0`),
  );
  const ledgerRows = [...trip.listRows('expenses'), ...trip.listRows('settlements')];
  if (ledgerRows.some((row) => listParticipantIds(row.data).includes(guestId))) {
    throw new EntryRejection('guest_in_use', 'a guest who is in an expense or settlement cannot be deleted');
  }
}

/** Throws an `EntryRejection` if storing `row` would break a rule that spans several rows of the trip. */
export async function checkTripConstraints(trip: LockedTrip, rowId: string, row: TableData): Promise<void> {
  if (row.data.deleted) {
    if (row.table === 'participants') await checkGuestUnused(trip, rowId);
    return;
  }
  const isPresent = trip.getRow(row.table, rowId)?.data.deleted === false;
  if (row.table !== 'trips' && !isPresent) checkRowLimit(trip, row.table);
  if (isRowOf(row, 'trips')) checkHomeCurrencyLock(trip, row.data);
  if (isRowOf(row, 'expenses') || isRowOf(row, 'settlements')) checkLedgerRow(trip, row.data);
}
