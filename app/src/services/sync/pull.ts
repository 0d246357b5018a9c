import { type PullResponse, pullResponseSchema } from '@waypurse/core/wire/sync';

import type { Queryable } from '../../db/database';
import { deleteDecisions, insertDecisions } from '../../db/decisions';
import { snapshotServerRows } from '../../db/restoreCandidates';
import { deleteTripData, type RowKey, upsertServerRows } from '../../db/rows';
import { readSyncState, type SyncState, writeSyncState } from '../../db/syncState';
import type { AccountContext } from '../accountContext';
import { closeSettledConflicts } from '../decisions';
import { toServerRow } from './wireRows';

/** An idle poll writes to disk only when its state is this old, or the clock offset has moved this far. */
const IDLE_WRITE_INTERVAL_MS = 60_000;
const CLOCK_OFFSET_TOLERANCE_MS = 2_000;

function needsWrite(stored: SyncState, received: SyncState): boolean {
  return (
    received.cursor !== stored.cursor ||
    Math.abs(received.clockOffsetMs - stored.clockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS ||
    (received.lastSyncedAt ?? 0) - (stored.lastSyncedAt ?? 0) > IDLE_WRITE_INTERVAL_MS
  );
}

/** Stores a page and returns the keys of the rows that changed. */
async function applyPage(
  transaction: Queryable,
  page: PullResponse,
  storedEpoch: string | null,
): Promise<RowKey[]> {
  if (storedEpoch !== null && storedEpoch !== page.epoch) await snapshotServerRows(transaction);

  const rows = page.rows.map(toServerRow);
  await upsertServerRows(transaction, rows);
  await insertDecisions(
    transaction,
    page.displaced.map((row) => ({ ...toServerRow(row), kind: 'displaced' })),
  );
  await deleteDecisions(transaction, page.resolved);
  await deleteTripData(transaction, page.gone);
  if (!page.has_more) await closeSettledConflicts(transaction);
  return rows;
}

/** Pulls pages until the phone is up to date. Each page commits together with its cursor. */
export async function pullChanges(account: AccountContext): Promise<void> {
  const { api, database, platform } = account;
  let hasMore = true;
  while (hasMore) {
    const storedState = await database.read(readSyncState);
    const page = await api.get('/sync', pullResponseSchema, { since: storedState.cursor ?? undefined });
    const now = platform.getTime();
    const state = {
      cursor: page.cursor,
      epoch: page.epoch,
      clockOffsetMs: Date.parse(page.server_time) - now,
      lastSyncedAt: now,
    };
    hasMore = page.has_more;
    if (!needsWrite(storedState, state)) return;

    const rows = await database.write(async (transaction) => {
      await writeSyncState(transaction, state);
      return applyPage(transaction, page, storedState.epoch);
    });
    await account.publishChange({ rows, tripIds: page.gone });
  }
}
