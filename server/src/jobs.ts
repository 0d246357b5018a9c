import { deleteExpiredCodes } from './accounts/codes';
import { deleteExpiredQuotaEvents } from './accounts/quotas';
import type { ServerContext } from './context';
import { downloadPendingTables, resolvePendingRates } from './sync/pendingRates';

/** Events that run a job before its interval has passed. */
interface JobTriggers {
  onTableStored(): void;
  requestRateResolution(): void;
}

const MINUTE_MS = 60_000;

/** Starts the periodic jobs. Each is safe to run in several processes at once. */
export function scheduleJobs({
  database,
  rates,
  tasks,
  getNow,
}: Pick<ServerContext, 'database' | 'rates' | 'tasks' | 'getNow'>): JobTriggers {
  tasks.schedule("refresh today's rates", 5 * MINUTE_MS, () => rates.refreshToday());
  tasks.schedule('delete expired records', 60 * MINUTE_MS, async () => {
    await deleteExpiredCodes(database, getNow());
    await deleteExpiredQuotaEvents(database, getNow());
  });

  // These are separate jobs, so that a slow bank does not delay expenses whose rates are already stored.
  const requestResolution = tasks.schedule('resolve pending rates', MINUTE_MS, () =>
    resolvePendingRates(database, rates),
  );
  const requestDownloads = tasks.schedule('download pending tables', MINUTE_MS, () =>
    downloadPendingTables(database, rates),
  );

  return {
    onTableStored: requestResolution,
    requestRateResolution() {
      requestResolution();
      requestDownloads();
    },
  };
}
