import { LIMITS } from '@waypurse/core/limits';
import { evaluateAmount } from '@waypurse/core/money/expression';
import { applyKey } from '@waypurse/core/money/keypad';
import { MAX_NUMBER_INPUT_LENGTH, parseAmount, parseNumber } from '@waypurse/core/money/numberParser';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { currencyArbitrary, formatterArbitrary } from '../arbitraries';
import { assertProperty } from '../fixtures';

const RUN_COUNT = 2000;
const TOKENS = [
  ..."0159.,.,' €$-−+×÷*/x%=≈:٫١e\n",
  '00',
  '000',
  '250',
  '12',
  'Rs.',
  'S/',
  'EUR',
  '9'.repeat(14),
];

const numberLikeArbitrary = fc.string({ unit: fc.constantFrom(...TOKENS), maxLength: 7 });
const textArbitrary = fc.oneof({ arbitrary: numberLikeArbitrary, weight: 5 }, fc.string({ unit: 'binary' }));
const decimalMarkArbitrary = fc.constantFrom('.', ',');

it('returns an error or an amount in range for any text', () => {
  assertProperty(
    fc.property(textArbitrary, currencyArbitrary, decimalMarkArbitrary, (text, currency, decimalMark) =>
      [
        parseAmount(text, currency, decimalMark),
        evaluateAmount({ text, typedCurrency: currency }, currency, decimalMark),
      ].every(
        (result) =>
          !result.ok ||
          (Number.isInteger(result.value) && result.value >= 0 && result.value < LIMITS.minorUnits),
      ),
    ),
    RUN_COUNT,
  );
});

it('never drops, adds or reorders a significant digit', () => {
  const getSignificantDigits = (text: string) =>
    text
      .replace(/١/g, '1')
      .replace(/\D/g, '')
      .replace(/^0+|0+$/g, '');
  assertProperty(
    fc.property(numberLikeArbitrary, decimalMarkArbitrary, (text, decimalMark) => {
      const result = parseNumber(text, { decimals: 3, decimalMark });
      fc.pre(result.ok);
      expect(getSignificantDigits(result.value)).toBe(getSignificantDigits(text));
    }),
    RUN_COUNT,
  );
});

it('reads a plain number the same in the amount field as in other fields', () => {
  assertProperty(
    fc.property(
      numberLikeArbitrary,
      currencyArbitrary,
      decimalMarkArbitrary,
      (text, currency, decimalMark) => {
        const expected = parseAmount(text, currency, decimalMark);
        fc.pre(expected.ok);
        expect(evaluateAmount({ text, typedCurrency: currency }, currency, decimalMark)).toEqual(expected);
      },
    ),
    RUN_COUNT,
  );
});

it('empties any pasted text with backspaces', () => {
  assertProperty(
    fc.property(textArbitrary, currencyArbitrary, formatterArbitrary, (text, currency, formatter) => {
      let input = { text, typedCurrency: currency };
      for (let pressCount = 0; pressCount < MAX_NUMBER_INPUT_LENGTH; pressCount += 1) {
        input = applyKey(input, 'backspace', currency, formatter);
      }
      expect(input.text).toBe('');
    }),
  );
});
