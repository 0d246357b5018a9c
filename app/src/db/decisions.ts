import { groupBy, splitIntoChunks } from '@waypurse/core/collections';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';

import { type Queryable, ROWS_PER_STATEMENT } from './database';
import { formatRowKey, type LocalRow, readRows } from './rows';
import { decisions } from './schema';

export type NewDecision = typeof decisions.$inferInsert;

/** The user's copy of a row, with the copy that is in effect, if any. */
export type Decision = typeof decisions.$inferSelect & { current: LocalRow | undefined };

export async function insertDecisions(transaction: Queryable, newDecisions: NewDecision[]): Promise<void> {
  for (const chunk of splitIntoChunks(newDecisions, ROWS_PER_STATEMENT))
    await transaction.insert(decisions).values(chunk).onConflictDoNothing();
}

export async function readOpenDecisions(database: Queryable): Promise<Decision[]> {
  const records = await database
    .select()
    .from(decisions)
    .where(eq(decisions.resolved, false))
    .orderBy(sql`rowid`);
  const currentRows = new Map<string, LocalRow>();
  for (const [table, tableRecords] of groupBy(records, (record) => record.table)) {
    const rowIds = tableRecords.map((record) => record.rowId);
    for (const row of await readRows(database, table, { rowIds })) currentRows.set(formatRowKey(row), row);
  }
  return records.map((record) => ({ ...record, current: currentRows.get(formatRowKey(record)) }));
}

/** Closes decisions. Displaced copies stay, hidden, until the server has been told. */
export async function closeDecisions(transaction: Queryable, editIds: string[]): Promise<void> {
  if (editIds.length === 0) return;
  await transaction
    .delete(decisions)
    .where(and(inArray(decisions.editId, editIds), ne(decisions.kind, 'displaced')));
  await transaction.update(decisions).set({ resolved: true }).where(inArray(decisions.editId, editIds));
}

export async function readUnreportedEditIds(database: Queryable, maxCount: number): Promise<string[]> {
  const records = await database
    .select({ editId: decisions.editId })
    .from(decisions)
    .where(eq(decisions.resolved, true))
    .limit(maxCount);
  return records.map((record) => record.editId);
}

export async function deleteDecisions(transaction: Queryable, editIds: string[]): Promise<void> {
  if (editIds.length > 0) await transaction.delete(decisions).where(inArray(decisions.editId, editIds));
}
