import { type CurrencyCode, getCurrency } from './currencies';
import { type AmountInput, FACTOR_DECIMALS, isMultiplicative, type Operator } from './expression';
import type { NumberFormatter } from './numberFormatter';
import { type DecimalMark, MAX_NUMBER_INPUT_LENGTH, type NumberDigits, parseDigits } from './numberParser';

type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '000';

export type KeypadKey = DigitKey | Operator | 'decimal' | 'backspace';

interface Operand {
  /** The operator before the number. Empty for the first operand. */
  operator: string;
  digits: NumberDigits;
}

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

function getOperandDecimals(operator: string, currency: CurrencyCode): number {
  return isMultiplicative(operator) ? FACTOR_DECIMALS : getCurrency(currency).decimals;
}

/** Splits the field at the keypad's operators. Returns null when pasted text has an operand that it cannot edit. */
function parseOperands({ text, typedCurrency }: AmountInput, decimalMark: DecimalMark): Operand[] | null {
  const operands: Operand[] = [];
  for (const part of text.split(/(?=[+−×÷])/)) {
    const operator = /^[+−×÷]/.exec(part)?.[0] ?? '';
    const number = part.slice(operator.length).trim();
    const decimals = getOperandDecimals(operator, typedCurrency);
    const digits = number === '' ? NO_DIGITS : parseDigits(number, { decimals, decimalMark });
    if (!digits || digits.integer.length > MAX_INTEGER_DIGITS) return null;
    operands.push({ operator, digits });
  }
  return operands;
}

/** Returns the operands that replace the last one. */
function editOperand(operand: Operand, key: KeypadKey, currency: CurrencyCode): Operand[] {
  const { operator, digits } = operand;
  const isEmpty = digits.integer === '';
  if (isOperator(key)) {
    const nextOperand = { operator: key, digits: NO_DIGITS };
    if (!isEmpty) return [operand, nextOperand];
    return operator === '' ? [] : [nextOperand];
  }
  if (key === 'backspace') return isEmpty ? [] : [{ operator, digits: deleteLastDigit(digits) }];
  if (key === 'decimal') {
    return [{ operator, digits: { integer: digits.integer || '0', fraction: digits.fraction ?? '' } }];
  }
  return [{ operator, digits: appendDigits(digits, key, getOperandDecimals(operator, currency)) }];
}

function editAsPlainText(text: string, key: KeypadKey, decimalMark: DecimalMark): string {
  if (key === 'backspace') return [...text].slice(0, -1).join('');
  return text + (key === 'decimal' ? decimalMark : key);
}

/** Returns the amount field after one key press, with every operand in the device's notation. */
export function applyKey(
  input: AmountInput,
  key: KeypadKey,
  currency: CurrencyCode,
  formatter: NumberFormatter,
): AmountInput {
  if (key !== 'backspace' && input.text.length >= MAX_NUMBER_INPUT_LENGTH) return input;
  const operands = parseOperands(input, formatter.decimalMark);
  const lastOperand = operands?.at(-1);
  if (!operands || !lastOperand)
    return { ...input, text: editAsPlainText(input.text, key, formatter.decimalMark) };

  const edited = [...operands.slice(0, -1), ...editOperand(lastOperand, key, currency)];
  // While a dinar amount such as "1.250" remains, reading the text in another currency would make it 1,250.
  const hasExcessDecimals = edited.some(
    ({ operator, digits }) => (digits.fraction?.length ?? 0) > getOperandDecimals(operator, currency),
  );
  return {
    text: edited.map(({ operator, digits }) => operator + formatDigits(digits, formatter)).join(''),
    typedCurrency: hasExcessDecimals ? input.typedCurrency : currency,
  };
}

/**
 * Applies a hardware key to text that the app grouped. The grouping is removed first, because deleting the last
 * digit of "36,000" would otherwise leave "36,00", which reads as 36. A replacement is returned as it is.
 */
export function applyTextEdit(groupedText: string, editedText: string, formatter: NumberFormatter): string {
  const keptLength = Math.min(groupedText.length, editedText.length);
  let headLength = 0;
  while (headLength < keptLength && groupedText[headLength] === editedText[headLength]) headLength += 1;
  const tailStart = editedText.length - (keptLength - headLength);
  const tail = editedText.slice(tailStart);
  if (!groupedText.endsWith(tail)) return editedText;

  const groupSeparator = formatter.formatNumber(1_000_000).slice(-4, -3);
  if (groupSeparator === formatter.formatNumber(0)) return editedText;
  const removeGrouping = (text: string): string => text.split(groupSeparator).join('');
  return (
    removeGrouping(editedText.slice(0, headLength)) +
    editedText.slice(headLength, tailStart) +
    removeGrouping(tail)
  );
}
