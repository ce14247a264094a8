import { createStore, type StoreApi } from 'zustand';

import type { ContactPhone } from '../../services/calls/phoneDirectory';
import { resolveQuickDials, type QuickDial } from '../../services/calls/quickDial';
import {
  deleteQuickDial,
  readQuickDials,
  saveQuickDial,
} from '../../services/database/quickDialRepository';
import { subscribeToRevision, type StoreDependencies } from '../storeDependencies';
import type { GetDirectory } from './createDirectoryGetter';

export interface QuickDialState {
  /** In slot order. Holds only the slots that can be called. */
  targetsBySlot: ReadonlyMap<number, ContactPhone>;
  assignSlot(quickDial: QuickDial): void;
  clearSlot(slot: number): void;
}

export type QuickDialStore = StoreApi<QuickDialState>;

export function createQuickDialStore(
  { database, contacts }: StoreDependencies,
  getDirectory: GetDirectory,
): QuickDialStore {
  return createStore<QuickDialState>((set) => {
    function reloadSlots(): void {
      const { contactsById } = contacts.getState();
      const quickDials = readQuickDials(database);
      set({ targetsBySlot: resolveQuickDials(quickDials, contactsById, getDirectory()) });
    }

    subscribeToRevision(contacts, reloadSlots);

    return {
      targetsBySlot: new Map(),

      assignSlot(quickDial) {
        saveQuickDial(database, quickDial);
        reloadSlots();
      },

      clearSlot(slot) {
        deleteQuickDial(database, slot);
        reloadSlots();
      },
    };
  });
}
