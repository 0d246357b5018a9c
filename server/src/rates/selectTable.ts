import { type Day, shiftDay } from '@waypurse/core/calendar';
import { MAX_FALLBACK_DAYS, type RateProvider, type RateTable } from '@waypurse/core/wire/rates';

import { isClosingDay } from './bankCalendar';
import type { StoredRateDay } from './rateStore';
import type { PerEurRates } from '../db/schema';

export type TableSelection =
  | { status: 'found'; table: RateTable }
  | { status: 'not_found' }
  /** Whether the ECB published on `unknownDay` is not known, so falling back past it could be wrong. */
  | { status: 'unavailable'; unknownDay: Day; hasEarlierTable: boolean };

/** Lists the days whose table may answer for `day`, latest first. A future day counts as today. */
export function listCandidateDays(day: Day, today: Day): Day[] {
  return Array.from({ length: MAX_FALLBACK_DAYS + 1 }, (_, index) =>
    shiftDay(day < today ? day : today, -index),
  );
}

function mapProviders(rates: PerEurRates | null, provider: RateProvider): Record<string, RateProvider> {
  return Object.fromEntries(Object.keys(rates ?? {}).map((currency) => [currency, provider]));
}

/** Picks the table for `day` from `storedDays`, falling back only over days known to have no publication. */
export function selectTable(
  day: Day,
  today: Day,
  storedDays: Map<Day, StoredRateDay>,
  usesBdi: boolean,
): TableSelection {
  const candidateDays = listCandidateDays(day, today);
  let isFinal = day <= today;

  for (const candidateDay of candidateDays) {
    const stored = storedDays.get(candidateDay);
    const isClosed = stored ? stored.ecb === null : isClosingDay(candidateDay);
    if (isClosed) continue;

    const isPartial = usesBdi && !stored?.bdi;
    if (candidateDay === today && (!stored || isPartial)) {
      isFinal = false;
      continue;
    }
    if (!stored) {
      const hasEarlierTable = candidateDays.some((otherDay) => storedDays.get(otherDay)?.ecb);
      return { status: 'unavailable', unknownDay: candidateDay, hasEarlierTable };
    }
    const table: RateTable = {
      date: candidateDay,
      base: 'EUR',
      rates: { ...stored.bdi, ...stored.ecb },
      providers: { ...mapProviders(stored.bdi, 'bdi'), ...mapProviders(stored.ecb, 'ecb') },
      final: isFinal && !isPartial,
      partial: isPartial || undefined,
    };
    return { status: 'found', table };
  }
  return { status: 'not_found' };
}
