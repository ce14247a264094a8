import { Contact as NativeContact, ContactField } from 'expo-contacts';

import { readThumbnailDataUri } from './contactPhotos';
import { toBirthday, toCreateRecord, toNativeDate } from './contactRecords';
import type { ContactsBackend } from './contactsBackend';

export function createIosBackend({ supportsNotes }: { supportsNotes: boolean }): ContactsBackend {
  /** Lets the read-back after a delete skip the listing in `isMissing`. */
  const deletedIds = new Set<string>();

  return {
    supportsNotes,
    prefersNicknames: true,
    nicknameField: ContactField.NICKNAME,

    getNickname: (details) => details.nickname || null,

    async setNickname(contact, nickname) {
      await contact.setNickname(nickname);
    },

    // iOS unifies the notes of linked cards itself.
    readLinkedNote: async () => '',
    clearLinkedNote: async () => undefined,

    readBirthday: async (contact) => toBirthday(await contact.getBirthday()),

    async setBirthday(contact, birthday) {
      await contact.setBirthday(birthday && toNativeDate(birthday));
    },

    // The iOS thumbnail is the user's crop, and is large enough for every avatar.
    readImageUri: readThumbnailDataUri,

    async addContact(contact) {
      const record = toCreateRecord(contact);
      if (contact.nickname) record.nickname = contact.nickname;
      const createdContact = await NativeContact.create(record);
      try {
        // `create` accepts a birthday and drops it.
        if (contact.birthday) await createdContact.setBirthday(toNativeDate(contact.birthday));
      } catch (error) {
        // The caller gets no id, so a retry would otherwise add the contact twice.
        await createdContact.delete();
        throw error;
      }
      return createdContact.id;
    },

    async deleteContact(contact) {
      await contact.delete();
      deletedIds.add(contact.id);
    },

    // Every failed fetch by id is reported as "not found". A listing reports its own failures.
    async isMissing(contactId) {
      if (deletedIds.has(contactId)) return true;
      const contacts = await NativeContact.getAll();
      return !contacts.some((contact) => contact.id === contactId);
    },
  };
}
