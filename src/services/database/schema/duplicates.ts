import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

export const duplicatesContactIdColumns: SQLiteColumn[] = [];
