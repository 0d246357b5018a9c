import { describe, expect, test } from 'vitest';

import { createApiClient } from '../../support/apiClient';
import { buildDeleteEntry, buildEditEntry, buildExpenseEntry } from '../../support/wireEntries';
import { buildSignUpRequest, createAccount, createUnverifiedAccount } from '../support/accounts';
import { startSuiteServer } from '../support/servers';
import { addMember, createSharedTrip, createTrip, pushEntries, removeMember } from '../support/trips';

const ROLES = ['signed out', 'stranger', 'unverified', 'member', 'removed member', 'owner'] as const;
type Role = (typeof ROLES)[number];

const server = await startSuiteServer();

const [otherMember, outsider] = await Promise.all([createAccount(server), createAccount(server)]);

async function createScenario(role: Role) {
  const owner = await createAccount(server);
  const trip = await createSharedTrip(owner, otherMember);
  if (role === 'owner') return { trip, caller: owner };
  if (role === 'signed out') return { trip, caller: createApiClient(server.url) };

  const caller = await (role === 'unverified' ? createUnverifiedAccount(server) : createAccount(server));
  if (role === 'member') await addMember(owner, trip, caller);
  if (role === 'removed member') await removeMember(owner, trip, await addMember(owner, trip, caller));
  return { trip, caller };
}

const EVERYONE = [200, 200, 200, 200, 200, 200];
const SIGNED_IN = [401, 200, 200, 200, 200, 200];
const WRONG_CODE = [400, 400, 400, 400, 400, 400];

/** The status of each route, in the order of `ROLES`. No role replaces a valid code or password. */
const EXPECTED_STATUSES = {
  'GET /health': EVERYONE,
  'GET /open/{purpose}/{code}': EVERYONE,
  'POST /auth/signup': EVERYONE,
  'POST /auth/login': [401, 401, 401, 401, 401, 401],
  'POST /auth/magic-link': EVERYONE,
  'POST /auth/magic-link/redeem': WRONG_CODE,
  'POST /auth/reset': EVERYONE,
  'POST /auth/reset/redeem': WRONG_CODE,
  'POST /auth/verify': [401, 400, 400, 400, 400, 400],
  'POST /auth/verify/resend': SIGNED_IN,
  'POST /auth/logout': SIGNED_IN,
  'GET /account': SIGNED_IN,
  'PATCH /account': SIGNED_IN,
  'DELETE /account': SIGNED_IN,
  'POST /account/share-id': SIGNED_IN,
  'GET /users/by-share-id/{id}': [401, 200, 403, 200, 200, 200],
  'POST /trips/{id}/members': [401, 404, 403, 200, 404, 200],
  'DELETE /trips/{id}/members/{participant_id}': [401, 404, 404, 403, 404, 200],
  'GET /rates': SIGNED_IN,
  'GET /sync': SIGNED_IN,
  'POST /sync': SIGNED_IN,
  'POST /sync/resolved': SIGNED_IN,
};

/** These routes change who has access, so each gets a scenario of its own. */
const ACCESS_CHANGING_ROUTES = /logout|DELETE|members/;

const sharedScenarios = await Promise.all(ROLES.map(createScenario));

/** Builds one body that is well-formed for every route, since routes ignore unlisted fields. */
function buildRequestBody(): string {
  return JSON.stringify({
    ...buildSignUpRequest(),
    request_id: 'unknown',
    code: '123456',
    share_id: outsider.user.share_id,
    entries: [],
    edit_ids: [],
  });
}

async function getRouteStatus(route: string, role: Role): Promise<number> {
  const { trip, caller } = ACCESS_CHANGING_ROUTES.test(route)
    ? await createScenario(role)
    : sharedScenarios[ROLES.indexOf(role)]!;
  const [method, pathTemplate] = route.split(' ') as [string, string];
  const path = pathTemplate
    .replace('{purpose}/{code}', 'verify/123456')
    .replace('by-share-id/{id}', `by-share-id/${outsider.user.share_id}`)
    .replace('trips/{id}', `trips/${trip.id}`)
    .replace('{participant_id}', trip.memberParticipantId)
    .replace('/rates', '/rates?date=2100-01-01');
  const body = ['POST', 'PATCH'].includes(method) ? buildRequestBody() : undefined;
  return (await caller.sendRequest(method, path, { body })).status;
}

test('the table of statuses covers every route', async () => {
  const { body } = await createApiClient(server.url).get('/openapi.json');

  const routes = Object.entries<object>(body.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );

  expect(routes.sort()).toEqual(Object.keys(EXPECTED_STATUSES).sort());
});

test.each(Object.entries(EXPECTED_STATUSES))('%s answers each role with %j', async (route, expected) => {
  expect(await Promise.all(ROLES.map((role) => getRouteStatus(route, role)))).toEqual(expected);
});

describe.each([
  { role: 'stranger', canRead: false, editOutcome: 'not_member', deleteOutcome: 'not_member' },
  { role: 'unverified', canRead: false, editOutcome: 'not_member', deleteOutcome: 'not_member' },
  { role: 'removed member', canRead: false, editOutcome: 'not_member', deleteOutcome: 'not_member' },
  { role: 'member', canRead: true, editOutcome: 'ok', deleteOutcome: 'not_owner' },
  { role: 'owner', canRead: true, editOutcome: 'ok', deleteOutcome: 'ok' },
] as const)('sync as $role', ({ role, canRead, editOutcome, deleteOutcome }) => {
  test(`pulls ${canRead ? 'the' : 'no'} rows`, async () => {
    const { caller } = await createScenario(role);

    expect((await caller.get('/sync')).body.rows.length > 0).toBe(canRead);
  });

  test(`gets ${editOutcome} for edits and ${deleteOutcome} for deleting the trip`, async () => {
    const { trip, caller } = await createScenario(role);
    const entries = [buildExpenseEntry(trip), buildEditEntry(trip.entry), buildDeleteEntry(trip.entry)];

    const results = await pushEntries(caller, entries);

    const outcomes = results.map((result) => result.reason ?? result.status);
    expect(outcomes).toEqual([editOutcome, editOutcome, deleteOutcome]);
  });
});

test('an unverified user can keep a trip of their own', async () => {
  const account = await createUnverifiedAccount(server);
  const trip = await createTrip(account);

  expect(await pushEntries(account, [buildExpenseEntry(trip)])).toMatchObject([{ status: 'ok' }]);
});
