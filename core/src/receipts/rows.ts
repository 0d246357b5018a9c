import { sumBy } from '../collections';
import { classifyLabel, type LabelClass } from './labels';
import { estimateSlope, getDeskewedCenter, listNeighbourPairs, shareColumn } from './skew';
import type { TextLine } from './types';
import { normalizeNumerals } from '../money/digits';

/** One printed row. */
export interface TextRow extends LabelClass {
  /** The row's lines from left to right, separated by tabs. */
  text: string;
  height: number;
}

const MAX_LINE_COUNT = 1000;
const MAX_CHARACTER_COUNT = 16_000;
const MAX_TEXT_LENGTH = 240;
const MAX_LINES_PER_ROW = 12;
/** In line heights. */
const MAX_ROW_DISTANCE = 0.7;

/** Cuts `text` to `maxLength` code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

function normalizeLine(line: TextLine): TextLine {
  const text = normalizeNumerals(truncateText(line.text, MAX_TEXT_LENGTH))
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    // North American tills print 0.99 as ".99".
    .replace(/(^|\D |\$)\.(?=\d\d\b)/g, (_, prefix) => `${prefix}0.`);
  return { ...line, text: text.trim(), width: Math.max(line.width, 1), height: Math.max(line.height, 1) };
}

function isUsableLine({ text, left, top, width, height }: TextLine): boolean {
  return text !== '' && [left, top, width, height].every(Number.isFinite);
}

/** Returns the leading lines that fit the size limits, which bound all later work. */
function selectLines(lines: readonly TextLine[]): TextLine[] {
  const selected: TextLine[] = [];
  let characterCount = 0;
  for (const rawLine of lines.slice(0, MAX_LINE_COUNT)) {
    const line = normalizeLine(rawLine);
    characterCount += line.text.length;
    if (characterCount > MAX_CHARACTER_COUNT) break;
    if (isUsableLine(line)) selected.push(line);
  }
  return selected;
}

/** Merges the closest pairs first, so that a price between two labels joins the nearer one. */
function groupLines(lines: readonly TextLine[], slope: number): TextLine[][] {
  const groupsByLine = new Map(lines.map((line) => [line, [line]]));
  const pairs = listNeighbourPairs(lines, slope)
    .filter(({ distance }) => distance <= MAX_ROW_DISTANCE)
    .sort((left, right) => left.distance - right.distance);
  for (const { upper, lower } of pairs) {
    const upperGroup = groupsByLine.get(upper) ?? [];
    const lowerGroup = groupsByLine.get(lower) ?? [];
    const merged = [...upperGroup, ...lowerGroup];
    if (upperGroup === lowerGroup || merged.length > MAX_LINES_PER_ROW) continue;
    if (upperGroup.some((first) => lowerGroup.some((second) => shareColumn(first, second)))) continue;
    for (const line of merged) groupsByLine.set(line, merged);
  }
  return [...new Set(groupsByLine.values())];
}

function createRow(group: readonly TextLine[]): TextRow {
  const cells = [...group].sort((first, second) => first.left - second.left).map((line) => line.text);
  const text = truncateText(cells.join('\t'), MAX_TEXT_LENGTH);
  return { text, height: Math.max(...group.map((line) => line.height)), ...classifyLabel(text) };
}

/** Rebuilds the printed rows, top to bottom, from lines in any order. */
export function buildRows(lines: readonly TextLine[]): TextRow[] {
  const usableLines = selectLines(lines);
  const slope = estimateSlope(usableLines);
  const getCenter = (group: TextLine[]): number =>
    sumBy(group, (line) => getDeskewedCenter(line, slope)) / group.length;
  return groupLines(usableLines, slope)
    .sort((first, second) => getCenter(first) - getCenter(second))
    .map(createRow);
}
