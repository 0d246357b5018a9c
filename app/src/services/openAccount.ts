import { toLocalDay } from '@waypurse/core/calendar';
import type { RateKey } from '@waypurse/core/rates/expenseRate';

import type { AccountContext, DataChange } from './accountContext';
import { Database } from '../db/database';
import { MIGRATIONS } from '../db/migrations';
import type { ServicePlatform } from '../platform/servicePlatform';
import { ApiClient, emptyReplySchema } from './api/apiClient';
import { ignoreRequestError } from './api/requestError';
import { createPendingRateTask } from './rates/pendingRateTask';
import { RateClient } from './rates/rateClient';
import { deleteReceiptImages, deleteUnusedReceiptImages } from './receiptImages';
import { runSyncCycle } from './sync/syncCycle';
import { SyncLoop } from './sync/syncLoop';

export interface AccountObserver {
  onDataChange(change: DataChange): Promise<void>;
  onSyncEnd(error: Error | null): void;
  onUnsupportedRates(keys: RateKey[]): void;
  onUnauthorized(): void;
}

/** A signed-in account with its database open. */
export interface OpenAccount extends AccountContext {
  rates: RateClient;
  syncLoop: SyncLoop;
  /** Syncs, refreshes the rate cache and retries pending rates. Call it at start and on return to the foreground. */
  resumeSync(): void;
  retryPendingRates(): void;
  /** Revokes the token, if the server can be reached. */
  revokeToken(): Promise<void>;
  close(): Promise<void>;
  /** Closes the account and erases its database and images from this phone. */
  eraseLocalData(): Promise<void>;
}

export async function openAccount(
  platform: ServicePlatform,
  userId: string,
  token: string,
  observer: AccountObserver,
): Promise<OpenAccount> {
  const databaseFileName = `waypurse-${userId}.db`;
  const database = await Database.open(await platform.sqlite.openDatabase(databaseFileName), MIGRATIONS);
  const requests = new AbortController();
  const context: AccountContext = {
    userId,
    database,
    platform,
    api: new ApiClient(platform.http, { token, onUnauthorized: observer.onUnauthorized }, requests.signal),
    publishChange: observer.onDataChange,
    requestSync: () => void syncLoop.syncNow(),
  };
  const syncLoop = new SyncLoop(() => runSyncCycle(context), observer.onSyncEnd);
  const rates = new RateClient(context);
  const pendingRateTask = createPendingRateTask(context, rates, observer.onUnsupportedRates);

  function resumeSync(): void {
    void syncLoop.restart();
    void pendingRateTask.restart();
    void rates.prefetchTable(toLocalDay(platform.getTime()));
  }

  const unsubscribe = platform.network.subscribe(() => {
    if (platform.network.isOnline()) resumeSync();
  });

  async function stopAndClose(): Promise<void> {
    unsubscribe();
    pendingRateTask.stop();
    requests.abort();
    await syncLoop.stop();
    await database.close();
  }

  let closing: Promise<void> | undefined;
  const close = (): Promise<void> => (closing ??= stopAndClose());

  // Cleaning up must not keep the account from opening, as it would on a full disk. The next start tries again.
  await deleteUnusedReceiptImages(context).catch(() => undefined);

  return {
    ...context,
    rates,
    syncLoop,
    resumeSync,
    close,
    retryPendingRates: () => void pendingRateTask.restart(),
    async revokeToken() {
      // A client of its own, because closing the account aborts the requests of `context.api`.
      const api = new ApiClient(platform.http, { token, onUnauthorized: () => undefined });
      await api.post('/auth/logout', emptyReplySchema).catch(ignoreRequestError);
    },
    async eraseLocalData() {
      await close();
      await platform.sqlite.deleteDatabase(databaseFileName);
      await deleteReceiptImages(platform.files, userId);
    },
  };
}
