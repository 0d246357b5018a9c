import type { Expense, Settlement } from '@waypurse/core/ledger/types';
import { UNKNOWN_RATE } from '@waypurse/core/rates/expenseRate';
import { computeBalances } from '@waypurse/core/splits/balances';
import { createEqualSplit } from '@waypurse/core/splits/shares';
import { deriveSettlementId, suggestTransfers } from '@waypurse/core/splits/transfers';
import { describe, expect, it } from 'vitest';

import { createExpense, createSettlement, createSplit } from '../fixtures';

const IDS = ['A', 'B', 'C'];
const split = createEqualSplit(IDS);
const dinner = createExpense({ amountLocal: 9000, split });
const unevenExpenses = [
  createExpense({ amountLocal: 2000, split }),
  createExpense({ amountLocal: 10, payerId: 'B', split }),
];

function listNets(expenses: Expense[], settlements: Settlement[] = [], participantIds = IDS): number[] {
  return computeBalances(participantIds, expenses, settlements).map(({ net }) => net);
}

function listTransfers(expenses: Expense[], settlements: Settlement[] = []) {
  return suggestTransfers(computeBalances(IDS, expenses, settlements), settlements);
}

describe('computeBalances', () => {
  it('gives +60, −30 and −30 when A pays 90 for three', () => {
    expect(listNets([dinner])).toEqual([6000, -3000, -3000]);
  });

  it('rounds each expense on its own', () => {
    expect(listNets(unevenExpenses)).toEqual([1329, -660, -669]);
  });

  it('is all zero after the two suggested transfers', () => {
    const transfers = listTransfers(unevenExpenses);
    expect(transfers).toHaveLength(2);
    expect(listNets(unevenExpenses, transfers.map(createSettlement))).toEqual([0, 0, 0]);
  });

  it('credits 99.99 to someone who paid 100.00 for three others', () => {
    const expense = createExpense({ amountLocal: 10_000, split: createEqualSplit(['B', 'C', 'D']) });
    expect(listNets([expense])).toEqual([9999, -3333, -3333, -3333]);
  });

  it('charges nothing to someone who joined after an equal split', () => {
    expect(listNets([dinner], [], [...IDS, 'D'])).toEqual([6000, -3000, -3000, 0]);
  });

  it('leaves out an expense that is not converted yet', () => {
    expect(listNets([createExpense({ currency: 'JPY', rate: UNKNOWN_RATE, split })])).toEqual([0, 0, 0]);
  });
});

describe('suggestTransfers', () => {
  it('has B and C each pay A 30', () => {
    expect(listTransfers([dinner])).toEqual([
      { fromId: 'B', toId: 'A', amount: 3000 },
      { fromId: 'C', toId: 'A', amount: 3000 },
    ]);
  });

  it('keeps the other suggestions for nets +60, +50, +40, −70 and −80 after E pays C 20', () => {
    const expenses = [
      createExpense({ payerId: 'A', amountLocal: 6000, split: createEqualSplit(['D']) }),
      createExpense({ payerId: 'B', amountLocal: 5000, split: createEqualSplit(['E']) }),
      createExpense({ payerId: 'C', amountLocal: 4000, split: createSplit('amount', { D: 1000, E: 3000 }) }),
    ];
    expect(listTransfers(expenses, [createSettlement({ fromId: 'E', toId: 'C', amount: 2000 })])).toEqual([
      { fromId: 'E', toId: 'A', amount: 6000 },
      { fromId: 'D', toId: 'B', amount: 5000 },
      { fromId: 'D', toId: 'C', amount: 2000 },
    ]);
  });

  it('matches again after a partial payment', () => {
    expect(listTransfers([dinner], [createSettlement({ fromId: 'B', toId: 'A', amount: 1000 })])).toEqual([
      { fromId: 'C', toId: 'A', amount: 3000 },
      { fromId: 'B', toId: 'A', amount: 2000 },
    ]);
  });

  it('returns a payment whose expense was deleted', () => {
    expect(listTransfers([], [createSettlement({ fromId: 'B', toId: 'A', amount: 3000 })])).toEqual([
      { fromId: 'A', toId: 'B', amount: 3000 },
    ]);
  });
});

describe('deriveSettlementId', () => {
  const transfer = { fromId: 'B', toId: 'A', amount: 3000 };
  const firstId = deriveSettlementId('trip', transfer, []);

  it('is the same on a phone that also knows unrelated settlements', () => {
    expect(deriveSettlementId('trip', transfer, [createSettlement({ ...transfer, fromId: 'C' })])).toBe(
      firstId,
    );
  });

  it.each([{ amount: 2000 }, { fromId: 'C' }, { toId: 'C' }])('differs for %j', (changes) => {
    expect(deriveSettlementId('trip', { ...transfer, ...changes }, [])).not.toBe(firstId);
  });

  it('differs for a second payment of the same amount', () => {
    expect(deriveSettlementId('trip', transfer, [{ ...createSettlement(transfer), id: firstId }])).not.toBe(
      firstId,
    );
  });
});
