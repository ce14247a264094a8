import { desc, eq, sql } from 'drizzle-orm';

import type { CallRecord, NewCallRecord } from '../calls/callRecord';
import type { Database } from './database';
import { isInList } from './isInList';
import { callRecords } from './schema/calls';

/** Returns every record, newest first. */
export function readCallRecords(database: Database): CallRecord[] {
  return database
    .select()
    .from(callRecords)
    .orderBy(desc(callRecords.startedAt), desc(callRecords.id))
    .all();
}

export function insertCallRecord(database: Database, record: NewCallRecord): CallRecord {
  return database.insert(callRecords).values(record).returning().get();
}

/** Inserts deleted `records` under their original ids, which autoincrement never reuses. */
export function reinsertCallRecords(database: Database, records: readonly CallRecord[]): void {
  database.run(sql`
    INSERT OR IGNORE INTO ${callRecords} (id, contact_id, number, display_name, started_at, note)
    SELECT value ->> 'id', value ->> 'contactId', value ->> 'number', value ->> 'displayName',
      value ->> 'startedAt', value ->> 'note'
    FROM json_each(${JSON.stringify(records)})`);
}

export function updateCallNote(database: Database, recordId: number, note: string | null): void {
  database.update(callRecords).set({ note }).where(eq(callRecords.id, recordId)).run();
}

export function deleteCallRecords(database: Database, recordIds: readonly number[]): void {
  database.delete(callRecords).where(isInList(callRecords.id, recordIds)).run();
}
