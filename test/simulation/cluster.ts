import { connectDatabase } from '@waypurse/server/db/connection';
import { createLogger } from '@waypurse/server/logger';

import { SimulatedServer } from './simulatedServer';
import { runStatement } from '../../dev/server/databases';
import { createTestDatabase } from '../support/testDatabase';

/** Starts two server processes on one new database. */
export async function startCluster() {
  const { name, url, drop } = await createTestDatabase();
  // PostgreSQL itself is never killed, so its commits need not wait for the disk.
  await runStatement(url, `ALTER DATABASE ${name} SET synchronous_commit = off`);
  const servers = await Promise.all([SimulatedServer.start(url), SimulatedServer.start(url)]);
  const database = connectDatabase(url, createLogger('silent'));

  async function replaceServer(server: SimulatedServer): Promise<void> {
    await server.kill();
    servers[servers.indexOf(server)] = await SimulatedServer.start(url);
  }

  async function close(): Promise<void> {
    await Promise.all(servers.map((server) => server.kill()));
    await database.$client.end();
    await drop();
  }

  return { servers, database, replaceServer, close };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
