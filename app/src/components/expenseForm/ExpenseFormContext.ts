import type { Expense } from '@waypurse/core/ledger/types';
import type { RateKey } from '@waypurse/core/rates/expenseRate';
import { createContext, use } from 'react';

import type { ExpenseDraft } from '../../services/expenseDraft';
import type { Ledger, Tracked } from '../../services/ledger';
import type { ReferenceRate } from '../rate/useReferenceRate';

/** The state that the expense form shares with its place and receipt screens. */
export interface ExpenseForm {
  ledger: Ledger;
  /** The copy that the form opened with. Absent for a new expense. */
  original?: Tracked<Expense>;
  /** Includes the looked-up rate. */
  draft: ExpenseDraft;
  reference: ReferenceRate;
  /** What another phone has done to `original` since the form opened. */
  remoteChange: 'edited' | 'deleted' | null;
  isSubmitted: boolean;
  errorMessage: string | null;
  updateDraft(changes: Partial<ExpenseDraft>): void;
  /** Changes the currency or date, along with `otherChanges`. It asks first when that drops a manual rate. */
  updateRateKey(changes: Partial<RateKey>, otherChanges?: Partial<ExpenseDraft>): void;
  saveExpense(): void;
  deleteExpense(): void;
}

export const ExpenseFormContext = createContext<ExpenseForm | null>(null);

export function useExpenseForm(): ExpenseForm {
  const form = use(ExpenseFormContext);
  if (!form) throw new Error('useExpenseForm requires an ExpenseFormContext provider');
  return form;
}
