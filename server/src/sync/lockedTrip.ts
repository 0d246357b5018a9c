import { randomUUID } from 'node:crypto';

import type { ParticipantContent } from '@waypurse/core/wire/participantRow';
import type { TableName } from '@waypurse/core/wire/rows';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';

import { STORED_ROW_COLUMNS, type StoredRow } from './storedRow';
import { type Database, type Queryable, runTransaction } from '../db/connection';
import { displacedRows, entryResults, memberships, tripRows, trips } from '../db/schema';

type TripHead = typeof trips.$inferSelect;

/** The small tables, which every locked trip loads whole. */
const PRELOADED_TABLES: TableName[] = ['trips', 'participants', 'categories'];

/** A unit of work on one trip under its row lock. Writes take the next version and are flushed together. */
export class LockedTrip {
  private readonly rowsByTable = new Map<TableName, Map<string, StoredRow>>();
  private readonly initialVersion: number;

  constructor(
    readonly transaction: Queryable,
    readonly head: TripHead,
  ) {
    this.initialVersion = head.version;
  }

  get id(): string {
    return this.head.id;
  }

  private getTable<Table extends TableName>(table: Table): Map<string, StoredRow<Table>> {
    if (!this.rowsByTable.has(table)) this.rowsByTable.set(table, new Map());
    return this.rowsByTable.get(table) as unknown as Map<string, StoredRow<Table>>;
  }

  /** Loads the trip's rows that match `condition`. Rows that are already loaded keep their unflushed state. */
  async loadRows(condition: SQL | undefined): Promise<void> {
    const rows = await this.transaction
      .select(STORED_ROW_COLUMNS)
      .from(tripRows)
      .where(and(eq(tripRows.tripId, this.id), condition));
    for (const row of rows) {
      if (!this.getRow(row.table, row.row_id)) this.getTable(row.table).set(row.row_id, row);
    }
  }

  /** Returns a loaded row, which may be deleted. */
  getRow<Table extends TableName>(table: Table, rowId: string): StoredRow<Table> | undefined {
    return this.getTable(table).get(rowId);
  }

  /** Lists the loaded rows that are not deleted. */
  listRows<Table extends TableName>(table: Table): StoredRow<Table>[] {
    return [...this.getTable(table).values()].filter((row) => !row.data.deleted);
  }

  findMember(userId: string): StoredRow<'participants'> | undefined {
    return this.listRows('participants').find((participant) => participant.data.user_id === userId);
  }

  putRow(row: Omit<StoredRow, 'version' | 'trip_id'>): StoredRow {
    const wasPresent = this.getRow(row.table, row.row_id)?.data.deleted === false;
    const countChange = Number(!row.data.deleted) - Number(wasPresent);
    if (row.table === 'expenses') this.head.expenseCount += countChange;
    if (row.table === 'settlements') this.head.settlementCount += countChange;

    const storedRow = { ...row, trip_id: this.id, version: this.incrementVersion() };
    this.getTable(row.table).set(row.row_id, storedRow);
    return storedRow;
  }

  /** Writes a participant as an edit of the server's own. */
  putParticipant(participantId: string, content: ParticipantContent, now: Date): void {
    const data = { ...content, updated_at: now.toISOString(), deleted: false };
    this.putRow({
      table: 'participants',
      row_id: participantId,
      edit_id: randomUUID(),
      edited_by: null,
      data,
    });
  }

  incrementVersion(): number {
    this.head.version += 1;
    return this.head.version;
  }

  /** Deletes all content for good. The head stays, so that the id cannot create the trip again. */
  erase(): void {
    this.rowsByTable.clear();
    this.head.deleted = true;
    this.incrementVersion();
  }

  async flush(): Promise<void> {
    const { transaction, head } = this;
    if (head.version === 0) await transaction.delete(trips).where(eq(trips.id, this.id));
    if (head.version === this.initialVersion) return;

    await transaction.update(trips).set(head).where(eq(trips.id, this.id));
    await (head.deleted ? this.deleteContent() : this.writeChangedRows());
  }

  private async writeChangedRows(): Promise<void> {
    const rows = [...this.rowsByTable.values()].flatMap((table) => [...table.values()]);
    const changedRows = rows.filter((row) => row.version > this.initialVersion);
    await this.transaction.execute(sql`
      insert into trip_rows (trip_id, table_name, row_id, version, edit_id, edited_by, data)
      select * from jsonb_to_recordset(${JSON.stringify(changedRows)})
        as (trip_id uuid, "table" text, row_id uuid, version integer, edit_id uuid, edited_by uuid, data jsonb)
      on conflict (trip_id, table_name, row_id) do update
      set (version, edit_id, edited_by, data) = (excluded.version, excluded.edit_id, excluded.edited_by, excluded.data)`);
  }

  private async deleteContent(): Promise<void> {
    const { transaction, id } = this;
    await transaction.delete(tripRows).where(eq(tripRows.tripId, id));
    await transaction.delete(displacedRows).where(eq(displacedRows.tripId, id));
    await transaction
      .update(entryResults)
      .set({ result: sql`result - 'row'` })
      .where(eq(entryResults.tripId, id));
    await transaction
      .update(memberships)
      .set({ active: false })
      .where(and(eq(memberships.tripId, id), eq(memberships.active, true)));
  }
}

/**
 * Runs `operation` in a transaction that holds the trip's row lock. An unknown id is locked through a
 * placeholder at version 0, which is removed again unless `operation` creates the trip.
 */
export function withLockedTrip<Result>(
  database: Database,
  tripId: string,
  operation: (trip: LockedTrip) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    const [head] = await transaction
      .insert(trips)
      .values({ id: tripId })
      .onConflictDoUpdate({ target: trips.id, set: { version: sql`${trips.version}` } })
      .returning();
    if (!head) throw new Error(`upsert of trip ${tripId} returned no row`);

    // A statement after the lock sees a removal that committed while this one waited; a join would not.
    const trip = new LockedTrip(transaction, head);
    await trip.loadRows(inArray(tripRows.tableName, PRELOADED_TABLES));
    const result = await operation(trip);
    await trip.flush();
    return result;
  });
}
