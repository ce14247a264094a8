import { createStore, type StoreApi } from 'zustand';

import {
  deleteDismissals,
  insertDismissal,
  readDismissalIds,
} from '../../services/database/dismissalRepository';
import { applyDismissals } from '../../services/duplicates/dismissals';
import { getContactIds, type DuplicateGroup } from '../../services/duplicates/duplicateGroup';
import { findDuplicateGroups } from '../../services/duplicates/findDuplicateGroups';
import type { ContactsState } from '../contactsStore';
import { subscribeToRevision, type StoreDependencies } from '../storeDependencies';

export interface DuplicatesState {
  status: 'loading' | 'ready' | 'error';
  /** The groups that the user has not dismissed. */
  groups: readonly DuplicateGroup[];
  /** One id for each group that "Not the same" hides. */
  appliedDismissalIds: readonly number[];

  /** Resolves once `groups` reflects the current contacts. Never rejects. */
  refreshGroups(): Promise<void>;
  /** Returns the dismissal id, for `removeDismissals`. */
  dismissGroup(group: DuplicateGroup): number;
  removeDismissals(dismissalIds: readonly number[]): void;
}

export type DuplicatesStore = StoreApi<DuplicatesState>;

export function createDuplicatesStore({ database, contacts }: StoreDependencies): DuplicatesStore {
  let searchedContacts: ContactsState['contactsById'] | null = null;
  let foundGroups: DuplicateGroup[] = [];
  let queueTail = Promise.resolve();

  return createStore<DuplicatesState>((set) => {
    function publishGroups(): void {
      const result = applyDismissals(foundGroups, readDismissalIds(database));
      const { openGroups: groups, appliedDismissalIds } = result;
      set({ status: 'ready', groups, appliedDismissalIds });
    }

    async function searchChangedContacts(): Promise<void> {
      // The contacts can change again between two time slices of the search.
      while (searchedContacts !== contacts.getState().contactsById) {
        const { contactsById, defaultRegion } = contacts.getState();
        foundGroups = await findDuplicateGroups([...contactsById.values()], { defaultRegion });
        searchedContacts = contactsById;
      }
      publishGroups();
    }

    function refreshGroups(): Promise<void> {
      queueTail = queueTail.then(searchChangedContacts).catch(() => set({ status: 'error' }));
      return queueTail;
    }

    subscribeToRevision(contacts, () => void refreshGroups());

    return {
      status: 'loading',
      groups: [],
      appliedDismissalIds: [],

      refreshGroups,
      dismissGroup(group) {
        const dismissalId = insertDismissal(database, getContactIds(group));
        publishGroups();
        return dismissalId;
      },
      removeDismissals(dismissalIds) {
        deleteDismissals(database, dismissalIds);
        publishGroups();
      },
    };
  });
}
