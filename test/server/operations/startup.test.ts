import type { Settings } from '@waypurse/server/settings';
import { expect, onTestFinished, test } from 'vitest';

import { createTestDatabase } from '../../support/testDatabase';
import { startDatabaseProxy } from '../support/databaseProxy';
import { repeatConcurrently } from '../support/repeat';
import { queryDatabase, startSecondServer, startSuiteServer } from '../support/servers';

const server = await startSuiteServer();

function startWithSettings(changes: Partial<Settings>) {
  return startSecondServer(server, { settings: { ...server.context.settings, ...changes } });
}

test('a port that is in use is reported as HOST and PORT', async () => {
  const startup = startWithSettings({ PORT: Number(new URL(server.url).port) });

  await expect(startup).rejects.toThrow(/HOST and PORT.+EADDRINUSE/);
});

test('a database that does not answer is reported as DATABASE_URL', async () => {
  const proxy = await startDatabaseProxy(server.database.url);
  proxy.beginOutage();

  await expect(startWithSettings({ DATABASE_URL: proxy.url })).rejects.toThrow('DATABASE_URL');
});

test('servers that reach an empty database at the same instant apply each migration once', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);

  const [firstServer] = await repeatConcurrently(3, () => startWithSettings({ DATABASE_URL: database.url }));

  expect(await queryDatabase(firstServer!, 'select epoch from database_epoch')).toHaveLength(1);
});
