import { openSqlJsDatabase } from '../../dev/standIns/sqlJsDatabase';
import { migrateDatabase } from '../../src/services/database/migrateDatabase';

/** A real, migrated, in-memory SQLite database. */
export async function createTestDatabase(options = {}) {
  const { database } = await openSqlJsDatabase(options);
  migrateDatabase(database);
  return database;
}
