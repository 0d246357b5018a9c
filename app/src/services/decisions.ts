import { hasEqualContent } from '@waypurse/core/wire/rows';

import type { AccountContext } from './accountContext';
import { commitEdits, getRevision } from './edits';
import type { Queryable } from '../db/database';
import { closeDecisions, type Decision, readOpenDecisions } from '../db/decisions';

export type { Decision } from '../db/decisions';
export type { RowCopy } from '../db/rows';

export type Conflict = Decision & { current: NonNullable<Decision['current']> };

/** A conflict needs a current copy to choose against. Without one, its trip is gone. */
export function isConflict(decision: Decision): decision is Conflict {
  return decision.kind !== 'rejected' && decision.current !== undefined;
}

/** Sends the user's copy again, as a new edit of the current one. */
export async function keepOwnCopy(account: AccountContext, decision: Decision): Promise<void> {
  const { tripId, table, rowId, data, current } = decision;
  const edit = {
    tripId,
    table,
    rowId,
    content: data,
    deleted: data.deleted,
    base: current ? getRevision(current) : null,
  };
  await commitEdits(account, [edit], { decisionId: decision.editId });
}

export async function discardOwnCopy(account: AccountContext, decision: Decision): Promise<void> {
  await account.database.write((transaction) => closeDecisions(transaction, [decision.editId]));
  await account.publishChange({});
  account.requestSync();
}

/** Closes conflicts whose two copies have become equal, since there is nothing left to choose. */
export async function closeSettledConflicts(transaction: Queryable): Promise<void> {
  const settledConflicts = (await readOpenDecisions(transaction))
    .filter(isConflict)
    .filter(({ table, data, current }) => !current.isQueued && hasEqualContent(table, data, current.data));
  await closeDecisions(
    transaction,
    settledConflicts.map((conflict) => conflict.editId),
  );
}
