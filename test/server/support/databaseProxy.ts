import pg from 'pg';
import { onTestFinished } from 'vitest';

import { startTcpProxy } from '../../support/tcpProxy';

/** Puts a proxy in front of PostgreSQL until the current test ends. `url` reaches the database through it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  const proxy = await startTcpProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  onTestFinished(proxy.close);
  return { ...proxy, url: Object.assign(new URL(databaseUrl), { host: proxy.host, search: '' }).href };
}
