import { LIMITS } from '../limits';
import { createFailure, createSuccess, type Result } from '../result';
import { normalizePriceNotation } from './affixes';
import { countDecimals, type DecimalString, divideHalfUp, type MinorUnits } from './amount';
import { type CurrencyCode, getCurrency } from './currencies';
import { normalizeNumerals } from './digits';
import {
  type DecimalMark,
  hasLeadingMinus,
  MAX_NUMBER_INPUT_LENGTH,
  type NumberError,
  parseNumber,
} from './numberParser';

export type Operator = '+' | '−' | '×' | '÷';

export type ExpressionError = NumberError | 'division_by_zero';

/** The text of the amount field, which may be a sum such as "12.50 × 3". */
export interface AmountInput {
  text: string;
  /** The currency selected while typing. "1.250" typed in dinars must not become 1,250 in euros. */
  typedCurrency: CurrencyCode;
}

/** The fraction digits accepted in a multiplier or divisor. */
export const FACTOR_DECIMALS = 6;

const OPERATOR_ALIASES: Record<string, Operator> = {
  '+': '+',
  '-': '−',
  '*': '×',
  '×': '×',
  '/': '÷',
  '÷': '÷',
};

/** A pasted date, which would otherwise be evaluated as two subtractions or divisions. */
const DATE_PATTERN = /^(?:(?:19|20)\d\d([-/])[01]?\d\1[0-3]?\d|[0-3]?\d([-/])[0-3]?\d\2(?:19|20)\d\d)$/;

/** An exact rational number. `denominator` is positive. */
interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

const ZERO: Fraction = { numerator: 0n, denominator: 1n };

interface Step {
  operator: Operator;
  operand: string;
}

export function isMultiplicative(operator: string | undefined): boolean {
  return operator === '×' || operator === '÷';
}

/** Splits text into steps. A trailing operator, as typed on the way to the next operand, is dropped. */
function splitIntoSteps(text: string): Step[] {
  const [firstOperand = '', ...tokens] = normalizePriceNotation(normalizeNumerals(text))
    .replace(/(^|[^a-z])x(?![a-z])/gi, '$1×')
    .replace(/[\s+\-*×/÷]+$/, '')
    .split(/([+\-*×/÷])/);
  const steps: Step[] = [{ operator: '+', operand: firstOperand }];
  for (let index = 0; index < tokens.length; index += 2) {
    steps.push({ operator: OPERATOR_ALIASES[tokens[index] ?? ''] ?? '+', operand: tokens[index + 1] ?? '' });
  }
  return steps;
}

function toFraction(decimal: DecimalString): Fraction {
  const [integer, fraction = ''] = decimal.split('.');
  return { numerator: BigInt(integer + fraction), denominator: BigInt(10 ** fraction.length) };
}

function addFractions(left: Fraction, right: Fraction): Fraction {
  return {
    numerator: left.numerator * right.denominator + right.numerator * left.denominator,
    denominator: left.denominator * right.denominator,
  };
}

function multiplyFractions(left: Fraction, right: Fraction): Fraction {
  return { numerator: left.numerator * right.numerator, denominator: left.denominator * right.denominator };
}

/** Evaluates the amount field with the usual precedence and rounds half up once, at the end. */
export function evaluateAmount(
  input: AmountInput,
  currency: CurrencyCode,
  decimalMark: DecimalMark,
): Result<MinorUnits, ExpressionError> {
  if (input.text.length > MAX_NUMBER_INPUT_LENGTH) return createFailure('number_too_large');
  if (hasLeadingMinus(input.text)) return createFailure('number_negative');
  if (DATE_PATTERN.test(input.text.trim())) return createFailure('number_malformed');

  const { decimals } = getCurrency(currency);
  const typedDecimals = getCurrency(input.typedCurrency).decimals;
  // Two decimals are always parsed, so that 12.50 typed in yen becomes valid on changing to euros.
  const termDecimals = Math.max(typedDecimals, 2);
  const steps = splitIntoSteps(input.text);
  let total = ZERO;
  let term = ZERO;

  for (const { operator, operand } of steps) {
    const isFactor = isMultiplicative(operator);
    const parsed = parseNumber(operand, { decimals: isFactor ? FACTOR_DECIMALS : termDecimals, decimalMark });
    if (!parsed.ok) {
      return parsed.error === 'number_empty' && steps.length > 1 ? createFailure('number_malformed') : parsed;
    }
    if (!isFactor && countDecimals(parsed.value) > decimals) return createFailure('number_too_precise');
    const { numerator, denominator } = toFraction(parsed.value);

    if (operator === '×') {
      term = multiplyFractions(term, { numerator, denominator });
    } else if (operator === '÷') {
      if (numerator === 0n) return createFailure('division_by_zero');
      term = multiplyFractions(term, { numerator: denominator, denominator: numerator });
    } else {
      total = addFractions(total, term);
      term = { numerator: operator === '+' ? numerator : -numerator, denominator };
    }
  }

  const { numerator, denominator } = addFractions(total, term);
  if (numerator < 0n) return createFailure('number_negative');
  const amount = divideHalfUp(numerator * BigInt(10 ** decimals), denominator);
  return amount < LIMITS.minorUnits ? createSuccess(amount) : createFailure('number_too_large');
}
