import type { LineItem } from '../ledger/types';
import { LIMITS } from '../limits';
import type { Entry } from './entries';
import { endsItems, findReconciledItems } from './itemReconciliation';
import { truncateText } from './rows';
import { hasWord } from './terms';
import type { FieldReading } from './types';

/** Returns the likely items above the first summary row, for a receipt whose amounts do not add up. */
function guessItems(entries: readonly Entry[], total: Entry): Entry[] {
  const hasFormattedItems = entries.some((entry) => entry.isFormatted && !endsItems(entry));
  const plausible = entries.filter(
    (entry) =>
      endsItems(entry) ||
      (!entry.isUnitPrice &&
        entry.amount <= total.amount &&
        (entry.isFormatted || !hasFormattedItems || entry.amount * 100 > total.amount)),
  );
  const startIndex = plausible.findIndex((entry) => !endsItems(entry));
  if (startIndex < 0) return [];
  const endIndex = plausible.findIndex((entry, index) => index > startIndex && endsItems(entry));
  return plausible.slice(startIndex, endIndex < 0 ? undefined : endIndex);
}

function toLineItem({ label, amount }: Entry): LineItem {
  const cells = label.split('\t');
  const name = (cells.some(hasWord) ? cells.filter(hasWord) : cells).join(' ').replace(/[\s.:@(*-]+$/, '');
  return { label: truncateText(name, LIMITS.lineItemLabelLength), amount };
}

/** Finds the purchased items and discounts. They are uncertain unless they add up. */
export function findItems(allEntries: readonly Entry[], total: Entry): FieldReading<LineItem[]> {
  const nonZeroEntries = allEntries.filter((entry) => entry.amount !== 0);
  const entries = nonZeroEntries.filter((entry) => entry.rowIndex < total.rowIndex);
  const reconciled = findReconciledItems(entries, total);
  // Without a keyword, the total is only the largest amount. It is an item too unless it sums several others.
  const isTotalAnItem = total.kind === null && hasWord(total.label) && (reconciled?.length ?? 0) < 2;
  const items = isTotalAnItem
    ? guessItems(nonZeroEntries, total)
    : (reconciled ?? guessItems(entries, total));
  return {
    value: items.slice(0, LIMITS.lineItemsPerExpense).map(toLineItem),
    isUncertain: items.length > 0 && (reconciled === null || total.kind === null),
  };
}
