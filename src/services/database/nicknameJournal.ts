import { eq, sql, type SQL } from 'drizzle-orm';

import type { OperationEntry } from '../tagging/operation';
import type { TagState } from '../tagging/tagState';
import type { Database } from './database';
import { nicknameBackups, operationEntries, tagStates } from './schema/tagging';

/** The database side of a nickname write. Create one per operation: it prepares its queries once. */
export interface NicknameJournal {
  readTagState(contactId: string): TagState | null;
  /** Commits `entry` together with the contact's backup, unless the contact already has one. */
  commitIntent(entry: OperationEntry): void;
  /** Commits `entry` together with its `stateAfter`, which becomes the contact's TagState. */
  commitResult(entry: OperationEntry): void;
}

/** A parameter that is bound as given, without the column's JSON encoding. */
function bindParameter(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

export function createNicknameJournal(database: Database): NicknameJournal {
  const contactId = bindParameter('contactId');
  const selectState = database
    .select({ state: tagStates.state })
    .from(tagStates)
    .where(eq(tagStates.contactId, contactId))
    .prepare();
  const stateValues = { state: bindParameter('stateAfter'), updatedAt: bindParameter('now') };
  const upsertState = database
    .insert(tagStates)
    .values({ contactId, ...stateValues })
    .onConflictDoUpdate({ target: tagStates.contactId, set: stateValues })
    .prepare();
  const deleteState = database
    .delete(tagStates)
    .where(eq(tagStates.contactId, contactId))
    .prepare();
  const insertBackup = database
    .insert(nicknameBackups)
    .values({
      contactId,
      originalNickname: bindParameter('before'),
      createdAt: bindParameter('now'),
    })
    .onConflictDoNothing()
    .prepare();
  const updateEntry = database
    .update(operationEntries)
    .set({
      status: bindParameter('status'),
      reason: bindParameter('reason'),
      before: bindParameter('before'),
      after: bindParameter('after'),
      stateBefore: bindParameter('stateBefore'),
      stateAfter: bindParameter('stateAfter'),
    })
    .where(eq(operationEntries.id, bindParameter('id')))
    .prepare();

  return {
    readTagState: (id) => selectState.all({ contactId: id })[0]?.state ?? null,

    commitIntent(entry) {
      const parameters = toParameters(entry);
      database.transaction(() => {
        insertBackup.run(parameters);
        updateEntry.run(parameters);
      });
    },

    commitResult(entry) {
      const parameters = toParameters(entry);
      database.transaction(() => {
        updateEntry.run(parameters);
        (entry.stateAfter ? upsertState : deleteState).run(parameters);
      });
    },
  };
}

function toParameters(entry: OperationEntry): Record<string, unknown> {
  return {
    ...entry,
    stateBefore: entry.stateBefore && JSON.stringify(entry.stateBefore),
    stateAfter: entry.stateAfter && JSON.stringify(entry.stateAfter),
    now: Date.now(),
  };
}
