import type { CodePurpose } from '@waypurse/core/sharing/links';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { consumeQuota } from './quotas';
import { generateCode, hashSecret } from './secrets';
import type { Queryable } from '../db/connection';
import { mailCodes } from '../db/schema';
import { ApiError } from '../http/apiError';

/** Identifies a code. `requestId` is the asking phone's secret, or the user's id for a verification. */
export interface CodeRequest {
  purpose: CodePurpose;
  requestId: string;
}

const CODE_LIFETIME_MS = 15 * 60_000;
const MAX_ATTEMPTS = 5;

export function createInvalidCodeError(): ApiError {
  return new ApiError(400, 'invalid_code', 'code is wrong, expired or already used');
}

function hashRequest({ purpose, requestId }: CodeRequest): string {
  return hashSecret(`${purpose}:${requestId}`);
}

function hashCode({ requestId }: CodeRequest, code: string): string {
  return hashSecret(`${requestId}:${code}`);
}

/** Stores a new code for `request`, replacing any earlier one, and returns it. */
export async function issueCode(
  context: ServerContext,
  request: CodeRequest,
  email: string,
): Promise<string> {
  const code = generateCode();
  const record = {
    requestHash: hashRequest(request),
    purpose: request.purpose,
    email,
    codeHash: hashCode(request, code),
    attemptCount: 0,
    expiresAt: new Date(context.getNow().getTime() + CODE_LIFETIME_MS),
  };
  await context.database
    .insert(mailCodes)
    .values(record)
    .onConflictDoUpdate({ target: mailCodes.requestHash, set: record });
  return code;
}

/** Consumes `code` and returns the e-mail address that it proves. */
export async function redeemCode(
  context: ServerContext,
  request: CodeRequest,
  code: string,
): Promise<string> {
  const matchesRequest = eq(mailCodes.requestHash, hashRequest(request));
  const [attempt] = await context.database
    .update(mailCodes)
    .set({ attemptCount: sql`${mailCodes.attemptCount} + 1` })
    .where(
      and(
        matchesRequest,
        gt(mailCodes.expiresAt, context.getNow()),
        lt(mailCodes.attemptCount, MAX_ATTEMPTS),
      ),
    )
    .returning();
  if (!attempt) throw createInvalidCodeError();

  const refundQuota = await consumeQuota(context, 'wrongCodes', attempt.email);
  const [redeemed] = await context.database
    .delete(mailCodes)
    .where(and(matchesRequest, eq(mailCodes.codeHash, hashCode(request, code))))
    .returning();
  if (!redeemed) throw createInvalidCodeError();
  await refundQuota();
  return redeemed.email;
}

export async function deleteCodesForEmail(database: Queryable, email: string): Promise<void> {
  await database.delete(mailCodes).where(eq(mailCodes.email, email));
}

export async function deleteExpiredCodes(database: Queryable, now: Date): Promise<void> {
  await database.delete(mailCodes).where(lte(mailCodes.expiresAt, now));
}
