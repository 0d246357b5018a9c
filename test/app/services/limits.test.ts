import { LIMITS } from '@waypurse/core/limits';
import { encodeTrip } from '@waypurse/core/wire/tripRow';
import { expect, it } from 'vitest';

import { saveCategory } from '../../../app/src/services/categories';
import { commitEdits } from '../../../app/src/services/edits';
import { saveExpense } from '../../../app/src/services/expenses';
import { addGuest, deleteGuest } from '../../../app/src/services/participants';
import { recordSettlement } from '../../../app/src/services/settlements';
import { createTrip } from '../../../app/src/services/trips';
import { addExpense } from '../../support/testPhoneActions';
import { buildExpenseFields, buildTripFields } from '../../support/testPhoneData';
import { createOfflineTrip } from '../../support/testPhoneOffline';

function repeatItem<Item>(item: Item, count: number): Item[] {
  return Array.from({ length: count }, () => item);
}

it('refuses trip 501', async () => {
  const { phone } = await createOfflineTrip();
  const content = encodeTrip(phone.state.trips[0]!);
  const tripIds = Array.from({ length: LIMITS.tripsPerAccount - 2 }, () => phone.platform.generateId());
  await commitEdits(
    phone.account,
    tripIds.map((tripId) => ({ tripId, table: 'trips', rowId: tripId, content, base: null })),
  );
  await createTrip(phone.account, buildTripFields(), 'Ana');

  await expect(createTrip(phone.account, buildTripFields(), 'Ana')).rejects.toMatchObject({
    reason: 'trip_limit',
  });
});

it('refuses participant 101', async () => {
  const { phone, tripId } = await createOfflineTrip();
  const addParticipant = async () => addGuest(phone.account, await phone.getLedger(tripId), 'Guest');
  for (let count = 1; count < LIMITS.participantsPerTrip; count += 1) await addParticipant();

  await expect(addParticipant()).rejects.toMatchObject({ reason: 'participant_limit' });
});

it('refuses category 51', async () => {
  const { phone, tripId } = await createOfflineTrip();
  const category = { label: 'Gifts', icon: 'gift', color: '#52524F' };
  const addCategory = async () => saveCategory(phone.account, await phone.getLedger(tripId), category);
  for (let count = 0; count < LIMITS.categoriesPerTrip; count += 1) await addCategory();

  await expect(addCategory()).rejects.toMatchObject({ reason: 'category_limit' });
});

async function createLedgerAtExpenseLimit() {
  const { phone, tripId } = await createOfflineTrip();
  await addExpense(phone, tripId);
  const ledger = await phone.getLedger(tripId);
  return { phone, ledger: { ...ledger, expenses: repeatItem(ledger.expenses[0]!, LIMITS.expensesPerTrip) } };
}

it('refuses expense 100,001', async () => {
  const { phone, ledger } = await createLedgerAtExpenseLimit();

  await expect(saveExpense(phone.account, ledger, buildExpenseFields(ledger))).rejects.toMatchObject({
    reason: 'expense_limit',
  });
});

it('still edits an expense at the expense limit', async () => {
  const { phone, ledger } = await createLedgerAtExpenseLimit();
  const original = ledger.expenses[0]!;

  await expect(saveExpense(phone.account, ledger, original, { original })).resolves.toHaveLength(1);
});

it('refuses settlement 100,001', async () => {
  const { phone, tripId } = await createOfflineTrip();
  const emptyLedger = await phone.getLedger(tripId);
  const transfer = {
    fromId: await addGuest(phone.account, emptyLedger, 'Ben'),
    toId: emptyLedger.selfId,
    amount: 100,
  };
  await recordSettlement(phone.account, emptyLedger, transfer);
  const ledger = await phone.getLedger(tripId);
  const settlements = repeatItem(ledger.settlements[0]!, LIMITS.expensesPerTrip);

  await expect(recordSettlement(phone.account, { ...ledger, settlements }, transfer)).rejects.toMatchObject({
    reason: 'expense_limit',
  });
});

it.each([
  { input: 'a note of 2,001 characters', overrides: { note: 'x'.repeat(LIMITS.noteLength + 1) } },
  {
    input: '201 line items',
    overrides: { lineItems: repeatItem({ label: 'Tea', amount: 1 }, LIMITS.lineItemsPerExpense + 1) },
  },
  { input: 'a merchant with a NUL character', overrides: { merchant: 'Caf\0' } },
])('refuses $input before queueing it', async ({ overrides }) => {
  const { phone, tripId } = await createOfflineTrip();

  await expect(addExpense(phone, tripId, overrides)).rejects.toMatchObject({ reason: 'invalid_entry' });
  expect(await phone.readOutbox()).toMatchObject([{ table: 'trips' }]);
});

it('refuses to delete a guest who is in an expense', async () => {
  const { phone, tripId } = await createOfflineTrip();
  await addGuest(phone.account, await phone.getLedger(tripId), 'Ben');
  await addExpense(phone, tripId);
  const ledger = await phone.getLedger(tripId);

  await expect(deleteGuest(phone.account, ledger, ledger.participants[1]!)).rejects.toMatchObject({
    reason: 'guest_in_use',
  });
});
