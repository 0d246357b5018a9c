import { randomUUID } from 'node:crypto';

import type { Entry } from '@waypurse/core/wire/sync';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  buildDeleteEntry,
  buildEditEntry,
  buildExpenseEntry,
  buildSettlementEntry,
} from '../../support/wireEntries';
import { type Account, createAccount } from '../support/accounts';
import { startSuiteServer } from '../support/servers';
import {
  createSharedTrip,
  pullPage,
  pullRow,
  pushEntries,
  pushEntry,
  type SharedTrip,
} from '../support/trips';

function toStamp(time: string): string {
  return `2026-02-11T${time}:00.000Z`;
}

const server = await startSuiteServer({ getNow: () => new Date(toStamp('12:00')) });
const owner = await createAccount(server, 'Alex');
const member = await createAccount(server, 'Sam');
let trip: SharedTrip;
let expense: Entry;

beforeEach(async () => {
  trip = await createSharedTrip(owner, member);
  expense = buildExpenseEntry(trip);
  expense.payload.updated_at = toStamp('08:00');
  await pushEntry(owner, expense);
});

function buildAmountEdit(amount: string, time: string, base = expense): Entry {
  return buildEditEntry(base, { amount_local: amount, updated_at: toStamp(time) });
}

async function pullDisplaced(account: Account, cursor?: string) {
  const { displaced } = await pullPage(account, cursor);
  return displaced.filter((row) => row.trip_id === trip.id);
}

describe('an entry based on the current edit', () => {
  test("is stamped no later than the server's clock", async () => {
    const { row } = await pushEntry(owner, buildAmountEdit('41.00', '23:00'));

    expect(row!.data.updated_at).toBe(toStamp('12:00'));
  });

  test('corrects an edit from a phone whose clock is ahead, with no conflict', async () => {
    const original = buildAmountEdit('41.00', '23:00');
    await pushEntry(owner, original);

    const result = await pushEntry(member, buildAmountEdit('45.00', '09:00', original));

    expect(result).toMatchObject({ status: 'ok', row: { data: { amount_local: '45.00' } } });
    expect(await pullDisplaced(owner)).toEqual([]);
  });
});

describe('in a race', () => {
  test.each(['09:00', '10:00'])(
    'an edit of %s loses to one of 10:00 and gets the server copy',
    async (time) => {
      const winner = await pushEntry(owner, buildAmountEdit('41.00', '10:00'));

      const loser = await pushEntry(member, buildAmountEdit('42.00', time));

      expect(loser).toMatchObject({ status: 'conflict', row: winner.row });
      expect(await pullRow(member, expense.row_id)).toEqual(winner.row);
    },
  );

  test('a newer edit restores a deleted row and displaces the deletion', async () => {
    await pushEntry(owner, buildDeleteEntry(expense, toStamp('09:00')));

    const { row } = await pushEntry(member, buildAmountEdit('42.00', '10:00'));

    expect(row!.data.deleted).toBe(false);
    expect(await pullDisplaced(owner)).toMatchObject([{ data: { deleted: true } }]);
  });

  test('a newer deletion displaces an edit', async () => {
    const edit = await pushEntry(owner, buildAmountEdit('41.00', '09:00'));

    const { row } = await pushEntry(member, buildDeleteEntry(expense, toStamp('10:00')));

    expect(row!.data.deleted).toBe(true);
    expect(await pullDisplaced(owner)).toMatchObject([{ edit_id: edit.id, data: edit.row!.data }]);
  });

  test.each(['09:00', '11:00'])('equal content stamped %s is no conflict', async (time) => {
    const { row } = await pushEntry(owner, buildAmountEdit('41.00', '10:00'));

    expect(await pushEntry(member, buildAmountEdit('41.0', time))).toMatchObject({ status: 'ok', row });
    expect(await pullDisplaced(owner)).toEqual([]);
  });

  test('a different settled_at alone is no conflict', async () => {
    const settlement = buildSettlementEntry(trip, trip.memberParticipantId);
    const duplicate = { ...buildEditEntry(settlement, { settled_at: toStamp('11:00') }), base_edit_id: null };
    const { row } = await pushEntry(owner, settlement);

    expect(await pushEntry(member, duplicate)).toMatchObject({ status: 'ok', row });
  });

  test('an invalid loser is rejected rather than offered as a choice', async () => {
    await pushEntry(owner, buildAmountEdit('41.00', '10:00'));

    const loser = buildEditEntry(expense, { payer_id: randomUUID(), updated_at: toStamp('09:00') });

    expect(await pushEntry(member, loser)).toMatchObject({
      status: 'rejected',
      reason: 'unknown_participant',
    });
  });
});

