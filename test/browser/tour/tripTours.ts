import { SAMPLE_TRIPS } from '../../../dev/samples/trips';
import { buildSampleExpense, createTrip } from '../support/data';
import { expect } from '../support/fixtures';

export async function tourNewTrip({ openPhone, capture, alex }) {
  const phone = await openPhone(alex);
  await expect(phone.getText('No trips yet')).toBeVisible();
  await capture(phone, 'trips-empty');
  await phone.tap('Create a trip');
  await capture(phone, 'trip-editor');
  await phone.tap('Save trip');
  await capture(phone, 'trip-editor-error');
  await phone.tap(/^Start date/);
  await capture(phone, 'date-picker');
  await phone.tap('Close');
  await phone.fillField('Trip name', 'Porto');
  await phone.tap('Close');
  await capture(phone, 'discard-changes');
  await phone.tap('Keep editing');
  await phone.tap('Save trip');

  for (const tab of ['Overview', 'Expenses', 'Map', 'Balances', 'Members']) {
    await phone.openTab(tab);
    await capture(phone, `${tab.toLowerCase()}-empty`);
  }
  await phone.tap('Edit trip');
  await phone.tap('Delete trip');
  await capture(phone, 'delete-trip');
}

export async function tourOverview({ openPhone, capture, alex, bea }) {
  await createTrip(alex, SAMPLE_TRIPS.japan, bea);
  await createTrip(alex, SAMPLE_TRIPS.lisbon);
  await createTrip(alex, SAMPLE_TRIPS.thailand);
  const phone = await openPhone(alex);
  await expect(phone.getText('3 travellers')).toBeVisible();
  await capture(phone, 'trips');

  await phone.openTrip('Japan');
  await capture(phone, 'overview');
  for (const [heading, name] of [
    ['Category budgets', 'overview-budgets'],
    ['By day', 'overview-charts'],
  ]) {
    await phone.getControl(heading, 'heading').evaluate((element) => element.scrollIntoView());
    await capture(phone, name);
  }
  await phone.tap(/^Projected/);
  await capture(phone, 'figure-explained');
  await phone.tap('Close');
  await phone.tap('Edit budgets');
  await capture(phone, 'budget-editor');
  await phone.tap('Close');

  await phone.tap('Export');
  await capture(phone, 'export');
  await phone.tap(/^Summary card/);
  await capture(phone, 'summary-card');
  await phone.tap('Close');

  for (const [trip, name] of [
    ['Thailand', 'overview-upcoming'],
    ['Lisbon', 'overview-ended'],
  ]) {
    await phone.tap('Back');
    await phone.openTrip(trip);
    await capture(phone, name);
  }
}

export async function tourExpenses({ openPhone, capture, alex, bea }) {
  await createTrip(alex, SAMPLE_TRIPS.japan, bea);
  const phone = await openPhone(alex);
  await phone.openTrip('Japan');
  await phone.openTab('Expenses');
  await capture(phone, 'expenses');
  await phone.tap('Filter');
  await phone.tap('Food', 'checkbox');
  await capture(phone, 'expense-filter');
  await phone.tap(/^Show \d/);
  await capture(phone, 'expenses-filtered');
  await phone.fillField('Search expenses', 'helicopter');
  await capture(phone, 'expenses-no-match');

  await phone.openTab('Map');
  await expect(phone.getControl(/^Pin: Castle/)).toBeVisible();
  await capture(phone, 'map');
  await phone.tap('Transport', 'checkbox');
  await phone.tap('2 expenses here');
  await capture(phone, 'map-cluster');
}

/** A 60-character name, 20 participants, ten-digit amounts and a year of days. */
export async function tourExtremes({ openPhone, capture, alex }) {
  const name = 'The very long overland journey from Hanoi to Cape Town again';
  await createTrip(alex, {
    name,
    homeCurrency: 'VND',
    startOffset: -200,
    dayCount: 365,
    totalBudget: 4_000_000_000,
    categoryBudgets: [{ category: 'food', amount: 1_000_000_000 }],
    guestNames: Array.from({ length: 19 }, (_, index) => `Guest with a rather long name ${index + 1}`),
    expenses: [20, 90, 196, 199, 200].map((day) =>
      buildSampleExpense('A restaurant whose name does not fit on one line', '45678.90', { day }),
    ),
  });
  await createTrip(alex, {
    name: 'Day out',
    startOffset: 0,
    dayCount: 1,
    totalBudget: 8000,
    expenses: [buildSampleExpense('Lunch', '24', { day: 0 })],
  });
  await createTrip(alex, {
    name: 'Rome',
    startOffset: 0,
    expenses: [buildSampleExpense('Flight', '600', { day: 0, category: 'flights' })],
  });
  const phone = await openPhone(alex);
  await phone.getText('20 travellers').scrollIntoViewIfNeeded();
  await capture(phone, 'trips-extreme');

  for (const [trip, captureName] of [
    ['Day out', 'overview-one-day'],
    ['Rome', 'overview-pacing-offer'],
  ]) {
    await phone.openTrip(trip);
    await capture(phone, captureName);
    await phone.tap('Back');
  }
  await phone.openTrip(name);
  await capture(phone, 'overview-over-budget');
  await phone.getControl('By day', 'heading').evaluate((element) => element.scrollIntoView());
  await capture(phone, 'charts-extreme');
  for (const tab of ['Balances', 'Members', 'Expenses']) {
    await phone.openTab(tab);
    await capture(phone, `${tab.toLowerCase()}-extreme`);
  }
  await phone.enterExpense({ amount: '125000000', currency: 'IDR' });
  await capture(phone, 'expense-above-limit');
}
