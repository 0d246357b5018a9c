import { toDecimalString } from '@waypurse/core/money/amount';
import { type AmountInput, evaluateAmount } from '@waypurse/core/money/expression';
import { applyKey, type KeypadKey } from '@waypurse/core/money/keypad';
import { createNumberFormatter } from '@waypurse/core/money/numberFormatter';
import { createSuccess } from '@waypurse/core/result';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createAmountArbitrary, currencyArbitrary, formatterArbitrary } from '../arbitraries';
import { assertProperty } from '../fixtures';

const ENGLISH = createNumberFormatter('en-US');
const NAMED_KEYS: Record<string, KeypadKey> = { '.': 'decimal', '<': 'backspace', k: '000' };
const keysArbitrary = fc.string({
  unit: fc.constantFrom(...'0123456789012.<k+−×÷'),
  maxLength: 25,
  size: 'max',
});

/** Presses one key for each character of `keys`: "." is the decimal key, "<" backspace and "k" 000. */
function pressKeys(
  keys: string,
  currency = 'EUR',
  formatter = ENGLISH,
  initialInput?: AmountInput,
): AmountInput {
  return [...keys].reduce(
    (input, key) => applyKey(input, NAMED_KEYS[key] ?? (key as KeypadKey), currency, formatter),
    initialInput ?? { text: '', typedCurrency: currency },
  );
}

it.each([
  ['1234567', '1,234,567'],
  ['1234<', '123'],
  ['007', '7'],
  ['k', '0'],
  ['45k', '45,000'],
  ['.5', '0.5'],
  ['1..5.0', '1.50'],
  ['1.999', '1.99'],
  ['1.5<<', '1'],
  ['+', ''],
  ['<', ''],
  ['5+×', '5×'],
  ['5+<', '5'],
  ['5+3<', '5+'],
  ['1000×1.075', '1,000×1.075'],
  ['1234567890123', '123,456,789,012'],
])('shows the keys %j as %j', (keys, expected) => {
  expect(pressKeys(keys).text).toBe(expected);
});

it("uses the phone's notation", () => {
  expect(pressKeys('2340.75', 'EUR', createNumberFormatter('de-DE')).text).toBe('2.340,75');
});

it.each([
  ['2.340,7 €', '5', '2,340.75'],
  ['1.2.3', '<', '1.2.'],
  ['12*3', '5', '12*35'],
  ['12🍕', '<', '12'],
])('continues the pasted text %j with the keys %j', (text, keys, expected) => {
  expect(pressKeys(keys, 'EUR', ENGLISH, { text, typedCurrency: 'EUR' }).text).toBe(expected);
});

it('keeps the value of an operand typed in dinars while the sum continues in euros', () => {
  const input = pressKeys('+5', 'EUR', ENGLISH, pressKeys('1.250', 'JOD'));
  expect(evaluateAmount(input, 'EUR', '.')).toEqual(createSuccess(625));
});

it('keeps the value of an operand pasted in euros while the sum continues in dinars', () => {
  const input = pressKeys('+5', 'JOD', ENGLISH, { text: '1.250', typedCurrency: 'EUR' });
  expect(evaluateAmount(input, 'JOD', '.')).toEqual(createSuccess(1_255_000));
});

it('evaluates to the amount whose digits were pressed, in any currency and region', () => {
  assertProperty(
    fc.property(
      createAmountArbitrary(12),
      currencyArbitrary,
      formatterArbitrary,
      (amount, currency, formatter) => {
        const input = pressKeys(toDecimalString(amount, currency), currency, formatter);
        expect(evaluateAmount(input, currency, formatter.decimalMark)).toEqual(createSuccess(amount));
      },
    ),
  );
});

it('gives the same result for the same keys in every region, also across a currency change', () => {
  const entryArbitrary = fc.tuple(keysArbitrary, currencyArbitrary);
  assertProperty(
    fc.property(
      entryArbitrary,
      entryArbitrary,
      formatterArbitrary,
      (first, [keys, currency], regionalFormatter) => {
        const [actual, expected] = [regionalFormatter, ENGLISH].map((formatter) => {
          const input = pressKeys(keys, currency, formatter, pressKeys(...first, formatter));
          return evaluateAmount(input, currency, formatter.decimalMark);
        });
        expect(actual).toEqual(expected);
      },
    ),
  );
});

it('never produces text that is malformed or has too many decimals', () => {
  assertProperty(
    fc.property(keysArbitrary, currencyArbitrary, formatterArbitrary, (keys, currency, formatter) => {
      const result = evaluateAmount(pressKeys(keys, currency, formatter), currency, formatter.decimalMark);
      expect(result.ok || result.error).not.toBeOneOf(['number_malformed', 'number_too_precise']);
    }),
  );
});
