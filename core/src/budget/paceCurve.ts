import type { DailySpending } from './dailySeries';
import type { Pace } from './pace';

export interface PaceCurve {
  /** Evenly spaced over the trip: advance payments, running totals up to `todayIndex`, then the projection. */
  values: number[];
  todayIndex: number;
}

const MAX_SEGMENT_COUNT = 40;

/** Samples the running total and its projection, so that a year-long trip draws as fast as a short one. */
export function samplePaceCurve(series: readonly DailySpending[], pace: Pace): PaceCurve {
  const segmentCount = Math.min(pace.tripDays, MAX_SEGMENT_COUNT);
  const todayIndex = Math.max(Math.floor((pace.daysElapsed * segmentCount) / pace.tripDays), 1);
  const spent = pace.spent.amount;
  const values = Array.from({ length: segmentCount + 1 }, (_, index) => {
    if (index > todayIndex)
      return spent + ((pace.projected - spent) * (index - todayIndex)) / (segmentCount - todayIndex);
    return (
      series[Math.round((index * series.length) / todayIndex) - 1]?.runningTotal ?? pace.spentBeforeStart
    );
  });
  return { values, todayIndex };
}
