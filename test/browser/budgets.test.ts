import { endOfDay } from 'date-fns/endOfDay';

import { buildSampleExpense, getDay } from './support/data';
import { expect, test } from './support/fixtures';

const AMBER = 'rgb(227, 149, 20)';
const FIRST_DAY_WITH_FLIGHT = {
  startOffset: 0,
  expenses: [
    buildSampleExpense('Flight', '600', { day: 0, category: 'flights' }),
    buildSampleExpense('Lunch', '50', { day: 0 }),
  ],
};

test('acceptance 6: day 4 of 10 with 400 of 1000 spent shows the pace figures', async ({ openTrip }) => {
  const phone = await openTrip({ expenses: [buildSampleExpense('Meals', '400', { day: 1 })] });
  await expect(phone.getControl(/^Daily average €100\.00/)).toBeVisible();
  await expect(phone.getControl(/^€600\.00 remaining/)).toBeVisible();
  await expect(phone.getControl(/^Safe daily €85\.71/)).toBeVisible();
  await expect(phone.getControl(/^Projected €1,000\.00/)).toBeVisible();
});

test('acceptance 7: 85 of a Food budget of 100 turns its bar amber', async ({ openTrip }) => {
  const phone = await openTrip({ categoryBudgets: [{ category: 'food', amount: 10_000 }] });
  await phone.addExpense({ amount: '85', category: 'Food' });
  await expect(phone.getText('Food budget: Nearly spent · €15.00 left')).toBeVisible();
  await expect(phone.page.locator('[aria-label="Food budget"] > div')).toHaveCSS('background-color', AMBER);
});

test('tapping a figure explains it with the trip’s numbers', async ({ openTrip }) => {
  const phone = await openTrip({ expenses: [buildSampleExpense('Meals', '400')] });
  await phone.tap(/^Safe daily/);
  await expect(phone.getControl('Safe daily', 'dialog')).toContainText(/€600\.00.*÷ 7.*€85\.71/);
});

test('one tap counts a flight once', async ({ openTrip }) => {
  const phone = await openTrip(FIRST_DAY_WITH_FLIGHT);
  await expect(phone.getControl(/^Projected €6,500\.00/)).toBeVisible();
  await phone.tap('Count it once');
  await expect(phone.getControl(/^Projected €1,100\.00/)).toBeVisible();
});

test('a dismissed offer stays dismissed after a restart', async ({ openTrip }) => {
  const phone = await openTrip(FIRST_DAY_WITH_FLIGHT);
  await phone.tap('No thanks');
  await expect(phone.getControl('Count it once')).toBeHidden();
  await phone.restart();
  await expect(phone.getControl(/^Projected €6,500\.00/)).toBeVisible();
  await expect(phone.getControl('Count it once')).toBeHidden();
});

test('a hotel spread over three days counts a third each day', async ({ openTrip }) => {
  const phone = await openTrip({ startOffset: 0 });
  await phone.enterExpense({ amount: '300', category: 'Accommodation' });
  await phone.tap(/^Date:/);
  await phone.tap(/^Spread over several days/, 'radio');
  await phone.chooseDate('Last day', getDay(2));
  await phone.tap('Done');
  await phone.saveExpense();
  await expect(phone.getControl(/^Daily average €100\.00/)).toBeVisible();
  await phone.openTab('Expenses');
  await expect(phone.getControl(/^Accommodation Spread over 3 days/)).toBeVisible();
});

test('the editor says when category budgets exceed the total', async ({ openTrip }) => {
  const phone = await openTrip();
  await phone.tap('Set category budgets');
  await phone.fillField('Food budget', '700');
  await expect(phone.getText('€700 of €1,000 allocated')).toBeVisible();
  await phone.fillField('Flights budget', '450');
  await expect(phone.getText('€150 more than the total budget')).toBeVisible();
});

test('tapping a day in the chart opens its expenses', async ({ openTrip }) => {
  const phone = await openTrip({
    expenses: [buildSampleExpense('Lunch', '12', { day: 1 }), buildSampleExpense('Dinner', '30')],
  });
  await phone.tap(/day.* · €12\.00$/);
  await expect(phone.getControl(/^Lunch/)).toBeVisible();
  await expect(phone.getControl(/^Dinner/)).toBeHidden();
});

test('before the trip only remaining is shown, with a countdown', async ({ openTrip }) => {
  const phone = await openTrip({ startOffset: 5 });
  await expect(phone.getControl(/^€1,000\.00 remaining/)).toBeVisible();
  await expect(phone.getText('Starts in 5 days')).toBeVisible();
  await expect(phone.getControl(/^(Safe daily|Daily average|Projected)/)).toHaveCount(0);
});

test('without a budget only spent and the average are shown', async ({ openTrip }) => {
  const phone = await openTrip({ totalBudget: null, expenses: [buildSampleExpense('Meals', '400')] });
  await expect(phone.getControl(/^Daily average €100\.00/)).toBeVisible();
  await expect(phone.getControl(/^(Safe daily|Projected)|remaining/)).toHaveCount(0);
  await expect(phone.getControl('Set a budget')).toBeVisible();
});

test('figures roll over at local midnight', async ({ openTrip }) => {
  const phone = await openTrip({ expenses: [buildSampleExpense('Meals', '400')] });
  await phone.page.clock.install({ time: endOfDay(new Date()).getTime() - 60_000 });
  await phone.restart();
  await expect(phone.getControl(/^Daily average €100\.00/)).toBeVisible();
  await phone.page.clock.fastForward('01:00');
  await expect(phone.getControl(/^Daily average €80\.00/)).toBeVisible();
});
