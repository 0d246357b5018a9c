import { z } from 'zod';

import { idSchema } from './primitives';

/** A personal ID as typed. A malformed one is answered like an unknown one. */
export const typedShareIdSchema = z.string().min(1).max(40);

export const travellerResponseSchema = z.object({ display_name: z.string() });

export const addMemberRequestSchema = z.object({
  share_id: typedShareIdSchema,
  participant_id: idSchema.nullish().describe('A guest whose history the new member takes over'),
});
export type AddMemberRequest = z.infer<typeof addMemberRequestSchema>;

export const memberResponseSchema = z.object({
  id: idSchema,
  trip_id: idSchema,
  user_id: idSchema,
  display_name: z.string(),
  guest_name: z.null(),
  role: z.literal('member'),
});
export type MemberResponse = z.infer<typeof memberResponseSchema>;
