const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];

/** Schedules retries after 5 s, 30 s and then every 2 min. */
export class BackoffTimer {
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  scheduleRetry(retry: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(retry, RETRY_DELAYS_MS[Math.min(this.failureCount, RETRY_DELAYS_MS.length - 1)]);
    this.failureCount += 1;
  }

  /** Cancels the scheduled retry and starts the delays over. */
  reset(): void {
    clearTimeout(this.timer);
    this.failureCount = 0;
  }
}
