import { deleteSession } from '@waypurse/server/accounts/sessions';
import { describe, expect, it } from 'vitest';

import { addExpense, listAmounts, syncPhones } from '../../support/testPhoneActions';
import { createAccountSession, createUserSession } from '../../support/testPhoneData';
import { createPhoneFixture } from '../../support/testPhoneFixture';
import { createReplyAdapter, isPush } from '../../support/testPhoneHttp';

const { createSharedTrip, createSoloTrip, getDatabase } = createPhoneFixture();

describe('a 401', () => {
  it('ends the session', async () => {
    const { ana } = await createSoloTrip();
    await deleteSession(getDatabase(), ana.session.token);

    await ana.attemptSync();

    expect(ana.isSessionExpired).toBe(true);
  });

  it('keeps the outbox, which is sent after the next sign-in', async () => {
    const { ana, ben, tripId } = await createSharedTrip();
    await addExpense(ana, tripId);
    await deleteSession(getDatabase(), ana.session.token);
    expect(await ana.attemptSync()).toMatchObject({ code: 'unauthorized' });

    await ana.openAccount(await createUserSession(getDatabase(), ana.account.userId));
    await syncPhones(ana, ben);

    expect(await listAmounts(ben, tripId)).toEqual([4000]);
  });

  it('does not end the session when it comes from a portal', async () => {
    const { ana } = await createSoloTrip();

    await ana.attemptSync(createReplyAdapter(401, '<html>Enter your room number</html>'));

    expect(ana.isSessionExpired).toBe(false);
  });
});

describe('another account on the same phone', () => {
  async function switchAccountWithQueuedExpense() {
    const { ana: phone, tripId } = await createSoloTrip();
    const firstSession = phone.session;
    await addExpense(phone, tripId);
    await phone.openAccount(await createAccountSession(getDatabase(), 'Cleo'));
    return { phone, tripId, firstSession };
  }

  it("sees none of the first account's data", async () => {
    const { phone, tripId } = await switchAccountWithQueuedExpense();

    expect(phone.state).toMatchObject({ trips: [], queuedRowCounts: [] });
    expect(await phone.findLedger(tripId)).toBeNull();
  });

  it("sends none of the first account's outbox", async () => {
    const { phone } = await switchAccountWithQueuedExpense();
    const earlierRequestCount = phone.requests.length;

    await phone.runSync();

    expect(phone.requests.slice(earlierRequestCount).filter(isPush)).toEqual([]);
  });

  it("leaves the outbox for the first account's return", async () => {
    const { phone, firstSession } = await switchAccountWithQueuedExpense();
    await phone.runSync();

    await phone.openAccount(firstSession);

    expect(phone.state.queuedRowCounts).toMatchObject([{ table: 'expenses', rowCount: 1 }]);
  });
});
