import { describe, expect, it } from 'vitest';

import { discardOwnCopy, keepOwnCopy } from '../../../app/src/services/decisions';
import { deleteExpense } from '../../../app/src/services/expenses';
import { editExpense, getExpense, listAmounts, syncPhones } from '../../support/testPhoneActions';
import { createPhoneFixture } from '../../support/testPhoneFixture';

const { advanceClock, createSharedExpense, startSecondPhone } = createPhoneFixture();

/** Ana changes the amount to 41.00 and Ben, a minute later, to 42.00. Neither has synced. */
async function createRace() {
  const { ana, ben, tripId } = await createSharedExpense();
  await editExpense(ana, tripId, { amountLocal: 4100 });
  advanceClock(1);
  await editExpense(ben, tripId, { amountLocal: 4200 });
  return { ana, ben, tripId };
}

describe.each([
  { arrival: 'first', kind: 'displaced' },
  { arrival: 'second', kind: 'conflict' },
])('when the older edit arrives $arrival', ({ arrival, kind }) => {
  async function createConflict() {
    const race = await createRace();
    if (arrival === 'first') await race.ana.runSync();
    await syncPhones(race.ben, race.ana);
    return race;
  }

  it('shows the newer edit on both phones', async () => {
    const { ana, ben, tripId } = await createConflict();

    expect(await listAmounts(ana, tripId)).toEqual([4200]);
    expect(await listAmounts(ben, tripId)).toEqual([4200]);
  });

  it("keeps both copies for the older edit's author only", async () => {
    const { ana, ben } = await createConflict();

    expect(ana.state.decisions).toMatchObject([
      { kind, data: { amount_local: '41.00' }, current: { data: { amount_local: '42.00' } } },
    ]);
    expect(ben.state.decisions).toEqual([]);
  });

  it("applies the author's copy everywhere when they keep it, with no new conflict", async () => {
    const { ana, ben, tripId } = await createConflict();

    await keepOwnCopy(ana.account, ana.state.decisions[0]!);
    await syncPhones(ana, ben);

    expect(await listAmounts(ben, tripId)).toEqual([4100]);
    expect([...ana.state.decisions, ...ben.state.decisions]).toEqual([]);
  });

  it('leaves the newer edit when the author discards their copy', async () => {
    const { ana, tripId } = await createConflict();

    await discardOwnCopy(ana.account, ana.state.decisions[0]!);
    await ana.runSync();

    expect(await listAmounts(ana, tripId)).toEqual([4200]);
    expect(ana.state.decisions).toEqual([]);
  });

  it('closes the conflict once both copies say the same', async () => {
    const { ana, ben, tripId } = await createConflict();

    await editExpense(ben, tripId, { amountLocal: 4100 });
    await syncPhones(ben, ana);

    expect(ana.state.decisions).toEqual([]);
  });
});

it('tells the author of an edit that arrived while the form was open', async () => {
  const { ana, ben, tripId } = await createSharedExpense();
  const original = await getExpense(ana, tripId);
  await editExpense(ben, tripId, { note: 'With tip' });
  await syncPhones(ben, ana);
  advanceClock(1);

  await editExpense(ana, tripId, { amountLocal: 4500 }, { original });
  await syncPhones(ana, ben);

  expect(ben.state.decisions).toMatchObject([
    { data: { note: 'With tip' }, current: { data: { note: null } } },
  ]);
});

it('raises no conflict when both phones make the same change', async () => {
  const { ana, ben, tripId } = await createSharedExpense();
  await editExpense(ana, tripId, { amountLocal: 4500 });
  await editExpense(ben, tripId, { amountLocal: 4500 });

  await syncPhones(ana, ben, ana);

  expect([...ana.state.decisions, ...ben.state.decisions]).toEqual([]);
});

it('asks only about the last of several offline edits that lost', async () => {
  const { ana, ben, tripId } = await createSharedExpense();
  await editExpense(ana, tripId, { amountLocal: 4100 });
  await editExpense(ana, tripId, { amountLocal: 4150 });
  advanceClock(1);
  await editExpense(ben, tripId, { amountLocal: 4200 });

  await syncPhones(ben, ana);

  expect(ana.state.decisions).toMatchObject([{ data: { amount_local: '41.50' } }]);
});

describe('delete against edit', () => {
  it('lets the author of an older edit bring the deleted expense back', async () => {
    const { ana, ben, tripId } = await createSharedExpense();
    await editExpense(ana, tripId, { amountLocal: 4100 });
    advanceClock(1);
    await deleteExpense(ben.account, tripId, await getExpense(ben, tripId));
    await syncPhones(ben, ana);
    expect(await listAmounts(ana, tripId)).toEqual([]);

    await keepOwnCopy(ana.account, ana.state.decisions[0]!);
    await syncPhones(ana, ben);

    expect(await listAmounts(ben, tripId)).toEqual([4100]);
  });

  it('lets the author of an older deletion delete the edited expense', async () => {
    const { ana, ben, tripId } = await createSharedExpense();
    await deleteExpense(ana.account, tripId, await getExpense(ana, tripId));
    advanceClock(1);
    await editExpense(ben, tripId, { amountLocal: 4200 });
    await syncPhones(ana, ben, ana);
    expect(await listAmounts(ana, tripId)).toEqual([4200]);

    await keepOwnCopy(ana.account, ana.state.decisions[0]!);
    await syncPhones(ana, ben);

    expect(await listAmounts(ben, tripId)).toEqual([]);
  });
});

describe("on the user's other phone", () => {
  it.each([keepOwnCopy, discardOwnCopy].map((decide) => ({ decide, choice: decide.name })))(
    'clears the conflict after $choice',
    async ({ decide }) => {
      const { ana, ben } = await createRace();
      await syncPhones(ana, ben, ana);
      const secondPhone = await startSecondPhone(ana);
      expect(secondPhone.state.decisions).toHaveLength(1);

      await decide(ana.account, ana.state.decisions[0]!);
      await syncPhones(ana, secondPhone);

      expect(secondPhone.state.decisions).toEqual([]);
    },
  );

  it('clears a discarded conflict even when an edit based on it is rejected', async () => {
    const { ana, ben, tripId } = await createRace();
    const original = await getExpense(ana, tripId);
    await syncPhones(ana, ben, ana);
    const secondPhone = await startSecondPhone(ana);

    await editExpense(ana, tripId, { payerId: ana.platform.generateId() }, { original });
    await discardOwnCopy(ana.account, ana.state.decisions[0]!);
    await syncPhones(ana, secondPhone);

    expect(secondPhone.state.decisions).toEqual([]);
  });
});
