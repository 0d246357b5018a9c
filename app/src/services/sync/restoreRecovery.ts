import { createGuestContent } from '@waypurse/core/wire/participantRow';
import { isRowOf, TABLE_NAMES } from '@waypurse/core/wire/rows';

import type { Queryable } from '../../db/database';
import { prependEntries } from '../../db/outbox';
import {
  deleteRestoreCandidates,
  readRestoreCandidates,
  type RestoreCandidate,
} from '../../db/restoreCandidates';
import type { RowCopy } from '../../db/rows';

function isLost({ candidate, stored }: RestoreCandidate): boolean {
  if (stored.version === 0) return true;
  // Memberships are the server's to decide, so a participant that it has is never overwritten with another role.
  if (
    isRowOf(candidate, 'participants') &&
    isRowOf(stored, 'participants') &&
    (candidate.data.user_id || stored.data.user_id)
  )
    return false;
  return stored.editId !== candidate.editId && candidate.data.updated_at > stored.data.updated_at;
}

/** Entries can write only guests, so a lost companion returns as a guest whom they can take over again. */
function toSendableRows(rows: RowCopy[], userId: string): RowCopy[] {
  const self = rows.find((row) => isRowOf(row, 'participants') && row.data.user_id === userId);
  const recreatesTrip =
    self !== undefined && rows.some((row) => isRowOf(row, 'trips') && row.data.owner_id === userId);
  return rows.flatMap((row): RowCopy | [] => {
    if (recreatesTrip && row === self) return [];
    if (recreatesTrip && isRowOf(row, 'trips'))
      return { ...row, data: { ...row.data, owner_participant_id: self.rowId } };
    if (!isRowOf(row, 'participants') || row.data.display_name === null) return row;
    return { ...row, data: { ...row.data, ...createGuestContent(row.data.display_name) } };
  });
}

/**
 * After a complete pull from a restored server, queues the rows that it lacks. They keep their edit ids, so
 * queued edits stay based on them. A trip that the server lacks is recreated by its owner; other members wait.
 */
export async function requeueLostRows(transaction: Queryable, userId: string): Promise<RowCopy[]> {
  let requeuedRows: RowCopy[] = [];
  for (const { candidate: trip, stored } of await readRestoreCandidates(transaction)) {
    const isOwner = isRowOf(trip, 'trips') && trip.data.owner_id === userId;
    if (stored.version === 0 && !isOwner) continue;

    const candidates = await readRestoreCandidates(transaction, trip.tripId);
    const rows = toSendableRows(
      candidates.filter(isLost).map(({ candidate }) => candidate),
      userId,
    );
    rows.sort((left, right) => TABLE_NAMES.indexOf(left.table) - TABLE_NAMES.indexOf(right.table));
    await prependEntries(transaction, rows);
    await deleteRestoreCandidates(transaction, trip.tripId);
    requeuedRows = requeuedRows.concat(rows);
  }
  return requeuedRows;
}
