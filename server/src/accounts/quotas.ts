import { and, eq, gt, lte, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { hashSecret } from './secrets';
import { type Queryable, runTransaction } from '../db/connection';
import { quotaEvents } from '../db/schema';
import { ApiError } from '../http/apiError';

const QUOTAS = {
  failedLogins: {
    maxCount: 10,
    windowMinutes: 15,
    errorCode: 'too_many_logins',
    description: 'failed logins',
  },
  wrongCodes: {
    maxCount: 20,
    windowMinutes: 24 * 60,
    errorCode: 'too_many_codes',
    description: 'wrong codes',
  },
  mails: { maxCount: 10, windowMinutes: 60, errorCode: 'too_many_mails', description: 'mails' },
  failedLookups: {
    maxCount: 20,
    windowMinutes: 60,
    errorCode: 'rate_limited',
    description: 'unknown personal IDs',
  },
} as const;

/**
 * Counts one action of `subject` across all server processes, or throws 429. An attempt is counted before it
 * is checked, so that parallel guesses cannot exceed the quota; call the returned function to refund a success.
 */
export async function consumeQuota(
  context: ServerContext,
  quotaName: keyof typeof QUOTAS,
  subject: string,
): Promise<() => Promise<void>> {
  const { maxCount, windowMinutes, errorCode, description } = QUOTAS[quotaName];
  const keyHash = hashSecret(`${quotaName}:${subject}`);
  const now = context.getNow();

  const [event] = await runTransaction(context.database, async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${keyHash}, 0))`);
    const usedCount = await transaction.$count(
      quotaEvents,
      and(eq(quotaEvents.keyHash, keyHash), gt(quotaEvents.expiresAt, now)),
    );
    if (usedCount >= maxCount) return [];
    const expiresAt = new Date(now.getTime() + windowMinutes * 60_000);
    return transaction.insert(quotaEvents).values({ keyHash, expiresAt }).returning();
  });
  if (!event)
    throw new ApiError(
      429,
      errorCode,
      `the limit of ${maxCount} ${description} in ${windowMinutes} minutes is reached`,
    );

  return async () => {
    await context.database.delete(quotaEvents).where(eq(quotaEvents.id, event.id));
  };
}

export async function deleteExpiredQuotaEvents(database: Queryable, now: Date): Promise<void> {
  await database.delete(quotaEvents).where(lte(quotaEvents.expiresAt, now));
}
