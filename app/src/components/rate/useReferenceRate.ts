import { isSameRateKey, type RateKey, UNKNOWN_RATE } from '@waypurse/core/rates/expenseRate';
import { useEffect, useState } from 'react';

import { type RateProgress, watchRate } from '../../services/rates/rateWatch';
import { useAccount } from '../../stores/accountHooks';

export interface ReferenceRate extends RateProgress {
  retry(): void;
}

const INITIAL_PROGRESS: RateProgress = { status: 'loading', rate: UNKNOWN_RATE };

/** Looks up the reference rate for `key` with retries. A reply for an earlier key is never returned. */
export function useReferenceRate(key: RateKey, isEnabled: boolean): ReferenceRate {
  const { rates, platform } = useAccount();
  const { currency, homeCurrency, spentOn } = key;
  const [latest, setLatest] = useState<{ key: RateKey; progress: RateProgress } | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const watchedKey = { currency, homeCurrency, spentOn };
    const task = watchRate(rates, platform.network, watchedKey, (progress) =>
      setLatest({ key: watchedKey, progress }),
    );
    return () => task.stop();
  }, [rates, platform, currency, homeCurrency, spentOn, isEnabled, retryCount]);

  const progress = latest && isSameRateKey(latest.key, key) ? latest.progress : INITIAL_PROGRESS;
  return { ...progress, retry: () => setRetryCount(retryCount + 1) };
}
