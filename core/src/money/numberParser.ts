import { LIMITS } from '../limits';
import { createFailure, createSuccess, type Result } from '../result';
import { normalizePriceNotation, stripAffixes } from './affixes';
import { countDecimals, type DecimalString, type MinorUnits, scaleDecimal } from './amount';
import { type CurrencyCode, getCurrency } from './currencies';
import { normalizeNumerals } from './digits';

export type DecimalMark = '.' | ',';

export type NumberError =
  'number_empty' | 'number_malformed' | 'number_negative' | 'number_too_precise' | 'number_too_large';

export interface NumberSyntax {
  /** The fraction digits the field accepts. Below three, "1,250" and "1.250" both mean 1250. */
  decimals: number;
  /** The device's decimal mark, which disambiguates "1,250" when `decimals` is three or more. */
  decimalMark: DecimalMark;
}

export const MAX_NUMBER_INPUT_LENGTH = 100;

/** Thousands grouping, or Indian lakh grouping, with one separator used throughout. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

function parseInteger(text: string): string | null {
  if (/^\d+$/.test(text)) return text.replace(/^0+(?=\d)/, '');
  return GROUPED_INTEGER.test(text) ? text.replace(/\D/g, '') : null;
}

export interface NumberDigits {
  integer: string;
  /** Null without a decimal mark; empty directly after one, as in "12.". */
  fraction: string | null;
}

/** Splits typed text into integer and fraction digits, or returns null when it is not a number. */
export function parseDigits(text: string, syntax: NumberSyntax): NumberDigits | null {
  const number = stripAffixes(normalizePriceNotation(normalizeNumerals(text).replace(/\s+/g, ' ')));
  if (number === null) return null;

  const [, beforeMark = '', mark = '', afterMark = ''] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  // "2,4000" is "2,400" with a digit added, not 2.40.
  const isOverlongGroup = mark !== syntax.decimalMark && afterMark.length > Math.max(syntax.decimals, 3);
  const canBeDecimalMark = mark !== '' && !beforeMark.includes(mark) && !isOverlongGroup;
  const prefersFraction = canBeDecimalMark && syntax.decimals >= 3 && mark === syntax.decimalMark;

  const wholeNumber = parseInteger(number);
  if (wholeNumber !== null && !prefersFraction) return { integer: wholeNumber, fraction: null };

  const integer = canBeDecimalMark ? parseInteger(beforeMark) : null;
  return integer === null ? null : { integer, fraction: afterMark };
}

export function hasLeadingMinus(text: string): boolean {
  return /^\D*-\D*\d/.test(normalizeNumerals(text));
}

/** Parses a typed or pasted non-negative number in any regional notation. */
export function parseNumber(text: string, syntax: NumberSyntax): Result<DecimalString, NumberError> {
  if (text.length > MAX_NUMBER_INPUT_LENGTH) return createFailure('number_too_large');
  if (text.trim() === '') return createFailure('number_empty');
  if (hasLeadingMinus(text)) return createFailure('number_negative');

  const digits = parseDigits(text, syntax);
  if (!digits) return createFailure('number_malformed');

  const fraction = digits.fraction?.replace(/0+$/, '');
  const decimal = fraction ? `${digits.integer}.${fraction}` : digits.integer;
  return countDecimals(decimal) > syntax.decimals
    ? createFailure('number_too_precise')
    : createSuccess(decimal);
}

/** Parses a number and scales it to an integer by `10^syntax.decimals`. */
export function parseScaledNumber(text: string, syntax: NumberSyntax): Result<number, NumberError> {
  const parsed = parseNumber(text, syntax);
  if (!parsed.ok) return parsed;
  const scaled = scaleDecimal(parsed.value, syntax.decimals);
  return scaled < LIMITS.minorUnits ? createSuccess(scaled) : createFailure('number_too_large');
}

export function parseAmount(
  text: string,
  currency: CurrencyCode,
  decimalMark: DecimalMark,
): Result<MinorUnits, NumberError> {
  return parseScaledNumber(text, { decimals: getCurrency(currency).decimals, decimalMark });
}

/** Parses an amount that may carry a leading minus sign, such as a discount on a receipt. */
export function parseSignedAmount(
  text: string,
  currency: CurrencyCode,
  decimalMark: DecimalMark,
): Result<MinorUnits, NumberError> {
  const parsed = parseAmount(text, currency, decimalMark);
  if (parsed.ok || parsed.error !== 'number_negative') return parsed;
  const magnitude = parseAmount(normalizeNumerals(text).replace('-', ''), currency, decimalMark);
  return magnitude.ok ? createSuccess(0 - magnitude.value) : magnitude;
}
