import { parseReceipt } from '@waypurse/core/receipts/parseReceipt';
import { describe, expect, it } from 'vitest';

import { createLines, JUNE_TRIP, rotateLines } from './fixtures';

const CONTEXT = { currency: 'EUR', dates: JUNE_TRIP };

const ROWS = [
  'Tasca do Farol',
  'Rua das Gaivotas 12',
  '04/06/2026 13:05',
  'Caldo verde|4,50',
  'Bacalhau|14,90',
  'Vinho da casa|4,00',
  'TOTAL|23,40 €',
  'Dinheiro|30,00',
  'Troco|6,60',
];

const EXPECTED = {
  merchant: 'Tasca do Farol',
  total: 2340,
  currency: 'EUR',
  date: '2026-06-04',
  items: [
    { label: 'Caldo verde', amount: 450 },
    { label: 'Bacalhau', amount: 1490 },
    { label: 'Vinho da casa', amount: 400 },
  ],
  uncertain: [],
};

describe('parseReceipt', () => {
  it('reads labels and prices that arrive in separate blocks', () => {
    const linesByColumn = createLines(ROWS).sort((first, second) => first.left - second.left);
    expect(parseReceipt(linesByColumn, CONTEXT)).toEqual(EXPECTED);
  });

  it('reads whole rows', () => {
    const lines = createLines(ROWS.map((row) => row.replace('|', ' ')));
    expect(parseReceipt(lines, CONTEXT)).toEqual(EXPECTED);
  });

  it.each([-7, -4, -2, 2, 4, 7])('reads a photo tilted by %i degrees', (degrees) => {
    expect(parseReceipt(rotateLines(createLines(ROWS), degrees), CONTEXT)).toEqual(EXPECTED);
  });

  it('ignores a line with an invalid box', () => {
    const invalidLine = { text: 'TOTAL 99,00', left: NaN, top: 0, width: 10, height: Infinity };
    expect(parseReceipt([invalidLine, ...createLines(ROWS)], CONTEXT)).toEqual(EXPECTED);
  });

  it('returns null for a blank image', () => {
    expect(parseReceipt([], CONTEXT)).toBeNull();
  });

  it.each(['EUR', 'JPY'])('returns null for OCR noise on a trip in %s', (currency) => {
    const lines = createLines(['~~ ;i', 'lll 1', '. , 7', 'wWv', '42', 'e 3 =']);
    expect(parseReceipt(lines, { currency, dates: null })).toBeNull();
  });

  it('flags the fields that are missing', () => {
    expect(parseReceipt(createLines(['2026-06-04']), CONTEXT)).toMatchObject({
      merchant: null,
      total: null,
      uncertain: ['merchant', 'total'],
    });
  });
});
