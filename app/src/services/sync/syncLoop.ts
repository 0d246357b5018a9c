import { BackoffTimer } from '../backoffTimer';

export const POLL_INTERVAL_MS = 3000;

/** Runs one account's sync cycles, one at a time: on request, by polling, and with backoff after a failure. */
export class SyncLoop {
  private readonly backoff = new BackoffTimer();
  private lastCycle: Promise<unknown> = Promise.resolve();
  private queuedCycle: Promise<Error | null> | undefined;
  private pollTimer: ReturnType<typeof setTimeout> | undefined;
  private pollerCount = 0;
  private isStopped = false;

  constructor(
    private readonly runCycle: () => Promise<void>,
    private readonly onCycleEnd: (error: Error | null) => void,
  ) {}

  /** Resolves, with its error or null, after a cycle that started after this call. Concurrent calls share one. */
  syncNow(): Promise<Error | null> {
    this.queuedCycle ??= this.lastCycle.then(() => {
      this.queuedCycle = undefined;
      return this.runAndReschedule();
    });
    this.lastCycle = this.queuedCycle;
    return this.queuedCycle;
  }

  /** Syncs at once and starts the retry delays over. */
  restart(): Promise<Error | null> {
    this.backoff.reset();
    return this.syncNow();
  }

  /** Polls until the returned function is called. */
  startPolling(): () => void {
    this.pollerCount += 1;
    void this.syncNow();
    return () => {
      this.pollerCount -= 1;
      if (this.pollerCount === 0) clearTimeout(this.pollTimer);
    };
  }

  /** Stops for good and waits for the running cycle. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.backoff.reset();
    clearTimeout(this.pollTimer);
    await this.lastCycle;
  }

  private async runAndReschedule(): Promise<Error | null> {
    if (this.isStopped) return new Error('the sync loop is stopped');
    clearTimeout(this.pollTimer);
    const error = await this.runCycle().then(
      () => null,
      (cause: unknown) => (cause instanceof Error ? cause : new Error(String(cause))),
    );
    if (this.isStopped) return error;

    if (error) {
      this.backoff.scheduleRetry(() => void this.syncNow());
    } else {
      this.backoff.reset();
      if (this.pollerCount > 0) this.pollTimer = setTimeout(() => void this.syncNow(), POLL_INTERVAL_MS);
    }
    this.onCycleEnd(error);
    return error;
  }
}
