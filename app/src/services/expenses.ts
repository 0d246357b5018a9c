import { buildExpense, divideExpense } from '@waypurse/core/ledger/expense';
import type { Expense, ExpenseFields } from '@waypurse/core/ledger/types';
import { LIMITS } from '@waypurse/core/limits';
import { encodeExpense } from '@waypurse/core/wire/expenseRow';

import type { AccountContext } from './accountContext';
import { commitEdits, estimateServerTime, type Revision, type RowEdit } from './edits';
import type { Ledger, Tracked } from './ledger';
import { discardReceiptImage, type ReceiptImage, storeReceiptImage } from './receiptImages';
import { checkLimit } from './ruleViolation';
import { deleteReceiptReference, writeReceiptReference } from '../db/receipts';
import type { TripPreferences } from '../db/schema';
import { mergeTripPreferences } from '../db/tripPreferences';

export interface SaveExpenseOptions {
  /** The copy that the form opened with. Omitted for a new expense. */
  original?: Tracked<Expense>;
  /** The rejected entry that this save replaces. */
  rejection?: { editId: string; rowId: string };
  /** The image to keep with the expense. Null removes the current one; omitted leaves it. */
  receipt?: ReceiptImage | null;
  cashRates?: TripPreferences['cashRates'];
}

function toExpenseEdit(tripId: string, expense: Expense, base: Revision | null): RowEdit {
  return { tripId, table: 'expenses', rowId: expense.id, content: encodeExpense(expense), base };
}

/** Saves an expense, in equal parts when it is above the amount limit. Returns what was saved. */
export async function saveExpense(
  account: AccountContext,
  ledger: Ledger,
  fields: ExpenseFields,
  options: SaveExpenseOptions = {},
): Promise<Expense[]> {
  const { platform, userId } = account;
  const { original, rejection, receipt, cashRates = ledger.preferences.cashRates } = options;
  const tripId = ledger.trip.id;
  const expenseId = original?.id ?? rejection?.rowId ?? platform.generateId();
  const createdBy = original?.createdBy ?? userId;
  const createdAt = original?.createdAt ?? new Date(await estimateServerTime(account)).toISOString();

  const expenses = divideExpense(fields).map((part, index) =>
    buildExpense({ ...part, id: index === 0 ? expenseId : platform.generateId(), createdBy, createdAt }),
  );
  checkLimit(
    'expense_limit',
    ledger.expenses.length + expenses.length - (original ? 1 : 0),
    LIMITS.expensesPerTrip,
  );

  const previousPath = ledger.receiptPaths.get(expenseId);
  const path = receipt && (await storeReceiptImage(account, receipt));
  const edits = expenses.map((expense) =>
    toExpenseEdit(tripId, expense, expense.id === original?.id ? original.revision : null),
  );
  await commitEdits(account, edits, {
    decisionId: rejection?.editId,
    async writeLocalData(transaction) {
      await mergeTripPreferences(
        transaction,
        tripId,
        original ? { cashRates } : { cashRates, lastCurrency: fields.currency },
      );
      if (path) await writeReceiptReference(transaction, { tripId, expenseId, path });
      else if (previousPath && receipt === null) await deleteReceiptReference(transaction, expenseId);
    },
  }).catch(async (error: unknown) => {
    // Each retry copies the image again, which would use up what space a nearly full disk has left.
    if (path && receipt?.kind === 'picked') await discardReceiptImage(account, path);
    throw error;
  });

  if (previousPath && path !== undefined && path !== previousPath)
    await discardReceiptImage(account, previousPath);
  return expenses;
}

export async function updateExpenses(
  account: AccountContext,
  tripId: string,
  expenses: readonly Tracked<Expense>[],
  getChanges: (expense: Expense) => Partial<Pick<ExpenseFields, 'pacing' | 'split'>>,
): Promise<void> {
  await commitEdits(
    account,
    expenses.map((expense) =>
      toExpenseEdit(tripId, buildExpense({ ...expense, ...getChanges(expense) }), expense.revision),
    ),
  );
}

/** Soft-deletes an expense and returns a function that restores it. */
export async function deleteExpense(
  account: AccountContext,
  tripId: string,
  expense: Tracked<Expense>,
): Promise<() => Promise<void>> {
  const [deletion = null] = await commitEdits(account, [
    { ...toExpenseEdit(tripId, expense, expense.revision), deleted: true },
  ]);
  return async () => {
    await commitEdits(account, [toExpenseEdit(tripId, expense, deletion)]);
  };
}
