import { computeDailySeries } from '@waypurse/core/budget/dailySeries';
import { computePace } from '@waypurse/core/budget/pace';
import { suggestPacing } from '@waypurse/core/budget/pacingSuggestion';
import type { ExpenseFields } from '@waypurse/core/ledger/types';
import { UNKNOWN_RATE } from '@waypurse/core/rates/expenseRate';
import { describe, expect, it } from 'vitest';

import { createExpense } from '../fixtures';

const DAY_MS = 86_400_000;

describe.each([
  ['with no clock change', '2026-06-01'],
  ['as daylight saving starts in Los Angeles', '2026-03-07'],
  ['as daylight saving ends in Los Angeles', '2026-10-31'],
  ['as daylight saving starts in Auckland', '2026-09-26'],
  ['as daylight saving ends in Auckland', '2026-04-04'],
])('pace %s', (_, startDate) => {
  const getDay = (dayNumber: number) =>
    new Date(Date.parse(startDate) + (dayNumber - 1) * DAY_MS).toISOString().slice(0, 10);
  const createSpread = (firstDay: number, lastDay: number) =>
    ({ kind: 'spread', startDate: getDay(firstDay), endDate: getDay(lastDay) }) as const;
  const createSpending = (euros: number, fields?: Partial<ExpenseFields>) =>
    createExpense({ amountLocal: euros * 100, spentOn: startDate, ...fields });
  const trip = { startDate, endDate: getDay(10), totalBudget: 100_000 };
  const food = createSpending(50);
  const flight = createSpending(600, { category: 'flights' });

  it('gives average 100, remaining 600, safe 85.71 and projected 1,000 for 400 by day 4', () => {
    expect(computePace(trip, [createSpending(400)], getDay(4))).toMatchObject({
      dailyAverage: 10_000,
      projected: 100_000,
      budget: { remaining: 60_000, safeDaily: 8571, status: 'on_track' },
    });
  });

  it('extrapolates an unmarked flight', () => {
    expect(computePace(trip, [flight, food], startDate)).toMatchObject({
      dailyAverage: 65_000,
      projected: 650_000,
    });
  });

  it('offers to count an unmarked flight once', () => {
    const pace = computePace(trip, [flight, food], startDate);
    expect(suggestPacing(trip, [flight, food], pace, [])).toEqual({
      expense: flight,
      pacing: { kind: 'one_off' },
    });
  });

  it('does not repeat a dismissed offer', () => {
    expect(suggestPacing(trip, [flight], computePace(trip, [flight], startDate), [flight.id])).toBeNull();
  });

  it('offers to spread a hotel that was paid in advance', () => {
    const hotel = createSpending(900, { category: 'accommodation', spentOn: getDay(-20) });
    expect(suggestPacing(trip, [hotel], computePace(trip, [hotel], startDate), [])?.pacing).toEqual(
      createSpread(1, 10),
    );
  });

  it('counts a one-off flight once and leaves it out of the average', () => {
    expect(
      computePace(trip, [createSpending(600, { pacing: { kind: 'one_off' } }), food], startDate),
    ).toMatchObject({
      dailyAverage: 5000,
      projected: 110_000,
      budget: { remaining: 35_000, safeDaily: 3500 },
    });
  });

  it.each([
    { euros: 300, paidDay: 1, firstDay: 1, lastDay: 3, dailyAverage: 15_000, projected: 150_000 },
    { euros: 300, paidDay: 1, firstDay: 8, lastDay: 10, dailyAverage: 5000, projected: 80_000 },
    { euros: 900, paidDay: -20, firstDay: 1, lastDay: 9, dailyAverage: 15_000, projected: 150_000 },
  ])(
    'spreads $euros paid on day $paidDay over days $firstDay to $lastDay',
    ({ euros, paidDay, firstDay, lastDay, ...expected }) => {
      const hotel = createSpending(euros, {
        spentOn: getDay(paidDay),
        pacing: createSpread(firstDay, lastDay),
      });
      expect(computePace(trip, [food, hotel], startDate)).toMatchObject(expected);
    },
  );

  it('charts a part of a spread expense on each of its days that has come', () => {
    expect(
      computeDailySeries(trip, [food, createSpending(300, { pacing: createSpread(2, 4) })], getDay(3)),
    ).toEqual([
      { day: getDay(1), amount: 5000, runningTotal: 35_000 },
      { day: getDay(2), amount: 10_000, runningTotal: 35_000 },
      { day: getDay(3), amount: 10_000, runningTotal: 35_000 },
    ]);
  });

  it('is 20 over today after 60 on day 1 of 42 with 1,680', () => {
    const longTrip = { startDate, endDate: getDay(42), totalBudget: 168_000 };
    expect(computePace(longTrip, [createSpending(60)], startDate).budget).toMatchObject({
      safeDaily: 3857,
      leftToday: -2000,
    });
  });

  it('projects from the unrounded average', () => {
    expect(computePace({ ...trip, endDate: getDay(30) }, [createSpending(100)], getDay(3))).toMatchObject({
      dailyAverage: 3333,
      projected: 100_000,
    });
  });

  it('has no safe spend when 200 over budget', () => {
    expect(computePace(trip, [createSpending(1200)], getDay(4)).budget).toMatchObject({
      remaining: -20_000,
      safeDaily: 0,
      status: 'over_budget',
    });
  });

  it('names the day on which the money runs out', () => {
    expect(computePace(trip, [createSpending(600)], getDay(4)).budget).toMatchObject({
      status: 'over_pace',
      exhaustedOn: getDay(7),
    });
  });

  it('ends 300 under budget with an average of 70', () => {
    expect(computePace(trip, [createSpending(700)], getDay(11))).toMatchObject({
      phase: 'ended',
      dailyAverage: 7000,
      budget: { remaining: 30_000 },
    });
  });

  it('counts down before the trip and does not judge its pace', () => {
    expect(computePace(trip, [flight], getDay(-2))).toMatchObject({
      phase: 'upcoming',
      daysUntilStart: 3,
      budget: { remaining: 40_000, status: 'on_track' },
    });
  });

  it('has no budget figures without a budget', () => {
    expect(computePace({ ...trip, totalBudget: null }, [food], getDay(2))).toMatchObject({
      dailyAverage: 2500,
      budget: null,
    });
  });

  it('leaves an unconverted expense out of the figures', () => {
    expect(computePace(trip, [food, createSpending(500, { rate: UNKNOWN_RATE })], startDate)).toMatchObject({
      dailyAverage: 5000,
      spent: { amount: 5000, unconvertedCount: 1 },
    });
  });
});
