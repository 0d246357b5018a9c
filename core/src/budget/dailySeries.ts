import { clampDay, type Day, type DayRange, listDays } from '../calendar';
import { addToTotal } from '../collections';
import { spreadAmount } from './pace';
import type { Expense } from '../ledger/types';
import type { MinorUnits } from '../money/amount';

export interface DailySpending {
  day: Day;
  /** The day's unmarked expenses plus its parts of spread ones. */
  amount: MinorUnits;
  /** Everything paid up to this day. It equals the trip's total on the last day of the series. */
  runningTotal: MinorUnits;
}

/** Returns one point for each trip day that has come. */
export function computeDailySeries(
  trip: DayRange,
  expenses: readonly Expense[],
  today: Day,
): DailySpending[] {
  const elapsedRange = { startDate: trip.startDate, endDate: clampDay(today, trip) };
  const paidByDay = new Map<Day, MinorUnits>();
  const unmarkedByDay = new Map<Day, MinorUnits>();
  const spreadByDayIndex = new Map<number, MinorUnits>();

  for (const { amountHome, pacing, spentOn } of expenses) {
    if (amountHome === null) continue;
    addToTotal(paidByDay, clampDay(spentOn, elapsedRange), amountHome);
    if (pacing.kind === 'daily') addToTotal(unmarkedByDay, spentOn, amountHome);
    if (pacing.kind === 'spread') {
      const { firstDayIndex, parts } = spreadAmount(amountHome, pacing, trip);
      parts.forEach((part, index) => addToTotal(spreadByDayIndex, firstDayIndex + index, part));
    }
  }

  let runningTotal = 0;
  return listDays(elapsedRange).map((day, index) => {
    runningTotal += paidByDay.get(day) ?? 0;
    return { day, amount: (unmarkedByDay.get(day) ?? 0) + (spreadByDayIndex.get(index) ?? 0), runningTotal };
  });
}
