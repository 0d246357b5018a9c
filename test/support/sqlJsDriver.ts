import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, SqliteDriver, SqlValue } from '../../app/src/platform/servicePlatform';

const sqlJs = await initSqlJs();

function runQuery(database: Database, sql: string, parameters: SqlValue[]): SqlValue[][] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: SqlValue[][] = [];
    while (statement.step()) rows.push(statement.get() as SqlValue[]);
    return rows;
  } finally {
    statement.free();
  }
}

/** Real SQLite, compiled to WebAssembly. Its files are kept in memory and outlive their connections. */
export class SqlJsDriver implements SqliteDriver {
  private readonly closedFiles = new Map<string, Uint8Array>();
  private readonly openDatabases = new Map<string, Database>();

  /** Runs before each statement, so that a test can kill the app at that point. */
  beforeStatement: (() => void) | undefined;

  async openDatabase(fileName: string): Promise<SqlConnection> {
    if (this.openDatabases.has(fileName)) throw new Error(`database ${fileName} is already open`);
    const database = new sqlJs.Database(this.closedFiles.get(fileName));
    this.closedFiles.delete(fileName);
    this.openDatabases.set(fileName, database);

    const isOpen = () => this.openDatabases.get(fileName) === database;
    const requireOpenDatabase = () => {
      if (isOpen()) this.beforeStatement?.();
      if (!isOpen()) throw new Error(`database ${fileName} is closed`);
      return database;
    };
    return {
      query: async (sql, parameters) => runQuery(requireOpenDatabase(), sql, parameters),
      execute: async (sql) => void requireOpenDatabase().exec(sql),
      close: async () => {
        if (isOpen()) this.closeDatabase(fileName, database);
      },
    };
  }

  async deleteDatabase(fileName: string): Promise<void> {
    if (this.openDatabases.has(fileName)) throw new Error(`database ${fileName} is still open`);
    this.closedFiles.delete(fileName);
  }

  listFileNames(): string[] {
    return [...this.closedFiles.keys(), ...this.openDatabases.keys()];
  }

  /** Closes every connection as the end of a process does: an open transaction is rolled back. */
  dropConnections(): void {
    for (const [fileName, database] of this.openDatabases) this.closeDatabase(fileName, database);
  }

  private closeDatabase(fileName: string, database: Database): void {
    // A savepoint opens a transaction if none is open, so the rollback is valid either way.
    database.exec('SAVEPOINT closing; ROLLBACK');
    this.closedFiles.set(fileName, database.export());
    this.openDatabases.delete(fileName);
    database.close();
  }
}
