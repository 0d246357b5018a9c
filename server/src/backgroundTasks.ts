import type { Logger } from 'pino';

/** Runs work that no request waits for. Failures are logged, and shutdown waits for what is running. */
export class BackgroundTasks {
  private readonly runningTasks = new Set<Promise<unknown>>();
  private readonly timers: NodeJS.Timeout[] = [];

  constructor(private readonly logger: Logger) {}

  track(name: string, task: Promise<unknown>): void {
    const settledTask = task
      .catch((error: unknown) => this.logger.error({ err: error, task: name }, 'background task failed'))
      .finally(() => this.runningTasks.delete(settledTask));
    this.runningTasks.add(settledTask);
  }

  /**
   * Runs `task` now and every `intervalMs`, never concurrently with itself. Returns a function that requests
   * an extra run; requests made during a run coalesce into one.
   */
  schedule(name: string, intervalMs: number, task: () => Promise<void>): () => void {
    let isRunning = false;
    let isRequested = false;

    async function runWhileRequested(): Promise<void> {
      isRunning = true;
      try {
        while (isRequested) {
          isRequested = false;
          await task();
        }
      } finally {
        isRunning = false;
      }
    }

    const requestRun = (): void => {
      isRequested = true;
      if (!isRunning) this.track(name, runWhileRequested());
    };
    this.timers.push(setInterval(requestRun, intervalMs));
    requestRun();
    return requestRun;
  }

  async waitUntilIdle(): Promise<void> {
    while (this.runningTasks.size > 0) await Promise.all(this.runningTasks);
  }

  async stop(): Promise<void> {
    this.timers.forEach(clearInterval);
    await this.waitUntilIdle();
  }
}
