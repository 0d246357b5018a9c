import { hasEqualContent, isRowOf, type RowData } from '@waypurse/core/wire/rows';
import type { Entry, EntryResult } from '@waypurse/core/wire/sync';

import { displaceRow } from './displacedRows';
import { buildEntryContent, type PushContext } from './entryContent';
import { EntryRejection } from './entryRejection';
import { checkTripConstraints } from './tripConstraints';
import { startMembership, TRIP_LIMIT_MESSAGE } from '../sharing/memberships';

function authorizeEntry({ trip, userId }: PushContext, entry: Entry): void {
  if (trip.head.deleted) throw new EntryRejection('trip_deleted', 'the trip was deleted');

  const member = trip.findMember(userId);
  const createsTrip = trip.head.version === 0 && entry.table === 'trips' && entry.op === 'upsert';
  if (!member && !createsTrip)
    throw new EntryRejection('not_member', 'the caller is in no trip with this trip_id');

  if (entry.table === 'trips' && entry.row_id !== trip.id) {
    throw new EntryRejection('invalid_entry', 'row_id: must equal trip_id in the trips table');
  }
  if (entry.table === 'trips' && entry.op === 'delete' && member?.data.role !== 'owner') {
    throw new EntryRejection('not_owner', 'only the owner can delete the trip');
  }
  if (entry.table === 'participants' && trip.getRow('participants', entry.row_id)?.data.user_id) {
    throw new EntryRejection('not_guest', 'an entry can change only a guest');
  }
}

async function storeRow(
  { trip, userId, now }: PushContext,
  entry: Entry,
  data: RowData,
): Promise<EntryResult> {
  const row = { table: entry.table, row_id: entry.row_id, edit_id: entry.id, edited_by: userId, data };
  if (trip.head.version === 0 && isRowOf(row, 'trips')) {
    const owner = { userId, participantId: row.data.owner_participant_id, role: 'owner' } as const;
    if (!(await startMembership(trip, owner, now)))
      throw new EntryRejection('trip_limit', TRIP_LIMIT_MESSAGE);
  }
  return { id: entry.id, status: 'ok', row: trip.putRow(row) };
}

async function applyAuthorizedEntry(context: PushContext, entry: Entry): Promise<EntryResult> {
  const { trip, now } = context;
  const { id, table } = entry;
  if (table === 'trips' && entry.op === 'delete') {
    trip.erase();
    return { id, status: 'ok' };
  }

  const stored = trip.getRow(table, entry.row_id);
  const content = entry.op === 'upsert' ? buildEntryContent(context, entry) : stored?.data;
  if (!content) return { id, status: 'ok' };

  // Clamping keeps a phone whose clock runs ahead from winning every later race.
  const stamp = new Date(Math.min(Date.parse(entry.payload.updated_at), now.getTime())).toISOString();
  const data = { ...content, updated_at: stamp, deleted: entry.op === 'delete' };
  await checkTripConstraints(trip, entry.row_id, { table, data });

  if (!stored || stored.edit_id === entry.base_edit_id) return storeRow(context, entry, data);
  if (hasEqualContent(table, stored.data, data)) return { id, status: 'ok', row: stored };
  if (stamp <= stored.data.updated_at) return { id, status: 'conflict', row: stored };

  const result = await storeRow(context, entry, data);
  await displaceRow(trip, stored);
  return result;
}

/** Applies one entry to the locked trip. docs/sync.md gives the rules. */
export async function applyEntry(context: PushContext, entry: Entry): Promise<EntryResult> {
  try {
    authorizeEntry(context, entry);
    return await applyAuthorizedEntry(context, entry);
  } catch (error) {
    if (error instanceof EntryRejection) return error.toResult(entry.id);
    throw error;
  }
}
