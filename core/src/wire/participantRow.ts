import { z } from 'zod';

import { nameSchema } from './primitives';
import type { Participant } from '../ledger/types';

export const participantPayloadSchema = z.object({ guest_name: nameSchema });

export interface ParticipantContent {
  role: Participant['role'];
  /** Set for account holders, as is `display_name`. */
  user_id: string | null;
  display_name: string | null;
  /** Set for guests. */
  guest_name: string | null;
  former_member: boolean;
}

export function createGuestContent(name: string, isFormerMember = false): ParticipantContent {
  return {
    role: 'guest',
    user_id: null,
    display_name: null,
    guest_name: name,
    former_member: isFormerMember,
  };
}

export function createMemberContent(
  userId: string,
  name: string,
  role: 'owner' | 'member',
): ParticipantContent {
  return { role, user_id: userId, display_name: name, guest_name: null, former_member: false };
}

export function decodeParticipant(id: string, content: ParticipantContent): Participant {
  return {
    id,
    name: content.display_name ?? content.guest_name ?? '',
    role: content.role,
    userId: content.user_id,
    isFormerMember: content.former_member,
  };
}
