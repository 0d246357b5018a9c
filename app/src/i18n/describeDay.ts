import { type Day, shiftDay, toLocalDay } from '@waypurse/core/calendar';

import type { I18n } from './i18n';

/** Returns "Today", "Yesterday" or the date, with its year when that is not the current one. */
export function describeDay(
  { t, format }: I18n,
  day: Day,
  today: Day,
  style: 'short' | 'long' = 'short',
): string {
  if (day === today) return t('common.today');
  if (day === shiftDay(today, -1)) return t('common.yesterday');
  return format.formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? style : 'withYear');
}

export function describeInstant(i18n: I18n, instant: string | number, today: Day): string {
  const date = new Date(instant);
  return `${describeDay(i18n, toLocalDay(date), today)} ${i18n.format.formatTime(date)}`;
}
