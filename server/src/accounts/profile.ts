import type { AccountPatch } from '@waypurse/core/wire/accounts';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { deleteCodesForEmail } from './codes';
import { lockUser, updateUser, type UserRecord } from './users';
import { runTransaction } from '../db/connection';
import { users } from '../db/schema';
import { leaveTrip } from '../sharing/departures';
import { listActiveTripIds } from '../sharing/memberships';
import { withLockedTrip } from '../sync/lockedTrip';

/** Applies `patch` and copies a new name to the user's participant in each trip. */
export async function updateProfile(
  context: ServerContext,
  userId: string,
  patch: AccountPatch,
): Promise<UserRecord> {
  const { database } = context;
  const user = await updateUser(database, userId, {
    displayName: patch.display_name,
    homeCurrency: patch.home_currency,
  });
  if (patch.display_name === undefined) return user;

  for (const tripId of await listActiveTripIds(database, userId)) {
    await withLockedTrip(database, tripId, async (trip) => {
      const participant = trip.findMember(userId);
      if (participant && participant.data.display_name !== user.displayName) {
        trip.putParticipant(
          participant.row_id,
          { ...participant.data, display_name: user.displayName },
          context.getNow(),
        );
      }
    });
  }
  return user;
}

/** Leaves every trip, then erases the account. It repeats if a trip was joined in between. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const { database } = context;
  const remainingTripIds = await runTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, userId);
    const tripIds = await listActiveTripIds(transaction, userId);
    if (tripIds.length === 0) {
      await deleteCodesForEmail(transaction, user.email);
      await transaction.delete(users).where(eq(users.id, userId));
    }
    return tripIds;
  });
  if (remainingTripIds.length === 0) return;

  for (const tripId of remainingTripIds) {
    await withLockedTrip(database, tripId, (trip) => leaveTrip(trip, userId, context.getNow()));
  }
  await deleteAccount(context, userId);
}
