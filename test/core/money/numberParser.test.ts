import {
  type DecimalMark,
  parseAmount,
  parseNumber,
  parseSignedAmount,
} from '@waypurse/core/money/numberParser';
import { createFailure, createSuccess } from '@waypurse/core/result';
import { describe, expect, it } from 'vitest';

describe.each<DecimalMark>(['.', ','])('on a phone whose decimal mark is "%s"', (decimalMark) => {
  describe.each([2, 3, 4, 15])('a field with %i decimals', (decimals) => {
    it.each(['7,45', '7.45'])('reads %s as 7.45', (text) => {
      expect(parseNumber(text, { decimals, decimalMark })).toEqual(createSuccess('7.45'));
    });
  });

  it.each([
    '€2,340.75',
    '2.340,75 €',
    '2 340,75',
    '2\u00a0340,75',
    '2\u202f340,75',
    '2\u2009340,75',
    "2'340.75",
    '2’340.75',
  ])('reads %j as 2340.75', (text) => {
    expect(parseAmount(text, 'EUR', decimalMark)).toEqual(createSuccess(234_075));
  });

  it.each([
    ['45.000', 'IDR', 4_500_000],
    ['1,000', 'EUR', 100_000],
    ['1,00,000', 'INR', 10_000_000],
    ['1.000.000₫', 'VND', 1_000_000],
    ['١٢', 'EUR', 1200],
    ['١٬٢٥٠٫٥', 'EUR', 125_050],
    ['１２．５', 'EUR', 1250],
    ['๑๒๐', 'THB', 12_000],
    ['.5', 'EUR', 50],
    ['$.99', 'USD', 99],
    ['5.', 'EUR', 500],
    ['0,500', 'EUR', 50],
    ['0012', 'EUR', 1200],
    ['500.00', 'JPY', 500],
  ])('reads the digits of %j in %s', (text, currency, expected) => {
    expect(parseAmount(text, currency, decimalMark)).toEqual(createSuccess(expected));
  });

  it.each([
    ['12€50', 1250],
    ['12,-', 1200],
    ['12:-', 1200],
    ['Fr. 12.–', 1200],
    ['12,— €', 1200],
    ['Rs.500/-', 50_000],
    ['Rp45.000,-', 4_500_000],
    ['S/.12', 1200],
    ['S/ 12.50', 1250],
    ['12,50 kr.', 1250],
    ['120 руб.', 12_000],
    ['руб.120', 12_000],
    ['د.إ 12', 1200],
  ])('reads the price tag %j', (text, expected) => {
    expect(parseAmount(text, 'EUR', decimalMark)).toEqual(createSuccess(expected));
  });

  it.each([
    '≈ €12.50',
    '+€12.50',
    '= 12.50',
    'USD $12.50',
    '$12.50 USD',
    '12.50 dollars',
    '€12.50.',
    ' 12.50\n',
    '\u200f12.50',
  ])('ignores what was copied along with %j', (text) => {
    expect(parseAmount(text, 'EUR', decimalMark)).toEqual(createSuccess(1250));
  });

  it.each([
    '1.2.3',
    '12..5',
    '1,23,4',
    '12 50',
    '2 €12',
    '1e3',
    '5k',
    '50p',
    '45rb',
    '50%',
    '50 cents',
    '(12.50)',
    'abc',
    '€',
  ])('refuses %j as malformed', (text) => {
    expect(parseAmount(text, 'EUR', decimalMark)).toEqual(createFailure('number_malformed'));
  });

  it.each([
    [' ', 'EUR', 'number_empty'],
    ['-5', 'EUR', 'number_negative'],
    ['−€5', 'EUR', 'number_negative'],
    ['12.50', 'JPY', 'number_too_precise'],
    ['1234.567', 'EUR', 'number_too_precise'],
    ['10000000000000', 'EUR', 'number_too_large'],
    ['9'.repeat(101), 'EUR', 'number_too_large'],
  ])('refuses %j in %s with %s', (text, currency, expected) => {
    expect(parseAmount(text, currency, decimalMark)).toEqual(createFailure(expected));
  });

  it.each([
    ['-1,50', -150],
    ['−€1.50', -150],
    ['-0', 0],
    ['1.50', 150],
  ])('reads the signed amount %j', (text, expected) => {
    expect(parseSignedAmount(text, 'EUR', decimalMark)).toEqual(createSuccess(expected));
  });
});

it.each([
  ['1,250', ',', 1250],
  ['1,250', '.', 1_250_000],
  ['1.250', '.', 1250],
  ['1.250', ',', 1_250_000],
] as const)('resolves %s dinars by the decimal mark "%s"', (text, decimalMark, expected) => {
  expect(parseAmount(text, 'JOD', decimalMark)).toEqual(createSuccess(expected));
});

it.each([
  ['2,4000', '.'],
  ['2.4000', ','],
] as const)(
  'refuses %s, a grouped number with a digit added, instead of reading 2.40',
  (text, decimalMark) => {
    expect(parseAmount(text, 'EUR', decimalMark)).toEqual(createFailure('number_malformed'));
  },
);
