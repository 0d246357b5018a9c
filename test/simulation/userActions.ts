import { shiftDay } from '@waypurse/core/calendar';
import { createManualRate } from '@waypurse/core/rates/expenseRate';

import type { SimulationState } from './simulationState';
import * as categories from '../../app/src/services/categories';
import { discardOwnCopy, keepOwnCopy } from '../../app/src/services/decisions';
import * as expenses from '../../app/src/services/expenses';
import type { Ledger } from '../../app/src/services/ledger';
import * as participants from '../../app/src/services/participants';
import * as settlements from '../../app/src/services/settlements';
import * as trips from '../../app/src/services/trips';
import type { Account } from '../../app/src/stores/accountStore';
import { buildExpenseFields, buildTripFields } from '../support/testPhoneData';

export interface ActionContext extends SimulationState {
  account: Account;
  ledger: Ledger;
  /** Text that no other edit has, so that different edits never have equal content. */
  label: string;
}

/** Chooses an action's input, as opening a form does. Returns its save, or undefined when it is not possible. */
type UserAction = (context: ActionContext) => (() => Promise<unknown>) | undefined;

/** No bank quotes it, so it stays pending. */
export const UNSUPPORTED_CURRENCY = 'RUB';

/** Edits go to the first few expenses, so that they often race. */
function pickExpense({ ledger, random }: ActionContext) {
  return random.pickItem(ledger.expenses.slice(0, 2));
}

function pickGuest({ ledger, random }: ActionContext) {
  return random.pickItem(ledger.participants.filter(({ role }) => role === 'guest'));
}

const addExpense: UserAction = ({ account, ledger, label, random }) => {
  const fields = buildExpenseFields(ledger, {
    merchant: label,
    amountLocal: random.pickInteger(1, 50_000),
    // GBP resolves on arrival. VND on a day that no one has asked for resolves later, in the background.
    currency: random.pickWeighted([
      [4, ledger.trip.homeCurrency],
      [2, 'GBP'],
      [1, 'VND'],
      [1, UNSUPPORTED_CURRENCY],
    ]),
    spentOn: shiftDay(ledger.trip.startDate, -random.pickInteger(0, 1700)),
    category: random.pickItem(ledger.categories)?.id ?? 'food',
    payerId: random.pickItem(ledger.participants)!.id,
  });
  return () => expenses.saveExpense(account, ledger, fields).then(account.retryPendingRates);
};

const editExpense: UserAction = (context) => {
  const { account, ledger, label, random } = context;
  const original = pickExpense(context);
  if (!original) return;
  const setsManualRate = original.currency !== original.homeCurrency && random.pickBoolean(20);
  const fields = {
    ...original,
    merchant: label,
    amountLocal: random.pickInteger(1, 50_000),
    rate: setsManualRate ? createManualRate('0.5', 'typed', original.spentOn) : original.rate,
  };
  return () => expenses.saveExpense(account, ledger, fields, { original });
};

const deleteExpense: UserAction = (context) => {
  const { account, ledger, random } = context;
  const expense = pickExpense(context);
  if (!expense) return;
  const isUndone = random.pickBoolean(30);
  return async () => {
    const restoreExpense = await expenses.deleteExpense(account, ledger.trip.id, expense);
    if (isUndone) await restoreExpense();
  };
};

const createTrip: UserAction = ({ account, ledger, label }) => {
  const ownerName = ledger.participants[0]!.name;
  return () => trips.createTrip(account, buildTripFields({ name: label }), ownerName);
};

const editTrip: UserAction = ({ account, ledger, label, random }) => {
  const changesCurrency = !trips.isHomeCurrencyLocked(ledger) && random.pickBoolean();
  const homeCurrency = changesCurrency ? 'USD' : ledger.trip.homeCurrency;
  return () => trips.updateTrip(account, ledger.trip, { name: label, homeCurrency });
};

const deleteTrip: UserAction = ({ account, ledger: { trip } }) =>
  trip.ownerId === account.userId ? () => trips.deleteTrip(account, trip) : undefined;

const addGuest: UserAction = ({ account, ledger, label }) => {
  return () => participants.addGuest(account, ledger, label);
};

const renameGuest: UserAction = (context) => {
  const { account, ledger, label } = context;
  const guest = pickGuest(context);
  return guest && (() => participants.renameGuest(account, ledger.trip.id, guest, label));
};

const deleteGuest: UserAction = (context) => {
  const { account, ledger } = context;
  const guest = pickGuest(context);
  if (!guest || participants.isParticipantInUse(ledger, guest.id)) return;
  return () => participants.deleteGuest(account, ledger, guest);
};

const saveCategory: UserAction = ({ account, ledger, label, random }) => {
  const original = random.pickItem([undefined, ...ledger.categories]);
  return () => categories.saveCategory(account, ledger, { label, icon: 'gift', color: '#52524F' }, original);
};

const deleteCategory: UserAction = ({ account, ledger, random }) => {
  const category = random.pickItem(ledger.categories);
  return category && (() => categories.deleteCategory(account, ledger.trip.id, category));
};

const recordSettlement: UserAction = ({ account, ledger }) => {
  const [transfer] = settlements.computeLedgerBalances(ledger).transfers;
  return transfer && (() => settlements.recordSettlement(account, ledger, transfer));
};

const undoSettlement: UserAction = ({ account, ledger, random }) => {
  const settlement = random.pickItem(ledger.settlements);
  return settlement && (() => settlements.undoSettlement(account, ledger.trip.id, settlement));
};

const addMember: UserAction = (context) => {
  const { account, ledger, phones, random } = context;
  const memberUserIds = ledger.participants.map(({ userId }) => userId);
  const outsider = random.pickItem(phones.filter(({ userId }) => !memberUserIds.includes(userId)));
  if (!outsider) return;
  const guestId = random.pickBoolean() ? pickGuest(context)?.id : undefined;
  return () => participants.addMember(account, ledger.trip.id, outsider.session.user.share_id!, guestId);
};

const removeMember: UserAction = ({ account, ledger, random }) => {
  const member = random.pickItem(ledger.participants.filter(({ role }) => role === 'member'));
  if (!member || ledger.trip.ownerId !== account.userId) return;
  return () => participants.removeMember(account, ledger.trip.id, member.id);
};

const leaveTrip: UserAction = ({ account, ledger }) => {
  return () => participants.removeMember(account, ledger.trip.id, ledger.selfId);
};

const makeDecision: UserAction = ({ account, decidedEditIds, random }) => {
  const decision = random.pickItem(account.store.getState().decisions);
  if (!decision) return;
  const keepsOwnCopy = decision.current !== undefined && random.pickBoolean();
  return () => {
    decidedEditIds.add(decision.editId);
    return keepsOwnCopy ? keepOwnCopy(account, decision) : discardOwnCopy(account, decision);
  };
};

export const USER_ACTIONS: [number, UserAction][] = [
  [14, addExpense],
  [24, editExpense],
  [6, deleteExpense],
  [1, createTrip],
  [7, editTrip],
  [1, deleteTrip],
  [4, addGuest],
  [4, renameGuest],
  [5, deleteGuest],
  [4, saveCategory],
  [2, deleteCategory],
  [9, recordSettlement],
  [5, undoSettlement],
  [10, addMember],
  [3, removeMember],
  [1, leaveTrip],
  [14, makeDecision],
];
