import type { CustomCategory } from '@waypurse/core/ledger/types';
import { LIMITS } from '@waypurse/core/limits';
import type { CategoryContent } from '@waypurse/core/wire/categoryRow';

import type { AccountContext } from './accountContext';
import { commitEdits } from './edits';
import type { Ledger, Tracked } from './ledger';
import { checkLimit } from './ruleViolation';

/** Creates a category, or changes `original`. Returns its id, which is also its key. */
export async function saveCategory(
  account: AccountContext,
  ledger: Ledger,
  content: CategoryContent,
  original?: Tracked<CustomCategory>,
): Promise<string> {
  if (!original) checkLimit('category_limit', ledger.categories.length + 1, LIMITS.categoriesPerTrip);
  const rowId = original?.id ?? account.platform.generateId();
  await commitEdits(account, [
    { tripId: ledger.trip.id, table: 'categories', rowId, content, base: original?.revision ?? null },
  ]);
  return rowId;
}

/** Deletes a category. Its expenses then read as "other"; see `resolveCategory`. */
export async function deleteCategory(
  account: AccountContext,
  tripId: string,
  category: Tracked<CustomCategory>,
): Promise<void> {
  const { id, label, icon, color, revision } = category;
  await commitEdits(account, [
    {
      tripId,
      table: 'categories',
      rowId: id,
      content: { label, icon, color },
      base: revision,
      deleted: true,
    },
  ]);
}
