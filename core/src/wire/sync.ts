import { z } from 'zod';

import { LIMITS } from '../limits';
import { idSchema, instantSchema } from './primitives';
import { type RowData, TABLE_NAMES } from './rows';

export const entrySchema = z.object({
  id: idSchema,
  trip_id: idSchema,
  table: z.enum(TABLE_NAMES),
  row_id: idSchema,
  op: z.enum(['upsert', 'delete']),
  base_edit_id: idSchema.nullable().default(null),
  payload: z
    .looseObject({ updated_at: instantSchema })
    .describe("For an upsert, also the fields of the table's payload schema"),
});
export type Entry = z.infer<typeof entrySchema>;

export const pushRequestSchema = z.object({
  // Only the id is validated here, so that one malformed entry is rejected without failing the batch.
  entries: z
    .array(z.looseObject({ id: idSchema }).describe('See the Entry schema'))
    .max(LIMITS.entriesPerPush),
  epoch: z.string().max(40).optional().describe('The epoch of the last pull. An outdated one gets 409.'),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

/** The server validated `data` when it stored the row, so replies check only its envelope. */
const rowDataSchema = z.looseObject({ updated_at: z.string(), deleted: z.boolean() }) as unknown as z.ZodType<
  RowData,
  RowData
>;

const syncRowSchema = z.object({
  table: z.enum(TABLE_NAMES),
  trip_id: z.string(),
  row_id: z.string(),
  version: z.number(),
  edit_id: z.string(),
  edited_by: z.string().nullable().describe('The id of the user who made the edit'),
  data: rowDataSchema,
});
export type SyncRow = z.infer<typeof syncRowSchema>;

const entryResultSchema = z.object({
  id: z.string(),
  status: z.enum(['ok', 'conflict', 'rejected']),
  row: syncRowSchema.optional(),
  reason: z.string().optional().describe('A code for why the entry was rejected'),
  message: z.string().optional(),
});
export type EntryResult = z.infer<typeof entryResultSchema>;

export const pushResponseSchema = z.object({ results: z.array(entryResultSchema) });
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({ since: z.string().max(15_000).optional() });

export const pullResponseSchema = z.object({
  rows: z.array(syncRowSchema),
  displaced: z.array(syncRowSchema).describe("The caller's copies that a newer concurrent edit replaced"),
  resolved: z.array(z.string()).describe('The edit ids of displaced copies that no longer need a decision'),
  gone: z.array(z.string()).describe('The ids of trips that were deleted or that the caller is no longer in'),
  cursor: z.string(),
  has_more: z.boolean(),
  epoch: z.string().describe('Changes when the database is restored from a backup'),
  server_time: z.iso.datetime(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

export const resolveRequestSchema = z.object({ edit_ids: z.array(idSchema).max(LIMITS.entriesPerPush) });
