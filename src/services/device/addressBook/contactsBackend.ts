import type { Contact as NativeContact, ContactDetails, ContactField } from 'expo-contacts';

import type { Birthday, Contact } from '../../contacts/contact';

/** The part of the address book in which iOS and Android differ. Methods reject with native errors. */
export interface ContactsBackend {
  readonly supportsNotes: boolean;
  readonly prefersNicknames: boolean;
  /** The field that holds the nickname. */
  readonly nicknameField: ContactField;

  getNickname(details: Partial<ContactDetails>): string | null;
  setNickname(contact: NativeContact, nickname: string | null): Promise<void>;
  /** The note of a linked entry, for a contact whose `getDetails` reports none. */
  readLinkedNote(contact: NativeContact): Promise<string>;
  /** Clears the displayed note where `patch` does not reach it. Call it before the patch. */
  clearLinkedNote(contact: NativeContact): Promise<void>;
  readBirthday(contact: NativeContact): Promise<Birthday | null>;
  setBirthday(contact: NativeContact, birthday: Birthday | null): Promise<void>;
  /** The URI changes whenever the photo does, so that no image cache shows an old one. */
  readImageUri(contact: NativeContact): Promise<string | null>;
  addContact(contact: Contact): Promise<string>;
  deleteContact(contact: NativeContact): Promise<void>;
  /** Tells whether `error`, from a call on `contactId`, means that the contact does not exist. */
  isMissing(contactId: string, error: unknown): Promise<boolean>;
}
