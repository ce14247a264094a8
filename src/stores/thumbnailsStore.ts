import { createStore, type StoreApi } from 'zustand';

import { subscribeToRevision, type StoreDependencies } from './storeDependencies';

export interface ThumbnailsState {
  uriByContactId: ReadonlyMap<string, string>;
  /** Reads a contact's thumbnail, at most once per revision of the contacts. */
  loadThumbnail(contactId: string): Promise<void>;
}

export type ThumbnailsStore = StoreApi<ThumbnailsState>;

export function createThumbnailsStore({ services, contacts }: StoreDependencies): ThumbnailsStore {
  const requestedIds = new Set<string>();
  subscribeToRevision(contacts, () => requestedIds.clear());

  return createStore<ThumbnailsState>((set, get) => ({
    uriByContactId: new Map(),

    async loadThumbnail(contactId) {
      if (requestedIds.has(contactId)) return;
      requestedIds.add(contactId);
      // A row whose photo cannot be read shows initials.
      const uri = await services.addressBook.readThumbnailUri(contactId).catch(() => null);
      if (uri === (get().uriByContactId.get(contactId) ?? null)) return;

      const uriByContactId = new Map(get().uriByContactId);
      if (uri) uriByContactId.set(contactId, uri);
      else uriByContactId.delete(contactId);
      set({ uriByContactId });
    },
  }));
}
