import type { CustomCategory, Expense, Participant, Settlement, Trip } from '@waypurse/core/ledger/types';
import { createNumberFormatter } from '@waypurse/core/money/numberFormatter';

import { createEmptyDraft, type ExpenseDraft } from '../../../app/src/services/expenseDraft';
import type { Ledger, Tracked } from '../../../app/src/services/ledger';
import { createDefaultTrip } from '../../../app/src/services/tripDraft';

export const TODAY = '2026-02-11';
export const ENGLISH = createNumberFormatter('en-US');

export interface LedgerOptions {
  trip?: Partial<Trip>;
  participants?: Participant[];
  categories?: CustomCategory[];
  expenses?: Expense[];
  settlements?: Settlement[];
  preferences?: Partial<Ledger['preferences']>;
}

function toTracked<Entity>(entity: Entity): Tracked<Entity> {
  return { ...entity, revision: { editId: 'edit', updatedAt: `${TODAY}T12:00:00.000Z` }, isQueued: false };
}

export function createParticipant(id: string, fields?: Partial<Participant>): Participant {
  return { id, name: id, role: 'guest', userId: null, isFormerMember: false, ...fields };
}

/** Defaults to a week in Thailand from `TODAY`, kept in euros and shared by A, who is the user, B and C. */
export function createLedger(options: LedgerOptions = {}): Ledger {
  const {
    participants = ['A', 'B', 'C'].map((id) => createParticipant(id)),
    categories = [],
    expenses = [],
    settlements = [],
  } = options;
  return {
    trip: toTracked({
      ...createDefaultTrip('EUR', TODAY),
      id: 'trip',
      ownerId: 'user-a',
      ownerParticipantId: 'A',
      name: 'Thailand',
      defaultCurrency: 'THB',
      ...options.trip,
    }),
    participants: participants.map(toTracked),
    selfId: 'A',
    categories: categories.map(toTracked),
    expenses: expenses.map(toTracked),
    settlements: settlements.map(toTracked),
    receiptPaths: new Map(),
    preferences: { lastCurrency: null, cashRates: [], dismissedExpenseIds: [], ...options.preferences },
  };
}

export function createDraft(amountText: string, fields?: Partial<ExpenseDraft>): ExpenseDraft {
  const draft = { ...createEmptyDraft(createLedger(), TODAY), ...fields };
  return { ...draft, amount: { text: amountText, typedCurrency: draft.currency } };
}
