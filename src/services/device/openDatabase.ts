import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseAsync } from 'expo-sqlite';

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
  return drizzle(client);
}
