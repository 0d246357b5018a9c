import type { Database } from '@waypurse/server/db/connection';

/** Each table comes after those that it references. Accounts and rates are left as they are. */
const TRIP_TABLES = ['trips', 'memberships', 'trip_rows', 'displaced_rows', 'entry_results'];

/** Copies the server's trip data. The returned function restores the copy and changes the epoch. */
export async function createServerBackup({ $client: pool }: Database): Promise<() => Promise<void>> {
  const copyStatements = TRIP_TABLES.map(
    (table) => `drop table if exists backup_${table}; create table backup_${table} as table ${table}`,
  );
  await pool.query(copyStatements.join(';'));

  const restoreStatements = [
    ...[...TRIP_TABLES].reverse().map((table) => `delete from ${table}`),
    ...TRIP_TABLES.map((table) => `insert into ${table} overriding system value table backup_${table}`),
    'update database_epoch set epoch = gen_random_uuid()',
  ];
  return async () => {
    await pool.query(restoreStatements.join(';'));
  };
}
