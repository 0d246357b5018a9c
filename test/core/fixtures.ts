import { buildExpense } from '@waypurse/core/ledger/expense';
import type {
  Expense,
  ExpenseFields,
  ExpenseIdentity,
  Settlement,
  Transfer,
} from '@waypurse/core/ledger/types';
import type { ExpenseRate } from '@waypurse/core/rates/expenseRate';
import { createEqualSplit, type Split } from '@waypurse/core/splits/shares';
import fc from 'fast-check';

const PROPERTY_SEED = 20260211;

/** Checks `property` with a fixed seed, so that every run sees the same cases. */
export function assertProperty<Arguments>(property: fc.IProperty<Arguments>, runCount = 300): void {
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: runCount });
}

export function createLiveRate(value: string): ExpenseRate {
  return { source: 'live', value, date: '2026-02-11', origin: 'ecb' };
}

/** Defaults to 10.00 EUR of food that participant A paid for alone. */
export function createExpense(fields: Partial<ExpenseFields & ExpenseIdentity> = {}): Expense {
  return buildExpense({
    id: 'expense',
    createdBy: 'user-a',
    createdAt: '2026-02-11T12:00:00.000Z',
    amountLocal: 1000,
    currency: 'EUR',
    homeCurrency: 'EUR',
    spentOn: '2026-02-11',
    rate: createLiveRate('1'),
    category: 'food',
    merchant: null,
    note: null,
    location: null,
    pacing: { kind: 'daily' },
    payerId: 'A',
    split: createEqualSplit(['A']),
    lineItems: [],
    ...fields,
  });
}

export function createSplit(mode: 'percent' | 'amount', weights: Record<string, number>): Split {
  return {
    mode,
    parts: Object.entries(weights).map(([participantId, weight]) => ({ participantId, weight })),
  };
}

/** Settlements are ordered by `index`. */
export function createSettlement(transfer: Transfer, index = 0): Settlement {
  const settledAt = new Date(Date.UTC(2026, 1, 11, 12, index)).toISOString();
  return { ...transfer, id: `settlement-${index}`, homeCurrency: 'EUR', settledAt };
}
