import type { ExpenseRate, RateKey } from '@waypurse/core/rates/expenseRate';

import type { RateClient, RateLookup } from './rateClient';
import { RetryingTask } from './retryingTask';
import type { NetworkMonitor } from '../../platform/servicePlatform';

export interface RateProgress {
  status: RateLookup['status'] | 'loading';
  rate: ExpenseRate;
}

/** Reports the cached estimate for `key` at once, then the outcome of each lookup until one is final. */
export function watchRate(
  rates: RateClient,
  network: NetworkMonitor,
  key: RateKey,
  onProgress: (progress: RateProgress) => void,
): RetryingTask {
  const task = new RetryingTask(network, async (signal) => {
    const estimate = await rates.estimateRate(key);
    if (signal.aborted) return false;
    onProgress({ status: 'loading', rate: estimate });

    const lookup = await rates.lookUpRate(key);
    if (!signal.aborted) onProgress(lookup);
    return lookup.status !== 'pending';
  });
  void task.restart();
  return task;
}
