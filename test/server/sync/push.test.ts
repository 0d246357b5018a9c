import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import {
  buildDeleteEntry,
  buildEditEntry,
  buildEqualSplits,
  buildExpenseEntry,
  buildGuestEntry,
  buildSettlementEntry,
  buildTripEntry,
  generateTripIds,
} from '../../support/wireEntries';
import { createAccount } from '../support/accounts';
import { lockTrip } from '../support/locks';
import { repeatConcurrently } from '../support/repeat';
import { startSuiteServer } from '../support/servers';
import {
  createSharedTrip,
  createTrip,
  pullPage,
  pullRow,
  pushEntries,
  pushEntry,
  removeMember,
  type SharedTrip,
} from '../support/trips';

const server = await startSuiteServer();
const owner = await createAccount(server, 'Alex');
const member = await createAccount(server, 'Sam');
const stranger = await createAccount(server, 'Robin');
let trip: SharedTrip;

beforeEach(async () => {
  trip = await createSharedTrip(owner, member);
});

describe('an entry id', () => {
  test('returns its stored result when a batch is resent after a later edit', async () => {
    const expense = buildExpenseEntry(trip);
    const batch = [expense, buildExpenseEntry(trip, { amount_local: '0' })];
    const firstResults = await pushEntries(owner, batch);
    await pushEntry(member, buildEditEntry(expense, { amount_local: '45.00' }));
    const { cursor } = await pullPage(owner);

    expect(await pushEntries(owner, batch)).toEqual(firstResults);
    expect((await pullPage(owner, cursor)).rows).toEqual([]);
  });

  test('applies once when duplicates arrive concurrently and within a batch', async () => {
    const expense = buildExpenseEntry(trip);

    const results = await repeatConcurrently(4, () => pushEntries(owner, [expense, expense]));

    const expected = { id: expense.id, status: 'ok', row: await pullRow(owner, expense.row_id) };
    expect(results.flat()).toEqual(Array(8).fill(expected));
  });

  test("does not return another user's stored result", async () => {
    const expense = buildExpenseEntry(trip);
    await pushEntry(owner, expense);

    const result = await pushEntry(stranger, expense);

    expect(result.reason).toBe('not_member');
    expect(result.row).toBeUndefined();
  });
});

describe('a batch', () => {
  test('creates a trip, its guest and their expense in order', async () => {
    const newTrip = generateTripIds();
    const guest = buildGuestEntry(newTrip);
    const entries = [buildTripEntry(newTrip), guest, buildExpenseEntry(newTrip, { payer_id: guest.row_id })];

    const results = await pushEntries(owner, entries);

    expect(results.map(({ row }) => row?.version)).toEqual([2, 3, 4]);
    expect(await pullRow(owner, newTrip.ownerParticipantId)).toMatchObject({
      version: 1,
      data: { role: 'owner', user_id: owner.user.id },
    });
  });

  test('continues after bad entries and answers in order across trips', async () => {
    const entries = [
      { id: randomUUID(), table: 'users' },
      buildExpenseEntry(trip, { amount_local: '-1' }),
      buildExpenseEntry(generateTripIds()),
      buildExpenseEntry(trip),
    ];

    const results = await pushEntries(owner, entries);

    expect(results.map(({ id }) => id)).toEqual(entries.map(({ id }) => id));
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'rejected', 'ok']);
  });

  test('leaves a trip id free when its creation is rejected', async () => {
    const newTrip = generateTripIds();

    const rejection = await pushEntry(owner, buildTripEntry(newTrip, { owner_participant_id: undefined }));

    expect(rejection.message).toContain('owner_participant_id');
    expect((await pushEntry(owner, buildTripEntry(newTrip))).status).toBe('ok');
  });
});

describe('membership', () => {
  test('is checked after the lock, so a member who was removed meanwhile is rejected', async () => {
    const lock = await lockTrip(server.database.url, trip.id);
    const removal = removeMember(owner, trip, trip.memberParticipantId);
    await lock.waitForWaiters(1);
    const result = pushEntry(member, buildExpenseEntry(trip));
    await lock.waitForWaiters(2);

    await lock.release();
    await removal;

    expect((await result).reason).toBe('not_member');
  });

  test('is not gained by creating a trip with an id in use', async () => {
    const entry = buildTripEntry({ id: trip.id, ownerParticipantId: randomUUID() });

    expect((await pushEntry(stranger, entry)).reason).toBe('not_member');
  });

  test("of one trip does not reach another trip's row by its id", async () => {
    const { row } = await pushEntry(owner, buildExpenseEntry(trip));
    const sameIdExpense = { ...buildExpenseEntry(await createTrip(stranger)), row_id: row!.row_id };

    const [deletion] = await pushEntries(stranger, [buildDeleteEntry(sameIdExpense), sameIdExpense]);

    expect(deletion!.row).toBeUndefined();
    expect(await pullRow(owner, row!.row_id)).toEqual(row);
  });
});

