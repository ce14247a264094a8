export const callsMigration: readonly string[] = [
  `CREATE TABLE call_records (
    id INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL,
    contact_id TEXT,
    number TEXT NOT NULL,
    display_name TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    note TEXT
  )`,
  `CREATE INDEX call_records_contact_id ON call_records (contact_id)`,
  `CREATE TABLE quick_dials (
    slot INTEGER PRIMARY KEY NOT NULL CHECK (slot BETWEEN 1 AND 9),
    contact_id TEXT NOT NULL,
    number TEXT NOT NULL
  )`,
  `CREATE INDEX quick_dials_contact_id ON quick_dials (contact_id)`,
];
