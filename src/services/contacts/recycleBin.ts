import type { Database } from '../database/database';
import { readGroupIdsOfContact } from '../database/groupRepository';
import {
  insertDeletedContact,
  readDeletedContact,
  readDeletedContactPhoto,
  readUnconfirmedEntries,
  removeDeletedContacts,
  updateDeletedContact,
  type DeletedContact,
} from '../database/recycleBinRepository';
import { AddressBookError, isContactError, type AddressBook } from '../platform/addressBook';
import { readLinkedContact, readNamesakeIds } from './contactLinks';
import { isPatchEmpty } from './contactPatch';
import { moveRowsFromPlaceholder, moveRowsToPlaceholder } from './deletedContactLinks';
import { createFingerprint, isStrongMatch } from './fingerprint';
import { createMissingFieldsPatch, haveSameContent } from './missingFields';
import { readExistingContact, writeMissingFields, writePhoto } from './verifiedWrites';

// The address book and SQLite cannot share a transaction. So each operation commits its intent
// (`deleting` or `restoring`), writes to the address book, reads back, and commits the result.

export interface RecycleBinDependencies {
  database: Database;
  addressBook: AddressBook;
}

/**
 * Deletes a contact after committing its snapshot, and resolves to the DeletedContact id. The
 * person's rows move to `getPlaceholderContactId(id)` until the contact is restored.
 */
export async function moveToRecycleBin(
  dependencies: RecycleBinDependencies,
  contactId: string,
): Promise<number> {
  const { database, addressBook } = dependencies;
  // An earlier attempt that was never confirmed would otherwise become a second entry.
  for (const earlierEntry of readUnconfirmedEntries(database)) {
    const isEarlierAttempt =
      earlierEntry.state === 'deleting' && earlierEntry.snapshot.id === contactId;
    if (isEarlierAttempt) await reconcileDelete(dependencies, earlierEntry);
  }

  const contact = await readLinkedContact(dependencies, contactId);
  const photo = await addressBook.readPhoto(contactId);
  const entry = insertDeletedContact(
    database,
    {
      state: 'deleting',
      snapshot: { ...contact, imageUri: null },
      groupIds: readGroupIdsOfContact(database, contactId),
      namesakeIds: readNamesakeIds(database, contact).filter((id) => id !== contactId),
      deletedAt: Date.now(),
    },
    photo,
  );

  try {
    await addressBook.deleteContact(contactId);
  } catch (error) {
    if (await reconcileDelete(dependencies, entry)) return entry.id;
    throw error;
  }
  if ((await addressBook.readContact(contactId)) === null) commitDelete(database, entry);
  else if (!(await reconcileDelete(dependencies, entry))) {
    throw new AddressBookError('writeRefused', `Contact ${contactId} ignored the delete`);
  }
  return entry.id;
}

/**
 * Adds the contact to the address book again, relinks its rows, and resolves to its new id. After
 * a rejection the entry stays in the recycle bin, and a retry does not add the contact twice.
 */
export async function restoreDeletedContact(
  dependencies: RecycleBinDependencies,
  deletedContactId: number,
): Promise<string> {
  const { database, addressBook } = dependencies;
  const entry = readDeletedContact(database, deletedContactId);
  if (!entry) throw new Error(`No DeletedContact has id ${deletedContactId}`);

  let contactId = entry.state === 'deleted' ? null : await findSnapshotCopy(addressBook, entry);
  if (contactId === null) {
    const namesakeIds = readNamesakeIds(database, entry.snapshot);
    updateDeletedContact(database, entry.id, { state: 'restoring', namesakeIds });
    contactId = await addressBook.addContact(entry.snapshot);
    updateDeletedContact(database, entry.id, { restoredContactId: contactId });
  }
  await completeRestore(dependencies, entry, contactId);
  return contactId;
}

/**
 * Settles the deletes and restores that were interrupted. It must not run during another recycle
 * bin operation. An entry that cannot be settled is kept for the next call.
 */
export async function reconcileRecycleBin(dependencies: RecycleBinDependencies): Promise<void> {
  for (const entry of readUnconfirmedEntries(dependencies.database)) {
    const reconcileEntry = entry.state === 'deleting' ? reconcileDelete : reconcileRestore;
    try {
      await reconcileEntry(dependencies, entry);
    } catch (error) {
      if (!isContactError(error)) throw error;
    }
  }
}

/**
 * Resolves to whether the contact was deleted. A partial delete counts, as when only a read-only
 * linked account's part remains, because the snapshot is then the only copy of the rest.
 */
async function reconcileDelete(
  dependencies: RecycleBinDependencies,
  entry: DeletedContact,
): Promise<boolean> {
  const { database, addressBook } = dependencies;
  const contactId = await findSnapshotCopy(addressBook, entry);
  const isDeleted = contactId === null || (await hasLostData(dependencies, entry, contactId));
  if (isDeleted) commitDelete(database, entry);
  else removeDeletedContacts(database, [entry.id]);
  return isDeleted;
}

async function hasLostData(
  { database, addressBook }: RecycleBinDependencies,
  { id, snapshot }: DeletedContact,
  contactId: string,
): Promise<boolean> {
  const contact = await readExistingContact(addressBook, contactId);
  return (
    !isPatchEmpty(createMissingFieldsPatch(snapshot, contact)) ||
    (snapshot.nickname !== null && contact.nickname === null) ||
    (readDeletedContactPhoto(database, id) !== null && !(await addressBook.readPhoto(contactId)))
  );
}

async function reconcileRestore(
  dependencies: RecycleBinDependencies,
  entry: DeletedContact,
): Promise<void> {
  const contactId = await findSnapshotCopy(dependencies.addressBook, entry);
  if (contactId !== null) return completeRestore(dependencies, entry, contactId);
  const values = { state: 'deleted', restoredContactId: null } as const;
  updateDeletedContact(dependencies.database, entry.id, values);
}

function commitDelete(database: Database, entry: DeletedContact): void {
  database.transaction((transaction) => {
    moveRowsToPlaceholder(transaction, entry);
    updateDeletedContact(transaction, entry.id, { state: 'deleted' });
  });
}

async function completeRestore(
  { database, addressBook }: RecycleBinDependencies,
  entry: DeletedContact,
  contactId: string,
): Promise<void> {
  await writeMissingFields(addressBook, contactId, entry.snapshot);
  const photo = readDeletedContactPhoto(database, entry.id);
  if (photo && !(await addressBook.readPhoto(contactId))) {
    await writePhoto(addressBook, contactId, photo);
  }
  database.transaction((transaction) => {
    moveRowsFromPlaceholder(transaction, entry, contactId);
    removeDeletedContacts(transaction, [entry.id]);
  });
}

/** Finds the contact that an unconfirmed delete has left, or an unconfirmed restore has added. */
async function findSnapshotCopy(
  addressBook: AddressBook,
  { state, snapshot, restoredContactId, namesakeIds }: DeletedContact,
): Promise<string | null> {
  const expectedId = state === 'deleting' ? snapshot.id : restoredContactId;
  const contact = expectedId === null ? null : await addressBook.readContact(expectedId);
  if (contact && isStrongMatch(createFingerprint(contact), createFingerprint(snapshot))) {
    return contact.id;
  }

  // The id was never recorded or has changed. Only identical content justifies dropping a snapshot.
  const copy = (await addressBook.listContacts()).find(
    (candidate) => !namesakeIds.includes(candidate.id) && haveSameContent(candidate, snapshot),
  );
  return copy?.id ?? null;
}
