export const cardScanMigration: readonly string[] = [
  `CREATE TABLE scan_drafts (
    id INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL,
    image_key TEXT NOT NULL,
    state TEXT NOT NULL,
    fields TEXT NOT NULL
  )`,
];
