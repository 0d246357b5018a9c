import { v5 as createNameBasedUuid } from 'uuid';

import { addToTotal } from '../collections';
import type { Settlement, Transfer } from '../ledger/types';
import type { MinorUnits } from '../money/amount';
import { compareStrings } from '../text';
import type { Balance } from './balances';

const SETTLEMENT_NAMESPACE = '6f1d0c52-8a47-4b0e-9c53-2e7b5a4d91f3';

type Nets = Map<string, MinorUnits>;

/** Returns the largest creditor for `sign` 1 and the largest debtor for −1. Ties go to the lower id. */
function findLargest(nets: Nets, sign: 1 | -1): { id: string; amount: MinorUnits } | null {
  let largest: { id: string; amount: MinorUnits } | null = null;
  for (const [id, net] of nets) {
    const amount = net * sign;
    if (amount <= 0) continue;
    if (!largest || amount > largest.amount || (amount === largest.amount && id < largest.id))
      largest = { id, amount };
  }
  return largest;
}

function applyTransfer(nets: Nets, transfer: Transfer): void {
  addToTotal(nets, transfer.fromId, transfer.amount);
  addToTotal(nets, transfer.toId, -transfer.amount);
}

function matchDebtorsToCreditors(initialNets: Nets): Transfer[] {
  const nets = new Map(initialNets);
  const transfers: Transfer[] = [];
  while (true) {
    const debtor = findLargest(nets, -1);
    const creditor = findLargest(nets, 1);
    if (!debtor || !creditor) return transfers;
    const transfer = {
      fromId: debtor.id,
      toId: creditor.id,
      amount: Math.min(debtor.amount, creditor.amount),
    };
    applyTransfer(nets, transfer);
    transfers.push(transfer);
  }
}

export function compareSettlements(left: Settlement, right: Settlement): number {
  return compareStrings(left.settledAt, right.settledAt) || compareStrings(left.id, right.id);
}

/**
 * Suggests at most n − 1 transfers that clear all balances. Settlements are replayed over the match of the
 * expenses alone, so paying one suggestion leaves the others unchanged.
 */
export function suggestTransfers(
  balances: readonly Balance[],
  settlements: readonly Settlement[],
): Transfer[] {
  const nets: Nets = new Map(balances.map(({ participantId, paid, owed }) => [participantId, paid - owed]));
  let suggestions = matchDebtorsToCreditors(nets);
  for (const settlement of [...settlements].sort(compareSettlements)) {
    applyTransfer(nets, settlement);
    const paidSuggestion = suggestions.find(
      ({ fromId, toId, amount }) =>
        fromId === settlement.fromId && toId === settlement.toId && amount === settlement.amount,
    );
    suggestions = paidSuggestion
      ? suggestions.filter((suggestion) => suggestion !== paidSuggestion)
      : matchDebtorsToCreditors(nets);
  }
  return suggestions;
}

/** Derives a settlement's id so that two devices recording the same transfer write the same row. */
export function deriveSettlementId(
  tripId: string,
  transfer: Transfer,
  activeSettlements: readonly Settlement[],
): string {
  const usedIds = new Set(activeSettlements.map((settlement) => settlement.id));
  for (let index = 0; ; index += 1) {
    const id = createNameBasedUuid(
      [tripId, transfer.fromId, transfer.toId, transfer.amount, index].join(':'),
      SETTLEMENT_NAMESPACE,
    );
    if (!usedIds.has(id)) return id;
  }
}
