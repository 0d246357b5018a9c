import type { Day } from '../calendar';
import type { CurrencyCode } from '../money/currencies';
import { normalizeForSearch } from '../text';
import type { CategoryKey, Expense } from './types';

/** An empty list or a null day matches every expense. */
export interface ExpenseFilter {
  query: string;
  categories: CategoryKey[];
  currencies: CurrencyCode[];
  payerIds: string[];
  day: Day | null;
}

export const EMPTY_FILTER: ExpenseFilter = {
  query: '',
  categories: [],
  currencies: [],
  payerIds: [],
  day: null,
};

/** Expenses are immutable, so each one's text is normalized once and not on every keystroke. */
const searchTextCache = new WeakMap<Expense, string>();

function getSearchText(expense: Expense): string {
  let text = searchTextCache.get(expense);
  if (text === undefined) {
    text = normalizeForSearch(
      [expense.merchant, expense.note, ...expense.lineItems.map((item) => item.label)].join(' '),
    );
    searchTextCache.set(expense, text);
  }
  return text;
}

function isOnDay({ spentOn, pacing }: Expense, day: Day): boolean {
  return spentOn === day || (pacing.kind === 'spread' && pacing.startDate <= day && day <= pacing.endDate);
}

function isSelected(selection: readonly string[], value: string): boolean {
  return selection.length === 0 || selection.includes(value);
}

/** Every word of the query must occur in the merchant, note, line items or category label. */
export function filterExpenses<Item extends Expense>(
  expenses: readonly Item[],
  filter: ExpenseFilter,
  categories: readonly { key: CategoryKey; label: string }[],
): Item[] {
  const words = normalizeForSearch(filter.query).split(/\s+/).filter(Boolean);
  const labels = new Map(categories.map(({ key, label }) => [key, normalizeForSearch(label)]));
  return expenses.filter(
    (expense) =>
      isSelected(filter.categories, expense.category) &&
      isSelected(filter.currencies, expense.currency) &&
      isSelected(filter.payerIds, expense.payerId) &&
      (filter.day === null || isOnDay(expense, filter.day)) &&
      words.every(
        (word) => getSearchText(expense).includes(word) || labels.get(expense.category)?.includes(word),
      ),
  );
}
