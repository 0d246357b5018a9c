import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
  resolveRequestSchema,
} from '@waypurse/core/wire/sync';

import { getBearerToken } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { resolveDisplacedRows } from './displacedRows';
import { createHeadsReader } from './heads';
import { pullChanges } from './pull';
import { pushEntries } from './push';
import type { Api } from '../http/types';

/** The pull authenticates within its own query, so it is registered outside the authenticated scope. */
export function registerPullRoute(api: Api, context: ServerContext): void {
  const readHeads = createHeadsReader(context.database);
  api.get(
    '/sync',
    {
      schema: {
        summary: 'Pull the rows changed since a cursor',
        querystring: pullQuerySchema,
        response: { 200: pullResponseSchema },
      },
    },
    ({ headers, query }, reply) => {
      reply.header('cache-control', 'no-store');
      return pullChanges(context, readHeads, getBearerToken(headers), query.since);
    },
  );
}

export function registerPushRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/sync',
    {
      schema: {
        summary: 'Push outbox entries',
        body: pushRequestSchema,
        response: { 200: pushResponseSchema },
      },
    },
    async ({ userId, body }) => ({
      results: await pushEntries(context, userId, body),
    }),
  );

  api.post(
    '/sync/resolved',
    {
      schema: { summary: 'Report displaced copies that the user has decided on', body: resolveRequestSchema },
    },
    async ({ userId, body }) => {
      await resolveDisplacedRows(context.database, userId, body.edit_ids);
      return {};
    },
  );
}
