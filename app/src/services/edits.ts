import { type ContentByTable, PAYLOAD_SCHEMAS, type TableName } from '@waypurse/core/wire/rows';

import type { AccountContext } from './accountContext';
import { RuleViolation } from './ruleViolation';
import type { Queryable } from '../db/database';
import { closeDecisions } from '../db/decisions';
import { appendEntries } from '../db/outbox';
import type { RowCopy, RowKey } from '../db/rows';
import { readSyncState } from '../db/syncState';

/** Identifies the copy of a row that an edit starts from. */
export interface Revision {
  editId: string;
  updatedAt: string;
}

export interface RowEdit extends RowKey {
  content: ContentByTable[TableName];
  /** The copy that the user saw when they started editing. Null for a new row. */
  base: Revision | null;
  deleted?: boolean;
}

export interface CommitOptions {
  /** The decision that these edits settle. */
  decisionId?: string;
  /** Writes phone-only data in the same transaction. */
  writeLocalData?(transaction: Queryable): Promise<void>;
}

export function getRevision<Table extends TableName>(row: RowCopy<Table>): Revision {
  return { editId: row.editId, updatedAt: row.data.updated_at };
}

/** Returns the server's estimated time as an instant, and at least one millisecond after `previous`. */
export function createStamp(serverTime: number, previous: string | undefined): string {
  return new Date(Math.max(serverTime, previous ? Date.parse(previous) + 1 : 0)).toISOString();
}

export async function estimateServerTime({ database, platform }: AccountContext): Promise<number> {
  const { clockOffsetMs } = await database.read(readSyncState);
  return platform.getTime() + clockOffsetMs;
}

/** Applies the server's own schema first, so that an invalid edit fails while its form is still open. */
function validateEdit({ table, content, deleted }: RowEdit): void {
  const issue = deleted ? undefined : PAYLOAD_SCHEMAS[table].safeParse(content).error?.issues[0];
  if (issue) throw new RuleViolation('invalid_entry', `${issue.path.join('.')}: ${issue.message}`);
}

/** Queues `edits` in one transaction, which is also what shows them, and starts a sync. Returns their revisions. */
export async function commitEdits(
  account: AccountContext,
  edits: RowEdit[],
  options: CommitOptions = {},
): Promise<Revision[]> {
  edits.forEach(validateEdit);
  const serverTime = await estimateServerTime(account);
  const entries = edits.map(({ tripId, table, rowId, content, base, deleted = false }) => ({
    tripId,
    table,
    rowId,
    editId: account.platform.generateId(),
    baseEditId: base?.editId ?? null,
    data: { ...content, deleted, updated_at: createStamp(serverTime, base?.updatedAt) },
  }));

  await account.database.write(async (transaction) => {
    await appendEntries(transaction, entries);
    if (options.decisionId) await closeDecisions(transaction, [options.decisionId]);
    await options.writeLocalData?.(transaction);
  });
  // The edits are saved, and reporting a failure would make the user save them twice. The push publishes them again.
  await account.publishChange({ rows: entries }).catch(() => undefined);
  account.requestSync();
  return entries.map(getRevision);
}
