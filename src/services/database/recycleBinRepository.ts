import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { and, count, desc, eq, lte, ne, sql } from 'drizzle-orm';

import type { Fingerprint } from '../contacts/fingerprint';
import type { Database } from './database';
import { isInList } from './isInList';
import { callsContactIdColumns } from './schema/calls';
import { contactFingerprints, groupMembers } from './schema/core';
import { duplicatesContactIdColumns } from './schema/duplicates';
import { deletedContactPhotos, deletedContacts } from './schema/recycleBin';
import { taggingContactIdColumns } from './schema/tagging';

export type DeletedContact = typeof deletedContacts.$inferSelect;

/** An unconfirmed delete may have left the contact in the address book. */
const IS_LISTED = ne(deletedContacts.state, 'deleting');

export function insertDeletedContact(
  database: Database,
  values: typeof deletedContacts.$inferInsert,
  photo: Uint8Array | null,
): DeletedContact {
  return database.transaction((transaction) => {
    const entry = transaction.insert(deletedContacts).values(values).returning().get();
    if (photo) {
      const base64 = toBase64(photo as Uint8Array<ArrayBuffer>);
      transaction.insert(deletedContactPhotos).values({ deletedContactId: entry.id, base64 }).run();
    }
    return entry;
  });
}

export function updateDeletedContact(
  database: Database,
  id: number,
  values: Partial<Pick<DeletedContact, 'state' | 'namesakeIds' | 'restoredContactId'>>,
): void {
  database.update(deletedContacts).set(values).where(eq(deletedContacts.id, id)).run();
}

export function removeDeletedContacts(database: Database, ids: readonly number[]): void {
  database.delete(deletedContacts).where(isInList(deletedContacts.id, ids)).run();
}

export function readDeletedContact(database: Database, id: number): DeletedContact | undefined {
  return database.select().from(deletedContacts).where(eq(deletedContacts.id, id)).get();
}

/** Returns the contents of the recycle bin, newest first, without photos. */
export function readDeletedContacts(database: Database): DeletedContact[] {
  return database
    .select()
    .from(deletedContacts)
    .where(IS_LISTED)
    .orderBy(desc(deletedContacts.deletedAt), desc(deletedContacts.id))
    .all();
}

export function countDeletedContacts(database: Database): number {
  const [row] = database.select({ count: count() }).from(deletedContacts).where(IS_LISTED).all();
  return row?.count ?? 0;
}

export function readIdsDeletedUntil(database: Database, timestamp: number): number[] {
  const rows = database
    .select({ id: deletedContacts.id })
    .from(deletedContacts)
    .where(and(IS_LISTED, lte(deletedContacts.deletedAt, timestamp)));
  return rows.all().map((row) => row.id);
}

export function readUnconfirmedEntries(database: Database): DeletedContact[] {
  const isUnconfirmed = isInList(deletedContacts.state, ['deleting', 'restoring']);
  return database.select().from(deletedContacts).where(isUnconfirmed).all();
}

export function readDeletedContactPhoto(database: Database, id: number): Uint8Array | null {
  const row = database
    .select()
    .from(deletedContactPhotos)
    .where(eq(deletedContactPhotos.deletedContactId, id))
    .get();
  return row ? fromBase64(row.base64) : null;
}

export function readFingerprint(database: Database, contactId: string): Fingerprint | undefined {
  const isContact = eq(contactFingerprints.contactId, contactId);
  return database.select().from(contactFingerprints).where(isContact).get();
}

export function readContactIdsByFingerprintName(database: Database, name: string): string[] {
  const rows = database
    .select()
    .from(contactFingerprints)
    .where(eq(contactFingerprints.name, name));
  return rows.all().map((row) => row.contactId);
}

export function deleteFingerprint(database: Database, contactId: string): void {
  database.delete(contactFingerprints).where(eq(contactFingerprints.contactId, contactId)).run();
}

/**
 * Deletes the rows that belong to `contactIds`. A row whose contact id is nullable, such as a call
 * record, is meaningful without the contact, so it is only unlinked.
 */
export function deleteRowsOfContacts(database: Database, contactIds: readonly string[]): void {
  const columns = [
    groupMembers.contactId,
    ...taggingContactIdColumns,
    ...callsContactIdColumns,
    ...duplicatesContactIdColumns,
  ];
  for (const column of columns) {
    const statement = column.notNull
      ? sql`DELETE FROM ${column.table}`
      : sql`UPDATE ${column.table} SET ${sql.identifier(column.name)} = NULL`;
    database.run(sql`${statement} WHERE ${isInList(column, contactIds)}`);
  }
}
