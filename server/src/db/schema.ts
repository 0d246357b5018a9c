import type { CodePurpose } from '@waypurse/core/sharing/links';
import type { RowData, TableName } from '@waypurse/core/wire/rows';
import type { EntryResult } from '@waypurse/core/wire/sync';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

/** Holds one row. Replacing its value after a restore makes every phone pull from zero. */
export const databaseEpoch = pgTable('database_epoch', { epoch: uuid().primaryKey().defaultRandom() });

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull().default(false),
  /** Null once a magic link has proved an address that was unverified. */
  passwordHash: text(),
  displayName: text().notNull(),
  homeCurrency: text().notNull(),
  shareId: text().notNull().unique('users_share_id_unique'),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

const userReference = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    ...userReference,
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);

export const mailCodes = pgTable(
  'mail_codes',
  {
    requestHash: text().primaryKey(),
    purpose: text().$type<CodePurpose>().notNull(),
    email: text().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.email)],
);

/** One row for each counted action of a sliding-window quota. */
export const quotaEvents = pgTable(
  'quota_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    keyHash: text().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.keyHash, table.expiresAt)],
);

/** A trip's lock and counters. Its content is in `trip_rows`. A deleted trip stays as a tombstone. */
export const trips = pgTable('trips', {
  id: uuid().primaryKey(),
  version: integer().notNull().default(0),
  expenseCount: integer().notNull().default(0),
  settlementCount: integer().notNull().default(0),
  deleted: boolean().notNull().default(false),
});

const tripReference = {
  tripId: uuid()
    .notNull()
    .references(() => trips.id),
};

/** One row for each period that a user is in a trip. Ended rows stay, so that pulls can report the trip gone. */
export const memberships = pgTable(
  'memberships',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    ...tripReference,
    ...userReference,
    participantId: uuid().notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex()
      .on(table.tripId, table.userId)
      .where(sql`active`),
  ],
);

const rowColumns = {
  ...tripReference,
  tableName: text().$type<TableName>().notNull(),
  rowId: uuid().notNull(),
  version: integer().notNull(),
  editId: uuid().notNull(),
  data: jsonb().$type<RowData>().notNull(),
};

export const IS_PENDING_EXPENSE = sql`data ->> 'rate_source' = 'pending' and data ->> 'deleted' = 'false'`;

/** The current copy of every synced row. Rows travel whole, so they are stored whole. */
export const tripRows = pgTable('trip_rows', { ...rowColumns, editedBy: uuid() }, (table) => [
  primaryKey({ columns: [table.tripId, table.tableName, table.rowId] }),
  index().on(table.tripId, table.version),
  index('trip_rows_pending_index').on(table.tripId).where(IS_PENDING_EXPENSE),
]);

/** Copies that lost a race, kept for their author. `version` is the trip version of their last change. */
export const displacedRows = pgTable(
  'displaced_rows',
  { ...rowColumns, ...userReference, resolved: boolean().notNull().default(false) },
  (table) => [primaryKey({ columns: [table.userId, table.editId] }), index().on(table.tripId, table.version)],
);

export const entryResults = pgTable(
  'entry_results',
  {
    ...userReference,
    entryId: uuid().notNull(),
    tripId: uuid().notNull(),
    result: jsonb().$type<EntryResult>().notNull(),
    /** For an entry that changed nothing, the edit that a later entry based on it really builds on. */
    equivalentEditId: uuid(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.entryId] }), index().on(table.tripId)],
);

/** Units per 1 EUR, by currency code. */
export type PerEurRates = Record<string, number>;

export const rateDays = pgTable('rate_days', {
  day: date().primaryKey(),
  /** Null for a day that is known to have no publication. */
  ecb: jsonb().$type<PerEurRates>(),
  /** Null until fetched. */
  bdi: jsonb().$type<PerEurRates>(),
});
