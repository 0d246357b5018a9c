import { computePace } from '@waypurse/core/budget/pace';
import { sumBy } from '@waypurse/core/collections';
import { toMinorUnits } from '@waypurse/core/money/amount';
import { UNKNOWN_RATE } from '@waypurse/core/rates/expenseRate';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';

import { i18next } from '../../../app/src/i18n/i18n';
import { buildTripCsv } from '../../../app/src/services/exports/csv';
import { PARTICIPANT_IDS, sharedExpenseArbitrary } from '../../core/arbitraries';
import { assertProperty, createExpense, createLiveRate, createSplit } from '../../core/fixtures';
import { createLedger, createParticipant, type LedgerOptions, TODAY } from '../forms/fixtures';

const allParticipants = PARTICIPANT_IDS.map((id) => createParticipant(id));

function exportRecords(options: LedgerOptions): Record<string, string>[] {
  const csv = buildTripCsv(i18next.t, createLedger(options));
  const { data, errors } = Papa.parse<Record<string, string>>(csv, { header: true, delimiter: ',' });
  expect(errors).toEqual([]);
  return data;
}

it('is a byte-order mark and a header for an empty trip', () => {
  expect(buildTripCsv(i18next.t, createLedger())).toMatch(
    /^\ufeffDate,Merchant,.*,Share: A,Share: B,Share: C$/,
  );
});

it('has one row for each expense, oldest first', () => {
  const expenses = ['2026-02-13', '2026-02-12', '2026-02-11'].map((spentOn) => createExpense({ spentOn }));
  expect(exportRecords({ expenses }).map((record) => record.Date)).toEqual([
    '2026-02-11',
    '2026-02-12',
    '2026-02-13',
  ]);
});

it('writes ISO dates and plain numbers', () => {
  const location = { latitude: -33.8688197, longitude: -70.6 };
  const expense = createExpense({
    amountLocal: 9_500_000,
    currency: 'VND',
    rate: createLiveRate('0.000032405457'),
    location,
  });
  expect(exportRecords({ expenses: [expense] })).toMatchObject([
    {
      Date: '2026-02-11',
      Category: 'Food',
      Amount: '9500000',
      Currency: 'VND',
      Rate: '0.000032405457',
      'Rate date': '2026-02-11',
      'Rate source': 'live',
      'Home amount': '307.85',
      Latitude: '-33.86882',
      Longitude: '-70.6',
    },
  ]);
});

it('marks an unconverted expense as pending and leaves its home amounts empty', () => {
  expect(exportRecords({ expenses: [createExpense({ currency: 'JPY', rate: UNKNOWN_RATE })] })).toMatchObject(
    [{ Rate: '', 'Rate source': 'pending', 'Home amount': '', 'Share: A': '' }],
  );
});

it('gives a payer who is not in the split a share of 0.00', () => {
  const expense = createExpense({ amountLocal: 5000, split: createSplit('amount', { B: 2000, C: 3000 }) });
  expect(exportRecords({ expenses: [expense] })).toMatchObject([
    { Payer: 'A', 'Share: A': '0.00', 'Share: B': '20.00', 'Share: C': '30.00' },
  ]);
});

it('keeps quotes, commas and line breaks within one record', () => {
  const expense = createExpense({ merchant: 'Café "Sol", Porto', note: 'First line\n<img src=x>' });
  expect(exportRecords({ expenses: [expense] })).toMatchObject([
    { Merchant: expense.merchant, Note: expense.note },
  ]);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1', '=1\n+1', '＝1+1'])(
  'keeps %j from running as a formula',
  (text) => {
    const [record] = exportRecords({
      participants: [createParticipant('A', { name: text })],
      categories: [{ id: 'custom', label: text, icon: 'boat', color: '#000000' }],
      expenses: [createExpense({ merchant: text, note: text, category: 'custom' })],
    });
    const escaped = `'${text}`;
    expect(record).toMatchObject({
      Merchant: escaped,
      Note: escaped,
      Category: escaped,
      Payer: escaped,
      [`Share: ${text}`]: '10.00',
    });
  },
);

it('gives namesakes distinct columns', () => {
  const participants = ['Ana', 'Ana', 'Ana (2)'].map((name, index) =>
    createParticipant(`id-${index}`, { name }),
  );
  expect(buildTripCsv(i18next.t, createLedger({ participants })).split(',').slice(-3)).toEqual([
    'Share: Ana',
    'Share: Ana (2)',
    'Share: Ana (2) (2)',
  ]);
});

it("sums its home amounts to the overview's total", () => {
  assertProperty(
    fc.property(fc.array(sharedExpenseArbitrary), (expenses) => {
      const records = exportRecords({ participants: allParticipants, expenses });
      const total = sumBy(records, (record) => toMinorUnits(record['Home amount']!, 'EUR'));
      expect(total).toBe(computePace(createLedger().trip, expenses, TODAY).spent.amount);
    }),
    100,
  );
});

it('sums the shares of a row to its home amount', () => {
  assertProperty(
    fc.property(sharedExpenseArbitrary, (expense) => {
      const [record] = exportRecords({ participants: allParticipants, expenses: [expense] });
      expect(sumBy(PARTICIPANT_IDS, (id) => toMinorUnits(record![`Share: ${id}`]!, 'EUR'))).toBe(
        expense.amountHome,
      );
    }),
    100,
  );
});
