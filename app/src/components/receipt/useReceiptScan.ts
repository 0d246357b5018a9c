import { parseReceipt } from '@waypurse/core/receipts/parseReceipt';
import { getScriptForCurrency } from '@waypurse/core/receipts/script';
import type { ParsedReceipt } from '@waypurse/core/receipts/types';
import { useEffect, useState } from 'react';

import { usePlatform } from '../../platform/PlatformContext';
import { useExpenseForm } from '../expenseForm/ExpenseFormContext';

/** Reads the image once. Returns undefined while that runs, and null when it fails or finds nothing. */
export function useReceiptScan(imageUri: string): ParsedReceipt | null | undefined {
  const { recognizeText } = usePlatform();
  const { ledger, draft } = useExpenseForm();
  const [context] = useState({ currency: draft.currency, dates: ledger.trip });
  const [receipt, setReceipt] = useState<ParsedReceipt | null>();

  useEffect(() => {
    recognizeText(imageUri, getScriptForCurrency(context.currency))
      .then((lines) => parseReceipt(lines, context))
      .then(setReceipt, () => setReceipt(null));
  }, [context, imageUri, recognizeText]);

  return receipt;
}
