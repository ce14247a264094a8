import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { and, count, desc, eq, gt, isNotNull, isNull, lte, ne } from 'drizzle-orm';

import type { Database } from './database';
import { isInList } from './isInList';
import { deletedContactPhotos, deletedContacts } from './schema/recycleBin';

export type DeletedContact = typeof deletedContacts.$inferSelect;

/** An unconfirmed delete may have left the contact in the address book. */
const IS_LISTED = and(ne(deletedContacts.state, 'deleting'), isNull(deletedContacts.expiredAt));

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

/** Marks the entries deleted until `cutoffTime` as expired, and removes the mark from later ones. */
export function updateExpiryMarks(database: Database, cutoffTime: number, now: number): void {
  const { deletedAt, expiredAt } = deletedContacts;
  const hasExpired = and(IS_LISTED, lte(deletedAt, cutoffTime));
  const isMarkedEarly = and(isNotNull(expiredAt), gt(deletedAt, cutoffTime));
  database.update(deletedContacts).set({ expiredAt: now }).where(hasExpired).run();
  database.update(deletedContacts).set({ expiredAt: null }).where(isMarkedEarly).run();
}

export function readIdsExpiredUntil(database: Database, timestamp: number): number[] {
  const rows = database
    .select({ id: deletedContacts.id })
    .from(deletedContacts)
    .where(lte(deletedContacts.expiredAt, timestamp));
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
