import { parsePlaceholderContactId } from '../contacts/deletedContactLinks';
import {
  readMerge,
  readMergeMembers,
  type Merge,
  type MergeMember,
} from '../database/mergeRepository';
import { readOperation } from '../database/operationRepository';
import { readDeletedContact } from '../database/recycleBinRepository';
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
  dependencies: MergeDependencies,
  operationId: number,
): Promise<MergeDetails | null> {
  const { database } = dependencies;
  const merge = readMerge(database, operationId);
  if (!merge) return null;

  const members: LocatedMember[] = [];
  for (const member of readMergeMembers(database, operationId)) {
    members.push({ ...member, location: await locateContact(dependencies, member.contactId) });
  }
  return { ...merge, startedAt: readOperation(database, operationId).startedAt, members };
}

async function locateContact(
  { database, addressBook }: MergeDependencies,
  contactId: string | null,
): Promise<MemberLocation> {
  if (contactId === null) return { kind: 'missing' };
  const deletedContactId = parsePlaceholderContactId(contactId);
  if (deletedContactId !== null) {
    const isListed = readDeletedContact(database, deletedContactId)?.expiredAt === null;
    return isListed ? { kind: 'recycleBin', deletedContactId } : { kind: 'missing' };
  }
  return { kind: (await addressBook.readContact(contactId)) ? 'addressBook' : 'missing' };
}

/** Without every member, an undo would remove values that only the kept contact still has. */
export function canUndoMerge({ status, members }: MergeDetails): boolean {
  return status !== 'undone' && members.every((member) => member.location.kind !== 'missing');
}
