export const recycleBinMigration: readonly string[] = [
  `CREATE TABLE deleted_contacts (
    id INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL,
    state TEXT NOT NULL,
    snapshot TEXT NOT NULL,
    group_ids TEXT NOT NULL,
    namesake_ids TEXT NOT NULL,
    restored_contact_id TEXT,
    deleted_at INTEGER NOT NULL,
    expired_at INTEGER
  )`,
  `CREATE INDEX deleted_contacts_state ON deleted_contacts (state)`,
  `CREATE TABLE deleted_contact_photos (
    deleted_contact_id INTEGER PRIMARY KEY NOT NULL
      REFERENCES deleted_contacts (id) ON DELETE CASCADE,
    base64 TEXT NOT NULL
  )`,
];
