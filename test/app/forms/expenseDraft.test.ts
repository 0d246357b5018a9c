import { createManualRate, UNKNOWN_RATE } from '@waypurse/core/rates/expenseRate';
import { createEqualSplit } from '@waypurse/core/splits/shares';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createDraft, createLedger, createParticipant, ENGLISH, TODAY } from './fixtures';
import {
  changeRateKey,
  createDraftFromExpense,
  createDraftSchema,
  createEmptyDraft,
  createRepeatDraft,
  dropsManualRate,
} from '../../../app/src/services/expenseDraft';
import { formatterArbitrary, PARTICIPANT_IDS, sharedExpenseArbitrary } from '../../core/arbitraries';
import { assertProperty, createExpense, createLiveRate, createSplit } from '../../core/fixtures';

const TOMORROW = '2026-02-12';
const LIVE_RATE = createLiveRate('0.027');
const CASH_RATES = [{ currency: 'THB', homeCurrency: 'EUR', value: '0.0279' }];
const schema = createDraftSchema('.');
const ledgerWithoutB = createLedger({
  participants: [
    createParticipant('A'),
    createParticipant('B', { isFormerMember: true }),
    createParticipant('C'),
  ],
});

describe('createEmptyDraft', () => {
  it("starts pending in the trip's default currency", () => {
    expect(createEmptyDraft(createLedger(), TODAY)).toMatchObject({ currency: 'THB', rate: UNKNOWN_RATE });
  });

  it('prefers the currency that was used last', () => {
    expect(createEmptyDraft(createLedger({ preferences: { lastCurrency: 'LAK' } }), TODAY).currency).toBe(
      'LAK',
    );
  });

  it('uses a kept cash rate as a manual rate', () => {
    const ledger = createLedger({ preferences: { cashRates: CASH_RATES } });
    expect(createEmptyDraft(ledger, TODAY).rate).toEqual(createManualRate('0.0279', 'cash', TODAY));
  });

  it('does not preselect a former member', () => {
    expect(createEmptyDraft(ledgerWithoutB, TODAY).split).toEqual(createEqualSplit(['A', 'C']));
  });
});

describe('createDraftFromExpense', () => {
  it('saves any expense unchanged, in any region', () => {
    const ledger = createLedger({ participants: PARTICIPANT_IDS.map((id) => createParticipant(id)) });
    assertProperty(
      fc.property(sharedExpenseArbitrary, formatterArbitrary, (expense, formatter) => {
        const draft = createDraftFromExpense(ledger, expense, formatter);
        expect(createExpense(createDraftSchema(formatter.decimalMark).parse(draft))).toEqual(expense);
      }),
    );
  });

  it('drops a rate to a home currency that the trip no longer has', () => {
    const expense = createExpense({ currency: 'THB', homeCurrency: 'USD', rate: LIVE_RATE });
    expect(createDraftFromExpense(createLedger(), expense, ENGLISH)).toMatchObject({
      homeCurrency: 'EUR',
      rate: UNKNOWN_RATE,
    });
  });

  it('replaces a payer and a split that name a deleted guest', () => {
    const expense = createExpense({ payerId: 'D', split: createEqualSplit(['A', 'D']) });
    expect(createDraftFromExpense(createLedger(), expense, ENGLISH)).toMatchObject({
      payerId: 'A',
      split: createEqualSplit(['A', 'B', 'C']),
    });
  });
});

describe('createRepeatDraft', () => {
  it('needs a new rate for the new day', () => {
    const expense = createExpense({ currency: 'THB', rate: LIVE_RATE });
    expect(createRepeatDraft(createLedger(), expense, TOMORROW, ENGLISH)).toMatchObject({
      spentOn: TOMORROW,
      rate: UNKNOWN_RATE,
    });
  });

  it('leaves a former member out of the payer and the split', () => {
    const expense = createExpense({ payerId: 'B', split: createEqualSplit(['A', 'B', 'C']) });
    expect(createRepeatDraft(ledgerWithoutB, expense, TOMORROW, ENGLISH)).toMatchObject({
      payerId: 'A',
      split: createEqualSplit(['A', 'C']),
    });
  });
});

