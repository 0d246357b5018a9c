import { evaluateAmount } from '@waypurse/core/money/expression';
import { createFailure, createSuccess } from '@waypurse/core/result';
import { expect, it } from 'vitest';

function evaluateText(text: string, currency = 'EUR', typedCurrency = currency) {
  return evaluateAmount({ text, typedCurrency }, currency, '.');
}

it.each([
  ['12.50×3', 3750],
  ['2+3×4', 1400],
  ['10−2−3', 500],
  ['5−10+20', 1500],
  ['100÷3', 3333],
  ['100÷3×3', 10_000],
  ['1.50×0.85', 128],
  ['0.01÷3×1.5', 1],
  ['0.01÷3×300000000001.5', 100_000_000_001],
  ['2 x 3,50', 700],
  ['€3.50 * 2', 700],
  ['3,50 € x 2', 700],
  ['12,- + 3', 1500],
  ['12.−3', 900],
  ['12.50+', 1250],
  ['12+3=', 1500],
  ['12 XAF', 1200],
  ['2026−2−11', 201_300],
])('evaluates %j', (text, expected) => {
  expect(evaluateText(text)).toEqual(createSuccess(expected));
});

it.each([
  ['', 'number_empty'],
  ['1.2.3', 'number_malformed'],
  ['12 ÷ 0', 'division_by_zero'],
  ['10−15', 'number_negative'],
  ['-5', 'number_negative'],
  ['3×−2', 'number_malformed'],
  ['12+10%', 'number_malformed'],
  ['2026-02-11', 'number_malformed'],
  ['11/02/2026', 'number_malformed'],
  ['999999999999×999999999999', 'number_too_large'],
])('refuses %j with %s', (text, expected) => {
  expect(evaluateText(text)).toEqual(createFailure(expected));
});

it('refuses 12.50 after the currency changes to yen', () => {
  expect(evaluateText('12.50', 'JPY', 'EUR')).toEqual(createFailure('number_too_precise'));
});

it('accepts 12.50 typed in yen once the currency changes to euros', () => {
  expect(evaluateText('12.50', 'EUR', 'JPY')).toEqual(createSuccess(1250));
});

it('does not turn 1.250 dinars into 1,250 euros', () => {
  expect(evaluateText('1.250', 'EUR', 'JOD')).toEqual(createSuccess(125));
});

it('rounds a sum in yen to whole yen', () => {
  expect(evaluateText('985×1.1', 'JPY')).toEqual(createSuccess(1084));
});
