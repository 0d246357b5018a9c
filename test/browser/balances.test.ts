import { buildSampleExpense, createTrip, fetchServerRows } from './support/data';
import { expect, test } from './support/fixtures';

const DINNER_FOR_THREE = { guestNames: ['Chris'], expenses: [buildSampleExpense('Dinner', '90')] };

test('acceptance 10: 90 split among three gives +60, −30, −30 and two transfers', async ({
  openTrip,
  bea,
}) => {
  const phone = await openTrip({ guestNames: ['Chris'] }, { companion: bea });
  await phone.addExpense({ amount: '90' });
  await phone.openTab('Balances');
  await expect(phone.getControl('You Get back +€60.00')).toBeVisible();
  await expect(phone.getControl('Bea Owes −€30.00')).toBeVisible();
  await expect(phone.getControl('Chris · guest Owes −€30.00')).toBeVisible();
  await expect(phone.getControl(/^Mark settled/)).toHaveCount(2);
  await expect(phone.getControl('Mark settled: Bea pays you €30.00')).toBeVisible();
  await expect(phone.getControl('Mark settled: Chris pays you €30.00')).toBeVisible();
});

test('acceptance 11: a split totalling 90 % is blocked with the remaining 10 %', async ({
  openTrip,
  alex,
}) => {
  const phone = await openTrip({ guestNames: ['Chris'] });
  await phone.enterExpense({ amount: '50' });
  await phone.tap(/^Split:/);
  await phone.tap('Percent', 'radio');
  await phone.fillField('Share: You', '50');
  await phone.fillField('Share: Chris', '40');
  await phone.tap('Save split');
  await expect(phone.getControl('Split', 'dialog')).toContainText('Can’t save the split yet: 10% remaining');

  await phone.tap('Close');
  await phone.tap('Save');
  await expect(phone.page.getByRole('alert')).toContainText('10% remaining');
  expect(await fetchServerRows(alex)).toEqual([]);
});

test('a split by amounts with another payer reaches the balances', async ({ openTrip }) => {
  const phone = await openTrip({ guestNames: ['Chris'] });
  await phone.enterExpense({ amount: '50' });
  await phone.tap('You paid');
  await phone.tap('Chris', 'radio');
  await phone.tap(/^Split:/);
  await phone.tap('Amount', 'radio');
  await phone.fillField('Share: You', '29,99');
  await phone.fillField('Share: Chris', '20');
  await phone.tap('Save split');
  await phone.saveExpense();
  await phone.openTab('Balances');
  await expect(phone.getControl('You Owe −€29.99')).toBeVisible();
});

test('a solo trip shows no payer or split in the form', async ({ openTrip }) => {
  const phone = await openTrip();
  await phone.enterExpense({ amount: '5' });
  await expect(phone.getControl(/^Split:|You paid/)).toHaveCount(0);
});

test('a transfer is settled in one tap and can be undone', async ({ openTrip, bea }) => {
  const phone = await openTrip(DINNER_FOR_THREE, { companion: bea });
  await phone.openTab('Balances');
  await phone.tap('Mark settled: Bea pays you €30.00');
  await expect(phone.getControl('Bea Settled up €0.00')).toBeVisible();
  await phone.tap('Undo: Bea paid you €30.00');
  await expect(phone.getControl('Bea Owes −€30.00')).toBeVisible();
});

test('Share makes a text of who pays whom', async ({ openTrip }) => {
  const phone = await openTrip(DINNER_FOR_THREE);
  await phone.openTab('Balances');
  await phone.tap('Share');
  await expect(phone.getControl('Share sheet', 'dialog')).toContainText(
    'Settling up for Lisbon\nChris pays Alex €45.00',
  );
});

test('a companion also sees their balance in their own home currency', async ({ openPhone, alex, bea }) => {
  await createTrip(alex, DINNER_FOR_THREE, bea);
  const phone = await openPhone(bea);
  await phone.openTrip('Lisbon');
  await phone.openTab('Balances');
  await expect(phone.getText(/you owe ≈\s£25\.50\. This is approximate/)).toBeVisible();
});

test('the same payment logged by two people is marked on both rows', async ({ openPhone, alex, bea }) => {
  await createTrip(alex, DINNER_FOR_THREE, bea);
  const phone = await openPhone(bea);
  await phone.openTrip('Lisbon');
  await phone.enterExpense({ amount: '90' });
  await phone.tap('You paid');
  await phone.tap('Alex', 'radio');
  await phone.saveExpense();
  await phone.openTab('Expenses');
  await expect(phone.getControl(/Possible duplicate$/)).toHaveCount(2);
});

test('looking at another split mode leaves the equal split as it was', async ({ openTrip }) => {
  const phone = await openTrip({ guestNames: ['Chris'] });
  await phone.enterExpense({ amount: '50' });
  await phone.tap(/^Split:/);
  await phone.tap('Percent', 'radio');
  await phone.tap('Close');
  await expect(phone.getControl('Split: Equal · 2')).toBeVisible();
});
