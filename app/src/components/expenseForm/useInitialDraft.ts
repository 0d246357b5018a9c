import type { Expense } from '@waypurse/core/ledger/types';
import { decodeExpense } from '@waypurse/core/wire/expenseRow';
import { isRowOf } from '@waypurse/core/wire/rows';
import { useState } from 'react';

import { useI18n } from '../../i18n/useI18n';
import type { ExpenseParams } from '../../navigation/routes';
import type { Decision } from '../../services/decisions';
import {
  createDraftFromExpense,
  createEmptyDraft,
  createRepeatDraft,
  type ExpenseDraft,
} from '../../services/expenseDraft';
import type { Ledger, Tracked } from '../../services/ledger';
import { useAccount } from '../../stores/accountHooks';
import { useToday } from '../../stores/useToday';

interface InitialDraft {
  initialDraft: ExpenseDraft;
  original?: Tracked<Expense>;
  rejection?: Decision;
}

/** Captures what the form opens with. It does not follow later syncs, so an edit keeps the base that the user saw. */
export function useInitialDraft(ledger: Ledger, params: ExpenseParams): InitialDraft {
  const { format } = useI18n();
  const { store } = useAccount();
  const today = useToday();

  const [initial] = useState((): InitialDraft => {
    const findExpense = (id?: string): Tracked<Expense> | undefined =>
      id ? ledger.expenses.find((expense) => expense.id === id) : undefined;
    const rejection = store.getState().decisions.find((decision) => decision.editId === params.rejectionId);
    if (rejection && isRowOf(rejection, 'expenses')) {
      const initialDraft = createDraftFromExpense(
        ledger,
        decodeExpense(rejection.rowId, rejection.data),
        format,
      );
      return { initialDraft, rejection, original: findExpense(rejection.rowId) };
    }
    const original = findExpense(params.expenseId);
    if (original) return { original, initialDraft: createDraftFromExpense(ledger, original, format) };
    const repeated = findExpense(params.repeatedExpenseId);
    return {
      initialDraft: repeated
        ? createRepeatDraft(ledger, repeated, today, format)
        : createEmptyDraft(ledger, today),
    };
  });
  return initial;
}
