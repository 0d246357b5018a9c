import { LIMITS } from '@waypurse/core/limits';
import { createGuestContent } from '@waypurse/core/wire/participantRow';
import { describe, expect, it } from 'vitest';

import { commitEdits } from '../../../app/src/services/edits';
import {
  addExpense,
  editExpense,
  getExpense,
  listAmounts,
  queueExpenses,
  syncPhones,
} from '../../support/testPhoneActions';
import { createPhoneFixture } from '../../support/testPhoneFixture';
import {
  createReplyAdapter,
  dropReply,
  dropRequest,
  isPull,
  isPush,
  parseEntries,
  replyWithPortalPage,
  replyWithServerError,
  sendOverHttp,
} from '../../support/testPhoneHttp';

const { createSharedExpense, createSharedTrip, createSoloTrip } = createPhoneFixture();

it('marks an expense as queued until the server has it', async () => {
  const { ana, tripId } = await createSoloTrip();
  await addExpense(ana, tripId);
  expect(await getExpense(ana, tripId)).toMatchObject({ isQueued: true });

  await ana.runSync();

  expect(await getExpense(ana, tripId)).toMatchObject({ isQueued: false });
});

it('sends work that was queued before the app was killed', async () => {
  const { ana, ben, tripId } = await createSharedTrip();
  await addExpense(ana, tripId);

  await ana.restartApp();
  await syncPhones(ana, ben);

  expect(await listAmounts(ben, tripId)).toEqual([4000]);
});

it('keeps showing an edit that was saved while a pull was in flight', async () => {
  const { ana, ben, tripId } = await createSharedExpense();
  await editExpense(ben, tripId, { amountLocal: 4200 });
  await ben.runSync();

  await ana.attemptSync(async (request) => {
    if (isPull(request)) await editExpense(ana, tripId, { amountLocal: 4100 });
    return sendOverHttp(request);
  });

  expect(await getExpense(ana, tripId)).toMatchObject({ amountLocal: 4100, isQueued: true });
});

describe('a batch resent after a lost reply', () => {
  it('gives one row and no conflict', async () => {
    const { ana, ben, tripId } = await createSharedTrip();
    await addExpense(ana, tripId);
    await editExpense(ana, tripId, { amountLocal: 4500 });
    await ana.attemptSync(dropReply);

    await syncPhones(ana, ben);

    expect(await listAmounts(ben, tripId)).toEqual([4500]);
    expect(ana.state.decisions).toEqual([]);
  });

  it("does not undo a companion's edit made in between", async () => {
    const { ana, ben, tripId } = await createSharedTrip();
    await addExpense(ana, tripId);
    await ana.attemptSync(dropReply);
    await ben.runSync();
    await editExpense(ben, tripId, { amountLocal: 4500 });

    await syncPhones(ben, ana);

    expect(await listAmounts(ana, tripId)).toEqual([4500]);
    expect(ana.state.decisions).toEqual([]);
  });
});

describe('a failed push', () => {
  it.each([
    { cause: "a portal's 200 page", httpAdapter: replyWithPortalPage },
    { cause: 'a 200 with other JSON', httpAdapter: createReplyAdapter(200, { status: 'ok' }) },
    { cause: 'a 200 with no results', httpAdapter: createReplyAdapter(200, { results: [] }) },
    {
      cause: 'a result for another entry',
      httpAdapter: createReplyAdapter(200, { results: [{ id: 'other', status: 'ok' }] }),
    },
    { cause: 'a 500', httpAdapter: replyWithServerError },
  ])('removes nothing after $cause', async ({ httpAdapter }) => {
    const { ana, tripId } = await createSoloTrip();
    await addExpense(ana, tripId);

    expect(await ana.attemptSync(httpAdapter)).toBeInstanceOf(Error);
    expect(await ana.readOutbox()).toHaveLength(1);
  });

  it('counts each attempt and never drops the entry', async () => {
    const { ana, tripId } = await createSoloTrip();
    // Saving makes the first attempt.
    await addExpense(ana, tripId);

    for (let index = 0; index < 49; index += 1) await ana.attemptSync(dropRequest);

    expect(await ana.readOutbox()).toMatchObject([{ attempts: 50 }]);
  });
});

describe('batches', () => {
  it('hold at most 200 entries', async () => {
    const { ana, tripId } = await createSoloTrip();
    // Edits of a guest are small enough that the entry count is reached before the size limit.
    const edit = {
      tripId,
      table: 'participants',
      rowId: ana.platform.generateId(),
      content: createGuestContent('Cleo'),
      base: null,
    } as const;
    await commitEdits(
      ana.account,
      Array.from({ length: 250 }, () => edit),
    );

    await ana.runSync();

    const entryCounts = ana.requests.filter(isPush).map((push) => parseEntries(push).length);
    expect(Math.max(...entryCounts)).toBe(LIMITS.entriesPerPush);
    expect(await ana.readOutbox()).toEqual([]);
  });

  it('stay below the request limit when every entry is as large as allowed', async () => {
    const { ana, tripId } = await createSoloTrip();
    const lineItem = { label: '東'.repeat(LIMITS.lineItemLabelLength), amount: 1 };
    const lineItems = Array.from({ length: LIMITS.lineItemsPerExpense }, () => lineItem);
    await queueExpenses(ana, tripId, 30, () => ({ lineItems }));

    await ana.runSync();

    const byteCounts = ana.requests.filter(isPush).map((push) => Buffer.byteLength(push.data));
    expect(Math.max(...byteCounts)).toBeLessThan(LIMITS.requestBytes / 4);
    expect(await ana.readOutbox()).toEqual([]);
  });
});
