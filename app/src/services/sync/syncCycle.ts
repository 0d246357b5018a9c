import type { AccountContext } from '../accountContext';
import { pullChanges } from './pull';
import { pushOutbox, reportResolvedDecisions } from './push';
import { isRequestError } from '../api/requestError';

/** Pushes, then pulls. Cycles of one account must not overlap. */
export async function runSyncCycle(account: AccountContext): Promise<void> {
  try {
    await pushOutbox(account);
  } catch (error) {
    if (!isRequestError(error, 'database_restored')) throw error;
    // Queued edits may depend on rows that the restore lost. The pull queues those ahead of them.
    await pullChanges(account);
    await pushOutbox(account);
  }
  await reportResolvedDecisions(account);
  await pullChanges(account);
}
