import { describe, expect, test } from 'vitest';

import { createApiClient } from '../../support/apiClient';
import {
  type Account,
  buildSignUpRequest,
  createAccount,
  createUnverifiedAccount,
  generateEmail,
  getWrongCode,
  openAccount,
  PASSWORD,
  requestCode,
  takeMail,
} from '../support/accounts';
import { createTestClock } from '../support/clock';
import { expectError } from '../support/errors';
import { countStatuses, repeatConcurrently } from '../support/repeat';
import { queryDatabase, startSecondServer, startSuiteServer } from '../support/servers';

const NEW_PASSWORD = 'another password';
const FLOWS = [
  { purpose: 'verify', requestPath: '/auth/verify/resend', redeemPath: '/auth/verify' },
  { purpose: 'magic-link', requestPath: '/auth/magic-link', redeemPath: '/auth/magic-link/redeem' },
  { purpose: 'reset', requestPath: '/auth/reset', redeemPath: '/auth/reset/redeem' },
] as const;

const clock = createTestClock();
const server = await startSuiteServer({ getNow: clock.getNow });
const client = createApiClient(server.url);

function logIn({ user }: Account, password: string) {
  return client.post('/auth/login', { email: user.email, password });
}

async function signInWithCode(purpose: 'magic-link' | 'reset', { user }: Account) {
  const request = await requestCode(server, purpose, user.email);
  const { body } = await client.post(`/auth/${purpose}/redeem`, { ...request, password: NEW_PASSWORD });
  return openAccount(server, body);
}

describe.each(FLOWS)('a $purpose code', ({ purpose, requestPath, redeemPath }) => {
  async function issueCode() {
    const account = await createUnverifiedAccount(server);
    const { email } = account.user;
    await takeMail(server, email, 'verify');
    const { body } = await account.post(requestPath, { email });
    const { code } = await takeMail(server, email, purpose);
    const redeemCode = (typedCode: string) =>
      account.post(redeemPath, { ...body, code: typedCode, password: NEW_PASSWORD });
    return { code, redeemCode };
  }

  test('verifies the address and reveals the personal ID', async () => {
    const { code, redeemCode } = await issueCode();

    expect((await redeemCode(code)).body.user).toMatchObject({
      email_verified: true,
      share_id: expect.stringMatching(/^[0-9A-HJKMNP-TV-Z]{10}$/),
    });
  });

  test('works once, also when redeemed concurrently', async () => {
    const { code, redeemCode } = await issueCode();

    expect(countStatuses(await repeatConcurrently(3, () => redeemCode(code)))).toEqual({ 200: 1, 400: 2 });
    expectError(await redeemCode(code), 400, 'invalid_code');
  });

  test.each([
    { minuteCount: 14, status: 200 },
    { minuteCount: 15, status: 400 },
  ])('gets $status after $minuteCount minutes', async ({ minuteCount, status }) => {
    const { code, redeemCode } = await issueCode();
    clock.advanceMinutes(minuteCount);

    expect((await redeemCode(code)).status).toBe(status);
  });

  test.each([
    { guessCount: 4, status: 200 },
    { guessCount: 5, status: 400 },
  ])('gets $status after $guessCount wrong guesses', async ({ guessCount, status }) => {
    const { code, redeemCode } = await issueCode();

    const guesses = await repeatConcurrently(guessCount, () => redeemCode(getWrongCode(code)));

    expect(countStatuses(guesses)).toEqual({ 400: guessCount });
    expect((await redeemCode(code)).status).toBe(status);
  });
});

describe.each(['magic-link', 'reset'] as const)('%s', (purpose) => {
  test('answers alike for known and unknown addresses, and mails only the known one', async () => {
    const { user } = await createAccount(server);
    const unknownEmail = generateEmail();

    for (const email of [unknownEmail, user.email]) {
      const { status, body } = await client.post(`/auth/${purpose}`, { email });
      expect({ status, body }).toEqual({
        status: 200,
        body: { request_id: expect.stringMatching(/^.{43}$/) },
      });
    }

    await takeMail(server, user.email, purpose);
    expect(server.sentMails.map((mail) => mail.to)).not.toContain(unknownEmail);
  });

  test('needs the request_id of the phone that asked', async () => {
    const { user } = await createAccount(server);
    const { code } = await requestCode(server, purpose, user.email);

    const request = { request_id: user.id, code, password: NEW_PASSWORD };

    expectError(await client.post(`/auth/${purpose}/redeem`, request), 400, 'invalid_code');
  });

  test('drops the password and tokens of whoever signed up with the unverified address', async () => {
    const earlierSession = await createUnverifiedAccount(server);

    const provenSession = await signInWithCode(purpose, earlierSession);

    expectError(await earlierSession.get('/account'), 401, 'unauthorized');
    expectError(await logIn(earlierSession, PASSWORD), 401, 'invalid_credentials');
    expect((await provenSession.get('/account')).status).toBe(200);
  });
});

