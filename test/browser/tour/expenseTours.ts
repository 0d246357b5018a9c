import { SAMPLE_TRIPS } from '../../../dev/samples/trips';
import { createTrip } from '../support/data';
import { expect } from '../support/fixtures';

export async function tourExpenseForm({ openPhone, capture, alex, bea }) {
  await createTrip(alex, SAMPLE_TRIPS.japan, bea);
  const phone = await openPhone(alex);
  await phone.openTrip('Japan');
  await phone.tap('Add expense');
  await phone.pressKeys('4200');
  await phone.tap('Food', 'radio');
  await capture(phone, 'expense-form');

  for (const [control, name] of [
    [/^Currency:/, 'currency'],
    [/^Date:/, 'date'],
    ['You paid', 'payer'],
    ['Note', 'note'],
    ['Place', 'place'],
  ]) {
    await phone.tap(control);
    await capture(phone, `${name}-sheet`);
    await phone.tap('Close');
  }
  await phone.tap('More');
  await capture(phone, 'category-sheet');
  await phone.tap('New category');
  await capture(phone, 'category-editor');
  await phone.tap('Close');
  await phone.tap('Close');

  await phone.tap(/^Split:/);
  await capture(phone, 'split-equal');
  await phone.tap('Percent', 'radio');
  await phone.fillField('Share: You', '50');
  await phone.fillField('Share: Bea', '40');
  await capture(phone, 'split-percent');
  await phone.tap('Equal', 'radio');
  await phone.tap('Save split');

  await phone.tap('Place');
  await phone.tap(/^Pick on the map/);
  await phone.tap('Map', 'application');
  await capture(phone, 'place-picker');
  await phone.tap('Use this place');
  await phone.pressKeys('/0');
  await capture(phone, 'expense-form-error');
  await phone.fillField('Amount', '9000');
  await phone.saveExpense();
  await capture(phone, 'expense-saved');
  await phone.openExpense('Ramen lunch');
  await capture(phone, 'expense-edit');
}

export async function tourRates({ openPhone, capture, alex }) {
  await createTrip(alex, { defaultCurrency: 'JPY' });
  const phone = await openPhone(alex);
  await phone.openTrip('Lisbon');
  await phone.enterExpense({ amount: '4,200' });
  await phone.tap(/Live$/);
  await phone.tap(/^What my card charged/, 'radio');
  await phone.fillField('Amount charged', '27.01');
  await capture(phone, 'rate-card');
  await phone.tap(/^My own rate/, 'radio');
  await phone.tap('Swap direction');
  await phone.fillField('Your rate', '158');
  await phone.tap('Use this rate');
  await capture(phone, 'rate-upside-down');
  await phone.tap('Cash exchange', 'radio');
  await phone.fillField('I got', '50000');
  await phone.fillField('I paid', '320');
  await capture(phone, 'rate-cash');
  await phone.tap('Use this rate');
  await phone.chooseCurrency('Currency', 'RUB');
  await capture(phone, 'rate-drop');
  await phone.tap('Change and drop the rate');
  await phone.tap(/Needs a rate$/);
  await capture(phone, 'rate-unsupported');
}

export async function tourReceipts({ openPhone, capture, alex }) {
  await createTrip(alex);
  const phone = await openPhone(alex);
  await phone.openTrip('Lisbon');
  await phone.tap('Add expense');
  await phone.scanFile('app/assets/splash.png');
  await expect(phone.getText("Couldn't read this receipt")).toBeVisible({ timeout: 60_000 });
  await capture(phone, 'receipt-unreadable');
  await phone.setSwitches({ usesSampleReceipt: true });
  await phone.tap('Try another picture');
  await capture(phone, 'receipt-source');
  await phone.tap(/^Take a photo/);
  await expect(phone.getControl('Apply')).toBeVisible({ timeout: 60_000 });
  await capture(phone, 'receipt-review');
  await phone.tap('Remove item 3');
  await phone.tap('Apply');
  await capture(phone, 'receipt-applied');
  await phone.tap(/^Receipt/);
  await capture(phone, 'receipt-details');
  await phone.tap('View the picture full screen');
  await capture(phone, 'receipt-image');
}
