export const coreMigration: readonly string[] = [
  `CREATE TABLE settings (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  )`,
  `CREATE TABLE contact_fingerprints (
    contact_id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    numbers TEXT NOT NULL,
    is_missing INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE INDEX contact_fingerprints_name ON contact_fingerprints (name)`,
  `CREATE TABLE contact_groups (
    id INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL,
    name TEXT NOT NULL
  )`,
  `CREATE TABLE group_members (
    group_id INTEGER NOT NULL REFERENCES contact_groups (id) ON DELETE CASCADE,
    contact_id TEXT NOT NULL,
    PRIMARY KEY (group_id, contact_id)
  )`,
  `CREATE INDEX group_members_contact_id ON group_members (contact_id)`,
];
