import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { Database } from '../database/database';

/**
 * A backup or snapshot must be on disk before the address book write that follows it, so every
 * commit is synced. On iOS only `fullfsync` flushes the storage device's own cache.
 */
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
`;

export async function openDatabase(): Promise<Database> {
  const client = await openDatabaseAsync('ninekey.db');
  await client.execAsync(CONNECTION_PRAGMAS);
  cachePreparedStatements(client);
  return drizzle(client);
}

/**
 * Drizzle prepares a statement for every query and finalizes none, and garbage collection does not
 * finalize them either. Each keeps a native copy of its parameters, so deleting many contacts would
 * hold all their photos in memory. A reused statement holds only its latest parameters. Reuse is
 * safe because Drizzle reads each result synchronously.
 */
function cachePreparedStatements(client: SQLiteDatabase): void {
  const prepareStatement = client.prepareSync.bind(client);
  const statementsBySource = new Map<string, SQLiteStatement>();
  client.prepareSync = (source) => {
    const statement = statementsBySource.get(source) ?? prepareStatement(source);
    statementsBySource.set(source, statement);
    return statement;
  };
}
