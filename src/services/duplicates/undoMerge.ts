import { belongsToAnotherPerson, writeLinkedContact } from '../contacts/contactLinks';
import { reconcileRecycleBin, restoreDeletedContact } from '../contacts/recycleBin';
import { writePhoto } from '../contacts/verifiedWrites';
import {
  readMergeMembers,
  returnMemberRows,
  updateMerge,
  type Merge,
} from '../database/mergeRepository';
import { finishOperation, insertOperation } from '../database/operationRepository';
import { AddressBookError } from '../platform/addressBook';
import { editNickname } from '../tagging/editNickname';
import { reconcileIntendedEntries } from '../tagging/writeNickname';
import { canUndoMerge, readMergeDetails } from './mergeDetails';
import type { MergeSource } from './mergePlan';
import { readMergeSources, type MergeDependencies } from './mergeSource';
import { getPhotoChecksum } from './photoChecksum';
import { isRevertLossless, planUndo } from './planUndo';

/**
 * Restores the merged contacts, and only then takes their values off the kept contact. Edits made
 * since the merge stay. Safe to repeat after a rejection or an interruption.
 */
export async function undoMerge(
  dependencies: MergeDependencies,
  operationId: number,
): Promise<void> {
  const { database } = dependencies;
  await reconcileRecycleBin(dependencies);
  await reconcileIntendedEntries(dependencies);
  const merge = await readMergeDetails(dependencies, operationId);
  if (merge?.status === 'undone') return;
  if (!merge || !canUndoMerge(merge)) {
    throw new AddressBookError('notFound', `A contact of merge ${operationId} no longer exists`);
  }

  for (const { location } of merge.members) {
    if (location.kind === 'recycleBin') {
      await restoreDeletedContact(dependencies, location.deletedContactId);
    }
  }
  // The members are read again because a restore gives them new contact ids.
  const members = readMergeMembers(database, operationId);
  for (const member of members) returnMemberRows(database, merge.keptContactId, member);
  // Android can link a restored contact to the kept one. A revert would then delete both copies.
  const isLinked = members.some((member) => member.contactId === merge.keptContactId);
  if (!isLinked) {
    const memberIds = members.flatMap((member) => member.contactId ?? []);
    await revertKeptContact(dependencies, merge, await readMergeSources(dependencies, memberIds));
  }

  // Operation History shows the merge as undone as soon as a finished undo refers to it.
  database.transaction((transaction) => {
    updateMerge(transaction, operationId, { status: 'undone' });
    finishOperation(transaction, operationId);
    finishOperation(transaction, insertOperation(transaction, { kind: 'undo', operationId }));
  });
}

/** Does nothing when the kept contact is gone, or has the only copy of a merged value. */
async function revertKeptContact(
  dependencies: MergeDependencies,
  merge: Merge,
  members: readonly MergeSource[],
): Promise<void> {
  const { database, addressBook, defaultRegion } = dependencies;
  const current = await addressBook.readContact(merge.keptContactId);
  if (!current || belongsToAnotherPerson(database, current.id, current)) return;

  const target = planUndo(merge, current, defaultRegion);
  if (!isRevertLossless(current, target, members, defaultRegion)) return;
  await writeLinkedContact(dependencies, current, target);
  const photo = merge.photoChecksum === null ? null : await addressBook.readPhoto(current.id);
  const hasMemberPhoto = members.some((member) => member.photo !== null);
  if (photo && hasMemberPhoto && getPhotoChecksum(photo) === merge.photoChecksum) {
    await writePhoto(addressBook, current.id, null);
  }
  await editNickname(dependencies, current.id, target.nickname);
}
