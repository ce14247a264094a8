import { sql } from 'drizzle-orm';

import type { NicknameBackup, TagState } from '../tagging/tagState';
import type { Database } from './database';
import { nicknameBackups, tagStates } from './schema/tagging';

export interface ImportedBackup extends NicknameBackup {
  state: TagState;
}

export function readBackups(database: Database): Map<string, NicknameBackup> {
  const rows = database.select().from(nicknameBackups).all();
  return new Map(rows.map((backup) => [backup.contactId, backup]));
}

/** Stores all or nothing. It throws for a contact that has a backup, which is never overwritten. */
export function insertImportedBackups(
  database: Database,
  backups: readonly ImportedBackup[],
): void {
  const rows = JSON.stringify(backups);
  database.transaction((transaction) => {
    transaction.run(sql`
      INSERT INTO ${nicknameBackups} (contact_id, original_nickname, created_at)
      SELECT value ->> 'contactId', value ->> 'originalNickname', value ->> 'createdAt'
      FROM json_each(${rows})`);
    transaction.run(sql`
      INSERT OR REPLACE INTO ${tagStates} (contact_id, state, updated_at)
      SELECT value ->> 'contactId', value -> 'state', ${Date.now()} FROM json_each(${rows})`);
  });
}
