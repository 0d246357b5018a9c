import { buildSampleExpense, fetchServerRows, getDay } from './support/data';
import { expect, test } from './support/fixtures';

test('a converted expense takes three taps plus the digits', async ({ openTrip }) => {
  const phone = await openTrip({ defaultCurrency: 'JPY' });
  await phone.tap('Add expense');
  await phone.pressKeys('4200');
  await phone.tap('Coffee', 'radio');
  await phone.saveExpense();
  await phone.openTab('Expenses');
  await expect(phone.getControl('Coffee €26.22 ¥4,200')).toBeVisible();
});

test('the keypad does arithmetic', async ({ openTrip, alex }) => {
  const phone = await openTrip();
  await phone.tap('Add expense');
  await phone.pressKeys('2+3.5*4');
  await expect(phone.getText('= €16.00')).toBeVisible();
  await phone.saveExpense();
  await expect.poll(() => fetchServerRows(alex)).toMatchObject([{ amount_local: '16.00' }]);
});

test('a hardware keyboard types into the amount and saves with Enter', async ({ openTrip, alex }) => {
  const phone = await openTrip();
  await phone.tap('Add expense');
  await expect(phone.getField('Amount')).toBeFocused();
  await phone.page.keyboard.type('2.340,75');
  await phone.page.keyboard.press('Enter');
  await expect.poll(() => fetchServerRows(alex)).toMatchObject([{ amount_local: '2340.75' }]);
});

test('decimals typed before a change to yen are refused with the cause', async ({ openTrip }) => {
  const phone = await openTrip();
  await phone.enterExpense({ amount: '12.50' });
  await phone.chooseCurrency('Currency', 'JPY');
  await phone.tap('Save');
  await expect(phone.getText('Japanese Yen amounts are whole numbers')).toBeVisible();
  await expect(phone.getField('Amount')).toHaveValue('12.50');
});

test('an amount above the limit is saved in equal parts', async ({ openTrip, alex }) => {
  const phone = await openTrip({ defaultCurrency: 'IDR' });
  await phone.enterExpense({ amount: '12.500.000' });
  await phone.tap('Save in 2 equal parts');
  await expect
    .poll(() => fetchServerRows(alex))
    .toMatchObject([{ amount_local: '6250000.00' }, { amount_local: '6250000.00' }]);
});

test('Save tapped three times makes one expense', async ({ openTrip }) => {
  const phone = await openTrip();
  await phone.enterExpense({ amount: '7', merchant: 'Tram' });
  await phone.getControl('Save').evaluate((button) => [1, 2, 3].forEach(() => button.click()));
  await phone.openTab('Expenses');
  await expect(phone.getControl(/^Tram/)).toHaveCount(1);
});

test('a date far outside the trip gets a warning', async ({ openTrip }) => {
  const phone = await openTrip();
  await phone.enterExpense({ amount: '7' });
  await phone.setExpenseDate(getDay(-40));
  await expect(phone.getText('more than 30 days outside the trip')).toBeVisible();
});

test('an overlong note is kept and blocks saving', async ({ openTrip }) => {
  const phone = await openTrip();
  await phone.enterExpense({ amount: '7' });
  await phone.tap('Note');
  await phone.fillField('Note', 'x'.repeat(2005));
  await phone.tap('Done');
  await phone.tap('Save');
  await expect(phone.getText('The note is 5 characters too long')).toBeVisible();
  await phone.tap('Note');
  await expect(phone.getField('Note')).toHaveValue('x'.repeat(2005));
});

test('leaving a form with changes asks first', async ({ openTrip }) => {
  const phone = await openTrip();
  await phone.enterExpense({ amount: '7' });
  await phone.tap('Close');
  await phone.tap('Keep editing');
  await expect(phone.getField('Amount')).toHaveValue('7');
  await phone.tap('Close');
  await phone.tap('Discard');
  await expect(phone.getControl('No expenses yet', 'heading')).toBeVisible();
});

