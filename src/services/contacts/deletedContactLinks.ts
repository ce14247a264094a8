import { deleteFingerprint, reassignContactId } from '../database/contactLinkRepository';
import type { Database } from '../database/database';
import { insertGroupMembers } from '../database/groupRepository';
import type { DeletedContact } from '../database/recycleBinRepository';
import {
  belongsToAnotherPerson,
  createDetachedId,
  isDetachedFrom,
  readNamesakeIds,
  saveFingerprint,
} from './contactLinks';

const PLACEHOLDER_ID_PREFIX = 'deleted:';

/**
 * The contact id of a person's groups, quick dials, calls, tag state and backups while the person
 * is in the recycle bin. The address book can give the old id to someone else, but never this one.
 */
export function getPlaceholderContactId(deletedContactId: number): string {
  return `${PLACEHOLDER_ID_PREFIX}${deletedContactId}`;
}

/** The inverse of `getPlaceholderContactId`. Returns null for any other id. */
export function parsePlaceholderContactId(contactId: string): number | null {
  if (!contactId.startsWith(PLACEHOLDER_ID_PREFIX)) return null;
  return Number(contactId.slice(PLACEHOLDER_ID_PREFIX.length));
}

/** Moves the rows of a deleted contact to its placeholder id. Call this inside a transaction. */
export function moveRowsToPlaceholder(database: Database, entry: DeletedContact): void {
  const { snapshot } = entry;
  // After an interruption, `relinkContacts` may have detached the rows from a reused id.
  const detachedId = readNamesakeIds(database, snapshot).find(
    (id) => isDetachedFrom(id, snapshot.id) && !entry.namesakeIds.includes(id),
  );
  const storedId = detachedId ?? snapshot.id;
  if (belongsToAnotherPerson(database, storedId, snapshot)) return;

  // Without a fingerprint, `relinkContacts` cannot move the rows to a similar contact.
  deleteFingerprint(database, storedId);
  reassignContactId(database, storedId, getPlaceholderContactId(entry.id));
}

/** Moves the rows of a restored contact to `contactId`. Call this inside a transaction. */
export function moveRowsFromPlaceholder(
  database: Database,
  entry: DeletedContact,
  contactId: string,
): void {
  if (belongsToAnotherPerson(database, contactId, entry.snapshot)) {
    reassignContactId(database, contactId, createDetachedId(contactId));
  }
  reassignContactId(database, getPlaceholderContactId(entry.id), contactId);
  saveFingerprint(database, { ...entry.snapshot, id: contactId });
  for (const groupId of entry.groupIds) insertGroupMembers(database, groupId, [contactId]);
}
