import { createStore, type StoreApi } from 'zustand';

import type { Contact } from '../../services/contacts/contact';
import { moveToRecycleBin, restoreDeletedContact } from '../../services/contacts/recycleBin';
import {
  moveContactsToRecycleBin,
  restoreDeletedContacts,
  type RecycleBinJobResult,
} from '../../services/contacts/recycleBinJobs';
import {
  deleteForever,
  getDaysLeft,
  purgeExpiredContacts,
} from '../../services/contacts/recycleBinRetention';
import {
  countDeletedContacts,
  readDeletedContacts,
} from '../../services/database/recycleBinRepository';
import { subscribeToRevision, type StoreDependencies } from '../storeDependencies';

export interface RecycleBinEntry {
  id: number;
  contact: Contact;
  daysLeft: number;
}

export interface RecycleBinState {
  deletedCount: number;
  /** Newest first. Null until `loadEntries` is called, because it reads every snapshot. */
  entries: readonly RecycleBinEntry[] | null;
  hasLoadFailed: boolean;
  loadEntries(): void;
  /** A single contact rejects with its cause; several run as a job and count their failures. */
  deleteContacts(contactIds: readonly string[]): Promise<RecycleBinJobResult<number>>;
  /** A single entry rejects with its cause; several run as a job and count their failures. */
  restoreEntries(entryIds: readonly number[]): Promise<RecycleBinJobResult<string>>;
  deleteEntriesForever(entryIds: readonly number[]): Promise<void>;
}

export type RecycleBinStore = StoreApi<RecycleBinState>;

export function createRecycleBinStore({
  services,
  database,
  contacts,
  jobs,
}: StoreDependencies): RecycleBinStore {
  const dependencies = { database, addressBook: services.addressBook };
  const { refreshContact, reloadContacts } = contacts.getState();
  const { runEdit, runJob } = jobs.getState();

  return createStore<RecycleBinState>((set, get) => {
    /** It waits for a running task, which may be restoring an entry that has just expired. */
    function purgeAndCountEntries(): void {
      if (contacts.getState().status !== 'ready' || jobs.getState().isBusy) return;
      try {
        purgeExpiredContacts(database, Date.now());
      } catch {
        // Full storage must not hide the recycle bin, and the next call purges again.
      }
      set({ deletedCount: countDeletedContacts(database) });
    }

    subscribeToRevision(contacts, purgeAndCountEntries);
    jobs.subscribe(purgeAndCountEntries);

    return {
      deletedCount: 0,
      entries: null,
      hasLoadFailed: false,

      loadEntries() {
        try {
          const entries = readDeletedContacts(database).map(({ id, snapshot, deletedAt }) => ({
            id,
            contact: snapshot,
            daysLeft: getDaysLeft(deletedAt, Date.now()),
          }));
          set({ entries, hasLoadFailed: false });
        } catch {
          set({ hasLoadFailed: true });
        }
      },

      deleteContacts(contactIds) {
        const [contactId] = contactIds;
        if (contactId === undefined || contactIds.length > 1) {
          return runJob('recycleBin.deleting', (control) =>
            moveContactsToRecycleBin(dependencies, contactIds, control),
          );
        }
        return runEdit(async () => {
          const entryId = await moveToRecycleBin(dependencies, contactId);
          await refreshContact(contactId);
          return { ids: [entryId], failedCount: 0 };
        });
      },

      restoreEntries(entryIds) {
        const [entryId] = entryIds;
        if (entryId === undefined || entryIds.length > 1) {
          return runJob('recycleBin.restoring', (control) =>
            restoreDeletedContacts(dependencies, entryIds, control),
          );
        }
        return runEdit(async () => {
          const contactId = await restoreDeletedContact(dependencies, entryId);
          await refreshContact(contactId);
          return { ids: [contactId], failedCount: 0 };
        });
      },

      deleteEntriesForever: (entryIds) =>
        runEdit(async () => {
          deleteForever(database, entryIds);
          get().loadEntries();
          // The other stores hold the deleted rows until the next revision.
          void reloadContacts();
        }),
    };
  });
}
