import type { DraftFields } from './draftFields';

export const MAX_IMAGES_PER_SCAN = 50;

export type ScanDraftState = 'reading' | 'ready' | 'error' | 'saved' | 'discarded';

/** One scanned image and the fields read from it, as the user has edited them so far. */
export interface ScanDraft {
  id: number;
  /** A key of the ImageStore. The image is deleted when the draft is saved or discarded. */
  imageKey: string;
  state: ScanDraftState;
  fields: DraftFields;
}

export function isDraftOpen(draft: ScanDraft): boolean {
  return draft.state !== 'saved' && draft.state !== 'discarded';
}
