import type { Expense, Participant } from '@waypurse/core/ledger/types';
import { LIMITS } from '@waypurse/core/limits';
import { createEqualSplit } from '@waypurse/core/splits/shares';
import { createGuestContent } from '@waypurse/core/wire/participantRow';
import { memberResponseSchema, travellerResponseSchema } from '@waypurse/core/wire/sharing';

import type { AccountContext } from './accountContext';
import { isRequestError } from './api/requestError';
import { commitEdits, type Revision, type RowEdit } from './edits';
import { updateExpenses } from './expenses';
import type { Ledger, Tracked } from './ledger';
import { checkLimit, RuleViolation } from './ruleViolation';
import { deleteTripData, readRow } from '../db/rows';
import type { SyncLoop } from './sync/syncLoop';

type SyncingAccount = AccountContext & { syncLoop: Pick<SyncLoop, 'syncNow'> };

function toGuestEdit(
  tripId: string,
  guestId: string,
  name: string,
  base: Revision | null,
  isFormerMember = false,
): RowEdit {
  return {
    tripId,
    table: 'participants',
    rowId: guestId,
    content: createGuestContent(name, isFormerMember),
    base,
  };
}

function isInSplit(expense: Expense, participantId: string): boolean {
  return expense.split.parts.some((part) => part.participantId === participantId);
}

/** Adds a guest and returns their participant id. */
export async function addGuest(account: AccountContext, ledger: Ledger, name: string): Promise<string> {
  checkLimit('participant_limit', ledger.participants.length + 1, LIMITS.participantsPerTrip);
  const guestId = account.platform.generateId();
  await commitEdits(account, [toGuestEdit(ledger.trip.id, guestId, name, null)]);
  return guestId;
}

export async function renameGuest(
  account: AccountContext,
  tripId: string,
  guest: Tracked<Participant>,
  name: string,
): Promise<void> {
  await commitEdits(account, [toGuestEdit(tripId, guest.id, name, guest.revision, guest.isFormerMember)]);
}

export function isParticipantInUse({ expenses, settlements }: Ledger, participantId: string): boolean {
  return (
    expenses.some((expense) => expense.payerId === participantId || isInSplit(expense, participantId)) ||
    settlements.some(({ fromId, toId }) => fromId === participantId || toId === participantId)
  );
}

export async function deleteGuest(
  account: AccountContext,
  ledger: Ledger,
  guest: Tracked<Participant>,
): Promise<void> {
  if (isParticipantInUse(ledger, guest.id))
    throw new RuleViolation('guest_in_use', `guest ${guest.id} is in an expense or settlement`);
  await commitEdits(account, [
    { ...toGuestEdit(ledger.trip.id, guest.id, guest.name, guest.revision), deleted: true },
  ]);
}

/** Returns the display name of the account with `shareId`. */
export async function fetchTravellerName({ api }: AccountContext, shareId: string): Promise<string> {
  const traveller = await api.get(`/users/by-share-id/${shareId}`, travellerResponseSchema);
  return traveller.display_name;
}

/** Sends queued edits first, because the request may depend on them or end the access they need, and pulls after it. */
async function sendBetweenSyncs<Reply>(
  { syncLoop }: SyncingAccount,
  sendRequest: () => Promise<Reply>,
): Promise<Reply> {
  const error = await syncLoop.syncNow();
  if (error) throw error;
  const reply = await sendRequest();
  await syncLoop.syncNow();
  return reply;
}

/** Adds an account holder, as the guest `guestId` if given. Returns their participant id. */
export async function addMember(
  account: SyncingAccount,
  tripId: string,
  shareId: string,
  guestId?: string,
): Promise<string> {
  const request = { share_id: shareId, participant_id: guestId };
  const member = await sendBetweenSyncs(account, () =>
    account.api.post(`/trips/${tripId}/members`, memberResponseSchema, request),
  );
  return member.id;
}

/** Removes a member, or leaves the trip when `participantId` is the user's own. */
export async function removeMember(
  account: SyncingAccount,
  tripId: string,
  participantId: string,
): Promise<void> {
  const { api, database, userId } = account;
  const participant = await database.read((queryable) =>
    readRow(queryable, { tripId, table: 'participants', rowId: participantId }),
  );
  await sendBetweenSyncs(account, async () => {
    try {
      await api.delete(`/trips/${tripId}/members/${participantId}`);
    } catch (error) {
      if (participant?.data.user_id !== userId || !isRequestError(error, 'trip_not_found')) throw error;
      // The membership has ended already, or a restore lost it and no pull will report the trip gone.
      await database.write((transaction) => deleteTripData(transaction, [tripId]));
      await account.publishChange({ tripIds: [tripId] });
    }
  });
}

export function listEqualSplitsWithout(ledger: Ledger, participantId: string): Tracked<Expense>[] {
  return ledger.expenses.filter(
    (expense) => expense.split.mode === 'equal' && !isInSplit(expense, participantId),
  );
}

export function includeInEqualSplits(
  account: AccountContext,
  tripId: string,
  expenses: readonly Tracked<Expense>[],
  participantId: string,
): Promise<void> {
  return updateExpenses(account, tripId, expenses, ({ split }) => ({
    split: createEqualSplit([...split.parts.map((part) => part.participantId), participantId]),
  }));
}
