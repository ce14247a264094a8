import { readLinkedContact } from '../contacts/contactLinks';
import type { Database } from '../database/database';
import { readTagState } from '../database/tagStateRepository';
import type { AddressBook } from '../platform/addressBook';
import { getUserNickname } from '../tagging/userNickname';
import type { MergeSource } from './mergePlan';

export interface MergeDependencies {
  database: Database;
  addressBook: AddressBook;
  defaultRegion: string;
}

/** Rejects with the code `notFound` when the contact no longer has this id. */
export async function readMergeSource(
  { database, addressBook }: MergeDependencies,
  contactId: string,
): Promise<MergeSource> {
  const contact = await readLinkedContact({ database, addressBook }, contactId);
  const appliedTags = readTagState(database, contactId)?.appliedTags ?? [];
  return {
    contact,
    photo: await addressBook.readPhoto(contactId),
    userNickname: getUserNickname(contact.nickname, appliedTags),
  };
}

export async function readMergeSources(
  dependencies: MergeDependencies,
  contactIds: readonly string[],
): Promise<MergeSource[]> {
  const sources: MergeSource[] = [];
  for (const contactId of contactIds) sources.push(await readMergeSource(dependencies, contactId));
  return sources;
}
