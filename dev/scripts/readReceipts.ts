/** Runs the receipt reader on JSON Lines from standard input. docs/receipts.md describes the format. */
import { createInterface } from 'node:readline';

import { toDecimalString } from '@waypurse/core/money/amount';
import { isCurrencyCode } from '@waypurse/core/money/currencies';
import { parseReceipt } from '@waypurse/core/receipts/parseReceipt';
import type { ParsedReceipt, TextLine } from '@waypurse/core/receipts/types';

interface InputRecord {
  id: string;
  lines: TextLine[];
  tripCurrency: string;
}

/** Replaces a `tripCurrency` that no trip can have, such as a withdrawn currency. */
const FALLBACK_CURRENCY = 'EUR';

const UNREADABLE_RECEIPT: Omit<ParsedReceipt, 'currency'> = {
  merchant: null,
  total: null,
  date: null,
  items: [],
  uncertain: ['merchant', 'total', 'date'],
};

function formatOutputRecord({ id, lines, tripCurrency }: InputRecord): string {
  const currency = isCurrencyCode(tripCurrency) ? tripCurrency : FALLBACK_CURRENCY;
  const receipt = parseReceipt(lines, { currency, dates: null }) ?? { ...UNREADABLE_RECEIPT, currency };
  return JSON.stringify({
    id,
    ...receipt,
    total: receipt.total === null ? null : toDecimalString(receipt.total, receipt.currency),
    items: receipt.items.map(({ label, amount }) => ({
      label,
      amount: toDecimalString(amount, receipt.currency),
    })),
    uncertain:
      currency === tripCurrency ? receipt.uncertain : [...new Set([...receipt.uncertain, 'currency'])],
  });
}

createInterface({ input: process.stdin }).on('line', (line) => {
  if (line.trim() !== '') console.log(formatOutputRecord(JSON.parse(line)));
});
