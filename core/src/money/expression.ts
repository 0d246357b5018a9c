import Big from 'big.js';

import { LIMITS } from '../limits';
import { createFailure, createSuccess, type Result } from '../result';
import { countDecimals, type MinorUnits } from './amount';
import { type CurrencyCode, getCurrency } from './currencies';
import { normalizeNumerals } from './digits';
import { type DecimalMark, MAX_NUMBER_INPUT_LENGTH, type NumberError, parseNumber } from './numberParser';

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

interface Step {
  operator: Operator;
  operand: string;
}

export function isMultiplicative(operator: string | undefined): boolean {
  return operator === '×' || operator === '÷';
}

/** Splits text into steps. A trailing operator, as typed on the way to the next operand, is dropped. */
function splitIntoSteps(text: string): Step[] {
  const [firstOperand = '', ...tokens] = normalizeNumerals(text)
    .replace(/(\d\s*)x(?![a-z])/gi, '$1×')
    .replace(/\bS\//, '')
    .replace(/[\s+\-*×/÷]+$/, '')
    .split(/([+\-*×/÷])/);
  const steps: Step[] = [{ operator: '+', operand: firstOperand }];
  for (let index = 0; index < tokens.length; index += 2) {
    steps.push({ operator: OPERATOR_ALIASES[tokens[index] ?? ''] ?? '+', operand: tokens[index + 1] ?? '' });
  }
  return steps;
}

/** Evaluates the amount field with the usual precedence and rounds half up once, at the end. */
export function evaluateAmount(
  input: AmountInput,
  currency: CurrencyCode,
  decimalMark: DecimalMark,
): Result<MinorUnits, ExpressionError> {
  if (input.text.length > MAX_NUMBER_INPUT_LENGTH) return createFailure('number_too_large');
  if (/^\D*-\D*\d/.test(normalizeNumerals(input.text))) return createFailure('number_negative');

  const { decimals } = getCurrency(currency);
  const typedDecimals = getCurrency(input.typedCurrency).decimals;
  // Two decimals are always parsed, so that 12.50 typed in yen becomes valid on changing to euros.
  const termDecimals = Math.max(typedDecimals, 2);
  const steps = splitIntoSteps(input.text);
  let total = new Big(0);
  let term = new Big(0);

  for (const { operator, operand } of steps) {
    const isFactor = isMultiplicative(operator);
    const parsed = parseNumber(operand, { decimals: isFactor ? FACTOR_DECIMALS : termDecimals, decimalMark });
    if (!parsed.ok) {
      return parsed.error === 'number_empty' && steps.length > 1 ? createFailure('number_malformed') : parsed;
    }
    if (!isFactor && countDecimals(parsed.value) > decimals) return createFailure('number_too_precise');
    const value = new Big(parsed.value);
    if (operator === '÷' && value.eq(0)) return createFailure('division_by_zero');

    if (isFactor) {
      term = operator === '×' ? term.times(value) : term.div(value);
    } else {
      total = total.plus(term);
      term = operator === '+' ? value : value.neg();
    }
  }

  // Division keeps 20 decimals. Dropping the last ones lets 0.01 ÷ 3 × 1.5 round as the exact 0.005 does.
  const result = total.plus(term).round(12);
  if (result.lt(0)) return createFailure('number_negative');
  const amount = result
    .times(10 ** decimals)
    .round(0, Big.roundHalfUp)
    .abs();
  return amount.lt(LIMITS.minorUnits) ? createSuccess(amount.toNumber()) : createFailure('number_too_large');
}
