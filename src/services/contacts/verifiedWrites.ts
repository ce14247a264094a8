import { AddressBookError, type AddressBook } from '../platform/addressBook';
import type { Contact } from './contact';
import { createContactPatch, isPatchEmpty } from './contactPatch';
import { createMissingFieldsPatch } from './missingFields';

// An address book write can resolve and change nothing, so each write here is read back.

export async function readExistingContact(
  addressBook: AddressBook,
  contactId: string,
): Promise<Contact> {
  const contact = await addressBook.readContact(contactId);
  if (!contact) throw new AddressBookError('notFound', `No visible contact has id ${contactId}`);
  return contact;
}

/** Patches the fields in which `target` differs from `current`, the contact as just read. */
export async function writeChangedFields(
  addressBook: AddressBook,
  current: Contact,
  target: Contact,
): Promise<void> {
  const patch = createContactPatch(current, omitUnsupportedNote(addressBook, target));
  if (isPatchEmpty(patch)) return;
  await addressBook.patchContact(current.id, patch);

  // The address book may normalize a value, so the test is that each patched field has changed.
  const saved = await readExistingContact(addressBook, current.id);
  const appliedPatch = createContactPatch(current, saved);
  const ignoredFields = Object.keys(patch).filter((field) => !(field in appliedPatch));
  if (ignoredFields.length > 0) {
    const message = `Contact ${current.id} ignored the write of ${ignoredFields.join(', ')}`;
    throw new AddressBookError('writeRefused', message);
  }
}

/** Adds to a newly created contact the fields of `expected` that the address book dropped. */
export async function writeMissingFields(
  addressBook: AddressBook,
  contactId: string,
  expected: Contact,
): Promise<void> {
  const current = await readExistingContact(addressBook, contactId);
  const patch = createMissingFieldsPatch(expected, current);
  await writeChangedFields(addressBook, current, { ...current, ...patch });
}

export async function writePhoto(
  addressBook: AddressBook,
  contactId: string,
  photo: Uint8Array | null,
): Promise<void> {
  const previousPhoto = await addressBook.readPhoto(contactId);
  if (arePhotosEqual(previousPhoto, photo)) return;
  await addressBook.setPhoto(contactId, photo);

  // The address book may re-encode the image, so the test is that the bytes have changed.
  if (arePhotosEqual(previousPhoto, await addressBook.readPhoto(contactId))) {
    throw new AddressBookError('writeRefused', `Contact ${contactId} ignored the photo write`);
  }
}

function arePhotosEqual(left: Uint8Array | null, right: Uint8Array | null): boolean {
  if (!left || !right) return left === right;
  return left.length === right.length && left.every((byte, index) => byte === right[index]);
}

function omitUnsupportedNote(addressBook: AddressBook, contact: Contact): Contact {
  return addressBook.supportsNotes ? contact : { ...contact, note: '' };
}
