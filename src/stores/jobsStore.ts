import { createStore, type StoreApi } from 'zustand';

import { hasUnsettledWrites, settleWrites } from '../services/contacts/unsettledWrites';
import type { Database } from '../services/database/database';
import type { TranslationKey } from '../services/i18n/en';
import type { Services } from '../services/platform/services';
import type { JobControl } from '../services/scheduling/jobControl';
import { createTimeSlicer } from '../services/scheduling/timeSlicer';
import type { ContactsStore } from './contactsStore';
import { subscribeToRevision } from './storeDependencies';

const PROGRESS_INTERVAL_MS = 100;

export class BusyError extends Error {
  constructor() {
    super('Another job or edit is running');
    this.name = 'BusyError';
  }
}

export interface JobProgress {
  titleKey: TranslationKey;
  completedCount: number;
  totalCount: number;
  isCancelling: boolean;
}

/**
 * Serializes the work that changes the address book, and settles the writes that a kill or an error
 * interrupted. Both runners reject with `BusyError` while another task runs.
 */
export interface JobsState {
  isBusy: boolean;
  progress: JobProgress | null;
  /** Runs a long task with progress, Cancel and the screen awake, then reloads the contacts. */
  runJob<Result>(
    titleKey: TranslationKey,
    task: (control: JobControl) => Promise<Result>,
  ): Promise<Result>;
  /** Runs a short task, which refreshes the contacts that it changes. A rejection reloads all. */
  runEdit<Result>(task: () => Promise<Result>): Promise<Result>;
  cancelJob(): void;
}

export type JobsStore = StoreApi<JobsState>;

export function createJobsStore(
  { addressBook, wakeLock }: Services,
  database: Database,
  contacts: ContactsStore,
): JobsStore {
  let isSettlingDue = true;

  return createStore<JobsState>((set, get) => {
    function updateProgress(changes: Partial<JobProgress>): void {
      set(({ progress }) => ({ progress: progress && { ...progress, ...changes } }));
    }

    function createJobControl(): JobControl {
      const slicer = createTimeSlicer();
      let lastUpdateTime = 0;
      return {
        isCancelled: () => get().progress?.isCancelling ?? false,
        async reportProgress(completedCount, totalCount) {
          if (
            completedCount === totalCount ||
            Date.now() - lastUpdateTime >= PROGRESS_INTERVAL_MS
          ) {
            lastUpdateTime = Date.now();
            updateProgress({ completedCount, totalCount });
          }
          if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
        },
      };
    }

    /** Call it with the lock held. Never rejects: after a failure, the next load tries again. */
    async function settleInterruptedWrites(): Promise<void> {
      try {
        if (hasUnsettledWrites(database)) {
          await settleWrites({ database, addressBook }).finally(contacts.getState().reloadContacts);
        }
        isSettlingDue = false;
      } catch {
        isSettlingDue = true;
      }
    }

    async function runExclusively<Result>(
      progress: JobProgress | null,
      task: () => Promise<Result>,
    ): Promise<Result> {
      if (get().isBusy) throw new BusyError();
      set({ isBusy: true, progress });
      try {
        // A read in progress could relink rows while the task uses them.
        await contacts.getState().waitUntilIdle();
        return await task();
      } finally {
        set({ isBusy: false, progress: null });
      }
    }

    subscribeToRevision(contacts, () => {
      if (!isSettlingDue || get().isBusy) return;
      if (hasUnsettledWrites(database)) void runExclusively(null, settleInterruptedWrites);
      else isSettlingDue = false;
    });

    return {
      isBusy: false,
      progress: null,

      runJob: (titleKey, task) =>
        runExclusively(
          { titleKey, completedCount: 0, totalCount: 0, isCancelling: false },
          async () => {
            const releaseWakeLock = wakeLock.acquire();
            try {
              return await task(createJobControl());
            } finally {
              await contacts.getState().reloadContacts();
              await settleInterruptedWrites();
              releaseWakeLock();
            }
          },
        ),
      runEdit: (task) =>
        runExclusively(null, async () => {
          try {
            return await task();
          } catch (error) {
            // A failed task can have changed any of its contacts.
            await contacts.getState().reloadContacts();
            await settleInterruptedWrites();
            throw error;
          }
        }),
      cancelJob: () => updateProgress({ isCancelling: true }),
    };
  });
}
