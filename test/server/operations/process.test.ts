import { createServer } from 'node:net';

import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { createApiClient } from '../../support/apiClient';
import { startBankServer } from '../../support/bankServer';
import { listenOnLoopback } from '../../support/loopback';
import { NPM_START_COMMAND, spawnServer } from '../../support/serverProcess';
import { createTestDatabase } from '../../support/testDatabase';
import { buildExpenseEntry } from '../../support/wireEntries';
import { createUnverifiedAccount, openAccount } from '../support/accounts';
import { startDatabaseProxy } from '../support/databaseProxy';
import { expectError } from '../support/errors';
import { lockTrip } from '../support/locks';
import { countStatuses, repeatConcurrently } from '../support/repeat';
import { createTrip, pushEntry } from '../support/trips';

const banks = await startBankServer(
  [{ day: '2026-02-11', rates: { GBP: 0.85 } }],
  [{ day: '2026-02-11', rates: { VND: 30000 } }],
);
afterAll(banks.close);
const refusingSmtpServer = createServer((socket) => socket.destroy());
const smtpHost = await listenOnLoopback(refusingSmtpServer);
afterAll(() => void refusingSmtpServer.close());

async function createDatabaseUrl(): Promise<string> {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database.url;
}

function runNpmStart(settings: Record<string, string>) {
  const environment = { ECB_URL: banks.ecbUrl, BDI_URL: banks.bdiUrl, SMTP_URL: `smtp://${smtpHost}` };
  const server = spawnServer({ ...environment, ...settings }, NPM_START_COMMAND);
  onTestFinished(async () => void (await server.terminate()));
  return server;
}

describe('npm start', () => {
  test('names every invalid setting and none of their values', async () => {
    const server = runNpmStart({ DATABASE_URL: 'mysql://user:hunter2@127.0.0.1/waypurse', PORT: 'eighty' });

    expect(await server.exitCode).toBe(1);
    expect(server.getOutput()).toMatch(/DATABASE_URL must be .+\n +PORT must be/);
    expect(server.getOutput()).not.toContain('hunter2');
  });

  test('migrates an empty database when two copies start together', async () => {
    const settings = { DATABASE_URL: await createDatabaseUrl() };

    const [firstUrl, secondUrl] = await repeatConcurrently(2, () => runNpmStart(settings).waitForUrl());

    const session = await createUnverifiedAccount({ url: firstUrl! });
    const { body } = await openAccount({ url: secondUrl! }, session).get('/rates?date=2026-02-11');
    expect(body.rates).toEqual({ GBP: 0.85, VND: 30000 });
  });

  test('finishes an open request on SIGTERM, then exits with 0', async () => {
    const databaseUrl = await createDatabaseUrl();
    const server = runNpmStart({ DATABASE_URL: databaseUrl });
    const account = await createUnverifiedAccount({ url: await server.waitForUrl() });
    const trip = await createTrip(account);
    const lock = await lockTrip(databaseUrl, trip.id);
    const result = pushEntry(account, buildExpenseEntry(trip));
    await lock.waitForWaiters(1);

    const exitCode = server.terminate();
    await expect.poll(server.getOutput, { timeout: 10_000 }).toContain('shutting down');
    await lock.release();

    expect((await result).status).toBe('ok');
    expect(await exitCode).toBe(0);
  });

  test('answers 503 while PostgreSQL is away, and recovers when it is back', async () => {
    const databaseUrl = await createDatabaseUrl();
    const proxy = await startDatabaseProxy(databaseUrl);
    const url = await runNpmStart({ DATABASE_URL: proxy.url }).waitForUrl();
    const account = await createUnverifiedAccount({ url });
    const trip = await createTrip(account);
    const expense = buildExpenseEntry(trip);
    const lock = await lockTrip(databaseUrl, trip.id);
    const interruptedPush = account.post('/sync', { entries: [expense] });
    await lock.waitForWaiters(1);

    proxy.beginOutage();
    expectError(await interruptedPush, 503, 'database_unavailable');
    expectError(await createApiClient(url).get('/health'), 503, 'database_unavailable');
    expect(countStatuses(await repeatConcurrently(20, () => account.get('/sync')))).toEqual({ 503: 20 });

    await lock.release();
    proxy.endOutage();
    expect((await pushEntry(account, expense)).status).toBe('ok');
    expect(countStatuses(await repeatConcurrently(20, () => account.get('/sync')))).toEqual({ 200: 20 });
  });
});
