import { describe, expect, it } from 'vitest';

import { parseRows } from './fixtures';

describe('receipt merchant', () => {
  it.each<[string, string[], string]>([
    ['below boilerplate', ['TAX INVOICE', 'Order 17', 'Blue Heron'], 'Blue Heron'],
    ['below an address', ['14 Harbour Road', 'Blue Heron'], 'Blue Heron'],
    ['inside decoration', ['*** Blue Heron ***'], 'Blue Heron'],
    ['after a greeting', ['Welcome to Blue Heron!'], 'Blue Heron'],
    ['before a registration number', ['Blue Heron Ltd (4455667-K)'], 'Blue Heron Ltd'],
    ['that continues with its kind of business', ['Blue Heron', 'Bakery'], 'Blue Heron Bakery'],
    [
      'that continues with its legal form',
      ['Blue Heron Camping', 'Supplies Ltd'],
      'Blue Heron Camping Supplies Ltd',
    ],
    [
      'that matches the web address',
      ['Fresh Every Day', 'Blue Heron', 'www.blueheron.example'],
      'Blue Heron',
    ],
  ])('finds a name %s', (_, header, expected) => {
    expect(parseRows([...header, 'Soup|6.00', 'Total|6.00']).merchant).toBe(expected);
  });

  it('does not take an item as the merchant', () => {
    expect(parseRows(['Soup|6.00', 'Total|6.00']).merchant).toBeNull();
  });
});
