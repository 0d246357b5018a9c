import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

/** Opens a transaction that holds a trip's row lock, so that a test can pause requests at that lock. */
export async function lockTrip(databaseUrl: string, tripId: string) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query('select from trips where id = $1 for update', [tripId]);

  async function countWaiters() {
    await client.query('select pg_stat_clear_snapshot()');
    const { rowCount } = await client.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount;
  }

  return {
    waitForWaiters: (count: number) =>
      expect.poll(countWaiters, { interval: 5, timeout: 10_000 }).toBe(count),
    release: () => client.query('commit'),
  };
}
