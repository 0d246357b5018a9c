import { mergeSorted } from '@waypurse/core/collections';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { assertProperty } from './fixtures';

it('merges two sorted arrays as sorting their concatenation does', () => {
  const compareNumbers = (left: number, right: number) => left - right;
  const sortedArbitrary = fc.array(fc.nat(20)).map((items) => items.sort(compareNumbers));
  assertProperty(
    fc.property(sortedArbitrary, sortedArbitrary, (left, right) => {
      expect(mergeSorted(left, right, compareNumbers)).toEqual([...left, ...right].sort(compareNumbers));
    }),
  );
});
