/** Migration N is at index N − 1, and `PRAGMA user_version` counts those applied. Never edit a released one. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE server_rows (
    trip_id TEXT NOT NULL, table_name TEXT NOT NULL, row_id TEXT NOT NULL,
    version INTEGER NOT NULL, edit_id TEXT NOT NULL, edited_by TEXT,
    replaced_edit_ids TEXT NOT NULL DEFAULT '[]', data TEXT NOT NULL,
    PRIMARY KEY (table_name, trip_id, row_id)
  );
  CREATE INDEX server_rows_pending ON server_rows (trip_id) WHERE data ->> 'rate_source' = 'pending';

  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT, edit_id TEXT NOT NULL UNIQUE,
    trip_id TEXT NOT NULL, table_name TEXT NOT NULL, row_id TEXT NOT NULL,
    base_edit_id TEXT, attempts INTEGER NOT NULL DEFAULT 0, data TEXT NOT NULL
  );
  CREATE INDEX outbox_row ON outbox (table_name, trip_id, row_id);

  CREATE TABLE decisions (
    edit_id TEXT PRIMARY KEY, kind TEXT NOT NULL, reason TEXT, resolved INTEGER NOT NULL DEFAULT 0,
    trip_id TEXT NOT NULL, table_name TEXT NOT NULL, row_id TEXT NOT NULL, data TEXT NOT NULL
  );

  CREATE TABLE restore_candidates (
    trip_id TEXT NOT NULL, table_name TEXT NOT NULL, row_id TEXT NOT NULL,
    edit_id TEXT NOT NULL, edited_by TEXT, replaced_edit_ids TEXT NOT NULL, data TEXT NOT NULL,
    PRIMARY KEY (trip_id, table_name, row_id)
  );

  CREATE TABLE sync_state (cursor TEXT, epoch TEXT, clock_offset_ms INTEGER NOT NULL, last_synced_at INTEGER);
  INSERT INTO sync_state (clock_offset_ms) VALUES (0);

  CREATE TABLE rate_cache (
    currency TEXT NOT NULL, date TEXT NOT NULL, per_eur REAL NOT NULL, provider TEXT NOT NULL,
    PRIMARY KEY (currency, date)
  );

  CREATE TABLE receipts (expense_id TEXT PRIMARY KEY, trip_id TEXT NOT NULL, path TEXT NOT NULL);

  CREATE TABLE trip_preferences (trip_id TEXT PRIMARY KEY, data TEXT NOT NULL);
  `,
];