describe('changeRateKey', () => {
  const draft = createDraft('50', { rate: LIVE_RATE });

  it.each([{ currency: 'JPY' }, { spentOn: TOMORROW }])('drops the rate for %j', (changes) => {
    expect(changeRateKey(draft, changes).rate).toEqual(UNKNOWN_RATE);
  });

  it('keeps the draft when the same currency is chosen again', () => {
    expect(changeRateKey(draft, { currency: 'THB' })).toBe(draft);
  });

  it('restores the frozen rate when the saved date is chosen again', () => {
    const moved = changeRateKey(draft, { spentOn: TOMORROW }, draft);
    expect(changeRateKey(moved, { spentOn: TODAY }, draft).rate).toBe(LIVE_RATE);
  });

  it('keeps the figures of a split by amounts', () => {
    const splitDraft = { ...draft, split: createSplit('amount', { A: 2000, B: 3000 }) };
    expect(changeRateKey(splitDraft, { currency: 'JPY' }).split).toEqual(
      createSplit('amount', { A: 20, B: 30 }),
    );
  });

  it('keeps the figures of line items', () => {
    const itemizedDraft = { ...draft, lineItems: [{ label: 'Tea', amount: 250 }] };
    expect(changeRateKey(itemizedDraft, { currency: 'JOD' }).lineItems).toEqual([
      { label: 'Tea', amount: 2500 },
    ]);
  });
});

it.each([
  ['a typed rate', createManualRate('0.03', 'typed', TODAY), true, true],
  ['a live rate', LIVE_RATE, true, false],
  ['the kept cash rate of a new expense', createManualRate('0.0279', 'cash', TODAY), true, false],
  ['the cash rate of a saved expense', createManualRate('0.0279', 'cash', TODAY), false, true],
])('decides whether to ask before dropping %s', (_, rate, isNewExpense, expected) => {
  const draft = createDraft('50', { rate, cashRates: CASH_RATES });
  expect(dropsManualRate(draft, changeRateKey(draft, { currency: 'JPY' }), isNewExpense)).toBe(expected);
});

describe('createDraftSchema', () => {
  it('saves an amount alone, without waiting for a rate', () => {
    expect(schema.parse(createDraft('12.50'))).toMatchObject({
      amountLocal: 1250,
      category: 'other',
      merchant: null,
      note: null,
      rate: UNKNOWN_RATE,
    });
  });

  it('accepts an amount above the limit, which is saved in parts', () => {
    expect(schema.parse(createDraft('12,500,000', { currency: 'IDR' })).amountLocal).toBe(1_250_000_000);
  });

  it('removes characters that the server cannot store', () => {
    expect(schema.parse(createDraft('5', { merchant: 'Pizza 🍕 \ud83c', note: 'a\0b' }))).toMatchObject({
      merchant: 'Pizza 🍕',
      note: 'ab',
    });
  });

  it.each([
    ['an empty amount', createDraft(''), 'amount', 'number_empty'],
    ['zero', createDraft('0'), 'amount', 'amount_not_positive'],
    ['an amount of more than 20 parts', createDraft('200000000'), 'amount', 'number_too_large'],
    [
      '12.50 after a change to yen',
      changeRateKey(createDraft('12.50'), { currency: 'JPY' }),
      'amount',
      'number_too_precise',
    ],
    [
      'a split by amounts after the amount changed',
      createDraft('60', { split: createSplit('amount', { A: 2000, B: 3000 }) }),
      'split',
      'split_incomplete',
    ],
    ['a note of 2,001 characters', createDraft('5', { note: 'a'.repeat(2001) }), 'note', 'note_too_long'],
  ])('refuses %s', (_, draft, field, message) => {
    expect(schema.safeParse(draft).error?.issues).toMatchObject([{ path: [field], message }]);
  });
});
