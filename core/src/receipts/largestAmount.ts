import { getNetPayment, isAdjustment, isPayment } from './crossChecks';
import type { Entry } from './entries';

/** Returns the entry that the payment rows settle exactly, with or without change. */
export function findPaidEntry(entries: readonly Entry[]): Entry | undefined {
  const netPayment = getNetPayment(entries);
  const paidAmounts = new Set(
    entries.filter((entry) => entry.isSummary && isPayment(entry)).map(({ amount }) => amount),
  );
  return entries
    .filter((entry, index) => {
      if (entry.amount <= 0 || isPayment(entry) || entry.kind === 'change') return false;
      const [next, afterNext] = entries.slice(index + 1, index + 3);
      const precedesCashAndChange = next?.kind === 'cash' && next.amount - entry.amount === afterNext?.amount;
      const isPaidSubtotal =
        entry.kind === 'subtotal' && paidAmounts.size === 1 && paidAmounts.has(entry.amount);
      return entry.amount === netPayment || precedesCashAndChange || isPaidSubtotal;
    })
    .at(-1);
}

/** Returns the largest amount that can be the total. Tendered cash and stray numbers may be larger still. */
export function findLargestEntry(entries: readonly Entry[]): Entry | undefined {
  const netPayment = getNetPayment(entries);
  const candidates = entries
    .filter((entry) => entry.amount > 0 && !(entry.isSummary && entry.kind === 'change'))
    .sort((left, right) => right.amount - left.amount || right.rowIndex - left.rowIndex);
  const likelyCandidates = candidates.filter((entry) => {
    const isOverpayment = entry.kind === 'cash' && netPayment !== null && entry.amount > netPayment;
    return !(entry.isSummary && (isAdjustment(entry) || isOverpayment));
  });
  return likelyCandidates.find((entry) => entry.isFormatted) ?? likelyCandidates[0] ?? candidates[0];
}
