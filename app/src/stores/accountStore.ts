import { groupBy, reuseIfEqual } from '@waypurse/core/collections';
import type { Trip } from '@waypurse/core/ledger/types';
import type { RateKey } from '@waypurse/core/rates/expenseRate';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Queryable } from '../db/database';
import { type Decision, readOpenDecisions } from '../db/decisions';
import { countQueuedRows, type QueuedRowCount } from '../db/outbox';
import { readSyncState } from '../db/syncState';
import type { ServicePlatform } from '../platform/servicePlatform';
import type { DataChange } from '../services/accountContext';
import { type Ledger, readLedger, readTrips, refreshLedger, type Tracked } from '../services/ledger';
import { type OpenAccount, openAccount } from '../services/openAccount';

/** An in-memory view of the account's SQLite file, refreshed after every transaction. */
export interface AccountState {
  trips: Tracked<Trip>[];
  /** The ledgers that screens have asked for, by trip id. Null when the trip is not available. */
  ledgers: ReadonlyMap<string, Ledger | null>;
  queuedRowCounts: QueuedRowCount[];
  decisions: Decision[];
  /** Pending rates that no bank publishes. */
  unsupportedRateKeys: RateKey[];
  lastSyncedAt: number | null;
  syncError: Error | null;
}

export interface Account extends OpenAccount {
  store: StoreApi<AccountState>;
  loadLedger(tripId: string): Promise<void>;
}

const INITIAL_STATE: AccountState = {
  trips: [],
  ledgers: new Map(),
  queuedRowCounts: [],
  decisions: [],
  unsupportedRateKeys: [],
  lastSyncedAt: null,
  syncError: null,
};

async function readChangedState(
  database: Queryable,
  state: AccountState,
  userId: string,
  change: DataChange,
): Promise<Partial<AccountState>> {
  const { rows = [], tripIds = [] } = change;
  const rowsByTrip = groupBy(rows, (row) => row.tripId);
  const ledgers = new Map(state.ledgers);
  for (const tripId of new Set([...rowsByTrip.keys(), ...tripIds])) {
    const ledger = ledgers.get(tripId);
    if (ledger)
      ledgers.set(tripId, await refreshLedger(database, ledger, userId, rowsByTrip.get(tripId) ?? []));
    else if (ledger === null) ledgers.set(tripId, await readLedger(database, tripId, userId));
  }

  const hasTripChanges = tripIds.length > 0 || rows.some((row) => row.table === 'trips');
  return {
    ledgers,
    trips: hasTripChanges ? await readTrips(database) : state.trips,
    queuedRowCounts: reuseIfEqual(state.queuedRowCounts, await countQueuedRows(database)),
    decisions: reuseIfEqual(state.decisions, await readOpenDecisions(database)),
  };
}

/** Opens an account and connects it to a store. The caller starts it with `resumeSync`. */
export async function openAccountWithStore(
  platform: ServicePlatform,
  userId: string,
  token: string,
  onUnauthorized: () => void,
): Promise<Account> {
  const store = createStore(() => INITIAL_STATE);

  // State is read and set while holding the database's lock, so updates apply in commit order.
  const updateState = (
    readUpdate: (database: Queryable, state: AccountState) => Promise<Partial<AccountState>>,
  ): Promise<void> =>
    account.database.read(async (database) => store.setState(await readUpdate(database, store.getState())));

  const account: OpenAccount = await openAccount(platform, userId, token, {
    onUnauthorized,
    onDataChange: (change) =>
      updateState((database, state) => readChangedState(database, state, userId, change)),
    onSyncEnd(syncError) {
      store.setState(syncError ? { syncError } : { syncError, lastSyncedAt: platform.getTime() });
      if (store.getState().lastSyncedAt !== null) return;
      // The first cycle can fail after one of its pulls has been stored.
      updateState(async (database) => ({ lastSyncedAt: (await readSyncState(database)).lastSyncedAt })).catch(
        () => undefined,
      );
    },
    onUnsupportedRates: (keys) =>
      store.setState((state) => ({ unsupportedRateKeys: reuseIfEqual(state.unsupportedRateKeys, keys) })),
  });

  await updateState(async (database) => ({
    trips: await readTrips(database),
    queuedRowCounts: await countQueuedRows(database),
    decisions: await readOpenDecisions(database),
    lastSyncedAt: (await readSyncState(database)).lastSyncedAt,
  }));

  const loadLedger = (tripId: string): Promise<void> =>
    updateState(async (database, { ledgers }) =>
      ledgers.has(tripId)
        ? {}
        : { ledgers: new Map(ledgers).set(tripId, await readLedger(database, tripId, userId)) },
    );

  return { ...account, store, loadLedger };
}
