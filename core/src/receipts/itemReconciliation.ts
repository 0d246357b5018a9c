import { LIMITS } from '../limits';
import { explainsDifference, isAdjustment, isPayment, isSum, sumAmounts } from './crossChecks';
import type { Entry } from './entries';
import { hasWord } from './terms';

type EntryPredicate = (entry: Entry, index: number, entries: readonly Entry[]) => boolean;

const MAX_GROUP_SIZE = 12;
/** How many rows between the items and the total may be summary rows with an unknown label. */
const MAX_TRAILING_ROW_COUNT = 6;

/** Matches "2 x 3.40" on a row of its own. */
const isUnitPrice: EntryPredicate = (entry) => entry.isUnitPrice;

/** Matches a part of a set menu, such as "- Fries 2.00". */
const isComponent: EntryPredicate = (entry) => entry.amount > 0 && /^[-+>*]/.test(entry.label);

const isUnlabelled: EntryPredicate = (entry) => !hasWord(entry.label);

const isUnformatted: EntryPredicate = (entry) => !entry.isFormatted;

/** Matches a size or a number in the label's own column, such as "Cola 0.33". */
const isInline: EntryPredicate = (entry) => !entry.hasOwnColumn;

const hasKeyword: EntryPredicate = (entry) => entry.kind !== null && entry.amount > 0;

/** Matches the sum of the preceding items, such as "Drinks 12.00". */
const isGroupSum: EntryPredicate = (entry, index, entries) => {
  const preceding = entries.slice(Math.max(index - MAX_GROUP_SIZE, 0), index);
  return preceding.slice(0, -1).some((_, start) => sumAmounts(preceding.slice(start)) === entry.amount);
};

/** Sets of rows that may not be items, in the order in which they are left out to make the items add up. */
const EXCLUSIONS: readonly EntryPredicate[][] = [
  [],
  [isUnitPrice],
  [isUnitPrice, isUnformatted],
  [isUnitPrice, isUnlabelled],
  [isUnitPrice, isUnlabelled, isUnformatted],
  [isUnitPrice, isComponent],
  [isUnitPrice, isInline],
  [isUnitPrice, hasKeyword],
  [isUnitPrice, isGroupSum],
];

export function endsItems(entry: Entry): boolean {
  return entry.isSummary && entry.kind !== 'discount';
}

/** Lists the sets of rows that may hold the items, most likely first. */
function listCandidateSets(entries: readonly Entry[]): Entry[][] {
  const subtotalIndex = entries.findIndex((entry) => entry.isSummary && isSum(entry));
  const aboveSubtotal = subtotalIndex < 0 ? entries : entries.slice(0, subtotalIndex);
  const regions = [
    aboveSubtotal.filter((entry) => !endsItems(entry)),
    // An item's name can be a keyword, as in "SD card".
    aboveSubtotal.filter((entry) => !endsItems(entry) || !isAdjustment(entry)),
    // Some receipts print a subtotal for each course or guest.
    entries.filter((entry) => !endsItems(entry)),
  ].map((region) => region.slice(0, LIMITS.lineItemsPerExpense));
  return regions.flatMap((region) =>
    EXCLUSIONS.map((predicates) =>
      region.filter((entry, index) => !predicates.some((isExcluded) => isExcluded(entry, index, region))),
    ),
  );
}

/** Returns `items` and the discounts below them if they add up to a subtotal or to `total`, or else null. */
function reconcileItems(items: Entry[], entries: readonly Entry[], total: Entry): Entry[] | null {
  const sum = sumAmounts(items);
  const lastRowIndex = items.at(-1)?.rowIndex ?? 0;
  const summary = entries.filter(
    (entry) => entry.rowIndex > lastRowIndex && entry.kind !== null && !isPayment(entry),
  );
  const charges = summary.filter(({ kind }) => kind !== 'discount');
  if (sum === total.amount || explainsDifference(charges, total.amount - sum)) return items;
  const discounts = summary.filter(({ kind, amount }) => kind === 'discount' && amount < 0);
  if (explainsDifference(summary, total.amount - sum)) return [...items, ...discounts];
  const subtotals = summary.filter(isSum);
  return subtotals.length > 0 && subtotals.every(({ amount }) => amount === sum) ? items : null;
}

/** Returns the first and longest run of `entries` that adds up to a subtotal or to `total`. */
export function findReconciledItems(entries: readonly Entry[], total: Entry): Entry[] | null {
  for (const candidates of listCandidateSets(entries)) {
    const minCount = Math.max(candidates.length - MAX_TRAILING_ROW_COUNT, 1);
    for (let count = candidates.length; count >= minCount; count -= 1) {
      const items = reconcileItems(candidates.slice(0, count), entries, total);
      if (items) return items;
    }
  }
  return null;
}
