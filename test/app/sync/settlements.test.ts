import type { Transfer } from '@waypurse/core/ledger/types';
import { describe, expect, it } from 'vitest';

import { listCurrentParticipantIds } from '../../../app/src/services/ledger';
import { addGuest, removeMember } from '../../../app/src/services/participants';
import {
  computeLedgerBalances,
  recordSettlement,
  undoSettlement,
} from '../../../app/src/services/settlements';
import type { TestPhone } from '../../support/testPhone';
import { addExpense, syncPhones } from '../../support/testPhoneActions';
import { createPhoneFixture } from '../../support/testPhoneFixture';

const { advanceClock, createSharedTrip } = createPhoneFixture();

async function markSettled(phone: TestPhone, tripId: string, transfer: Transfer): Promise<void> {
  await recordSettlement(phone.account, await phone.getLedger(tripId), transfer);
  advanceClock(1);
}

async function undoLastSettlement(phone: TestPhone, tripId: string): Promise<void> {
  await undoSettlement(phone.account, tripId, (await phone.getLedger(tripId)).settlements.at(-1)!);
  advanceClock(1);
}

async function expectSettledWithoutConflict(phones: TestPhone[], tripId: string, expectedAmounts: number[]) {
  for (const phone of phones) {
    const { settlements } = await phone.getLedger(tripId);
    expect(settlements.map(({ amount }) => amount)).toEqual(expectedAmounts);
    expect(phone.state.decisions).toEqual([]);
  }
}

async function createTripWithTransfer() {
  const { ana, ben, anaId, benId, tripId } = await createSharedTrip();
  return { ana, ben, tripId, transfer: { fromId: benId, toId: anaId, amount: 3000 } };
}

describe('the same transfer marked settled on two phones offline', () => {
  it('counts once', async () => {
    const { ana, ben, tripId, transfer } = await createTripWithTransfer();
    await markSettled(ana, tripId, transfer);
    await markSettled(ben, tripId, transfer);

    await syncPhones(ana, ben, ana);

    await expectSettledWithoutConflict([ana, ben], tripId, [3000]);
  });

  it.each(['Ana', 'Ben'])(
    'counts once when Ana undid it and marked it again, and %s syncs first',
    async (name) => {
      const { ana, ben, tripId, transfer } = await createTripWithTransfer();
      await markSettled(ana, tripId, transfer);
      await markSettled(ben, tripId, transfer);
      await undoLastSettlement(ana, tripId);
      await markSettled(ana, tripId, transfer);

      await syncPhones(name === 'Ana' ? ana : ben, ben, ana, ben);

      await expectSettledWithoutConflict([ana, ben], tripId, [3000]);
    },
  );

  it("counts once when Ben syncs between Ana's undo and her second mark", async () => {
    const { ana, ben, tripId, transfer } = await createTripWithTransfer();
    await markSettled(ana, tripId, transfer);
    await markSettled(ben, tripId, transfer);
    await undoLastSettlement(ana, tripId);
    await syncPhones(ana, ben);

    await markSettled(ana, tripId, transfer);
    await syncPhones(ana, ben);

    await expectSettledWithoutConflict([ana, ben], tripId, [3000]);
  });
});

it('counts both of two different amounts recorded offline', async () => {
  const { ana, ben, tripId, transfer } = await createTripWithTransfer();
  await markSettled(ana, tripId, { ...transfer, amount: 1000 });
  await markSettled(ben, tripId, { ...transfer, amount: 2000 });

  await syncPhones(ana, ben, ana);

  await expectSettledWithoutConflict([ana, ben], tripId, [1000, 2000]);
});

it('counts a second payment of the same amount that is recorded knowing the first', async () => {
  const { ana, ben, tripId, transfer } = await createTripWithTransfer();
  await markSettled(ana, tripId, transfer);
  await syncPhones(ana, ben);

  await markSettled(ben, tripId, transfer);
  await syncPhones(ben, ana);

  await expectSettledWithoutConflict([ana, ben], tripId, [3000, 3000]);
});

it('orders a new settlement after all known ones when the clock has gone back', async () => {
  const { ana, tripId, transfer } = await createTripWithTransfer();
  await markSettled(ana, tripId, { ...transfer, amount: 1000 });
  ana.clockSkewMs = -86_400_000;

  await markSettled(ana, tripId, { ...transfer, amount: 2000 });

  await expectSettledWithoutConflict([ana], tripId, [1000, 2000]);
});

describe('when Ana pays 75.00 among three and Ben is removed', () => {
  async function removeBen() {
    const { ana, ben, benId, tripId } = await createSharedTrip();
    await addGuest(ana.account, await ana.getLedger(tripId), 'Cleo');
    await addExpense(ana, tripId, { amountLocal: 7500 });
    await ana.runOnline(() => removeMember(ana.account, tripId, benId));
    return { ben, benId, ledger: await ana.getLedger(tripId) };
  }

  it('leaves a guest named Ben at −25.00', async () => {
    const { benId, ledger } = await removeBen();

    const { balances } = computeLedgerBalances(ledger);
    expect(ledger.participants.find(({ id }) => id === benId)).toMatchObject({ name: 'Ben', role: 'guest' });
    expect(balances.find(({ participantId }) => participantId === benId)).toMatchObject({ net: -2500 });
  });

  it("removes the trip from Ben's phone", async () => {
    const { ben, ledger } = await removeBen();

    await ben.runSync();

    expect(ben.state.trips).toEqual([]);
    expect(await ben.findLedger(ledger.trip.id)).toBeNull();
  });

  it('does not preselect Ben in new splits', async () => {
    const { benId, ledger } = await removeBen();

    expect(listCurrentParticipantIds(ledger)).not.toContain(benId);
  });
});
