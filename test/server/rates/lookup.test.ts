import { setTimeout as sleep } from 'node:timers/promises';

import { afterEach, describe, expect, test, vi } from 'vitest';

import { expectError } from '../support/errors';
import { prepareRateScenarios, TODAY, UNSCHEDULED_CLOSURE, YESTERDAY } from '../support/rates';
import { countStatuses, repeatConcurrently } from '../support/repeat';

const BAD_REPLIES = ['http-error', 'html', 'empty', 'truncated', 'disconnect', 'zero-rate'] as const;

const startScenario = await prepareRateScenarios();

afterEach(() => void vi.useRealTimers());

describe('a past day', () => {
  test("has the ECB's rates, and Banca d'Italia's for the rest", async () => {
    const { getRates } = await startScenario();

    expect((await getRates('2026-02-11')).body).toEqual({
      date: '2026-02-11',
      base: 'EUR',
      rates: { GBP: 0.8699, JPY: 182.79, USD: 1.19, JOD: 0.8437, VND: 30859 },
      providers: { GBP: 'ecb', JPY: 'ecb', USD: 'ecb', JOD: 'bdi', VND: 'bdi' },
      final: true,
    });
  });

  test.each([
    ['a Sunday', '2026-02-15', '2026-02-13'],
    ['Easter Monday', '2026-04-06', '2026-04-02'],
    ["a gap in the ECB's file", UNSCHEDULED_CLOSURE, '2026-05-19'],
  ])("that is %s falls back without asking Banca d'Italia for it", async (_, day, expectedDay) => {
    const { getRates, banks } = await startScenario();

    expect((await getRates(day)).body).toMatchObject({ date: expectedDay, final: true });
    expect(banks.bdi.requestedFiles.join()).not.toContain(day);
  });

  test.each(['1998-12-31', '2026-01-14'])('%s, with no table in 7 days, gets 404', async (day) => {
    const { getRates } = await startScenario();

    expectError(await getRates(day), 404, 'rates_not_found', day);
  });

  test('that could not be fetched gets 503, not an earlier table', async () => {
    const { getRates, banks, clock, waitForTasks } = await startScenario();
    await waitForTasks();
    banks.ecb.fault = 'http-error';
    clock.advanceMinutes(24 * 60);

    expectError(await getRates(TODAY), 503, 'rates_unavailable', TODAY);
  });

  test("is complete with the ECB alone when Banca d'Italia is left out", async () => {
    const { getRates, banks } = await startScenario({ usesBdi: false });

    const { body } = await getRates('2026-02-11');

    expect(body.final).toBe(true);
    expect(body).not.toHaveProperty('partial');
    expect(banks.bdi.requestedFiles).toEqual([]);
  });
});

describe('a stored day', () => {
  test('is fetched once however many people ask', async () => {
    const { getRates, banks } = await startScenario();

    const responses = await repeatConcurrently(30, () => getRates('2026-02-11'));

    expect(countStatuses(responses)).toEqual({ 200: 30 });
    const requestedFiles = [...banks.ecb.requestedFiles, ...banks.bdi.requestedFiles];
    expect(requestedFiles).toEqual([...new Set(requestedFiles)]);
  });

  test('is served while both banks are down', async () => {
    const { getRates, banks, clock } = await startScenario();
    const { body: table } = await getRates('2026-02-11');

    banks.ecb.fault = 'http-error';
    banks.bdi.fault = 'http-error';
    clock.advanceMinutes(60);

    expect(await getRates('2026-02-11')).toMatchObject({ status: 200, body: table });
  });

  test('never changes when a later file revises it', async () => {
    const { getRates, banks } = await startScenario();
    await getRates(YESTERDAY);
    banks.ecb.publications = banks.ecb.publications.map(({ day }) => ({ day, rates: { GBP: 0.5 } }));

    expect((await getRates('2026-02-11')).body.rates.GBP).toBe(0.5);
    expect((await getRates(YESTERDAY)).body.rates.GBP).toBe(0.8699);
  });
});

