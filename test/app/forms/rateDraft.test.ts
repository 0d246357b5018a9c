import { convertToHome, deriveRate, isValidManualRate } from '@waypurse/core/rates/conversion';
import { createManualRate } from '@waypurse/core/rates/expenseRate';
import { createFailure, createSuccess } from '@waypurse/core/result';
import fc from 'fast-check';
import { assert, describe, expect, it } from 'vitest';

import { createDraft, ENGLISH, TODAY } from './fixtures';
import {
  createRateDraft,
  parseManualRate,
  type RateDraft,
  updateCashRates,
} from '../../../app/src/services/rateDraft';
import { createAmountArbitrary, formatterArbitrary } from '../../core/arbitraries';
import { assertProperty } from '../../core/fixtures';

const CONTEXT = { currency: 'THB', homeCurrency: 'EUR', amountLocal: 73_000, decimalMark: '.' } as const;
const EMPTY_DRAFT = createRateDraft(createDraft('730'), 73_000, false, ENGLISH);

function reopenRate(value: string, origin: 'typed' | 'card' | 'cash', formatter = ENGLISH): RateDraft {
  return createRateDraft(
    createDraft('730', { rate: createManualRate(value, origin, TODAY) }),
    73_000,
    false,
    formatter,
  );
}

describe('parseManualRate', () => {
  it('converts 730 THB at "1 EUR = 36.5 THB" to 20.00', () => {
    const rate = parseManualRate(
      { ...EMPTY_DRAFT, method: 'typed', isPerHomeUnit: true, typedRate: '36.5' },
      CONTEXT,
    );
    assert(rate.ok);
    expect(convertToHome(73_000, rate.value, CONTEXT)).toBe(2000);
  });

  it('derives 0.006435 from 64.35 charged for 10,000 JPY', () => {
    const context = { ...CONTEXT, currency: 'JPY', amountLocal: 10_000 };
    expect(parseManualRate({ ...EMPTY_DRAFT, method: 'card', cardCharge: '64.35' }, context)).toEqual(
      createSuccess('0.006435'),
    );
  });

  it.each([
    [10_000, 'JPY', '64.35', 6435],
    [9_000_000, 'VND', '300.00', 30_000],
  ])('converts %i %s to exactly the card charge of %s', (amountLocal, currency, cardCharge, expected) => {
    const context = { ...CONTEXT, currency, amountLocal };
    const rate = parseManualRate({ ...EMPTY_DRAFT, method: 'card', cardCharge }, context);
    assert(rate.ok);
    expect(convertToHome(amountLocal, rate.value, context)).toBe(expected);
  });

  it('derives 0.0279 from 10,000 THB bought for 279 EUR', () => {
    expect(
      parseManualRate({ ...EMPTY_DRAFT, method: 'cash', cashReceived: '10,000', cashPaid: '279' }, CONTEXT),
    ).toEqual(createSuccess('0.0279'));
  });

  it.each<[Partial<RateDraft>, string, string]>([
    [{ typedRate: '' }, 'typedRate', 'rate_required'],
    [{ typedRate: '0' }, 'typedRate', 'rate_out_of_range'],
    [{ typedRate: '1000001', isPerHomeUnit: false }, 'typedRate', 'rate_out_of_range'],
    [{ typedRate: '0.0000001', isPerHomeUnit: true }, 'typedRate', 'rate_out_of_range'],
    [{ typedRate: '1.2.3' }, 'typedRate', 'number_malformed'],
    [{ method: 'cash', cashReceived: '0', cashPaid: '279' }, 'cashReceived', 'amount_not_positive'],
    [{ method: 'cash', cashReceived: '10000' }, 'cashPaid', 'number_empty'],
  ])('refuses %j', (changes, field, code) => {
    expect(parseManualRate({ ...EMPTY_DRAFT, method: 'typed', ...changes }, CONTEXT)).toEqual(
      createFailure({ field, code }),
    );
  });

  it('needs the amount before a card charge', () => {
    expect(
      parseManualRate(
        { ...EMPTY_DRAFT, method: 'card', cardCharge: '20' },
        { ...CONTEXT, amountLocal: null },
      ),
    ).toEqual(createFailure({ field: 'cardCharge', code: 'amount_first' }));
  });
});

describe('createRateDraft', () => {
  it('asks for a typed rate when no bank quotes the currency', () => {
    expect(createRateDraft(createDraft('500', { currency: 'RUB' }), 50_000, true, ENGLISH).method).toBe(
      'typed',
    );
  });

  it('shows a rate typed as 36.5 as 36.5', () => {
    expect(reopenRate('0.02739726', 'typed')).toMatchObject({
      method: 'typed',
      isPerHomeUnit: true,
      typedRate: '36.5',
    });
  });

  it('shows a card rate as the charge', () => {
    expect(reopenRate('0.028', 'card')).toMatchObject({ method: 'card', cardCharge: '20.44' });
  });

  it('inverts a reopened rate when its direction is swapped', () => {
    expect(parseManualRate({ ...reopenRate('0.02739726', 'typed'), isPerHomeUnit: false }, CONTEXT)).toEqual(
      createSuccess('36.5'),
    );
  });

  it('applies any reopened rate unchanged, in any region', () => {
    assertProperty(
      fc.property(
        createAmountArbitrary(10),
        createAmountArbitrary(10),
        formatterArbitrary,
        (received, paid, formatter) => {
          const value = deriveRate(received, paid, CONTEXT);
          fc.pre(isValidManualRate(value));
          const context = { ...CONTEXT, decimalMark: formatter.decimalMark };
          expect(parseManualRate(reopenRate(value, 'cash', formatter), context)).toEqual(
            createSuccess(value),
          );
        },
      ),
    );
  });
});

describe('updateCashRates', () => {
  const keptRate = { currency: 'THB', homeCurrency: 'EUR', value: '0.0279' };
  const expense = createDraft('730', {
    cashRates: [keptRate],
    rate: createManualRate('0.0279', 'cash', TODAY),
  });

  it('replaces the kept rate', () => {
    expect(updateCashRates(expense, { ...EMPTY_DRAFT, method: 'cash', isKept: true }, '0.03')).toEqual([
      { ...keptRate, value: '0.03' },
    ]);
  });

  it('removes the kept rate when it is switched off', () => {
    expect(updateCashRates(expense, { ...EMPTY_DRAFT, method: 'typed' }, '0.0279')).toEqual([]);
  });

  it.each([
    ['card', '0.03'],
    ['reference', null],
  ] as const)('leaves the kept rate on after one use of the %s rate', (method, manualRate) => {
    expect(updateCashRates(expense, { ...EMPTY_DRAFT, method }, manualRate)).toEqual([keptRate]);
  });
});
