import type { PullResponse } from '@waypurse/core/wire/sync';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { buildDeleteEntry, buildEditEntry, buildExpenseEntry, type TripIds } from '../../support/wireEntries';
import { type Account, createAccount, openAccount } from '../support/accounts';
import { expectError } from '../support/errors';
import { repeatConcurrently } from '../support/repeat';
import { queryDatabase, startSecondServer, startSuiteServer } from '../support/servers';
import {
  addMember,
  createSharedTrip,
  createTrip,
  pullPage,
  pushEntries,
  pushEntry,
  removeMember,
  type SharedTrip,
} from '../support/trips';

const server = await startSuiteServer();
let owner: Account;
let member: Account;
let trip: SharedTrip;
/** The member's pull of the new trip. */
let firstPage: PullResponse;

beforeEach(async () => {
  [owner, member] = await Promise.all([createAccount(server), createAccount(server)]);
  trip = await createSharedTrip(owner, member);
  firstPage = await pullPage(member);
});

async function pullPages(account: Account, cursor?: string): Promise<PullResponse[]> {
  const page = await pullPage(account, cursor);
  return page.has_more ? [page, ...(await pullPages(account, page.cursor))] : [page];
}

function listRowIds(pages: PullResponse[]): string[] {
  return pages.flatMap((page) => page.rows.map((row) => row.row_id));
}

/** Returns the row ids of the new expenses. */
async function pushExpenses(account: Account, tripIds: TripIds, count: number, fields?: object) {
  const entries = Array.from({ length: count }, () => buildExpenseEntry(tripIds, fields));
  await pushEntries(account, entries);
  return entries.map((entry) => entry.row_id);
}

describe('a pull', () => {
  test('without a cursor returns every row in version order', () => {
    expect(firstPage).toMatchObject({
      rows: [
        { table: 'participants', trip_id: trip.id, row_id: trip.ownerParticipantId, version: 1 },
        { table: 'trips', row_id: trip.id, version: 2, edit_id: trip.entry.id, data: { name: 'Lisbon' } },
        { table: 'participants', row_id: trip.memberParticipantId, version: 3 },
      ],
      displaced: [],
      gone: [],
      has_more: false,
      server_time: expect.stringMatching(/^\d{4}-.+Z$/),
    });
  });

  test('with nothing new returns no rows and the same cursor', async () => {
    expect(await pullPage(member, firstPage.cursor)).toMatchObject({ rows: [], cursor: firstPage.cursor });
  });

  test('with nothing new runs one query, authentication included', async () => {
    // Background jobs share the pool.
    await server.context.tasks.stop();
    const pool = server.context.database.$client;
    const [connectSpy, querySpy] = [vi.spyOn(pool, 'connect'), vi.spyOn(pool, 'query')];
    onTestFinished(() => void vi.restoreAllMocks());

    await pullPage(member, firstPage.cursor);

    expect(connectSpy).toHaveBeenCalledOnce();
    expect(querySpy).toHaveBeenCalledOnce();
  });

  test('returns an edit that was stamped before the last pull and sent after it', async () => {
    const offlineEdit = buildEditEntry(trip.entry, { name: 'Porto', updated_at: '2026-02-11T09:00:00Z' });

    const { row } = await pushEntry(owner, offlineEdit);

    expect((await pullPage(member, firstPage.cursor)).rows).toEqual([row]);
  });

  test('gives a new member the history of a trip that their cursor lacks', async () => {
    const otherTrip = await createTrip(owner);
    const [expenseId] = await pushExpenses(owner, otherTrip, 1);

    await addMember(owner, otherTrip, member);

    expect(listRowIds(await pullPages(member, firstPage.cursor))).toContain(expenseId);
  });

  test("gives an outsider nothing for a member's cursor", async () => {
    await pushExpenses(owner, trip, 1);

    expect(await pullPage(await createAccount(server), firstPage.cursor)).toMatchObject({
      rows: [],
      gone: [],
    });
  });

  test('misses no row while writers on two servers contend for the trip', async () => {
    const writers = [owner, openAccount(await startSecondServer(server), member)];
    const writtenIds: string[] = [];
    let isWriting = true;
    const writing = repeatConcurrently(8, async (index) => {
      for (let count = 0; count < 12; count += 1) {
        writtenIds.push(...(await pushExpenses(writers[index % 2]!, trip, 2)));
      }
    }).finally(() => (isWriting = false));

    const pages = [await pullPage(member, firstPage.cursor)];
    while (isWriting) pages.push(await pullPage(member, pages.at(-1)!.cursor));
    await writing;
    pages.push(await pullPage(member, pages.at(-1)!.cursor));

    expect(listRowIds(pages).sort()).toEqual(writtenIds.sort());
  });
});

