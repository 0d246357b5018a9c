import { LIMITS } from '../limits';
import { type CurrencyCode, getCurrency } from './currencies';

/** An integer count of a currency's smallest unit: cents for EUR, yen for JPY, fils for JOD. */
export type MinorUnits = number;

/** A plain decimal number with a point and no grouping, such as "1250.50". */
export type DecimalString = string;

/** Returns `decimal × 10^decimals`. Exact when the result is an integer below `LIMITS.minorUnits`. */
export function scaleDecimal(decimal: DecimalString, decimals: number): number {
  return Math.round(Number(decimal) * 10 ** decimals);
}

/** The inverse of `scaleDecimal`. The result has exactly `decimals` fraction digits. */
export function unscaleDecimal(integer: number, decimals: number): DecimalString {
  if (decimals === 0) return String(integer);
  const digits = String(Math.abs(integer)).padStart(decimals + 1, '0');
  return `${integer < 0 ? '-' : ''}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

export function toMinorUnits(decimal: DecimalString, currency: CurrencyCode): MinorUnits {
  return scaleDecimal(decimal, getCurrency(currency).decimals);
}

export function toDecimalString(amount: MinorUnits, currency: CurrencyCode): DecimalString {
  return unscaleDecimal(amount, getCurrency(currency).decimals);
}

/** Counts fraction digits, ignoring trailing zeros. */
export function countDecimals(decimal: DecimalString): number {
  return (decimal.split('.')[1] ?? '').replace(/0+$/, '').length;
}

/** Returns `dividend ÷ divisor` for non-negative integers, rounded half up. */
export function divideHalfUp(dividend: bigint, divisor: bigint): number {
  return Number((2n * dividend + divisor) / (2n * divisor));
}

/** Returns `amount × multiplier ÷ divisor` for non-negative integers, rounded half up once. */
export function multiplyAndDivide(amount: MinorUnits, multiplier: number, divisor: number): MinorUnits {
  return divideHalfUp(BigInt(amount) * BigInt(multiplier), BigInt(divisor));
}

/** Divides `amount` into parts that sum to it exactly. Earlier parts take the remainder. */
export function divideEvenly(amount: MinorUnits, partCount: number): MinorUnits[] {
  const remainder = amount % partCount;
  const part = (amount - remainder) / partCount;
  return Array.from({ length: partCount }, (_, index) => (index < remainder ? part + 1 : part));
}

export function getMaxExpenseAmount(currency: CurrencyCode): MinorUnits {
  return LIMITS.expenseAmount * 10 ** getCurrency(currency).decimals - 1;
}

/** Returns the fewest equal parts that keep each part of `amount` within the expense limit. */
export function countRequiredParts(amount: MinorUnits, currency: CurrencyCode): number {
  return Math.ceil(amount / getMaxExpenseAmount(currency));
}