describe('an entry queued behind', () => {
  test('one with equal content is no race', async () => {
    await pushEntry(owner, buildAmountEdit('41.00', '11:00'));
    const equalEdit = buildAmountEdit('41.00', '09:00');

    const results = await pushEntries(member, [equalEdit, buildAmountEdit('42.00', '10:00', equalEdit)]);

    expect(results.map(({ status }) => status)).toEqual(['ok', 'ok']);
  });

  test('a rejected one is no race', async () => {
    const invalidEdit = buildAmountEdit('0', '09:00');

    const results = await pushEntries(member, [invalidEdit, buildAmountEdit('42.00', '10:00', invalidEdit)]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'ok']);
    expect(await pullDisplaced(owner)).toEqual([]);
  });

  test('a loser does not overwrite the winner silently', async () => {
    const winner = await pushEntry(owner, buildAmountEdit('41.00', '10:00'));
    const loser = buildAmountEdit('42.00', '09:00');

    const results = await pushEntries(member, [loser, buildAmountEdit('43.00', '11:00', loser)]);

    expect(results.map(({ status }) => status)).toEqual(['conflict', 'ok']);
    expect(await pullDisplaced(owner)).toMatchObject([{ edit_id: winner.id, data: winner.row!.data }]);
  });
});

describe('a displaced copy', () => {
  let displacedEdit: Entry;
  let cursorBeforeRace: string;

  beforeEach(async () => {
    displacedEdit = buildAmountEdit('41.00', '09:00');
    await pushEntry(owner, displacedEdit);
    cursorBeforeRace = (await pullPage(owner)).cursor;
    await pushEntry(member, buildAmountEdit('42.00', '10:00'));
  });

  test("arrives with the winner in its author's next pull", async () => {
    expect(await pullPage(owner, cursorBeforeRace)).toMatchObject({
      rows: [{ data: { amount_local: '42.00' } }],
      displaced: [{ edit_id: displacedEdit.id, data: { amount_local: '41.00' } }],
    });
  });

  test('is not sent to anyone else', async () => {
    expect(await pullDisplaced(member)).toEqual([]);
  });

  test("is kept after a pull, for the author's other phones", async () => {
    await pullPage(owner, cursorBeforeRace);

    expect(await pullDisplaced(owner)).toHaveLength(1);
  });

  test("is cleared on the author's other phones once they choose", async () => {
    const { cursor } = await pullPage(owner);

    await owner.post('/sync/resolved', { edit_ids: [displacedEdit.id] });

    expect((await pullPage(owner, cursor)).resolved).toEqual([displacedEdit.id]);
    expect(await pullDisplaced(owner)).toEqual([]);
  });

  test('cannot be cleared by another user', async () => {
    await member.post('/sync/resolved', { edit_ids: [displacedEdit.id] });

    expect(await pullDisplaced(owner)).toHaveLength(1);
  });

  test('is cleared when its author builds on it', async () => {
    await pushEntry(owner, buildAmountEdit('43.00', '11:00', displacedEdit));

    expect(await pullDisplaced(owner)).toEqual([]);
    expect(await pullDisplaced(member)).toMatchObject([{ data: { amount_local: '42.00' } }]);
  });
});
