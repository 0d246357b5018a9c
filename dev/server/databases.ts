import { userInfo } from 'node:os';

import pg from 'pg';

const UNKNOWN_DATABASE = '3D000';

export function getDatabaseUrl(): string {
  return (
    process.env.DATABASE_URL ??
    `postgres://${encodeURIComponent(userInfo().username)}:waypurse@localhost/waypurse_dev`
  );
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

export async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Rewrites a connection or permission error as the step that fixes it. */
export function explainDatabaseError(error: unknown, databaseUrl: string): Error {
  const { host, username } = new URL(databaseUrl);
  const message =
    error instanceof pg.DatabaseError || /SASL/.test(String(error))
      ? `PostgreSQL at ${host} refused "${username}" (${(error as Error).message}). Set DATABASE_URL, or create that login:\n` +
        `  sudo -u postgres psql -c "CREATE ROLE \\"$USER\\" LOGIN CREATEDB PASSWORD 'waypurse'"`
      : `No PostgreSQL answers at ${host}. Start it, or set DATABASE_URL to the address of one.`;
  return new Error(message, { cause: error });
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
  ).catch((error: unknown) => {
    throw explainDatabaseError(error, databaseUrl);
  });
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNKNOWN_DATABASE)
      throw explainDatabaseError(error, databaseUrl);
    await createDatabase(databaseUrl);
  }
}
