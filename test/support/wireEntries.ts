import { randomUUID } from 'node:crypto';

import type { Entry } from '@waypurse/core/wire/sync';

import { createEntry } from '../../dev/samples/entries';

export interface TripIds {
  id: string;
  ownerParticipantId: string;
}

export function generateTripIds(): TripIds {
  return { id: randomUUID(), ownerParticipantId: randomUUID() };
}

export function buildTripEntry(trip: TripIds, fields: object = {}): Entry {
  return createEntry(trip.id, 'trips', trip.id, {
    name: 'Lisbon',
    start_date: '2026-02-09',
    end_date: '2026-02-18',
    home_currency: 'EUR',
    default_currency: 'EUR',
    total_budget: '1000.00',
    owner_participant_id: trip.ownerParticipantId,
    ...fields,
  });
}

export function buildGuestEntry(trip: TripIds, name = 'Noor'): Entry {
  return createEntry(trip.id, 'participants', randomUUID(), { guest_name: name });
}

export function buildCategoryEntry(trip: TripIds, label = 'Ferries'): Entry {
  return createEntry(trip.id, 'categories', randomUUID(), { label });
}

export function buildEqualSplits(participantIds: string[]) {
  return participantIds.map((id) => ({ participant_id: id, mode: 'equal', value: '1' }));
}

/** By default 40.00 EUR that the owner paid for themselves. */
export function buildExpenseEntry(trip: TripIds, fields: object = {}): Entry {
  return createEntry(trip.id, 'expenses', randomUUID(), {
    payer_id: trip.ownerParticipantId,
    amount_local: '40.00',
    currency: 'EUR',
    home_currency: 'EUR',
    rate: '1',
    rate_date: '2026-02-11',
    rate_source: 'live',
    category: 'food',
    spent_on: '2026-02-11',
    splits: buildEqualSplits([trip.ownerParticipantId]),
    ...fields,
  });
}

/** By default 20.00 GBP with no rate yet. */
export function buildPendingExpenseEntry(trip: TripIds, fields: object = {}): Entry {
  const pendingRate = { rate: null, rate_date: null, rate_source: 'pending' };
  return buildExpenseEntry(trip, { amount_local: '20.00', currency: 'GBP', ...pendingRate, ...fields });
}

export function buildSettlementEntry(trip: TripIds, fromId: string, fields: object = {}): Entry {
  return createEntry(trip.id, 'settlements', randomUUID(), {
    from_id: fromId,
    to_id: trip.ownerParticipantId,
    amount_home: '30.00',
    home_currency: 'EUR',
    settled_at: '2026-02-12T10:00:00.000Z',
    ...fields,
  });
}

/** Builds an edit based on `base`. It is stamped now unless `changes` has `updated_at`. */
export function buildEditEntry(base: Entry, changes: object = {}): Entry {
  const payload = { ...base.payload, updated_at: new Date().toISOString(), ...changes };
  return { ...base, id: randomUUID(), op: 'upsert', base_edit_id: base.id, payload };
}

export function buildDeleteEntry(base: Entry, updatedAt = new Date().toISOString()): Entry {
  return {
    ...base,
    id: randomUUID(),
    op: 'delete',
    base_edit_id: base.id,
    payload: { updated_at: updatedAt },
  };
}
