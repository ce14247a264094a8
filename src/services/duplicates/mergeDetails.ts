import { getPlaceholderContactId } from '../contacts/deletedContactLinks';
import {
  readMerge,
  readMergeMembers,
  type Merge,
  type MergeMember,
} from '../database/mergeRepository';
import { readOperation } from '../database/operationRepository';
import { readDeletedContacts } from '../database/recycleBinRepository';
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
  const deletedIdsByPlaceholder = new Map(
    readDeletedContacts(database).map(({ id }) => [getPlaceholderContactId(id), id]),
  );

  async function locateContact(contactId: string | null): Promise<MemberLocation> {
    if (contactId === null) return { kind: 'missing' };
    const deletedContactId = deletedIdsByPlaceholder.get(contactId);
    if (deletedContactId !== undefined) return { kind: 'recycleBin', deletedContactId };
    return { kind: (await addressBook.readContact(contactId)) ? 'addressBook' : 'missing' };
  }

  const members: LocatedMember[] = [];
  for (const member of readMergeMembers(database, operationId)) {
    members.push({ ...member, location: await locateContact(member.contactId) });
  }
  return { ...merge, startedAt: readOperation(database, operationId).startedAt, members };
}

/** Without every member, an undo would remove values that only the kept contact still has. */
export function canUndoMerge({ status, members }: MergeDetails): boolean {
  return status !== 'undone' && members.every((member) => member.location.kind !== 'missing');
}
