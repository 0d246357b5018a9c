import { randomUUID } from 'node:crypto';

import { LIMITS } from '@waypurse/core/limits';
import type { AddMemberRequest, MemberResponse } from '@waypurse/core/wire/sharing';

import type { ServerContext } from '../context';
import { leaveTrip } from './departures';
import { PARTICIPANT_LIMIT_MESSAGE, startMembership, TRIP_LIMIT_MESSAGE } from './memberships';
import { createUnknownTravellerError, lookUpTraveller } from './travellerLookup';
import { DeletedUserError } from '../accounts/users';
import { ApiError } from '../http/apiError';
import { type LockedTrip, withLockedTrip } from '../sync/lockedTrip';
import type { StoredRow } from '../sync/storedRow';

/** A trip that the caller is not in is answered like one that does not exist. */
function requireMember(trip: LockedTrip, userId: string): StoredRow<'participants'> {
  const participant = trip.findMember(userId);
  if (!participant) throw new ApiError(404, 'trip_not_found', 'the caller is in no trip with this id');
  return participant;
}

function requireParticipant(trip: LockedTrip, participantId: string): StoredRow<'participants'> {
  const participant = trip.getRow('participants', participantId);
  if (!participant || participant.data.deleted)
    throw new ApiError(404, 'participant_not_found', 'participant_id is not in this trip');
  return participant;
}

export async function addMember(
  context: ServerContext,
  callerId: string,
  tripId: string,
  request: AddMemberRequest,
): Promise<MemberResponse> {
  const traveller = await lookUpTraveller(context, callerId, request.share_id);

  return withLockedTrip(context.database, tripId, async (trip) => {
    requireMember(trip, callerId);
    if (traveller.id === callerId) throw new ApiError(409, 'own_share_id', "share_id is the caller's own");
    if (trip.findMember(traveller.id))
      throw new ApiError(409, 'already_member', 'the traveller is already in this trip');

    const guestId = request.participant_id;
    if (guestId && requireParticipant(trip, guestId).data.role !== 'guest') {
      throw new ApiError(409, 'not_guest', 'participant_id must name a guest');
    }
    if (!guestId && trip.listRows('participants').length >= LIMITS.participantsPerTrip) {
      throw new ApiError(409, 'participant_limit', PARTICIPANT_LIMIT_MESSAGE);
    }

    const participantId = guestId ?? randomUUID();
    const hasJoined = await startMembership(
      trip,
      { userId: traveller.id, participantId, role: 'member' },
      context.getNow(),
    ).catch((error: unknown) => {
      // The deleted user is the traveller, and a 401 would sign the caller out.
      throw error instanceof DeletedUserError ? createUnknownTravellerError() : error;
    });
    if (!hasJoined) throw new ApiError(409, 'trip_limit', TRIP_LIMIT_MESSAGE);
    return {
      id: participantId,
      trip_id: tripId,
      user_id: traveller.id,
      display_name: traveller.displayName,
      guest_name: null,
      role: 'member',
    };
  });
}

/** The owner removes a member, or a member removes themselves. */
export function removeMember(
  context: ServerContext,
  callerId: string,
  tripId: string,
  participantId: string,
): Promise<void> {
  return withLockedTrip(context.database, tripId, async (trip) => {
    const caller = requireMember(trip, callerId);
    if (caller.row_id !== participantId && caller.data.role !== 'owner') {
      throw new ApiError(403, 'not_owner', 'only the owner can remove another member');
    }
    const { user_id: userId } = requireParticipant(trip, participantId).data;
    if (userId === null)
      throw new ApiError(404, 'participant_not_found', 'participant_id names a guest, not a member');
    await leaveTrip(trip, userId, context.getNow());
  });
}
