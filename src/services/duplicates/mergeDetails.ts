import { getPlaceholderContactId } from '../contacts/deletedContactLinks';
import {
  readMerge,
  readMergeMembers,
  type Merge,
  type MergeMember,
} from '../database/mergeRepository';
import { readOperation } from '../database/operationRepository';
import type { AddressBook } from '../platform/addressBook';
import type { MergeDependencies } from './mergeSource';

/** Where a merged contact is now. `missing` covers deleted forever, deleted elsewhere and hidden. */
export type MemberLocation =
  { kind: 'addressBook' } | { kind: 'recycleBin'; deletedContactId: number } | { kind: 'missing' };

export interface LocatedMember extends MergeMember {
  location: MemberLocation;
}

export interface MergeDetails extends Merge {
  startedAt: number;
  members: LocatedMember[];
}

/** Resolves to null once the kept contact has been deleted forever. */
export async function readMergeDetails(
  { database, addressBook }: MergeDependencies,
  operationId: number,
): Promise<MergeDetails | null> {
  const merge = readMerge(database, operationId);
  if (!merge) return null;

  const members: LocatedMember[] = [];
  for (const member of readMergeMembers(database, operationId)) {
    members.push({ ...member, location: await locateContact(addressBook, member.contactId) });
  }
  return { ...merge, startedAt: readOperation(database, operationId).startedAt, members };
}

async function locateContact(
  addressBook: AddressBook,
  contactId: string | null,
): Promise<MemberLocation> {
  if (contactId === null) return { kind: 'missing' };
  const deletedContactId = Number(/\d+$/.exec(contactId)?.[0]);
  if (contactId === getPlaceholderContactId(deletedContactId)) {
    return { kind: 'recycleBin', deletedContactId };
  }
  return { kind: (await addressBook.readContact(contactId)) ? 'addressBook' : 'missing' };
}

/** Without every member, an undo would remove values that only the kept contact still has. */
export function canUndoMerge({ status, members }: MergeDetails): boolean {
  return status !== 'undone' && members.every((member) => member.location.kind !== 'missing');
}
