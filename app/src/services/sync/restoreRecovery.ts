import { createGuestContent } from '@waypurse/core/wire/participantRow';
import { isRowOf, TABLE_NAMES } from '@waypurse/core/wire/rows';

import type { Queryable } from '../../db/database';
import { type NewOutboxEntry, prependEntries } from '../../db/outbox';
import {
  deleteRestoreCandidates,
  readRestoreCandidates,
  type RestoreCandidate,
} from '../../db/restoreCandidates';
import type { RowCopy } from '../../db/rows';
import type { AccountContext } from '../accountContext';

function isAccountHolder(row: RowCopy): boolean {
  return isRowOf(row, 'participants') && row.data.user_id !== null;
}

/** Whether the restored server holds a copy that the phone had already seen replaced. */
function isRolledBack({ candidate, stored }: RestoreCandidate): boolean {
  return stored.version > 0 && candidate.replacedEditIds.includes(stored.editId);
}

function isLost({ candidate, stored }: RestoreCandidate, userId: string): boolean {
  if (stored.version === 0) return true;
  // Memberships are the server's to decide, so a participant that it has is never overwritten with another role.
  if (stored.editId === candidate.editId || isAccountHolder(candidate) || isAccountHolder(stored))
    return false;
  // The user's own edit is resent even when it is older, so that it returns as a conflict and does not vanish.
  return (
    isRolledBack({ candidate, stored }) ||
    candidate.editedBy === userId ||
    candidate.data.updated_at > stored.data.updated_at
  );
}

function toOutboxEntry(lostRow: RestoreCandidate): NewOutboxEntry {
  const { tripId, table, rowId, editId, data } = lostRow.candidate;
  return {
    tripId,
    table,
    rowId,
    editId,
    data,
    baseEditId: isRolledBack(lostRow) ? lostRow.stored.editId : null,
  };
}

/** The server creates the owner's participant together with the trip, under the id that the trip names. */
function toTripCreation(entries: NewOutboxEntry[], userId: string): NewOutboxEntry[] {
  const owner = entries.find((entry) => isRowOf(entry, 'participants') && entry.data.user_id === userId);
  if (!owner) return entries;
  return entries
    .filter((entry) => entry !== owner)
    .map((entry) =>
      isRowOf(entry, 'trips')
        ? { ...entry, data: { ...entry.data, owner_participant_id: owner.rowId } }
        : entry,
    );
}

/** Entries can write only guests, so a lost companion returns as a guest whom they can take over again. */
function replaceMemberWithGuest(entry: NewOutboxEntry): NewOutboxEntry {
  if (!isRowOf(entry, 'participants') || entry.data.display_name === null) return entry;
  return { ...entry, data: { ...entry.data, ...createGuestContent(entry.data.display_name) } };
}

/** Queues the rows that the server lacks. They keep their edit ids, so queued edits stay based on them. */
async function requeueLostRows(
  transaction: Queryable,
  trip: RestoreCandidate,
  userId: string,
): Promise<RowCopy[]> {
  const { tripId, version } = trip.stored;
  const lostEntries = (await readRestoreCandidates(transaction, tripId))
    .filter((candidate) => isLost(candidate, userId))
    .map(toOutboxEntry)
    .sort((left, right) => TABLE_NAMES.indexOf(left.table) - TABLE_NAMES.indexOf(right.table));
  const entries = version === 0 ? toTripCreation(lostEntries, userId) : lostEntries;
  await prependEntries(transaction, entries.map(replaceMemberWithGuest));
  await deleteRestoreCandidates(transaction, tripId);
  return entries;
}

/** A trip that the server lacks is recreated by its owner. Other members wait until they are added again. */
function canRecoverTrip({ candidate, stored }: RestoreCandidate, userId: string): boolean {
  return stored.version > 0 || (isRowOf(candidate, 'trips') && candidate.data.owner_id === userId);
}

/** Call it after a complete pull. Returns whether a trip was recovered, and so may have entries to push. */
export async function recoverRestoredTrips(account: AccountContext): Promise<boolean> {
  const { database, userId } = account;
  const trips = (await database.read(readRestoreCandidates)).filter((trip) => canRecoverTrip(trip, userId));
  for (const trip of trips) {
    const rows = await database.write((transaction) => requeueLostRows(transaction, trip, userId));
    await account.publishChange({ rows });
  }
  return trips.length > 0;
}
