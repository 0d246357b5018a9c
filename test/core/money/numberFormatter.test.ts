import { CURRENCIES } from '@waypurse/core/money/currencies';
import { evaluateAmount } from '@waypurse/core/money/expression';
import { createNumberFormatter, type NumberFormatter } from '@waypurse/core/money/numberFormatter';
import { parseAmount, parseSignedAmount } from '@waypurse/core/money/numberParser';
import { createSuccess } from '@waypurse/core/result';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createAmountArbitrary, currencyArbitrary, formatterArbitrary, LOCALES } from '../arbitraries';
import { assertProperty } from '../fixtures';

const ENGLISH = createNumberFormatter('en-US');
const GERMAN = createNumberFormatter('de-DE');

function expectRoundTrip(amount: number, currency: string, formatter: NumberFormatter): void {
  const texts = [
    formatter.formatAmount(amount, currency),
    formatter.formatEditableAmount(amount, currency),
    formatter.formatMoney(amount, currency),
    formatter.formatMoney(amount, currency, { isEstimate: true, showPlusSign: true, trimZeroFraction: true }),
  ];
  for (const text of texts) {
    expect(parseAmount(text, currency, formatter.decimalMark), text).toEqual(createSuccess(amount));
    expect(evaluateAmount({ text, typedCurrency: currency }, currency, formatter.decimalMark), text).toEqual(
      createSuccess(amount),
    );
  }
}

it.each([
  [234_075, 'EUR', '€2,340.75'],
  [500, 'JPY', '¥500'],
  [12_345, 'JOD', 'JOD\u00a012.345'],
  [4_500_000, 'IDR', 'Rp\u00a045,000'],
  [4_500_050, 'IDR', 'Rp\u00a045,000.50'],
  [350_000, 'HUF', 'Ft\u00a03,500'],
  [2_000_000, 'COP', 'COP\u00a020,000'],
  [-660, 'EUR', '−€6.60'],
])('formats %i minor units of %s', (amount, currency, expected) => {
  expect(ENGLISH.formatMoney(amount, currency)).toBe(expected);
});

it('puts the symbol where the region does', () => {
  expect(GERMAN.formatMoney(234_075, 'EUR')).toBe('2.340,75\u00a0€');
});

it('marks an estimate', () => {
  expect(ENGLISH.formatMoney(500, 'JPY', { isEstimate: true })).toBe('≈\u00a0¥500');
});

it.each([
  ['1.14955742', '1.1496'],
  ['36.5', '36.50'],
  ['30859', '30,859'],
])('formats the quoted rate %s', (rate, expected) => {
  expect(ENGLISH.formatQuotedRate(rate)).toBe(expected);
});

it.each([
  ['2400', '2400'],
  ['2400.00', '2400'],
  ['33.3300', '33,33'],
  ['0.050', '0,05'],
])('formats %s for editing without grouping or trailing zeros', (value, expected) => {
  expect(GERMAN.formatEditableNumber(value)).toBe(expected);
});

describe('the reader reads back what is formatted', () => {
  it('in every region', () => {
    for (const formatter of LOCALES.map(createNumberFormatter)) {
      expectRoundTrip(123_456_789, 'EUR', formatter);
      expectRoundTrip(1250, 'JOD', formatter);
      expectRoundTrip(1_250_000, 'JOD', formatter);
    }
  });

  it('in every currency, with the symbol on either side', () => {
    for (const { code } of CURRENCIES) {
      expectRoundTrip(1_250_000, code, ENGLISH);
      expectRoundTrip(1_250_000, code, GERMAN);
    }
  });

  it('for any amount', () => {
    assertProperty(
      fc.property(createAmountArbitrary(15), currencyArbitrary, formatterArbitrary, expectRoundTrip),
      500,
    );
  });

  it('for a negative amount', () => {
    assertProperty(
      fc.property(
        createAmountArbitrary(15),
        currencyArbitrary,
        formatterArbitrary,
        (amount, currency, formatter) => {
          for (const format of [
            formatter.formatAmount,
            formatter.formatEditableAmount,
            formatter.formatMoney,
          ]) {
            expect(parseSignedAmount(format(-amount, currency), currency, formatter.decimalMark)).toEqual(
              createSuccess(-amount),
            );
          }
        },
      ),
    );
  });
});
