import { findCurrency } from './currency';
import { findDate } from './date';
import { buildEntries } from './entries';
import { findItems } from './items';
import { findMerchant } from './merchant';
import { buildRows } from './rows';
import { findTotal } from './total';
import type { ParsedReceipt, ReceiptContext, ReceiptField, TextLine } from './types';

const FIELDS: readonly ReceiptField[] = ['merchant', 'total', 'currency', 'date', 'items'];

/** Reads a receipt from recognized text. Returns null when `lines` hold neither an amount nor a date. */
export function parseReceipt(lines: readonly TextLine[], context: ReceiptContext): ParsedReceipt | null {
  const rows = buildRows(lines);
  const currency = findCurrency(rows, context.currency);
  const entries = buildEntries(rows, currency.value);
  const total = findTotal(entries);
  const date = findDate(rows, currency.value, context.dates);
  if (total.value === null && date.value === null) return null;

  const merchant = findMerchant(rows, entries);
  const items = total.value ? findItems(entries, total.value) : { value: [], isUncertain: false };
  const readings = { merchant, total, currency, date, items };
  return {
    merchant: merchant.value,
    total: total.value?.amount ?? null,
    currency: currency.value,
    date: date.value,
    items: items.value,
    uncertain: FIELDS.filter((field) => readings[field].isUncertain),
  };
}
