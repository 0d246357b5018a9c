import swagger from '@fastify/swagger';
import { errorSchema } from '@waypurse/core/wire/primitives';
import { PAYLOAD_SCHEMAS } from '@waypurse/core/wire/rows';
import { entrySchema } from '@waypurse/core/wire/sync';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Api } from './types';

/** Schemas that are validated inside a push, entry by entry, and so appear on no route. */
const COMPONENT_SCHEMAS = {
  Entry: entrySchema,
  TripPayload: PAYLOAD_SCHEMAS.trips,
  ParticipantPayload: PAYLOAD_SCHEMAS.participants,
  CategoryPayload: PAYLOAD_SCHEMAS.categories,
  ExpensePayload: PAYLOAD_SCHEMAS.expenses,
  SettlementPayload: PAYLOAD_SCHEMAS.settlements,
  Error: errorSchema,
};

export async function registerOpenApi(api: Api, publicUrl: string): Promise<void> {
  const schemas = Object.entries(COMPONENT_SCHEMAS).map(([name, schema]) => [
    name,
    z.toJSONSchema(schema, { io: 'input' }),
  ]);
  await api.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Waypurse API',
        version: '1.0.0',
        description: 'Every 4xx and 5xx reply has the Error schema.',
      },
      servers: [{ url: publicUrl }],
      security: [{ session: [] }],
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
        schemas: Object.fromEntries(schemas),
      },
    },
  });
  api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger());
}
