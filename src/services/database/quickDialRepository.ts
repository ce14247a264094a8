import { eq } from 'drizzle-orm';

import type { QuickDial } from '../calls/quickDial';
import type { Database } from './database';
import { quickDials } from './schema/calls';

export function readQuickDials(database: Database): QuickDial[] {
  return database.select().from(quickDials).orderBy(quickDials.slot).all();
}

/** Replaces the previous assignment of `quickDial.slot`. */
export function saveQuickDial(database: Database, quickDial: QuickDial): void {
  database
    .insert(quickDials)
    .values(quickDial)
    .onConflictDoUpdate({ target: quickDials.slot, set: quickDial })
    .run();
}

export function deleteQuickDial(database: Database, slot: number): void {
  database.delete(quickDials).where(eq(quickDials.slot, slot)).run();
}
