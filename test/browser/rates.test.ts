import { buildSampleExpense, fetchServerRows } from './support/data';
import { expect, test } from './support/fixtures';
import { DISTINCT_RATE } from './support/stack';
import { SAMPLE_PASSWORD } from '../../dev/samples/accounts';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const FROZEN_RATE = { rate: '1.14955742', rate_date: DISTINCT_RATE.day, rate_source: 'live' };

async function addPoundExpense(phone) {
  await phone.enterExpense({ amount: '20.00', currency: 'GBP', merchant: 'Pub' });
  await phone.setExpenseDate(DISTINCT_RATE.day);
  await expect(phone.getControl('€22.99 1 GBP = 1.1496 EUR Live')).toBeVisible();
  await phone.saveExpense();
}

async function openOwnRate(phone) {
  await phone.tap(/1 EUR = /);
  await phone.tap(/^My own rate/, 'radio');
}

test('acceptance 2: 20.00 GBP on a past date is stored at that day’s rate, live', async ({
  openTrip,
  openPhone,
  alex,
}) => {
  await addPoundExpense(await openTrip());
  await expect.poll(() => fetchServerRows(alex)).toMatchObject([{ ...FROZEN_RATE, amount_home: '22.99' }]);

  const secondPhone = await openPhone();
  await secondPhone.signIn(alex.user.email, SAMPLE_PASSWORD);
  await secondPhone.openTrip('Lisbon');
  await secondPhone.openExpense('Pub');
  await expect(secondPhone.getControl(/^€22\.99 .* Live ECB, 11 Feb 2026$/)).toBeVisible();
});

test('acceptance 3: 500 JPY in airplane mode is pending, and goes live on reconnecting', async ({
  openTrip,
  alex,
}) => {
  const phone = await openTrip({ defaultCurrency: 'JPY' });
  await expect(phone.getText(/left today · ¥/)).toBeVisible();
  await phone.page.context().setOffline(true);
  await phone.enterExpense({ amount: '500', merchant: 'Kiosk' });
  await expect(phone.getControl(/Pending$/)).toBeVisible();
  await phone.saveExpense();
  await phone.openTab('Expenses');
  await expect(phone.getControl(/^Kiosk Other ≈\s€3\.12 ¥500/)).toBeVisible();

  await phone.page.context().setOffline(false);
  await expect(phone.getControl('Kiosk Other €3.12 ¥500')).toBeVisible();
  expect(await fetchServerRows(alex)).toMatchObject([{ rate_source: 'live' }]);
});

test('acceptance 4: editing the amount a week later keeps the rate', async ({ openTrip, alex }) => {
  const phone = await openTrip({ dayCount: 30 });
  await addPoundExpense(phone);
  await phone.page.clock.setSystemTime(Date.now() + WEEK_MS);
  await phone.restart();
  await expect(phone.getText('Day 11 of 30')).toBeVisible();

  await phone.openExpense('Pub');
  await phone.fillField('Amount', '40');
  await phone.saveExpense();
  await expect.poll(() => fetchServerRows(alex)).toMatchObject([{ ...FROZEN_RATE, amount_home: '45.98' }]);
});

test('Retry in the form fetches a rate that failed', async ({ openTrip }) => {
  const phone = await openTrip();
  await phone.setSwitches({ isServerFailing: true });
  await phone.enterExpense({ amount: '20', currency: 'GBP' });
  await phone.setExpenseDate(DISTINCT_RATE.day);
  await expect(phone.getControl(/Pending$/)).toBeVisible();
  await phone.setSwitches({ isServerFailing: false });
  await phone.tap('Retry');
  await expect(phone.getControl(/^€22\.99 .* Live$/)).toBeVisible();
});

test('a card charge is stored exactly and compared with the reference', async ({ openTrip, alex }) => {
  const phone = await openTrip({ defaultCurrency: 'JPY' });
  await phone.enterExpense({ amount: '10000' });
  await phone.tap(/Live$/);
  await phone.tap(/^What my card charged/, 'radio');
  await phone.fillField('Amount charged', '64,35');
  await expect(phone.getText('3.1% above the reference')).toBeVisible();
  await phone.tap('Use this rate');
  await phone.saveExpense();
  await expect
    .poll(() => fetchServerRows(alex))
    .toMatchObject([{ amount_home: '64.35', rate: '0.006435', rate_source: 'manual' }]);
});

