import { randomUUID } from 'node:crypto';

import {
  createDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
  runStatement,
} from '../../dev/server/databases';

/** Creates an empty database of its own on the PostgreSQL server that `DATABASE_URL` names. */
export async function createTestDatabase() {
  const name = `waypurse_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabase(url);
  return {
    name,
    url,
    drop: () => runStatement(replaceDatabaseName(url, 'postgres'), `DROP DATABASE IF EXISTS ${name}`),
  };
}
