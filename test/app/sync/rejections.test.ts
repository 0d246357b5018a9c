import { decodeTrip, type TripContent } from '@waypurse/core/wire/tripRow';
import { describe, expect, it } from 'vitest';

import { discardOwnCopy, isConflict } from '../../../app/src/services/decisions';
import { addGuest, deleteGuest, removeMember } from '../../../app/src/services/participants';
import { createTrip, deleteTrip, updateTrip } from '../../../app/src/services/trips';
import { addExpense, editExpense, listAmounts, syncPhones } from '../../support/testPhoneActions';
import { createPhoneFixture } from '../../support/testPhoneFixture';
import { dropReply, sendOverHttp } from '../../support/testPhoneHttp';

const { advanceClock, createSharedExpense, createSharedTrip } = createPhoneFixture();

describe('a rejected entry', () => {
  /** Queues Ben's expense of 10.00, paid by a guest whom Ana has deleted since. */
  async function queueBadEntry() {
    const { ana, ben, tripId } = await createSharedTrip();
    const guestId = await addGuest(ana.account, await ana.getLedger(tripId), 'Cleo');
    await syncPhones(ana, ben);
    const ledger = await ana.getLedger(tripId);
    await deleteGuest(
      ana.account,
      ledger,
      ledger.participants.find(({ id }) => id === guestId)!,
    );
    await ana.runSync();
    await addExpense(ben, tripId, { amountLocal: 1000, payerId: guestId });
    return { ana, ben, tripId };
  }

  it('does not hold up those behind it', async () => {
    const { ana, ben, tripId } = await queueBadEntry();
    await updateTrip(ben.account, ben.state.trips[0]!, { name: 'Porto' });

    await syncPhones(ben, ana);

    expect((await ana.getLedger(tripId)).trip.name).toBe('Porto');
  });

  it('stays visible with its reason and leaves the totals', async () => {
    const { ben, tripId } = await queueBadEntry();

    await ben.runSync();

    expect(ben.state.decisions).toMatchObject([
      { reason: 'unknown_participant', data: { amount_local: '10.00' } },
    ]);
    expect(await listAmounts(ben, tripId)).toEqual([]);
  });

  it('is replaced by its fix', async () => {
    const { ana, ben, tripId } = await queueBadEntry();
    await ben.runSync();

    await addExpense(ben, tripId, { amountLocal: 1000 }, { rejection: ben.state.decisions[0] });
    await syncPhones(ben, ana);

    expect(await listAmounts(ana, tripId)).toEqual([1000]);
    expect(ben.state.decisions).toEqual([]);
  });

  it('can be discarded', async () => {
    const { ben } = await queueBadEntry();
    await ben.runSync();

    await discardOwnCopy(ben.account, ben.state.decisions[0]!);

    expect(ben.state.decisions).toEqual([]);
  });
});

describe('a trip that is gone', () => {
  it('keeps unsent work visible after the owner deleted it', async () => {
    const { ana, ben, tripId } = await createSharedTrip();
    await addExpense(ben, tripId);
    await deleteTrip(ana.account, ana.state.trips[0]!);

    await syncPhones(ana, ben);
    await ben.restartApp();

    expect(ben.state.trips).toEqual([]);
    expect(ben.state.decisions).toMatchObject([{ reason: 'trip_deleted', data: { amount_local: '40.00' } }]);
  });

  it('keeps unsent work visible after the user was removed', async () => {
    const { ana, ben, benId, tripId } = await createSharedTrip();
    await addExpense(ben, tripId);
    await ana.runOnline(() => removeMember(ana.account, tripId, benId));

    await ben.runSync();

    expect(ben.state.decisions).toMatchObject([{ reason: 'not_member', data: { amount_local: '40.00' } }]);
  });

  it("keeps the user's side of an open conflict, with nothing to choose against", async () => {
    const { ana, ben, tripId } = await createSharedExpense();
    await editExpense(ben, tripId, { amountLocal: 4100 });
    advanceClock(1);
    await editExpense(ana, tripId, { amountLocal: 4200 });
    await syncPhones(ana, ben);

    await deleteTrip(ana.account, ana.state.trips[0]!);
    await syncPhones(ana, ben);

    expect(ben.state.decisions).toMatchObject([{ data: { amount_local: '41.00' } }]);
    expect(ben.state.decisions.filter(isConflict)).toEqual([]);
  });

  it('becomes a new trip when the user fixes their rejected edit of it', async () => {
    const { ana, ben, tripId } = await createSharedTrip();
    await updateTrip(ben.account, ben.state.trips[0]!, { name: 'Porto' });
    await deleteTrip(ana.account, ana.state.trips[0]!);
    await syncPhones(ana, ben);
    const rejection = ben.state.decisions[0]!;
    const rejectedTrip = decodeTrip(tripId, rejection.data as TripContent);

    await createTrip(ben.account, rejectedTrip, 'Ben', { ...rejectedTrip, decisionId: rejection.editId });
    await ben.runSync();

    expect(ben.state.trips).toMatchObject([{ name: 'Porto', isQueued: false }]);
    expect(ben.state.decisions).toEqual([]);
  });

  it('lets the user retry leaving after the reply was lost', async () => {
    const { ben, benId, tripId } = await createSharedTrip();
    const leaveTrip = () => removeMember(ben.account, tripId, benId);
    await expect(
      ben.runOnline(leaveTrip, (request) =>
        request.method === 'delete' ? dropReply(request) : sendOverHttp(request),
      ),
    ).rejects.toMatchObject({ code: 'unreachable' });

    await ben.runOnline(leaveTrip);

    expect(ben.state.trips).toEqual([]);
  });
});
