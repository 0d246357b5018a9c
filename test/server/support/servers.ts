import { type RunningServer, type ServerOptions, startServer } from '@waypurse/server/startServer';
import { afterAll, onTestFinished } from 'vitest';

import { fixedRateFeeds } from '../../../dev/server/fixedRates';
import { startTestServer, type TestServer } from '../../support/testServer';

/** Starts the server that all tests of the calling file share. */
export async function startSuiteServer(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  afterAll(server.close);
  return server;
}

/** Starts another server on the database of `server`, until the current test ends. */
export async function startSecondServer(server: TestServer, options: Partial<ServerOptions> = {}) {
  const { settings, mailer, getNow } = server.context;
  const secondServer = await startServer({ settings, mailer, getNow, feeds: fixedRateFeeds, ...options });
  onTestFinished(secondServer.close);
  return secondServer;
}

export async function queryDatabase(server: RunningServer, statement: string, parameters: unknown[] = []) {
  const { rows } = await server.context.database.$client.query(statement, parameters);
  return rows;
}

/** Returns the content of every table as text. */
export async function dumpDatabase(server: TestServer): Promise<string> {
  const [{ dump }] = await queryDatabase(server, "select schema_to_xml('public', true, false, '') as dump");
  return dump;
}
