import { beforeEach, describe, expect, test } from 'vitest';

import {
  buildDeleteEntry,
  buildEditEntry,
  buildExpenseEntry,
  buildGuestEntry,
} from '../../support/wireEntries';
import { type Account, createAccount, createUnverifiedAccount } from '../support/accounts';
import { expectError } from '../support/errors';
import { lockTrip } from '../support/locks';
import { countStatuses, repeatConcurrently } from '../support/repeat';
import { dumpDatabase, queryDatabase, startSuiteServer } from '../support/servers';
import {
  addMember,
  createSharedTrip,
  createTrip,
  pullPage,
  pullRow,
  pushEntries,
  pushEntry,
  removeMember,
} from '../support/trips';

const UNKNOWN_SHARE_ID = '0000000000';

const server = await startSuiteServer();
let owner: Account;
let companion: Account;

beforeEach(async () => {
  [owner, companion] = await Promise.all([createAccount(server, 'Alex'), createAccount(server, 'Sam')]);
});

function lookUpShareId(caller: Account, shareId: string | null) {
  return caller.get(`/users/by-share-id/${shareId}`);
}

function postMember(trip: { id: string }, fields: object = {}) {
  return owner.post(`/trips/${trip.id}/members`, { share_id: companion.user.share_id, ...fields });
}

describe('a personal ID', () => {
  test('is read without case, spaces or hyphens, and gives only the name', async () => {
    const typedId = companion.user.share_id!.toLowerCase().replace(/(...)(...)/, '$1 $2-');

    expect((await lookUpShareId(owner, typedId)).body).toEqual({ display_name: 'Sam' });
  });

  test.each([UNKNOWN_SHARE_ID, 'short', '%00'])('%s names no traveller', async (shareId) => {
    expectError(await lookUpShareId(owner, shareId), 404, 'traveller_not_found', 'No traveller with this ID');
  });

  test('is not looked up for an unverified caller', async () => {
    const caller = await createUnverifiedAccount(server);

    expectError(await lookUpShareId(caller, companion.user.share_id), 403, 'caller_unverified');
    expectError(await lookUpShareId(caller, UNKNOWN_SHARE_ID), 403, 'caller_unverified');
  });

  test('of an unverified traveller is refused', async () => {
    await queryDatabase(server, 'update users set email_verified = false where id = $1', [companion.user.id]);

    expectError(await lookUpShareId(owner, companion.user.share_id), 403, 'traveller_unverified');
    expectError(await postMember(await createTrip(owner)), 403, 'traveller_unverified');
  });

  test('stops working once it is replaced', async () => {
    const { body } = await companion.post('/account/share-id');

    expect((await lookUpShareId(owner, companion.user.share_id)).status).toBe(404);
    expect((await lookUpShareId(owner, body.user.share_id)).status).toBe(200);
  });

  test('can be guessed 20 times, over both routes that take one', async () => {
    const guesses = await repeatConcurrently(22, () => lookUpShareId(owner, UNKNOWN_SHARE_ID));

    expect(countStatuses(guesses)).toEqual({ 404: 20, 429: 2 });
    expectError(await postMember(await createTrip(owner)), 429, 'rate_limited');
  });
});

describe('adding a member', () => {
  test('returns the participant that pulls then carry', async () => {
    const { body: participant } = await postMember(await createTrip(owner));

    const expected = { role: 'member', user_id: companion.user.id, display_name: 'Sam', guest_name: null };
    expect(participant).toMatchObject(expected);
    expect(await pullRow(companion, participant.id)).toMatchObject({ data: expected });
  });

  test("can reuse a guest's participant", async () => {
    const trip = await createTrip(owner);
    const guest = buildGuestEntry(trip);
    await pushEntry(owner, guest);

    await postMember(trip, { participant_id: guest.row_id });

    expect(await pullRow(owner, guest.row_id)).toMatchObject({
      data: { role: 'member', user_id: companion.user.id },
    });
  });

  test("cannot reuse an account holder's participant", async () => {
    const trip = await createTrip(owner);

    expectError(await postMember(trip, { participant_id: trip.ownerParticipantId }), 409, 'not_guest');
  });

  test("cannot reuse another trip's guest", async () => {
    const guest = buildGuestEntry(await createTrip(owner));
    await pushEntry(owner, guest);

    const response = await postMember(await createTrip(owner), { participant_id: guest.row_id });

    expectError(response, 404, 'participant_not_found');
  });

  test("refuses the caller's own ID", async () => {
    const trip = await createTrip(owner);

    expectError(await postMember(trip, { share_id: owner.user.share_id }), 409, 'own_share_id');
  });

  test('refuses someone who is already in the trip', async () => {
    expectError(await postMember(await createSharedTrip(owner, companion)), 409, 'already_member');
  });

  test('refuses a 101st participant', async () => {
    const trip = await createTrip(owner);
    const guests = Array.from({ length: 99 }, () => buildGuestEntry(trip));
    await pushEntries(owner, guests);

    expectError(await postMember(trip), 409, 'participant_limit', '100');
  });

  test('does not sign the caller out when the traveller deletes their account meanwhile', async () => {
    const trip = await createTrip(owner);
    const lock = await lockTrip(server.database.url, trip.id);
    const response = postMember(trip);
    await lock.waitForWaiters(1);

    await companion.delete('/account');
    await lock.release();

    expectError(await response, 404, 'traveller_not_found');
  });
});

