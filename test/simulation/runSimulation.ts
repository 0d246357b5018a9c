import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';

import { IS_PENDING_EXPENSE, tripRows } from '@waypurse/server/db/schema';
import { and, sql } from 'drizzle-orm';

import { checkConvergence } from './checkConvergence';
import type { Cluster } from './cluster';
import { classifyEdits } from './editOutcomes';
import { runNetworkStep } from './networkSteps';
import { restartStoppedApps, runPhoneStep, startApp } from './phoneSteps';
import { Random } from './random';
import { SimulatedNetwork } from './simulatedNetwork';
import { SimulatedPhone } from './simulatedPhone';
import type { SimulationState, TraceEvent } from './simulationState';
import { UNSUPPORTED_CURRENCY } from './userActions';
import { runUserStep } from './userSteps';
import { addMember } from '../../app/src/services/participants';
import { createTrip } from '../../app/src/services/trips';
import { flushPhoneTasks } from '../support/testPhone';
import { buildTripFields, createAccountSession, createUserSession } from '../support/testPhoneData';

const STEP_COUNT = 120;
const RATE_RESOLUTION_TIMEOUT_MS = 20_000;

/** Starting a server takes as long as several runs, so only every 25th seed kills them. */
function getServerKillCount(seed: number): number {
  return seed % 25 === 0 ? 2 : 0;
}

function createState(cluster: Cluster, seed: number, trace: TraceEvent[]): SimulationState {
  const random = new Random(seed);
  const clock = { time: Date.now() };
  return {
    cluster,
    random,
    clock,
    trace,
    network: new SimulatedNetwork(cluster, random, () => clock.time),
    phones: [],
    remainingServerKills: getServerKillCount(seed),
    decidedEditIds: new Set(),
    unexpectedErrors: [],
  };
}

/** Ana, who has two phones, shares a trip with Ben. Cleo is in no trip yet. */
async function setUpPhones(state: SimulationState): Promise<void> {
  const { clock, cluster, network, phones, random } = state;
  const ana = await createAccountSession(cluster.database, 'Ana');
  const sessions = {
    Ana: ana,
    'Ana (second phone)': await createUserSession(cluster.database, ana.user.id),
    Ben: await createAccountSession(cluster.database, 'Ben'),
    Cleo: await createAccountSession(cluster.database, 'Cleo'),
  };
  for (const [name, session] of Object.entries(sessions)) {
    const phone = new SimulatedPhone(name, {
      getTime: () => clock.time,
      generateId: () => random.generateId(),
    });
    phone.httpAdapter = (request) => network.enqueueRequest(name, request);
    phone.network.setOnline(true);
    phones.push(phone);
    await startApp(state, phone, session);
    await phone.createEditLog();
  }

  const { account } = phones[0]!;
  const tripId = await createTrip(account, buildTripFields(), 'Ana');
  await Promise.all([addMember(account, tripId, sessions.Ben.user.share_id!), network.drainExchanges()]);
  await syncAllPhones(state);
}

async function runStep(state: SimulationState): Promise<void> {
  const { clock, network, random } = state;
  clock.time += random.pickInteger(0, 2) * 1000;
  const step = random.pickWeighted([
    [network.exchanges.length > 0 ? 50 : 0, runNetworkStep],
    [35, runUserStep],
    [15, runPhoneStep],
  ]);
  await step(state);
  await flushPhoneTasks();
  await restartStoppedApps(state);
  await flushPhoneTasks();
}

async function syncAllPhones({ network, phones }: SimulationState): Promise<void> {
  for (const phone of phones) phone.account.requestSync();
  await network.drainExchanges();
}

async function waitForRateResolution({ database }: Cluster): Promise<void> {
  const deadline = Date.now() + RATE_RESOLUTION_TIMEOUT_MS;
  const isResolvable = and(IS_PENDING_EXPENSE, sql`data ->> 'currency' <> ${UNSUPPORTED_CURRENCY}`);
  while ((await database.$count(tripRows, isResolvable)) > 0) {
    assert(Date.now() < deadline, 'the servers left a rate pending that a bank publishes');
    await setTimeout(10);
  }
}

/** Ends all faults and lets every change travel. */
async function healFaults(state: SimulationState): Promise<void> {
  for (const phone of state.phones) {
    phone.sqlite.beforeStatement = undefined;
    if (!phone.network.isOnline()) phone.network.setOnline(true);
  }
  await syncAllPhones(state);
  await restartStoppedApps(state);
  await state.network.drainExchanges();
  await waitForRateResolution(state.cluster);
  // One round to pull the rows, one to report the conflicts that those settled, and one to pull the reports.
  for (let round = 0; round < 3; round += 1) await syncAllPhones(state);
}

/** Runs one seed, appending its steps to `trace`. Returns each edit's outcome, or throws on a broken invariant. */
export async function runSimulation(
  cluster: Cluster,
  seed: number,
  trace: TraceEvent[] = [],
): Promise<string[]> {
  const state = createState(cluster, seed, trace);
  try {
    await setUpPhones(state);
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) await runStep(state);
    await healFaults(state);

    assert.ifError(state.unexpectedErrors[0]);
    for (const phone of state.phones) await checkConvergence(cluster.database, phone);
    return await classifyEdits(state);
  } finally {
    for (const phone of state.phones) phone.killApp();
    // Expenses that stay pending would slow the servers' rate job in later runs.
    await cluster.database.delete(tripRows).where(IS_PENDING_EXPENSE);
  }
}
