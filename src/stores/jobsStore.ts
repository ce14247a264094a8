import { createStore, type StoreApi } from 'zustand';

import type { TranslationKey } from '../services/i18n/en';
import type { WakeLock } from '../services/platform/system';
import type { JobControl } from '../services/scheduling/jobControl';
import { createTimeSlicer } from '../services/scheduling/timeSlicer';
import type { ContactsStore } from './contactsStore';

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

/** Serializes the work that changes the address book. Both runners reject with `BusyError`. */
export interface JobsState {
  isBusy: boolean;
  progress: JobProgress | null;
  /** Runs a long task with progress, Cancel and the screen awake, then reloads the contacts. */
  runJob<Result>(
    titleKey: TranslationKey,
    task: (control: JobControl) => Promise<Result>,
  ): Promise<Result>;
  /** Runs a short task, which calls `refreshContact` for each contact that it changes. */
  runEdit<Result>(task: () => Promise<Result>): Promise<Result>;
  cancelJob(): void;
}

export type JobsStore = StoreApi<JobsState>;

export function createJobsStore(wakeLock: WakeLock, contacts: ContactsStore): JobsStore {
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
              releaseWakeLock();
            }
          },
        ),
      runEdit: (task) => runExclusively(null, task),
      cancelJob: () => updateProgress({ isCancelling: true }),
    };
  });
}
