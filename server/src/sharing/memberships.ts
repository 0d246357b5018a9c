import { LIMITS } from '@waypurse/core/limits';
import { createMemberContent } from '@waypurse/core/wire/participantRow';
import { and, eq } from 'drizzle-orm';

import { lockUser } from '../accounts/users';
import type { Queryable } from '../db/connection';
import { memberships } from '../db/schema';
import type { LockedTrip } from '../sync/lockedTrip';

interface NewMember {
  userId: string;
  participantId: string;
  role: 'owner' | 'member';
}

export const TRIP_LIMIT_MESSAGE = `an account can be in at most ${LIMITS.tripsPerAccount} trips`;
export const PARTICIPANT_LIMIT_MESSAGE = `a trip can have at most ${LIMITS.participantsPerTrip} participants`;

export async function listActiveTripIds(database: Queryable, userId: string): Promise<string[]> {
  const rows = await database
    .select({ tripId: memberships.tripId })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), eq(memberships.active, true)));
  return rows.map((row) => row.tripId);
}

/** Gives the user access and writes their participant. Returns false when they are at the trip limit. */
export async function startMembership(
  trip: LockedTrip,
  { userId, participantId, role }: NewMember,
  now: Date,
): Promise<boolean> {
  const user = await lockUser(trip.transaction, userId);
  const tripIds = await listActiveTripIds(trip.transaction, userId);
  if (tripIds.length >= LIMITS.tripsPerAccount) return false;

  await trip.transaction.insert(memberships).values({ tripId: trip.id, userId, participantId });
  trip.putParticipant(participantId, createMemberContent(userId, user.displayName, role), now);
  return true;
}
