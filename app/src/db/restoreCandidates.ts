import { and, eq, sql } from 'drizzle-orm';

import type { Queryable } from './database';
import type { ServerRow } from './rows';
import { restoreCandidates, serverRows } from './schema';

export interface RestoreCandidate {
  /** The copy that the phone held before the restore. */
  candidate: typeof restoreCandidates.$inferSelect;
  /** The copy that it holds now. Version 0 means that the restored server has not sent one. */
  stored: ServerRow;
}

/** Keeps a copy of every row and resets all versions, so that the restored server's rows replace them. */
export async function snapshotServerRows(transaction: Queryable): Promise<void> {
  await transaction.run(sql`
    insert or ignore into restore_candidates (trip_id, table_name, row_id, edit_id, edited_by, replaced_edit_ids, data)
    select trip_id, table_name, row_id, edit_id, edited_by, replaced_edit_ids, data
    from server_rows where version > 0`);
  await transaction.update(serverRows).set({ version: 0 });
}

/** Reads one trip's candidates, or every candidate in the `trips` table when `tripId` is omitted. */
export async function readRestoreCandidates(
  database: Queryable,
  tripId?: string,
): Promise<RestoreCandidate[]> {
  return database
    .select({ candidate: restoreCandidates, stored: serverRows })
    .from(restoreCandidates)
    .innerJoin(
      serverRows,
      and(
        eq(serverRows.table, restoreCandidates.table),
        eq(serverRows.tripId, restoreCandidates.tripId),
        eq(serverRows.rowId, restoreCandidates.rowId),
      ),
    )
    .where(
      tripId === undefined ? eq(restoreCandidates.table, 'trips') : eq(restoreCandidates.tripId, tripId),
    );
}

export async function deleteRestoreCandidates(transaction: Queryable, tripId: string): Promise<void> {
  await transaction.delete(restoreCandidates).where(eq(restoreCandidates.tripId, tripId));
}
