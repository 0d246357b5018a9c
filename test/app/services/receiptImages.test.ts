import { expect, it } from 'vitest';

import { deleteExpense } from '../../../app/src/services/expenses';
import { createTrip } from '../../../app/src/services/trips';
import type { TestPhone } from '../../support/testPhone';
import { addExpense, editExpense, getExpense } from '../../support/testPhoneActions';
import { buildTripFields } from '../../support/testPhoneData';
import { buildSession, createOfflineTrip } from '../../support/testPhoneOffline';

const FIRST_IMAGE = { kind: 'picked', uri: 'cache/first.jpg' } as const;
const SECOND_IMAGE = { kind: 'picked', uri: 'cache/second.jpg' } as const;

async function createExpenseWithImage() {
  const { phone, tripId } = await createOfflineTrip();
  await addExpense(phone, tripId, {}, { receipt: FIRST_IMAGE });
  return { phone, tripId };
}

function listStoredImages(phone: TestPhone): string[] {
  return [...phone.files.sourceUris.values()];
}

async function findAttachedImage(phone: TestPhone, tripId: string): Promise<string | null> {
  const { receiptPaths } = await phone.getLedger(tripId);
  const path = receiptPaths.get((await getExpense(phone, tripId)).id);
  return path ? phone.files.getUri(path) : null;
}

it('copies a picked image out of the cache and keeps it across a restart', async () => {
  const { phone, tripId } = await createExpenseWithImage();

  await phone.restartApp();

  expect(await findAttachedImage(phone, tripId)).toBe(FIRST_IMAGE.uri);
});

it("keeps the image's path out of the outbox", async () => {
  const { phone } = await createExpenseWithImage();

  expect(JSON.stringify(await phone.readOutbox())).not.toContain('.jpg');
});

it('keeps the file when an edit saves the stored image again', async () => {
  const { phone, tripId } = await createExpenseWithImage();
  const [path] = phone.files.sourceUris.keys();

  await editExpense(phone, tripId, { amountLocal: 4500 }, { receipt: { kind: 'stored', path: path! } });

  expect(await findAttachedImage(phone, tripId)).toBe(FIRST_IMAGE.uri);
});

it('deletes the old file when the image is replaced', async () => {
  const { phone, tripId } = await createExpenseWithImage();

  await editExpense(phone, tripId, {}, { receipt: SECOND_IMAGE });

  expect(await findAttachedImage(phone, tripId)).toBe(SECOND_IMAGE.uri);
  expect(listStoredImages(phone)).toEqual([SECOND_IMAGE.uri]);
});

it('deletes the file when the image is removed', async () => {
  const { phone, tripId } = await createExpenseWithImage();

  await editExpense(phone, tripId, {}, { receipt: null });

  expect(listStoredImages(phone)).toEqual([]);
});

it('brings the image back when a deletion is undone', async () => {
  const { phone, tripId } = await createExpenseWithImage();
  const restoreExpense = await deleteExpense(phone.account, tripId, await getExpense(phone, tripId));

  await restoreExpense();

  expect(await findAttachedImage(phone, tripId)).toBe(FIRST_IMAGE.uri);
});

it("deletes a deleted expense's image at the next start", async () => {
  const { phone, tripId } = await createExpenseWithImage();
  await deleteExpense(phone.account, tripId, await getExpense(phone, tripId));

  await phone.restartApp();

  expect(listStoredImages(phone)).toEqual([]);
});

it("erases a deleted account's database and images, and no other account's", async () => {
  const { phone } = await createExpenseWithImage();
  const otherAccountFileNames = phone.sqlite.listFileNames();
  await phone.openAccount(buildSession('Ben'));
  const tripId = await createTrip(phone.account, buildTripFields(), 'Ben');
  await addExpense(phone, tripId, {}, { receipt: SECOND_IMAGE });

  await phone.account.eraseLocalData();

  expect(phone.sqlite.listFileNames()).toEqual(otherAccountFileNames);
  expect(listStoredImages(phone)).toEqual([FIRST_IMAGE.uri]);
});
