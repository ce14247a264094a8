import type { Contact } from '../contacts/contact';
import { writeLinkedContact } from '../contacts/contactLinks';
import { createContactPatch, isPatchEmpty } from '../contacts/contactPatch';
import { moveToRecycleBin } from '../contacts/recycleBin';
import { readExistingContact, writePhoto } from '../contacts/verifiedWrites';
import type { Database } from '../database/database';
import {
  deleteMergeOperation,
  insertMerge,
  insertMergeMember,
  transferMemberRows,
  updateMerge,
} from '../database/mergeRepository';
import { finishOperation, insertOperation } from '../database/operationRepository';
import { getContactTitle } from '../names/displayName';
import { AddressBookError, hasErrorCode } from '../platform/addressBook';
import { editNicknameInOperation } from '../tagging/editNickname';
import { splitWords } from '../tagging/nicknameText';
import type { MergePlan, MergeSource } from './mergePlan';
import { readMergeSource, readMergeSources, type MergeDependencies } from './mergeSource';
import { getPhotoChecksum } from './photoChecksum';
import { planMerge } from './planMerge';

export interface MergeSelection {
  keptId: string;
  otherIds: string[];
}

/**
 * Merges the contacts of `otherIds` into `keptId`, and resolves to the id of the logged Operation.
 *
 * The steps only ever copy before they remove: record the merge, add to the kept contact, verify it,
 * and then move each other contact to the recycle bin. So a rejection or an interruption loses
 * nothing. It leaves an incomplete merge, which can be undone, or finished by merging again.
 */
export async function mergeContacts(
  dependencies: MergeDependencies,
  { keptId, otherIds }: MergeSelection,
): Promise<number> {
  if (otherIds.length === 0 || otherIds.includes(keptId)) {
    throw new Error(`otherIds must be non-empty and must not include keptId ${keptId}`);
  }
  const { database, addressBook, defaultRegion } = dependencies;
  const kept = await readMergeSource(dependencies, keptId);
  const others = await readMergeSources(dependencies, otherIds);
  const plan = planMerge(kept, others, defaultRegion);
  const operationId = recordMerge(database, kept, others, plan);

  try {
    await applyPlan(dependencies, operationId, kept.contact, plan);
  } catch (error) {
    if (hasErrorCode(error, 'writeRefused') && (await isUnchanged(dependencies, kept))) {
      deleteMergeOperation(database, operationId);
    }
    throw error;
  }

  for (const otherId of otherIds) {
    // Android can link similar contacts at any time, and then deletes them together.
    await readExistingContact(addressBook, keptId);
    transferMemberRows(database, { operationId, keptContactId: keptId }, otherId);
    await moveToRecycleBin(dependencies, otherId);
  }

  database.transaction((transaction) => {
    updateMerge(transaction, operationId, { status: 'merged' });
    finishOperation(transaction, operationId);
  });
  return operationId;
}

function recordMerge(
  database: Database,
  kept: MergeSource,
  others: readonly MergeSource[],
  plan: MergePlan,
): number {
  return database.transaction((transaction) => {
    const operationId = insertOperation(transaction, {
      kind: 'merge',
      contactName: getContactTitle(plan.contact),
      contactCount: others.length + 1,
    });
    insertMerge(transaction, {
      operationId,
      status: 'incomplete',
      keptContactId: kept.contact.id,
      before: { ...kept.contact, imageUri: null },
      after: { ...plan.contact, imageUri: null },
      photoChecksum: plan.photo && getPhotoChecksum(plan.photo),
      conflicts: plan.conflicts,
    });
    for (const { contact } of others) {
      const contactName = getContactTitle(contact);
      insertMergeMember(transaction, { operationId, contactId: contact.id, contactName });
    }
    return operationId;
  });
}

async function applyPlan(
  dependencies: MergeDependencies,
  operationId: number,
  current: Contact,
  plan: MergePlan,
): Promise<void> {
  const { database, addressBook, defaultRegion } = dependencies;
  await writeLinkedContact(dependencies, current, plan.contact);
  if (plan.photo) await writePhoto(addressBook, current.id, plan.photo);
  if (plan.contact.nickname !== current.nickname) {
    await editNicknameInOperation(dependencies, operationId, current.id, plan.contact.nickname);
  }

  // An undo compares with the stored values, which the address book may have normalized.
  const saved = await readMergeSource(dependencies, current.id);
  updateMerge(database, operationId, {
    after: { ...saved.contact, imageUri: null },
    photoChecksum: plan.photo && saved.photo && getPhotoChecksum(saved.photo),
  });
  if (!hasEveryValue(saved, plan.contact, defaultRegion)) {
    throw new AddressBookError('writeRefused', `Contact ${current.id} lacks a merged value`);
  }
}

/** `saved` has every value of `expected` exactly when merging `expected` into it does nothing. */
function hasEveryValue(saved: MergeSource, expected: Contact, defaultRegion: string): boolean {
  const expectedSource = { contact: expected, photo: null, userNickname: null };
  const { contact, conflicts } = planMerge(saved, [expectedSource], defaultRegion);
  const savedWords = splitWords(saved.contact.nickname);
  return (
    conflicts.length === 0 &&
    isPatchEmpty(createContactPatch(saved.contact, contact)) &&
    splitWords(expected.nickname).every((word) => savedWords.includes(word))
  );
}

async function isUnchanged(dependencies: MergeDependencies, kept: MergeSource): Promise<boolean> {
  const { contact, photo } = await readMergeSource(dependencies, kept.contact.id);
  return (
    isPatchEmpty(createContactPatch(kept.contact, contact)) &&
    contact.nickname === kept.contact.nickname &&
    (photo === null) === (kept.photo === null)
  );
}
