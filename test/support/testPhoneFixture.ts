import type { Session } from '@waypurse/core/wire/accounts';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';

import { TestPhone } from './testPhone';
import { addExpense, syncPhones } from './testPhoneActions';
import { buildTripFields, createAccountSession, createUserSession } from './testPhoneData';
import { startTestServer, type TestServer } from './testServer';
import { addMember } from '../../app/src/services/participants';
import { createTrip } from '../../app/src/services/trips';

/** Gives a test file one real server and any number of phones, which all read one clock. */
export function createPhoneFixture() {
  let server: TestServer;
  let time = Date.now();
  // Every reading advances the clock, so a later edit always has a later stamp.
  const getTime = () => (time += 1);

  beforeAll(async () => {
    server = await startTestServer({ getNow: () => new Date(getTime()) });
  });
  beforeEach(() => {
    time = Date.now();
  });
  afterAll(() => server.close());

  const getDatabase = () => server.context.database;

  function advanceClock(minutes: number): void {
    time += minutes * 60_000;
  }

  async function startPhone(session: Session): Promise<TestPhone> {
    const phone = new TestPhone(server.url, { getTime });
    onTestFinished(() => phone.closeAccount());
    await phone.openAccount(session);
    await phone.runSync();
    return phone;
  }

  async function signUpPhone(name: string): Promise<TestPhone> {
    return startPhone(await createAccountSession(getDatabase(), name));
  }

  async function startSecondPhone(firstPhone: TestPhone): Promise<TestPhone> {
    return startPhone(await createUserSession(getDatabase(), firstPhone.account.userId));
  }

  /** Creates Ana's trip, synced. */
  async function createSoloTrip() {
    const ana = await signUpPhone('Ana');
    const tripId = await createTrip(ana.account, buildTripFields(), 'Ana');
    await ana.runSync();
    return { ana, tripId };
  }

  /** Creates Ana's trip with Ben as a member, synced to both phones. */
  async function createSharedTrip() {
    const { ana, tripId } = await createSoloTrip();
    const ben = await signUpPhone('Ben');
    const benId = await ana.runOnline(() => addMember(ana.account, tripId, ben.session.user.share_id!));
    await ben.runSync();
    return { ana, ben, tripId, benId, anaId: (await ana.getLedger(tripId)).selfId };
  }

  /** Creates the shared trip with Ana's expense of 40.00, synced to both phones. */
  async function createSharedExpense() {
    const sharedTrip = await createSharedTrip();
    await addExpense(sharedTrip.ana, sharedTrip.tripId);
    await syncPhones(sharedTrip.ana, sharedTrip.ben);
    return sharedTrip;
  }

  return {
    getDatabase,
    advanceClock,
    signUpPhone,
    startSecondPhone,
    createSoloTrip,
    createSharedTrip,
    createSharedExpense,
  };
}
