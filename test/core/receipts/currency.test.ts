import { describe, expect, it } from 'vitest';

import { parseRows } from './fixtures';

function readCurrency(rows: string[], tripCurrency: string) {
  const { currency, uncertain } = parseRows(rows, tripCurrency);
  return { currency, isUncertain: uncertain.includes('currency') };
}

describe('receipt currency', () => {
  it.each([
    ['TOTAL 18.00', 'CHF', 'CHF'],
    ['TOTAL 18,00 €', 'CHF', 'EUR'],
    ['TOTAL £18.00', 'EUR', 'GBP'],
    ['TOTAL CZK 180,00', 'EUR', 'CZK'],
    ['TOTAL R$ 18,00', 'USD', 'BRL'],
    ['TOTAL USD $18.00', 'MXN', 'USD'],
    ['TOTAL S/ 18.00', 'USD', 'PEN'],
    ['TOTAL $180.00', 'MXN', 'MXN'],
    ['TOTAL 180,00 kr', 'NOK', 'NOK'],
    ['TOTAL ¥180.00', 'CNY', 'CNY'],
    ['合計 180円', 'KRW', 'JPY'],
  ])('reads "%s" on a trip in %s as %s', (row, tripCurrency, currency) => {
    expect(readCurrency([row], tripCurrency)).toEqual({ currency, isUncertain: false });
  });

  it('flags a shared sign that the trip currency does not use', () => {
    expect(readCurrency(['TOTAL $18.00'], 'EUR')).toEqual({ currency: 'USD', isUncertain: true });
  });

  it('resolves a shared sign by a code printed elsewhere', () => {
    expect(parseRows(['TOTAL $18.00', 'All prices in CAD']).currency).toBe('CAD');
  });

  it('does not take a word in an item name as a code', () => {
    expect(parseRows(['SHOWER GEL 4.50', 'TOTAL 4.50']).currency).toBe('EUR');
  });

  it('ignores a conversion below the total', () => {
    expect(parseRows(['TOTAL|20,00', 'TOTAL CZK|500,00'])).toMatchObject({ currency: 'EUR', total: 2000 });
  });

  it('gives the total in minor units of the printed currency', () => {
    expect(parseRows(['TOTAL JOD 1.250']).total).toBe(1250);
  });
});
