import { clampDay, countDays, countDaysBetween, type Day, type DayRange, shiftDay } from '../calendar';
import { sumBy } from '../collections';
import { computeTotal, type Total } from '../ledger/totals';
import type { Expense, TripFields } from '../ledger/types';
import { divideEvenly, type MinorUnits, multiplyAndDivide } from '../money/amount';

export type TripPhase = 'upcoming' | 'active' | 'ended';

export type BudgetedTrip = Pick<TripFields, 'startDate' | 'endDate' | 'totalBudget'>;

/** Spending in the home currency, divided by how it counts toward the pace. */
export interface PaceBreakdown {
  unmarked: MinorUnits;
  unmarkedToday: MinorUnits;
  oneOff: MinorUnits;
  spread: MinorUnits;
  /** The parts of spread expenses whose days have come. */
  spreadElapsed: MinorUnits;
}

export interface BudgetPace {
  total: MinorUnits;
  remaining: MinorUnits;
  safeDaily: MinorUnits;
  /** Negative when today's spending exceeds today's allowance. */
  leftToday: MinorUnits;
  /** The budget less one-offs, per trip day. */
  dailyAllowance: MinorUnits;
  status: 'on_track' | 'over_pace' | 'over_budget';
  /** The day the projection crosses the budget. Set only while `status` is "over_pace". */
  exhaustedOn: Day | null;
}

export interface Pace {
  phase: TripPhase;
  tripDays: number;
  daysElapsed: number;
  /** Includes today. */
  daysLeft: number;
  daysUntilStart: number;
  spent: Total;
  spentBeforeStart: MinorUnits;
  breakdown: PaceBreakdown;
  dailyAverage: MinorUnits;
  projected: MinorUnits;
  budget: BudgetPace | null;
}

export function getTripPhase(trip: DayRange, today: Day): TripPhase {
  if (today < trip.startDate) return 'upcoming';
  return today > trip.endDate ? 'ended' : 'active';
}

/** Divides `amount` over `range`, clamped to the trip. `firstDayIndex` counts from the trip's start. */
export function spreadAmount(
  amount: MinorUnits,
  range: DayRange,
  trip: DayRange,
): { firstDayIndex: number; parts: MinorUnits[] } {
  const clampedRange = { startDate: clampDay(range.startDate, trip), endDate: clampDay(range.endDate, trip) };
  return {
    firstDayIndex: countDaysBetween(trip.startDate, clampedRange.startDate),
    parts: divideEvenly(amount, countDays(clampedRange)),
  };
}

function computeBreakdown(
  trip: DayRange,
  expenses: readonly Expense[],
  today: Day,
  daysElapsed: number,
): PaceBreakdown {
  const breakdown = { unmarked: 0, unmarkedToday: 0, oneOff: 0, spread: 0, spreadElapsed: 0 };
  for (const { amountHome, pacing, spentOn } of expenses) {
    if (amountHome === null) continue;
    if (pacing.kind === 'daily') {
      breakdown.unmarked += amountHome;
      if (spentOn === today) breakdown.unmarkedToday += amountHome;
    } else if (pacing.kind === 'one_off') {
      breakdown.oneOff += amountHome;
    } else {
      const { firstDayIndex, parts } = spreadAmount(amountHome, pacing, trip);
      breakdown.spread += amountHome;
      breakdown.spreadElapsed += sumBy(
        parts.slice(0, Math.max(daysElapsed - firstDayIndex, 0)),
        (part) => part,
      );
    }
  }
  return breakdown;
}

function computeBudgetPace(total: MinorUnits, pace: Omit<Pace, 'budget'>, today: Day): BudgetPace {
  const { breakdown, daysLeft, projected, spent } = pace;
  const remaining = total - spent.amount;
  const figures = {
    total,
    remaining,
    safeDaily: multiplyAndDivide(Math.max(remaining, 0), 1, daysLeft),
    leftToday:
      multiplyAndDivide(Math.max(remaining + breakdown.unmarkedToday, 0), 1, daysLeft) -
      breakdown.unmarkedToday,
    dailyAllowance: multiplyAndDivide(Math.max(total - breakdown.oneOff, 0), 1, pace.tripDays),
  };
  if (remaining < 0) return { ...figures, status: 'over_budget', exhaustedOn: null };
  if (pace.phase !== 'active' || projected <= total)
    return { ...figures, status: 'on_track', exhaustedOn: null };

  const coveredDayCount = Math.floor((remaining * (daysLeft - 1)) / (projected - spent.amount));
  return { ...figures, status: 'over_pace', exhaustedOn: shiftDay(today, coveredDayCount + 1) };
}

export function computePace(trip: BudgetedTrip, expenses: readonly Expense[], today: Day): Pace {
  const tripDays = countDays(trip);
  const daysElapsed = countDaysBetween(trip.startDate, clampDay(today, trip)) + 1;
  const breakdown = computeBreakdown(trip, expenses, today, daysElapsed);
  const pacedSpending = breakdown.unmarked + breakdown.spreadElapsed;
  const projectedAtAverage = multiplyAndDivide(pacedSpending, tripDays, daysElapsed);
  const projectedWithAllSpread =
    multiplyAndDivide(breakdown.unmarked, tripDays, daysElapsed) + breakdown.spread;

  const pace = {
    phase: getTripPhase(trip, today),
    tripDays,
    daysElapsed,
    daysLeft: tripDays - daysElapsed + 1,
    daysUntilStart: Math.max(countDaysBetween(today, trip.startDate), 0),
    spent: computeTotal(expenses),
    spentBeforeStart: computeTotal(expenses.filter((expense) => expense.spentOn < trip.startDate)).amount,
    breakdown,
    dailyAverage: multiplyAndDivide(pacedSpending, 1, daysElapsed),
    projected: breakdown.oneOff + Math.max(projectedAtAverage, projectedWithAllSpread),
  };
  return {
    ...pace,
    budget: trip.totalBudget === null ? null : computeBudgetPace(trip.totalBudget, pace, today),
  };
}
