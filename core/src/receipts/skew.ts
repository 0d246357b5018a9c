import { sumBy } from '../collections';
import type { TextLine } from './types';

export interface LinePair {
  upper: TextLine;
  lower: TextLine;
  /** The vertical distance between the deskewed centres, in line heights. */
  distance: number;
}

/** About 8 degrees. */
const MAX_SLOPE = 0.14;
const SLOPE_STEP = 0.005;
const NEIGHBOUR_COUNT = 5;
/** Both tolerances are in line heights. */
const ALIGNMENT_TOLERANCE = 0.35;
const MARGIN_TOLERANCE = 0.25;
const MARGIN_WEIGHT = 0.4;
/** The fraction of the alignment score lost per unit of slope, which makes level the default. */
const SLOPE_PENALTY = 1;

export function getDeskewedCenter(line: TextLine, slope: number): number {
  return line.top + line.height / 2 - slope * (line.left + line.width / 2);
}

/** Whether two boxes overlap horizontally, which puts them on different rows. */
export function shareColumn(first: TextLine, second: TextLine): boolean {
  const overlap =
    Math.min(first.left + first.width, second.left + second.width) - Math.max(first.left, second.left);
  return overlap > Math.min(first.width, second.width) / 2;
}

/** Lists the side-by-side lines that are vertical neighbours once `slope` is removed. */
export function listNeighbourPairs(lines: readonly TextLine[], slope: number): LinePair[] {
  const sorted = lines
    .map((line) => ({ line, center: getDeskewedCenter(line, slope) }))
    .sort((left, right) => left.center - right.center);
  return sorted.flatMap((upper, index) =>
    sorted
      .slice(index + 1, index + 1 + NEIGHBOUR_COUNT)
      .filter((lower) => !shareColumn(upper.line, lower.line))
      .map((lower) => ({
        upper: upper.line,
        lower: lower.line,
        distance: (2 * (lower.center - upper.center)) / (upper.line.height + lower.line.height),
      })),
  );
}

function scoreRows(lines: readonly TextLine[], slope: number): number {
  const bestScores = new Map<TextLine, number>();
  for (const { upper, lower, distance } of listNeighbourPairs(lines, slope)) {
    const score = Math.exp(-((distance / ALIGNMENT_TOLERANCE) ** 2));
    for (const line of [upper, lower]) bestScores.set(line, Math.max(score, bestScores.get(line) ?? 0));
  }
  return sumBy(bestScores.values(), (score) => score);
}

/** Counts the lines in the largest group that share a margin once `slope` is removed. */
function countMarginLines(
  lines: readonly TextLine[],
  slope: number,
  getEdge: (line: TextLine) => number,
): number {
  const tolerance = (MARGIN_TOLERANCE * sumBy(lines, (line) => line.height)) / lines.length;
  const edges = lines.map((line) => getEdge(line) + slope * line.top).sort((left, right) => left - right);
  let maxCount = 0;
  for (const [index, edge] of edges.entries()) {
    while ((edges[index + maxCount] ?? Infinity) < edge + tolerance) maxCount += 1;
  }
  return maxCount;
}

/** Evenly spaced rows also align when each price is paired with the next label. The margins do not. */
function scoreAlignment(lines: readonly TextLine[], slope: number): number {
  const marginLineCount =
    countMarginLines(lines, slope, (line) => line.left) +
    countMarginLines(lines, slope, (line) => line.left + line.width);
  return (scoreRows(lines, slope) + MARGIN_WEIGHT * marginLineCount) * (1 - SLOPE_PENALTY * Math.abs(slope));
}

/** Estimates the slope of the printed rows as the one that best aligns side-by-side lines. */
export function estimateSlope(lines: readonly TextLine[]): number {
  // The bounding box of a tilted line is at least `width × slope` high.
  const maxSlope = Math.min(MAX_SLOPE, ...lines.map((line) => (1.5 * line.height) / line.width));
  let best = { slope: 0, score: scoreAlignment(lines, 0) };
  for (let magnitude = SLOPE_STEP; magnitude <= maxSlope; magnitude += SLOPE_STEP) {
    for (const slope of [magnitude, -magnitude]) {
      const score = scoreAlignment(lines, slope);
      if (score > best.score) best = { slope, score };
    }
  }
  return best.slope;
}
