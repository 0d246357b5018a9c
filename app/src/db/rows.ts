import { splitIntoChunks } from '@waypurse/core/collections';
import type { RateKey } from '@waypurse/core/rates/expenseRate';
import { type RowData, TABLE_NAMES, type TableName } from '@waypurse/core/wire/rows';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';

import { type Queryable, ROWS_PER_STATEMENT } from './database';
import { outbox, restoreCandidates, serverRows, tripPreferences } from './schema';

export interface RowKey<Table extends TableName = TableName> {
  tripId: string;
  table: Table;
  rowId: string;
}

/** One version of a row. */
export interface RowCopy<Table extends TableName = TableName> extends RowKey<Table> {
  editId: string;
  data: RowData<Table>;
}

/** A row as the screens show it. */
export interface LocalRow<Table extends TableName = TableName> extends RowCopy<Table> {
  /** Null for a queued edit and for one made by the server. */
  editedBy: string | null;
  isQueued: boolean;
}

export type ServerRow = Omit<typeof serverRows.$inferSelect, 'replacedEditIds'>;

interface RowSelection {
  tripId?: string;
  rowIds?: string[];
}

export function formatRowKey({ tripId, table, rowId }: RowKey): string {
  return `${tripId}/${table}/${rowId}`;
}

function matchRows(
  source: typeof serverRows | typeof outbox,
  table: TableName,
  { tripId, rowIds }: RowSelection,
): SQL | undefined {
  return and(
    eq(source.table, table),
    tripId === undefined ? undefined : eq(source.tripId, tripId),
    rowIds && sql`${source.rowId} in (select value from json_each(${JSON.stringify(rowIds)}))`,
  );
}

/** A row's columns, with `data` still as JSON text. */
type RowRecord = [
  tripId: string,
  rowId: string,
  editId: string,
  editedBy: string | null,
  isQueued: 0 | 1,
  data: string,
];

function* parseRecords<Table extends TableName>(
  table: Table,
  records: RowRecord[],
): Iterable<LocalRow<Table>> {
  for (const [tripId, rowId, editId, editedBy, isQueued, data] of records)
    yield { tripId, table, rowId, editId, editedBy, isQueued: isQueued === 1, data: JSON.parse(data) };
}

/**
 * Reads the server's copies overlaid by the newest queued edit of each row. Deleted rows are included. Rows are
 * parsed as they are iterated, because holding thousands of parsed rows at once makes garbage collection slow.
 */
export async function iterateRows<Table extends TableName>(
  database: Queryable,
  table: Table,
  selection: RowSelection = {},
): Promise<Iterable<LocalRow<Table>>> {
  const storedRecords = await database.values<RowRecord>(sql`
    select trip_id, row_id, edit_id, edited_by, false, data
    from server_rows where ${matchRows(serverRows, table, selection)}`);
  const queuedRecords = await database.values<RowRecord>(sql`
    select trip_id, row_id, edit_id, null, true, data
    from outbox where ${matchRows(outbox, table, selection)} order by sequence`);

  const newestRecords = new Map<string, RowRecord>();
  for (const record of [...storedRecords, ...queuedRecords]) {
    const [tripId, rowId] = record;
    newestRecords.set(formatRowKey({ tripId, table, rowId }), record);
  }
  return parseRecords(table, [...newestRecords.values()]);
}

export async function readRows<Table extends TableName>(
  database: Queryable,
  table: Table,
  selection?: RowSelection,
): Promise<LocalRow<Table>[]> {
  return [...(await iterateRows(database, table, selection))];
}

export async function readRow<Table extends TableName>(
  database: Queryable,
  key: RowKey<Table>,
): Promise<LocalRow<Table> | undefined> {
  const [row] = await readRows(database, key.table, { tripId: key.tripId, rowIds: [key.rowId] });
  return row;
}

/** Stores each row unless the phone already holds it at the same or a higher version. */
export async function upsertServerRows(transaction: Queryable, rows: ServerRow[]): Promise<void> {
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    await transaction
      .insert(serverRows)
      .values(chunk)
      .onConflictDoUpdate({
        target: [serverRows.table, serverRows.tripId, serverRows.rowId],
        set: {
          version: sql`excluded.version`,
          editId: sql`excluded.edit_id`,
          editedBy: sql`excluded.edited_by`,
          replacedEditIds: sql`iif(
            excluded.edit_id = edit_id, replaced_edit_ids, json_insert(replaced_edit_ids, '$[#]', edit_id))`,
          data: sql`excluded.data`,
        },
        setWhere: sql`excluded.version > ${serverRows.version}`,
      });
  }
}

/** Deletes the version 0 copy of each of `keys`, where there is one. */
export async function deleteUnconfirmedRows(transaction: Queryable, keys: RowKey[]): Promise<void> {
  for (const { tripId, table, rowId } of keys) {
    await transaction
      .delete(serverRows)
      .where(and(matchRows(serverRows, table, { tripId, rowIds: [rowId] }), eq(serverRows.version, 0)));
  }
}

/** Removes the trips' synced rows and preferences. Their outbox entries and decisions stay. */
export async function deleteTripData(transaction: Queryable, tripIds: string[]): Promise<void> {
  if (tripIds.length === 0) return;
  await transaction
    .delete(serverRows)
    .where(and(inArray(serverRows.table, TABLE_NAMES), inArray(serverRows.tripId, tripIds)));
  await transaction.delete(restoreCandidates).where(inArray(restoreCandidates.tripId, tripIds));
  await transaction.delete(tripPreferences).where(inArray(tripPreferences.tripId, tripIds));
}

/** Lists the rate keys of pending expenses, synced or queued. */
export async function readPendingRateKeys(database: Queryable): Promise<RateKey[]> {
  const columns = {
    spentOn: sql<string>`data ->> 'spent_on'`,
    currency: sql<string>`data ->> 'currency'`,
    homeCurrency: sql<string>`data ->> 'home_currency'`,
  };
  const isPending = sql`data ->> 'rate_source' = 'pending' and not data ->> 'deleted'`;
  return database
    .select(columns)
    .from(serverRows)
    .where(isPending)
    .union(database.select(columns).from(outbox).where(isPending));
}
