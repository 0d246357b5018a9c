import type { Day } from '../calendar';
import { computeRate, type CurrencyPair } from './conversion';
import type { DecimalString } from '../money/amount';
import type { RateTable } from '../wire/rates';

export const RATE_SOURCES = ['live', 'manual', 'pending'] as const;
export type RateSource = (typeof RATE_SOURCES)[number];

/** The bank behind a reference rate, or the way a manual rate was entered. */
export const RATE_ORIGINS = ['ecb', 'bdi', 'typed', 'card', 'cash'] as const;
export type RateOrigin = (typeof RATE_ORIGINS)[number];

export interface ExpenseRate {
  source: RateSource;
  /** Null only while pending with no cached estimate. */
  value: DecimalString | null;
  /** The day of publication of a reference rate. */
  date: Day | null;
  origin: RateOrigin | null;
}

/** The inputs that select a reference rate. Changing any of them invalidates the rate. */
export interface RateKey extends CurrencyPair {
  spentOn: Day;
}

export interface KeyedRate extends RateKey {
  rate: ExpenseRate;
}

export const UNKNOWN_RATE: ExpenseRate = { source: 'pending', value: null, date: null, origin: null };

export function isSameRateKey(left: RateKey, right: RateKey): boolean {
  return (
    left.currency === right.currency &&
    left.homeCurrency === right.homeCurrency &&
    left.spentOn === right.spentOn
  );
}

/** Returns the rate before any lookup: live at 1 for the home currency, otherwise pending. */
export function createInitialRate(key: RateKey): ExpenseRate {
  return key.currency === key.homeCurrency
    ? { source: 'live', value: '1', date: key.spentOn, origin: null }
    : UNKNOWN_RATE;
}

export function createManualRate(
  value: DecimalString,
  origin: 'typed' | 'card' | 'cash',
  spentOn: Day,
): ExpenseRate {
  return { source: 'manual', value, date: spentOn, origin };
}

/** Returns the live rate for `pair`, or null when `table` lacks either currency. */
export function findReferenceRate(table: RateTable, pair: CurrencyPair): ExpenseRate | null {
  const [localPerEur, homePerEur] = [pair.currency, pair.homeCurrency].map((code) =>
    code === table.base ? 1 : table.rates[code],
  );
  if (localPerEur === undefined || homePerEur === undefined) return null;
  const usesBdi = table.providers[pair.currency] === 'bdi' || table.providers[pair.homeCurrency] === 'bdi';
  return {
    source: 'live',
    value: computeRate(homePerEur, localPerEur),
    date: table.date,
    origin: usesBdi ? 'bdi' : 'ecb',
  };
}

/** Applies a lookup's reply only if `current` is still pending for the key that was looked up. */
export function applyRateLookup(current: KeyedRate, lookup: KeyedRate): ExpenseRate {
  const applies =
    current.rate.source === 'pending' && isSameRateKey(current, lookup) && lookup.rate.value !== null;
  return applies ? lookup.rate : current.rate;
}

/** A stored live rate survives any edit that keeps the key and does not set a manual rate. */
export function preserveFrozenRate(stored: KeyedRate, edited: KeyedRate): ExpenseRate {
  const isFrozen =
    stored.rate.source === 'live' && edited.rate.source !== 'manual' && isSameRateKey(stored, edited);
  return isFrozen ? stored.rate : edited.rate;
}
