import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import {
  buildCategoryEntry,
  buildDeleteEntry,
  buildEditEntry,
  buildExpenseEntry,
  buildGuestEntry,
  buildTripEntry,
  generateTripIds,
} from '../../support/wireEntries';
import { createAccount } from '../support/accounts';
import { expectError } from '../support/errors';
import { queryDatabase, startSuiteServer } from '../support/servers';
import { createTrip, pullPage, pushEntries, pushEntry } from '../support/trips';

const server = await startSuiteServer();
const owner = await createAccount(server);
const trip = await createTrip(owner);

describe('a malformed request gets a 400 that names the cause', () => {
  test.each([
    ['truncated JSON', '{"entries": [', 'JSON'],
    ['no body', '', 'body'],
    ['a null body', 'null', 'body'],
    ['no entries', '{}', 'entries'],
    ['an entry without a valid id', '{"entries": [{"id": "1"}]}', 'entries/0/id'],
    ['201 entries', JSON.stringify({ entries: Array(201).fill({ id: randomUUID() }) }), '200'],
  ])('a push with %s', async (_, body, cause) => {
    expectError(await owner.sendRequest('POST', '/sync', { body }), 400, 'invalid_request', cause);
  });

  test.each([
    ['GET', '/rates', 'date'],
    ['GET', '/rates?date=2026-02-30', 'date'],
    ['GET', '/rates?date=0000-01-01', 'date'],
    ['GET', '/sync?since=a&since=b', 'since'],
    ['GET', '/users/by-share-id/%E0%A4%A', 'url'],
    ['DELETE', '/trips/1/members/2', 'participant_id'],
  ])('%s %s', async (method, path, cause) => {
    expectError(await owner.sendRequest(method, path), 400, 'invalid_request', cause);
  });

  test('a timestamp as the cursor', async () => {
    expectError(await owner.get('/sync?since=2026-02-11T09:00:00Z'), 400, 'invalid_cursor', 'since');
  });
});

describe('a request', () => {
  test('over 2 MB gets 413', async () => {
    const response = await owner.post('/sync', { entries: [], padding: 'x'.repeat(2 * 1024 * 1024) });

    expectError(response, 413, 'request_too_large', '2097152');
  });

  test('with a body of another media type gets 415', async () => {
    const options = { body: '<entries/>', headers: { 'content-type': 'application/xml' } };

    expectError(await owner.sendRequest('POST', '/sync', options), 415, 'invalid_request', 'Media Type');
  });

  test.each(['application/json', 'application/x-www-form-urlencoded'])(
    'that needs no body may declare the content type %s',
    async (contentType) => {
      const options = { headers: { 'content-type': contentType } };

      expect((await owner.sendRequest('POST', '/auth/verify/resend', options)).status).toBe(200);
    },
  );

  test('to an unknown route gets 404', async () => {
    expectError(await owner.get('/trips'), 404, 'not_found');
  });

  test.each(['Bearer', 'Bearer unknown', 'Basic YTpi'])(
    'authorized as "%s" gets 401',
    async (authorization) => {
      expectError(
        await owner.sendRequest('GET', '/sync', { headers: { authorization } }),
        401,
        'unauthorized',
      );
    },
  );
});

