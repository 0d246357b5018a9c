import type { Queryable } from './database';
import { syncState } from './schema';

export type SyncState = typeof syncState.$inferSelect;

export async function readSyncState(database: Queryable): Promise<SyncState> {
  const [state] = await database.select().from(syncState);
  if (!state) throw new Error('table sync_state is empty');
  return state;
}

export async function writeSyncState(transaction: Queryable, state: SyncState): Promise<void> {
  await transaction.update(syncState).set(state);
}
