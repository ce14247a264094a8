import { sql } from 'drizzle-orm';

import { DEFAULT_SETTINGS, type Settings } from '../settings/settings';
import type { Database } from './database';
import { settings } from './schema/core';

export function readSettings(database: Database): Settings {
  const rows = database.select().from(settings).all();
  const storedSettings = Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

export function saveSettings(database: Database, changes: Partial<Settings>): void {
  database
    .insert(settings)
    .values(Object.entries(changes).map(([key, value]) => ({ key, value: JSON.stringify(value) })))
    .onConflictDoUpdate({ target: settings.key, set: { value: sql`excluded.value` } })
    .run();
}
