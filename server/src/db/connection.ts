import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The pool or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 5000;
const NETWORK_ERROR_CODE = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|ENOENT|EHOSTUNREACH|EAI_AGAIN|08|57P|53300)/;
const NETWORK_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function connectDatabase(connectionString: string, logger: Logger): Database {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // Without listeners, a PostgreSQL restart raises an uncaught "error" event on idle and checked-out clients.
  pool.on('error', (error) => logger.warn({ err: error }, 'idle database connection closed'));
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.debug({ err: error }, 'database connection closed')),
  );
  return drizzle(pool, { casing: 'snake_case' });
}

/** Checks the client out itself, because drizzle leaks a pooled client when BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Queryable) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client, { casing: 'snake_case' }).transaction(operation, config);
  } finally {
    client.release();
  }
}

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const hasNetworkCode = 'code' in error && NETWORK_ERROR_CODE.test(String(error.code));
  return hasNetworkCode || NETWORK_ERROR_MESSAGE.test(error.message) || isConnectionError(error.cause);
}
