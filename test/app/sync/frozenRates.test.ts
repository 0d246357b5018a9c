import { createManualRate } from '@waypurse/core/rates/expenseRate';
import { expect, it, vi } from 'vitest';

import type { TestPhone } from '../../support/testPhone';
import { addExpense, editExpense, getExpense } from '../../support/testPhoneActions';
import { createPhoneFixture } from '../../support/testPhoneFixture';

const { createSoloTrip } = createPhoneFixture();

/** Logs 500 JPY offline, and returns the copy that a form opened at that point would hold. */
async function createPendingExpense() {
  const { ana, tripId } = await createSoloTrip();
  await addExpense(ana, tripId, { currency: 'JPY', amountLocal: 500 });
  return { ana, tripId, pendingCopy: await getExpense(ana, tripId) };
}

async function reconnectUntilRateIsLive(phone: TestPhone, tripId: string): Promise<void> {
  phone.network.setOnline(true);
  await vi.waitUntil(async () => (await getExpense(phone, tripId)).rate.source === 'live', {
    timeout: 60_000,
  });
}

it('resolves a pending expense on reconnect with no user action', async () => {
  const { ana, tripId, pendingCopy } = await createPendingExpense();
  expect(pendingCopy).toMatchObject({ amountHome: null, rate: { source: 'pending', value: null } });

  await reconnectUntilRateIsLive(ana, tripId);

  expect(await getExpense(ana, tripId)).toMatchObject({ amountHome: 312 });
});

it('keeps the resolved rate, with no conflict, when an edit was made on the pending copy', async () => {
  const { ana, tripId, pendingCopy } = await createPendingExpense();
  await reconnectUntilRateIsLive(ana, tripId);
  const { rate } = await getExpense(ana, tripId);

  await editExpense(ana, tripId, { amountLocal: 1000 }, { original: pendingCopy });
  await ana.runSync();

  expect(await getExpense(ana, tripId)).toMatchObject({ rate, amountHome: 624 });
  expect(ana.state.decisions).toEqual([]);
});

it('keeps a manual rate that was entered while the server resolved the pending one', async () => {
  const { ana, tripId, pendingCopy } = await createPendingExpense();
  await reconnectUntilRateIsLive(ana, tripId);
  const rate = createManualRate('0.007', 'typed', pendingCopy.spentOn);

  await editExpense(ana, tripId, { rate }, { original: pendingCopy });
  ana.account.retryPendingRates();
  await ana.runSync();

  expect(await getExpense(ana, tripId)).toMatchObject({ rate, amountHome: 350, isQueued: false });
});
