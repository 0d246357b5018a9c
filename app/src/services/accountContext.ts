import type { Database } from '../db/database';
import type { RowKey } from '../db/rows';
import type { ServicePlatform } from '../platform/servicePlatform';
import type { ApiClient } from './api/apiClient';

/** What a committed transaction touched. The outbox and the decisions may always have changed too. */
export interface DataChange {
  rows?: readonly RowKey[];
  /** Trips that were removed or whose preferences changed. */
  tripIds?: readonly string[];
}

/** The dependencies of every use case of a signed-in account. */
export interface AccountContext {
  userId: string;
  database: Database;
  api: ApiClient;
  platform: ServicePlatform;
  /** Resolves once the screens' state reflects `change`. */
  publishChange(change: DataChange): Promise<void>;
  /** Starts a sync without waiting for it. */
  requestSync(): void;
}
