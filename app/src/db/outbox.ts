import { splitIntoChunks } from '@waypurse/core/collections';
import type { TableName } from '@waypurse/core/wire/rows';
import { countDistinct, inArray, min, notInArray, sql } from 'drizzle-orm';

import { type Queryable, ROWS_PER_STATEMENT } from './database';
import { outbox, restoreCandidates } from './schema';

export type OutboxEntry = typeof outbox.$inferSelect;
export type NewOutboxEntry = typeof outbox.$inferInsert;

export interface QueuedRowCount {
  tripId: string;
  table: TableName;
  rowCount: number;
}

export async function appendEntries(transaction: Queryable, entries: NewOutboxEntry[]): Promise<void> {
  for (const chunk of splitIntoChunks(entries, ROWS_PER_STATEMENT))
    await transaction.insert(outbox).values(chunk).onConflictDoNothing();
}

/** Inserts `entries` ahead of everything that is queued. */
export async function prependEntries(transaction: Queryable, entries: NewOutboxEntry[]): Promise<void> {
  const [first] = await transaction.select({ sequence: min(outbox.sequence) }).from(outbox);
  const firstSequence = Math.min(first?.sequence ?? 0, 0) - entries.length;
  await appendEntries(
    transaction,
    entries.map((entry, index) => ({ ...entry, sequence: firstSequence + index })),
  );
}

/** Reads the oldest entries. Those of a trip still being recovered wait, since they may depend on lost rows. */
export async function readSendableEntries(database: Queryable, maxCount: number): Promise<OutboxEntry[]> {
  const recoveringTripIds = database.select({ tripId: restoreCandidates.tripId }).from(restoreCandidates);
  return database
    .select()
    .from(outbox)
    .where(notInArray(outbox.tripId, recoveringTripIds))
    .orderBy(outbox.sequence)
    .limit(maxCount);
}

export async function incrementAttempts(transaction: Queryable, editIds: string[]): Promise<void> {
  await transaction
    .update(outbox)
    .set({ attempts: sql`${outbox.attempts} + 1` })
    .where(inArray(outbox.editId, editIds));
}

export async function deleteEntries(transaction: Queryable, editIds: string[]): Promise<void> {
  await transaction.delete(outbox).where(inArray(outbox.editId, editIds));
}

export async function countQueuedRows(database: Queryable): Promise<QueuedRowCount[]> {
  return database
    .select({ tripId: outbox.tripId, table: outbox.table, rowCount: countDistinct(outbox.rowId) })
    .from(outbox)
    .groupBy(outbox.table, outbox.tripId);
}