test('a rate typed upside down is questioned and can be turned around', async ({ openTrip }) => {
  const phone = await openTrip({ defaultCurrency: 'THB' });
  await phone.enterExpense({ amount: '730' });
  await openOwnRate(phone);
  await phone.tap('Swap direction');
  await phone.fillField('Your rate', '36.5');
  await phone.tap('Use this rate');
  await phone.tap('Turn it around');
  await phone.tap('Use this rate');
  await expect(phone.getControl('€20.00 1 EUR = 36.50 THB Manual')).toBeVisible();
});

test('a change of date asks before it drops a manual rate', async ({ openTrip }) => {
  const phone = await openTrip({ defaultCurrency: 'THB' });
  await phone.enterExpense({ amount: '730' });
  await openOwnRate(phone);
  await phone.fillField('Your rate', '36.5');
  await phone.tap('Use this rate');
  await phone.tap(/^Date:/);
  await phone.tap('Yesterday', 'radio');
  await phone.tap('Leave it as it is');
  await expect(phone.getControl('Date: Today')).toBeVisible();
  await expect(phone.getControl(/Manual$/)).toBeVisible();
});

test('a manual rate can go back to the reference', async ({ openTrip }) => {
  const phone = await openTrip({ defaultCurrency: 'THB', expenses: [buildSampleExpense('Noodles', '740')] });
  await phone.openExpense('Noodles');
  await openOwnRate(phone);
  await phone.fillField('Your rate', '36');
  await phone.tap('Use this rate');
  await phone.saveExpense();

  await phone.openExpense('Noodles Food €20.56');
  await phone.tap(/Manual/);
  await phone.tap(/^Reference rate/, 'radio');
  await phone.tap('Use this rate');
  await phone.saveExpense();
  await expect(phone.getControl(/^Noodles Food €20\.00/)).toBeVisible();
});

test('a kept cash rate applies to new expenses until it is turned off', async ({ openTrip }) => {
  const phone = await openTrip();
  await phone.enterExpense({ amount: '100', currency: 'THB' });
  await openOwnRate(phone);
  await phone.tap('Cash exchange', 'radio');
  await phone.fillField('I got', '10,000');
  await phone.fillField('I paid', '279');
  await phone.tap(/^Keep for new THB expenses/, 'checkbox');
  await phone.tap('Use this rate');
  await phone.saveExpense();

  await phone.enterExpense({ amount: '1000' });
  await phone.tap(/^€27\.90 .* Manual$/);
  await phone.tap(/^Keep for new THB expenses/, 'checkbox');
  await phone.tap('Use this rate');
  await phone.saveExpense();

  await phone.enterExpense({ amount: '1000' });
  await expect(phone.getControl(/^€27\.03 .* Live$/)).toBeVisible();
});

test('an unsupported currency asks for a rate and offers the trip’s last one', async ({ openTrip }) => {
  const phone = await openTrip({ defaultCurrency: 'RUB' });
  await phone.enterExpense({ amount: '900' });
  await expect(phone.getControl(/Needs a rate$/)).toBeVisible();
  await phone.tap('Save');
  await phone.fillField('Your rate', '90');
  await phone.tap('Use this rate');
  await phone.saveExpense();

  await phone.enterExpense({ amount: '1800' });
  await phone.tap(/Needs a rate$/);
  await phone.tap('Use the trip’s last: 1 EUR = 90.00 RUB');
  await phone.tap('Use this rate');
  await expect(phone.getControl(/^€20\.00 .* Manual$/)).toBeVisible();
});

test('an expense with no rate at all is left out of the total, which says so', async ({ openTrip }) => {
  const phone = await openTrip();
  await phone.setSwitches({ isAirplaneMode: true });
  await phone.addExpense({ amount: '900', currency: 'RUB', merchant: 'Metro' });
  await expect(phone.getText('1 expense is not converted yet')).toBeVisible();
  await phone.setSwitches({ isAirplaneMode: false });
  await phone.openTab('Expenses');
  await expect(phone.getControl(/^Metro Other ≈\s₽900\.00 Not converted yet Needs a rate/)).toBeVisible();
});

test('the rate sheet keeps input that was not applied', async ({ openTrip }) => {
  const phone = await openTrip({ defaultCurrency: 'THB' });
  await phone.enterExpense({ amount: '730' });
  await openOwnRate(phone);
  await phone.fillField('Your rate', '36.5');
  await phone.tap('Close');
  await phone.tap(/Live$/);
  await expect(phone.getField('Your rate')).toHaveValue('36.5');
});
