import { createStore, type StoreApi } from 'zustand';

import type { DraftFields } from '../../services/cardScan/draftFields';
import {
  addDraft,
  closeDraft,
  editDraft,
  purgeClosedDrafts,
  recognizeDraft,
  requeueDraft,
} from '../../services/cardScan/draftLifecycle';
import { ExistingContactIndex } from '../../services/cardScan/ExistingContactIndex';
import {
  saveDraft,
  saveDrafts,
  type SaveCounts,
  type SaveResult,
} from '../../services/cardScan/saveDrafts';
import {
  isDraftOpen,
  MAX_IMAGES_PER_SCAN,
  type ScanDraft,
} from '../../services/cardScan/scanDraft';
import { readScanDrafts } from '../../services/database/scanDraftRepository';
import type { StoreDependencies } from '../storeDependencies';

export type AddImagesResult = { outcome: 'overLimit' } | { outcome: 'added'; failedCount: number };

export interface CardScanState {
  /** In scan order. Saved and discarded drafts stay until `purgeClosedDrafts` or the next launch. */
  drafts: readonly ScanDraft[];
  unsavedCount: number;

  /** Adds a `reading` draft for each image. Call `recognizeDrafts` afterwards. */
  addImages(temporaryUris: readonly string[]): Promise<AddImagesResult>;
  /** Reads the `reading` drafts one at a time, and resolves when none is left. */
  recognizeDrafts(): Promise<void>;
  retryDraft(draftId: number): Promise<void>;
  editDraft(draftId: number, fields: DraftFields): void;
  /** Pass `add` only after the user has seen that the person exists. */
  saveDraft(draftId: number, onDuplicate: 'skip' | 'add'): Promise<SaveResult>;
  /** Saves every `ready` draft whose person does not exist yet. */
  saveReadyDrafts(): Promise<SaveCounts>;
  discardDrafts(drafts: readonly ScanDraft[]): Promise<void>;
  purgeClosedDrafts(): Promise<void>;
}

export type CardScanStore = StoreApi<CardScanState>;

export function createCardScanStore({
  services,
  database,
  contacts,
  jobs,
}: StoreDependencies): CardScanStore {
  const { addressBook, imageStore, textReader } = services;
  const dependencies = { database, addressBook, imageStore, textReader };
  let recognitionQueue = Promise.resolve();

  function readDraftState(): Pick<CardScanState, 'drafts' | 'unsavedCount'> {
    const drafts = readScanDrafts(database);
    return { drafts, unsavedCount: drafts.filter(isDraftOpen).length };
  }

  function indexContacts(onDuplicate: 'skip' | 'add'): ExistingContactIndex {
    const state = contacts.getState();
    return new ExistingContactIndex(
      onDuplicate === 'skip' ? state.contacts : [],
      state.defaultRegion,
    );
  }

  const store = createStore<CardScanState>((set, get) => {
    function reloadDrafts(): void {
      set(readDraftState());
    }

    async function recognizeRemainingDrafts(): Promise<void> {
      const draft = get().drafts.find(({ state }) => state === 'reading');
      if (!draft) return;
      await recognizeDraft(dependencies, draft);
      reloadDrafts();
      await recognizeRemainingDrafts();
    }

    return {
      ...readDraftState(),

      async addImages(temporaryUris) {
        if (temporaryUris.length > MAX_IMAGES_PER_SCAN) return { outcome: 'overLimit' };
        let failedCount = 0;
        for (const temporaryUri of temporaryUris) {
          await addDraft(dependencies, temporaryUri).catch(() => (failedCount += 1));
          reloadDrafts();
        }
        return { outcome: 'added', failedCount };
      },

      recognizeDrafts() {
        // The caller of a failed run receives its error, and the next run starts regardless.
        recognitionQueue = recognitionQueue.then(
          recognizeRemainingDrafts,
          recognizeRemainingDrafts,
        );
        return recognitionQueue;
      },

      retryDraft(draftId) {
        requeueDraft(database, draftId);
        reloadDrafts();
        return get().recognizeDrafts();
      },

      editDraft(draftId, fields) {
        editDraft(database, draftId, fields);
        reloadDrafts();
      },

      saveDraft: (draftId, onDuplicate) =>
        jobs.getState().runEdit(async () => {
          try {
            const existingContacts = indexContacts(onDuplicate);
            const result = await saveDraft({ ...dependencies, existingContacts }, draftId);
            reloadDrafts();
            if (result.outcome === 'saved')
              await contacts.getState().refreshContact(result.contactId);
            return result;
          } catch (error) {
            // The contact may exist nevertheless, and a retry must find it.
            await contacts.getState().reloadContacts();
            throw error;
          }
        }),

      saveReadyDrafts: () =>
        jobs.getState().runJob('cardScan.saving', async (jobControl) => {
          const draftIds = get()
            .drafts.filter(({ state }) => state === 'ready')
            .map(({ id }) => id);
          const existingContacts = indexContacts('skip');
          const counts = await saveDrafts(
            { ...dependencies, existingContacts },
            draftIds,
            jobControl,
          );
          reloadDrafts();
          return counts;
        }),

      async discardDrafts(drafts) {
        await Promise.all(drafts.map((draft) => closeDraft(dependencies, draft, 'discarded')));
        reloadDrafts();
      },

      async purgeClosedDrafts() {
        if (get().drafts.every(isDraftOpen)) return;
        await purgeClosedDrafts(dependencies);
        reloadDrafts();
      },
    };
  });

  // Finishes the deletions that the last session left. After a failure, the next launch retries.
  store
    .getState()
    .purgeClosedDrafts()
    .catch(() => undefined);
  return store;
}
