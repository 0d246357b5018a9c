import { buildSampleExpense, createTrip, fetchServerRows, getDay } from './support/data';
import { expect, test } from './support/fixtures';
import { SAMPLE_PASSWORD } from '../../dev/samples/accounts';

test('acceptance 1: a fresh install shows the empty state, and a new trip shows 0 spent', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.tap(/Create an account/);
  await phone.fillField('Your name', 'Alex');
  await phone.fillField('E-mail', ` First-${Date.now()}@Example.com `);
  await phone.fillField('Password', SAMPLE_PASSWORD);
  await phone.tap('Create account');
  await expect(phone.getText('No trips yet')).toBeVisible();

  await phone.tap('Create a trip');
  await phone.fillField('Trip name', 'Lisbon');
  await phone.fillField('Total budget', '1000');
  await phone.tap('Save trip');
  await expect(phone.getControl(/^Spent .*€0\.00/i)).toBeVisible();
  await phone.tap('Back');

  await expect(phone.getControl(/^Lisbon.*€0\.00 of €1,000/)).toBeVisible();
  await expect(phone.getControl('Synced')).toBeVisible();
});

test('every field of the trip editor reaches the server', async ({ openPhone, alex }) => {
  const phone = await openPhone(alex);
  await phone.tap('Create a trip');
  await phone.fillField('Trip name', 'Kyoto');
  await phone.chooseDate('Start date', getDay(40));
  await phone.chooseDate('End date', getDay(42));
  await phone.chooseCurrency('Home currency', 'USD');
  await phone.chooseCurrency('Local currency', 'JPY');
  await phone.fillField('Total budget', '2.340,75');
  await phone.tap('⛩️', 'radio');
  await phone.tap('Violet', 'radio');
  await phone.tap('Add a category budget');
  await phone.tap('Food', 'radio');
  await phone.fillField('Food budget', '300');
  await phone.tap('Save trip');

  await expect
    .poll(() => fetchServerRows(alex, 'trips'))
    .toMatchObject([
      {
        name: 'Kyoto',
        start_date: getDay(40),
        end_date: getDay(42),
        home_currency: 'USD',
        default_currency: 'JPY',
        total_budget: '2340.75',
        emoji: '⛩️',
        color: '#7048E8',
        category_budgets: [{ category: 'food', amount: '300.00' }],
      },
    ]);
});

test('the home currency is locked once the trip has an expense', async ({ openTrip }) => {
  const phone = await openTrip({ expenses: [buildSampleExpense('Lunch', '12')] });
  await phone.tap('Edit trip');
  await expect(phone.getControl(/^Home currency:/)).toBeDisabled();
  await expect(phone.getText('Locked, because')).toBeVisible();
});

test('the owner deletes a trip after confirming, even with unsaved edits in the editor', async ({
  openTrip,
  alex,
}) => {
  const phone = await openTrip();
  await phone.tap('Edit trip');
  await phone.fillField('Trip name', 'Lisbon again');
  await phone.tap('Delete trip');
  await expect(phone.getText('Delete Lisbon?')).toBeVisible();
  await phone.tap('Delete trip');
  await expect(phone.getControl('No trips yet', 'heading')).toBeVisible();
  await expect.poll(() => fetchServerRows(alex, 'trips')).toEqual([]);
});

test('a member is not offered the deletion', async ({ openPhone, alex, bea }) => {
  await createTrip(alex, {}, bea);
  const phone = await openPhone(bea);
  await phone.openTrip('Lisbon');
  await phone.tap('Edit trip');
  await expect(phone.getControl('Save trip')).toBeVisible();
  await expect(phone.getControl('Delete trip')).toHaveCount(0);
});

test('the app opens on the list when the last open trip has ended', async ({ openTrip }) => {
  const phone = await openTrip({ startOffset: -30 });
  await phone.restart();
  await expect(phone.getControl('Trips', 'heading')).toBeVisible();
});

test('a second tab says that only one can open the database', async ({ openTrip, stack }) => {
  const phone = await openTrip();
  const secondTab = await phone.page.context().newPage();
  await secondTab.goto(stack.appUrl);
  await expect(secondTab.getByText('already open in another tab')).toBeVisible();
});
