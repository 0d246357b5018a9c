import {
  countDays,
  countDaysBetween,
  isNearTrip,
  listDays,
  shiftDay,
  toLocalDate,
  toLocalDay,
} from '@waypurse/core/calendar';
import { afterEach, describe, expect, it, vi } from 'vitest';

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['America/Los_Angeles', '2026-03-14'],
  ['Pacific/Auckland', '2026-03-15'],
])('dates 2026-03-15T02:30Z in %s as %s', (timeZone, expected) => {
  vi.stubEnv('TZ', timeZone);
  expect(toLocalDay(Date.parse('2026-03-15T02:30Z'))).toBe(expected);
});

// Santiago skips midnight when daylight saving starts, and Lord Howe shifts by half an hour.
describe.each(['America/Los_Angeles', 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Kiritimati'])(
  'in %s',
  (timeZone) => {
    const year = { startDate: '2026-01-01', endDate: '2026-12-31' };
    const expectedDays = Array.from({ length: 365 }, (_, index) =>
      new Date(Date.UTC(2026, 0, 1 + index)).toISOString().slice(0, 10),
    );

    it('lists each day of a year once', () => {
      vi.stubEnv('TZ', timeZone);
      expect(listDays(year)).toEqual(expectedDays);
    });

    it('reads a saved day back unchanged', () => {
      vi.stubEnv('TZ', timeZone);
      expect(expectedDays.map((day) => toLocalDay(toLocalDate(day)))).toEqual(expectedDays);
    });

    it('counts calendar days across daylight-saving changes', () => {
      vi.stubEnv('TZ', timeZone);
      expect(expectedDays.map((day) => countDaysBetween(year.startDate, day))).toEqual([
        ...expectedDays.keys(),
      ]);
    });
  },
);

it('counts both ends of a range', () => {
  expect(countDays({ startDate: '2026-06-01', endDate: '2026-06-01' })).toBe(1);
});

it('shifts across a leap day', () => {
  expect(shiftDay('2028-03-01', -1)).toBe('2028-02-29');
});

it.each([
  ['2026-05-01', false],
  ['2026-05-02', true],
  ['2026-07-10', true],
  ['2026-07-11', false],
])('reports whether %s is within 30 days of a trip from 1 to 10 June', (day, expected) => {
  expect(isNearTrip(day, { startDate: '2026-06-01', endDate: '2026-06-10' })).toBe(expected);
});