describe('an invalid payload is rejected with its field', () => {
  const ninetyPercent = [{ participant_id: trip.ownerParticipantId, mode: 'percent', value: '90' }];

  test.each([
    ['amount_local', 'zero', '0.00'],
    ['amount_local', 'at the limit', '10000000'],
    ['amount_local', 'a JSON number', 12.5],
    ['amount_local', 'finer than a cent', '1.005'],
    ['currency', 'unknown', 'ZZZ'],
    ['rate', 'zero', '0'],
    ['rate', 'missing while live', null],
    ['spent_on', 'no calendar day', '2026-02-30'],
    ['category', 'capitalized', 'Food'],
    ['note', 'over 2,000 characters', 'x'.repeat(2001)],
    ['note', 'a NUL', '\0'],
    ['merchant', 'an unpaired surrogate', '\ud83d'],
    ['line_items', 'over 200 items', Array(201).fill({ label: 'Tea', amount: '1.00' })],
    ['splits', 'empty', []],
    ['splits', '90 percent', ninetyPercent],
    ['updated_at', 'no instant', 'yesterday'],
  ])('expense whose %s is %s', async (field, _, value) => {
    const result = await pushEntry(owner, buildEditEntry(buildExpenseEntry(trip), { [field]: value }));

    expect(result).toMatchObject({ reason: 'invalid_entry', message: expect.stringContaining(field) });
  });

  test.each([
    ['name', 'over 60 characters', 'x'.repeat(61)],
    ['end_date', 'before the start', '2026-02-08'],
    ['total_budget', 'zero', '0'],
  ])('trip whose %s is %s', async (field, _, value) => {
    const result = await pushEntry(owner, buildEditEntry(trip.entry, { [field]: value }));

    expect(result).toMatchObject({ reason: 'invalid_entry', message: expect.stringContaining(field) });
  });
});

describe('limits', () => {
  test('an expense at every limit is accepted', async () => {
    const lineItems = Array(200).fill({ label: 'Tea', amount: '1.00' });
    const fields = { amount_local: '9999999.99', note: '東'.repeat(2000), line_items: lineItems };

    expect((await pushEntry(owner, buildExpenseEntry(trip, fields))).row!.data).toMatchObject(fields);
  });

  test.each([
    { reason: 'participant_limit', freeCount: 99, buildEntry: buildGuestEntry },
    { reason: 'category_limit', freeCount: 50, buildEntry: buildCategoryEntry },
  ])('a new trip takes $freeCount rows before $reason', async ({ reason, freeCount, buildEntry }) => {
    const newTrip = await createTrip(owner);
    const entries = Array.from({ length: freeCount + 1 }, () => buildEntry(newTrip));

    const results = await pushEntries(owner, entries);

    expect(results.slice(-2)).toMatchObject([{ status: 'ok' }, { reason }]);
  });

  test('a trip with 100,000 expenses takes edits, and a new one only after a deletion', async () => {
    const fullTrip = await createTrip(owner);
    await queryDatabase(server, 'update trips set expense_count = 99999 where id = $1', [fullTrip.id]);
    const lastExpense = buildExpenseEntry(fullTrip);
    const edit = buildEditEntry(lastExpense, { note: 'Lunch' });

    const results = await pushEntries(owner, [
      lastExpense,
      buildExpenseEntry(fullTrip),
      edit,
      buildDeleteEntry(edit),
      buildExpenseEntry(fullTrip),
    ]);

    const outcomes = results.map((result) => result.reason ?? result.status);
    expect(outcomes).toEqual(['ok', 'expense_limit', 'ok', 'ok', 'ok']);
  });
});

describe('an account in 500 trips', () => {
  async function createFullAccount() {
    const account = await createAccount(server);
    await queryDatabase(
      server,
      `with new_trips as (
         insert into trips (id, version) select gen_random_uuid(), 100000 from generate_series(1, 499) returning id
       )
       insert into memberships (trip_id, user_id, participant_id) select id, $1, id from new_trips`,
      [account.user.id],
    );
    await createTrip(account);
    return account;
  }

  test('can neither create nor join another', async () => {
    const account = await createFullAccount();

    const creation = await pushEntry(account, buildTripEntry(generateTripIds()));
    const invitation = await owner.post(`/trips/${trip.id}/members`, { share_id: account.user.share_id });

    expect(creation.reason).toBe('trip_limit');
    expectError(invitation, 409, 'trip_limit', '500');
  });

  test('has a cursor that fits an 8 KB request line', async () => {
    const account = await createFullAccount();

    const { cursor } = await pullPage(account);

    expect(cursor.length).toBeLessThan(8000);
    expect(await pullPage(account, cursor)).toMatchObject({ rows: [], has_more: false });
  });
});
