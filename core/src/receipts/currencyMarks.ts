import { groupBy } from '../collections';
import { CURRENCIES, type CurrencyCode } from '../money/currencies';

/** Marks that tills print besides the code and symbols in the currency table. */
const PRINTED_MARKS: Record<CurrencyCode, string[]> = {
  AED: ['Dh', 'Dhs'],
  BGN: ['лв'],
  CAD: ['C$'],
  CHF: ['Fr', 'SFr'],
  CNY: ['元', 'RMB'],
  CZK: ['Kc'],
  DKK: ['kr', 'Kr'],
  EUR: ['Euro', 'Euros', 'Eur', 'euro', 'euros'],
  HUF: ['Ft'],
  IDR: ['Rp'],
  INR: ['Rs'],
  ISK: ['kr', 'Kr'],
  JPY: ['円'],
  KRW: ['원'],
  LKR: ['Rs'],
  MAD: ['Dh', 'Dhs'],
  MUR: ['Rs'],
  MYR: ['RM'],
  NOK: ['kr', 'Kr'],
  NPR: ['Rs'],
  PEN: ['S/'],
  PKR: ['Rs'],
  PLN: ['zl'],
  RUB: ['руб'],
  SEK: ['kr', 'Kr'],
  SGD: ['S$'],
  THB: ['Baht', 'บาท'],
  TRY: ['TL'],
  TWD: ['元'],
  UAH: ['грн'],
  USD: ['US$'],
  VND: ['đ', 'VNĐ'],
};

/** Symbols such as R and KM, which are more often tax codes or units. `PRINTED_MARKS` lists the exceptions. */
const SHORT_LATIN_SYMBOL = /^[a-z]{1,2}$/i;

/** Marks that are also words or units in item names, as in "HAIR GEL 4.50". */
const WORD_LIKE_MARK =
  /^(?:DH|FR|FT|KC|RS|TL|LEI|EURO|ALL|AMD|BAM|BOB|COP|CUP|DOP|GEL|KGS|MAD|MOP|PEN|RON|RUB|SOS|TOP|TRY)$/i;

export interface CurrencyMark {
  text: string;
  /** Every currency that uses the mark. */
  codes: CurrencyCode[];
  isWordLike: boolean;
}

const entriesByMark = groupBy(
  CURRENCIES.flatMap(({ code, symbol, localSymbol }) => {
    const symbols = [symbol, localSymbol].filter((mark) => !SHORT_LATIN_SYMBOL.test(mark));
    const marks = [code, ...symbols, ...(PRINTED_MARKS[code] ?? [])];
    return [...new Set(marks.flatMap((mark) => [mark, mark.toUpperCase()]))].map((mark) => ({ mark, code }));
  }),
  ({ mark }) => mark,
);

const LETTER = /[A-Za-zÀ-žА-я]/;

function buildMarkPattern(mark: string): string {
  const start = LETTER.test(mark.slice(0, 1)) ? `(?<!${LETTER.source})` : '';
  const end = LETTER.test(mark.slice(-1)) || mark.endsWith('/') ? `(?!${LETTER.source})` : '';
  return start + mark.replace(/[$.]/g, '\\$&') + end;
}

const MARK_PATTERN = new RegExp(
  [...entriesByMark.keys()]
    .sort((left, right) => right.length - left.length)
    .map(buildMarkPattern)
    .join('|'),
  'g',
);

export function findCurrencyMarks(text: string): CurrencyMark[] {
  return (text.match(MARK_PATTERN) ?? []).map((mark) => ({
    text: mark,
    isWordLike: WORD_LIKE_MARK.test(mark),
    codes: (entriesByMark.get(mark) ?? []).map(({ code }) => code),
  }));
}

/** Replaces each character of a currency mark with "¤", so that offsets into `text` stay valid. */
export function maskCurrencyMarks(text: string): string {
  return text.replace(MARK_PATTERN, (mark) => '¤'.repeat(mark.length));
}
