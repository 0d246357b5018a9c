import { computeTotal } from '@waypurse/core/ledger/totals';
import {
  applyRateLookup,
  createInitialRate,
  createManualRate,
  findReferenceRate,
  preserveFrozenRate,
  UNKNOWN_RATE,
} from '@waypurse/core/rates/expenseRate';
import type { RateTable } from '@waypurse/core/wire/rates';
import { describe, expect, it } from 'vitest';

import { createExpense, createLiveRate } from '../fixtures';

const TABLE: RateTable = {
  date: '2026-02-11',
  base: 'EUR',
  rates: { GBP: 0.8699, JPY: 182.79, USD: 1.19, VND: 30859, JOD: 0.8437 },
  providers: { GBP: 'ecb', JPY: 'ecb', USD: 'ecb', VND: 'bdi', JOD: 'bdi' },
  final: true,
};
const KEY = { currency: 'GBP', homeCurrency: 'EUR', spentOn: '2026-02-11' };
const LIVE_RATE = createLiveRate('1.14955742');
const LATER_RATE = createLiveRate('1.2');
const MANUAL_RATE = createManualRate('1.1', 'typed', KEY.spentOn);
const KEY_CHANGES = [{ currency: 'USD' }, { spentOn: '2026-02-12' }];

describe('findReferenceRate', () => {
  it.each([
    [2000, 'GBP', 'EUR', '1.14955742', 2299, 'ecb'],
    [4200, 'JPY', 'USD', '0.006510203', 2734, 'ecb'],
    [2000, 'GBP', 'JPY', '210.12760087', 4203, 'ecb'],
    [9_500_000, 'VND', 'EUR', '0.000032405457', 30_785, 'bdi'],
    [12_345, 'JOD', 'EUR', '1.18525542', 1463, 'bdi'],
  ])(
    'converts %i minor units of %s to %s at %s',
    (amountLocal, currency, homeCurrency, value, amountHome, origin) => {
      const rate = findReferenceRate(TABLE, { currency, homeCurrency })!;
      expect(createExpense({ amountLocal, currency, homeCurrency, rate })).toMatchObject({
        amountHome,
        rate: { source: 'live', value, date: '2026-02-11', origin },
      });
    },
  );

  it("dates Easter Monday's rate by its day of publication", () => {
    const rate = findReferenceRate({ ...TABLE, date: '2026-04-02', rates: { GBP: 0.87253 } }, KEY)!;
    expect(createExpense({ ...KEY, spentOn: '2026-04-06', amountLocal: 2000, rate })).toMatchObject({
      amountHome: 2292,
      rate: { date: '2026-04-02' },
    });
  });

  it.each([{ currency: 'RUB' }, { homeCurrency: 'RUB' }])(
    'returns null for %j, which no bank quotes',
    (changes) => {
      expect(findReferenceRate(TABLE, { ...KEY, ...changes })).toBeNull();
    },
  );
});

describe('createInitialRate', () => {
  it('is live at 1 for the home currency', () => {
    expect(createInitialRate({ ...KEY, currency: 'EUR' })).toMatchObject({ source: 'live', value: '1' });
  });

  it('leaves a foreign expense without a home amount or shares', () => {
    expect(createExpense({ ...KEY, rate: createInitialRate(KEY) })).toMatchObject({
      amountHome: null,
      shares: [],
    });
  });

  it('makes totals count the expense as not converted', () => {
    const expenses = [createExpense(), createExpense({ ...KEY, rate: createInitialRate(KEY) })];
    expect(computeTotal(expenses)).toEqual({
      amount: 1000,
      isEstimate: true,
      unconvertedCount: 1,
      expenseCount: 2,
    });
  });
});

describe('applyRateLookup', () => {
  const reply = { ...KEY, rate: LATER_RATE };

  it('resolves a pending rate', () => {
    expect(applyRateLookup({ ...KEY, rate: UNKNOWN_RATE }, reply)).toBe(LATER_RATE);
  });

  it.each([LIVE_RATE, MANUAL_RATE])('keeps a $source rate', (rate) => {
    expect(applyRateLookup({ ...KEY, rate }, reply)).toBe(rate);
  });

  it.each(KEY_CHANGES)('ignores a late reply after the change %j', (changes) => {
    expect(applyRateLookup({ ...KEY, ...changes, rate: UNKNOWN_RATE }, reply)).toBe(UNKNOWN_RATE);
  });

  it('keeps an estimate when a retry finds nothing', () => {
    const estimate = { ...LIVE_RATE, source: 'pending' } as const;
    expect(applyRateLookup({ ...KEY, rate: estimate }, { ...KEY, rate: UNKNOWN_RATE })).toBe(estimate);
  });
});

describe('preserveFrozenRate', () => {
  const stored = { ...KEY, rate: LIVE_RATE };

  it.each([LATER_RATE, UNKNOWN_RATE])('keeps the stored rate when an edit carries a $source one', (rate) => {
    expect(preserveFrozenRate(stored, { ...KEY, rate })).toBe(LIVE_RATE);
  });

  it('yields to a manual rate', () => {
    expect(preserveFrozenRate(stored, { ...KEY, rate: MANUAL_RATE })).toBe(MANUAL_RATE);
  });

  it.each(KEY_CHANGES)('yields after the change %j', (changes) => {
    expect(preserveFrozenRate(stored, { ...KEY, ...changes, rate: LATER_RATE })).toBe(LATER_RATE);
  });
});
