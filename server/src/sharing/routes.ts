import { idSchema } from '@waypurse/core/wire/primitives';
import {
  addMemberRequestSchema,
  memberResponseSchema,
  travellerResponseSchema,
  typedShareIdSchema,
} from '@waypurse/core/wire/sharing';
import { z } from 'zod';

import type { ServerContext } from '../context';
import { addMember, removeMember } from './members';
import { lookUpTraveller } from './travellerLookup';
import type { Api } from '../http/types';

export function registerSharingRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/users/by-share-id/:id',
    {
      schema: {
        summary: 'Look up a personal ID',
        params: z.object({ id: typedShareIdSchema }),
        response: { 200: travellerResponseSchema },
      },
    },
    async ({ userId, params }) => {
      const traveller = await lookUpTraveller(context, userId, params.id);
      return { display_name: traveller.displayName };
    },
  );

  api.post(
    '/trips/:id/members',
    {
      schema: {
        summary: 'Add an account holder to a trip',
        params: z.object({ id: idSchema }),
        body: addMemberRequestSchema,
        response: { 200: memberResponseSchema },
      },
    },
    ({ userId, params, body }) => addMember(context, userId, params.id, body),
  );

  api.delete(
    '/trips/:id/members/:participant_id',
    {
      schema: {
        summary: 'Remove a member, or leave a trip',
        params: z.object({ id: idSchema, participant_id: idSchema }),
      },
    },
    async ({ userId, params }) => {
      await removeMember(context, userId, params.id, params.participant_id);
      return {};
    },
  );
}
