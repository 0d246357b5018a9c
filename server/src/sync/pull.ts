import type { PullResponse, SyncRow } from '@waypurse/core/wire/sync';
import { and, between, eq, gt, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { type Cursor, decodeCursor, encodeCursor } from './cursor';
import { createHeadsReader, type Heads, type HeadsReader, type MembershipHead } from './heads';
import { STORED_ROW_COLUMNS } from './storedRow';
import { type Queryable, runTransaction } from '../db/connection';
import { displacedRows, tripRows } from '../db/schema';

const MAX_PAGE_ROWS = 1000;
const MAX_PAGE_BYTES = 1024 * 1024;

interface Page {
  rows: SyncRow[];
  byteCount: number;
  displaced: (SyncRow & { resolved: boolean })[];
  /** The version up to which this page covers each changed trip, by membership id. */
  versions: Map<number, number>;
}

function createEmptyPage(): Page {
  return { rows: [], byteCount: 0, displaced: [], versions: new Map() };
}

function isPageFull(page: Page): boolean {
  return page.rows.length >= MAX_PAGE_ROWS || page.byteCount >= MAX_PAGE_BYTES;
}

function getSentVersion(cursor: Cursor, head: MembershipHead): number {
  return cursor.versions.get(head.membershipId) ?? 0;
}

/** Appends the trip's rows after `sentVersion` until the page is full. Returns the version reached. */
async function appendRows(
  snapshot: Queryable,
  page: Page,
  head: MembershipHead,
  sentVersion: number,
): Promise<number> {
  const rows = await snapshot
    .select({ ...STORED_ROW_COLUMNS, byteCount: sql<number>`octet_length(data::text)` })
    .from(tripRows)
    .where(and(eq(tripRows.tripId, head.tripId), gt(tripRows.version, sentVersion)))
    .orderBy(tripRows.version)
    .limit(MAX_PAGE_ROWS - page.rows.length);

  for (const { byteCount, ...row } of rows) {
    page.rows.push(row);
    page.byteCount += byteCount;
    if (isPageFull(page)) return row.version;
  }
  return head.version;
}

async function readPage(snapshot: Queryable, heads: Heads, cursor: Cursor): Promise<Page> {
  const page = createEmptyPage();
  for (const head of heads.active) {
    const sentVersion = getSentVersion(cursor, head);
    if (head.version <= sentVersion || isPageFull(page)) continue;

    const reachedVersion = await appendRows(snapshot, page, head, sentVersion);
    const { tableName, tripId, rowId, version, editId, userId, data, resolved } = displacedRows;
    const displaced = await snapshot
      .select({
        table: tableName,
        trip_id: tripId,
        row_id: rowId,
        version,
        edit_id: editId,
        edited_by: userId,
        data,
        resolved,
      })
      .from(displacedRows)
      .where(
        and(
          eq(tripId, head.tripId),
          eq(userId, heads.userId),
          between(version, sentVersion + 1, reachedVersion),
        ),
      );
    page.displaced.push(...displaced);
    page.versions.set(head.membershipId, reachedVersion);
  }
  return page;
}

function listGoneTripIds({ active, ended }: Heads): string[] {
  const activeTripIds = new Set(active.map((head) => head.tripId));
  return [...new Set(ended.map((head) => head.tripId))].filter((tripId) => !activeTripIds.has(tripId));
}

function buildResponse(heads: Heads, cursor: Cursor, page: Page, now: Date): PullResponse {
  const getReachedVersion = (head: MembershipHead): number =>
    page.versions.get(head.membershipId) ?? getSentVersion(cursor, head);
  const versions = new Map(heads.active.map((head) => [head.membershipId, getReachedVersion(head)]));
  return {
    rows: page.rows,
    displaced: page.displaced.filter((row) => !row.resolved),
    resolved: page.displaced.filter((row) => row.resolved).map((row) => row.edit_id),
    gone: heads.ended.length === cursor.endedCount ? [] : listGoneTripIds(heads),
    cursor: encodeCursor({ epoch: heads.epoch, endedCount: heads.ended.length, versions }),
    has_more: heads.active.some((head) => head.version > getReachedVersion(head)),
    epoch: heads.epoch,
    server_time: now.toISOString(),
  };
}

export async function pullChanges(
  context: ServerContext,
  readHeads: HeadsReader,
  token: string,
  since?: string,
): Promise<PullResponse> {
  const heads = await readHeads(token);
  const sentCursor = since ? decodeCursor(since) : null;
  const cursor =
    sentCursor?.epoch === heads.epoch
      ? sentCursor
      : { epoch: heads.epoch, endedCount: 0, versions: new Map() };

  const isIdle = heads.active.every((head) => head.version <= getSentVersion(cursor, head));
  if (isIdle) return buildResponse(heads, cursor, createEmptyPage(), context.getNow());

  return runTransaction(
    context.database,
    async (snapshot) => {
      const snapshotHeads = await createHeadsReader(snapshot)(token);
      const page = await readPage(snapshot, snapshotHeads, cursor);
      return buildResponse(snapshotHeads, cursor, page, context.getNow());
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
