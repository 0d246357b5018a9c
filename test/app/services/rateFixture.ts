import type { RateKey } from '@waypurse/core/rates/expenseRate';
import type { RateTable } from '@waypurse/core/wire/rates';
import type { AxiosAdapter } from 'axios';
import { vi } from 'vitest';

import { createReplyAdapter, dropRequest } from '../../support/testPhoneHttp';
import { createOfflineTrip } from '../../support/testPhoneOffline';

export const GBP_KEY: RateKey = { currency: 'GBP', homeCurrency: 'EUR', spentOn: '2026-02-11' };

/** Creates an adapter that answers with a table. By default it is final and gives 1.14955742 for `GBP_KEY`. */
export function createTableAdapter(overrides: Partial<RateTable> = {}): AxiosAdapter {
  return createReplyAdapter(200, {
    date: GBP_KEY.spentOn,
    base: 'EUR',
    rates: { GBP: 0.8699 },
    providers: { GBP: 'ecb' },
    final: true,
    ...overrides,
  } satisfies RateTable);
}

/** Starts an online phone whose requests to `/rates` go to the mock `answerRates`. All others fail. */
export async function startRatePhone(ratesAdapter: AxiosAdapter) {
  const { phone, tripId } = await createOfflineTrip();
  const answerRates = vi.fn(ratesAdapter);
  const requestSeconds: number[] = [];
  phone.network.isConnected = true;
  phone.httpAdapter = (request) => {
    // A reconnect also prefetches today's table, which these tests leave out.
    const isLookup = request.url === '/rates' && request.params.date.startsWith('2026-02');
    if (!isLookup) return dropRequest();
    requestSeconds.push(Date.now() / 1000);
    return answerRates(request);
  };
  return { phone, tripId, rates: phone.account.rates, answerRates, requestSeconds };
}
