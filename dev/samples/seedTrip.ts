import { type Day, shiftDay, toLocalDate } from '@waypurse/core/calendar';
import { buildExpense } from '@waypurse/core/ledger/expense';
import type { Expense, Pacing, Trip } from '@waypurse/core/ledger/types';
import { toMinorUnits } from '@waypurse/core/money/amount';
import { createInitialRate } from '@waypurse/core/rates/expenseRate';
import { createEqualSplit } from '@waypurse/core/splits/shares';
import { encodeExpense } from '@waypurse/core/wire/expenseRow';
import { encodeTrip } from '@waypurse/core/wire/tripRow';

import { createEntry } from './entries';
import { type HttpUser, pushAll } from './httpUser';
import type { SampleExpense, SampleTrip } from './trips';

function getPacing({ spread, isOneOff }: SampleExpense, trip: Trip): Pacing {
  if (spread)
    return {
      kind: 'spread',
      startDate: shiftDay(trip.startDate, spread[0]),
      endDate: shiftDay(trip.startDate, spread[1]),
    };
  return { kind: isOneOff ? 'one_off' : 'daily' };
}

/** The rate is left pending, for the server to resolve on arrival. */
function toExpense(sample: SampleExpense, index: number, trip: Trip, participantIds: string[]): Expense {
  const key = {
    currency: sample.currency ?? trip.defaultCurrency,
    homeCurrency: trip.homeCurrency,
    spentOn: shiftDay(trip.startDate, sample.day),
  };
  const payerId = participantIds[sample.payer ?? 0] ?? trip.ownerParticipantId;
  return buildExpense({
    ...key,
    id: crypto.randomUUID(),
    createdBy: trip.ownerId,
    createdAt: new Date(toLocalDate(shiftDay(key.spentOn, -1)).getTime() + index).toISOString(),
    amountLocal: toMinorUnits(sample.amount, key.currency),
    rate: createInitialRate(key),
    category: sample.category,
    merchant: sample.merchant,
    note: sample.note ?? null,
    location: sample.position ? { latitude: sample.position[0], longitude: sample.position[1] } : null,
    pacing: getPacing(sample, trip),
    payerId,
    split: createEqualSplit(sample.isPersonal ? [payerId] : participantIds),
    lineItems: [],
  });
}

/** Creates `sample` through the API, dated from `today`. A shared one needs a verified `owner` and `companion`. */
export async function seedTrip(
  sample: SampleTrip,
  today: Day,
  owner: HttpUser,
  companion?: HttpUser,
): Promise<Trip> {
  const startDate = shiftDay(today, sample.startOffset);
  const trip = {
    ...sample,
    id: crypto.randomUUID(),
    ownerId: owner.user.id,
    ownerParticipantId: crypto.randomUUID(),
    startDate,
    endDate: shiftDay(startDate, sample.dayCount - 1),
  };
  const guestEntries = sample.guestNames.map((name) =>
    createEntry(trip.id, 'participants', crypto.randomUUID(), { guest_name: name }),
  );
  await pushAll(owner, [createEntry(trip.id, 'trips', trip.id, encodeTrip(trip)), ...guestEntries]);

  const participantIds: string[] = [trip.ownerParticipantId];
  if (sample.hasCompanion) {
    const { data: member } = await owner.http.post(`/trips/${trip.id}/members`, {
      share_id: companion?.user.share_id,
    });
    participantIds.push(member.id);
  }
  participantIds.push(...guestEntries.map((entry) => entry.row_id));

  const expenses = sample.expenses.map((expense, index) => toExpense(expense, index, trip, participantIds));
  for (const date of new Set(expenses.map((expense) => expense.spentOn))) {
    await owner.http.get('/rates', { params: { date }, validateStatus: null });
  }
  await pushAll(
    owner,
    expenses.map((expense) => createEntry(trip.id, 'expenses', expense.id, encodeExpense(expense))),
  );
  return trip;
}
