import type { Day } from '@waypurse/core/calendar';
import type { CategoryKey, ExpenseFields } from '@waypurse/core/ledger/types';
import { LIMITS } from '@waypurse/core/limits';
import {
  countRequiredParts,
  type DecimalString,
  type MinorUnits,
  toDecimalString,
  toMinorUnits,
} from '@waypurse/core/money/amount';
import type { CurrencyCode } from '@waypurse/core/money/currencies';
import { type AmountInput, evaluateAmount, type ExpressionError } from '@waypurse/core/money/expression';
import type { NumberFormatter } from '@waypurse/core/money/numberFormatter';
import type { DecimalMark } from '@waypurse/core/money/numberParser';
import { convertToHome } from '@waypurse/core/rates/conversion';
import {
  createInitialRate,
  createManualRate,
  type ExpenseRate,
  isSameRateKey,
  type KeyedRate,
  preserveFrozenRate,
  type RateKey,
} from '@waypurse/core/rates/expenseRate';
import { createFailure, type Result } from '@waypurse/core/result';
import { createEqualSplit, isSplitComplete, type Split } from '@waypurse/core/splits/shares';
import { removeUnstorableCharacters } from '@waypurse/core/text';
import { z } from 'zod';

import { type Ledger, listCurrentParticipantIds } from './ledger';
import type { ReceiptImage } from './receiptImages';
import type { TripPreferences } from '../db/schema';

export type CashRates = TripPreferences['cashRates'];

/** The state of the expense form. */
export interface ExpenseDraft extends Omit<ExpenseFields, 'amountLocal' | 'category' | 'merchant' | 'note'> {
  amount: AmountInput;
  category: CategoryKey | null;
  merchant: string;
  note: string;
  receipt: ReceiptImage | null;
  cashRates: CashRates;
}

export type DraftAmountError = ExpressionError | 'amount_not_positive';

/** An amount that needs more parts than this is a typing mistake rather than a large purchase. */
const MAX_PART_COUNT = 20;

export function findCashRate(cashRates: CashRates, key: RateKey): CashRates[number] | undefined {
  return cashRates.find((rate) => rate.currency === key.currency && rate.homeCurrency === key.homeCurrency);
}

function createRateForNewExpense(key: RateKey, cashRates: CashRates): ExpenseRate {
  const cashRate = findCashRate(cashRates, key);
  return cashRate ? createManualRate(cashRate.value, 'cash', key.spentOn) : createInitialRate(key);
}

export function createAmountInput(
  amount: MinorUnits,
  currency: CurrencyCode,
  formatter: NumberFormatter,
): AmountInput {
  return {
    text: formatter.formatAmount(amount, currency, { trimZeroFraction: true }),
    typedCurrency: currency,
  };
}

/** The currency last used on this phone, or else the trip's default. */
export function getLocalCurrency({ preferences, trip }: Ledger): CurrencyCode {
  return preferences.lastCurrency ?? trip.defaultCurrency;
}

export function findLatestRate({ expenses }: Ledger, currency: CurrencyCode): DecimalString | null {
  return (
    expenses.find((expense) => expense.currency === currency && expense.rate.value !== null)?.rate.value ??
    null
  );
}

export function createEmptyDraft(ledger: Ledger, today: Day): ExpenseDraft {
  const { trip, preferences, selfId } = ledger;
  const key = {
    currency: getLocalCurrency(ledger),
    homeCurrency: trip.homeCurrency,
    spentOn: today,
  };
  return {
    ...key,
    amount: { text: '', typedCurrency: key.currency },
    rate: createRateForNewExpense(key, preferences.cashRates),
    category: null,
    merchant: '',
    note: '',
    location: null,
    pacing: { kind: 'daily' },
    payerId: selfId,
    split: createEqualSplit(listCurrentParticipantIds(ledger)),
    lineItems: [],
    receipt: null,
    cashRates: preferences.cashRates,
  };
}

/** Loads an expense into the form. A rejected one may name people or a home currency that the trip no longer has. */
export function createDraftFromExpense(
  ledger: Ledger,
  expense: ExpenseFields & { id: string },
  formatter: NumberFormatter,
): ExpenseDraft {
  const { currency, spentOn, category, location, pacing, lineItems } = expense;
  const emptyDraft = createEmptyDraft(ledger, spentOn);
  const isParticipant = (id: string): boolean =>
    ledger.participants.some((participant) => participant.id === id);
  const path = ledger.receiptPaths.get(expense.id);
  return {
    ...emptyDraft,
    currency,
    category,
    location,
    pacing,
    lineItems,
    amount: createAmountInput(expense.amountLocal, currency, formatter),
    rate:
      expense.homeCurrency === emptyDraft.homeCurrency
        ? expense.rate
        : createInitialRate({ ...emptyDraft, currency }),
    merchant: expense.merchant ?? '',
    note: expense.note ?? '',
    payerId: isParticipant(expense.payerId) ? expense.payerId : emptyDraft.payerId,
    split: expense.split.parts.every((part) => isParticipant(part.participantId))
      ? expense.split
      : emptyDraft.split,
    receipt: path ? { kind: 'stored', path } : null,
  };
}

