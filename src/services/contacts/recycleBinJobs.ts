import { hasErrorCode } from '../platform/addressBook';
import type { JobControl } from '../scheduling/jobControl';
import { moveToRecycleBin, restoreDeletedContact, type RecycleBinDependencies } from './recycleBin';

export interface RecycleBinJobResult<Id> {
  /** The resulting id of each item that succeeded. Items after a cancellation are not counted. */
  ids: Id[];
  failedCount: number;
}

/** Resolves to DeletedContact ids. A contact that fails does not stop the others. */
export function moveContactsToRecycleBin(
  dependencies: RecycleBinDependencies,
  contactIds: readonly string[],
  jobControl: JobControl,
): Promise<RecycleBinJobResult<number>> {
  return processItems(contactIds, (id) => moveToRecycleBin(dependencies, id), jobControl);
}

/** Resolves to the new contact ids. An entry that fails does not stop the others. */
export function restoreDeletedContacts(
  dependencies: RecycleBinDependencies,
  deletedContactIds: readonly number[],
  jobControl: JobControl,
): Promise<RecycleBinJobResult<string>> {
  return processItems(
    deletedContactIds,
    (id) => restoreDeletedContact(dependencies, id),
    jobControl,
  );
}

async function processItems<Item, Id>(
  items: readonly Item[],
  processItem: (item: Item) => Promise<Id>,
  jobControl: JobControl,
): Promise<RecycleBinJobResult<Id>> {
  const ids: Id[] = [];
  let failedCount = 0;
  for (const item of items) {
    if (jobControl.isCancelled()) break;
    try {
      ids.push(await processItem(item));
    } catch (error) {
      // Without permission, every remaining item would fail too.
      if (hasErrorCode(error, 'permissionDenied')) {
        return { ids, failedCount: items.length - ids.length };
      }
      failedCount += 1;
    }
    await jobControl.reportProgress(ids.length + failedCount, items.length);
  }
  return { ids, failedCount };
}
