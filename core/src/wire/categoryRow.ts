import { z } from 'zod';

import type { CustomCategory } from '../ledger/types';
import { LIMITS } from '../limits';
import { colorSchema, createTextSchema } from './primitives';

export const categoryPayloadSchema = z.object({
  label: createTextSchema(LIMITS.categoryLabelLength).min(1, 'must not be empty'),
  icon: z
    .string()
    .regex(/^[a-z-]{1,40}$/, 'must be an icon name')
    .default('pricetag'),
  color: colorSchema.default('#52524F'),
});

export type CategoryContent = z.infer<typeof categoryPayloadSchema>;

export function decodeCategory(id: string, { label, icon, color }: CategoryContent): CustomCategory {
  return { id, label, icon, color };
}
