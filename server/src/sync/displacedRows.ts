import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { type LockedTrip, withLockedTrip } from './lockedTrip';
import type { StoredRow } from './storedRow';
import type { Database } from '../db/connection';
import { displacedRows } from '../db/schema';

/** Keeps a copy that lost a race for its author. It travels with the trip's current version. */
export async function displaceRow(trip: LockedTrip, row: StoredRow): Promise<void> {
  if (!row.edited_by || !trip.findMember(row.edited_by)) return;
  await trip.transaction.insert(displacedRows).values({
    userId: row.edited_by,
    tripId: trip.id,
    tableName: row.table,
    rowId: row.row_id,
    version: trip.head.version,
    editId: row.edit_id,
    data: row.data,
  });
}

function matchUnresolved(userId: string, editIds: string[]): SQL | undefined {
  return and(
    eq(displacedRows.userId, userId),
    inArray(displacedRows.editId, editIds),
    eq(displacedRows.resolved, false),
  );
}

/** Marks the user's displaced copies resolved at a new version, which clears the flag on their other phones. */
export async function markResolved(trip: LockedTrip, userId: string, editIds: string[]): Promise<void> {
  if (editIds.length === 0) return;
  const { rowCount } = await trip.transaction
    .update(displacedRows)
    .set({ resolved: true, version: trip.head.version + 1 })
    .where(and(eq(displacedRows.tripId, trip.id), matchUnresolved(userId, editIds)));
  if (rowCount) trip.incrementVersion();
}

export async function resolveDisplacedRows(
  database: Database,
  userId: string,
  editIds: string[],
): Promise<void> {
  const affectedTrips = await database
    .selectDistinct({ id: displacedRows.tripId })
    .from(displacedRows)
    .where(matchUnresolved(userId, editIds));
  for (const { id } of affectedTrips)
    await withLockedTrip(database, id, (trip) => markResolved(trip, userId, editIds));
}
