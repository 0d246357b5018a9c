import type { Entry, SyncRow } from '@waypurse/core/wire/sync';

import type { OutboxEntry } from '../../db/outbox';
import type { ServerRow } from '../../db/rows';

export function toServerRow({
  trip_id,
  table,
  row_id,
  version,
  edit_id,
  edited_by,
  data,
}: SyncRow): ServerRow {
  return { tripId: trip_id, table, rowId: row_id, version, editId: edit_id, editedBy: edited_by, data };
}

export function toWireEntry({ editId, tripId, table, rowId, baseEditId, data }: OutboxEntry): Entry {
  return {
    id: editId,
    trip_id: tripId,
    table,
    row_id: rowId,
    op: data.deleted ? 'delete' : 'upsert',
    base_edit_id: baseEditId,
    payload: data.deleted ? { updated_at: data.updated_at } : { ...data },
  };
}
