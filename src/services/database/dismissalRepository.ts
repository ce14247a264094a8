import { sql } from 'drizzle-orm';

import type { DismissalIdsByContactId } from '../duplicates/dismissals';
import type { Database } from './database';
import { isInList } from './isInList';
import { dismissalMembers, dismissals } from './schema/duplicates';

/** Records that `contactIds` are different people, and returns the dismissal id. */
export function insertDismissal(database: Database, contactIds: readonly string[]): number {
  return database.transaction((transaction) => {
    const values = { createdAt: Date.now() };
    const { id } = transaction.insert(dismissals).values(values).returning().get();
    transaction.run(sql`
      INSERT INTO ${dismissalMembers} (dismissal_id, contact_id)
      SELECT ${id}, value FROM json_each(${JSON.stringify(contactIds)})`);
    return id;
  });
}

export function deleteDismissals(database: Database, dismissalIds: readonly number[]): void {
  database.delete(dismissals).where(isInList(dismissals.id, dismissalIds)).run();
}

export function readDismissalIds(database: Database): DismissalIdsByContactId {
  const idsByContactId = new Map<string, number[]>();
  for (const { dismissalId, contactId } of database.select().from(dismissalMembers).all()) {
    idsByContactId.set(contactId, [...(idsByContactId.get(contactId) ?? []), dismissalId]);
  }
  return idsByContactId;
}
