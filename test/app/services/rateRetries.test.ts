import type { RateKey } from '@waypurse/core/rates/expenseRate';
import type { AxiosAdapter } from 'axios';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createTableAdapter, GBP_KEY, startRatePhone } from './rateFixture';
import { watchRate } from '../../../app/src/services/rates/rateWatch';
import type { TestPhone } from '../../support/testPhone';
import { addExpense } from '../../support/testPhoneActions';
import { dropRequest } from '../../support/testPhoneHttp';

const RUB_KEY = { ...GBP_KEY, currency: 'RUB' };

beforeEach(() => {
  vi.useFakeTimers({ now: 0, toFake: ['setTimeout', 'clearTimeout', 'Date'] });
});

afterEach(() => {
  vi.useRealTimers();
});

/** Watches a rate as an open form does, and collects the statuses that the form would show. */
function openForm({ account, network }: TestPhone, key: RateKey) {
  const statuses: string[] = [];
  const watch = watchRate(account.rates, network, key, ({ status }) => statuses.push(status));
  return { watch, statuses };
}

async function savePendingExpense(phone: TestPhone, key: RateKey): Promise<void> {
  await addExpense(phone, phone.state.trips[0]!.id, key);
  phone.account.retryPendingRates();
}

describe.each([
  { subject: 'in the open form', startLookups: openForm },
  { subject: 'of a saved expense', startLookups: savePendingExpense },
])('a lookup $subject', ({ startLookups }) => {
  it('is retried after 5 s, 30 s and then every 2 min', async () => {
    const { phone, requestSeconds } = await startRatePhone(dropRequest);

    await startLookups(phone, GBP_KEY);
    await vi.advanceTimersByTimeAsync(300_000);

    expect(requestSeconds).toEqual([0, 5, 35, 155, 275]);
  });

  it('starts over on reconnect', async () => {
    const { phone, requestSeconds } = await startRatePhone(dropRequest);
    phone.network.setOnline(false);
    await startLookups(phone, GBP_KEY);
    await vi.advanceTimersByTimeAsync(100_000);

    phone.network.setOnline(true);
    await vi.advanceTimersByTimeAsync(100_000);

    expect(requestSeconds).toEqual([100, 105, 135]);
  });

  it('is not retried for an unsupported currency', async () => {
    const { phone, requestSeconds } = await startRatePhone(createTableAdapter({ final: false }));

    await startLookups(phone, RUB_KEY);
    await vi.advanceTimersByTimeAsync(300_000);

    expect(requestSeconds).toEqual([0]);
  });

  it('is retried while the table is partial', async () => {
    const { phone, requestSeconds } = await startRatePhone(
      createTableAdapter({ final: false, partial: true }),
    );

    await startLookups(phone, { ...GBP_KEY, currency: 'VND' });
    await vi.advanceTimersByTimeAsync(60_000);

    expect(requestSeconds).toEqual([0, 5, 35]);
  });
});

it('marks a saved expense in an unsupported currency as needing a manual rate', async () => {
  const { phone } = await startRatePhone(createTableAdapter());

  await savePendingExpense(phone, RUB_KEY);
  await vi.advanceTimersByTimeAsync(0);

  expect(phone.state.unsupportedRateKeys).toEqual([RUB_KEY]);
});

it('looks up again at once on a manual retry, and stops after it succeeds', async () => {
  const { phone, answerRates } = await startRatePhone(createTableAdapter());
  answerRates.mockImplementationOnce(dropRequest);
  const { watch, statuses } = openForm(phone, GBP_KEY);
  await vi.advanceTimersByTimeAsync(1000);

  await watch.restart();
  await vi.advanceTimersByTimeAsync(300_000);

  expect(statuses).toEqual(['loading', 'pending', 'loading', 'live']);
});

it('ignores a reply that arrives after the form changed its currency or date', async () => {
  const replyAfterTenSeconds: AxiosAdapter = async (request) => {
    await new Promise((resolve) => setTimeout(resolve, 10_000));
    return createTableAdapter()(request);
  };
  const { phone } = await startRatePhone(replyAfterTenSeconds);
  const { watch, statuses } = openForm(phone, GBP_KEY);
  await vi.advanceTimersByTimeAsync(1000);

  watch.stop();
  await vi.advanceTimersByTimeAsync(60_000);

  expect(statuses).toEqual(['loading']);
});
