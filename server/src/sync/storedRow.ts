import type { TableData, TableName } from '@waypurse/core/wire/rows';
import type { SyncRow } from '@waypurse/core/wire/sync';

import { tripRows } from '../db/schema';

export type StoredRow<Table extends TableName = TableName> = Omit<SyncRow, 'table' | 'data'> &
  TableData<Table>;

/** Selects from `trip_rows` in the wire format. */
export const STORED_ROW_COLUMNS = {
  table: tripRows.tableName,
  trip_id: tripRows.tripId,
  row_id: tripRows.rowId,
  version: tripRows.version,
  edit_id: tripRows.editId,
  edited_by: tripRows.editedBy,
  data: tripRows.data,
};
