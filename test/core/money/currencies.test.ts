import { toDecimalString, toMinorUnits } from '@waypurse/core/money/amount';
import { getCurrency } from '@waypurse/core/money/currencies';
import { searchCurrencies } from '@waypurse/core/money/currencySearch';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createAmountArbitrary, currencyArbitrary } from '../arbitraries';
import { assertProperty } from '../fixtures';

it.each(Object.entries({ EUR: 2, JPY: 0, VND: 0, JOD: 3, IDR: 2, MGA: 2, MRU: 2 }))(
  'gives %s %i decimals',
  (code, expected) => {
    expect(getCurrency(code).decimals).toBe(expected);
  },
);

it('names an unknown code in its error', () => {
  expect(() => getCurrency('ABC')).toThrow('"ABC"');
});

it.each([
  ['thb', 'THB'],
  [' Thailand ', 'THB'],
  ['baht', 'THB'],
  ['portugal', 'EUR'],
  ['€', 'EUR'],
  ['zloty', 'PLN'],
  ['turkiye', 'TRY'],
])('finds the currency for %j first', (query, expected) => {
  expect(searchCurrencies(query)[0]?.code).toBe(expected);
});

it('converts between minor units and decimal strings without loss', () => {
  assertProperty(
    fc.property(
      createAmountArbitrary(15),
      fc.constantFrom(1, -1),
      currencyArbitrary,
      (amount, sign, currency) => {
        expect(toMinorUnits(toDecimalString(sign * amount, currency), currency)).toBe(sign * amount);
      },
    ),
    5000,
  );
});
