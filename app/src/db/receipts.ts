import { eq } from 'drizzle-orm';

import type { Queryable } from './database';
import { receipts } from './schema';

export type ReceiptReference = typeof receipts.$inferSelect;

export async function readReceiptReferences(
  database: Queryable,
  tripId?: string,
): Promise<ReceiptReference[]> {
  return database
    .select()
    .from(receipts)
    .where(tripId === undefined ? undefined : eq(receipts.tripId, tripId));
}

export async function writeReceiptReference(
  transaction: Queryable,
  reference: ReceiptReference,
): Promise<void> {
  await transaction
    .insert(receipts)
    .values(reference)
    .onConflictDoUpdate({ target: receipts.expenseId, set: reference });
}

export async function deleteReceiptReference(transaction: Queryable, expenseId: string): Promise<void> {
  await transaction.delete(receipts).where(eq(receipts.expenseId, expenseId));
}
