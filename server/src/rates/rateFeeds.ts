import type { Day } from '@waypurse/core/calendar';
import { z } from 'zod';

import type { PerEurRates } from '../db/schema';

export interface PublishedRates {
  day: Day;
  rates: PerEurRates;
}

/** The ECB's three files: the latest day, the last 90 days, and everything since 1999. */
export type EcbRange = 'latest' | 'recent' | 'history';

/** The sources of reference rates. A method rejects when its reply is missing or malformed. */
export interface RateFeeds {
  fetchEcbRates(range: EcbRange, signal: AbortSignal): Promise<PublishedRates[]>;
  /** Absent when Banca d'Italia is left out. */
  fetchBdiRates?: (day: Day, signal: AbortSignal) => Promise<PerEurRates>;
}

const rateTextSchema = z
  .string()
  .regex(/^\d+(\.\d+)?$/)
  .transform(Number)
  .pipe(z.number().positive());

/** Validates a bank's rates as text, by currency code. One bad rate fails the whole reply. */
export const perEurRatesSchema = z
  .record(z.string().regex(/^[A-Z]{3}$/), rateTextSchema)
  .refine((rates) => Object.keys(rates).length > 0, 'must hold at least one rate');
