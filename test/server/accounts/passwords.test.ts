import { describe, expect, test } from 'vitest';

import { createApiClient } from '../../support/apiClient';
import { buildSignUpRequest, createAccount, generateEmail, openAccount, PASSWORD } from '../support/accounts';
import { createTestClock } from '../support/clock';
import { expectError } from '../support/errors';
import { countStatuses, repeatConcurrently } from '../support/repeat';
import { dumpDatabase, queryDatabase, startSecondServer, startSuiteServer } from '../support/servers';

const clock = createTestClock();
const server = await startSuiteServer({ getNow: clock.getNow });
const client = createApiClient(server.url);

function signUp(fields: object = {}) {
  return client.post('/auth/signup', buildSignUpRequest(fields));
}

function logIn(email: string, password = PASSWORD) {
  return client.post('/auth/login', { email, password });
}

describe('sign-up', () => {
  test('opens a session for an unverified user without a personal ID', async () => {
    const { body: session } = await signUp();

    expect(session.user).toMatchObject({ display_name: 'Alex', email_verified: false, share_id: null });
    expect((await openAccount(server, session).get('/account')).body).toEqual({ user: session.user });
  });

  test('refuses an address that differs only in case and surrounding spaces', async () => {
    await signUp({ email: 'taken@example.com' });

    expectError(await signUp({ email: ' Taken@Example.COM ' }), 409, 'email_taken');
  });

  test('creates one account from concurrent requests', async () => {
    const email = generateEmail();

    expect(countStatuses(await repeatConcurrently(3, () => signUp({ email })))).toEqual({ 200: 1, 409: 2 });
  });

  test.each([
    ['email', 'alex'],
    ['email', 'alex@example.com, sam@example.com'],
    ['password', 'short'],
    ['password', 'x'.repeat(201)],
    ['display_name', '  '],
    ['display_name', 'A\0B'],
    ['home_currency', 'EURO'],
  ])('names an invalid %s (case %#)', async (field, value) => {
    expectError(await signUp({ [field]: value }), 400, 'invalid_request', field);
  });

  test('stores the password as an argon2id hash', async () => {
    const { body } = await signUp();

    const rows = await queryDatabase(server, 'select password_hash from users where id = $1', [body.user.id]);
    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  });

  test('does not store the token', async () => {
    const { body } = await signUp();

    const dump = await dumpDatabase(server);
    expect(dump).toContain(body.user.email);
    expect(dump).not.toContain(body.token);
  });
});

describe('login', () => {
  test('ignores case and surrounding spaces in the address', async () => {
    const { user } = await createAccount(server);

    expect((await logIn(` ${user.email.toUpperCase()} `)).body.user).toEqual(user);
  });

  test('answers alike for a wrong password and an unknown address', async () => {
    const { user } = await createAccount(server);

    const wrongPassword = await logIn(user.email, 'wrong password');
    const unknownAddress = await logIn(generateEmail());

    expectError(wrongPassword, 401, 'invalid_credentials');
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  test('allows an address 10 failures across two servers', async () => {
    const clients = [client, createApiClient((await startSecondServer(server)).url)];
    const { user } = await createAccount(server);

    const responses = await repeatConcurrently(14, (index) =>
      clients[index % 2]!.post('/auth/login', { email: user.email, password: 'wrong password' }),
    );

    expect(countStatuses(responses)).toEqual({ 401: 10, 429: 4 });
  });

  test('refuses the right password for 15 minutes after 10 failures', async () => {
    const { user } = await createAccount(server);
    await repeatConcurrently(10, () => logIn(user.email, 'wrong password'));

    clock.advanceMinutes(14);
    expectError(await logIn(user.email), 429, 'too_many_logins');
    clock.advanceMinutes(1);
    expect((await logIn(user.email)).status).toBe(200);
  });

  test('does not count successes', async () => {
    const { user } = await createAccount(server);
    await repeatConcurrently(10, () => logIn(user.email));

    expect((await logIn(user.email)).status).toBe(200);
  });
});

describe('logout', () => {
  test("revokes only the caller's token", async () => {
    const firstPhone = await createAccount(server);
    const secondPhone = openAccount(server, (await logIn(firstPhone.user.email)).body);

    await firstPhone.post('/auth/logout');

    expectError(await firstPhone.get('/account'), 401, 'unauthorized');
    expect((await secondPhone.get('/account')).status).toBe(200);
  });
});
