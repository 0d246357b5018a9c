import { buildSampleExpense, editOnServer, fetchServerRows } from './support/data';
import { expect, test } from './support/fixtures';
import { SAMPLE_PASSWORD } from '../../dev/samples/accounts';

/** Alex edits 40 to 45 offline, Bea then edits it to 50, and Alex opens the conflict. */
async function openConflict(openTrip, bea) {
  const phone = await openTrip({ expenses: [buildSampleExpense('Dinner', '40')] }, { companion: bea });
  await phone.setSwitches({ isAirplaneMode: true });
  await phone.openExpense('Dinner');
  await phone.fillField('Amount', '45');
  await phone.saveExpense();
  await editOnServer(bea, 'expenses', { amount_local: '50.00' });
  await phone.setSwitches({ isAirplaneMode: false });
  await phone.tap('1 change needs your decision.');
  await phone.tap(/^Dinner Two versions/);
  await expect(phone.getControl('Two versions of Dinner', 'dialog')).toContainText(
    /Bea’s version.*€50\.00.*Your version.*€45\.00/,
  );
  return phone;
}

test('a trip and an expense made offline survive a restart and sync by themselves', async ({
  openPhone,
  alex,
}) => {
  const phone = await openPhone(alex);
  await expect(phone.getText('No trips yet')).toBeVisible();
  await phone.setSwitches({ isAirplaneMode: true });
  await phone.restart();
  await phone.tap('Create a trip');
  await phone.fillField('Trip name', 'Alps');
  await phone.tap('Save trip');
  await phone.addExpense({ amount: '18', merchant: 'Hut' });

  await phone.restart();
  await phone.openTab('Expenses');
  await expect(phone.getControl(/^Hut/)).toBeVisible();
  await expect(phone.getControl('Waiting to sync')).toBeVisible();
  expect(await fetchServerRows(alex)).toEqual([]);

  await phone.setSwitches({ isAirplaneMode: false });
  await expect(phone.getControl('Waiting to sync')).toBeHidden();
  expect(await fetchServerRows(alex)).toMatchObject([{ merchant: 'Hut' }]);
});

test('the offline banner shrinks to a header button that opens the sync sheet', async ({ openTrip }) => {
  const phone = await openTrip();
  await phone.setSwitches({ isAirplaneMode: true });
  await expect(phone.getControl(/^Offline\. Carry on/)).toBeVisible();
  await phone.addExpense({ amount: '3' });
  await phone.tap('Offline');
  await expect(phone.getControl('Sync', 'dialog')).toContainText(/Last synced.*Lisbon1 expense/);
});

test('a conflict is settled with the companion’s version', async ({ openTrip, bea }) => {
  const phone = await openConflict(openTrip, bea);
  await phone.tap('Keep Bea’s version');
  await expect(phone.getText('Needs a decision')).toBeHidden();
  expect(await fetchServerRows(bea)).toMatchObject([{ amount_local: '50.00' }]);
});

test('a conflict is settled with one’s own version', async ({ openTrip, bea }) => {
  const phone = await openConflict(openTrip, bea);
  await phone.tap(/^Your version/, 'radio');
  await phone.tap('Keep your version');
  await expect(phone.getText('Needs a decision')).toBeHidden();
  await expect.poll(() => fetchServerRows(bea)).toMatchObject([{ amount_local: '45.00' }]);
});

test('a rejected expense shows its reason and can be fixed', async ({ openTrip, bea }) => {
  const phone = await openTrip({}, { companion: bea });
  await phone.setSwitches({ isAirplaneMode: true });
  await phone.addExpense({ amount: '10', merchant: 'Tram' });
  await editOnServer(bea, 'trips', { home_currency: 'GBP' });
  await phone.setSwitches({ isAirplaneMode: false });

  await phone.tap('1 change needs your decision.');
  await expect(phone.getText('home currency changed')).toBeVisible();
  await expect(phone.getText('£0.00')).toBeVisible();
  await phone.tap('Fix');
  await phone.saveExpense();
  await expect.poll(() => fetchServerRows(bea)).toMatchObject([{ merchant: 'Tram', amount_home: '8.50' }]);
  await expect(phone.getControl(/needs your decision/)).toBeHidden();
});

test('a 401 leads to Sign-in, and the outbox resumes afterwards', async ({ openTrip, alex, bea }) => {
  const phone = await openTrip({}, { companion: bea });
  await phone.setSwitches({ isAirplaneMode: true });
  await phone.addExpense({ amount: '10', merchant: 'Tram' });
  await alex.http.post('/auth/logout', {});
  await phone.setSwitches({ isAirplaneMode: false });

  await expect(phone.getText('Your unsent changes are safe')).toBeVisible();
  await phone.signIn(alex.user.email, SAMPLE_PASSWORD);
  await expect.poll(() => fetchServerRows(bea)).toMatchObject([{ merchant: 'Tram' }]);
});

test('another account on the phone neither sees nor sends unsent changes', async ({
  openTrip,
  alex,
  bea,
}) => {
  const phone = await openTrip();
  await phone.setSwitches({ isAirplaneMode: true });
  await phone.addExpense({ amount: '10' });
  await phone.tap('Back');
  await phone.tap('Profile');
  await phone.tap('Sign out');
  await expect(phone.getText('1 change hasn’t synced yet')).toBeVisible();
  await phone.tap('Sign out');
  await expect(phone.getControl('Sign in')).toBeVisible();

  await phone.setSwitches({ isAirplaneMode: false });
  await phone.signIn(bea.user.email, SAMPLE_PASSWORD);
  await expect(phone.getText('No trips yet')).toBeVisible();
  expect(await fetchServerRows(alex)).toEqual([]);
});

test('a full disk leaves the form open with its input', async ({ openTrip }) => {
  const phone = await openTrip();
  await phone.enterExpense({ amount: '10', merchant: 'Tram' });
  await phone.setSwitches({ isDiskFull: true });
  await phone.tap('Save');
  await expect(phone.getText('This phone is out of storage')).toBeVisible();
  await expect(phone.getField('Merchant or item')).toHaveValue('Tram');
});

test('an open form says when a companion changes its expense', async ({ openTrip, bea }) => {
  const phone = await openTrip({ expenses: [buildSampleExpense('Dinner', '40')] }, { companion: bea });
  await phone.openExpense('Dinner');
  await editOnServer(bea, 'expenses', { amount_local: '50.00' });
  await expect(phone.getText('just changed on another phone')).toBeVisible();
});

test('saving an untouched expense keeps a companion’s newer edit', async ({ openTrip, bea }) => {
  const phone = await openTrip({ expenses: [buildSampleExpense('Dinner', '40')] }, { companion: bea });
  await phone.openExpense('Dinner');
  await editOnServer(bea, 'expenses', { amount_local: '50.00' });
  await phone.saveExpense();
  await expect(phone.getControl(/^Dinner .* €50\.00$/)).toBeVisible();
});

test('saving an untouched trip keeps a companion’s newer budget', async ({ openTrip, bea }) => {
  const phone = await openTrip({}, { companion: bea });
  await phone.tap('Edit trip');
  await editOnServer(bea, 'trips', { total_budget: '2000.00' });
  await phone.tap('Save trip');
  await expect(phone.getText('of the group’s €2,000')).toBeVisible();
});
