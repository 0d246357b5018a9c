import { describe, expect, it } from 'vitest';

import { parseRows } from './fixtures';

function readTotal(rows: string[], currency?: string) {
  const { total, uncertain } = parseRows(rows, currency);
  return { total, isUncertain: uncertain.includes('total') };
}

describe('a total with a keyword', () => {
  it.each<[string, string[], number]>([
    ['subtotal, cash and change', ['SUBTOTAL 17.00', 'TOTAL 18.70', 'CASH 50.00', 'CHANGE 31.30'], 1870],
    ['no other amount', ['TOTAL 23,40'], 2340],
    ['an item count', ['Soap|2.00', 'Total items|14', 'Total|2.00'], 200],
    ['total tax and savings', ['Hat|20.00', 'Total tax|2.00', 'Total|22.00', 'Total savings|30.00'], 2200],
    ['a total before tax', ['Total excl. VAT|10.00', 'VAT|2.00', 'Total incl. VAT|12.00'], 1200],
    ['a tax table', ['Total|12.00', 'Visa|12.00', 'Rate|Net|VAT', 'Total|10.00|2.00'], 1200],
    ['an added tip', ['Steak|40.00', 'Total|40.00', 'Tip|8.00', 'Total|48.00'], 4800],
    ['a suggested tip', ['Steak|40.00', 'Total|40.00', 'Tip 20% 8.00 Total 48.00'], 4000],
    ['cash rounding', ['Tea|7.42', 'Total|7.42', 'Rounding|0.02', 'Total|7.40'], 740],
    ['a keyword in an item name', ['Total Care Mouthwash|6.00', 'Coupon|-1.00', 'Total|5.00'], 500],
    ['a misread keyword', ['Soup|6.00', 'TOTAI|6.00', 'Cash|10.00'], 600],
    ['the amount on the next row', ['Soup|6.00', 'Bread|1.00', 'TOTAL', '7.00'], 700],
  ])('is certain with %s', (_, rows, total) => {
    expect(readTotal(rows)).toEqual({ total, isUncertain: false });
  });

  it.each<[string, string[]]>([
    ['the items add up to another amount', ['Soup|6.00', 'Fish|9.50', 'Total|75.50']],
    ['cash less change is another amount', ['Total|75.50', 'Cash|20.00', 'Change|4.50']],
    ['two totals disagree', ['Total|15.50', 'Total|75.50']],
  ])('is uncertain when %s', (_, rows) => {
    expect(readTotal(rows)).toEqual({ total: 7550, isUncertain: true });
  });
});

describe('a receipt without a total keyword', () => {
  it('gives the largest amount as uncertain', () => {
    expect(readTotal(['Soup|6.00', 'Fish|9.50', 'Tea|3.20'])).toEqual({ total: 950, isUncertain: true });
  });

  it('does not take the tendered cash', () => {
    expect(parseRows(['Soup|6.00', 'Fish|9.50', '###|15.50', 'Cash|50.00', 'Change|34.50']).total).toBe(1550);
  });

  it('does not take a phone number, date, time or percentage', () => {
    expect(parseRows(['Tel 555-0142', '24.06.2026 19:45', 'VAT 23.00%', 'Soup|6.00']).total).toBe(600);
  });

  it('does not take a column header as the keyword', () => {
    expect(parseRows(['Item|Qty|Total', '1001|1|6.00', '1002|1|9.50']).total).toBe(950);
  });
});

describe('number forms', () => {
  it.each([
    ['2,340.75', 'USD', 234075],
    ['2.340,75', 'EUR', 234075],
    ['2 340,75', 'CZK', 234075],
    ["2'340.75", 'CHF', 234075],
    ['2.340.75', 'EUR', 234075],
    ['23, 40', 'EUR', 2340],
    ['120,-', 'NOK', 12000],
    ['1,00,000.00', 'INR', 10000000],
    ['Rs. 450/-', 'INR', 45000],
    ['45.000', 'IDR', 4500000],
    ['Rp.45,000', 'IDR', 4500000],
    ['4 590 Ft', 'HUF', 459000],
    ['￥１，２００-', 'JPY', 1200],
    ['1.250', 'JOD', 1250],
    ['12,500', 'TND', 12500],
    ['١٢٫٥٠', 'EGP', 1250],
    ['180', 'THB', 18000],
  ])('reads %s in %s', (amount, currency, expected) => {
    expect(parseRows([`TOTAL ${amount}`], currency).total).toBe(expected);
  });

  it('never rounds a fraction into whole yen', () => {
    expect(parseRows(['2026-06-04', 'TOTAL 12.50'], 'JPY').total).toBeNull();
  });
});
