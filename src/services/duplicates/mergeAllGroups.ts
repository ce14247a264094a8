import { AddressBookError } from '../platform/addressBook';
import type { JobControl } from '../scheduling/jobControl';
import { getContactIds, type DuplicateGroup } from './duplicateGroup';
import { mergeContacts } from './mergeContacts';
import type { MergeDependencies } from './mergeSource';

export interface MergeAllSummary {
  mergedGroupCount: number;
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
    mergedGroupCount: 0,
    removedContactCount: 0,
    failedGroups: [],
    remainingGroupCount: certainGroups.length,
  };

  for (const [index, group] of certainGroups.entries()) {
    if (control.isCancelled()) break;
    const [keptId = '', ...otherIds] = getContactIds(group);
    try {
      await mergeContacts(dependencies, { keptId, otherIds });
      summary.mergedGroupCount++;
      summary.removedContactCount += otherIds.length;
    } catch (error) {
      if (!(error instanceof AddressBookError) || error.code === 'permissionDenied') throw error;
      summary.failedGroups.push(group);
    }
    summary.remainingGroupCount--;
    await control.reportProgress(index + 1, certainGroups.length);
  }
  return summary;
}
