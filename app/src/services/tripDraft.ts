import { countDays, type Day, shiftDay } from '@waypurse/core/calendar';
import type { CategoryKey, TripFields } from '@waypurse/core/ledger/types';
import { LIMITS } from '@waypurse/core/limits';
import type { MinorUnits } from '@waypurse/core/money/amount';
import type { CurrencyCode } from '@waypurse/core/money/currencies';
import type { NumberFormatter } from '@waypurse/core/money/numberFormatter';
import type { DecimalMark } from '@waypurse/core/money/numberParser';
import { z } from 'zod';

import { nameFieldSchema, parsePositiveAmount, unwrapField } from './formSchemas';
import { TRIP_EMOJIS } from '../theme/categoryStyles';
import { SWATCHES } from '../theme/tokens';

/** The state of the trip editor. Budgets are text, and empty text means no budget. */
export interface TripDraft extends Omit<TripFields, 'totalBudget' | 'categoryBudgets'> {
  totalBudget: string;
  categoryBudgets: { category: CategoryKey; amount: string }[];
}

const DEFAULT_TRIP_DAYS = 7;

export function createDefaultTrip(homeCurrency: CurrencyCode, today: Day): TripFields {
  return {
    name: '',
    emoji: TRIP_EMOJIS[0],
    color: SWATCHES.coral,
    startDate: today,
    endDate: shiftDay(today, DEFAULT_TRIP_DAYS - 1),
    homeCurrency,
    defaultCurrency: homeCurrency,
    totalBudget: null,
    categoryBudgets: [],
  };
}

/** `suggestedCategories` get an empty budget field if they have no budget yet. */
export function createTripDraft(
  trip: TripFields,
  formatter: NumberFormatter,
  suggestedCategories: readonly CategoryKey[] = [],
): TripDraft {
  const { name, emoji, color, startDate, endDate, homeCurrency, defaultCurrency } = trip;
  const toText = (amount?: MinorUnits | null): string =>
    amount ? formatter.formatEditableAmount(amount, homeCurrency) : '';
  const budgets = new Map(trip.categoryBudgets.map(({ category, amount }) => [category, amount]));
  const categories = [...new Set([...budgets.keys(), ...suggestedCategories])];
  return {
    name,
    emoji,
    color,
    startDate,
    endDate,
    homeCurrency,
    defaultCurrency,
    totalBudget: toText(trip.totalBudget),
    categoryBudgets: categories.map((category) => ({ category, amount: toText(budgets.get(category)) })),
  };
}

export function createTripDraftSchema(decimalMark: DecimalMark): z.ZodType<TripFields, TripDraft> {
  return z.custom<TripDraft>().transform((draft, context) => {
    const nameError = nameFieldSchema.safeParse(draft.name).error?.issues[0]?.message;
    if (nameError) context.addIssue({ code: 'custom', path: ['name'], message: nameError });
    if (countDays(draft) < 1)
      context.addIssue({ code: 'custom', path: ['endDate'], message: 'end_before_start' });
    if (countDays(draft) > LIMITS.tripDays)
      context.addIssue({ code: 'custom', path: ['endDate'], message: 'trip_too_long' });

    const parseBudget = (text: string, path: (string | number)[]): MinorUnits | null =>
      text.trim() === ''
        ? null
        : unwrapField(parsePositiveAmount(text, draft.homeCurrency, decimalMark), context, path);

    return {
      ...draft,
      name: draft.name.trim(),
      totalBudget: parseBudget(draft.totalBudget, ['totalBudget']),
      categoryBudgets: draft.categoryBudgets.flatMap(({ category, amount: text }, index) => {
        const amount = parseBudget(text, ['categoryBudgets', index, 'amount']);
        return amount === null ? [] : { category, amount };
      }),
    };
  });
}
