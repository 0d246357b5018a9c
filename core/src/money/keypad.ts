import { type CurrencyCode, getCurrency } from './currencies';
import { type AmountInput, FACTOR_DECIMALS, isMultiplicative, type Operator } from './expression';
import type { NumberFormatter } from './numberFormatter';
import { MAX_NUMBER_INPUT_LENGTH, type NumberDigits, parseDigits } from './numberParser';

type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '000';

export type KeypadKey = DigitKey | Operator | 'decimal' | 'backspace';

const MAX_INTEGER_DIGITS = 12;
const NO_DIGITS: NumberDigits = { integer: '', fraction: null };

export function isOperator(key: KeypadKey): key is Operator {
  return key === '+' || key === '−' || isMultiplicative(key);
}

function appendDigits(digits: NumberDigits, key: DigitKey, maxDecimals: number): NumberDigits {
  if (digits.fraction !== null) {
    const fraction = digits.fraction + key;
    return fraction.length <= maxDecimals ? { ...digits, fraction } : digits;
  }
  const integer = (digits.integer + key).replace(/^0+(?=\d)/, '');
  return integer.length <= MAX_INTEGER_DIGITS ? { ...digits, integer } : digits;
}

function deleteLastDigit({ integer, fraction }: NumberDigits): NumberDigits {
  if (fraction === null) return { integer: integer.slice(0, -1), fraction };
  return { integer, fraction: fraction === '' ? null : fraction.slice(0, -1) };
}

function formatDigits({ integer, fraction }: NumberDigits, formatter: NumberFormatter): string {
  if (integer === '') return '';
  const grouped = formatter.formatNumber(Number(integer));
  return fraction === null ? grouped : grouped + formatter.formatFraction(fraction);
}

/** Returns the amount field after one key press. The last operand is regrouped in the device's notation. */
export function applyKey(
  input: AmountInput,
  key: KeypadKey,
  currency: CurrencyCode,
  formatter: NumberFormatter,
): AmountInput {
  const [, head = '', operator, operand = ''] = /^(.*([+−×÷]))?(.*)$/s.exec(input.text) ?? [];
  if (key !== 'backspace' && input.text.length >= MAX_NUMBER_INPUT_LENGTH) return input;

  if (isOperator(key)) {
    if (input.text === '') return input;
    return { ...input, text: (operand === '' ? head.slice(0, -1) : input.text) + key };
  }

  const getDecimals = (code: CurrencyCode): number =>
    isMultiplicative(operator) ? FACTOR_DECIMALS : getCurrency(code).decimals;
  const syntax = { decimals: getDecimals(input.typedCurrency), decimalMark: formatter.decimalMark };
  const parsedDigits = parseDigits(operand, syntax);
  if (key === 'backspace' && !parsedDigits) return { ...input, text: input.text.slice(0, -1) };
  if (operand.trim() !== '' && !parsedDigits) {
    return { ...input, text: input.text + (key === 'decimal' ? formatter.decimalMark : key) };
  }

  const digits = parsedDigits ?? NO_DIGITS;
  let nextDigits: NumberDigits;
  if (key === 'backspace') nextDigits = deleteLastDigit(digits);
  else if (key !== 'decimal') nextDigits = appendDigits(digits, key, getDecimals(currency));
  else nextDigits = digits.fraction === null ? { integer: digits.integer || '0', fraction: '' } : digits;

  return nextDigits === digits
    ? input
    : { text: head + formatDigits(nextDigits, formatter), typedCurrency: currency };
}
