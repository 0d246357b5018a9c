import type { PullResponse } from '@waypurse/core/wire/sync';
import type { AxiosAdapter } from 'axios';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import { flushPhoneTasks, TestPhone } from '../../support/testPhone';
import { createReplyAdapter, dropRequest, isPull } from '../../support/testPhoneHttp';
import { buildSession } from '../../support/testPhoneOffline';

const replyWithEmptyPage = createReplyAdapter(200, {
  rows: [],
  displaced: [],
  resolved: [],
  gone: [],
  cursor: 'cursor',
  has_more: false,
  epoch: 'epoch',
  server_time: new Date(0).toISOString(),
} satisfies PullResponse);

beforeEach(() => {
  vi.useFakeTimers({ now: 0, toFake: ['setTimeout', 'clearTimeout', 'Date'] });
});

afterEach(() => {
  vi.useRealTimers();
});

/** Starts a synced, online phone. `pullSeconds` collects the time of each later pull. */
async function startPhone(answerRequest: AxiosAdapter) {
  const phone = new TestPhone('');
  onTestFinished(() => phone.closeAccount());
  await phone.openAccount(buildSession('Ana'));
  await phone.attemptSync(replyWithEmptyPage);

  const pullSeconds: number[] = [];
  phone.network.isConnected = true;
  phone.httpAdapter = (request) => {
    if (isPull(request)) pullSeconds.push(Date.now() / 1000);
    return answerRequest(request);
  };
  return { phone, pullSeconds };
}

it('retries after 5 s, 30 s and then every 2 min', async () => {
  const { phone, pullSeconds } = await startPhone(dropRequest);

  phone.account.requestSync();
  await vi.advanceTimersByTimeAsync(300_000);

  expect(pullSeconds).toEqual([0, 5, 35, 155, 275]);
});

it('syncs at once on reconnect and starts the delays over', async () => {
  const { phone, pullSeconds } = await startPhone(dropRequest);
  phone.network.setOnline(false);
  phone.account.requestSync();
  await vi.advanceTimersByTimeAsync(100_000);

  phone.network.setOnline(true);
  await vi.advanceTimersByTimeAsync(100_000);

  expect(pullSeconds).toEqual([100, 105, 135]);
});

it('stops retrying after a success', async () => {
  const { phone, pullSeconds } = await startPhone(
    vi.fn(replyWithEmptyPage).mockImplementationOnce(dropRequest),
  );

  phone.account.requestSync();
  await vi.advanceTimersByTimeAsync(300_000);

  expect(pullSeconds).toEqual([0, 5]);
});

it('polls every 3 s only while a screen asks for it', async () => {
  const { phone, pullSeconds } = await startPhone(replyWithEmptyPage);

  const stopPolling = phone.account.syncLoop.startPolling();
  await vi.advanceTimersByTimeAsync(7000);
  stopPolling();
  await vi.advanceTimersByTimeAsync(60_000);

  expect(pullSeconds).toEqual([0, 3, 6]);
});

it('answers all requests made during a cycle with one cycle after it', async () => {
  const { phone, pullSeconds } = await startPhone(async (request) => {
    await new Promise((resolve) => setTimeout(resolve, 2000));
    return replyWithEmptyPage(request);
  });
  phone.account.requestSync();
  await flushPhoneTasks();

  phone.account.requestSync();
  phone.account.requestSync();
  await vi.advanceTimersByTimeAsync(60_000);

  expect(pullSeconds).toEqual([0, 2]);
});

it('leaves no timer running after the account is closed', async () => {
  const { phone } = await startPhone(dropRequest);
  await phone.account.syncLoop.syncNow();
  expect(vi.getTimerCount()).toBe(1);

  await phone.closeAccount();

  expect(vi.getTimerCount()).toBe(0);
});
