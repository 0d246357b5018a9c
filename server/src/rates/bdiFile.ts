import type { Day } from '@waypurse/core/calendar';
import Papa from 'papaparse';

import { perEurRatesSchema } from './rateFeeds';
import type { PerEurRates } from '../db/schema';

/** Parses Banca d'Italia's dailyRates CSV for `day`. */
export function parseBdiCsv(csv: string, day: Day): PerEurRates {
  // The comments after the data are the only sign that a reply was not cut at a line break.
  if (!/\n#/.test(csv)) throw new Error(`reply for ${day} lacks the closing comment lines`);

  const { data } = Papa.parse<Record<string, string>>(csv, {
    header: true,
    delimiter: ',',
    comments: '#',
    skipEmptyLines: 'greedy',
  });
  if (data.some((row) => row['Reference date (CET)'] !== day))
    throw new Error(`reply for ${day} has a row of another date`);

  const quotedRows = data.filter((row) => row.Rate !== 'N.A.' && row['ISO Code'] !== 'EUR');
  return perEurRatesSchema.parse(Object.fromEntries(quotedRows.map((row) => [row['ISO Code'], row.Rate])));
}
