import {
  readContactIdsByFingerprintName,
  readFingerprint,
  saveFingerprints,
} from '../database/contactLinkRepository';
import type { Database } from '../database/database';
import { AddressBookError, type AddressBook } from '../platform/addressBook';
import type { Contact, ContactSummary } from './contact';
import { areFingerprintsEqual, createFingerprint, isWeakMatch } from './fingerprint';
import { readExistingContact, writeChangedFields } from './verifiedWrites';

// A stored fingerprint says which person the rows of a contact id belong to.

interface LinkDependencies {
  database: Database;
  addressBook: AddressBook;
}

const DETACHED_ID_PREFIX = 'detached:';

/** The id that holds a person's rows after the address book gave `contactId` to someone else. */
export function createDetachedId(contactId: string): string {
  return `${DETACHED_ID_PREFIX}${Date.now()}:${contactId}`;
}

export function isDetachedFrom(storedId: string, contactId: string): boolean {
  return storedId.startsWith(DETACHED_ID_PREFIX) && storedId.endsWith(`:${contactId}`);
}

/** Whether the rows of `contactId` were stored for someone other than `person`. */
export function belongsToAnotherPerson(
  database: Database,
  contactId: string,
  person: ContactSummary,
): boolean {
  const fingerprint = readFingerprint(database, contactId);
  return fingerprint !== undefined && !isWeakMatch(fingerprint, createFingerprint(person));
}

/** Returns the ids with the name of `contact`, as of the last address book load. */
export function readNamesakeIds(database: Database, contact: ContactSummary): string[] {
  return readContactIdsByFingerprintName(database, createFingerprint(contact).name);
}

export function saveFingerprint(database: Database, contact: ContactSummary): void {
  saveFingerprints(database, new Map([[contact.id, createFingerprint(contact)]]));
}

/** Like `readExistingContact`, but also rejects when a sync has given the id to another person. */
export async function readLinkedContact(
  { database, addressBook }: LinkDependencies,
  contactId: string,
): Promise<Contact> {
  const contact = await readExistingContact(addressBook, contactId);
  if (belongsToAnotherPerson(database, contactId, contact)) {
    throw new AddressBookError('notFound', `Contact id ${contactId} now belongs to another person`);
  }
  return contact;
}

/**
 * Like `writeChangedFields`, for a write that can change the name and the numbers at once, which
 * `relinkContacts` would take for another person. During such a write the stored fingerprint matches
 * both the old and the new contact, so an interruption detaches no rows.
 */
export async function writeLinkedContact(
  { database, addressBook }: LinkDependencies,
  current: Contact,
  target: Contact,
): Promise<void> {
  const [before, after] = [createFingerprint(current), createFingerprint(target)];
  if (!isWeakMatch(before, after)) saveFingerprint(database, { ...current, phones: target.phones });
  await writeChangedFields(addressBook, current, target);
  if (!areFingerprintsEqual(before, after)) {
    saveFingerprint(database, await readExistingContact(addressBook, current.id));
  }
}