/** Removes everyone but `participantIds` from an equal split. A custom one that names others becomes equal. */
function restrictSplit(split: Split, participantIds: readonly string[]): Split {
  const remainingIds = split.parts
    .map((part) => part.participantId)
    .filter((id) => participantIds.includes(id));
  if (remainingIds.length === split.parts.length) return split;
  return createEqualSplit(remainingIds.length > 0 ? remainingIds : participantIds);
}

/** Starts a new expense for `today` from an earlier one, without the people who have since left the trip. */
export function createRepeatDraft(
  ledger: Ledger,
  expense: ExpenseFields & { id: string },
  today: Day,
  formatter: NumberFormatter,
): ExpenseDraft {
  const draft = { ...createDraftFromExpense(ledger, expense, formatter), spentOn: today };
  const participantIds = listCurrentParticipantIds(ledger);
  return {
    ...draft,
    payerId: participantIds.includes(draft.payerId) ? draft.payerId : ledger.selfId,
    split: restrictSplit(draft.split, participantIds),
    rate: createRateForNewExpense(draft, draft.cashRates),
    pacing: { kind: 'daily' },
    note: '',
    lineItems: [],
    receipt: null,
  };
}

/** Keeps the figures of line items and split amounts under another currency, rounded to its decimals. */
function rescaleAmounts(
  draft: ExpenseDraft,
  currency: CurrencyCode,
): Pick<ExpenseDraft, 'lineItems' | 'split'> {
  const { lineItems, split } = draft;
  const rescale = (amount: MinorUnits): MinorUnits =>
    toMinorUnits(toDecimalString(amount, draft.currency), currency);
  return {
    lineItems: lineItems.map((item) => ({ ...item, amount: rescale(item.amount) })),
    split:
      split.mode === 'amount'
        ? { ...split, parts: split.parts.map((part) => ({ ...part, weight: rescale(part.weight) })) }
        : split,
  };
}

/** Changes the currency or date, which drops the rate. `original` is the saved copy when editing. */
export function changeRateKey(
  draft: ExpenseDraft,
  changes: Partial<RateKey>,
  original?: KeyedRate,
): ExpenseDraft {
  const changed = { ...draft, ...changes };
  if (isSameRateKey(draft, changed)) return draft;
  return {
    ...changed,
    rate: original
      ? preserveFrozenRate(original, { ...changed, rate: createInitialRate(changed) })
      : createRateForNewExpense(changed, draft.cashRates),
    ...rescaleAmounts(draft, changed.currency),
  };
}

/** Whether going from `draft` to `changed` loses a rate that the user entered and that is not kept for cash. */
export function dropsManualRate(draft: ExpenseDraft, changed: ExpenseDraft, isNewExpense: boolean): boolean {
  const isKeptForCash = isNewExpense && findCashRate(draft.cashRates, draft)?.value === draft.rate.value;
  return draft.rate.source === 'manual' && changed.rate !== draft.rate && !isKeptForCash;
}

export function evaluateDraftAmount(
  draft: ExpenseDraft,
  decimalMark: DecimalMark,
): Result<MinorUnits, DraftAmountError> {
  const amount = evaluateAmount(draft.amount, draft.currency, decimalMark);
  if (!amount.ok) return amount;
  if (amount.value === 0) return createFailure('amount_not_positive');
  const amountHome = draft.rate.value === null ? 0 : convertToHome(amount.value, draft.rate.value, draft);
  const isTooLarge =
    countRequiredParts(amount.value, draft.currency) > MAX_PART_COUNT || amountHome >= LIMITS.minorUnits;
  return isTooLarge ? createFailure('number_too_large') : amount;
}

/** Validates a draft and converts it to an expense. Issue messages are codes that the form translates. */
export function createDraftSchema(decimalMark: DecimalMark): z.ZodType<ExpenseFields, ExpenseDraft> {
  return z.custom<ExpenseDraft>().transform((draft, context) => {
    const { amount, receipt, cashRates, ...fields } = draft;
    const amountLocal = evaluateDraftAmount(draft, decimalMark);
    if (!amountLocal.ok) {
      context.addIssue({ code: 'custom', path: ['amount'], message: amountLocal.error });
      return z.NEVER;
    }
    const expense = {
      ...fields,
      amountLocal: amountLocal.value,
      category: draft.category ?? 'other',
      merchant: removeUnstorableCharacters(draft.merchant).trim() || null,
      note: removeUnstorableCharacters(draft.note).trim() || null,
    };
    if (!isSplitComplete(expense))
      context.addIssue({ code: 'custom', path: ['split'], message: 'split_incomplete' });
    if (draft.note.trim().length > LIMITS.noteLength)
      context.addIssue({ code: 'custom', path: ['note'], message: 'note_too_long' });
    return expense;
  });
}
