import { AddressBookError } from '../platform/addressBook';
import { editNickname } from '../tagging/editNickname';
import type { TaggingDependencies } from '../tagging/writeNickname';
import type { Contact } from './contact';
import { applyContactEdits } from './contactPatch';
import { createFingerprint, isWeakMatch } from './fingerprint';
import { addContactWithPhoto, PartialSaveError } from './saveContact';
import { readExistingContact, writeChangedFields, writePhoto } from './verifiedWrites';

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
  const { addressBook } = dependencies;
  let contactId = original?.id ?? null;
  /** What the edits are compared with. Null for a new contact, where every value is an edit. */
  let baseline = original;

  async function addContact({ contact, photo }: ContactEdit): Promise<string> {
    try {
      contactId = await addContactWithPhoto(addressBook, contact, photo ?? null);
      return contactId;
    } catch (error) {
      if (error instanceof PartialSaveError) contactId = error.contactId;
      throw error;
    }
  }

  async function updateContact(id: string, { contact, photo }: ContactEdit): Promise<string> {
    const current = await readExistingContact(addressBook, id);
    const previous = baseline ?? current;
    if (!isWeakMatch(createFingerprint(previous), createFingerprint(current))) {
      throw new AddressBookError('notFound', `Contact id ${id} now belongs to another person`);
    }
    await writeChangedFields(addressBook, current, applyContactEdits(previous, contact, current));
    baseline = { ...contact, nickname: previous.nickname };

    try {
      if (contact.nickname !== previous.nickname)
        await editNickname(dependencies, id, contact.nickname);
      baseline = contact;
      if (photo !== undefined) await writePhoto(addressBook, id, photo);
    } catch (error) {
      throw new PartialSaveError(id, error);
    }
    return id;
  }

  return (edit) => (contactId === null ? addContact(edit) : updateContact(contactId, edit));
}