describe('pages', () => {
  test('hold at most 1,000 rows and cover several trips exactly once', async () => {
    const trips = [trip, await createSharedTrip(owner, member)];
    const { cursor } = await pullPage(member);
    const writtenIds = await repeatConcurrently(6, (index) => pushExpenses(owner, trips[index % 2]!, 175));

    const pages = await pullPages(member, cursor);

    expect(pages.map((page) => page.rows.length)).toEqual([1000, 50]);
    expect(listRowIds(pages).sort()).toEqual(writtenIds.flat().sort());
  });

  test('end after about 1 MB when rows are large', async () => {
    const lineItems = Array(200).fill({ label: 'x'.repeat(120), amount: '0.20' });
    const writtenIds = await pushExpenses(owner, trip, 50, { line_items: lineItems });

    const pages = await pullPages(member, firstPage.cursor);

    expect(JSON.stringify(pages[0]).length).toBeLessThan(1_100_000);
    expect(listRowIds(pages)).toEqual(writtenIds);
  });
});

describe('gone', () => {
  test.each([
    ['was deleted', () => pushEntry(owner, buildDeleteEntry(trip.entry))],
    ['the user left', () => removeMember(member, trip, trip.memberParticipantId)],
    ['the user was removed from', () => removeMember(owner, trip, trip.memberParticipantId)],
  ])('lists a trip that %s, once and without its rows', async (_, endMembership) => {
    await pushExpenses(owner, trip, 1);
    await endMembership();

    const page = await pullPage(member, firstPage.cursor);

    expect(page).toMatchObject({ gone: [trip.id], rows: [] });
    expect((await pullPage(member, page.cursor)).gone).toEqual([]);
  });

  test('omits a trip that the user rejoined, which is sent from the start', async () => {
    await removeMember(owner, trip, trip.memberParticipantId);
    await addMember(owner, trip, member);

    const page = await pullPage(member, firstPage.cursor);

    expect(page.gone).toEqual([]);
    expect(listRowIds([page])).toContain(trip.id);
  });
});

describe('after the epoch step of a restore', () => {
  beforeEach(async () => {
    await queryDatabase(server, 'UPDATE database_epoch SET epoch = gen_random_uuid()');
  });

  test('an old cursor pulls from zero', async () => {
    const page = await pullPage(member, firstPage.cursor);

    expect(page.epoch).not.toBe(firstPage.epoch);
    expect(page.rows).toEqual(firstPage.rows);
  });

  test('a push is refused until it names the new epoch', async () => {
    const entries = [buildExpenseEntry(trip)];
    const { epoch } = await pullPage(member);

    expectError(await member.post('/sync', { entries, epoch: firstPage.epoch }), 409, 'database_restored');
    expect((await member.post('/sync', { entries, epoch })).body.results).toMatchObject([{ status: 'ok' }]);
  });

  test('a trip that the backup lacks is not gone, and can be sent again', async () => {
    const { cursor } = firstPage;
    for (const table of ['trip_rows', 'memberships', 'entry_results']) {
      await queryDatabase(server, `delete from ${table} where trip_id = $1`, [trip.id]);
    }
    await queryDatabase(server, 'delete from trips where id = $1', [trip.id]);

    expect(await pullPage(member, cursor)).toMatchObject({ rows: [], gone: [] });
    await pushEntry(owner, trip.entry);
    expect(listRowIds(await pullPages(owner))).toContain(trip.id);
  });
});
