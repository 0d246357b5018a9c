import { sumBy } from '../collections';
import type { Entry } from './entries';
import { isTotalKind } from './labels';
import type { MinorUnits } from '../money/amount';

/** An entry and the entries printed before and after it. */
export interface EntryPosition {
  entry: Entry;
  above: readonly Entry[];
  below: readonly Entry[];
}

const MAX_ADJUSTMENT_COUNT = 6;

export function sumAmounts(entries: readonly { amount: MinorUnits }[]): MinorUnits {
  return sumBy(entries, (entry) => entry.amount);
}

export function isPayment({ kind }: Entry): boolean {
  return kind === 'cash' || kind === 'card';
}

export function isAdjustment({ kind }: Entry): boolean {
  return kind === 'tax' || kind === 'tip' || kind === 'discount' || kind === 'rounding';
}

export function isSum({ kind }: Entry): boolean {
  return kind === 'subtotal' || isTotalKind(kind);
}

/** Whether `entries` add up to `difference`. Tax and discounts may already be included in the prices. */
export function explainsDifference(entries: readonly Entry[], difference: MinorUnits): boolean {
  const sumKind = (kind: Entry['kind']): MinorUnits =>
    sumAmounts(entries.filter((entry) => entry.kind === kind));
  const sum = sumAmounts(entries.filter((entry) => !(entry.isSummary && isSum(entry))));
  const [tax, discount] = [sumKind('tax'), sumKind('discount')];
  // Rounding down is often printed without a sign.
  return [sum, sum - 2 * sumKind('rounding')].some((signedSum) =>
    [0, tax, discount, tax + discount].includes(signedSum - difference),
  );
}

/** Returns the earlier subtotal or total that tax, tip, discounts and rounding turn into the entry's amount. */
export function findAdjustedBase({ entry, above }: EntryPosition): Entry | undefined {
  const nearby = above.slice(-MAX_ADJUSTMENT_COUNT - 1);
  return nearby.find((base, index) => {
    const between = nearby.slice(index + 1);
    if (!isSum(base) || base.amount === entry.amount || between.some(isPayment)) return false;
    return explainsDifference(between, entry.amount - base.amount);
  });
}

/** Whether the items and adjustments above the entry add up to its amount. */
export function matchesItemSum({ entry, above }: EntryPosition): boolean {
  return explainsDifference(above, entry.amount);
}

/** Returns cash less change, or null when either is missing. */
export function getNetPayment(entries: readonly Entry[]): MinorUnits | null {
  const summaryIndex = entries.findIndex((entry) => isPayment(entry) || isTotalKind(entry.kind));
  const changeIndex = entries.findIndex(
    ({ kind, isSummary }, index) => index > summaryIndex && kind === 'change' && isSummary,
  );
  const change = entries[changeIndex];
  if (!change) return null;
  const beforeChange = entries.slice(0, changeIndex).filter(({ amount }) => amount !== 0);
  const tendered = beforeChange.filter(isPayment).at(-1) ?? beforeChange.at(-1);
  return tendered ? Math.abs(tendered.amount) - Math.abs(change.amount) : null;
}

/** Whether a payment row, or any row below the entry, has the same amount. */
export function isRepeated({ entry, above, below }: EntryPosition): boolean {
  const summaryRows = above.filter((other) => isPayment(other) || isSum(other));
  return [...summaryRows, ...below].some((other) => Math.abs(other.amount) === entry.amount);
}
