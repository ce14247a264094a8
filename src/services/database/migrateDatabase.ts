import { sql } from 'drizzle-orm';

import type { Database } from './database';
import { coreMigration } from './migrations/001_core';
import { taggingMigration } from './migrations/002_tagging';
import { callsMigration } from './migrations/003_calls';
import { recycleBinMigration } from './migrations/004_recycleBin';
import { duplicatesMigration } from './migrations/005_duplicates';
import { cardScanMigration } from './migrations/006_cardScan';

/** Append only: a released migration never changes. `user_version` counts the applied ones. */
export const MIGRATIONS: readonly (readonly string[])[] = [
  coreMigration,
  taggingMigration,
  callsMigration,
  recycleBinMigration,
  duplicatesMigration,
  cardScanMigration,
];

export function migrateDatabase(database: Database, migrations = MIGRATIONS): void {
  const appliedCount = database.values<[number]>(sql`PRAGMA user_version`)[0]?.[0] ?? 0;
  if (appliedCount > migrations.length) {
    throw new Error(
      `Database user_version ${appliedCount} exceeds the supported version ${migrations.length}`,
    );
  }

  database.run(sql`PRAGMA foreign_keys = ON`);
  migrations.slice(appliedCount).forEach((statements, offset) => {
    database.transaction((transaction) => {
      for (const statement of statements) transaction.run(sql.raw(statement));
      transaction.run(sql.raw(`PRAGMA user_version = ${appliedCount + offset + 1}`));
    });
  });
}
