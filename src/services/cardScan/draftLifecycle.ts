import type { Database } from '../database/database';
import {
  deleteScanDraft,
  insertScanDraft,
  readScanDrafts,
  updateScanDraft,
} from '../database/scanDraftRepository';
import type { ImageStore } from '../platform/images';
import type { TextReader } from '../platform/textReader';
import { EMPTY_DRAFT_FIELDS, getFilledTexts, toDraftFields, type DraftFields } from './draftFields';
import { extractCardFields } from './extractCardFields';
import { isDraftOpen, type ScanDraft } from './scanDraft';

export interface DraftDependencies {
  database: Database;
  imageStore: ImageStore;
}

type ReadDependencies = DraftDependencies & { textReader: TextReader };

/** Stores the image at `temporaryUri` and adds a draft for it in the state `reading`. */
export async function addDraft(
  { database, imageStore }: DraftDependencies,
  temporaryUri: string,
): Promise<void> {
  const imageKey = await imageStore.saveImage(temporaryUri);
  try {
    insertScanDraft(database, imageKey);
  } catch (error) {
    await imageStore.deleteImage(imageKey);
    throw error;
  }
}

async function recognizeFields(
  { imageStore, textReader }: ReadDependencies,
  imageKey: string,
): Promise<DraftFields> {
  const imageUri = await imageStore.getImageUri(imageKey);
  const lines = imageUri === null ? [] : await textReader.readLines(imageUri);
  return toDraftFields(extractCardFields(lines));
}

/** Leaves the draft `ready`, or `error` when its image is unreadable or yields no field. */
export async function recognizeDraft(
  dependencies: ReadDependencies,
  draft: ScanDraft,
): Promise<void> {
  const fields = await recognizeFields(dependencies, draft.imageKey).catch(
    () => EMPTY_DRAFT_FIELDS,
  );
  const state = getFilledTexts(fields).length === 0 ? 'error' : 'ready';
  // The user may have discarded the draft meanwhile.
  updateScanDraft(dependencies.database, draft.id, ['reading'], { state, fields });
}

export function requeueDraft(database: Database, draftId: number): void {
  updateScanDraft(database, draftId, ['error'], { state: 'reading' });
}

/** Typing into an `error` draft makes it `ready`. */
export function editDraft(database: Database, draftId: number, fields: DraftFields): void {
  const changes =
    getFilledTexts(fields).length === 0 ? { fields } : { fields, state: 'ready' as const };
  updateScanDraft(database, draftId, ['ready', 'error'], changes);
}

export async function closeDraft(
  { database, imageStore }: DraftDependencies,
  draft: ScanDraft,
  state: 'saved' | 'discarded',
): Promise<void> {
  updateScanDraft(database, draft.id, ['reading', 'ready', 'error'], { state });
  // The draft is closed either way, and `purgeClosedDrafts` retries the deletion.
  await imageStore.deleteImage(draft.imageKey).catch(() => undefined);
}

/** Deletes saved and discarded drafts. A row stays for as long as its image cannot be deleted. */
export async function purgeClosedDrafts({
  database,
  imageStore,
}: DraftDependencies): Promise<void> {
  const closedDrafts = readScanDrafts(database).filter((draft) => !isDraftOpen(draft));
  await Promise.allSettled(
    closedDrafts.map(async (draft) => {
      await imageStore.deleteImage(draft.imageKey);
      deleteScanDraft(database, draft.id);
    }),
  );
}
