export const duplicatesMigration: readonly string[] = [
  `CREATE TABLE dismissals (
    id INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL,
    created_at INTEGER NOT NULL
  )`,
  `CREATE TABLE dismissal_members (
    dismissal_id INTEGER NOT NULL REFERENCES dismissals (id) ON DELETE CASCADE,
    contact_id TEXT NOT NULL,
    PRIMARY KEY (dismissal_id, contact_id)
  )`,
  `CREATE INDEX dismissal_members_contact_id ON dismissal_members (contact_id)`,
  `CREATE TABLE merges (
    operation_id INTEGER PRIMARY KEY NOT NULL REFERENCES operations (id) ON DELETE CASCADE,
    status TEXT NOT NULL,
    kept_contact_id TEXT NOT NULL,
    contact_before TEXT NOT NULL,
    contact_after TEXT NOT NULL,
    photo_checksum TEXT,
    conflicts TEXT NOT NULL
  )`,
  `CREATE INDEX merges_kept_contact_id ON merges (kept_contact_id)`,
  `CREATE TABLE merge_members (
    id INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL,
    operation_id INTEGER NOT NULL REFERENCES merges (operation_id) ON DELETE CASCADE,
    contact_id TEXT,
    contact_name TEXT NOT NULL,
    transferred_rows TEXT
  )`,
  `CREATE INDEX merge_members_operation_id ON merge_members (operation_id)`,
  `CREATE INDEX merge_members_contact_id ON merge_members (contact_id)`,
];
