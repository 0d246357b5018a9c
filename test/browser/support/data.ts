import { expect } from '@playwright/test';
import { shiftDay, toLocalDay } from '@waypurse/core/calendar';

import { createEntry } from '../../../dev/samples/entries';
import { pullAll, pushAll } from '../../../dev/samples/httpUser';
import { seedTrip } from '../../../dev/samples/seedTrip';

/** Day 4 of 10, with a budget of 1,000 EUR. */
const DEFAULT_TRIP = {
  name: 'Lisbon',
  emoji: '🚋',
  color: '#0B7285',
  homeCurrency: 'EUR',
  defaultCurrency: 'EUR',
  startOffset: -3,
  dayCount: 10,
  totalBudget: 100_000,
  categoryBudgets: [],
  guestNames: [],
  expenses: [],
};

export function getDay(offset = 0) {
  return shiftDay(toLocalDay(new Date()), offset);
}

export function createTrip(owner, overrides = {}, companion = undefined) {
  return seedTrip(
    { ...DEFAULT_TRIP, ...overrides, hasCompanion: Boolean(companion) },
    getDay(),
    owner,
    companion,
  );
}

export function buildSampleExpense(merchant, amount, overrides = {}) {
  return { day: 3, merchant, category: 'food', amount, ...overrides };
}

/** Returns the data of the rows of `table` that the server holds for `account`, without deleted ones. */
export async function fetchServerRows(account, table = 'expenses') {
  return (await pullAll(account))
    .filter((row) => row.table === table && !row.data.deleted)
    .map((row) => row.data);
}

/** Edits the first row of `table` on the server, as another phone would. */
export async function editOnServer(account, table, changes) {
  const row = (await pullAll(account)).find((candidate) => candidate.table === table);
  await pushAll(account, [
    createEntry(row.trip_id, table, row.row_id, { ...row.data, ...changes }, row.edit_id),
  ]);
}

export async function fetchMails(stack, email, subject) {
  const mails = await (await fetch(`${stack.inbox.webUrl}/api/email`)).json();
  return mails.filter((mail) => mail.to[0].address === email && mail.subject.includes(subject));
}

/** Waits for a mail to arrive through SMTP and returns the path and the code of its link. */
export async function waitForMailLink(stack, email, subject) {
  await expect.poll(() => fetchMails(stack, email, subject)).toHaveLength(1);
  const [mail] = await fetchMails(stack, email, subject);
  const [path, code] = /\/open\/[a-z-]+\/(\d{6})/.exec(mail.text);
  return { path, code };
}

export function deleteTripOnServer(owner, tripId) {
  return pushAll(owner, [{ ...createEntry(tripId, 'trips', tripId, {}), op: 'delete' }]);
}