test('a deleted expense comes back with Undo', async ({ openTrip, alex }) => {
  const phone = await openTrip({ expenses: [buildSampleExpense('Lunch', '12')] });
  await phone.openExpense('Lunch');
  await phone.tap('Delete expense');
  await expect(phone.getControl('No expenses yet', 'heading')).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.getControl(/^Lunch/)).toBeVisible();
  await expect(phone.getControl('Waiting to sync')).toBeHidden();
  expect(await fetchServerRows(alex)).toHaveLength(1);
});

test('swiping a row offers to repeat it today', async ({ openTrip, alex }) => {
  const phone = await openTrip({ expenses: [buildSampleExpense('Lunch', '12', { day: 0 })] });
  await phone.openTab('Expenses');
  await phone.getControl(/^Lunch/).hover({ position: { x: 320, y: 30 } });
  await phone.page.mouse.down();
  await phone.page.mouse.move(100, (await phone.getControl(/^Lunch/).boundingBox()).y + 30, { steps: 10 });
  await phone.page.mouse.up();
  await phone.tap('Repeat');
  await phone.saveExpense();
  await expect
    .poll(() => fetchServerRows(alex))
    .toMatchObject([{ spent_on: getDay(-3) }, { merchant: 'Lunch', spent_on: getDay() }]);
});

test('search ignores case and accents and shows the total of its matches', async ({ openTrip }) => {
  const phone = await openTrip({
    expenses: [
      buildSampleExpense('Café Sol', '4'),
      buildSampleExpense('CAFE Lua', '5'),
      buildSampleExpense('Tram', '3'),
    ],
  });
  await phone.openTab('Expenses');
  await phone.fillField('Search expenses', 'cafe');
  await expect(phone.getText('2 expenses · €9.00')).toBeVisible();
  await expect(phone.getControl(/^Tram/)).toBeHidden();
});

test('removing a category of the trip moves its expenses to Other', async ({ openTrip }) => {
  const phone = await openTrip();
  await phone.enterExpense({ amount: '60' });
  await phone.tap('More');
  await phone.tap('New category');
  await phone.fillField('Name', 'Diving');
  await phone.tap('Save category');
  await phone.saveExpense();
  await expect(phone.getControl(/^Diving 100%/)).toBeVisible();

  await phone.tap('Add expense');
  await phone.tap('More');
  await phone.tap('Edit Diving');
  await phone.tap('Remove category');
  await phone.tap('Remove');
  await expect(phone.getControl('Remove')).toBeHidden();
  await phone.tap('Close');
  await phone.tap('Close');
  await expect(phone.getControl(/^Other 100%/)).toBeVisible();
});

test('a hardware Backspace on a grouped amount removes one digit', async ({ openTrip, alex }) => {
  const phone = await openTrip({ expenses: [buildSampleExpense('Villa', '9000')] });
  await phone.openExpense('Villa');
  for (const key of ['End', 'Backspace', 'Enter']) await phone.getField('Amount').press(key);
  await expect.poll(() => fetchServerRows(alex)).toMatchObject([{ amount_local: '900.00' }]);
});

test('a filter from the Overview survives a switch of tabs', async ({ openTrip }) => {
  const phone = await openTrip({
    expenses: [buildSampleExpense('Lunch', '12'), buildSampleExpense('Tram', '3', { category: 'transport' })],
  });
  await phone.tap(/^Food 80%/);
  await phone.openTab('Members');
  await phone.openTab('Expenses');
  await expect(phone.getText('1 expense · €12.00')).toBeVisible();
});

test('a scrolled list returns to a newly logged expense', async ({ openTrip }) => {
  const phone = await openTrip({
    expenses: Array.from({ length: 30 }, (_, index) => buildSampleExpense(`Shop ${index}`, '1', { day: 0 })),
  });
  await phone.openTab('Expenses');
  await phone.getControl(/^Shop 29/).hover();
  await phone.page.mouse.wheel(0, 1000);
  await expect(phone.getControl(/^Shop 29/)).not.toBeInViewport();
  await phone.addExpense({ amount: '2', merchant: 'Bakery' });
  await expect(phone.getControl(/^Bakery/)).toBeInViewport();
});
