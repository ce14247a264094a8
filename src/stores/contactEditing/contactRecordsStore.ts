import { createStore, type StoreApi } from 'zustand';

import type { Contact } from '../../services/contacts/contact';
import { createContactSaver, type ContactSaver } from '../../services/contacts/contactSaver';
import { readTagState } from '../../services/database/tagStateRepository';
import type { StoreDependencies } from '../storeDependencies';

export interface ContactRecord {
  contact: Contact;
  /** The words of the nickname that the app wrote. */
  appliedTags: string[];
}

/** Reads and saves one whole contact, where the contacts store holds only summaries. */
export interface ContactRecordsState {
  /** Resolves to null when no visible contact has this id. */
  readRecord(contactId: string): Promise<ContactRecord | null>;
  /** `original` is null for a new contact. */
  createSaver(original: Contact | null): ContactSaver;
}

export type ContactRecordsStore = StoreApi<ContactRecordsState>;

export function createContactRecordsStore({
  services: { addressBook },
  database,
  contacts,
  jobs,
}: StoreDependencies): ContactRecordsStore {
  return createStore<ContactRecordsState>(() => ({
    async readRecord(contactId) {
      const contact = await addressBook.readContact(contactId);
      if (!contact) return null;
      return { contact, appliedTags: readTagState(database, contactId)?.appliedTags ?? [] };
    },

    createSaver(original) {
      const saveContact = createContactSaver({ database, addressBook }, original);
      const { refreshContact } = contacts.getState();
      return (edit) =>
        jobs.getState().runEdit(async () => {
          const contactId = await saveContact(edit);
          await refreshContact(contactId);
          return contactId;
        });
    },
  }));
}
