import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '../platform/servicePlatform';

export type Queryable = SqliteRemoteDatabase;

/** Multi-row inserts are about ten times faster than single ones. */
export const ROWS_PER_STATEMENT = 500;

/** One account's SQLite file. All work is serialized, because transactions on one connection cannot overlap. */
export class Database {
  private readonly mutex = new Mutex();
  private readonly queryable: Queryable;

  private constructor(private readonly connection: SqlConnection) {
    this.queryable = drizzle(async (sql, parameters) => ({ rows: await connection.query(sql, parameters) }));
  }

  /** Takes ownership of `connection` and applies those of `migrations` that are pending. */
  static async open(connection: SqlConnection, migrations: readonly string[]): Promise<Database> {
    const database = new Database(connection);
    try {
      await database.migrate(migrations);
      return database;
    } catch (error) {
      await connection.close();
      throw error;
    }
  }

  read<Result>(operation: (database: Queryable) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => operation(this.queryable));
  }

  /** Runs `operation` in a transaction. */
  write<Result>(operation: (transaction: Queryable) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      await this.connection.execute('BEGIN IMMEDIATE');
      try {
        const result = await operation(this.queryable);
        await this.connection.execute('COMMIT');
        return result;
      } catch (error) {
        // SQLite rolls back by itself on a full disk, and ROLLBACK then fails. The first error is the cause.
        await this.connection.execute('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }

  private async migrate(migrations: readonly string[]): Promise<void> {
    await this.connection.execute('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
    const [versionRow] = await this.connection.query('PRAGMA user_version', []);
    const version = Number(versionRow?.[0]);
    if (version > migrations.length) {
      throw new Error(`database version ${version} is newer than the supported version ${migrations.length}`);
    }
    for (const [index, migration] of migrations.entries()) {
      if (index >= version)
        await this.write(() => this.connection.execute(`${migration} PRAGMA user_version = ${index + 1};`));
    }
  }
}
