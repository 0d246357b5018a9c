import { isExists } from 'date-fns/isExists';

import type { Day } from '../calendar';
import type { CurrencyCode } from '../money/currencies';
import { normalizeForSearch } from '../text';
import { VOCABULARIES } from './vocabulary/languages';

type FieldOrder = 'dmy' | 'mdy' | 'ymd';

interface DateForm {
  /** Captures the three fields. */
  pattern: RegExp;
  orders: FieldOrder[];
}

const MIN_YEAR = 2000;
const MAX_YEAR = 2059;
const REIWA_YEAR_OFFSET = 2018;

/** The offsets to the Gregorian year of the Buddhist (four or two digits) and Minguo calendars. */
const LOCAL_YEAR_OFFSETS: Record<CurrencyCode, number[]> = { THB: [-543, 1957], TWD: [1911] };

const MONTH_FIRST_CURRENCIES = ['USD', 'CAD', 'PHP'];
const YEAR_FIRST_CURRENCIES = ['JPY', 'CNY', 'KRW', 'TWD', 'HUF', 'SEK', 'MNT'];

/** A four-digit year needs no delimiter on its outer side, because OCR often joins a date to the time. */
const DATE_FORMS: readonly DateForm[] = [
  { pattern: /(\d{2,4}) ?[年년] ?(\d\d?) ?[月월] ?(\d\d?)/g, orders: ['ymd'] },
  { pattern: /(\d\d?) thang (\d\d?) nam (\d{4})/g, orders: ['dmy'] },
  { pattern: /(?<!\d)(20\d\d|1[01]\d) ?[./-] ?(\d\d?) ?[./-] ?(\d\d?)/g, orders: ['ymd'] },
  { pattern: /(\d\d?) ?[.,/-] ?(\d\d?) ?[.,/-] ?(2[05]\d\d)/g, orders: ['dmy', 'mdy'] },
  ...['/', '-', '\\.'].map((separator): DateForm => ({
    pattern: new RegExp(
      `(?<!\\d[./-]?)(\\d\\d?)${separator}(\\d\\d?)${separator}(\\d\\d)(?=\\d\\d?:|(?![./-]?\\d))`,
      'g',
    ),
    orders: ['dmy', 'mdy', 'ymd'],
  })),
  {
    pattern:
      /(?<!\d)(\d\d?)(?:st|nd|rd|th|er| de)?[ ./-]{0,2}([a-z]{3,12})(?: de)?[ .,/'-]{0,3}(20\d\d|\d\d(?![.,:]?\d))/g,
    orders: ['dmy'],
  },
  {
    pattern:
      /(?<![a-z])([a-z]{3,12})[ ./-]{0,2}(\d\d?)(?:st|nd|rd|th)?[ .,/'-]{1,3}(20\d\d|\d\d(?![.,:]\d))/g,
    orders: ['mdy'],
  },
  { pattern: /(?<!\d)(20\d\d)(\d\d)(\d\d) \d\d?:\d\d/g, orders: ['ymd'] },
  { pattern: /(?<!\d)(\d\d) ?(\d\d) ?(20\d\d) \d\d?:\d\d/g, orders: ['dmy', 'mdy'] },
];

const MONTH_NAMES = VOCABULARIES.flatMap(({ months }) =>
  (months?.split(', ') ?? []).flatMap((spellings, index) =>
    spellings.split('/').map((name) => ({ name: normalizeForSearch(name), month: index + 1 })),
  ),
);

function parseMonth(text: string): number | undefined {
  return /^\d/.test(text) ? Number(text) : MONTH_NAMES.find(({ name }) => name.startsWith(text))?.month;
}

function parseYear(text: string, currency: CurrencyCode): number | undefined {
  return [0, MIN_YEAR, ...(LOCAL_YEAR_OFFSETS[currency] ?? [])]
    .map((offset) => Number(text) + offset)
    .find((year) => year >= MIN_YEAR && year <= MAX_YEAR);
}

function parseDay(fields: string[], order: FieldOrder, currency: CurrencyCode): Day | null {
  const getField = (name: string): string => fields[order.indexOf(name)] ?? '';
  const year = parseYear(getField('y'), currency);
  const month = parseMonth(getField('m'));
  if (!year || !month || !isExists(year, month - 1, Number(getField('d')))) return null;
  return `${year}-${String(month).padStart(2, '0')}-${getField('d').padStart(2, '0')}`;
}

function getCustomaryOrder(currency: CurrencyCode): FieldOrder {
  if (MONTH_FIRST_CURRENCIES.includes(currency)) return 'mdy';
  return YEAR_FIRST_CURRENCIES.includes(currency) ? 'ymd' : 'dmy';
}

function normalizeDateText(text: string): string {
  return normalizeForSearch(text)
    .normalize('NFC')
    .replace(/\t/g, ' ')
    .replace(/0(?=[ck]t)|(?<=n)0(?=v)/g, 'o')
    .replace(/(?<=[\d./-])o(?=[\d./-])|\bo(?=\d[./-])/g, '0')
    .replace(/(?:令和 ?|\br)(\d\d?)(?= ?年|\.\d\d?\.)/g, (_, year) =>
      String(Number(year) + REIWA_YEAR_OFFSET),
    );
}

/** Returns the valid readings of each date in `text`. The one customary for `currency` comes first. */
export function findDateReadings(text: string, currency: CurrencyCode): Day[][] {
  const normalized = normalizeDateText(text);
  const customaryOrder = getCustomaryOrder(currency);
  return DATE_FORMS.flatMap(({ pattern, orders }) => {
    const rankedOrders = orders.includes(customaryOrder) ? [customaryOrder, ...orders] : orders;
    return [...normalized.matchAll(pattern)].map(([, ...fields]) => [
      ...new Set(rankedOrders.flatMap((order) => parseDay(fields, order, currency) ?? [])),
    ]);
  }).filter((readings) => readings.length > 0);
}
