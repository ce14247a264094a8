import { createStore, type StoreApi } from 'zustand';

import type { DuplicateGroup } from '../../services/duplicates/duplicateGroup';
import {
  mergeAllGroups,
  undoMerges,
  type MergeAllSummary,
} from '../../services/duplicates/mergeAllGroups';
import { mergeContacts, type MergeSelection } from '../../services/duplicates/mergeContacts';
import { readMergeDetails, type MergeDetails } from '../../services/duplicates/mergeDetails';
import type { MergeSource } from '../../services/duplicates/mergePlan';
import { readMergeSources } from '../../services/duplicates/mergeSource';
import { undoMerge } from '../../services/duplicates/undoMerge';
import type { StoreDependencies } from '../storeDependencies';
import type { DuplicatesStore } from './duplicatesStore';

export interface MergesState {
  readSources(contactIds: readonly string[]): Promise<MergeSource[]>;
  readDetails(operationId: number): Promise<MergeDetails | null>;
  /** Resolves to the operation id. */
  mergeSelection(selection: MergeSelection): Promise<number>;
  undoMerge(operationId: number): Promise<void>;
  mergeAll(groups: readonly DuplicateGroup[]): Promise<MergeAllSummary>;
  /** Resolves to how many merges were undone. */
  undoAll(operationIds: readonly number[]): Promise<number>;
}

export type MergesStore = StoreApi<MergesState>;

export function createMergesStore(
  { services, database, settings, contacts, jobs }: StoreDependencies,
  duplicates: DuplicatesStore,
): MergesStore {
  const { defaultRegion } = contacts.getState();
  const dependencies = { database, addressBook: services.addressBook, defaultRegion };

  /** Reloads every contact, because even a failed merge or undo can have changed several. */
  function runEditAndReload<Result>(task: () => Promise<Result>): Promise<Result> {
    return jobs.getState().runEdit(async () => {
      try {
        return await task();
      } finally {
        await contacts.getState().reloadContacts();
        await duplicates.getState().refreshGroups();
      }
    });
  }

  /** A contact that changed after the user confirmed may no longer be a duplicate. */
  function isGroupCurrent(group: DuplicateGroup): boolean {
    const { contactsById } = contacts.getState();
    return group.contacts.every((contact) => contactsById.get(contact.id) === contact);
  }

  return createStore<MergesState>(() => ({
    readSources: (contactIds) => readMergeSources(dependencies, contactIds),
    readDetails: (operationId) => readMergeDetails(dependencies, operationId),

    async mergeSelection(selection) {
      const operationId = await runEditAndReload(() => mergeContacts(dependencies, selection));
      void settings.getState().requestRatingIfDue();
      return operationId;
    },

    undoMerge: (operationId) => runEditAndReload(() => undoMerge(dependencies, operationId)),

    async mergeAll(groups) {
      const summary = await jobs
        .getState()
        .runJob('duplicates.mergeAll.progress', (control) =>
          mergeAllGroups(dependencies, groups.filter(isGroupCurrent), control),
        );
      await duplicates.getState().refreshGroups();
      const isClean = summary.failedGroups.length + summary.remainingGroupCount === 0;
      if (isClean && summary.operationIds.length > 0) void settings.getState().requestRatingIfDue();
      return summary;
    },

    undoAll: (operationIds) =>
      jobs
        .getState()
        .runJob('duplicates.mergeAll.undoProgress', (control) =>
          undoMerges(dependencies, operationIds, control),
        ),
  }));
}
