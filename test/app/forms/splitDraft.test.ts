import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createSplitDraft, parseSplitDraft, previewShares } from '../../../app/src/services/splitDraft';
import { formatterArbitrary, sharedExpenseArbitrary } from '../../core/arbitraries';
import { assertProperty, createExpense, createSplit } from '../../core/fixtures';

const NO_INPUT = { equal: [], percent: {}, amount: {} };

it('reads percentages with either decimal mark and a percent sign', () => {
  const { split } = parseSplitDraft(
    { ...NO_INPUT, mode: 'percent', percent: { A: '7,45', B: '42.55 %', C: '%50' } },
    'EUR',
    '.',
  );
  expect(split).toEqual(createSplit('percent', { A: 74_500, B: 425_500, C: 500_000 }));
});

it('leaves out people with an empty or zero share', () => {
  expect(
    parseSplitDraft({ ...NO_INPUT, mode: 'amount', amount: { A: '50', B: '', C: '0' } }, 'EUR', '.'),
  ).toEqual({
    split: createSplit('amount', { A: 5000 }),
    errors: new Map(),
  });
});

it('reports an error for each invalid share', () => {
  const { errors } = parseSplitDraft(
    { ...NO_INPUT, mode: 'amount', amount: { A: '12.50', B: '-5', C: '50%' } },
    'JPY',
    '.',
  );
  expect(Object.fromEntries(errors)).toEqual({
    A: 'number_too_precise',
    B: 'number_negative',
    C: 'number_malformed',
  });
});

it('previews an incomplete split as it is typed', () => {
  const expense = createExpense({
    amountLocal: 5000,
    split: createSplit('percent', { A: 500_000, B: 400_000 }),
  });
  expect(Object.fromEntries(previewShares(expense))).toEqual({ A: 2500, B: 2000 });
});

it("previews a complete split with the payer's remainder", () => {
  const expense = createExpense({ amountLocal: 5000, split: createSplit('amount', { A: 2000, B: 2999 }) });
  expect(Object.fromEntries(previewShares(expense))).toEqual({ A: 2001, B: 2999 });
});

it('reads any reopened split back, in any region', () => {
  assertProperty(
    fc.property(sharedExpenseArbitrary, formatterArbitrary, ({ split, currency }, formatter) => {
      const parsed = parseSplitDraft(
        createSplitDraft(split, currency, formatter),
        currency,
        formatter.decimalMark,
      );
      expect(parsed.split).toEqual({ ...split, parts: split.parts.filter(({ weight }) => weight > 0) });
    }),
  );
});