describe('on a verified account', () => {
  test('a magic link keeps the password and other phones', async () => {
    const otherPhone = await createAccount(server);

    await signInWithCode('magic-link', otherPhone);

    expect((await otherPhone.get('/account')).status).toBe(200);
    expect((await logIn(otherPhone, PASSWORD)).status).toBe(200);
  });

  test('a reset signs other phones out', async () => {
    const otherPhone = await createAccount(server);

    await signInWithCode('reset', otherPhone);

    expectError(await otherPhone.get('/sync'), 401, 'unauthorized');
  });

  test('a reset replaces the password', async () => {
    const account = await signInWithCode('reset', await createAccount(server));

    expect((await logIn(account, PASSWORD)).status).toBe(401);
    expect((await logIn(account, NEW_PASSWORD)).status).toBe(200);
  });

  test('a magic-link code cannot reset the password', async () => {
    const { user } = await createAccount(server);
    const request = await requestCode(server, 'magic-link', user.email);

    const response = await client.post('/auth/reset/redeem', { ...request, password: NEW_PASSWORD });

    expectError(response, 400, 'invalid_code');
  });
});

test('a resend replaces the earlier verification code', async () => {
  const account = await createUnverifiedAccount(server);
  const { code } = await takeMail(server, account.user.email, 'verify');

  await account.post('/auth/verify/resend');

  expectError(await account.post('/auth/verify', { code }), 400, 'invalid_code');
});

test('neither a code nor its request_id is stored', async () => {
  const { user } = await createAccount(server);
  const request = await requestCode(server, 'reset', user.email);

  const statement = "select * from mail_codes where email = $1 and purpose = 'reset'";
  const [record] = await queryDatabase(server, statement, [user.email]);

  expect(Object.values(record)).not.toContain(request.code);
  expect(Object.values(record)).not.toContain(request.request_id);
});

describe('across two servers, an address gets', () => {
  test.each(['known', 'unknown'])('10 mails an hour when it is %s', async (addressKind) => {
    const clients = [client, createApiClient((await startSecondServer(server)).url)];
    const { user } = await createAccount(server);
    const email = addressKind === 'known' ? user.email : generateEmail();

    const responses = await repeatConcurrently(12, (index) =>
      clients[index % 2]!.post('/auth/magic-link', { email }),
    );

    expect(countStatuses(responses)).toEqual({ 200: 10, 429: 2 });
    clock.advanceMinutes(59);
    expectError(await client.post('/auth/reset', { email }), 429, 'too_many_mails');
    clock.advanceMinutes(1);
    expect((await client.post('/auth/reset', { email })).status).toBe(200);
  });

  test('20 wrong codes a day, however often the code is resent', async () => {
    const account = await createUnverifiedAccount(server);
    const clients = [account, openAccount(await startSecondServer(server), account)];
    await takeMail(server, account.user.email, 'verify');
    async function resendCode() {
      await account.post('/auth/verify/resend');
      return (await takeMail(server, account.user.email, 'verify')).code;
    }

    for (let resendCount = 0; resendCount < 4; resendCount += 1) {
      const code = getWrongCode(await resendCode());
      const guesses = await repeatConcurrently(5, (index) =>
        clients[index % 2]!.post('/auth/verify', { code }),
      );
      expect(countStatuses(guesses)).toEqual({ 400: 5 });
    }

    clock.advanceMinutes(24 * 60 - 1);
    expectError(await account.post('/auth/verify', { code: await resendCode() }), 429, 'too_many_codes');
    clock.advanceMinutes(1);
    expect((await account.post('/auth/verify', { code: await resendCode() })).status).toBe(200);
  });
});

test('sign-up succeeds for an address whose mail quota is used up', async () => {
  const email = generateEmail();
  await repeatConcurrently(10, () => client.post('/auth/magic-link', { email }));

  expect((await client.post('/auth/signup', buildSignUpRequest({ email }))).status).toBe(200);
});

test('a background job deletes only the expired codes and quota records', async () => {
  await client.post('/auth/reset', { email: generateEmail() });
  await server.context.tasks.waitUntilIdle();
  clock.advanceMinutes(24 * 60);
  const email = generateEmail();
  await client.post('/auth/reset', { email });

  await (await startSecondServer(server)).context.tasks.waitUntilIdle();

  expect(await queryDatabase(server, 'select email from mail_codes')).toEqual([{ email }]);
  expect(await queryDatabase(server, 'select id from quota_events')).toHaveLength(1);
});
