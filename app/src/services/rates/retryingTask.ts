import type { NetworkMonitor, Unsubscribe } from '../../platform/servicePlatform';
import { BackoffTimer } from '../backoffTimer';

/** Repeats `attempt` with backoff until it resolves to true, and starts over when the network returns. */
export class RetryingTask {
  private readonly backoff = new BackoffTimer();
  private readonly unsubscribe: Unsubscribe;
  private currentAttempt = new AbortController();
  private isDone = false;
  private isStopped = false;

  /** `attempt` gets a signal that aborts when a newer attempt starts or the task stops. */
  constructor(
    network: NetworkMonitor,
    private readonly attempt: (signal: AbortSignal) => Promise<boolean>,
  ) {
    this.unsubscribe = network.subscribe(() => {
      if (network.isOnline() && !this.isDone) void this.restart();
    });
  }

  restart(): Promise<void> {
    this.backoff.reset();
    return this.runAttempt();
  }

  stop(): void {
    this.isStopped = true;
    this.currentAttempt.abort();
    this.backoff.reset();
    this.unsubscribe();
  }

  private async runAttempt(): Promise<void> {
    if (this.isStopped) return;
    this.currentAttempt.abort();
    this.currentAttempt = new AbortController();
    this.isDone = false;

    const { signal } = this.currentAttempt;
    const isDone = await this.attempt(signal).catch(() => false);
    if (signal.aborted) return;
    this.isDone = isDone;
    if (!isDone) this.backoff.scheduleRetry(() => void this.runAttempt());
  }
}
