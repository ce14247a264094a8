import { and, eq } from 'drizzle-orm';

import type { Database } from './database';
import { deleteGroupMembers, insertGroupMembers, readGroupIdsOfContact } from './groupRepository';
import { isInList } from './isInList';
import { callRecords, quickDials } from './schema/calls';
import { mergeMembers, merges, type TransferredRows } from './schema/duplicates';
import { operations } from './schema/tagging';

export type Merge = typeof merges.$inferSelect;
export type MergeMember = typeof mergeMembers.$inferSelect;

export function insertMerge(database: Database, merge: Merge): void {
  database.insert(merges).values(merge).run();
}

export function updateMerge(
  database: Database,
  operationId: number,
  values: Partial<Pick<Merge, 'status' | 'after' | 'photoChecksum'>>,
): void {
  database.update(merges).set(values).where(eq(merges.operationId, operationId)).run();
}

/** Returns undefined once the kept contact has been deleted forever. */
export function readMerge(database: Database, operationId: number): Merge | undefined {
  return database.select().from(merges).where(eq(merges.operationId, operationId)).all()[0];
}

/** Deletes the merge together with its line in Operation History. */
export function deleteMergeOperation(database: Database, operationId: number): void {
  database.delete(operations).where(eq(operations.id, operationId)).run();
}

export function insertMergeMember(
  database: Database,
  values: Pick<MergeMember, 'operationId' | 'contactId' | 'contactName'>,
): void {
  database.insert(mergeMembers).values(values).run();
}

export function readMergeMembers(database: Database, operationId: number): MergeMember[] {
  return database
    .select()
    .from(mergeMembers)
    .where(eq(mergeMembers.operationId, operationId))
    .orderBy(mergeMembers.id)
    .all();
}

/** Gives the kept contact the groups, quick dials and calls of a member, and records which. */
export function transferMemberRows(
  database: Database,
  { operationId, keptContactId }: Pick<Merge, 'operationId' | 'keptContactId'>,
  contactId: string,
): void {
  database.transaction((transaction) => {
    const keptGroupIds = readGroupIdsOfContact(transaction, keptContactId);
    const groupIds = readGroupIdsOfContact(transaction, contactId).filter(
      (groupId) => !keptGroupIds.includes(groupId),
    );
    for (const groupId of groupIds) insertGroupMembers(transaction, groupId, [keptContactId]);

    const transferredRows: TransferredRows = {
      groupIds,
      callRecordIds: transaction
        .update(callRecords)
        .set({ contactId: keptContactId })
        .where(eq(callRecords.contactId, contactId))
        .returning({ id: callRecords.id })
        .all()
        .map((row) => row.id),
      quickDials: transaction
        .update(quickDials)
        .set({ contactId: keptContactId })
        .where(eq(quickDials.contactId, contactId))
        .returning({ slot: quickDials.slot, number: quickDials.number })
        .all(),
    };
    transaction
      .update(mergeMembers)
      .set({ transferredRows })
      .where(and(eq(mergeMembers.operationId, operationId), eq(mergeMembers.contactId, contactId)))
      .run();
  });
}

/** Reverts `transferMemberRows`. A call or quick dial that was reassigned since stays as it is. */
export function returnMemberRows(
  database: Database,
  keptContactId: string,
  { id, contactId, transferredRows }: MergeMember,
): void {
  if (!transferredRows || contactId === null) return;
  database.transaction((transaction) => {
    for (const groupId of transferredRows.groupIds) {
      deleteGroupMembers(transaction, groupId, [keptContactId]);
    }
    const isTransferredCall = and(
      isInList(callRecords.id, transferredRows.callRecordIds),
      eq(callRecords.contactId, keptContactId),
    );
    transaction.update(callRecords).set({ contactId }).where(isTransferredCall).run();
    for (const { slot, number } of transferredRows.quickDials) {
      const isTransferredSlot = and(
        eq(quickDials.slot, slot),
        eq(quickDials.number, number),
        eq(quickDials.contactId, keptContactId),
      );
      transaction.update(quickDials).set({ contactId }).where(isTransferredSlot).run();
    }
    const isMember = eq(mergeMembers.id, id);
    transaction.update(mergeMembers).set({ transferredRows: null }).where(isMember).run();
  });
}
