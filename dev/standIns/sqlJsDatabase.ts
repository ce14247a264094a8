import { drizzle, type SQLJsDatabase } from 'drizzle-orm/sql-js';
import type { Database as SqlJsClient, SqlJsStatic } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

export interface SqlJsConnection {
  client: SqlJsClient;
  database: SQLJsDatabase;
}

export interface SqlJsOptions {
  /** A database file to open. Omit it for an empty database. */
  bytes?: Uint8Array;
  /** Called with each statement, before it runs. */
  onQuery?: (statement: string) => void;
}

let sqlJsPromise: Promise<SqlJsStatic> | undefined;

export async function openSqlJsDatabase(options: SqlJsOptions = {}): Promise<SqlJsConnection> {
  const { bytes, onQuery } = options;
  sqlJsPromise ??= initSqlJs();
  const client = new (await sqlJsPromise).Database(bytes);
  return { client, database: drizzle(client, { logger: onQuery && { logQuery: onQuery } }) };
}
