import { createStore, type StoreApi } from 'zustand';

import { toContactSummary, type ContactSummary } from '../services/contacts/contact';
import { belongsToAnotherPerson, saveFingerprint } from '../services/contacts/contactLinks';
import { relinkContacts } from '../services/contacts/relinkContacts';
import { reuseUnchangedContacts } from '../services/contacts/reuseUnchangedContacts';
import type { Database } from '../services/database/database';
import { hasErrorCode, type ContactsPermission } from '../services/platform/addressBook';
import type { Services } from '../services/platform/services';
import {
  buildSearchIndex,
  updateSearchIndex,
  type SearchIndex,
} from '../services/search/searchIndex';

const FALLBACK_REGION = 'CN';

export interface ContactsState {
  /** Null until the system has answered. */
  permission: ContactsPermission | null;
  status: 'loading' | 'ready' | 'error';
  defaultRegion: string;
  /** In name order. The array and its items keep their identity while they are unchanged. */
  contacts: readonly ContactSummary[];
  contactsById: ReadonlyMap<string, ContactSummary>;
  index: SearchIndex;
  /** Increases whenever rows that refer to contact ids may have changed. */
  revision: number;

  requestPermission(): Promise<void>;
  /** Reads the permission and the whole address book. Never rejects. */
  reloadContacts(): Promise<void>;
  /** Reads one contact after the app added, edited or deleted it. Never rejects. */
  refreshContact(contactId: string): Promise<void>;
  /** Resolves when no read is in progress. */
  waitUntilIdle(): Promise<void>;
}

export type ContactsStore = StoreApi<ContactsState>;

export function hasContactsAccess(permission: ContactsPermission | null): boolean {
  return permission === 'granted' || permission === 'limited';
}

export function createContactsStore(services: Services, database: Database): ContactsStore {
  const { addressBook, appHost } = services;
  const defaultRegion = appHost.getLocale().regionCode ?? FALLBACK_REGION;
  let queueTail = Promise.resolve();

  return createStore<ContactsState>((set, get) => {
    /** Reads run one at a time, so an older result never replaces a newer one. */
    function enqueueRead(read: () => Promise<void>): Promise<void> {
      queueTail = queueTail.then(read).catch(handleReadError);
      return queueTail;
    }

    function handleReadError(error: unknown): void {
      if (hasErrorCode(error, 'permissionDenied')) set({ permission: 'denied' });
      // Contacts that are already loaded stay usable, and the next change triggers another read.
      else if (get().status !== 'ready') set({ status: 'error' });
    }

    async function publishContacts(contacts: readonly ContactSummary[]): Promise<void> {
      const { contactsById, index, revision } = get();
      const isUnchanged =
        contacts.length === contactsById.size &&
        contacts.every((contact) => contactsById.get(contact.id) === contact);
      const changes = isUnchanged ? {} : await buildContactViews(index, contacts);
      set({ ...changes, status: 'ready', revision: revision + 1 });
    }

    async function readAllContacts(): Promise<void> {
      if (get().status === 'error') set({ status: 'loading' });
      const permission = await addressBook.getPermission();
      set({ permission });
      if (!hasContactsAccess(permission)) return;

      const contacts = await addressBook.listContacts();
      relinkContacts(database, contacts);
      await publishContacts(await reuseUnchangedContacts(contacts, get().contactsById));
    }

    async function readOneContact(contactId: string): Promise<void> {
      if (get().status !== 'ready') return readAllContacts();
      const contact = await addressBook.readContact(contactId);
      const otherContacts = get().contacts.filter(({ id }) => id !== contactId);
      if (!contact) return publishContacts(otherContacts);
      if (belongsToAnotherPerson(database, contactId, contact)) return readAllContacts();

      await publishContacts([...otherContacts, toContactSummary(contact)]);
      saveFingerprint(database, contact);
    }

    return {
      permission: null,
      status: 'loading',
      defaultRegion,
      contacts: [],
      contactsById: new Map(),
      index: buildSearchIndex([], { defaultRegion }),
      revision: 0,

      async requestPermission() {
        await addressBook.requestPermission();
        await enqueueRead(readAllContacts);
      },
      reloadContacts: () => enqueueRead(readAllContacts),
      refreshContact: (contactId) => enqueueRead(() => readOneContact(contactId)),
      waitUntilIdle: () => queueTail,
    };
  });
}

async function buildContactViews(
  previousIndex: SearchIndex,
  contacts: readonly ContactSummary[],
): Promise<Pick<ContactsState, 'index' | 'contacts' | 'contactsById'>> {
  const index = await updateSearchIndex(previousIndex, contacts);
  return {
    index,
    contacts: index.entries.map((entry) => entry.contact),
    contactsById: new Map(contacts.map((contact) => [contact.id, contact])),
  };
}
