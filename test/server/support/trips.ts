import type { EntryResult, PullResponse } from '@waypurse/core/wire/sync';
import { expect } from 'vitest';

import type { Account } from './accounts';
import type { ApiClient } from '../../support/apiClient';
import { buildTripEntry, generateTripIds, type TripIds } from '../../support/wireEntries';

export async function pushEntries(client: ApiClient, entries: object[]): Promise<EntryResult[]> {
  const { status, body } = await client.post('/sync', { entries });
  expect(status, body.message).toBe(200);
  return body.results;
}

export async function pushEntry(client: ApiClient, entry: object): Promise<EntryResult> {
  const [result] = await pushEntries(client, [entry]);
  return result!;
}

export async function pullPage(client: ApiClient, cursor?: string): Promise<PullResponse> {
  const { status, body } = await client.get(cursor ? `/sync?since=${cursor}` : '/sync');
  expect(status, body.message).toBe(200);
  return body;
}

export async function pullRow(client: ApiClient, rowId: string) {
  const { rows } = await pullPage(client);
  return rows.find((row) => row.row_id === rowId);
}

export async function createTrip(owner: ApiClient, fields?: object) {
  const ids = generateTripIds();
  const entry = buildTripEntry(ids, fields);
  expect(await pushEntry(owner, entry)).toMatchObject({ status: 'ok' });
  return { ...ids, entry };
}

/** Returns the participant id of the new member. */
export async function addMember(caller: ApiClient, trip: TripIds, member: Account): Promise<string> {
  const { status, body } = await caller.post(`/trips/${trip.id}/members`, { share_id: member.user.share_id });
  expect(status, body.message).toBe(200);
  return body.id;
}

export async function removeMember(caller: ApiClient, trip: TripIds, participantId: string) {
  const { status, body } = await caller.delete(`/trips/${trip.id}/members/${participantId}`);
  expect(status, body.message).toBe(200);
}

export async function createSharedTrip(owner: Account, member: Account) {
  const trip = await createTrip(owner);
  return { ...trip, memberParticipantId: await addMember(owner, trip, member) };
}

export type SharedTrip = Awaited<ReturnType<typeof createSharedTrip>>;
