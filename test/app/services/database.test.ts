import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { Database } from '../../../app/src/db/database';
import { MIGRATIONS } from '../../../app/src/db/migrations';
import * as schema from '../../../app/src/db/schema';
import { SqlJsDriver } from '../../support/sqlJsDriver';

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('first');";
const ADD_AUTHOR = "ALTER TABLE notes ADD COLUMN author TEXT DEFAULT 'unknown';";

async function openDatabase(sqlite: SqlJsDriver, migrations: readonly string[]): Promise<Database> {
  return Database.open(await sqlite.openDatabase('test.db'), migrations);
}

/** Creates a file at version 1 and closes it. */
async function createNotesFile(): Promise<SqlJsDriver> {
  const sqlite = new SqlJsDriver();
  await (await openDatabase(sqlite, [CREATE_NOTES])).close();
  return sqlite;
}

function readNotes(database: Database): Promise<unknown[]> {
  return database.read((queryable) => queryable.values(sql`select * from notes`));
}

describe('migrations', () => {
  it('create exactly the columns that the queries are typed with', async () => {
    const database = await openDatabase(new SqlJsDriver(), MIGRATIONS);

    for (const table of Object.values(schema)) {
      const columnNames = await database.read((queryable) =>
        queryable.values<[string]>(sql`select name from pragma_table_info(${getTableName(table)})`),
      );
      const expectedNames = Object.values(getTableColumns(table)).map((column) => column.name);
      expect(columnNames.flat().sort()).toEqual(expectedNames.sort());
    }
  });

  it('apply only what is pending and keep the data', async () => {
    const sqlite = await createNotesFile();

    const database = await openDatabase(sqlite, [CREATE_NOTES, ADD_AUTHOR]);

    expect(await readNotes(database)).toEqual([['first', 'unknown']]);
  });

  it('leave the file as it was when one fails halfway', async () => {
    const sqlite = await createNotesFile();

    await expect(openDatabase(sqlite, [CREATE_NOTES, `${ADD_AUTHOR} DROP TABLE missing;`])).rejects.toThrow(
      'no such table',
    );

    expect(await readNotes(await openDatabase(sqlite, [CREATE_NOTES]))).toEqual([['first']]);
  });

  it('refuse a file from a newer version of the app', async () => {
    const sqlite = await createNotesFile();

    await expect(openDatabase(sqlite, [])).rejects.toThrow('version 1 is newer than the supported version 0');
  });
});

it('rolls back a failed transaction without affecting one that started meanwhile', async () => {
  const database = await openDatabase(new SqlJsDriver(), [CREATE_NOTES]);

  await Promise.allSettled([
    database.write(async (transaction) => {
      await transaction.run(sql`insert into notes values ('failed')`);
      throw new Error('injected failure');
    }),
    database.write((transaction) => transaction.run(sql`insert into notes values ('second')`)),
  ]);

  expect(await readNotes(database)).toEqual([['first'], ['second']]);
});
