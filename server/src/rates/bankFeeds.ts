import { setTimeout as sleep } from 'node:timers/promises';

import type { Day } from '@waypurse/core/calendar';

import { parseBdiCsv } from './bdiFile';
import { parseEcbHistory, parseEcbXml } from './ecbFiles';
import type { EcbRange, RateFeeds } from './rateFeeds';
import type { PerEurRates } from '../db/schema';

const ECB_FILE_NAMES: Record<EcbRange, string> = {
  latest: 'eurofxref-daily.xml',
  recent: 'eurofxref-hist-90d.xml',
  history: 'eurofxref-hist.zip',
};

/** Banca d'Italia publishes no rate limit, so requests are spaced as a courtesy. */
const BDI_REQUEST_INTERVAL_MS = 300;

async function download(url: string, signal: AbortSignal): Promise<Response> {
  const response = await fetch(url, { signal, headers: { accept: '*/*' } });
  if (!response.ok) throw new Error(`bank replied with HTTP ${response.status}`);
  return response;
}

/** Reads the banks' public files under their base addresses. An empty `bdiUrl` leaves that bank out. */
export function createBankFeeds(
  ecbUrl: string,
  bdiUrl: string,
  { bdiRequestIntervalMs = BDI_REQUEST_INTERVAL_MS } = {},
): RateFeeds {
  let nextBdiRequest: Promise<unknown> = Promise.resolve();

  async function fetchBdiRates(day: Day, signal: AbortSignal): Promise<PerEurRates> {
    const turn = nextBdiRequest;
    nextBdiRequest = turn.then(() => (signal.aborted ? undefined : sleep(bdiRequestIntervalMs)));
    await turn;
    const response = await download(
      `${bdiUrl}/dailyRates?referenceDate=${day}&currencyIsoCode=EUR&lang=en`,
      signal,
    );
    return parseBdiCsv(await response.text(), day);
  }

  return {
    async fetchEcbRates(range, signal) {
      const response = await download(`${ecbUrl}/${ECB_FILE_NAMES[range]}`, signal);
      return range === 'history'
        ? parseEcbHistory(new Uint8Array(await response.arrayBuffer()))
        : parseEcbXml(await response.text());
    },
    fetchBdiRates: bdiUrl === '' ? undefined : fetchBdiRates,
  };
}
