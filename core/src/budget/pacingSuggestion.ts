import { clampDay, type DayRange } from '../calendar';
import type { BudgetPace, Pace } from './pace';
import type { Expense, Pacing } from '../ledger/types';

export interface PacingSuggestion<Item extends Expense> {
  expense: Item;
  pacing: Exclude<Pacing, { kind: 'daily' }>;
}

/** An expense distorts the projection when extrapolating it adds this fraction of the budget. */
const MIN_DISTORTION_FRACTION = 0.1;

function choosePacing(
  expense: Expense,
  trip: DayRange,
  budget: BudgetPace,
): PacingSuggestion<Expense>['pacing'] | null {
  const isBeforeTrip = expense.spentOn < trip.startDate;
  if (expense.category !== 'accommodation') {
    return isBeforeTrip || expense.category === 'flights' ? { kind: 'one_off' } : null;
  }
  // A stay that fits within one day's allowance is probably paid nightly, which is daily spending.
  if (!isBeforeTrip && (expense.amountHome ?? 0) <= budget.dailyAllowance) return null;
  return { kind: 'spread', startDate: clampDay(expense.spentOn, trip), endDate: trip.endDate };
}

/** Finds the largest unmarked flight, stay or advance purchase that distorts the projection. */
export function suggestPacing<Item extends Expense>(
  trip: DayRange,
  expenses: readonly Item[],
  pace: Pace,
  dismissedExpenseIds: readonly string[],
): PacingSuggestion<Item> | null {
  if (pace.phase !== 'active' || !pace.budget) return null;
  const extrapolationFactor = pace.tripDays / pace.daysElapsed - 1;
  let largestDistortion = pace.budget.total * MIN_DISTORTION_FRACTION;
  let suggestion: PacingSuggestion<Item> | null = null;

  for (const expense of expenses) {
    const distortion = (expense.amountHome ?? 0) * extrapolationFactor;
    if (expense.pacing.kind !== 'daily' || distortion <= largestDistortion) continue;
    const pacing = choosePacing(expense, trip, pace.budget);
    if (pacing && !dismissedExpenseIds.includes(expense.id)) {
      largestDistortion = distortion;
      suggestion = { expense, pacing };
    }
  }
  return suggestion;
}
