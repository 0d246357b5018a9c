import { pullChanges } from './pull';
import { pushOutbox, reportResolvedDecisions } from './push';
import { recoverRestoredTrips } from './restoreRecovery';
import { readSyncState } from '../../db/syncState';
import type { AccountContext } from '../accountContext';
import { isRequestError } from '../api/requestError';

async function pushChanges(account: AccountContext): Promise<void> {
  await pushOutbox(account);
  await reportResolvedDecisions(account);
}

/** Returns false when the phone must first pull the server's current epoch. */
async function tryPushChanges(account: AccountContext): Promise<boolean> {
  // A push that names no epoch could not notice a restore.
  const { epoch } = await account.database.read(readSyncState);
  if (epoch === null) return false;
  try {
    await pushChanges(account);
    return true;
  } catch (error) {
    if (isRequestError(error, 'database_restored')) return false;
    throw error;
  }
}

/** Pushes, then pulls, and does so once more if the pull made entries sendable. Cycles must not overlap. */
export async function runSyncCycle(account: AccountContext): Promise<void> {
  const hasPushed = await tryPushChanges(account);
  await pullChanges(account);
  const hasRecoveredTrips = await recoverRestoredTrips(account);
  if (hasPushed && !hasRecoveredTrips) return;

  await pushChanges(account);
  await pullChanges(account);
}
