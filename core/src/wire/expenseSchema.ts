import { z } from 'zod';

import { LIMITS } from '../limits';
import { decodeSplit } from './expenseRow';
import {
  categoryKeySchema,
  createTextSchema,
  currencySchema,
  daySchema,
  decimalSchema,
  idSchema,
  instantSchema,
  isPositiveAmount,
  isRepresentable,
  signedDecimalSchema,
} from './primitives';
import { countDecimals, toMinorUnits } from '../money/amount';
import { convertToHome, isValidManualRate } from '../rates/conversion';
import { RATE_ORIGINS, RATE_SOURCES } from '../rates/expenseRate';
import { getWeightDecimals, isSplitComplete, SPLIT_MODES } from '../splits/shares';

const expenseFieldsSchema = z.object({
  payer_id: idSchema,
  amount_local: decimalSchema,
  currency: currencySchema,
  home_currency: currencySchema,
  rate: decimalSchema.nullable().default(null),
  rate_date: daySchema.nullable().default(null),
  rate_source: z.enum(RATE_SOURCES),
  rate_origin: z.enum(RATE_ORIGINS).nullable().default(null),
  category: categoryKeySchema,
  merchant: createTextSchema(LIMITS.merchantLength).nullable().default(null),
  note: createTextSchema(LIMITS.noteLength).nullable().default(null),
  spent_on: daySchema,
  lat: z.number().min(-90).max(90).nullable().default(null),
  lng: z.number().min(-180).max(180).nullable().default(null),
  one_off: z.boolean().default(false),
  spread: z.object({ start_date: daySchema, end_date: daySchema }).nullable().default(null),
  splits: z
    .array(
      z.object({
        participant_id: idSchema,
        mode: z.enum(SPLIT_MODES),
        value: decimalSchema.nullable().default(null),
      }),
    )
    .min(1)
    .max(LIMITS.participantsPerTrip),
  line_items: z
    .array(z.object({ label: createTextSchema(LIMITS.lineItemLabelLength), amount: signedDecimalSchema }))
    .max(LIMITS.lineItemsPerExpense)
    .default([]),
  created_at: instantSchema.optional(),
});

export type ExpensePayload = z.infer<typeof expenseFieldsSchema>;

interface FieldIssue {
  field: keyof ExpensePayload;
  message: string;
}

function findAmountIssue({ amount_local, currency, line_items }: ExpensePayload): FieldIssue | null {
  if (!isPositiveAmount(amount_local, currency) || Number(amount_local) >= LIMITS.expenseAmount) {
    return {
      field: 'amount_local',
      message: `must be above 0, below ${LIMITS.expenseAmount} and within the decimals of ${currency}`,
    };
  }
  if (!line_items.every((item) => isRepresentable(item.amount, currency))) {
    return { field: 'line_items', message: `must hold amounts within the decimals of ${currency}` };
  }
  return null;
}

function findRateIssue({
  amount_local,
  currency,
  home_currency,
  rate,
  rate_source,
}: ExpensePayload): FieldIssue | null {
  if (rate === null) {
    return rate_source === 'pending'
      ? null
      : { field: 'rate', message: 'is required unless rate_source is "pending"' };
  }
  if (Number(rate) === 0 || (rate_source === 'manual' && !isValidManualRate(rate))) {
    return { field: 'rate', message: `must be above 0 and, when manual, at most ${LIMITS.manualRate}` };
  }
  const amountHome = convertToHome(toMinorUnits(amount_local, currency), rate, {
    currency,
    homeCurrency: home_currency,
  });
  return amountHome < LIMITS.minorUnits
    ? null
    : { field: 'rate', message: 'gives an amount_home of more than 15 digits' };
}

function findSplitIssue({ amount_local, currency, splits }: ExpensePayload): FieldIssue | null {
  const split = decodeSplit(splits, currency);
  if (splits.some(({ mode }) => mode !== split.mode))
    return { field: 'splits', message: 'must all have the same mode' };
  if (new Set(splits.map((part) => part.participant_id)).size < splits.length) {
    return { field: 'splits', message: 'must name each participant once' };
  }
  const decimals = getWeightDecimals(split.mode, currency);
  if (
    split.mode !== 'equal' &&
    splits.some(({ value }) => value === null || countDecimals(value) > decimals)
  ) {
    return { field: 'splits', message: `must have values with at most ${decimals} decimals` };
  }
  const isComplete = isSplitComplete({ amountLocal: toMinorUnits(amount_local, currency), currency, split });
  return isComplete
    ? null
    : { field: 'splits', message: 'must total 100 percent or amount_local, within 0.01' };
}

function findOptionIssue({ lat, lng, one_off, spread }: ExpensePayload): FieldIssue | null {
  if ((lat === null) !== (lng === null)) return { field: 'lng', message: 'must be set together with lat' };
  if (spread && one_off) return { field: 'spread', message: 'must be null when one_off is true' };
  if (spread && spread.end_date < spread.start_date)
    return { field: 'spread', message: 'must not end before it starts' };
  return null;
}

export const expensePayloadSchema = expenseFieldsSchema.superRefine((expense, context) => {
  const issue =
    findAmountIssue(expense) ?? findRateIssue(expense) ?? findSplitIssue(expense) ?? findOptionIssue(expense);
  if (issue) context.addIssue({ code: 'custom', path: [issue.field], message: issue.message });
});
