import initSqlJs, { type Database, type SqlValue, type Statement } from 'sql.js';

const databasesByPath = new Map<string, Database>();

class NativeStatement {
  statement!: Statement;

  /** Steps once, as the native module does. `getAllAsync` returns the remaining rows. */
  async runAsync(_database: NativeDatabase, parameters: Record<number, SqlValue>) {
    this.statement.bind(Object.values(parameters));
    return { firstRowValues: this.statement.step() ? this.statement.get() : [] };
  }

  async getAllAsync(): Promise<SqlValue[][]> {
    const rows = [];
    while (this.statement.step()) rows.push(this.statement.get());
    return rows;
  }

  async getColumnNamesAsync(): Promise<string[]> {
    return this.statement.getColumnNames();
  }

  async finalizeAsync(): Promise<void> {
    this.statement.free();
  }
}

class NativeDatabase {
  private database: Database | null = null;

  constructor(private readonly path: string) {}

  async initAsync(): Promise<void> {
    this.database = databasesByPath.get(this.path) ?? new (await initSqlJs()).Database();
    databasesByPath.set(this.path, this.database);
  }

  async execAsync(sql: string): Promise<void> {
    this.getOpenDatabase().exec(sql);
  }

  async prepareAsync(nativeStatement: NativeStatement, sql: string): Promise<void> {
    nativeStatement.statement = this.getOpenDatabase().prepare(sql);
  }

  async closeAsync(): Promise<void> {
    this.database = null;
  }

  private getOpenDatabase(): Database {
    if (!this.database) throw new Error(`database ${this.path} is closed`);
    return this.database;
  }
}

/** The native half of expo-sqlite, on sql.js. The library's JavaScript half runs unchanged above it. */
export const sqliteModule = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsAsync: async () => undefined,
  deleteDatabaseAsync: async (path: string) => void databasesByPath.delete(path),
};
