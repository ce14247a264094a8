import { and, eq } from 'drizzle-orm';

import { EMPTY_DRAFT_FIELDS } from '../cardScan/draftFields';
import type { ScanDraft, ScanDraftState } from '../cardScan/scanDraft';
import type { Database } from './database';
import { isInList } from './isInList';
import { scanDrafts } from './schema/cardScan';

/** Returns the drafts in the order in which they were scanned. */
export function readScanDrafts(database: Database): ScanDraft[] {
  return database.select().from(scanDrafts).orderBy(scanDrafts.id).all();
}

export function readScanDraft(database: Database, draftId: number): ScanDraft | null {
  return database.select().from(scanDrafts).where(eq(scanDrafts.id, draftId)).get() ?? null;
}

export function insertScanDraft(database: Database, imageKey: string): void {
  database
    .insert(scanDrafts)
    .values({ imageKey, state: 'reading', fields: EMPTY_DRAFT_FIELDS })
    .run();
}

/** Does nothing unless the draft is in one of `expectedStates`. */
export function updateScanDraft(
  database: Database,
  draftId: number,
  expectedStates: readonly ScanDraftState[],
  changes: Partial<Pick<ScanDraft, 'state' | 'fields'>>,
): void {
  database
    .update(scanDrafts)
    .set(changes)
    .where(and(eq(scanDrafts.id, draftId), isInList(scanDrafts.state, expectedStates)))
    .run();
}

export function deleteScanDraft(database: Database, draftId: number): void {
  database.delete(scanDrafts).where(eq(scanDrafts.id, draftId)).run();
}
