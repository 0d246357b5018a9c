import { type CurrencyMark, findCurrencyMarks } from './currencyMarks';
import { isTotalKind } from './labels';
import type { TextRow } from './rows';
import type { FieldReading } from './types';
import type { CurrencyCode } from '../money/currencies';

/** Resolves a shared sign that the trip's currency does not use. The first match wins. */
const SHARED_SIGN_DEFAULTS = ['USD', 'GBP', 'JPY', 'CNY', 'SEK', 'INR', 'KRW', 'CAD', 'AED'];

/** Signs whose other users are so rare that the default needs no check. */
const DOMINANT_SIGNS = ['£', '₩'];

function listMarks(row: TextRow): CurrencyMark[] {
  const acceptsWordLikeMarks = row.isSummary && isTotalKind(row.kind);
  return findCurrencyMarks(row.text).filter((mark) => acceptsWordLikeMarks || !mark.isWordLike);
}

function getLastNumberDigits(row: TextRow): string | undefined {
  return row.text
    .match(/\d[\d.,]*/g)
    ?.at(-1)
    ?.replace(/\D/g, '');
}

function selectCode(codes: CurrencyCode[], preferredCodes: string[]): CurrencyCode | undefined {
  return [...preferredCodes, ...SHARED_SIGN_DEFAULTS].find((code) => codes.includes(code)) ?? codes[0];
}

function resolveMarks(
  marks: CurrencyMark[],
  rows: readonly TextRow[],
  tripCurrency: CurrencyCode,
): FieldReading<CurrencyCode> {
  const codes = marks[0]?.codes.filter((code) => marks.every((mark) => mark.codes.includes(code))) ?? [
    tripCurrency,
  ];
  if (codes.includes(tripCurrency)) return { value: tripCurrency, isUncertain: false };
  if (codes.length === 0) {
    const conflictingCodes = [...new Set(marks.flatMap((mark) => mark.codes))];
    return { value: selectCode(conflictingCodes, [tripCurrency]) ?? tripCurrency, isUncertain: true };
  }
  // "$" beside the total is resolved by "All prices in CAD" elsewhere.
  const printedCodes = rows.flatMap(listMarks).map(({ text }) => text);
  return {
    value: selectCode(codes, printedCodes) ?? tripCurrency,
    isUncertain: codes.length > 1 && !marks.some(({ text }) => DOMINANT_SIGNS.includes(text)),
  };
}

/** Finds the currency from a symbol or ISO code, and falls back to `tripCurrency`. */
export function findCurrency(
  rows: readonly TextRow[],
  tripCurrency: CurrencyCode,
): FieldReading<CurrencyCode> {
  const numericRows = rows.filter((row) => /\d/.test(row.text));
  const totalRow = numericRows.find((row) => row.isSummary && isTotalKind(row.kind) && !row.hasCountKeyword);
  const totalDigits = totalRow && getLastNumberDigits(totalRow);
  const totalMarks = numericRows.filter((row) => getLastNumberDigits(row) === totalDigits).flatMap(listMarks);
  if (totalMarks.length > 0) return resolveMarks(totalMarks, rows, tripCurrency);

  // A mark beside another amount below the total belongs to a conversion.
  const rowsAboveTotal = numericRows.slice(0, totalRow && numericRows.indexOf(totalRow));
  const priceMarks = rowsAboveTotal.flatMap((row) =>
    listMarks(row).filter((mark) => /\d[.,]\d\d/.test(row.text) || /\W/.test(mark.text)),
  );
  const { value, isUncertain } = resolveMarks(priceMarks, rows, tripCurrency);
  return { value, isUncertain: isUncertain || (value !== tripCurrency && priceMarks.length === 1) };
}
