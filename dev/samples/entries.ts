import type { TableName } from '@waypurse/core/wire/rows';
import type { Entry } from '@waypurse/core/wire/sync';

/** Builds an upsert entry that is stamped now. */
export function createEntry(
  tripId: string,
  table: TableName,
  rowId: string,
  content: object,
  baseEditId: string | null = null,
): Entry {
  return {
    id: crypto.randomUUID(),
    trip_id: tripId,
    table,
    row_id: rowId,
    op: 'upsert',
    base_edit_id: baseEditId,
    payload: { ...content, updated_at: new Date().toISOString() },
  };
}
