import { describe, expect, it } from 'vitest';

import { createServerBackup } from './serverBackup';
import { deleteExpense } from '../../../app/src/services/expenses';
import { addGuest, addMember, removeMember } from '../../../app/src/services/participants';
import { updateTrip } from '../../../app/src/services/trips';
import {
  addExpense,
  editExpense,
  getExpense,
  listAmounts,
  queueExpenses,
  syncPhones,
} from '../../support/testPhoneActions';
import { createPhoneFixture } from '../../support/testPhoneFixture';
import { dropRequest, isPull, sendOverHttp } from '../../support/testPhoneHttp';

const { advanceClock, createSharedExpense, createSharedTrip, createSoloTrip, getDatabase, startSecondPhone } =
  createPhoneFixture();

describe('a trip that is in the backup', () => {
  it('regains an expense logged after the backup, once, though two phones resend it', async () => {
    const { ana, ben, tripId } = await createSharedTrip();
    const restoreBackup = await createServerBackup(getDatabase());
    await addExpense(ana, tripId);
    await syncPhones(ana, ben);

    await restoreBackup();
    await ben.attemptSync((request) => (isPull(request) ? sendOverHttp(request) : dropRequest()));
    expect(await ben.readOutbox()).toHaveLength(1);
    await syncPhones(ana, ben);

    expect(await listAmounts(await startSecondPhone(ana), tripId)).toEqual([4000]);
    expect([...ana.state.decisions, ...ben.state.decisions]).toEqual([]);
  });

  it('regains an edit made after the backup, with no conflict', async () => {
    const { ana, ben, tripId } = await createSharedExpense();
    const restoreBackup = await createServerBackup(getDatabase());
    await editExpense(ben, tripId, { amountLocal: 4500 });
    await ben.runSync();

    await restoreBackup();
    await syncPhones(ben, ana);

    expect(await listAmounts(ana, tripId)).toEqual([4500]);
    expect([...ana.state.decisions, ...ben.state.decisions]).toEqual([]);
  });

  it('does not bring back an expense deleted after the backup', async () => {
    const { ana, ben, tripId } = await createSharedExpense();
    const restoreBackup = await createServerBackup(getDatabase());
    await deleteExpense(ana.account, tripId, await getExpense(ana, tripId));
    await ana.runSync();

    await restoreBackup();
    await syncPhones(ana, ana, ben);

    expect(await listAmounts(ben, tripId)).toEqual([]);
  });

  it('keeps a lost edit for its author when the row was edited again after the restore', async () => {
    const { ana, ben, tripId } = await createSharedExpense();
    const restoreBackup = await createServerBackup(getDatabase());
    await editExpense(ana, tripId, { amountLocal: 4100 });
    await ana.runSync();
    await restoreBackup();
    advanceClock(1);

    await editExpense(ben, tripId, { amountLocal: 4200 });
    await syncPhones(ben, ana);

    expect(ana.state.decisions).toMatchObject([
      { data: { amount_local: '41.00' }, current: { data: { amount_local: '42.00' } } },
    ]);
  });

  it('stops counting a lost expense that the server now rejects', async () => {
    const { ana, ben, tripId } = await createSharedTrip();
    const restoreBackup = await createServerBackup(getDatabase());
    await addExpense(ana, tripId);
    await ana.runSync();
    await restoreBackup();

    await updateTrip(ben.account, ben.state.trips[0]!, { homeCurrency: 'USD' });
    await syncPhones(ben, ana);

    expect(ana.state.decisions).toMatchObject([{ reason: 'home_currency_mismatch' }]);
    expect(await listAmounts(ana, tripId)).toEqual([]);
  });

  it('sends lost rows before queued edits that need them, even when the pull was interrupted', async () => {
    const { ana, tripId } = await createSoloTrip();
    const lineItems = Array.from({ length: 200 }, () => ({ label: '東'.repeat(120), amount: 1 }));
    const expenseCountForTwoPages = 20;
    await queueExpenses(ana, tripId, expenseCountForTwoPages, () => ({ lineItems }));
    await ana.runSync();
    const restoreBackup = await createServerBackup(getDatabase());
    const guestId = await addGuest(ana.account, await ana.getLedger(tripId), 'Cleo');
    await ana.runSync();
    await addExpense(ana, tripId, { amountLocal: 100, payerId: guestId });
    await restoreBackup();

    let pullCount = 0;
    const error = await ana.attemptSync((request) => {
      if (isPull(request)) pullCount += 1;
      return pullCount > 1 ? dropRequest() : sendOverHttp(request);
    });
    expect(error).toMatchObject({ code: 'unreachable' });
    await ana.runSync();

    expect(await listAmounts(await startSecondPhone(ana), tripId)).toContain(100);
  });
});

describe('a shared trip created after the backup', () => {
  async function loseSharedTrip() {
    const restoreBackup = await createServerBackup(getDatabase());
    const sharedTrip = await createSharedExpense();
    await restoreBackup();
    return sharedTrip;
  }

  it('is recreated by its owner, with the companion as a guest', async () => {
    const { ana, anaId, benId, tripId } = await loseSharedTrip();

    await ana.runSync();

    const secondPhone = await startSecondPhone(ana);
    expect(await secondPhone.getLedger(tripId)).toMatchObject({
      participants: [
        { id: anaId, role: 'owner' },
        { id: benId, role: 'guest', name: 'Ben' },
      ],
      expenses: [{ amountLocal: 4000 }],
    });
  });

  it("stays on the companion's phone", async () => {
    const { ben, tripId } = await loseSharedTrip();

    await ben.runSync();

    expect(await listAmounts(ben, tripId)).toEqual([4000]);
  });

  it("is not taken over by a companion's queued edit of the trip", async () => {
    const { ana, ben, anaId, tripId } = await loseSharedTrip();
    await updateTrip(ben.account, ben.state.trips[0]!, { name: 'Porto' });

    await syncPhones(ben, ana);

    const secondPhone = await startSecondPhone(ana);
    expect(await secondPhone.findLedger(tripId)).toMatchObject({
      selfId: anaId,
      trip: { ownerId: ana.account.userId },
    });
  });

  it("receives the companion's queued work once they are added again", async () => {
    const { ana, ben, benId, tripId } = await loseSharedTrip();
    await addExpense(ben, tripId, { amountLocal: 100 });
    await syncPhones(ben, ana);

    await ana.runOnline(() => addMember(ana.account, tripId, ben.session.user.share_id!, benId));
    await syncPhones(ben, ana);

    expect(await listAmounts(ana, tripId)).toEqual([100, 4000]);
  });

  it('can be left by a companion who is not added again', async () => {
    const { ben, benId, tripId } = await loseSharedTrip();

    await ben.runOnline(() => removeMember(ben.account, tripId, benId));

    expect(ben.state.trips).toEqual([]);
  });
});
