import { buildFileName } from '@waypurse/core/exports/fileName';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { assertProperty } from '../../core/fixtures';

const MAX_FILE_NAME_BYTES = 255;

it.each([
  ['Köln/東京', 'Waypurse-Köln-東京.csv'],
  ['../50% off?', 'Waypurse-50-off.csv'],
  ['हिन्दी', 'Waypurse-हिन्दी.csv'],
  ['❤️✈️', 'Waypurse-Trip.csv'],
])('names the export of %j', (tripName, expected) => {
  expect(buildFileName(tripName, 'csv')).toBe(expected);
});

it('gives a valid file name for any trip name', () => {
  assertProperty(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (tripName) => {
      const fileName = buildFileName(tripName, 'pdf');
      expect(fileName).toMatch(/^Waypurse-[^\s\p{Cc}./\\:*?"<>|%#]+\.pdf$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(MAX_FILE_NAME_BYTES);
    }),
  );
});
