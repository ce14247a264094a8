import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/**
 * A connection or an open transaction.
 *
 * Transaction callbacks must be synchronous: an async callback commits even when it throws.
 */
export type Database = BaseSQLiteDatabase<'sync', unknown>;
