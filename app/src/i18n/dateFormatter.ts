import type { Day, DayRange } from '@waypurse/core/calendar';

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'short' },
  dayNumber: { day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  formatDay(day: Day, style?: DateStyle): string;
  /** Formats as "5–14 Apr", with the year unless the range is in the year of `today`. */
  formatDayRange(range: DayRange, today?: Day): string;
  formatTime(instant: Date): string;
}

export function createDateFormatter(locale: string): DateFormatter {
  const intlFormats = new Map<DateStyle, Intl.DateTimeFormat>();

  // Days are formatted in UTC, because a cached format keeps its time zone while the traveller changes theirs.
  function formatDay(day: Day, style: DateStyle = 'short'): string {
    const intlFormat =
      intlFormats.get(style) ?? new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
    intlFormats.set(style, intlFormat);
    return intlFormat.format(new Date(`${day}T12:00:00Z`));
  }

  function formatDayRange({ startDate, endDate }: DayRange, today = ''): string {
    const year = endDate.slice(0, 4);
    if (!startDate.startsWith(year))
      return `${formatDay(startDate, 'withYear')} – ${formatDay(endDate, 'withYear')}`;
    const isCurrentYear = today.startsWith(year);
    const end = formatDay(endDate, isCurrentYear ? 'short' : 'withYear');
    if (startDate === endDate) return end;
    // The formatted months are compared too, because the region's calendar may not be Gregorian.
    const isSameMonth =
      startDate.slice(0, 7) === endDate.slice(0, 7) &&
      formatDay(startDate, 'month') === formatDay(endDate, 'month');
    const isDayFirst = end.startsWith(`${formatDay(endDate, 'dayNumber')} `);
    return isSameMonth && isDayFirst
      ? `${formatDay(startDate, 'dayNumber')}–${end}`
      : `${formatDay(startDate)} – ${end}`;
  }

  return {
    formatDay,
    formatDayRange,
    formatTime: (instant) => instant.toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' }),
  };
}
