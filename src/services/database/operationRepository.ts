import { and, count, desc, eq, inArray, isNull, sql } from 'drizzle-orm';

import type {
  EntryStatus,
  Operation,
  OperationEntry,
  OperationRequest,
  OperationTarget,
} from '../tagging/operation';
import type { Database } from './database';
import { isInList } from './isInList';
import { operationEntries, operations } from './schema/tagging';

type OperationProgress = Pick<Operation, 'counts' | 'remainingCount'>;

/** Opens an operation with one queued entry per target, and returns its id. */
export function insertOperation(
  database: Database,
  request: OperationRequest,
  targets: readonly OperationTarget[] = [],
): number {
  return database.transaction((transaction) => {
    const values = { request, startedAt: Date.now() };
    const { id } = transaction.insert(operations).values(values).returning().get();
    insertQueuedEntries(transaction, id, targets);
    return id;
  });
}

export function insertQueuedEntry(
  database: Database,
  operationId: number,
  target: OperationTarget,
): OperationEntry {
  const values = { ...target, operationId, status: 'queued' as const };
  return database.insert(operationEntries).values(values).returning().get();
}

function insertQueuedEntries(
  database: Database,
  operationId: number,
  targets: readonly OperationTarget[],
): void {
  const rows = targets.map(({ contactId, contactName }) => [contactId, contactName]);
  database.run(sql`
    INSERT INTO ${operationEntries} (operation_id, contact_id, contact_name, status)
    SELECT ${operationId}, value ->> 0, value ->> 1, 'queued' FROM json_each(${JSON.stringify(rows)})`);
}

/** Stores the counts and drops the entries with nothing to show. Repeating it changes nothing. */
export function finishOperation(database: Database, operationId: number): void {
  database.transaction((transaction) => {
    transaction
      .update(operations)
      .set({ finishedAt: Date.now(), ...countEntries(transaction, operationId) })
      .where(and(eq(operations.id, operationId), isNull(operations.finishedAt)))
      .run();
    transaction
      .delete(operationEntries)
      .where(
        and(
          eq(operationEntries.operationId, operationId),
          isInList(operationEntries.status, ['queued', 'unchanged']),
        ),
      )
      .run();
  });
}

/** Returns the operations newest first. */
export function readOperations(database: Database): Operation[] {
  const rows = database.select().from(operations).orderBy(desc(operations.id)).all();
  return rows.map((row) => toOperation(database, row));
}

export function readOperation(database: Database, operationId: number): Operation {
  const [row] = database.select().from(operations).where(eq(operations.id, operationId)).all();
  if (!row) throw new Error(`No operation has id ${operationId}`);
  return toOperation(database, row);
}

export function readEntries(database: Database, operationId: number): OperationEntry[] {
  return database
    .select()
    .from(operationEntries)
    .where(eq(operationEntries.operationId, operationId))
    .orderBy(operationEntries.id)
    .all();
}

/** The entries whose address book write has an unknown result. Only an interruption leaves one. */
export function readIntendedEntries(database: Database): OperationEntry[] {
  const unfinishedIds = database
    .select({ id: operations.id })
    .from(operations)
    .where(isNull(operations.finishedAt));
  return database
    .select()
    .from(operationEntries)
    .where(
      and(
        inArray(operationEntries.operationId, unfinishedIds),
        eq(operationEntries.status, 'intended'),
      ),
    )
    .all();
}

function toOperation(database: Database, row: typeof operations.$inferSelect): Operation {
  const { counts, remainingCount, ...fields } = row;
  if (counts === null || remainingCount === null) {
    return { ...fields, ...countEntries(database, row.id) };
  }
  return { ...fields, counts, remainingCount };
}

function countEntries(database: Database, operationId: number): OperationProgress {
  const rows = database
    .select({ status: operationEntries.status, entryCount: count() })
    .from(operationEntries)
    .where(eq(operationEntries.operationId, operationId))
    .groupBy(operationEntries.status)
    .all();
  const getCount = (status: EntryStatus): number =>
    rows.find((row) => row.status === status)?.entryCount ?? 0;
  return {
    counts: {
      written: getCount('written'),
      unchanged: getCount('unchanged'),
      skipped: getCount('skipped'),
      failed: getCount('failed'),
    },
    remainingCount: getCount('queued') + getCount('intended'),
  };
}
