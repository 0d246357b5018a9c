import type { DayRange } from '@waypurse/core/calendar';
import { parseReceipt } from '@waypurse/core/receipts/parseReceipt';
import type { ParsedReceipt, TextLine } from '@waypurse/core/receipts/types';

const PAPER_WIDTH = 480;
const CHARACTER_WIDTH = 10;
const LINE_HEIGHT = 20;
const ROW_PITCH = 28;
const COLUMN_PITCH = 100;

export const JUNE_TRIP: DayRange = { startDate: '2026-06-01', endDate: '2026-06-10' };

/** Lays `rows` out as on a till roll. "|" starts a right-aligned column with a box of its own. */
export function createLines(rows: readonly string[]): TextLine[] {
  return rows.flatMap((row, rowIndex) =>
    row.split('|').map((text, columnIndex, cells) => {
      const width = text.length * CHARACTER_WIDTH;
      const right = PAPER_WIDTH - (cells.length - 1 - columnIndex) * COLUMN_PITCH;
      return {
        text,
        left: columnIndex === 0 ? 0 : right - width,
        top: rowIndex * ROW_PITCH,
        width,
        height: LINE_HEIGHT,
      };
    }),
  );
}

/** Returns the axis-aligned boxes of `lines` on a photo that is rotated by `degrees`. */
export function rotateLines(lines: readonly TextLine[], degrees: number): TextLine[] {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  return lines.map((line) => {
    const x = line.left + line.width / 2;
    const y = line.top + line.height / 2;
    const width = line.width * cosine + line.height * Math.abs(sine);
    const height = line.height * cosine + line.width * Math.abs(sine);
    return {
      text: line.text,
      left: x * cosine - y * sine - width / 2,
      top: x * sine + y * cosine - height / 2,
      width,
      height,
    };
  });
}

export function parseRows(
  rows: readonly string[],
  currency = 'EUR',
  dates: DayRange | null = null,
): ParsedReceipt {
  const receipt = parseReceipt(createLines(rows), { currency, dates });
  if (!receipt) throw new Error(`parseReceipt returned null for rows ${JSON.stringify(rows)}`);
  return receipt;
}
