import type { Expense, Settlement } from '../ledger/types';
import type { MinorUnits } from '../money/amount';

export interface Balance {
  participantId: string;
  paid: MinorUnits;
  owed: MinorUnits;
  sent: MinorUnits;
  received: MinorUnits;
  /** `paid − owed + sent − received`. Positive when the participant gets money back. */
  net: MinorUnits;
}

/** Returns a balance for each of `participantIds`, in that order, then for anyone else the rows name. */
export function computeBalances(
  participantIds: readonly string[],
  expenses: readonly Pick<Expense, 'payerId' | 'amountHome' | 'shares'>[],
  settlements: readonly Settlement[],
): Balance[] {
  const balances = new Map<string, Omit<Balance, 'net'>>();

  function getBalance(participantId: string): Omit<Balance, 'net'> {
    let balance = balances.get(participantId);
    if (!balance) {
      balance = { participantId, paid: 0, owed: 0, sent: 0, received: 0 };
      balances.set(participantId, balance);
    }
    return balance;
  }

  participantIds.forEach(getBalance);
  for (const expense of expenses) {
    getBalance(expense.payerId).paid += expense.amountHome ?? 0;
    for (const share of expense.shares) getBalance(share.participantId).owed += share.amount;
  }
  for (const settlement of settlements) {
    getBalance(settlement.fromId).sent += settlement.amount;
    getBalance(settlement.toId).received += settlement.amount;
  }
  return [...balances.values()].map((balance) => ({
    ...balance,
    net: balance.paid - balance.owed + balance.sent - balance.received,
  }));
}
