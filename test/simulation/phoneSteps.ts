import type { Session } from '@waypurse/core/wire/accounts';
import { deleteSession } from '@waypurse/server/accounts/sessions';

import type { SimulatedPhone } from './simulatedPhone';
import type { SimulationState } from './simulationState';
import { RequestError } from '../../app/src/services/api/requestError';
import { createUserSession } from '../support/testPhoneData';

type PhoneStep = (state: SimulationState, phone: SimulatedPhone) => void | Promise<void>;

const DAY_MS = 86_400_000;
const CLOCK_SKEWS_MS = [-365 * DAY_MS, -DAY_MS, 0, DAY_MS, 365 * DAY_MS];
const MAX_STATEMENTS_UNTIL_KILL = 30;

export async function startApp(
  state: SimulationState,
  phone: SimulatedPhone,
  session: Session,
): Promise<void> {
  phone.saveOpenForm = undefined;
  phone.sqlite.beforeStatement = undefined;
  await phone.openAccount(session);
  phone.account.store.subscribe(({ syncError }) => {
    if (syncError && !(syncError instanceof RequestError)) state.unexpectedErrors.push(syncError);
  });
  phone.account.resumeSync();
}

export async function restartStoppedApps(state: SimulationState): Promise<void> {
  for (const phone of state.phones) {
    if (phone.isRunning && !phone.isSessionExpired) continue;
    state.trace.push({ name: phone.isRunning ? 'signInAgain' : 'restartKilledApp', subject: phone.name });
    const session = phone.isSessionExpired
      ? await createUserSession(state.cluster.database, phone.userId)
      : phone.session;
    await startApp(state, phone, session);
  }
}

/** Stands in for the poll and retry timers, which a run is too short to wait for. */
const requestSync: PhoneStep = (_state, phone) => phone.account.requestSync();

const changeConnection: PhoneStep = ({ random }, { network }) => {
  if (!network.isOnline()) network.setOnline(true);
  else if (random.pickBoolean()) network.setOnline(false);
};

const changeClock: PhoneStep = ({ random }, phone) => {
  phone.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS)!;
};

const scheduleAppKill: PhoneStep = ({ random }, phone) =>
  phone.killAppAfterStatements(random.pickInteger(0, MAX_STATEMENTS_UNTIL_KILL));

const revokeSession: PhoneStep = ({ cluster }, phone) => deleteSession(cluster.database, phone.session.token);

const PHONE_STEPS: [number, PhoneStep][] = [
  [8, requestSync],
  [4, changeConnection],
  [4, changeClock],
  [3, scheduleAppKill],
  [1, revokeSession],
];

export async function runPhoneStep(state: SimulationState): Promise<void> {
  const phone = state.random.pickItem(state.phones)!;
  const step = state.random.pickWeighted(PHONE_STEPS);
  state.trace.push({ name: step.name, subject: phone.name });
  await step(state, phone);
}
