import type { SqliteDriver } from '@waypurse/app/src/platform/servicePlatform';

/**
 * A browser has no shared memory, so the write-ahead log needs an exclusive lock there. Each read of its file
 * system is slow, so pages are large.
 */
export function tuneForBrowser(driver: SqliteDriver): SqliteDriver {
  return {
    ...driver,
    async openDatabase(fileName) {
      const connection = await driver.openDatabase(fileName);
      await connection.execute('PRAGMA locking_mode = EXCLUSIVE; PRAGMA page_size = 32768');
      return connection;
    },
  };
}
