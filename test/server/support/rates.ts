import { listDays } from '@waypurse/core/calendar';
import { createBankFeeds } from '@waypurse/server/rates/bankFeeds';
import type { PublishedRates } from '@waypurse/server/rates/rateFeeds';
import { onTestFinished } from 'vitest';

import { createAccount, openAccount } from './accounts';
import { createTestClock } from './clock';
import { startSecondServer, startSuiteServer } from './servers';
import { runStatement } from '../../../dev/server/databases';
import { type BankFault, startBankServer } from '../../support/bankServer';

/** A Tuesday. The banks have published up to the day before. */
export const TODAY = '2026-06-16';
export const YESTERDAY = '2026-06-15';
/** A Wednesday that is no holiday, but is missing from the ECB's files. */
export const UNSCHEDULED_CLOSURE = '2026-05-20';

const ECB_RATES = { GBP: 0.8699, JPY: 182.79, USD: 1.19 };
/** GBP differs from the ECB's value, so that tests can tell which bank was used. */
const BDI_RATES = { GBP: 0.9, JOD: 0.8437, USD: 1.19, VND: 30859 };
const CLOSED_WEEKDAYS = ['2026-04-03', '2026-04-06', '2026-05-01', UNSCHEDULED_CLOSURE];

function buildPublications(rates: PublishedRates['rates']): PublishedRates[] {
  return listDays({ startDate: '2026-02-02', endDate: YESTERDAY })
    .filter((day) => ![0, 6].includes(new Date(day).getUTCDay()) && !CLOSED_WEEKDAYS.includes(day))
    .map((day) => ({ day, rates }));
}

interface ScenarioOptions {
  ecbFault?: BankFault;
  bdiFault?: BankFault;
  usesBdi?: boolean;
}

/**
 * Creates one database for the calling file. The returned function empties its rates and trips, and starts local
 * banks and a server that reads them through the production feeds.
 */
export async function prepareRateScenarios() {
  const initialServer = await startSuiteServer();
  const session = await createAccount(initialServer);
  await initialServer.context.tasks.stop();

  return async function startScenario({ ecbFault, bdiFault, usesBdi = true }: ScenarioOptions = {}) {
    await runStatement(initialServer.database.url, 'delete from rate_days; delete from trip_rows');
    const banks = await startBankServer(buildPublications(ECB_RATES), buildPublications(BDI_RATES));
    onTestFinished(banks.close);
    banks.ecb.fault = ecbFault ?? null;
    banks.bdi.fault = bdiFault ?? null;

    const clock = createTestClock(`${TODAY}T10:00:00Z`);
    const feeds = createBankFeeds(banks.ecbUrl, usesBdi ? banks.bdiUrl : '', { bdiRequestIntervalMs: 0 });
    const server = await startSecondServer(initialServer, { feeds, getNow: clock.getNow });
    const account = openAccount(server, session);
    const waitForTasks = () => server.context.tasks.waitUntilIdle();
    const getRates = (day: string) => account.get(`/rates?date=${day}`);
    return { banks, clock, account, waitForTasks, getRates };
  };
}
