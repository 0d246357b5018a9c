import { findCurrencyMarks, maskCurrencyMarks } from './currencyMarks';
import type { TextRow } from './rows';
import type { MinorUnits } from '../money/amount';
import { type CurrencyCode, getCurrency } from '../money/currencies';
import { parseAmount } from '../money/numberParser';

export interface PrintedAmount {
  value: MinorUnits;
  /** Whether a fraction, grouping or a currency mark sets it apart from a quantity or a code. */
  isFormatted: boolean;
  /** The offset of the amount, with its sign and currency mark, in the row's text. */
  start: number;
  /** The rest of the row, without currency marks. */
  suffix: string;
}

const MAX_PLAIN_DIGITS = 7;
const MAX_DIGITS = 12;

/** Dates, times, percentages, masked card numbers and hyphenated codes. */
const NON_AMOUNT =
  /\d{1,4}([./-])\d{1,2}\1\d{2,4}|\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?![.,]?\d)|:\d\d:\d\d\.\d+|(?:\d{1,3}[.,] ?)?\d{1,3} ?%|[*xX]{3} ?\d{4}\b|\d{2,8}(?:-\d{2,8}){1,4}(?![.,]?\d)/g;

/** A number with its sign and currency mark, in text where each character of a mark is "¤". */
const NUMBER =
  /([-(▲△]?(?:¤+[.:]?\s?)?-?)(\d+(?:[.,'_]{1,2}\d+)*)([.,]-+)?( ?¤+(?!\s?\d)|\t¤+$)?(-(?!\S)|\))?/g;

/** Replaces the spaces inside a number with "_". The length of the text is unchanged. */
function joinSpacedDigits(cell: string, acceptsSpaceGrouping: boolean): string {
  const joined = cell
    .replace(/(\d[.,]) (?=\d{2,3}(?![.,]?\d))/g, '$1_')
    .replace(/(\d) (?=[.,]\d{2,3}\b)/g, '$1_');
  // "Pizza 2 150,00" holds a quantity and a price, whereas "2 150,00" in a column of its own is one number.
  if (!acceptsSpaceGrouping && /[a-z]{2}/i.test(cell)) return joined;
  return joined.replace(/(?<![\w.,])[1-9]\d{0,2}(?: \d{3}){1,3}(?!\d|[.,]\d{3})/g, (number) =>
    number.replace(/ /g, '_'),
  );
}

function parseMagnitude(number: string, currency: CurrencyCode): MinorUnits | null {
  // OCR confuses points with commas, so the digit count of the last group decides which mark it follows.
  const fractionPattern =
    getCurrency(currency).decimals === 3 ? /^(.*)[.,](\d{1,3})$/ : /^(.*)[.,](\d{1,2})$/;
  const [, integer = number, fraction = '0'] = fractionPattern.exec(number) ?? [];
  if (/^0\d/.test(integer) || number.replace(/\D/g, '').length > MAX_DIGITS) return null;
  if (/^\d+$/.test(integer) && integer.length > MAX_PLAIN_DIGITS) return null;
  const parsed = parseAmount(`${integer.replace(/\D+/g, ',')}.${fraction}`, currency, '.');
  return parsed.ok ? parsed.value : null;
}

/** Finds the numbers in `row` that can be amounts of `currency`, from left to right. */
export function findAmounts(row: TextRow, currency: CurrencyCode): PrintedAmount[] {
  const text = maskCurrencyMarks(row.text)
    .replace(NON_AMOUNT, (match) => ' '.repeat(match.length))
    .split('\t')
    .map((cell) => joinSpacedDigits(cell, row.isSummary || getCurrency(currency).hasWholePrices))
    .join('\t');

  return [...text.matchAll(NUMBER)].flatMap((match) => {
    const [printed, prefix = '', digits = '', dashFraction, , closing] = match;
    const [start, end] = [match.index, match.index + printed.length];
    const magnitude = parseMagnitude(digits.replace(/_/g, ''), currency);
    const marks = findCurrencyMarks(row.text.slice(start, end));
    const hasCurrencyMark = marks.some(({ codes }) => codes.includes(currency));
    const isInOtherCurrency = !hasCurrencyMark && marks.some((mark) => !mark.isWordLike);
    if (magnitude === null || isInOtherCurrency) return [];

    const isLeaderDash = text[start - 1] === '-';
    // A trailing dash is a minus after cents, but "¥1,200-" only closes the number.
    const hasTrailingMinus = closing === '-' && row.kind === null && /\D\d\d$/.test(digits);
    const isNegative = (/[-▲△]/.test(prefix) && !isLeaderDash) || hasTrailingMinus;
    // One decimal makes a price in the last column, and a size elsewhere, as in "Cola 0,5".
    const isLastColumn = text[start - 1] === '\t' && end === text.length;
    const hasSeparator = (isLastColumn ? /\D\d{1,3}$/ : /\D\d{2,3}$/).test(digits);
    return {
      value: isNegative ? 0 - magnitude : magnitude,
      isFormatted: hasSeparator || hasCurrencyMark || dashFraction !== undefined,
      start,
      suffix: text.slice(end),
    };
  });
}
