import { type DecimalString, type MinorUnits } from '@waypurse/core/money/amount';
import type { NumberFormatter } from '@waypurse/core/money/numberFormatter';
import { type DecimalMark, parseNumber } from '@waypurse/core/money/numberParser';
import {
  computeRate,
  convertToHome,
  type CurrencyPair,
  deriveRate,
  invertRate,
  isValidManualRate,
  quoteRate,
} from '@waypurse/core/rates/conversion';
import { createFailure, createSuccess, type Result } from '@waypurse/core/result';

import { type CashRates, type ExpenseDraft, findCashRate } from './expenseDraft';
import { parsePositiveAmount } from './formSchemas';

/** The state of the rate sheet. */
export interface RateDraft {
  method: 'reference' | 'typed' | 'cash' | 'card';
  /** Whether `typedRate` is local units per home unit, as in "1 EUR = 36.5 THB". */
  isPerHomeUnit: boolean;
  typedRate: string;
  /** The rate that `typedRate` was filled from. Its inverse is shown rounded, so it is reused until the text changes. */
  prefilledRate: DecimalString | null;
  cashReceived: string;
  cashPaid: string;
  cardCharge: string;
  /** Whether to use the rate for the trip's new expenses in this currency. */
  isKept: boolean;
}

export type RateTextField = 'typedRate' | 'cashReceived' | 'cashPaid' | 'cardCharge';

export interface RateDraftError {
  field: RateTextField;
  code: string;
}

interface RateInputContext extends CurrencyPair {
  /** Null while the form has no valid amount. */
  amountLocal: MinorUnits | null;
  decimalMark: DecimalMark;
}

const TYPED_RATE_DECIMALS = 15;

/** Returns the fields that show `rate` in its readable direction. */
export function toTypedRate(
  rate: DecimalString,
  pair: CurrencyPair,
  formatter: NumberFormatter,
): Pick<RateDraft, 'isPerHomeUnit' | 'typedRate' | 'prefilledRate'> {
  const quote = quoteRate(rate, pair);
  return {
    isPerHomeUnit: quote.unitCurrency === pair.homeCurrency,
    typedRate: formatter.formatEditableNumber(quote.value),
    prefilledRate: rate,
  };
}

export function createRateDraft(
  expense: ExpenseDraft,
  amountLocal: MinorUnits | null,
  isUnsupported: boolean,
  formatter: NumberFormatter,
): RateDraft {
  const { source, origin, value } = expense.rate;
  const emptyDraft: RateDraft = {
    method: isUnsupported ? 'typed' : 'reference',
    isPerHomeUnit: Number(value) < 1,
    typedRate: '',
    prefilledRate: null,
    cashReceived: '',
    cashPaid: '',
    cardCharge: '',
    isKept: false,
  };
  if (source !== 'manual' || value === null) return emptyDraft;
  if (origin === 'card' && amountLocal !== null) {
    return {
      ...emptyDraft,
      method: 'card',
      cardCharge: formatter.formatEditableAmount(
        convertToHome(amountLocal, value, expense),
        expense.homeCurrency,
      ),
    };
  }
  return {
    ...emptyDraft,
    ...toTypedRate(value, expense, formatter),
    method: 'typed',
    isKept: findCashRate(expense.cashRates, expense)?.value === value,
  };
}

function parseTypedRate(draft: RateDraft, decimalMark: DecimalMark): Result<DecimalString, RateDraftError> {
  const typed = parseNumber(draft.typedRate, { decimals: TYPED_RATE_DECIMALS, decimalMark });
  if (!typed.ok)
    return createFailure({
      field: 'typedRate',
      code: typed.error === 'number_empty' ? 'rate_required' : typed.error,
    });
  if (Number(typed.value) === 0) return createFailure({ field: 'typedRate', code: 'rate_out_of_range' });

  const { isPerHomeUnit, prefilledRate } = draft;
  if (prefilledRate !== null && typed.value === (isPerHomeUnit ? invertRate(prefilledRate) : prefilledRate)) {
    return checkRange(prefilledRate, 'typedRate');
  }
  return checkRange(isPerHomeUnit ? computeRate(1, typed.value) : computeRate(typed.value, 1), 'typedRate');
}

function checkRange(rate: DecimalString, field: RateTextField): Result<DecimalString, RateDraftError> {
  return isValidManualRate(rate) ? createSuccess(rate) : createFailure({ field, code: 'rate_out_of_range' });
}

function deriveFromHomeAmount(
  draft: RateDraft,
  field: 'cashPaid' | 'cardCharge',
  amountLocal: MinorUnits,
  context: RateInputContext,
): Result<DecimalString, RateDraftError> {
  const amountHome = parsePositiveAmount(draft[field], context.homeCurrency, context.decimalMark);
  return amountHome.ok
    ? checkRange(deriveRate(amountLocal, amountHome.value, context), field)
    : createFailure({ field, code: amountHome.error });
}

/** Returns the manual rate that the draft describes. Its method must not be "reference". */
export function parseManualRate(
  draft: RateDraft,
  context: RateInputContext,
): Result<DecimalString, RateDraftError> {
  if (draft.method === 'card') {
    if (context.amountLocal === null) return createFailure({ field: 'cardCharge', code: 'amount_first' });
    return deriveFromHomeAmount(draft, 'cardCharge', context.amountLocal, context);
  }
  if (draft.method === 'cash') {
    const received = parsePositiveAmount(draft.cashReceived, context.currency, context.decimalMark);
    if (!received.ok) return createFailure({ field: 'cashReceived', code: received.error });
    return deriveFromHomeAmount(draft, 'cashPaid', received.value, context);
  }
  return parseTypedRate(draft, context.decimalMark);
}

/**
 * Returns the trip's kept rates after the sheet is applied. Only the "own rate" methods show the switch, so one
 * card payment or one use of the reference leaves a kept rate on.
 */
export function updateCashRates(
  expense: ExpenseDraft,
  draft: RateDraft,
  manualRate: DecimalString | null,
): CashRates {
  const { cashRates, currency, homeCurrency } = expense;
  if (draft.method === 'card' || manualRate === null) return cashRates;
  const keptRate = findCashRate(cashRates, expense);
  const otherRates = cashRates.filter((rate) => rate !== keptRate);
  if (draft.isKept) return [...otherRates, { currency, homeCurrency, value: manualRate }];
  const wasSwitchedOff = keptRate?.value === expense.rate.value;
  return wasSwitchedOff ? otherRates : cashRates;
}
