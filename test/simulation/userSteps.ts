import type { SimulatedPhone } from './simulatedPhone';
import type { SimulationState } from './simulationState';
import { USER_ACTIONS } from './userActions';
import { RequestError } from '../../app/src/services/api/requestError';

const STALE_FORM_PERCENT = 25;

async function performUserAction(state: SimulationState, phone: SimulatedPhone): Promise<unknown> {
  const { random, trace } = state;
  const { account, saveOpenForm } = phone;
  if (saveOpenForm) {
    phone.saveOpenForm = undefined;
    trace.push({ name: 'saveStaleForm', subject: phone.name });
    return saveOpenForm();
  }

  const trip = random.pickItem(phone.state.trips);
  const ledger = trip && (await phone.findLedger(trip.id));
  if (!ledger) return;

  const action = random.pickWeighted(USER_ACTIONS);
  const label = `Edit ${trace.length}`;
  const saveForm = action({ ...state, account, ledger, label });
  if (!saveForm) return;

  const staysOpen = random.pickBoolean(STALE_FORM_PERCENT);
  trace.push({ name: action.name, subject: `${phone.name}: ${label}${staysOpen ? ', form left open' : ''}` });
  if (!staysOpen) return saveForm();
  phone.saveOpenForm = saveForm;
}

/** Starts an action without waiting for it, because one that needs the server ends only in later steps. */
export async function runUserStep(state: SimulationState): Promise<void> {
  const phone = state.random.pickItem(state.phones)!;
  const { account } = phone;
  performUserAction(state, phone).catch((error: unknown) => {
    const wasAppStopped = !phone.isRunning || phone.account !== account;
    if (!wasAppStopped && !(error instanceof RequestError)) state.unexpectedErrors.push(error);
  });
}
