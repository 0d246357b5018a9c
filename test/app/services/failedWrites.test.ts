import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { saveExpense } from '../../../app/src/services/expenses';
import { flushPhoneTasks, type TestPhone } from '../../support/testPhone';
import { addExpense, editExpense, getExpense, listAmounts } from '../../support/testPhoneActions';
import { buildExpenseFields } from '../../support/testPhoneData';
import { createOfflineTrip } from '../../support/testPhoneOffline';

/** Large enough to need new pages. */
const LARGE_EXPENSE = {
  amountLocal: 9900,
  lineItems: Array.from({ length: 200 }, () => ({ label: 'x'.repeat(100), amount: 1 })),
};

/** SQLite never sets the limit below the file's current size, so 1 means that the file cannot grow. */
async function setMaxPageCount({ account }: TestPhone, pageCount: number): Promise<void> {
  await account.database.read((database) => database.run(sql.raw(`PRAGMA max_page_count = ${pageCount}`)));
}

describe('on a full disk', () => {
  async function fillDisk() {
    const { phone, tripId } = await createOfflineTrip();
    await addExpense(phone, tripId, {}, { receipt: { kind: 'picked', uri: 'cache/first.jpg' } });
    await setMaxPageCount(phone, 1);
    return { phone, tripId };
  }

  it("a save fails with SQLite's cause", async () => {
    const { phone, tripId } = await fillDisk();

    await expect(addExpense(phone, tripId, LARGE_EXPENSE)).rejects.toMatchObject({
      cause: { message: 'database or disk is full' },
    });
  });

  it('a failed edit leaves the earlier, unsent copy', async () => {
    const { phone, tripId } = await fillDisk();

    await expect(editExpense(phone, tripId, LARGE_EXPENSE)).rejects.toThrow();
    await phone.restartApp();

    expect(await getExpense(phone, tripId)).toMatchObject({ amountLocal: 4000, isQueued: true });
  });

  it('a failed edit keeps the earlier image and leaves no copy of the new one', async () => {
    const { phone, tripId } = await fillDisk();

    await expect(
      editExpense(phone, tripId, LARGE_EXPENSE, { receipt: { kind: 'picked', uri: 'cache/second.jpg' } }),
    ).rejects.toThrow();

    expect([...phone.files.sourceUris.values()]).toEqual(['cache/first.jpg']);
  });

  it('the same save succeeds, once, when there is space again', async () => {
    const { phone, tripId } = await fillDisk();
    await expect(addExpense(phone, tripId, LARGE_EXPENSE)).rejects.toThrow();

    await setMaxPageCount(phone, 10_000);
    await addExpense(phone, tripId, LARGE_EXPENSE);

    expect(await listAmounts(phone, tripId)).toEqual([4000, 9900]);
  });
});

it('reports a save as failed exactly when it stored nothing, wherever the database is cut off', async () => {
  const outcomes = new Set<string>();
  for (let statementCount = 0; statementCount < 15; statementCount += 1) {
    const { phone, tripId } = await createOfflineTrip();
    const ledger = await phone.getLedger(tripId);
    const twoPartExpense = buildExpenseFields(ledger, { currency: 'IDR', amountLocal: 12_500_000_00 });
    await flushPhoneTasks();

    phone.killAppAfterStatements(statementCount);
    const [save] = await Promise.allSettled([saveExpense(phone.account, ledger, twoPartExpense)]);
    await phone.restartApp();

    outcomes.add(`${save.status} with ${(await listAmounts(phone, tripId)).length} parts`);
  }

  expect([...outcomes]).toEqual(['rejected with 0 parts', 'fulfilled with 2 parts']);
});
