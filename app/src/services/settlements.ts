import type { Settlement, Transfer } from '@waypurse/core/ledger/types';
import { LIMITS } from '@waypurse/core/limits';
import { type Balance, computeBalances } from '@waypurse/core/splits/balances';
import { deriveSettlementId, suggestTransfers } from '@waypurse/core/splits/transfers';
import { encodeSettlement } from '@waypurse/core/wire/settlementRow';

import type { AccountContext } from './accountContext';
import { commitEdits, createStamp, estimateServerTime, getRevision } from './edits';
import type { Ledger, Tracked } from './ledger';
import { checkLimit } from './ruleViolation';
import { readRow } from '../db/rows';

export async function recordSettlement(
  account: AccountContext,
  { trip, settlements }: Ledger,
  transfer: Transfer,
  decisionId?: string,
): Promise<void> {
  checkLimit('expense_limit', settlements.length + 1, LIMITS.expensesPerTrip);
  const key = {
    tripId: trip.id,
    table: 'settlements',
    rowId: deriveSettlementId(trip.id, transfer, settlements),
  } as const;
  const undoneRow = await account.database.read((database) => readRow(database, key));
  // Settlements are replayed in order, so a new one must sort after every known one.
  const settledAt = createStamp(await estimateServerTime(account), settlements.at(-1)?.settledAt);
  const content = encodeSettlement({
    ...transfer,
    id: key.rowId,
    homeCurrency: trip.homeCurrency,
    settledAt,
  });
  await commitEdits(account, [{ ...key, content, base: undoneRow ? getRevision(undoneRow) : null }], {
    decisionId,
  });
}

export async function undoSettlement(
  account: AccountContext,
  tripId: string,
  settlement: Tracked<Settlement>,
): Promise<void> {
  const content = encodeSettlement(settlement);
  await commitEdits(account, [
    { tripId, table: 'settlements', rowId: settlement.id, content, base: settlement.revision, deleted: true },
  ]);
}

export function computeLedgerBalances({
  participants,
  expenses,
  settlements,
}: Pick<Ledger, 'participants' | 'expenses' | 'settlements'>): {
  balances: Balance[];
  transfers: Transfer[];
} {
  const balances = computeBalances(
    participants.map(({ id }) => id),
    expenses,
    settlements,
  );
  return { balances, transfers: suggestTransfers(balances, settlements) };
}
