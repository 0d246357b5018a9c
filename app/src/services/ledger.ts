import { mergeSorted, reuseIfEqual } from '@waypurse/core/collections';
import { resolveCategory } from '@waypurse/core/ledger/categories';
import { compareExpenses } from '@waypurse/core/ledger/expense';
import type { CustomCategory, Expense, Participant, Settlement, Trip } from '@waypurse/core/ledger/types';
import { compareSettlements } from '@waypurse/core/splits/transfers';
import { compareStrings, normalizeForSearch } from '@waypurse/core/text';
import { decodeCategory } from '@waypurse/core/wire/categoryRow';
import { decodeExpense } from '@waypurse/core/wire/expenseRow';
import { decodeParticipant } from '@waypurse/core/wire/participantRow';
import type { ContentByTable, TableName } from '@waypurse/core/wire/rows';
import { decodeSettlement } from '@waypurse/core/wire/settlementRow';
import { decodeTrip } from '@waypurse/core/wire/tripRow';

import { getRevision, type Revision } from './edits';
import type { Queryable } from '../db/database';
import { readReceiptReferences } from '../db/receipts';
import { iterateRows, type LocalRow, type RowKey } from '../db/rows';
import type { TripPreferences } from '../db/schema';
import { readTripPreferences } from '../db/tripPreferences';

/** An entity with the state needed to edit it and to show whether it has synced. */
export type Tracked<Entity> = Entity & { revision: Revision; isQueued: boolean };

/** Everything the phone holds about one trip, without deleted rows. */
export interface Ledger {
  trip: Tracked<Trip>;
  /** The user first, then by name. */
  participants: Tracked<Participant>[];
  /** The id of the user's own participant. */
  selfId: string;
  categories: Tracked<CustomCategory>[];
  /** Newest first. */
  expenses: Tracked<Expense>[];
  /** Oldest first. */
  settlements: Tracked<Settlement>[];
  /** Relative image paths by expense id. */
  receiptPaths: ReadonlyMap<string, string>;
  preferences: TripPreferences;
}

function decodeRows<Table extends TableName, Entity extends object>(
  rows: Iterable<LocalRow<Table>>,
  decode: (id: string, content: ContentByTable[Table]) => Entity,
): Tracked<Entity>[] {
  const entities: Tracked<Entity>[] = [];
  for (const row of rows) {
    if (row.data.deleted) continue;
    const tracking = { revision: getRevision(row), isQueued: row.isQueued };
    entities.push(Object.assign(decode(row.rowId, row.data), tracking));
  }
  return entities;
}

function compareNames(left: string, right: string): number {
  return compareStrings(normalizeForSearch(left), normalizeForSearch(right));
}

export async function readTrips(database: Queryable): Promise<Tracked<Trip>[]> {
  return decodeRows(await iterateRows(database, 'trips'), decodeTrip);
}

async function readParticipants(
  database: Queryable,
  tripId: string,
  userId: string,
): Promise<Tracked<Participant>[]> {
  return decodeRows(await iterateRows(database, 'participants', { tripId }), decodeParticipant).sort(
    (left, right) =>
      Number(right.userId === userId) - Number(left.userId === userId) || compareNames(left.name, right.name),
  );
}

async function readExpenses(
  database: Queryable,
  tripId: string,
  categories: CustomCategory[],
  rowIds?: string[],
): Promise<Tracked<Expense>[]> {
  const expenses = decodeRows(await iterateRows(database, 'expenses', { tripId, rowIds }), decodeExpense);
  for (const expense of expenses) expense.category = resolveCategory(expense.category, categories);
  return expenses.sort(compareExpenses);
}

async function readLocalData(
  database: Queryable,
  tripId: string,
): Promise<Pick<Ledger, 'receiptPaths' | 'preferences'>> {
  const references = await readReceiptReferences(database, tripId);
  return {
    receiptPaths: new Map(references.map(({ expenseId, path }) => [expenseId, path])),
    preferences: await readTripPreferences(database, tripId),
  };
}

async function readWithoutExpenses(
  database: Queryable,
  tripId: string,
  userId: string,
): Promise<Omit<Ledger, 'expenses'> | null> {
  const [trip] = decodeRows(await iterateRows(database, 'trips', { tripId }), decodeTrip);
  const participants = await readParticipants(database, tripId, userId);
  const self = participants.find((participant) => participant.userId === userId);
  if (!trip || !self) return null;

  const categories = decodeRows(await iterateRows(database, 'categories', { tripId }), decodeCategory);
  const settlements = decodeRows(await iterateRows(database, 'settlements', { tripId }), decodeSettlement);
  const categoryBudgets = trip.categoryBudgets.filter(
    ({ category }) => resolveCategory(category, categories) === category,
  );
  return {
    trip: { ...trip, categoryBudgets },
    participants,
    selfId: self.id,
    categories: categories.sort((left, right) => compareNames(left.label, right.label)),
    settlements: settlements.sort(compareSettlements),
    ...(await readLocalData(database, tripId)),
  };
}

/** Returns null when the trip is gone, or its first pull has not yet reached the user's participant. */
export async function readLedger(
  database: Queryable,
  tripId: string,
  userId: string,
): Promise<Ledger | null> {
  const ledger = await readWithoutExpenses(database, tripId, userId);
  return ledger && { ...ledger, expenses: await readExpenses(database, tripId, ledger.categories) };
}

async function refreshExpenses(
  database: Queryable,
  ledger: Ledger,
  expenseIds: string[],
): Promise<Tracked<Expense>[]> {
  if (expenseIds.length === 0) return ledger.expenses;
  const changedIds = new Set(expenseIds);
  const unchanged = ledger.expenses.filter((expense) => !changedIds.has(expense.id));
  const changed = await readExpenses(database, ledger.trip.id, ledger.categories, expenseIds);
  return mergeSorted(unchanged, changed, compareExpenses);
}

/** Brings `ledger` up to date. Of its expenses only the changed ones are read, so a save costs the same in a large trip. */
export async function refreshLedger(
  database: Queryable,
  ledger: Ledger,
  userId: string,
  changedRows: readonly RowKey[],
): Promise<Ledger | null> {
  const tripId = ledger.trip.id;
  if (changedRows.some((row) => row.table === 'categories')) return readLedger(database, tripId, userId);

  const expenseIds = changedRows.filter((row) => row.table === 'expenses').map((row) => row.rowId);
  const hasOnlyExpenses = expenseIds.length > 0 && expenseIds.length === changedRows.length;
  const refreshed = hasOnlyExpenses
    ? { ...ledger, ...(await readLocalData(database, tripId)) }
    : await readWithoutExpenses(database, tripId, userId);
  if (!refreshed) return null;
  return {
    ...refreshed,
    trip: reuseIfEqual(ledger.trip, refreshed.trip),
    participants: reuseIfEqual(ledger.participants, refreshed.participants),
    categories: ledger.categories,
    expenses: await refreshExpenses(database, ledger, expenseIds),
  };
}

export function isSharedTrip(ledger: Pick<Ledger, 'participants'>): boolean {
  return ledger.participants.length > 1;
}

/** Lists everyone but those who have left the trip, who are not preselected in new splits. */
export function listCurrentParticipantIds({ participants }: Pick<Ledger, 'participants'>): string[] {
  return participants.filter((participant) => !participant.isFormerMember).map(({ id }) => id);
}
