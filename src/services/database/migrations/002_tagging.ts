export const taggingMigration: readonly string[] = [
  `CREATE TABLE tag_states (
    contact_id TEXT PRIMARY KEY NOT NULL,
    state TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
  `CREATE TABLE rule_sets (
    id INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL,
    name TEXT NOT NULL,
    components TEXT NOT NULL,
    position INTEGER NOT NULL
  )`,
  `CREATE TABLE nickname_backups (
    contact_id TEXT PRIMARY KEY NOT NULL,
    original_nickname TEXT,
    created_at INTEGER NOT NULL
  )`,
  `CREATE TABLE operations (
    id INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL,
    request TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    finished_at INTEGER,
    counts TEXT,
    remaining_count INTEGER
  )`,
  `CREATE TABLE operation_entries (
    id INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL,
    operation_id INTEGER NOT NULL REFERENCES operations (id) ON DELETE CASCADE,
    contact_id TEXT NOT NULL,
    contact_name TEXT NOT NULL,
    status TEXT NOT NULL,
    reason TEXT,
    nickname_before TEXT,
    nickname_after TEXT,
    state_before TEXT,
    state_after TEXT
  )`,
  `CREATE INDEX operation_entries_operation_id ON operation_entries (operation_id)`,
  `CREATE INDEX operation_entries_contact_id ON operation_entries (contact_id)`,
];
