import { isLikelyDuplicateSettlement } from '@waypurse/core/ledger/duplicates';
import { computeBalances } from '@waypurse/core/splits/balances';
import { expect, it } from 'vitest';

const DEBT = { payerId: 'A', amountHome: 4800, shares: [{ participantId: 'B', amount: 4800 }] };

function isFirstPaymentFlagged(amounts) {
  const settlements = amounts.map((amount, index) => ({
    id: String(index),
    fromId: 'B',
    toId: 'A',
    amount,
    homeCurrency: 'EUR',
    settledAt: `2026-06-10T1${index}:00:00.000Z`,
  }));
  return isLikelyDuplicateSettlement(
    settlements[0],
    settlements,
    computeBalances(['A', 'B'], [DEBT], settlements),
  );
}

it('flags two payments on one day that overpay the debt', () => {
  expect(isFirstPaymentFlagged([4700, 4800])).toBe(true);
});

it('does not flag two instalments that clear the debt', () => {
  expect(isFirstPaymentFlagged([2400, 2400])).toBe(false);
});
