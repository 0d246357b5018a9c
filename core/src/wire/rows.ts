import { dequal } from 'dequal/lite';

import { type CategoryContent, categoryPayloadSchema } from './categoryRow';
import type { ExpenseContent } from './expenseRow';
import { expensePayloadSchema } from './expenseSchema';
import { type ParticipantContent, participantPayloadSchema } from './participantRow';
import { type SettlementContent, settlementPayloadSchema } from './settlementRow';
import { type TripContent, tripPayloadSchema } from './tripRow';

/** The synced tables, each after the tables that it references. */
export const TABLE_NAMES = ['trips', 'participants', 'categories', 'expenses', 'settlements'] as const;
export type TableName = (typeof TABLE_NAMES)[number];

export const PAYLOAD_SCHEMAS = {
  trips: tripPayloadSchema,
  participants: participantPayloadSchema,
  categories: categoryPayloadSchema,
  expenses: expensePayloadSchema,
  settlements: settlementPayloadSchema,
} as const;

export interface ContentByTable {
  trips: TripContent;
  participants: ParticipantContent;
  categories: CategoryContent;
  expenses: ExpenseContent;
  settlements: SettlementContent;
}

export type RowData<Table extends TableName = TableName> = ContentByTable[Table] & {
  updated_at: string;
  deleted: boolean;
};

/** A row's data together with its table. */
export interface TableData<Table extends TableName = TableName> {
  table: Table;
  data: RowData<Table>;
}

/** Narrows the `data` of `row` to the type of `table`. */
export function isRowOf<Row extends TableData, Table extends TableName>(
  row: Row,
  table: Table,
): row is Row & TableData<Table> {
  return row.table === table;
}

/** Returns the fields that a user chose. Stamps and a reference rate, which the server fills in, are not among them. */
function getAuthoredFields(row: TableData): object {
  if (row.data.deleted) return { deleted: true };
  const fields = { ...row.data, updated_at: null, created_at: null, created_by: null, settled_at: null };
  if (!isRowOf(row, 'expenses') || row.data.rate_source === 'manual') return fields;
  const splits = row.data.splits.map((split) => ({ ...split, share_home: null }));
  return {
    ...fields,
    rate: null,
    rate_date: null,
    rate_source: null,
    rate_origin: null,
    amount_home: null,
    splits,
  };
}

/** Whether two copies of a row say the same thing, so that a race between them is no conflict. */
export function hasEqualContent(table: TableName, left: RowData, right: RowData): boolean {
  return dequal(getAuthoredFields({ table, data: left }), getAuthoredFields({ table, data: right }));
}
