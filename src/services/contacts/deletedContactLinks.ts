import { reassignContactIds, saveFingerprints } from '../database/contactLinkRepository';
import type { Database } from '../database/database';
import { insertGroupMembers } from '../database/groupRepository';
import {
  deleteFingerprint,
  readContactIdsByFingerprintName,
  readFingerprint,
  type DeletedContact,
} from '../database/recycleBinRepository';
import type { Contact } from './contact';
import { createFingerprint, isWeakMatch } from './fingerprint';

/**
 * The contact id of a person's groups, quick dials, calls, tag state and backups while the person
 * is in the recycle bin. The address book can give the old id to someone else, but never this one.
 */
export function getPlaceholderContactId(deletedContactId: number): string {
  return `deleted:${deletedContactId}`;
}

/** Returns the ids with the name of `contact`, as of the last address book load. */
export function readNamesakeIds(database: Database, contact: Contact): string[] {
  return readContactIdsByFingerprintName(database, createFingerprint(contact).name);
}

/** Moves the rows of a deleted contact to its placeholder id. Call this inside a transaction. */
export function moveRowsToPlaceholder(database: Database, entry: DeletedContact): void {
  const { snapshot } = entry;
  // After an interruption, `relinkContacts` may have detached the rows from a reused id.
  const detachedId = readNamesakeIds(database, snapshot).find(
    (id) => id.endsWith(`:${snapshot.id}`) && !entry.namesakeIds.includes(id),
  );
  const rowsId = detachedId ?? snapshot.id;
  if (belongsToAnotherPerson(database, rowsId, snapshot)) return;

  // Without a fingerprint, `relinkContacts` cannot move the rows to a similar contact.
  deleteFingerprint(database, rowsId);
  reassignContactIds(database, new Map([[rowsId, getPlaceholderContactId(entry.id)]]));
}

/** Moves the rows of a restored contact to `contactId`. Call this inside a transaction. */
export function moveRowsFromPlaceholder(
  database: Database,
  entry: DeletedContact,
  contactId: string,
): void {
  const newIdByOldId = new Map([[getPlaceholderContactId(entry.id), contactId]]);
  if (belongsToAnotherPerson(database, contactId, entry.snapshot)) {
    newIdByOldId.set(contactId, `detached:${Date.now()}:${contactId}`);
  }
  reassignContactIds(database, newIdByOldId);
  saveFingerprints(database, new Map([[contactId, createFingerprint(entry.snapshot)]]));
  for (const groupId of entry.groupIds) insertGroupMembers(database, groupId, [contactId]);
}

function belongsToAnotherPerson(database: Database, contactId: string, person: Contact): boolean {
  const fingerprint = readFingerprint(database, contactId);
  return fingerprint !== undefined && !isWeakMatch(fingerprint, createFingerprint(person));
}
