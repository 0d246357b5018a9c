import { parseShareId } from '@waypurse/core/sharing/shareId';
import { eq } from 'drizzle-orm';

import { consumeQuota } from '../accounts/quotas';
import { getUser, type UserRecord } from '../accounts/users';
import type { ServerContext } from '../context';
import { users } from '../db/schema';
import { ApiError } from '../http/apiError';

export function createUnknownTravellerError(): ApiError {
  return new ApiError(404, 'traveller_not_found', 'No traveller with this ID');
}

/** Finds the verified user with a typed personal ID, on behalf of a verified caller. */
export async function lookUpTraveller(
  context: ServerContext,
  callerId: string,
  typedShareId: string,
): Promise<UserRecord> {
  const caller = await getUser(context.database, callerId);
  if (!caller.emailVerified)
    throw new ApiError(403, 'caller_unverified', "the caller's e-mail address is not verified");

  const refundQuota = await consumeQuota(context, 'failedLookups', callerId);
  const shareId = parseShareId(typedShareId);
  const [traveller] = shareId
    ? await context.database.select().from(users).where(eq(users.shareId, shareId))
    : [];
  if (!traveller) throw createUnknownTravellerError();
  await refundQuota();

  if (!traveller.emailVerified)
    throw new ApiError(403, 'traveller_unverified', "the traveller's e-mail address is not verified");
  return traveller;
}
