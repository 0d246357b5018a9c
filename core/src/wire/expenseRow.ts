import type { ExpensePayload } from './expenseSchema';
import { getShare } from '../ledger/expense';
import type { Expense, Pacing } from '../ledger/types';
import {
  type DecimalString,
  scaleDecimal,
  toDecimalString,
  toMinorUnits,
  unscaleDecimal,
} from '../money/amount';
import type { CurrencyCode } from '../money/currencies';
import { computeShares, getWeightDecimals, type Split } from '../splits/shares';

type SplitPayload = ExpensePayload['splits'][number];

export interface ExpenseContent extends ExpensePayload {
  created_by: string;
  created_at: string;
  amount_home: DecimalString | null;
  splits: (SplitPayload & { share_home: DecimalString | null })[];
}

export function decodeSplit(splits: readonly SplitPayload[], currency: CurrencyCode): Split {
  const mode = splits[0]?.mode ?? 'equal';
  const decimals = getWeightDecimals(mode, currency);
  return {
    mode,
    parts: splits.map((part) => ({
      participantId: part.participant_id,
      weight: mode === 'equal' ? 1 : scaleDecimal(part.value ?? '0', decimals),
    })),
  };
}

function decodePacing({ one_off, spread }: ExpensePayload): Pacing {
  if (spread) return { kind: 'spread', startDate: spread.start_date, endDate: spread.end_date };
  return { kind: one_off ? 'one_off' : 'daily' };
}

export function decodeExpense(
  id: string,
  content: Omit<ExpenseContent, 'splits'> & Pick<ExpensePayload, 'splits'>,
): Expense {
  const { currency, lat, lng } = content;
  const amountLocal = toMinorUnits(content.amount_local, currency);
  const amountHome =
    content.amount_home === null ? null : toMinorUnits(content.amount_home, content.home_currency);
  const split = decodeSplit(content.splits, currency);
  return {
    id,
    createdBy: content.created_by,
    createdAt: content.created_at,
    payerId: content.payer_id,
    amountLocal,
    currency,
    amountHome,
    homeCurrency: content.home_currency,
    rate: {
      source: content.rate_source,
      value: content.rate,
      date: content.rate_date,
      origin: content.rate_origin,
    },
    category: content.category,
    merchant: content.merchant || null,
    note: content.note || null,
    spentOn: content.spent_on,
    location: lat === null || lng === null ? null : { latitude: lat, longitude: lng },
    pacing: decodePacing(content),
    split,
    shares:
      amountHome === null
        ? []
        : computeShares(amountHome, { amountLocal, currency, split, payerId: content.payer_id }),
    lineItems: content.line_items.map(({ label, amount }) => ({
      label,
      amount: toMinorUnits(amount, currency),
    })),
  };
}

export function encodeExpense(expense: Expense): ExpenseContent {
  const { amountHome, currency, homeCurrency, pacing, split } = expense;
  const weightDecimals = getWeightDecimals(split.mode, currency);
  return {
    created_by: expense.createdBy,
    created_at: expense.createdAt,
    payer_id: expense.payerId,
    amount_local: toDecimalString(expense.amountLocal, currency),
    currency,
    amount_home: amountHome === null ? null : toDecimalString(amountHome, homeCurrency),
    home_currency: homeCurrency,
    rate: expense.rate.value,
    rate_date: expense.rate.date,
    rate_source: expense.rate.source,
    rate_origin: expense.rate.origin,
    category: expense.category,
    merchant: expense.merchant,
    note: expense.note,
    spent_on: expense.spentOn,
    lat: expense.location?.latitude ?? null,
    lng: expense.location?.longitude ?? null,
    one_off: pacing.kind === 'one_off',
    spread: pacing.kind === 'spread' ? { start_date: pacing.startDate, end_date: pacing.endDate } : null,
    splits: split.parts.map(({ participantId, weight }) => ({
      participant_id: participantId,
      mode: split.mode,
      value: unscaleDecimal(weight, weightDecimals),
      share_home:
        amountHome === null ? null : toDecimalString(getShare(expense, participantId), homeCurrency),
    })),
    line_items: expense.lineItems.map(({ label, amount }) => ({
      label,
      amount: toDecimalString(amount, currency),
    })),
  };
}
