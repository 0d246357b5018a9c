import { countDaysBetween, type Day, toLocalDate } from '@waypurse/core/calendar';
import { easter } from 'date-easter';

const FIRST_PUBLICATION_DAY = '1999-01-04';
/** The holidays below apply from this day. Earlier closures are known from the history file. */
const FIRST_HOLIDAY_RULE_DAY = '2000-01-01';
const FIXED_HOLIDAYS = ['01-01', '05-01', '12-25', '12-26'];

// The Swedish locale formats dates as YYYY-MM-DD.
const frankfurtDayFormat = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Europe/Berlin' });

export function toFrankfurtDay(instant: Date): Day {
  return frankfurtDayFormat.format(instant);
}

/** Whether the ECB's calendar rules out a publication on `day`. */
export function isClosingDay(day: Day): boolean {
  const date = toLocalDate(day);
  if (day < FIRST_PUBLICATION_DAY || [0, 6].includes(date.getDay())) return true;
  if (day < FIRST_HOLIDAY_RULE_DAY) return false;
  const daysAfterEaster = countDaysBetween(easter(date.getFullYear()).toString(), day);
  return FIXED_HOLIDAYS.includes(day.slice(5)) || daysAfterEaster === -2 || daysAfterEaster === 1;
}
