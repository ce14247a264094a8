import type { AddressBook } from '../platform/addressBook';
import type { Contact } from './contact';
import { writeMissingFields, writePhoto } from './verifiedWrites';

/** The contact exists, but a later step of its save failed. A retry must not add it again. */
export class PartialSaveError extends Error {
  readonly contactId: string;

  constructor(contactId: string, cause: unknown) {
    super(`Contact ${contactId} was only partly saved`, { cause });
    this.name = 'PartialSaveError';
    this.contactId = contactId;
  }
}

/** Resolves to the new contact id. Rejects with `PartialSaveError` once the contact exists. */
export async function addContactWithPhoto(
  addressBook: AddressBook,
  contact: Contact,
  photo: Uint8Array | null,
): Promise<string> {
  const contactId = await addressBook.addContact(contact);
  try {
    await writeMissingFields(addressBook, contactId, contact);
    if (photo) await writePhoto(addressBook, contactId, photo);
  } catch (error) {
    throw new PartialSaveError(contactId, error);
  }
  return contactId;
}
