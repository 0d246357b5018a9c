import type { DayRange } from '@waypurse/core/calendar';
import { describe, expect, it } from 'vitest';

import { JUNE_TRIP, parseRows } from './fixtures';

function readDate(rows: string[], currency: string, trip: DayRange | null = null) {
  const { date, uncertain } = parseRows(['TOTAL 23', ...rows], currency, trip);
  return { date, isUncertain: uncertain.includes('date') };
}

describe('receipt date', () => {
  it.each([
    ['04/06/2026', 'EUR'],
    ['06/04/2026', 'USD'],
    ['4.6.26', 'EUR'],
    ['04-06-26 18:30', 'EUR'],
    ['04.06.202618:30', 'EUR'],
    ['2026-06-04T18:30', 'USD'],
    ['2026. 06. 04.', 'HUF'],
    ['26/06/04', 'JPY'],
    ['4 Jun 2026', 'GBP'],
    ['04-JUN-26', 'INR'],
    ['June 4th, 2026', 'USD'],
    ["Jun04'26 06:30PM", 'USD'],
    ['4 de junio de 2026', 'MXN'],
    ['4 juin 2026', 'EUR'],
    ['4. Juni 2026', 'EUR'],
    ['2026年6月4日', 'CNY'],
    ['2026년 06월 04일', 'KRW'],
    ['令和8年6月4日', 'JPY'],
    ['115/06/04', 'TWD'],
    ['04/06/2569', 'THB'],
    ['04/06/69', 'THB'],
    ['Ngày 4 tháng 6 năm 2026', 'VND'],
  ])('reads %s on a receipt in %s', (text, currency) => {
    expect(readDate([text], currency).date).toBe('2026-06-04');
  });

  it.each(['EUR', 'USD'])('prefers the reading inside a trip in %s', (currency) => {
    expect(parseRows(['TOTAL 23,40', '04/06/2026'], currency, JUNE_TRIP)).toMatchObject({
      total: 2340,
      date: '2026-06-04',
      uncertain: ['merchant'],
    });
  });

  it('flags an ambiguous date that no trip resolves', () => {
    expect(readDate(['04/06/2026'], 'EUR').isUncertain).toBe(true);
  });

  it('flags a date far from the trip', () => {
    expect(readDate(['2020-06-04'], 'EUR', JUNE_TRIP)).toEqual({ date: '2020-06-04', isUncertain: true });
  });

  it('skips an expiry date', () => {
    expect(readDate(['Valid until 09/06/2026', '04/06/2026'], 'EUR', JUNE_TRIP)).toEqual({
      date: '2026-06-04',
      isUncertain: false,
    });
  });

  it.each(['31/02/2026', 'Tel 01.02.03.04.05'])('finds no date in %s', (text) => {
    expect(readDate([text], 'EUR')).toEqual({ date: null, isUncertain: true });
  });
});
