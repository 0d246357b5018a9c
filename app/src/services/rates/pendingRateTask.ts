import type { RateKey } from '@waypurse/core/rates/expenseRate';

import { readPendingRateKeys } from '../../db/rows';
import type { AccountContext } from '../accountContext';
import type { RateClient, RateLookup } from './rateClient';
import { RetryingTask } from './retryingTask';

/**
 * Retries the rates of saved pending expenses. It never edits a row: asking makes the server fetch the table and
 * resolve the expenses, and the sync brings them back. `onUnsupported` gets the keys that need a manual rate.
 */
export function createPendingRateTask(
  account: AccountContext,
  rates: RateClient,
  onUnsupported: (keys: RateKey[]) => void,
): RetryingTask {
  return new RetryingTask(account.platform.network, async (signal) => {
    const keys = await account.database.read(readPendingRateKeys);
    const statuses: RateLookup['status'][] = [];
    for (const key of keys) {
      if (signal.aborted) break;
      statuses.push((await rates.lookUpRate(key)).status);
    }
    if (signal.aborted) return false;

    onUnsupported(keys.filter((_, index) => statuses[index] === 'unsupported'));
    if (statuses.includes('live')) account.requestSync();
    return statuses.every((status) => status === 'unsupported');
  });
}