describe('the server', () => {
  test('sets owner_id', async () => {
    const forgedFields = { owner_id: member.user.id, owner_participant_id: trip.memberParticipantId };

    const { row } = await pushEntry(member, buildEditEntry(trip.entry, forgedFields));

    expect(row!.data).toMatchObject({
      owner_id: owner.user.id,
      owner_participant_id: trip.ownerParticipantId,
    });
  });

  test('sets created_by and keeps it through edits', async () => {
    const expense = buildExpenseEntry(trip, { created_by: stranger.user.id });
    await pushEntry(member, expense);

    const { row } = await pushEntry(owner, buildEditEntry(expense, { note: 'Lunch' }));

    expect(row).toMatchObject({ edited_by: owner.user.id, data: { created_by: member.user.id } });
  });

  test('sets role and user_id', async () => {
    const guest = buildEditEntry(buildGuestEntry(trip), { role: 'owner', user_id: stranger.user.id });

    expect((await pushEntry(member, guest)).row!.data).toMatchObject({ role: 'guest', user_id: null });
  });

  test.each(['receipt_path', 'sync_state'])('ignores the unlisted field %s', async (field) => {
    const { row } = await pushEntry(owner, buildExpenseEntry(trip, { [field]: 'local' }));

    expect(row!.data).not.toHaveProperty(field);
  });

  test('recomputes amount_home and the shares', async () => {
    const splits = buildEqualSplits([trip.ownerParticipantId, trip.memberParticipantId]);
    const fields = {
      amount_local: '3000',
      currency: 'JPY',
      rate: '0.0062421973',
      amount_home: '1.00',
      splits,
    };

    const { row } = await pushEntry(owner, buildExpenseEntry(trip, fields));

    expect(row!.data).toMatchObject({
      amount_home: '18.73',
      splits: [{ share_home: '9.37' }, { share_home: '9.36' }],
    });
  });
});

describe('participants', () => {
  test('of another trip cannot pay, share or settle', async () => {
    const { ownerParticipantId: foreignId } = await createTrip(owner);

    const results = await pushEntries(owner, [
      buildExpenseEntry(trip, { payer_id: foreignId }),
      buildExpenseEntry(trip, { splits: buildEqualSplits([foreignId]) }),
      buildSettlementEntry(trip, foreignId),
    ]);

    expect(results.map(({ reason }) => reason)).toEqual(Array(3).fill('unknown_participant'));
  });

  test('who hold an account cannot be changed by an entry', async () => {
    const rename = { ...buildGuestEntry(trip), row_id: trip.memberParticipantId };

    const results = await pushEntries(owner, [rename, buildDeleteEntry(rename)]);

    expect(results.map(({ reason }) => reason)).toEqual(['not_guest', 'not_guest']);
  });

  test.each([
    ['paid an expense', (id: string) => buildExpenseEntry(trip, { payer_id: id })],
    ['share an expense', (id: string) => buildExpenseEntry(trip, { splits: buildEqualSplits([id]) })],
    ['are in a settlement', (id: string) => buildSettlementEntry(trip, id)],
  ])('who %s can be deleted only after that row', async (_, buildLedgerEntry) => {
    const guest = buildGuestEntry(trip);
    const ledgerEntry = buildLedgerEntry(guest.row_id);
    await pushEntries(owner, [guest, ledgerEntry]);

    const deletions = [guest, ledgerEntry, guest].map((entry) => buildDeleteEntry(entry));

    expect(await pushEntries(owner, deletions)).toMatchObject([
      { reason: 'guest_in_use' },
      { status: 'ok' },
      { status: 'ok', row: { data: { deleted: true } } },
    ]);
  });

  test('who were deleted cannot pay', async () => {
    const guest = buildGuestEntry(trip);
    await pushEntries(owner, [guest, buildDeleteEntry(guest)]);

    const result = await pushEntry(member, buildExpenseEntry(trip, { payer_id: guest.row_id }));

    expect(result.reason).toBe('unknown_participant');
  });
});

describe('the home currency', () => {
  test('can change in an empty trip, and rows that assumed the old one are rejected', async () => {
    const results = await pushEntries(member, [
      buildEditEntry(trip.entry, { home_currency: 'USD' }),
      buildExpenseEntry(trip),
      buildSettlementEntry(trip, trip.memberParticipantId),
    ]);

    const mismatch = { reason: 'home_currency_mismatch' };
    expect(results).toMatchObject([{ status: 'ok' }, mismatch, mismatch]);
  });

  test.each([
    ['an expense', () => buildExpenseEntry(trip)],
    ['a settlement', () => buildSettlementEntry(trip, trip.memberParticipantId)],
  ])('is locked by %s', async (_, buildLedgerEntry) => {
    await pushEntry(member, buildLedgerEntry());

    const result = await pushEntry(owner, buildEditEntry(trip.entry, { home_currency: 'USD' }));

    expect(result.reason).toBe('home_currency_locked');
  });
});

describe('a stored live rate', () => {
  test.each([
    ['survives an edit of the amount', { amount_local: '30.00', rate: '2' }, '1.15'],
    ['survives an edit that is still pending', { rate_source: 'pending', rate: null }, '1.15'],
    ['is replaced by a manual rate', { rate_source: 'manual', rate: '2' }, '2'],
    ['is replaced when the date changes', { spent_on: '2026-02-12', rate: '2' }, '2'],
    ['is replaced when the currency changes', { currency: 'CHF', rate: '2' }, '2'],
  ])('%s', async (_, changes, expectedRate) => {
    const expense = buildExpenseEntry(trip, { currency: 'GBP', rate: '1.15' });
    await pushEntry(owner, expense);

    const { row } = await pushEntry(member, buildEditEntry(expense, changes));

    expect(row!.data).toMatchObject({ rate: expectedRate });
  });
});

describe('deletion', () => {
  test('of an expense is soft and can be undone', async () => {
    const expense = buildExpenseEntry(trip);
    const deletion = buildDeleteEntry(expense);
    const undo = buildEditEntry(deletion, expense.payload);

    const results = await pushEntries(owner, [expense, deletion, undo]);

    expect(results.map(({ row }) => row!.data.deleted)).toEqual([false, true, false]);
  });

  test('of a trip is final', async () => {
    await pushEntry(owner, buildDeleteEntry(trip.entry));

    const results = await pushEntries(owner, [buildTripEntry(trip), buildExpenseEntry(trip)]);

    expect(results.map(({ reason }) => reason)).toEqual(['trip_deleted', 'trip_deleted']);
  });
});
