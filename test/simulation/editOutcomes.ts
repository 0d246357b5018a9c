import assert from 'node:assert/strict';

import { hasEqualContent } from '@waypurse/core/wire/rows';
import { memberships, tripRows } from '@waypurse/server/db/schema';
import { inArray } from 'drizzle-orm';

import type { LoggedEdit } from './simulatedPhone';
import type { SimulationState } from './simulationState';

async function collectEvidence({ cluster: { database }, decidedEditIds, network, phones }: SimulationState) {
  const edits = (await Promise.all(phones.map((phone) => phone.readEditLog()))).flat();
  const tripIds = edits.map((edit) => edit.tripId);
  const userIds = phones.map((phone) => phone.userId);
  return {
    edits,
    phones,
    decidedEditIds,
    traffic: network.traffic,
    currentRows: await database.select().from(tripRows).where(inArray(tripRows.tripId, tripIds)),
    memberships: await database.select().from(memberships).where(inArray(memberships.userId, userIds)),
  };
}

type Evidence = Awaited<ReturnType<typeof collectEvidence>>;
type OutcomeTest = (edit: LoggedEdit, evidence: Evidence) => boolean;

/** Lists the copies that `edit` started from, looking through earlier entries that changed nothing. */
function listBaseEditIds({ baseEditId }: LoggedEdit, evidence: Evidence): string[] {
  if (baseEditId === null) return [];
  const base = evidence.edits.find(({ editId }) => editId === baseEditId);
  const baseResult = evidence.traffic.results.get(baseEditId);
  if (base && baseResult?.status === 'rejected') return [baseEditId, ...listBaseEditIds(base, evidence)];
  return baseResult?.status === 'ok' && baseResult.row ? [baseEditId, baseResult.row.edit_id] : [baseEditId];
}

const wasAccepted: OutcomeTest = ({ editId }, { traffic }) => traffic.results.get(editId)?.status === 'ok';

/** A deletion is also in effect when the server has no such row. */
const isCurrent: OutcomeTest = ({ data, editId, rowId }, { currentRows }) => {
  const currentRow = currentRows.find((row) => row.rowId === rowId);
  return currentRow ? currentRow.editId === editId : data.deleted;
};

/** Another user's edit counts only if it was accepted; otherwise it carries nothing forward. */
const isBuiltUpon: OutcomeTest = (edit, evidence) =>
  evidence.edits.some(
    (laterEdit) =>
      (laterEdit.userId === edit.userId || wasAccepted(laterEdit, evidence)) &&
      listBaseEditIds(laterEdit, evidence).includes(edit.editId),
  );

const isKeptForAuthor: OutcomeTest = ({ editId, userId }, { decidedEditIds, phones }) =>
  decidedEditIds.has(editId) ||
  phones.some(
    (phone) =>
      phone.userId === userId && phone.state.decisions.some((decision) => decision.editId === editId),
  );

/** Whether another edit that says the same was current when this one arrived, or later. */
const isEqualToAnother: OutcomeTest = ({ editId, rowId, table, data }, { traffic }) => {
  const resultRow = traffic.results.get(editId)?.row;
  if (!resultRow) return false;
  return traffic.rows.some(
    (row) =>
      row.row_id === rowId &&
      row.edit_id !== editId &&
      row.version >= resultRow.version &&
      hasEqualContent(table, row.data, data),
  );
};

/** Whether the edit was to a guest whom an account holder then took over. */
const isTakenOver: OutcomeTest = (edit, evidence) =>
  wasAccepted(edit, evidence) &&
  evidence.memberships.some(({ participantId }) => participantId === edit.rowId);

/** The server tells a user nothing more about a trip that was deleted or that they left. */
const isAppliedBeforeDeparture: OutcomeTest = (edit, evidence) =>
  wasAccepted(edit, evidence) &&
  evidence.memberships.some(
    ({ tripId, userId, active }) => tripId === edit.tripId && userId === edit.userId && !active,
  );

const ALLOWED_OUTCOMES: [string, OutcomeTest][] = [
  ['current', isCurrent],
  ['built upon', isBuiltUpon],
  ['kept for its author', isKeptForAuthor],
  ['equal to another', isEqualToAnother],
  ['guest taken over', isTakenOver],
  ['applied before departure', isAppliedBeforeDeparture],
];

/** Returns what became of each committed edit. Throws if one vanished without its author being told. */
export async function classifyEdits(state: SimulationState): Promise<string[]> {
  const evidence = await collectEvidence(state);
  return evidence.edits.map((edit) => {
    const outcome = ALLOWED_OUTCOMES.find(([, isOutcome]) => isOutcome(edit, evidence));
    const result = evidence.traffic.results.get(edit.editId);
    assert(outcome, `edit ${edit.editId} vanished:\n${JSON.stringify({ edit, result })}`);
    return outcome[0];
  });
}
