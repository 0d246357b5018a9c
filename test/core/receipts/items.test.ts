import { describe, expect, it } from 'vitest';

import { parseRows } from './fixtures';

const SOUP = { label: 'Soup', amount: 600 };
const FISH = { label: 'Fish', amount: 950 };

describe('receipt items', () => {
  it.each<[string, string[]]>([
    ['quantity and unit price columns', ['Soup|2|3.00|6.00', 'Fish|1|9.50|9.50']],
    ['a tax code after the price', ['Soup|6.00 A', 'Fish|9.50 B']],
    ['the name above the price', ['Soup', '2 x 3.00|6.00', 'Fish', '1 x 9.50|9.50']],
    ['a unit price on its own row', ['2 x 3.00', 'Soup|6.00', 'Fish|9.50']],
    ['priced parts of a set menu', ['Soup|6.00', '- Bread|1.00', 'Fish|9.50']],
    ['a group sum', ['Soup|6.00', 'Fish|9.50', 'Food|15.50']],
    ['a free extra', ['Soup|6.00', 'Napkin|0.00', 'Fish|9.50']],
    ['dot leaders', ['Soup.......6.00', 'Fish.......9.50']],
  ])('reads items with %s', (_, rows) => {
    expect(parseRows([...rows, 'Total|15.50']).items).toEqual([SOUP, FISH]);
  });

  it.each(['Discount|1.50', 'Happy hour|-1.50', 'Happy hour|1.50-'])(
    'reads "%s" as a negative item',
    (row) => {
      const { items } = parseRows(['Fish|9.50', row, 'Total|8.00']);
      expect(items.map(({ amount }) => amount)).toEqual([950, -150]);
    },
  );

  it('keeps an item whose name is a keyword', () => {
    expect(parseRows(['Soup|6.00', 'SD card|9.00', 'Total|15.00']).items).toEqual([
      SOUP,
      { label: 'SD card', amount: 900 },
    ]);
  });

  it('keeps every item when there is no total row', () => {
    expect(parseRows(['Soup|6.00', 'Fish|9.50', 'Tea|3.20']).items).toEqual([
      SOUP,
      FISH,
      { label: 'Tea', amount: 320 },
    ]);
  });

  it('keeps equally priced items when there is no total row', () => {
    expect(parseRows(['Soup|6.00', 'Soup|6.00']).items).toEqual([SOUP, SOUP]);
  });

  it('flags items that do not add up', () => {
    expect(parseRows(['Soup|6.00', 'Total|15.50', 'Visa|15.50']).uncertain).toContain('items');
  });
});
