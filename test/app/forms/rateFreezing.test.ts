import type { Expense } from '@waypurse/core/ledger/types';
import {
  applyRateLookup,
  createManualRate,
  type ExpenseRate,
  isSameRateKey,
  type KeyedRate,
  preserveFrozenRate,
  type RateKey,
  UNKNOWN_RATE,
} from '@waypurse/core/rates/expenseRate';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createDraft, createLedger, ENGLISH, TODAY } from './fixtures';
import {
  changeRateKey,
  createDraftFromExpense,
  createDraftSchema,
  dropsManualRate,
  type ExpenseDraft,
} from '../../../app/src/services/expenseDraft';
import { assertProperty, createExpense } from '../../core/fixtures';

type FormEvent =
  | { type: 'editAmount'; text: string }
  | { type: 'changeKey'; changes: Partial<RateKey> }
  | { type: 'enterManualRate'; value: string }
  | { type: 'receiveReply'; reply: KeyedRate }
  | { type: 'saveAndReopen' };

interface FormState {
  draft: ExpenseDraft;
  saved?: Expense;
}

const ledger = createLedger();
const schema = createDraftSchema('.');
const valueArbitrary = fc.integer({ min: 1, max: 9999 }).map(String);
const keyModel = { currency: fc.constantFrom('THB', 'GBP'), spentOn: fc.constantFrom(TODAY, '2026-02-12') };

/** A reply for any key, as a retry or a late lookup delivers it: a live rate, an estimate or nothing. */
const replyArbitrary = fc
  .record({
    ...keyModel,
    value: fc.option(valueArbitrary),
    source: fc.constantFrom('live', 'live', 'pending'),
  })
  .map(({ value, source, ...key }) => {
    const rate: ExpenseRate =
      value === null ? UNKNOWN_RATE : { source, value, date: key.spentOn, origin: 'ecb' };
    return { ...key, homeCurrency: 'EUR', rate };
  });

const eventArbitrary: fc.Arbitrary<FormEvent> = fc.oneof(
  fc.record({ type: fc.constant('editAmount'), text: valueArbitrary }),
  fc.record({ type: fc.constant('changeKey'), changes: fc.record(keyModel, { requiredKeys: [] }) }),
  fc.record({ type: fc.constant('enterManualRate'), value: valueArbitrary }),
  fc.record({ type: fc.constant('saveAndReopen') }),
  { arbitrary: fc.record({ type: fc.constant('receiveReply'), reply: replyArbitrary }), weight: 5 },
);

function applyEvent({ draft, saved }: FormState, event: FormEvent): FormState {
  switch (event.type) {
    case 'editAmount':
      return { saved, draft: { ...draft, amount: { text: event.text, typedCurrency: draft.currency } } };
    case 'changeKey':
      return { saved, draft: changeRateKey(draft, event.changes, saved) };
    case 'enterManualRate':
      return { saved, draft: { ...draft, rate: createManualRate(event.value, 'typed', draft.spentOn) } };
    case 'receiveReply':
      return { saved, draft: { ...draft, rate: applyRateLookup(draft, event.reply) } };
    case 'saveAndReopen': {
      const fields = schema.parse(draft);
      const expense = createExpense({
        ...fields,
        rate: saved ? preserveFrozenRate(saved, fields) : fields.rate,
      });
      return { saved: expense, draft: createDraftFromExpense(ledger, expense, ENGLISH) };
    }
  }
}

/** Calls `checkTransition` for each step of random event sequences. */
function assertInvariant(
  checkTransition: (before: FormState, event: FormEvent, after: FormState) => void,
): void {
  expect.hasAssertions();
  assertProperty(
    fc.property(fc.array(eventArbitrary, { maxLength: 60, size: 'max' }), (events) => {
      let state: FormState = { draft: createDraft('10') };
      for (const event of events) {
        const nextState = applyEvent(state, event);
        checkTransition(state, event, nextState);
        state = nextState;
      }
    }),
  );
}

it.each(['live', 'manual'])('changes a %s rate only for a new currency, date or manual rate', (source) => {
  assertInvariant((before, event, after) => {
    if (before.draft.rate.source !== source || event.type === 'enterManualRate') return;
    if (isSameRateKey(before.draft, after.draft)) expect(after.draft.rate).toEqual(before.draft.rate);
  });
});

it('shows the saved live rate whenever the form has the saved currency and date and no manual rate', () => {
  assertInvariant((_before, _event, { draft, saved }) => {
    if (saved?.rate.source !== 'live' || draft.rate.source === 'manual') return;
    if (isSameRateKey(saved, draft)) expect(draft.rate).toEqual(saved.rate);
  });
});

it('never applies a reply for another currency or date', () => {
  assertInvariant((before, event, after) => {
    if (event.type !== 'receiveReply' || isSameRateKey(before.draft, event.reply)) return;
    expect(after.draft.rate).toEqual(before.draft.rate);
  });
});

it('asks exactly when a new currency or date drops a manual rate', () => {
  assertInvariant((before, event, after) => {
    if (event.type !== 'changeKey') return;
    const expected = before.draft.rate.source === 'manual' && after.draft.rate.source !== 'manual';
    expect(dropsManualRate(before.draft, after.draft, !before.saved)).toBe(expected);
  });
});
