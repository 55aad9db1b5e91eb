// Append only: a device applies the entries after its `PRAGMA user_version`, and its outbox must survive them.
export const MIGRATIONS = [
  [
    'CREATE TABLE metadata (key TEXT PRIMARY KEY, value TEXT NOT NULL)',

    // A snapshot table keeps the server's JSON in `record`, and has columns only for what queries filter on.
    `CREATE TABLE employees (
      id TEXT PRIMARY KEY,
      search_name TEXT NOT NULL,
      search_badge TEXT NOT NULL,
      has_face INTEGER NOT NULL,
      record TEXT NOT NULL
    )`,
    'CREATE INDEX employees_by_name ON employees (search_name, search_badge, has_face)',
    'CREATE INDEX employees_by_badge ON employees (search_badge)',
    // Assignments are most of a full fetch, and plain columns are written twice as fast as JSON.
    `CREATE TABLE assignments (
      id TEXT PRIMARY KEY,
      employee_id TEXT NOT NULL,
      item_id TEXT NOT NULL,
      size TEXT NOT NULL,
      qty INTEGER NOT NULL,
      issued_at TEXT NOT NULL,
      due_at TEXT NOT NULL
    )`,
    'CREATE INDEX assignments_by_employee ON assignments (employee_id)',
    'CREATE TABLE items (id TEXT PRIMARY KEY, record TEXT NOT NULL)',
    `CREATE TABLE requirements (
      id TEXT PRIMARY KEY,
      department_key TEXT NOT NULL,
      record TEXT NOT NULL
    )`,
    `CREATE TABLE stock (
      item_id TEXT NOT NULL,
      size TEXT NOT NULL,
      record TEXT NOT NULL,
      PRIMARY KEY (item_id, size)
    )`,

    `CREATE TABLE drafts (
      id TEXT PRIMARY KEY,
      employee_id TEXT NOT NULL,
      saved_at INTEGER NOT NULL,
      record TEXT NOT NULL
    )`,

    // `body` is the request of POST /movements, and `labels` holds the names that History shows.
    // `is_in_snapshot` is 1 once the snapshot's stock and assignments account for the movement.
    `CREATE TABLE movements (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      id TEXT NOT NULL UNIQUE,
      server_id TEXT NOT NULL,
      device_id TEXT NOT NULL,
      employee_id TEXT NOT NULL,
      type TEXT NOT NULL,
      handed_over_at INTEGER NOT NULL,
      request_state TEXT NOT NULL DEFAULT 'queued'
        CHECK (request_state IN ('queued', 'sending', 'answered')),
      server_status TEXT,
      server_error TEXT,
      is_in_snapshot INTEGER NOT NULL DEFAULT 0,
      is_employee_deleted INTEGER NOT NULL DEFAULT 0,
      body TEXT NOT NULL,
      labels TEXT NOT NULL
    )`,
    'CREATE INDEX movements_by_time ON movements (server_id, handed_over_at)',
    'CREATE INDEX movements_by_employee ON movements (employee_id)',
    "CREATE INDEX unanswered_movements ON movements (server_id) WHERE request_state <> 'answered'",
    'CREATE INDEX failed_movements ON movements (server_id) WHERE server_error IS NOT NULL',
    'CREATE INDEX overlay_movements ON movements (server_id) WHERE is_in_snapshot = 0',

    // A row exists until the server has stored the file. `server_error` marks a file that it refused.
    `CREATE TABLE uploads (
      id TEXT PRIMARY KEY,
      movement_id TEXT NOT NULL,
      path TEXT NOT NULL,
      mime_type TEXT NOT NULL,
      failure_count INTEGER NOT NULL DEFAULT 0,
      server_error TEXT
    )`,
    'CREATE INDEX uploads_by_movement ON uploads (movement_id)',
  ],
  [
    // The 500 replies to POST /movements since the last answer, and the time of the latest.
    'ALTER TABLE movements ADD COLUMN internal_error_count INTEGER NOT NULL DEFAULT 0',
    'ALTER TABLE movements ADD COLUMN internal_error_at INTEGER',
    // {operatorName, archivedAt} once an operator has archived a movement that the server did not store.
    'ALTER TABLE movements ADD COLUMN archival TEXT',
  ],
];
