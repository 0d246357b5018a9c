import type { SqliteDriver } from '@waypurse/app/src/platform/servicePlatform';

/** The browser has no shared memory, so SQLite can use the write-ahead log there only under an exclusive lock. */
export function addExclusiveLocking(driver: SqliteDriver): SqliteDriver {
  return {
    ...driver,
    async openDatabase(fileName) {
      const connection = await driver.openDatabase(fileName);
      await connection.execute('PRAGMA locking_mode = EXCLUSIVE');
      return connection;
    },
  };
}
