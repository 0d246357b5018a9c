import { afterEach, describe, expect, test, vi } from 'vitest';

import { buildDeleteEntry, buildEditEntry, buildPendingExpenseEntry } from '../../support/wireEntries';
import { prepareRateScenarios, YESTERDAY } from '../support/rates';
import { createTrip, pullPage, pullRow, pushEntries, pushEntry } from '../support/trips';

const startScenario = await prepareRateScenarios();

afterEach(() => void vi.useRealTimers());

describe('on arrival', () => {
  test.each([
    ['20.00', 'GBP', 'EUR', '1.14955742', '22.99'],
    ['4200', 'JPY', 'USD', '0.006510203', '27.34'],
    ['9500000', 'VND', 'EUR', '0.000032405457', '307.85'],
    ['20.00', 'EUR', 'EUR', '1', '20.00'],
  ])(
    '%s %s resolves to %s at the stored rate %s',
    async (amount, currency, homeCurrency, rate, amountHome) => {
      const { account, getRates } = await startScenario();
      await getRates('2026-02-11');
      const trip = await createTrip(account, { home_currency: homeCurrency });
      const fields = { amount_local: amount, currency, home_currency: homeCurrency };

      const { row } = await pushEntry(account, buildPendingExpenseEntry(trip, fields));

      expect(row!.data).toMatchObject({
        rate,
        rate_source: 'live',
        rate_date: '2026-02-11',
        amount_home: amountHome,
        splits: [{ share_home: amountHome }],
      });
    },
  );

  test('a manual rate is kept', async () => {
    const { account, getRates } = await startScenario();
    await getRates('2026-02-11');
    const manualRate = { rate_source: 'manual', rate: '1.2' };

    const { row } = await pushEntry(account, buildPendingExpenseEntry(await createTrip(account), manualRate));

    expect(row!.data).toMatchObject({ ...manualRate, amount_home: '24.00' });
  });

  test('a missing table is fetched after the reply, not in the push', async () => {
    const { account, waitForTasks } = await startScenario();

    const { row } = await pushEntry(account, buildPendingExpenseEntry(await createTrip(account)));
    expect(row!.data).toMatchObject({ rate_source: 'pending', rate: null, amount_home: null });

    await waitForTasks();
    expect(await pullRow(account, row!.row_id)).toMatchObject({ data: { amount_home: '22.99' } });
  });

  test('a currency that neither bank quotes stays pending and unchanged', async () => {
    const { account, waitForTasks } = await startScenario();
    const expense = buildPendingExpenseEntry(await createTrip(account), { currency: 'RUB' });

    const { row } = await pushEntry(account, expense);
    await waitForTasks();

    expect(await pullRow(account, expense.row_id)).toEqual(row);
  });
});

describe('after an outage of the ECB', () => {
  async function pushDuringOutage() {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const scenario = await startScenario({ ecbFault: 'http-error' });
    const expense = buildPendingExpenseEntry(await createTrip(scenario.account));
    const { row } = await pushEntry(scenario.account, expense);
    await scenario.waitForTasks();

    async function endOutageAndRunJobs() {
      await scenario.waitForTasks();
      scenario.banks.ecb.fault = null;
      scenario.clock.advanceMinutes(1);
      vi.advanceTimersByTime(60_000);
      await scenario.waitForTasks();
    }
    return { ...scenario, expense, pendingRow: row!, endOutageAndRunJobs };
  }

  test('the rate resolves without any request, raising only the version', async () => {
    const { account, pendingRow, endOutageAndRunJobs } = await pushDuringOutage();

    await endOutageAndRunJobs();

    expect(await pullRow(account, pendingRow.row_id)).toMatchObject({
      version: pendingRow.version + 1,
      edit_id: pendingRow.edit_id,
      data: { rate_source: 'live', amount_home: '22.99', updated_at: pendingRow.data.updated_at },
    });
  });

  test('the rate resolves as soon as a lookup gains the table', async () => {
    const { account, expense, banks, clock, getRates, waitForTasks } = await pushDuringOutage();
    banks.ecb.fault = null;
    clock.advanceMinutes(1);

    await getRates('2026-02-11');
    await waitForTasks();

    expect(await pullRow(account, expense.row_id)).toMatchObject({ data: { rate_source: 'live' } });
  });

  test('a correction made while pending applies at the resolved rate with no conflict', async () => {
    const { account, expense, endOutageAndRunJobs } = await pushDuringOutage();
    const correction = buildEditEntry(expense, { amount_local: '40.00' });
    await endOutageAndRunJobs();

    const result = await pushEntry(account, correction);

    expect(result).toMatchObject({ status: 'ok', row: { data: { amount_home: '45.98' } } });
    expect((await pullPage(account)).displaced).toEqual([]);
  });

  test('a manual rate set meanwhile is not overwritten', async () => {
    const { account, expense, endOutageAndRunJobs } = await pushDuringOutage();
    const { row } = await pushEntry(account, buildEditEntry(expense, { rate_source: 'manual', rate: '1.2' }));

    await endOutageAndRunJobs();

    expect(await pullRow(account, expense.row_id)).toEqual(row);
  });

  test('an expense deleted meanwhile is left alone', async () => {
    const { account, expense, endOutageAndRunJobs } = await pushDuringOutage();
    const { row } = await pushEntry(account, buildDeleteEntry(expense));

    await endOutageAndRunJobs();

    expect(await pullRow(account, expense.row_id)).toEqual(row);
  });
});

describe("while Banca d'Italia is down", () => {
  test('only the currencies of the partial table resolve', async () => {
    const { account, waitForTasks } = await startScenario({ bdiFault: 'http-error' });
    await waitForTasks();
    const trip = await createTrip(account);
    const entries = ['GBP', 'JOD'].map((currency) =>
      buildPendingExpenseEntry(trip, { currency, spent_on: YESTERDAY }),
    );

    const results = await pushEntries(account, entries);

    expect(results.map(({ row }) => row!.data)).toMatchObject([
      { rate_source: 'live' },
      { rate_source: 'pending' },
    ]);
  });

  test("its timeouts do not delay expenses that the ECB's rates resolve", async () => {
    const { account } = await startScenario({ bdiFault: 'timeout' });
    const expense = buildPendingExpenseEntry(await createTrip(account));

    await pushEntry(account, expense);

    await expect
      .poll(() => pullRow(account, expense.row_id), { timeout: 6000 })
      .toMatchObject({ data: { rate_source: 'live' } });
  });
});
