import { buildExpense } from '@waypurse/core/ledger/expense';
import type { Expense, ExpenseFields } from '@waypurse/core/ledger/types';
import { encodeExpense } from '@waypurse/core/wire/expenseRow';

import type { TestPhone } from './testPhone';
import { buildExpenseFields } from './testPhoneData';
import { commitEdits, type RowEdit } from '../../app/src/services/edits';
import { saveExpense, type SaveExpenseOptions } from '../../app/src/services/expenses';
import type { Tracked } from '../../app/src/services/ledger';

/** Syncs the phones one after the other. */
export async function syncPhones(...phones: TestPhone[]): Promise<void> {
  for (const phone of phones) await phone.runSync();
}

export async function addExpense(
  phone: TestPhone,
  tripId: string,
  overrides: Partial<ExpenseFields> = {},
  options?: SaveExpenseOptions,
): Promise<void> {
  const ledger = await phone.getLedger(tripId);
  await saveExpense(phone.account, ledger, buildExpenseFields(ledger, overrides), options);
}

/** Queues many expenses in one transaction, which is far quicker than saving each. */
export async function queueExpenses(
  phone: TestPhone,
  tripId: string,
  expenseCount: number,
  getOverrides: (index: number) => Partial<ExpenseFields> = () => ({}),
): Promise<void> {
  const { account, platform } = phone;
  const ledger = await phone.getLedger(tripId);
  const edits = Array.from({ length: expenseCount }, (_, index): RowEdit => {
    const expense = buildExpense({
      ...buildExpenseFields(ledger, getOverrides(index)),
      id: platform.generateId(),
      createdBy: account.userId,
      createdAt: new Date(platform.getTime()).toISOString(),
    });
    return { tripId, table: 'expenses', rowId: expense.id, content: encodeExpense(expense), base: null };
  });
  await commitEdits(account, edits);
}

/** Returns the trip's only expense. */
export async function getExpense(phone: TestPhone, tripId: string): Promise<Tracked<Expense>> {
  const { expenses } = await phone.getLedger(tripId);
  if (expenses.length !== 1) throw new Error(`expected 1 expense, found ${expenses.length}`);
  return expenses[0]!;
}

/** Edits the trip's only expense. */
export async function editExpense(
  phone: TestPhone,
  tripId: string,
  changes: Partial<ExpenseFields>,
  options: SaveExpenseOptions = {},
): Promise<void> {
  const original = options.original ?? (await getExpense(phone, tripId));
  await saveExpense(
    phone.account,
    await phone.getLedger(tripId),
    { ...original, ...changes },
    { ...options, original },
  );
}

/** Lists the local amounts of the trip's expenses in ascending order. */
export async function listAmounts(phone: TestPhone, tripId: string): Promise<number[]> {
  const { expenses } = await phone.getLedger(tripId);
  return expenses.map((expense) => expense.amountLocal).sort((left, right) => left - right);
}
