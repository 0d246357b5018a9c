import { createGuestContent } from '@waypurse/core/wire/participantRow';
import { and, eq, ne } from 'drizzle-orm';

import { displacedRows, memberships } from '../db/schema';
import type { LockedTrip } from '../sync/lockedTrip';

function transferOwnership(trip: LockedTrip, successorUserId: string, now: Date): void {
  const tripRow = trip.getRow('trips', trip.id);
  const successor = trip.findMember(successorUserId);
  if (!tripRow || !successor) throw new Error(`trip ${trip.id} has no row for its member ${successorUserId}`);
  trip.putParticipant(successor.row_id, { ...successor.data, role: 'owner' }, now);
  // The edit id stays, so that a queued edit of the trip does not count as a race.
  trip.putRow({
    ...tripRow,
    data: { ...tripRow.data, owner_id: successorUserId, owner_participant_id: successor.row_id },
  });
}

/**
 * Turns the user's participant into a guest with the same id. An owner hands the trip to the longest-standing
 * member, and a trip with no account holder left is erased.
 */
export async function leaveTrip(trip: LockedTrip, userId: string, now: Date): Promise<void> {
  const { transaction } = trip;
  const participant = trip.findMember(userId);
  if (!participant) return;

  const isActiveInTrip = and(eq(memberships.tripId, trip.id), eq(memberships.active, true));
  const [successor] = await transaction
    .select()
    .from(memberships)
    .where(and(isActiveInTrip, ne(memberships.userId, userId)))
    .orderBy(memberships.id)
    .limit(1);
  if (!successor) return trip.erase();

  await transaction
    .update(memberships)
    .set({ active: false })
    .where(and(isActiveInTrip, eq(memberships.userId, userId)));
  await transaction
    .delete(displacedRows)
    .where(and(eq(displacedRows.tripId, trip.id), eq(displacedRows.userId, userId)));
  trip.putParticipant(participant.row_id, createGuestContent(participant.data.display_name ?? '', true), now);
  if (participant.data.role === 'owner') transferOwnership(trip, successor.userId, now);
}
