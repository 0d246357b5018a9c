import {
  computeMarkupPercent,
  computeRate,
  convertToHome,
  convertToLocal,
  deriveRate,
  invertRate,
  isSuspiciousRate,
  isValidManualRate,
  quoteRate,
} from '@waypurse/core/rates/conversion';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createAmountArbitrary, currencyArbitrary } from '../arbitraries';
import { assertProperty } from '../fixtures';

const THB_TO_EUR = { currency: 'THB', homeCurrency: 'EUR' };

it('rounds 1.50 at 0.85 half up to 1.28', () => {
  expect(convertToHome(150, '0.85', { currency: 'USD', homeCurrency: 'EUR' })).toBe(128);
});

it('converts a home amount to the local currency', () => {
  expect(convertToLocal(2000, '0.02739726', THB_TO_EUR)).toBe(73_000);
});

it.each([
  ['0.02739726', { unitCurrency: 'EUR', valueCurrency: 'THB', value: '36.5' }],
  ['1.25', { unitCurrency: 'THB', valueCurrency: 'EUR', value: '1.25' }],
])('quotes %s in the direction whose value is at least 1', (rate, expected) => {
  expect(quoteRate(rate, THB_TO_EUR)).toEqual(expected);
});

it.each([
  ['0', false],
  ['0.00000001', true],
  ['1000000', true],
  ['1000000.00000001', false],
])('reports whether %s is a valid manual rate', (rate, expected) => {
  expect(isValidManualRate(rate)).toBe(expected);
});

it('computes how far a rate is above the reference', () => {
  expect(computeMarkupPercent('1.03', '1')).toBeCloseTo(3);
});

it.each([
  ['0.029', '0.0274', false],
  ['36.5', '0.0274', true],
  ['0.274', '0.0274', true],
  ['0.87', '1.15', true],
  ['1.01', '0.99', false],
])('reports whether %s is suspicious beside the reference %s', (rate, referenceRate, expected) => {
  expect(isSuspiciousRate(rate, referenceRate)).toBe(expected);
});

it('derives a rate that gives any card charge back exactly', () => {
  const pairArbitrary = fc.record({ currency: currencyArbitrary, homeCurrency: currencyArbitrary });
  assertProperty(
    fc.property(
      createAmountArbitrary(11),
      createAmountArbitrary(14),
      pairArbitrary,
      (amountLocal, charge, pair) => {
        expect(convertToHome(amountLocal, deriveRate(amountLocal, charge, pair), pair)).toBe(charge);
      },
    ),
  );
});

it('recovers an inverse rate of up to seven digits from the stored rate', () => {
  assertProperty(
    fc.property(fc.integer({ min: 1_000_000, max: 9_999_999 }), fc.nat(6), (digits, decimals) => {
      const typedRate = String(digits / 10 ** decimals);
      expect(invertRate(computeRate(1, typedRate))).toBe(typedRate);
    }),
    2000,
  );
});
