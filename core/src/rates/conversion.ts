import Big from 'big.js';

import { LIMITS } from '../limits';
import { type DecimalString, type MinorUnits, toDecimalString } from '../money/amount';
import { type CurrencyCode, getCurrency } from '../money/currencies';

/** A rate converts `currency` to `homeCurrency`: home units per one local unit. */
export interface CurrencyPair {
  currency: CurrencyCode;
  homeCurrency: CurrencyCode;
}

/** A rate as people say it: 1 `unitCurrency` = `value` `valueCurrency`. */
export interface RateQuote {
  unitCurrency: CurrencyCode;
  valueCurrency: CurrencyCode;
  value: DecimalString;
}

export const MAX_RATE_DECIMALS = 24;
const RATE_DIGITS = 8;
const SUSPICIOUS_RATE_RATIO = 1.25;

/** A constructor with its own division precision, so that the default one is unaffected. */
const PreciseDecimal = Big();
PreciseDecimal.DP = 40;

/** Rounds to `digits` decimals, or to `digits` significant digits where that is finer. */
function roundRate(rate: Big, digits = RATE_DIGITS): DecimalString {
  const rounded = rate.lt(0.1) ? rate.prec(digits, Big.roundHalfUp) : rate.round(digits, Big.roundHalfUp);
  return rounded.round(MAX_RATE_DECIMALS).toFixed();
}

/** Returns `homeValue ÷ localValue` at storage precision. */
export function computeRate(
  homeValue: DecimalString | number,
  localValue: DecimalString | number,
): DecimalString {
  return roundRate(new PreciseDecimal(homeValue).div(localValue));
}

export function convertToHome(amountLocal: MinorUnits, rate: DecimalString, pair: CurrencyPair): MinorUnits {
  return new PreciseDecimal(toDecimalString(amountLocal, pair.currency))
    .times(rate)
    .times(10 ** getCurrency(pair.homeCurrency).decimals)
    .round(0, Big.roundHalfUp)
    .toNumber();
}

export function convertToLocal(amountHome: MinorUnits, rate: DecimalString, pair: CurrencyPair): MinorUnits {
  return new PreciseDecimal(toDecimalString(amountHome, pair.homeCurrency))
    .times(10 ** getCurrency(pair.currency).decimals)
    .div(rate)
    .round(0, Big.roundHalfUp)
    .toNumber();
}

/** Returns the shortest rate that converts `amountLocal` to exactly `amountHome`. Both must be positive. */
export function deriveRate(
  amountLocal: MinorUnits,
  amountHome: MinorUnits,
  pair: CurrencyPair,
): DecimalString {
  const exactRate = new PreciseDecimal(toDecimalString(amountHome, pair.homeCurrency)).div(
    toDecimalString(amountLocal, pair.currency),
  );
  for (let digits = RATE_DIGITS; digits < MAX_RATE_DECIMALS; digits += 1) {
    const rate = roundRate(exactRate, digits);
    if (convertToHome(amountLocal, rate, pair) === amountHome) return rate;
  }
  return roundRate(exactRate, MAX_RATE_DECIMALS);
}

/** Inverts a stored rate with one digit less than it has, which recovers a typed 36.5 from 0.02739726. */
export function invertRate(rate: DecimalString): DecimalString {
  return new PreciseDecimal(1)
    .div(rate)
    .prec(RATE_DIGITS - 1, Big.roundHalfUp)
    .toFixed();
}

/** Quotes a rate in the direction whose value is at least 1. */
export function quoteRate(rate: DecimalString, { currency, homeCurrency }: CurrencyPair): RateQuote {
  return Number(rate) >= 1
    ? { unitCurrency: currency, valueCurrency: homeCurrency, value: rate }
    : { unitCurrency: homeCurrency, valueCurrency: currency, value: invertRate(rate) };
}

export function isValidManualRate(rate: DecimalString): boolean {
  const value = new Big(rate);
  return value.gt(0) && value.lte(LIMITS.manualRate);
}

/** Returns how much more `rate` costs than `referenceRate`, in percent. Negative means cheaper. */
export function computeMarkupPercent(rate: DecimalString, referenceRate: DecimalString): number {
  return (Number(rate) / Number(referenceRate) - 1) * 100;
}

/** Whether `rate` is far from the reference, or its inverse is clearly the better match. */
export function isSuspiciousRate(rate: DecimalString, referenceRate: DecimalString): boolean {
  const distance = Math.abs(Math.log(Number(rate) / Number(referenceRate)));
  const inverseDistance = Math.abs(Math.log(Number(rate) * Number(referenceRate)));
  return distance > Math.log(SUSPICIOUS_RATE_RATIO) || (distance > 0.08 && inverseDistance < distance / 3);
}
