import { randomUUID } from 'node:crypto';

import { shiftDay, toLocalDay } from '@waypurse/core/calendar';
import type { ExpenseFields, TripFields } from '@waypurse/core/ledger/types';
import { createInitialRate } from '@waypurse/core/rates/expenseRate';
import { createEqualSplit } from '@waypurse/core/splits/shares';
import type { Session } from '@waypurse/core/wire/accounts';
import { generateShareId } from '@waypurse/server/accounts/secrets';
import { createSession } from '@waypurse/server/accounts/sessions';
import { getUser } from '@waypurse/server/accounts/users';
import type { Database } from '@waypurse/server/db/connection';
import { users } from '@waypurse/server/db/schema';

import { type Ledger, listCurrentParticipantIds } from '../../app/src/services/ledger';

/** Relative to today, because the stand-in rate feeds are. */
const TRIP_START_DATE = shiftDay(toLocalDay(Date.now()), -30);

export function buildTripFields(overrides: Partial<TripFields> = {}): TripFields {
  return {
    name: 'Lisbon',
    emoji: '🧳',
    color: '#CC4A28',
    startDate: TRIP_START_DATE,
    endDate: shiftDay(TRIP_START_DATE, 9),
    homeCurrency: 'EUR',
    defaultCurrency: 'EUR',
    totalBudget: 100_000,
    categoryBudgets: [],
    ...overrides,
  };
}

/** Builds an expense of 40.00 that the user paid for everyone. In another currency its rate is pending. */
export function buildExpenseFields(ledger: Ledger, overrides: Partial<ExpenseFields> = {}): ExpenseFields {
  const { homeCurrency, startDate } = ledger.trip;
  const rateKey = {
    homeCurrency,
    currency: overrides.currency ?? homeCurrency,
    spentOn: overrides.spentOn ?? startDate,
  };
  return {
    ...rateKey,
    rate: createInitialRate(rateKey),
    amountLocal: 4000,
    category: 'food',
    merchant: 'Dinner',
    note: null,
    location: null,
    pacing: { kind: 'daily' },
    payerId: ledger.selfId,
    split: createEqualSplit(listCurrentParticipantIds(ledger)),
    lineItems: [],
    ...overrides,
  };
}

export async function createUserSession(database: Database, userId: string): Promise<Session> {
  return createSession(database, await getUser(database, userId));
}

/** Inserts a verified account directly, which skips the cost of hashing a password, and signs it in. */
export async function createAccountSession(database: Database, displayName: string): Promise<Session> {
  const id = randomUUID();
  await database.insert(users).values({
    id,
    email: `${id}@example.com`,
    emailVerified: true,
    displayName,
    homeCurrency: 'EUR',
    shareId: generateShareId(),
  });
  return createUserSession(database, id);
}
