import assert from 'node:assert/strict';

import { TABLE_NAMES } from '@waypurse/core/wire/rows';
import type { Database } from '@waypurse/server/db/connection';
import { displacedRows, memberships, tripRows } from '@waypurse/server/db/schema';
import { and, eq } from 'drizzle-orm';

import type { SimulatedPhone } from './simulatedPhone';
import { readOpenDecisions } from '../../app/src/db/decisions';
import { formatRowKey, readRows, type RowCopy } from '../../app/src/db/rows';
import { readLedger, readTrips } from '../../app/src/services/ledger';

function indexRows(rows: RowCopy[]) {
  return Object.fromEntries(rows.map((row) => [formatRowKey(row), { editId: row.editId, data: row.data }]));
}

async function checkRowsEqualServer(server: Database, phone: SimulatedPhone): Promise<void> {
  const { tripId, tableName, rowId, editId, data } = tripRows;
  const expectedRows = await server
    .select({ tripId, table: tableName, rowId, editId, data })
    .from(tripRows)
    .innerJoin(memberships, eq(memberships.tripId, tripId))
    .where(and(eq(memberships.userId, phone.userId), eq(memberships.active, true)));
  const rowsByTable = await phone.account.database.read((database) =>
    Promise.all(TABLE_NAMES.map((table) => readRows(database, table))),
  );
  assert.deepEqual(indexRows(rowsByTable.flat()), indexRows(expectedRows));
}

async function checkDisplacedCopies(server: Database, phone: SimulatedPhone): Promise<void> {
  const copies = await server.select().from(displacedRows).where(eq(displacedRows.userId, phone.userId));
  for (const { editId, resolved } of copies) {
    const isShown = phone.state.decisions.some((decision) => decision.editId === editId);
    assert(
      isShown !== resolved,
      `displaced copy ${editId}: shown on ${phone.name} ${isShown}, resolved ${resolved}`,
    );
  }
}

/** The store is updated incrementally, so it is compared with a full read. */
async function checkStoreEqualsDatabase({ account, state, userId }: SimulatedPhone): Promise<void> {
  await account.database.read(async (database) => {
    assert.deepEqual(state.trips, await readTrips(database));
    assert.deepEqual(state.decisions, await readOpenDecisions(database));
    assert.deepEqual(state.queuedRowCounts, []);
    for (const [tripId, ledger] of state.ledgers)
      assert.deepEqual(ledger, await readLedger(database, tripId, userId));
  });
}

/** Checks that the phone has sent everything and shows exactly what the server holds for its user. */
export async function checkConvergence(server: Database, phone: SimulatedPhone): Promise<void> {
  assert.equal((await phone.readOutbox()).length, 0, `the outbox of ${phone.name} did not drain`);
  await checkRowsEqualServer(server, phone);
  await checkDisplacedCopies(server, phone);
  await checkStoreEqualsDatabase(phone);
}
