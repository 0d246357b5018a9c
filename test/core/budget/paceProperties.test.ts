import { computeCategoryUsage } from '@waypurse/core/budget/categoryUsage';
import { computeDailySeries } from '@waypurse/core/budget/dailySeries';
import { computePace, spreadAmount } from '@waypurse/core/budget/pace';
import { samplePaceCurve } from '@waypurse/core/budget/paceCurve';
import { shiftDay } from '@waypurse/core/calendar';
import { sumBy } from '@waypurse/core/collections';
import { PRIMARY_CATEGORIES } from '@waypurse/core/ledger/categories';
import { UNKNOWN_RATE } from '@waypurse/core/rates/expenseRate';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createAmountArbitrary } from '../arbitraries';
import { assertProperty, createExpense, createLiveRate } from '../fixtures';

const START_DATE = '2026-03-01';

const dayArbitrary = fc.integer({ min: -10, max: 70 }).map((offset) => shiftDay(START_DATE, offset));
const rangeArbitrary = fc
  .tuple(dayArbitrary, fc.nat(30))
  .map(([startDate, length]) => ({ startDate, endDate: shiftDay(startDate, length) }));
const tripArbitrary = fc.record({
  startDate: fc.constant(START_DATE),
  endDate: fc.nat(60).map((length) => shiftDay(START_DATE, length)),
  totalBudget: createAmountArbitrary(8),
});
const expenseArbitrary = fc
  .record({
    amountLocal: createAmountArbitrary(6),
    spentOn: dayArbitrary,
    category: fc.constantFrom(...PRIMARY_CATEGORIES),
    rate: fc.constantFrom(createLiveRate('1'), createLiveRate('0.006510203'), UNKNOWN_RATE),
    pacing: fc.oneof(
      fc.constantFrom({ kind: 'daily' }, { kind: 'one_off' }),
      rangeArbitrary.map((range) => ({ kind: 'spread' as const, ...range })),
    ),
  })
  .map((fields) => createExpense(fields));
const scenarioArbitrary = fc
  .record({ trip: tripArbitrary, expenses: fc.array(expenseArbitrary), today: dayArbitrary })
  .map(({ trip, expenses, today }) => ({ trip, expenses, today, pace: computePace(trip, expenses, today) }));

it('sums categories to spent', () => {
  assertProperty(
    fc.property(scenarioArbitrary, ({ expenses, pace }) => {
      const usage = computeCategoryUsage([{ category: 'food', amount: 10_000 }], expenses);
      expect(sumBy(usage, ({ spent }) => spent.amount)).toBe(pace.spent.amount);
    }),
  );
});

it('sums spread parts to their expense, also when the range leaves the trip', () => {
  assertProperty(
    fc.property(createAmountArbitrary(12), rangeArbitrary, tripArbitrary, (amount, range, trip) => {
      expect(sumBy(spreadAmount(amount, range, trip).parts, (part) => part)).toBe(amount);
    }),
  );
});

it('never projects less than was spent', () => {
  assertProperty(fc.property(scenarioArbitrary, ({ pace }) => pace.projected >= pace.spent.amount));
});

it('projects exactly what was spent on the last day', () => {
  assertProperty(
    fc.property(scenarioArbitrary, ({ trip, expenses, pace }) => {
      expect(computePace(trip, expenses, trip.endDate).projected).toBe(pace.spent.amount);
    }),
  );
});

it('runs out of money after today and within the trip when the budget is between spent and projected', () => {
  assertProperty(
    fc.property(scenarioArbitrary, fc.nat(), ({ trip, expenses, today, pace }, margin) => {
      const spent = pace.spent.amount;
      fc.pre(pace.phase === 'active' && pace.projected > spent);
      const totalBudget = spent + (margin % (pace.projected - spent));
      const exhaustedOn = computePace({ ...trip, totalBudget }, expenses, today).budget!.exhaustedOn!;
      return exhaustedOn > today && exhaustedOn <= trip.endDate;
    }),
    100,
  );
});

it('draws a curve from the advance payments through spent to the projection', () => {
  assertProperty(
    fc.property(scenarioArbitrary, ({ trip, expenses, today, pace }) => {
      const { values, todayIndex } = samplePaceCurve(computeDailySeries(trip, expenses, today), pace);
      expect([values[0], values[todayIndex], values.at(-1)]).toEqual([
        pace.spentBeforeStart,
        pace.spent.amount,
        pace.projected,
      ]);
    }),
  );
});
