import { Validator } from '@seriousme/openapi-schema-validator';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createApiClient } from '../../support/apiClient';
import { buildExpenseEntry } from '../../support/wireEntries';
import { buildSignUpRequest, createAccount, PASSWORD, requestCode, takeMail } from '../support/accounts';
import { expectError } from '../support/errors';
import { countStatuses, repeatConcurrently } from '../support/repeat';
import { queryDatabase, startSecondServer, startSuiteServer } from '../support/servers';
import { createTrip, pullRow, pushEntries } from '../support/trips';

let log = '';
const server = await startSuiteServer({
  environment: { LOG_LEVEL: 'debug' },
  logDestination: { write: (line) => void (log += line) },
});
const client = createApiClient(server.url);

describe('behind a proxy', () => {
  /** Sends an invalid login, which counts towards the limit of the forwarded address. */
  function sendForwardedLogin(url: string, clientAddress: string) {
    const options = { body: '{}', headers: { 'x-forwarded-for': clientAddress } };
    return createApiClient(url).sendRequest('POST', '/auth/login', options);
  }

  test('each client address gets 1,200 sign-in requests a minute', async () => {
    for (let batchIndex = 0; batchIndex < 60; batchIndex += 1) {
      const responses = await repeatConcurrently(20, () => sendForwardedLogin(server.url, '192.0.2.1'));
      expect(countStatuses(responses)).toEqual({ 400: 20 });
    }

    expectError(await sendForwardedLogin(server.url, '192.0.2.1'), 429, 'rate_limited');
    expect((await sendForwardedLogin(server.url, '192.0.2.2')).status).toBe(400);
  });

  test('X-Forwarded-For is ignored from a peer outside TRUST_PROXY', async () => {
    const settings = {
      ...server.context.settings,
      TRUST_PROXY: '198.51.100.0/24',
      LOG_LEVEL: 'silent',
    } as const;
    const { url } = await startSecondServer(server, { settings });

    await sendForwardedLogin(url, '192.0.2.1');
    const { headers } = await sendForwardedLogin(url, '192.0.2.2');

    expect(headers.get('x-ratelimit-remaining')).toBe('1198');
  });

  test('mailed links use PUBLIC_URL whatever host is forwarded', async () => {
    const { email } = (await createAccount(server)).user;
    const options = { body: JSON.stringify({ email }), headers: { 'x-forwarded-host': 'other.example' } };

    await client.sendRequest('POST', '/auth/reset', options);

    expect((await takeMail(server, email, 'reset')).text).toContain('https://waypurse.example/open/reset/');
  });
});

test.each([
  ['gzip, br', 'gzip'],
  ['identity', null],
])('a pull that accepts "%s" has the content encoding %s', async (accepted, expected) => {
  const account = await createAccount(server);
  const trip = await createTrip(account);
  await pushEntries(account, [buildExpenseEntry(trip), buildExpenseEntry(trip)]);

  const response = await account.sendRequest('GET', '/sync', { headers: { 'accept-encoding': accepted } });

  expect(response.headers.get('content-encoding')).toBe(expected);
  expect(response.body.rows).toHaveLength(4);
});

describe('/openapi.json', () => {
  test('is a valid OpenAPI description', async () => {
    const { body } = await client.get('/openapi.json');

    expect(await new Validator().validate(body)).toEqual({ valid: true });
  });

  test('is made from the shared schemas', async () => {
    const { body } = await client.get('/openapi.json');

    const signUpSchema = body.paths['/auth/signup'].post.requestBody.content['application/json'].schema;
    expect(signUpSchema.required).toEqual(['email', 'password', 'display_name', 'home_currency']);
    expect(body.components.schemas.ExpensePayload.properties.line_items.maxItems).toBe(200);
  });
});

test('the debug log holds no secret, address or expense text', async () => {
  const account = await createAccount(server);
  const { email, share_id: shareId } = account.user;
  const request = await requestCode(server, 'magic-link', email);
  await client.get(`/open/magic-link/${request.code}`);
  await client.get(`/unknown/${request.code}`);
  await client.post('/auth/magic-link/redeem', request);
  await client.sendRequest('POST', '/auth/login', { body: `{"password": "${PASSWORD}` });
  await account.get(`/users/by-share-id/${shareId}`);
  await pushEntries(account, [buildExpenseEntry(await createTrip(account), { note: 'Birthday present' })]);

  expect(log).toContain('"route":"/open/:purpose/:code"');
  const secrets = [account.token, PASSWORD, request.request_id, `/${request.code}`];
  for (const text of [...secrets, email, shareId, 'Birthday']) expect(log).not.toContain(text);
});

describe('when a statement fails', () => {
  /** Makes inserts into `table` fail with an error that quotes the row. Returns the function that undoes it. */
  async function blockInserts(table: string) {
    await queryDatabase(server, `alter table ${table} add constraint blocked check (false) not valid`);
    const unblockInserts = async () => {
      await queryDatabase(server, `alter table ${table} drop constraint if exists blocked`);
    };
    onTestFinished(unblockInserts);
    return unblockInserts;
  }

  test('the 500 and its log line hold the error code but no expense text', async () => {
    const account = await createAccount(server);
    const note = 'Pharmacy\n    at the corner';
    const entries = [buildExpenseEntry(await createTrip(account), { note })];
    await blockInserts('trip_rows');

    const response = await account.post('/sync', { entries });

    expect(response.body).toEqual({ code: 'internal_error', message: 'internal server error' });
    expect(log).toContain('"code":"23514"');
    expect(log).not.toMatch(/Pharmacy|the corner/);
  });

  test('the log holds no password hash or address', async () => {
    await blockInserts('users');
    const request = buildSignUpRequest();

    expectError(await client.post('/auth/signup', request), 500, 'internal_error');

    expect(log).not.toContain('$argon2id');
    expect(log).not.toContain(request.email);
  });

  test('a row is not stored without its result, and the retry applies', async () => {
    const account = await createAccount(server);
    const expense = buildExpenseEntry(await createTrip(account));
    const unblockInserts = await blockInserts('entry_results');

    await account.post('/sync', { entries: [expense] });
    expect(await pullRow(account, expense.row_id)).toBeUndefined();

    await unblockInserts();
    expect(await pushEntries(account, [expense])).toMatchObject([{ status: 'ok' }]);
  });
});