describe.each(BAD_REPLIES)('a bad reply (%s)', (fault) => {
  test('from the ECB gives 503 and stores nothing', async () => {
    const { getRates, banks, clock, waitForTasks } = await startScenario({ ecbFault: fault });

    expectError(await getRates(YESTERDAY), 503, 'rates_unavailable');

    await waitForTasks();
    banks.ecb.fault = null;
    clock.advanceMinutes(1);
    expect((await getRates(YESTERDAY)).body).toMatchObject({ date: YESTERDAY, rates: { USD: 1.19 } });
  });

  test("from Banca d'Italia gives a partial table until the bank recovers", async () => {
    const { getRates, banks, clock } = await startScenario({ bdiFault: fault });

    const { body } = await getRates('2026-02-11');
    expect(body).toMatchObject({ partial: true, final: false });
    expect(Object.keys(body.rates)).toEqual(['GBP', 'JPY', 'USD']);

    banks.bdi.fault = null;
    clock.advanceMinutes(1);
    expect((await getRates('2026-02-11')).body).toMatchObject({ final: true, rates: { VND: 30859 } });
  });
});

describe('a bank that never replies', () => {
  /** Polls in real time, because `vi.waitFor` would advance the fake timers. */
  async function waitForRequest(bank: { requestedFiles: string[] }, file: string) {
    while (!bank.requestedFiles.join().includes(file)) await sleep(5);
  }

  test.each([
    { bank: 'ecb', file: 'hist.zip', expected: { status: 503 } },
    { bank: 'bdi', file: '2026-02-11', expected: { status: 200, body: { partial: true } } },
  ] as const)('($bank) times out after 7 s', async ({ bank, file, expected }) => {
    const { getRates, banks, waitForTasks } = await startScenario();
    await waitForTasks();
    banks[bank].fault = 'timeout';
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });

    const response = getRates('2026-02-11');
    await waitForRequest(banks[bank], file);
    vi.advanceTimersByTime(7000);

    expect(await response).toMatchObject(expected);
  });

  test('delays a lookup that tries two of its files by 9 s in all', async () => {
    const { getRates, banks, clock, waitForTasks } = await startScenario();
    await waitForTasks();
    Object.assign(banks.ecb, { fault: 'timeout', requestedFiles: [] });
    clock.advanceMinutes(24 * 60);
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });

    const response = getRates(TODAY);
    await waitForRequest(banks.ecb, 'hist-90d.xml');
    vi.advanceTimersByTime(7000);
    await waitForRequest(banks.ecb, 'hist.zip');
    vi.advanceTimersByTime(2000);

    expectError(await response, 503, 'rates_unavailable');
  });
});

describe('today', () => {
  test.each([TODAY, '2026-12-24'])('%s falls back to the latest table, which is not final', async (day) => {
    const { getRates } = await startScenario();

    expect((await getRates(day)).body).toMatchObject({ date: YESTERDAY, final: false });
  });

  test('gets its own table in the background, once both banks have it', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const { getRates, banks, clock, waitForTasks } = await startScenario();
    async function runNextRefresh() {
      await waitForTasks();
      clock.advanceMinutes(5);
      vi.advanceTimersByTime(5 * 60_000);
      await waitForTasks();
    }

    banks.ecb.publications.push({ day: TODAY, rates: { GBP: 0.88 } });
    await runNextRefresh();
    expect((await getRates(TODAY)).body).toMatchObject({ date: YESTERDAY, final: false });

    banks.bdi.publications.push({ day: TODAY, rates: { VND: 31000 } });
    await runNextRefresh();
    const expected = { date: TODAY, final: true, rates: { GBP: 0.88, VND: 31000 } };
    expect((await getRates(TODAY)).body).toMatchObject(expected);
  });
});
