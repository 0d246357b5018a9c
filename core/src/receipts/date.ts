import { clampDay, type Day, type DayRange, isNearTrip } from '../calendar';
import { findDateReadings } from './dateForms';
import { scoreEvidence } from './evidence';
import type { TextRow } from './rows';
import { createTermMatcher, splitIntoWords } from './terms';
import type { FieldReading } from './types';
import type { CurrencyCode } from '../money/currencies';

/** The weight of each observation for or against a reading being the purchase date. */
const WEIGHTS = {
  isInsideTrip: 8,
  isNearTrip: 8,
  isCustomaryReading: 3,
  isUnambiguous: 0.5,
  hasTime: 2,
  hasDateKeyword: 1.5,
  hasFullYear: 1,
  isExpiry: -12,
};

interface Candidate {
  day: Day;
  evidence: Record<keyof typeof WEIGHTS, boolean>;
}

const MAX_DATES_PER_ROW = 2;

const matchDateTerms = createTermMatcher(['date', 'expiry'], 5);

function listCandidates({ text }: TextRow, currency: CurrencyCode, trip: DayRange | null): Candidate[] {
  return findDateReadings(text, currency)
    .slice(0, MAX_DATES_PER_ROW)
    .flatMap((readings) => {
      const kinds = matchDateTerms(splitIntoWords(text)).map(({ kind }) => kind);
      return readings.map((day, index) => ({
        day,
        evidence: {
          isInsideTrip: trip !== null && clampDay(day, trip) === day,
          isNearTrip: trip !== null && isNearTrip(day, trip),
          isCustomaryReading: index === 0,
          isUnambiguous: readings.length === 1,
          hasTime: /\d:\d\d/.test(text),
          hasDateKeyword: kinds.includes('date'),
          hasFullYear: text.includes(day.slice(0, 4)),
          isExpiry: kinds.includes('expiry'),
        },
      }));
    });
}

function isUncertain(
  { day, evidence }: Candidate,
  candidates: readonly Candidate[],
  trip: DayRange | null,
): boolean {
  if (evidence.isExpiry || (trip !== null && !evidence.isNearTrip)) return true;
  return candidates.some(
    (other) =>
      other.day !== day &&
      !other.evidence.isExpiry &&
      other.evidence.isInsideTrip === evidence.isInsideTrip &&
      other.evidence.isNearTrip === evidence.isNearTrip,
  );
}

/** Finds the purchase date. It is uncertain when far from `trip`, or when another reading fits `trip` as well. */
export function findDate(
  rows: readonly TextRow[],
  currency: CurrencyCode,
  trip: DayRange | null,
): FieldReading<Day | null> {
  const candidates = rows
    .flatMap((row) => listCandidates(row, currency, trip))
    .map((candidate) => ({ ...candidate, score: scoreEvidence(candidate.evidence, WEIGHTS) }))
    .sort((left, right) => right.score - left.score);
  const [best] = candidates;
  return best
    ? { value: best.day, isUncertain: isUncertain(best, candidates, trip) }
    : { value: null, isUncertain: true };
}
