import { groupBy } from '@waypurse/core/collections';
import { daySchema } from '@waypurse/core/wire/primitives';
import { isRowOf } from '@waypurse/core/wire/rows';
import { type Entry, type EntryResult, entrySchema, type PushRequest } from '@waypurse/core/wire/sync';
import { and, eq, inArray } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { applyEntry } from './applyEntry';
import { markResolved } from './displacedRows';
import type { PushContext } from './entryContent';
import { EntryRejection } from './entryRejection';
import { withLockedTrip } from './lockedTrip';
import { databaseEpoch, entryResults, tripRows } from '../db/schema';
import { ApiError } from '../http/apiError';

type ResultRecord = typeof entryResults.$inferSelect;

function listBaseEditIds(entries: Entry[]): string[] {
  return entries.flatMap((entry) => entry.base_edit_id ?? []);
}

async function loadResultRecords(
  { trip, userId }: PushContext,
  entries: Entry[],
): Promise<Map<string, ResultRecord>> {
  const entryIds = [...entries.map((entry) => entry.id), ...listBaseEditIds(entries)];
  const records = await trip.transaction
    .select()
    .from(entryResults)
    .where(and(eq(entryResults.userId, userId), inArray(entryResults.entryId, entryIds)));
  return new Map(records.map((record) => [record.entryId, record]));
}

/** An entry queued behind one that changed nothing must not be taken for a race. */
function getEquivalentEditId(result: EntryResult, baseEditId: string | null): string | null {
  if (result.status === 'rejected') return baseEditId;
  return result.status === 'ok' ? (result.row?.edit_id ?? null) : null;
}

/** Applies one trip's entries in order and stores their results in the same transaction. */
async function applyTripEntries(context: PushContext, entries: Entry[]): Promise<EntryResult[]> {
  const { trip, userId } = context;
  const records = await loadResultRecords(context, entries);
  await trip.loadRows(
    and(
      inArray(tripRows.tableName, ['expenses', 'settlements']),
      inArray(
        tripRows.rowId,
        entries.map((entry) => entry.row_id),
      ),
    ),
  );

  const newRecords: ResultRecord[] = [];
  const acceptedEntries: Entry[] = [];
  for (const entry of entries) {
    if (records.has(entry.id)) continue;
    const baseEditId = records.get(entry.base_edit_id ?? '')?.equivalentEditId ?? entry.base_edit_id;
    const result = await applyEntry(context, { ...entry, base_edit_id: baseEditId });
    const record = {
      userId,
      entryId: entry.id,
      tripId: trip.id,
      result,
      equivalentEditId: getEquivalentEditId(result, baseEditId),
    };
    records.set(entry.id, record);
    newRecords.push(record);
    if (result.status !== 'rejected') acceptedEntries.push(entry);
  }

  // A displaced copy that its author has since edited lives on in that edit.
  await markResolved(trip, userId, listBaseEditIds(acceptedEntries));
  if (newRecords.length > 0)
    await trip.transaction.insert(entryResults).values(newRecords).onConflictDoNothing();
  return entries.flatMap((entry) => records.get(entry.id)?.result ?? []);
}

function hasPendingRate({ row }: EntryResult): boolean {
  return row !== undefined && isRowOf(row, 'expenses') && row.data.rate_source === 'pending';
}

export async function pushEntries(
  context: ServerContext,
  userId: string,
  request: PushRequest,
): Promise<EntryResult[]> {
  const { database } = context;
  if (request.epoch !== undefined) {
    const [current] = await database.select().from(databaseEpoch);
    if (current?.epoch !== request.epoch)
      throw new ApiError(409, 'database_restored', 'epoch is outdated; pull before pushing');
  }

  const results = new Map<string, EntryResult>();
  const entries: Entry[] = [];
  for (const rawEntry of request.entries) {
    const parsed = entrySchema.safeParse(rawEntry);
    if (parsed.success) entries.push(parsed.data);
    else results.set(rawEntry.id, EntryRejection.fromZodError(parsed.error).toResult(rawEntry.id));
  }

  const pendingDays = entries
    .filter(({ payload }) => payload.rate_source === 'pending')
    .flatMap(({ payload }) => daySchema.safeParse(payload.spent_on).data ?? []);
  const rateTables = await context.rates.findStoredTables(pendingDays);

  for (const [tripId, tripEntries] of groupBy(entries, (entry) => entry.trip_id)) {
    const tripResults = await withLockedTrip(database, tripId, (trip) =>
      applyTripEntries({ trip, userId, now: context.getNow(), rateTables }, tripEntries),
    );
    for (const result of tripResults) results.set(result.id, result);
  }

  if ([...results.values()].some(hasPendingRate)) context.requestRateResolution();
  return request.entries.flatMap((entry) => results.get(entry.id) ?? []);
}
