import { LIMITS } from '@waypurse/core/limits';
import { type EntryResult, pushResponseSchema } from '@waypurse/core/wire/sync';

import { toServerRow, toWireEntry } from './wireRows';
import type { Queryable } from '../../db/database';
import { closeDecisions, deleteDecisions, insertDecisions, readUnreportedEditIds } from '../../db/decisions';
import { deleteEntries, incrementAttempts, type OutboxEntry, readSendableEntries } from '../../db/outbox';
import { deleteTripData, deleteUnconfirmedRows, upsertServerRows } from '../../db/rows';
import { readSyncState } from '../../db/syncState';
import type { AccountContext } from '../accountContext';
import { emptyReplySchema } from '../api/apiClient';
import { RequestError } from '../api/requestError';

/** At most 3 bytes each in UTF-8. Far below the request limit, so that a slow link sends a batch in time. */
const MAX_BATCH_CHARACTERS = 128 * 1024;

interface AnsweredEntry {
  entry: OutboxEntry;
  result: EntryResult;
}

function limitBatchSize(entries: OutboxEntry[]): OutboxEntry[] {
  let characterCount = 0;
  const overflowIndex = entries.findIndex((entry) => {
    characterCount += JSON.stringify(entry).length;
    return characterCount > MAX_BATCH_CHARACTERS;
  });
  return overflowIndex === -1 ? entries : entries.slice(0, Math.max(overflowIndex, 1));
}

function isTripDeletion({ entry, result }: AnsweredEntry): boolean {
  return (
    entry.table === 'trips' &&
    entry.data.deleted &&
    (result.status === 'ok' || result.reason === 'trip_deleted')
  );
}

async function applyResults(transaction: Queryable, answered: AnsweredEntry[]): Promise<void> {
  await deleteEntries(
    transaction,
    answered.map(({ entry }) => entry.editId),
  );
  await upsertServerRows(
    transaction,
    answered.flatMap(({ result }) => (result.row ? toServerRow(result.row) : [])),
  );
  // A row that was resent after a restore, and that the server did not store, must stop counting here too.
  await deleteUnconfirmedRows(
    transaction,
    answered.filter(({ result }) => !result.row).map(({ entry }) => entry),
  );
  await deleteTripData(
    transaction,
    answered.filter(isTripDeletion).map(({ entry }) => entry.tripId),
  );
  await insertDecisions(
    transaction,
    answered
      .filter((answer) => !isTripDeletion(answer))
      .flatMap(({ entry, result }) =>
        result.status === 'ok' ? [] : { ...entry, kind: result.status, reason: result.reason },
      ),
  );
  // An edit that a later one was built upon lives on in that edit, whatever its own result was.
  await closeDecisions(
    transaction,
    answered.flatMap(({ entry }) => entry.baseEditId ?? []),
  );
}

async function pushBatch(account: AccountContext, batch: OutboxEntry[]): Promise<void> {
  const { api, database } = account;
  const { epoch } = await database.write(async (transaction) => {
    await incrementAttempts(
      transaction,
      batch.map((entry) => entry.editId),
    );
    return readSyncState(transaction);
  });

  const { results } = await api.post('/sync', pushResponseSchema, {
    entries: batch.map(toWireEntry),
    epoch: epoch ?? undefined,
  });
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const answered = batch.flatMap((entry) => {
    const result = resultsById.get(entry.editId);
    return result ? { entry, result } : [];
  });
  if (answered.length === 0)
    throw new RequestError('unexpected_reply', 'the reply has no result for any sent entry');

  await database.write((transaction) => applyResults(transaction, answered));
  await account.publishChange({ rows: batch });
}

/** Sends the outbox in order. An entry is removed only together with a parsed result for its id. */
export async function pushOutbox(account: AccountContext): Promise<void> {
  while (true) {
    const entries = await account.database.read((database) =>
      readSendableEntries(database, LIMITS.entriesPerPush),
    );
    if (entries.length === 0) return;
    await pushBatch(account, limitBatchSize(entries));
  }
}

/** Tells the server which displaced copies the user has decided on, so that their other phones stop asking. */
export async function reportResolvedDecisions({ api, database }: AccountContext): Promise<void> {
  const editIds = await database.read((queryable) => readUnreportedEditIds(queryable, LIMITS.entriesPerPush));
  if (editIds.length === 0) return;
  await api.post('/sync/resolved', emptyReplySchema, { edit_ids: editIds });
  await database.write((transaction) => deleteDecisions(transaction, editIds));
}
