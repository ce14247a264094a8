import { isContactError } from '../platform/addressBook';
import type { JobControl } from '../scheduling/jobControl';
import { getContactIds, type DuplicateGroup } from './duplicateGroup';
import { mergeContacts } from './mergeContacts';
import type { MergeDependencies } from './mergeSource';
import { undoMerge } from './undoMerge';

export interface MergeAllSummary {
  /** One for each merged group. */
  operationIds: number[];
  /** The contacts of the merged groups that are now in the recycle bin. */
  removedContactCount: number;
  failedGroups: DuplicateGroup[];
  /** The groups that a cancellation left untouched. */
  remainingGroupCount: number;
}

export function filterCertainGroups(groups: readonly DuplicateGroup[]): DuplicateGroup[] {
  return groups.filter((group) => group.reviewReason === null);
}

/**
 * Merges each group that needs no review into its first contact, as an Operation of its own. A group
 * that fails is reported and the rest go on; only a lost permission or a database error rejects.
 */
export async function mergeAllGroups(
  dependencies: MergeDependencies,
  groups: readonly DuplicateGroup[],
  control: JobControl,
): Promise<MergeAllSummary> {
  const certainGroups = filterCertainGroups(groups);
  const summary: MergeAllSummary = {
    operationIds: [],
    removedContactCount: 0,
    failedGroups: [],
    remainingGroupCount: certainGroups.length,
  };

  for (const [index, group] of certainGroups.entries()) {
    if (control.isCancelled()) break;
    const [keptId = '', ...otherIds] = getContactIds(group);
    try {
      summary.operationIds.push(await mergeContacts(dependencies, { keptId, otherIds }));
      summary.removedContactCount += otherIds.length;
    } catch (error) {
      if (!isContactError(error)) throw error;
      summary.failedGroups.push(group);
    }
    summary.remainingGroupCount--;
    await control.reportProgress(index + 1, certainGroups.length);
  }
  return summary;
}

/** Undoes the merges of one "Merge all", and resolves to how many were undone. */
export async function undoMerges(
  dependencies: MergeDependencies,
  operationIds: readonly number[],
  control: JobControl,
): Promise<number> {
  let undoneCount = 0;
  for (const [index, operationId] of operationIds.entries()) {
    if (control.isCancelled()) break;
    try {
      await undoMerge(dependencies, operationId);
      undoneCount++;
    } catch (error) {
      if (!isContactError(error)) throw error;
    }
    await control.reportProgress(index + 1, operationIds.length);
  }
  return undoneCount;
}
