import { expect, it } from 'vitest';

import { addExpense, editExpense, listAmounts, syncPhones } from '../../support/testPhoneActions';
import { createPhoneFixture } from '../../support/testPhoneFixture';

const DAY_MS = 86_400_000;

const { advanceClock, createSharedExpense, createSharedTrip } = createPhoneFixture();

it('delivers a row edited offline at 09:00 and sent at 12:00 to a phone that pulled at 11:00', async () => {
  const { ana, ben, tripId } = await createSharedExpense();
  await editExpense(ana, tripId, { amountLocal: 4500 });
  advanceClock(120);
  await addExpense(ben, tripId, { amountLocal: 100 });
  await ben.runSync();
  advanceClock(60);

  await syncPhones(ana, ben);

  expect(await listAmounts(ben, tripId)).toEqual([100, 4500]);
});

it('applies a correction of 40.00 to 45.00 over an original from a clock a day ahead, with no conflict', async () => {
  const { ana, ben, tripId } = await createSharedTrip();
  ana.clockSkewMs = DAY_MS;
  await addExpense(ana, tripId, { amountLocal: 4000 });
  await syncPhones(ana, ben);

  await editExpense(ben, tripId, { amountLocal: 4500 });
  await syncPhones(ben, ana);

  expect(await listAmounts(ana, tripId)).toEqual([4500]);
  expect([...ana.state.decisions, ...ben.state.decisions]).toEqual([]);
});

it('does not let a clock that is a year ahead win a race against a later edit', async () => {
  const { ana, ben, tripId } = await createSharedExpense();
  ana.clockSkewMs = 365 * DAY_MS;
  await editExpense(ana, tripId, { amountLocal: 4100 });
  await ana.runSync();
  advanceClock(1);

  await editExpense(ben, tripId, { amountLocal: 4200 });
  await syncPhones(ben, ana);

  expect(await listAmounts(ana, tripId)).toEqual([4200]);
});

it("corrects a clock that is a year behind by the server's offset", async () => {
  const { ana, ben, tripId } = await createSharedExpense();
  ben.clockSkewMs = -365 * DAY_MS;
  await ben.runSync();
  await editExpense(ana, tripId, { amountLocal: 4100 });
  advanceClock(1);

  await editExpense(ben, tripId, { amountLocal: 4200 });
  await syncPhones(ana, ben, ana);

  expect(await listAmounts(ana, tripId)).toEqual([4200]);
});

it("orders a day's expenses by when they were logged, whatever the phones' clocks say", async () => {
  const { ana, ben, tripId } = await createSharedTrip();
  ana.clockSkewMs = DAY_MS;
  await ana.runSync();
  await addExpense(ana, tripId, { merchant: 'Lunch' });
  advanceClock(60);
  await addExpense(ben, tripId, { merchant: 'Dinner' });

  await syncPhones(ana, ben);

  expect((await ben.getLedger(tripId)).expenses).toMatchObject([
    { merchant: 'Dinner' },
    { merchant: 'Lunch' },
  ]);
});
