import { LIMITS } from '@waypurse/core/limits';
import { CURRENCIES, isCurrencyCode } from '@waypurse/core/money/currencies';
import { parseReceipt } from '@waypurse/core/receipts/parseReceipt';
import type { ParsedReceipt } from '@waypurse/core/receipts/types';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createLines, JUNE_TRIP, parseRows } from './fixtures';

const FUZZ_OPTIONS = { seed: 20260604, numRuns: 300 };

const tokenArbitrary = fc.oneof(
  fc.constantFrom(
    'TOTAL',
    'Subtotal',
    'Cash',
    'Change',
    'Discount',
    '合計',
    '$',
    '€',
    'JOD',
    '-',
    '|',
    '04/06/26',
  ),
  fc.stringMatching(/^-?\d{1,9}([., ]\d{1,3}){0,3}$/),
  fc.string({ unit: 'binary' }),
);
const textArbitrary = fc.array(tokenArbitrary, { maxLength: 5 }).map((tokens) => tokens.join(' '));
const lineArbitrary = fc.record({
  text: textArbitrary,
  left: fc.double(),
  top: fc.double(),
  width: fc.double(),
  height: fc.double(),
});
const contextArbitrary = fc.record({
  currency: fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
  dates: fc.constantFrom(null, JUNE_TRIP),
});

function expectWithinLimits(receipt: ParsedReceipt | null): void {
  if (!receipt) return;
  expect(isCurrencyCode(receipt.currency)).toBe(true);
  expect(receipt.merchant?.length ?? 0).toBeLessThanOrEqual(LIMITS.merchantLength);
  expect(receipt.items.length).toBeLessThanOrEqual(LIMITS.lineItemsPerExpense);
  if (receipt.date !== null) expect(new Date(receipt.date).toISOString().slice(0, 10)).toBe(receipt.date);
  if (receipt.total !== null) expect(receipt.total).toBeGreaterThan(0);
  for (const { label } of receipt.items) expect(label.length).toBeLessThanOrEqual(LIMITS.lineItemLabelLength);
  for (const amount of [receipt.total ?? 0, ...receipt.items.map((item) => item.amount)]) {
    expect(Number.isInteger(amount)).toBe(true);
    expect(Math.abs(amount)).toBeLessThan(LIMITS.minorUnits);
  }
}

describe('parseReceipt on arbitrary input', () => {
  it.each([
    ['text', fc.array(textArbitrary).map(createLines)],
    ['boxes', fc.array(lineArbitrary)],
  ])('stays within the limits for arbitrary %s', (_, linesArbitrary) => {
    fc.assert(
      fc.property(linesArbitrary, contextArbitrary, (lines, context) =>
        expectWithinLimits(parseReceipt(lines, context)),
      ),
      FUZZ_OPTIONS,
    );
  });

  it.each(['9', '1,', '1 ', 'total ', '$', '('])('stays within the limits for megabytes of "%s"', (token) => {
    const lines = createLines(Array.from({ length: 20 }, () => token.repeat(100_000)));
    expectWithinLimits(parseReceipt(lines, { currency: 'EUR', dates: null }));
  });

  it('removes characters that cannot be stored', () => {
    expect(parseRows(['Blue\u0000\ud83dHeron', 'Total|1.00']).merchant).toBe('Blue Heron');
  });

  it('truncates the item list', () => {
    const rows = Array.from({ length: 20_000 }, () => 'Stamp|1.00');
    expect(parseRows(rows).items).toHaveLength(LIMITS.lineItemsPerExpense);
  });

  it('truncates a long merchant name', () => {
    expect(parseRows(['M'.repeat(200), 'Total|1.00']).merchant).toHaveLength(LIMITS.merchantLength);
  });

  it('truncates a long item label', () => {
    expect(parseRows([`${'M'.repeat(200)} 1.00`, 'Total|1.00']).items[0]?.label).toHaveLength(
      LIMITS.lineItemLabelLength,
    );
  });
});
