import Papa from 'papaparse';

import { getShare } from '../ledger/expense';
import type { CategoryKey, Expense, Participant } from '../ledger/types';
import { type MinorUnits, toDecimalString } from '../money/amount';

export const CSV_COLUMNS = [
  'date',
  'merchant',
  'category',
  'amount',
  'currency',
  'rate',
  'rateDate',
  'rateSource',
  'rateOrigin',
  'homeAmount',
  'homeCurrency',
  'payer',
  'note',
  'latitude',
  'longitude',
] as const;

export type CsvColumn = (typeof CSV_COLUMNS)[number];

export interface CsvLabels {
  getColumnLabel(column: CsvColumn): string;
  getShareLabel(participantName: string): string;
  getCategoryLabel(category: CategoryKey): string;
}

const BYTE_ORDER_MARK = '\ufeff';

/** Papa Parse's own pattern misses a formula that spans lines, and the full-width forms of the signs. */
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

/** Numbers namesakes, so that each payer and share column identifies one participant. */
function getDistinctNames(participants: readonly Participant[]): Map<string, string> {
  const names = new Map<string, string>();
  const usedNames = new Set<string>();
  for (const { id, name } of participants) {
    let distinctName = name;
    for (let suffix = 2; usedNames.has(distinctName); suffix += 1) distinctName = `${name} (${suffix})`;
    usedNames.add(distinctName);
    names.set(id, distinctName);
  }
  return names;
}

/** Coordinates stay numbers, because a negative one written as text would be escaped like a formula. */
function roundCoordinate(degrees: number | undefined): number | null {
  return degrees === undefined ? null : Number(degrees.toFixed(6));
}

/** Builds a CSV with a header and one row for each of `expenses`, in the given order. */
export function buildExpenseCsv(
  expenses: readonly Expense[],
  participants: readonly Participant[],
  labels: CsvLabels,
): string {
  const names = getDistinctNames(participants);
  const header = [
    ...CSV_COLUMNS.map(labels.getColumnLabel),
    ...[...names.values()].map(labels.getShareLabel),
  ];

  const rows = expenses.map((expense) => {
    const formatHomeAmount = (amount: MinorUnits): string | null =>
      expense.amountHome === null ? null : toDecimalString(amount, expense.homeCurrency);
    const cells: Record<CsvColumn, string | number | null | undefined> = {
      date: expense.spentOn,
      merchant: expense.merchant,
      category: labels.getCategoryLabel(expense.category),
      amount: toDecimalString(expense.amountLocal, expense.currency),
      currency: expense.currency,
      rate: expense.rate.value,
      rateDate: expense.rate.date,
      rateSource: expense.rate.source,
      rateOrigin: expense.rate.origin,
      homeAmount: formatHomeAmount(expense.amountHome ?? 0),
      homeCurrency: expense.homeCurrency,
      payer: names.get(expense.payerId),
      note: expense.note,
      latitude: roundCoordinate(expense.location?.latitude),
      longitude: roundCoordinate(expense.location?.longitude),
    };
    return [
      ...CSV_COLUMNS.map((column) => cells[column]),
      ...participants.map(({ id }) => formatHomeAmount(getShare(expense, id))),
    ];
  });

  return BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_START });
}
