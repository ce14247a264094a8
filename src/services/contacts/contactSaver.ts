import { AddressBookError } from '../platform/addressBook';
import { editNickname } from '../tagging/editNickname';
import type { TaggingDependencies } from '../tagging/writeNickname';
import type { Contact } from './contact';
import { readNamesakeIds, writeLinkedContact } from './contactLinks';
import { applyContactEdits } from './contactPatch';
import { createFingerprint, isSamePerson, isStrongMatch } from './fingerprint';
import { relinkContacts } from './relinkContacts';
import { addContactWithPhoto, PartialSaveError } from './saveContact';
import { readExistingContact, writePhoto } from './verifiedWrites';

export interface ContactEdit {
  contact: Contact;
  /** The new photo, or null to remove it. Omitted when the photo was not touched. */
  photo?: Uint8Array | null;
}

/** Resolves to the contact id. After a rejection it can be called again, with further changes. */
export type ContactSaver = (edit: ContactEdit) => Promise<string>;

/**
 * Creates the save function of one editing session. It remembers which steps have succeeded, so a
 * retry adds no contact or row twice. `original` is null for a new contact.
 */
export function createContactSaver(
  dependencies: TaggingDependencies,
  original: Contact | null,
): ContactSaver {
  const { database, addressBook } = dependencies;
  let contactId = original?.id ?? null;
  /** What the edits are compared with. Null for a new contact, where every value is an edit. */
  let baseline = original;
  /** These existed beside the edited contact, so none of them is that contact under a new id. */
  const namesakeIds = original ? readNamesakeIds(database, original) : [];

  async function addContact({ contact, photo }: ContactEdit): Promise<string> {
    try {
      contactId = await addContactWithPhoto(addressBook, contact, photo ?? null);
      return contactId;
    } catch (error) {
      if (error instanceof PartialSaveError) contactId = error.contactId;
      throw error;
    }
  }

  /** Follows the person when a sync has changed the contact id since the editor opened. */
  async function readEditedContact(knownId: string): Promise<Contact> {
    const contact = await addressBook.readContact(knownId);
    if (contact && (!baseline || isSamePerson(baseline, contact))) return contact;

    const contacts = await addressBook.listContacts();
    relinkContacts(database, contacts);
    const fingerprint = baseline && createFingerprint(baseline);
    const [match, ...otherMatches] = contacts.filter(
      (candidate) =>
        fingerprint !== null &&
        !namesakeIds.includes(candidate.id) &&
        isStrongMatch(fingerprint, createFingerprint(candidate)),
    );
    if (!match || otherMatches.length > 0) {
      throw new AddressBookError('notFound', `The contact that had id ${knownId} is not visible`);
    }
    contactId = match.id;
    return readExistingContact(addressBook, match.id);
  }

  async function updateContact(knownId: string, { contact, photo }: ContactEdit): Promise<string> {
    const current = await readEditedContact(knownId);
    const { id } = current;
    const previous = baseline ?? current;
    await writeLinkedContact(dependencies, current, applyContactEdits(previous, contact, current));
    baseline = { ...contact, nickname: previous.nickname };

    try {
      if (contact.nickname !== previous.nickname) {
        await editNickname(dependencies, id, contact.nickname);
      }
      baseline = contact;
      if (photo !== undefined) await writePhoto(addressBook, id, photo);
    } catch (error) {
      throw new PartialSaveError(id, error);
    }
    return id;
  }

  return (edit) => (contactId === null ? addContact(edit) : updateContact(contactId, edit));
}
