import type { Trip, TripFields } from '@waypurse/core/ledger/types';
import { LIMITS } from '@waypurse/core/limits';
import { createMemberContent } from '@waypurse/core/wire/participantRow';
import { encodeTrip } from '@waypurse/core/wire/tripRow';

import type { AccountContext } from './accountContext';
import { commitEdits, type Revision, type RowEdit } from './edits';
import { type Ledger, readTrips, type Tracked } from './ledger';
import { checkLimit } from './ruleViolation';
import { readOpenDecisions } from '../db/decisions';
import { upsertServerRows } from '../db/rows';
import type { TripPreferences } from '../db/schema';
import { mergeTripPreferences } from '../db/tripPreferences';

function toTripEdit(trip: Trip, base: Revision | null): RowEdit {
  return { tripId: trip.id, table: 'trips', rowId: trip.id, content: encodeTrip(trip), base };
}

/** Whether the decision is about a trip that was deleted or left. The server never accepts its id again. */
async function isForGoneTrip({ database }: AccountContext, decisionId: string | undefined): Promise<boolean> {
  const decision = (await database.read(readOpenDecisions)).find(({ editId }) => editId === decisionId);
  if (!decision) return false;
  return (
    decision.kind !== 'rejected' || decision.reason === 'trip_deleted' || decision.reason === 'not_member'
  );
}

/** Creates a trip and returns its id. A `rejected` creation keeps its ids, which its other entries name. */
export async function createTrip(
  account: AccountContext,
  fields: TripFields,
  ownerName: string,
  rejected?: (Trip & { decisionId?: string }) | null,
): Promise<string> {
  const { database, platform, userId } = account;
  checkLimit('trip_limit', (await database.read(readTrips)).length + 1, LIMITS.tripsPerAccount);

  const retriedTrip = rejected && !(await isForGoneTrip(account, rejected.decisionId)) ? rejected : null;
  const trip = {
    ...fields,
    id: retriedTrip?.id ?? platform.generateId(),
    ownerId: userId,
    ownerParticipantId: retriedTrip?.ownerParticipantId ?? platform.generateId(),
  };
  // The server creates the owner's participant. A version 0 copy lets expenses name it until then.
  const owner = {
    tripId: trip.id,
    table: 'participants',
    rowId: trip.ownerParticipantId,
    version: 0,
    editId: platform.generateId(),
    editedBy: null,
    data: {
      ...createMemberContent(userId, ownerName, 'owner'),
      updated_at: new Date(platform.getTime()).toISOString(),
      deleted: false,
    },
  } as const;
  await commitEdits(account, [toTripEdit(trip, null)], {
    decisionId: rejected?.decisionId,
    writeLocalData: (transaction) => upsertServerRows(transaction, [owner]),
  });
  return trip.id;
}

/** `trip` is the copy that the form opened with. */
export async function updateTrip(
  account: AccountContext,
  trip: Tracked<Trip>,
  changes: Partial<TripFields>,
  decisionId?: string,
): Promise<void> {
  const updatedTrip = { ...trip, ...changes };
  await commitEdits(account, [toTripEdit(updatedTrip, trip.revision)], {
    decisionId,
    async writeLocalData(transaction) {
      // A newly chosen default would otherwise be hidden by the remembered currency.
      if (updatedTrip.defaultCurrency !== trip.defaultCurrency)
        await mergeTripPreferences(transaction, trip.id, { lastCurrency: null });
    },
  });
}

export async function deleteTrip(account: AccountContext, trip: Tracked<Trip>): Promise<void> {
  await commitEdits(account, [{ ...toTripEdit(trip, trip.revision), deleted: true }]);
}

export function isHomeCurrencyLocked({ expenses, settlements }: Ledger): boolean {
  return expenses.length + settlements.length > 0;
}

export async function updateTripPreferences(
  account: AccountContext,
  tripId: string,
  changes: Partial<TripPreferences>,
): Promise<void> {
  await account.database.write((transaction) => mergeTripPreferences(transaction, tripId, changes));
  await account.publishChange({ tripIds: [tripId] });
}
