import type { Day } from '@waypurse/core/calendar';
import type { LineItem } from '@waypurse/core/ledger/types';
import type { CurrencyCode } from '@waypurse/core/money/currencies';
import type { NumberFormatter } from '@waypurse/core/money/numberFormatter';
import { type DecimalMark, type NumberError, parseSignedAmount } from '@waypurse/core/money/numberParser';
import type { ParsedReceipt, ReceiptField } from '@waypurse/core/receipts/types';
import { removeUnstorableCharacters } from '@waypurse/core/text';

import type { ExpenseDraft } from './expenseDraft';

export interface LineItemDraft {
  key: number;
  label: string;
  amount: string;
}

/** The editable result of a scan. */
export interface ReceiptDraft {
  merchant: string;
  total: string;
  currency: CurrencyCode;
  date: Day;
  items: LineItemDraft[];
  /** The uncertain fields that the user has not edited yet. */
  uncertain: ReceiptField[];
}

export function createLineItemDrafts(
  items: readonly LineItem[],
  currency: CurrencyCode,
  formatter: NumberFormatter,
): LineItemDraft[] {
  return items.map(({ label, amount }, key) => ({
    key,
    label,
    amount: formatter.formatEditableAmount(amount, currency),
  }));
}

/** Fields that the scan did not find keep the values of `expense`. */
export function createReceiptDraft(
  receipt: ParsedReceipt,
  expense: ExpenseDraft,
  formatter: NumberFormatter,
): ReceiptDraft {
  const { currency, total, uncertain } = receipt;
  return {
    merchant: receipt.merchant ?? expense.merchant,
    total: total === null ? '' : formatter.formatEditableAmount(total, currency),
    currency,
    date: receipt.date ?? expense.spentOn,
    items: createLineItemDrafts(receipt.items, currency, formatter),
    uncertain,
  };
}

/** Parses the rows that are not blank. `errors` is keyed by the draft's `key`. */
export function parseLineItems(
  drafts: readonly LineItemDraft[],
  currency: CurrencyCode,
  decimalMark: DecimalMark,
): { items: LineItem[]; errors: Map<number, NumberError> } {
  const items: LineItem[] = [];
  const errors = new Map<number, NumberError>();
  for (const draft of drafts) {
    if ((draft.label + draft.amount).trim() === '') continue;
    const amount = parseSignedAmount(draft.amount, currency, decimalMark);
    if (amount.ok)
      items.push({ label: removeUnstorableCharacters(draft.label).trim(), amount: amount.value });
    else errors.set(draft.key, amount.error);
  }
  return { items, errors };
}
