import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as `YYYY-MM-DD`. It has no time zone and sorts as a string. */
export type Day = string;

/** An inclusive range of days. */
export interface DayRange {
  startDate: Day;
  endDate: Day;
}

const EXPENSE_DATE_MARGIN_DAYS = 30;

/** Returns the day on which `instant` falls in the device's time zone. */
export function toLocalDay(instant: Date | number): Day {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns local noon of `day`, which no daylight-saving change moves to another day. */
export function toLocalDate(day: Day): Date {
  return parseISO(`${day}T12:00:00`);
}

export function shiftDay(day: Day, dayCount: number): Day {
  return toLocalDay(addDays(toLocalDate(day), dayCount));
}

/** Returns `to - from` in calendar days. */
export function countDaysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(toLocalDate(to), toLocalDate(from));
}

export function countDays(range: DayRange): number {
  return countDaysBetween(range.startDate, range.endDate) + 1;
}

export function listDays(range: DayRange): Day[] {
  const start = toLocalDate(range.startDate);
  return Array.from({ length: countDays(range) }, (_, index) => toLocalDay(addDays(start, index)));
}

export function clampDay(day: Day, range: DayRange): Day {
  if (day < range.startDate) return range.startDate;
  return day > range.endDate ? range.endDate : day;
}

/** Whether `day` is within 30 days of the trip. Expenses dated further out get a warning. */
export function isNearTrip(day: Day, trip: DayRange): boolean {
  return Math.abs(countDaysBetween(day, clampDay(day, trip))) <= EXPENSE_DATE_MARGIN_DAYS;
}