describe.each(['leaving', 'removal', 'account deletion'])('%s', (departure) => {
  test('turns the member into a guest with the same id, name and expenses', async () => {
    const trip = await createSharedTrip(owner, companion);
    const { row } = await pushEntry(
      companion,
      buildExpenseEntry(trip, { payer_id: trip.memberParticipantId }),
    );

    if (departure === 'account deletion') await companion.delete('/account');
    else await removeMember(departure === 'leaving' ? companion : owner, trip, trip.memberParticipantId);

    expect(await pullRow(owner, trip.memberParticipantId)).toMatchObject({
      data: { role: 'guest', guest_name: 'Sam', user_id: null, former_member: true },
    });
    expect(await pullRow(owner, row!.row_id)).toEqual(row);
  });
});

describe.each(['leaves', 'deletes their account'])('an owner who %s', (departure) => {
  function removeOwner(trip: { id: string; ownerParticipantId: string }) {
    return departure === 'leaves'
      ? removeMember(owner, trip, trip.ownerParticipantId)
      : owner.delete('/account');
  }

  test('hands the trip to the longest-standing member', async () => {
    const trip = await createSharedTrip(owner, companion);
    const laterMemberId = await addMember(owner, trip, await createAccount(server));

    await removeOwner(trip);

    expect(await pullRow(companion, trip.id)).toMatchObject({
      data: { owner_id: companion.user.id, owner_participant_id: trip.memberParticipantId },
    });
    expect(await pullRow(companion, trip.memberParticipantId)).toMatchObject({ data: { role: 'owner' } });
    expect(await pullRow(companion, laterMemberId)).toMatchObject({ data: { role: 'member' } });
  });

  test('erases a trip that has no other account holder', async () => {
    const text = `private ${owner.user.id}`;
    const trip = await createTrip(owner, { name: text });
    await pushEntries(owner, [buildGuestEntry(trip, text), buildExpenseEntry(trip, { note: text })]);

    await removeOwner(trip);

    expect(await dumpDatabase(server)).not.toContain(text);
  });
});

describe('after a handover', () => {
  test('an edit of the trip that was queued before it is no race', async () => {
    const trip = await createSharedTrip(owner, companion);
    const queuedEdit = buildEditEntry(trip.entry, { name: 'Porto' });
    await removeMember(owner, trip, trip.ownerParticipantId);

    expect(await pushEntry(companion, queuedEdit)).toMatchObject({
      status: 'ok',
      row: { data: { name: 'Porto', owner_id: companion.user.id } },
    });
  });

  test('the new owner can delete the trip', async () => {
    const trip = await createSharedTrip(owner, companion);
    await removeMember(owner, trip, trip.ownerParticipantId);

    expect(await pushEntry(companion, buildDeleteEntry(trip.entry))).toMatchObject({ status: 'ok' });
  });
});

describe('the account', () => {
  test('takes only a name and a home currency from a patch', async () => {
    const changes = { display_name: 'Samira', home_currency: 'JPY' };

    const { body } = await companion.patch('/account', { ...changes, email: 'other@example.com' });

    expect(body.user).toEqual({ ...companion.user, ...changes });
  });

  test("passes a new name on to the user's participants", async () => {
    const trip = await createSharedTrip(owner, companion);

    await companion.patch('/account', { display_name: 'Samira' });

    expect(await pullRow(owner, trip.memberParticipantId)).toMatchObject({
      data: { display_name: 'Samira' },
    });
  });

  test('changes no trip with its home currency', async () => {
    await createTrip(owner);
    const { cursor } = await pullPage(owner);

    await owner.patch('/account', { home_currency: 'JPY' });

    expect((await pullPage(owner, cursor)).rows).toEqual([]);
  });

  test('leaves neither its address nor a session when it is deleted', async () => {
    await createSharedTrip(owner, companion);
    await companion.post('/auth/reset', { email: companion.user.email });

    await companion.delete('/account');

    expect(await dumpDatabase(server)).not.toContain(companion.user.email);
    expectError(await companion.get('/sync'), 401, 'unauthorized');
  });

  test('gets 401 for a push that was under way when it was deleted', async () => {
    const trip = await createTrip(owner);
    const lock = await lockTrip(server.database.url, trip.id);
    const response = companion.post('/sync', { entries: [buildExpenseEntry(trip)] });
    await lock.waitForWaiters(1);

    await companion.delete('/account');
    await lock.release();

    expectError(await response, 401, 'unauthorized');
  });
});
