import { z } from 'zod';

import { daySchema } from './primitives';

/** How many days before the requested one a table may have been published. */
export const MAX_FALLBACK_DAYS = 7;

export const rateProviderSchema = z.enum(['ecb', 'bdi']);
export type RateProvider = z.infer<typeof rateProviderSchema>;

export const ratesQuerySchema = z.object({ date: daySchema });

export const rateTableSchema = z.object({
  date: daySchema.describe('The day of publication'),
  base: z.literal('EUR'),
  rates: z.record(z.string(), z.number().positive()).describe('Units per 1 EUR'),
  providers: z.record(z.string(), rateProviderSchema).describe('The bank that published each rate'),
  final: z.boolean().describe('Whether the reply for the requested day can no longer change'),
  partial: z.boolean().optional().describe("Set when Banca d'Italia's rates are still missing"),
});
export type RateTable = z.infer<typeof rateTableSchema>;
