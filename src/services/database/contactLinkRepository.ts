import { and, eq, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Fingerprint } from '../contacts/fingerprint';
import type { Database } from './database';
import { isInList } from './isInList';
import { callsContactIdColumns } from './schema/calls';
import { contactFingerprints, groupMembers } from './schema/core';
import { duplicatesContactIdColumns } from './schema/duplicates';
import { taggingContactIdColumns } from './schema/tagging';

/** Every column that must follow a person when their contact id changes. Each needs an index. */
export const CONTACT_ID_COLUMNS: SQLiteColumn[] = [
  groupMembers.contactId,
  ...taggingContactIdColumns,
  ...callsContactIdColumns,
  ...duplicatesContactIdColumns,
];

const PENDING_ID_PREFIX = 'reassigning:';

export function readFingerprints(database: Database): Map<string, Fingerprint> {
  const rows = database.select().from(contactFingerprints).all();
  return new Map(rows.map(({ contactId, name, numbers }) => [contactId, { name, numbers }]));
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

export function saveFingerprints(
  database: Database,
  fingerprints: ReadonlyMap<string, Fingerprint>,
): void {
  if (fingerprints.size === 0) return;
  const rows = [...fingerprints].map(([id, { name, numbers }]) => [id, name, numbers]);
  database.run(sql`
    INSERT OR REPLACE INTO ${contactFingerprints} (contact_id, name, numbers)
    SELECT value ->> 0, value ->> 1, value -> 2 FROM json_each(${JSON.stringify(rows)})`);
}

export function readMissingContactIds(database: Database): Set<string> {
  const { contactId, isMissing } = contactFingerprints;
  const rows = database.select({ contactId }).from(contactFingerprints).where(eq(isMissing, true));
  return new Set(rows.all().map((row) => row.contactId));
}

/** `saveFingerprints` removes the mark. */
export function markContactsMissing(database: Database, contactIds: readonly string[]): void {
  if (contactIds.length === 0) return;
  const isListed = isInList(contactFingerprints.contactId, contactIds);
  database.update(contactFingerprints).set({ isMissing: true }).where(isListed).run();
}

export function deleteFingerprint(database: Database, contactId: string): void {
  database.delete(contactFingerprints).where(eq(contactFingerprints.contactId, contactId)).run();
}

export function deleteUnreferencedFingerprints(database: Database, contactIds: string[]): void {
  if (contactIds.length === 0) return;
  const { contactId } = contactFingerprints;
  const unreferencedConditions = CONTACT_ID_COLUMNS.map(
    (column) =>
      sql`${contactId} NOT IN (SELECT ${column} FROM ${column.table} WHERE ${column} NOT NULL)`,
  );
  database
    .delete(contactFingerprints)
    .where(and(isInList(contactId, contactIds), ...unreferencedConditions))
    .run();
}

/**
 * Moves the rows and the fingerprint of `oldId` to `newId`. Where a unique key already has a row for
 * `newId`, the moved row replaces it. Call this inside a transaction.
 */
export function reassignContactId(database: Database, oldId: string, newId: string): void {
  for (const column of [contactFingerprints.contactId, ...CONTACT_ID_COLUMNS]) {
    database.run(sql`
      UPDATE OR REPLACE ${column.table} SET ${sql.identifier(column.name)} = ${newId}
      WHERE ${column} = ${oldId}`);
  }
}

/** Like `reassignContactId`, for any number of pairs in a fixed number of statements. */
export function reassignContactIds(
  database: Database,
  newIdByOldId: ReadonlyMap<string, string>,
): void {
  if (newIdByOldId.size === 0) return;
  const idPairs = JSON.stringify([...newIdByOldId]);
  for (const column of [contactFingerprints.contactId, ...CONTACT_ID_COLUMNS]) {
    const columnName = sql.identifier(column.name);
    // Two passes, because a new id can be another pair's old id.
    database.run(sql`
      UPDATE ${column.table} SET ${columnName} = ${PENDING_ID_PREFIX} || pairs.new_id
      FROM (SELECT value ->> 0 AS old_id, value ->> 1 AS new_id FROM json_each(${idPairs})) AS pairs
      WHERE ${column} = pairs.old_id`);
    database.run(sql`
      UPDATE OR REPLACE ${column.table}
      SET ${columnName} = substr(${columnName}, ${PENDING_ID_PREFIX.length + 1})
      WHERE ${column} GLOB ${`${PENDING_ID_PREFIX}*`}`);
  }
}

/**
 * Deletes the rows that belong to `contactIds`. A row whose contact id is nullable, such as a call
 * record, is meaningful without the contact, so it is only unlinked.
 */
export function deleteRowsOfContacts(database: Database, contactIds: readonly string[]): void {
  for (const column of CONTACT_ID_COLUMNS) {
    const statement = column.notNull
      ? sql`DELETE FROM ${column.table}`
      : sql`UPDATE ${column.table} SET ${sql.identifier(column.name)} = NULL`;
    database.run(sql`${statement} WHERE ${isInList(column, contactIds)}`);
  }
}
