import type { Contact } from '../contacts/contact';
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
import { editNicknameInOperation } from '../tagging/editNickname';
import { reconcileIntendedEntries } from '../tagging/writeNickname';
import { canUndoMerge, readMergeDetails } from './mergeDetails';
import type { MergeDependencies } from './mergeSource';
import { getPhotoChecksum } from './photoChecksum';
import { planUndo } from './planUndo';
import { writeKeptContact } from './writeKeptContact';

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
  const revertedContact = isLinked ? null : await revertKeptContact(dependencies, merge);

  const undoOperationId = insertOperation(database, { kind: 'undo', operationId });
  try {
    if (revertedContact) {
      const { id, nickname } = revertedContact;
      await editNicknameInOperation(dependencies, undoOperationId, id, nickname);
    }
    database.transaction((transaction) => {
      updateMerge(transaction, operationId, { status: 'undone' });
      finishOperation(transaction, operationId);
    });
  } finally {
    await reconcileIntendedEntries(dependencies);
    finishOperation(database, undoOperationId);
  }
}

/** Reverts all but the nickname. Resolves to the target, or to null when the contact is gone. */
async function revertKeptContact(
  dependencies: MergeDependencies,
  merge: Merge,
): Promise<Contact | null> {
  const { addressBook, defaultRegion } = dependencies;
  const current = await addressBook.readContact(merge.keptContactId);
  if (!current) return null;

  const target = planUndo(merge, current, defaultRegion);
  await writeKeptContact(dependencies, current, target);
  const photo = merge.photoChecksum === null ? null : await addressBook.readPhoto(current.id);
  if (photo && getPhotoChecksum(photo) === merge.photoChecksum) {
    await writePhoto(addressBook, current.id, null);
  }
  return target;
}
