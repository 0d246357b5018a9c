import { buildExpense } from '@waypurse/core/ledger/expense';
import { LIMITS } from '@waypurse/core/limits';
import { createInitialRate, preserveFrozenRate } from '@waypurse/core/rates/expenseRate';
import { decodeExpense, encodeExpense, type ExpenseContent } from '@waypurse/core/wire/expenseRow';
import { createGuestContent } from '@waypurse/core/wire/participantRow';
import { type ContentByTable, PAYLOAD_SCHEMAS, type TableName } from '@waypurse/core/wire/rows';
import { decodeSettlement, encodeSettlement } from '@waypurse/core/wire/settlementRow';
import type { Entry } from '@waypurse/core/wire/sync';
import { decodeTrip, encodeTrip, type TripContent } from '@waypurse/core/wire/tripRow';

import { EntryRejection, parsePayload } from './entryRejection';
import type { LockedTrip } from './lockedTrip';
import { type RateTablesByDay, resolveExpenseRate } from './pendingRates';

export interface PushContext {
  trip: LockedTrip;
  userId: string;
  now: Date;
  rateTables: RateTablesByDay;
}

function buildTripContent({ trip, userId }: PushContext, entry: Entry): TripContent {
  const payload = parsePayload(PAYLOAD_SCHEMAS.trips, entry.payload);
  const stored = trip.getRow('trips', trip.id)?.data;
  const ownerParticipantId = stored?.owner_participant_id ?? payload.owner_participant_id;
  if (!ownerParticipantId)
    throw new EntryRejection('invalid_entry', 'owner_participant_id: is required for a new trip');
  return encodeTrip(
    decodeTrip(trip.id, {
      ...payload,
      owner_id: stored?.owner_id ?? userId,
      owner_participant_id: ownerParticipantId,
    }),
  );
}

function buildExpenseContent({ trip, userId, now, rateTables }: PushContext, entry: Entry): ExpenseContent {
  const payload = parsePayload(PAYLOAD_SCHEMAS.expenses, entry.payload);
  const stored = trip.getRow('expenses', entry.row_id)?.data;
  const edited = decodeExpense(entry.row_id, {
    ...payload,
    amount_home: null,
    created_by: stored?.created_by ?? userId,
    created_at: stored?.created_at ?? payload.created_at ?? now.toISOString(),
  });

  let { rate } = edited;
  if (edited.currency === edited.homeCurrency) rate = createInitialRate(edited);
  else if (stored) rate = preserveFrozenRate(decodeExpense(entry.row_id, stored), edited);

  const expense = buildExpense({ ...edited, rate });
  if ((expense.amountHome ?? 0) >= LIMITS.minorUnits) {
    throw new EntryRejection('invalid_entry', 'amount_local: gives an amount_home of more than 15 digits');
  }
  return encodeExpense(resolveExpenseRate(expense, rateTables) ?? expense);
}

/** Validates an upsert's payload and returns its canonical content, with the fields that the server sets. */
export function buildEntryContent(context: PushContext, entry: Entry): ContentByTable[TableName] {
  switch (entry.table) {
    case 'trips':
      return buildTripContent(context, entry);
    case 'participants': {
      const { guest_name } = parsePayload(PAYLOAD_SCHEMAS.participants, entry.payload);
      return createGuestContent(
        guest_name,
        context.trip.getRow('participants', entry.row_id)?.data.former_member,
      );
    }
    case 'categories':
      return parsePayload(PAYLOAD_SCHEMAS.categories, entry.payload);
    case 'expenses':
      return buildExpenseContent(context, entry);
    case 'settlements':
      return encodeSettlement(
        decodeSettlement(entry.row_id, parsePayload(PAYLOAD_SCHEMAS.settlements, entry.payload)),
      );
  }
}
