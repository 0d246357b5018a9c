import { sumBy } from '@waypurse/core/collections';
import type { Expense, Transfer } from '@waypurse/core/ledger/types';
import { computeBalances } from '@waypurse/core/splits/balances';
import { suggestTransfers } from '@waypurse/core/splits/transfers';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createAmountArbitrary, PARTICIPANT_IDS, sharedExpenseArbitrary } from '../arbitraries';
import { assertProperty, createSettlement } from '../fixtures';

const participantArbitrary = fc.constantFrom(...PARTICIPANT_IDS);
const expensesArbitrary = fc.array(sharedExpenseArbitrary, { minLength: 1 });
const paymentsArbitrary = fc.array(
  fc
    .record({ fromId: participantArbitrary, toId: participantArbitrary, amount: createAmountArbitrary(6) })
    .filter(({ fromId, toId }) => fromId !== toId),
  { maxLength: 4 },
);

function computeOutcome(expenses: Expense[], payments: Transfer[]) {
  const settlements = payments.map(createSettlement);
  const balances = computeBalances(PARTICIPANT_IDS, expenses, settlements);
  return { nets: balances.map(({ net }) => net), transfers: suggestTransfers(balances, settlements) };
}

it('sums nets to zero', () => {
  assertProperty(
    fc.property(expensesArbitrary, paymentsArbitrary, (expenses, payments) => {
      expect(sumBy(computeOutcome(expenses, payments).nets, (net) => net)).toBe(0);
    }),
  );
});

it('clears every balance with at most n − 1 transfers', () => {
  assertProperty(
    fc.property(expensesArbitrary, paymentsArbitrary, (expenses, payments) => {
      const { transfers } = computeOutcome(expenses, payments);
      expect(transfers.length).toBeLessThan(PARTICIPANT_IDS.length);
      expect(computeOutcome(expenses, [...payments, ...transfers])).toEqual({
        nets: PARTICIPANT_IDS.map(() => 0),
        transfers: [],
      });
    }),
  );
});

it('leaves the other suggestions unchanged when any one is paid', () => {
  assertProperty(
    fc.property(expensesArbitrary, paymentsArbitrary, (expenses, payments) => {
      const { transfers } = computeOutcome(expenses, payments);
      for (const paid of transfers) {
        expect(computeOutcome(expenses, [...payments, paid]).transfers).toEqual(
          transfers.filter((transfer) => transfer !== paid),
        );
      }
    }),
  );
});

it('suggests the same transfers whatever order a phone holds the rows in', () => {
  assertProperty(
    fc.property(expensesArbitrary, paymentsArbitrary, (expenses, payments) => {
      const settlements = payments.map(createSettlement).reverse();
      const balances = computeBalances([...PARTICIPANT_IDS].reverse(), [...expenses].reverse(), settlements);
      expect(suggestTransfers(balances, settlements)).toEqual(computeOutcome(expenses, payments).transfers);
    }),
  );
});
