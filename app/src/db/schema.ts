import type { Day } from '@waypurse/core/calendar';
import type { DecimalString } from '@waypurse/core/money/amount';
import type { CurrencyCode } from '@waypurse/core/money/currencies';
import type { CurrencyPair } from '@waypurse/core/rates/conversion';
import type { RateProvider } from '@waypurse/core/wire/rates';
import type { RowData, TableName } from '@waypurse/core/wire/rows';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// These definitions type the queries. Keys and indexes are created in migrations.ts.

const rowColumns = {
  tripId: text('trip_id').notNull(),
  table: text('table_name').$type<TableName>().notNull(),
  rowId: text('row_id').notNull(),
  editId: text('edit_id').notNull(),
  data: text('data', { mode: 'json' }).$type<RowData>().notNull(),
};

const serverCopyColumns = {
  ...rowColumns,
  editedBy: text('edited_by'),
  /** The edits that this phone saw the server replace. After a restore they identify an outdated copy. */
  replacedEditIds: text('replaced_edit_ids', { mode: 'json' }).$type<string[]>().notNull().default([]),
};

/** The server's copy of each row. Version 0 marks a copy that the server has not confirmed. */
export const serverRows = sqliteTable('server_rows', {
  ...serverCopyColumns,
  version: integer('version').notNull(),
});

/** Unsent edits in order. `editId` is the entry's id. */
export const outbox = sqliteTable('outbox', {
  ...rowColumns,
  sequence: integer('sequence').primaryKey({ autoIncrement: true }),
  baseEditId: text('base_edit_id'),
  attempts: integer('attempts').notNull().default(0),
});

/** The user's copies that did not apply and wait for their choice. */
export const decisions = sqliteTable('decisions', {
  ...rowColumns,
  kind: text('kind', { enum: ['conflict', 'displaced', 'rejected'] }).notNull(),
  reason: text('reason'),
  /** A resolved displaced copy stays until the server has been told. */
  resolved: integer('resolved', { mode: 'boolean' }).notNull().default(false),
});

/** The rows held when the server was restored from a backup, until each is confirmed or resent. */
export const restoreCandidates = sqliteTable('restore_candidates', serverCopyColumns);

/** Holds one row. */
export const syncState = sqliteTable('sync_state', {
  cursor: text('cursor'),
  epoch: text('epoch'),
  /** The server's clock minus the phone's. */
  clockOffsetMs: integer('clock_offset_ms').notNull(),
  lastSyncedAt: integer('last_synced_at'),
});

export const rateCache = sqliteTable('rate_cache', {
  currency: text('currency').notNull(),
  date: text('date').$type<Day>().notNull(),
  perEur: real('per_eur').notNull(),
  provider: text('provider').$type<RateProvider>().notNull(),
});

export const receipts = sqliteTable('receipts', {
  tripId: text('trip_id').notNull(),
  expenseId: text('expense_id').notNull(),
  path: text('path').notNull(),
});

/** Choices that stay on this phone. */
export interface TripPreferences {
  lastCurrency: CurrencyCode | null;
  /** Manual rates kept for new expenses. */
  cashRates: (CurrencyPair & { value: DecimalString })[];
  /** The expenses whose pacing suggestion was dismissed. */
  dismissedExpenseIds: string[];
}

export const tripPreferences = sqliteTable('trip_preferences', {
  tripId: text('trip_id').notNull(),
  data: text('data', { mode: 'json' }).$type<TripPreferences>().notNull(),
});
