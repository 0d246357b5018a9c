import { randomUUID } from 'node:crypto';

import { REJECTION_REASONS } from '@waypurse/core/wire/errorCodes';
import { PAYLOAD_SCHEMAS } from '@waypurse/core/wire/rows';
import type { EntryResult } from '@waypurse/core/wire/sync';
import { decodeCursor, encodeCursor } from '@waypurse/server/sync/cursor';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  buildCategoryEntry,
  buildExpenseEntry,
  buildGuestEntry,
  buildSettlementEntry,
  buildTripEntry,
} from '../../support/wireEntries';
import { createAccount } from '../support/accounts';
import { startSuiteServer } from '../support/servers';
import { createSharedTrip, pullPage, pushEntries } from '../support/trips';

const SEED = 20260211;

const server = await startSuiteServer();
const owner = await createAccount(server);
const trip = await createSharedTrip(owner, await createAccount(server));

describe('cursors', () => {
  test('decode to what was encoded', () => {
    const pairs = fc.array(fc.tuple(fc.nat(), fc.nat()));
    const cursors = fc.record(
      { epoch: fc.uuid(), endedCount: fc.nat(), versions: pairs.map((entries) => new Map(entries)) },
      { noNullPrototype: true },
    );

    fc.assert(
      fc.property(cursors, (cursor) => {
        expect(decodeCursor(encodeCursor(cursor))).toEqual(cursor);
      }),
      { seed: SEED },
    );
  });

  test('that are corrupted get a page or invalid_cursor', async () => {
    const { cursor } = await pullPage(owner);
    const insertions = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9a-z_.]{0,14}$/));

    await fc.assert(
      fc.asyncProperty(
        fc.nat(cursor.length),
        fc.nat(3),
        insertions,
        async (index, deleteCount, insertion) => {
          const since = cursor.slice(0, index) + insertion + cursor.slice(index + deleteCount);
          const { status, body } = await owner.get(`/sync?since=${encodeURIComponent(since)}`);
          expect(body.code ?? status).toBeOneOf([200, 'invalid_cursor']);
        },
      ),
      { seed: SEED, numRuns: 200 },
    );
  });
});

describe('entries with corrupted fields', () => {
  // prettier-ignore
  const boundaryValues = fc.constantFrom<unknown>(
    undefined, null, true, '', ' ', '\0', '\ud800', 'constructor', [], {}, [null], -1, 1e308,
    '0', '-0', '0.01', '1e9', 'NaN', '9999999.99', '9999999999999999', `0.${'0'.repeat(23)}1`,
    'JPY', 'KWD', 'RUB', 'eur', 'pending', 'manual', 'percent', 'equal', 'delete', 'trips', 'settlements',
    '0000-01-01', '1970-01-01', '2199-12-31', '2026-02-30', '1970-01-01T00:00:00+23:59', '9999-12-31T23:59:59Z',
    trip.id, trip.memberParticipantId,
  );
  const values = fc.oneof(
    { weight: 4, arbitrary: boundaryValues },
    fc.string({ unit: 'binary' }),
    fc.double(),
  );

  const validEntries = [
    buildTripEntry(trip, { emoji: '🚋', category_budgets: [{ category: 'food', amount: '100.00' }] }),
    buildGuestEntry(trip),
    buildCategoryEntry(trip),
    buildSettlementEntry(trip, trip.memberParticipantId),
    buildExpenseEntry(trip, {
      currency: 'GBP',
      rate: '1.15',
      note: 'Lunch',
      lat: 38.7,
      lng: -9.1,
      created_at: '2026-02-11T09:00:00Z',
      spread: { start_date: '2026-02-11', end_date: '2026-02-12' },
      line_items: [{ label: 'Soup', amount: '4.00' }],
      splits: [{ participant_id: trip.memberParticipantId, mode: 'amount', value: '40.00' }],
    }),
  ];

  function listPaths(value: unknown): string[][] {
    if (typeof value !== 'object' || value === null) return [];
    return Object.entries(value).flatMap(([key, child]) => [
      [key],
      ...listPaths(child).map((path) => [key, ...path]),
    ]);
  }

  function replaceAtPath(target: unknown, [key, ...path]: string[], value: unknown): unknown {
    if (key === undefined) return value;
    const copy = Array.isArray(target) ? [...target] : { ...Object(target) };
    return Object.assign(copy, { [key]: replaceAtPath(copy[key], path, value) });
  }

  function expectValidResult({ status, reason, message, row }: EntryResult) {
    if (status === 'rejected') {
      expect(REJECTION_REASONS).toContain(reason);
      expect(message).toMatch(/\w/);
    } else if (row) {
      expect(PAYLOAD_SCHEMAS[row.table].safeParse(row.data).error).toBeUndefined();
    }
  }

  test.each(validEntries)('in $table are rejected with a reason or stored valid', async (entry) => {
    const mutations = fc.array(fc.tuple(fc.constantFrom(...listPaths(entry)), values), {
      minLength: 1,
      maxLength: 2,
    });
    const corruptedEntries = mutations.map((changes) =>
      changes.reduce<unknown>((target, [path, value]) => replaceAtPath(target, path, value), entry),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(corruptedEntries, { maxLength: 200, size: 'max' }), async (batch) => {
        const entries = batch.map((corrupted) => ({ ...Object(corrupted), id: randomUUID() }));
        const results = await pushEntries(owner, entries);
        expect(results).toHaveLength(entries.length);
        results.forEach(expectValidResult);
      }),
      { seed: SEED, numRuns: 15 },
    );
  });
});
