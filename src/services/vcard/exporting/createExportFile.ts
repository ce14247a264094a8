import { format } from 'date-fns';

import { readExistingContact } from '../../contacts/verifiedWrites';
import { readAppliedTags } from '../../database/tagStateRepository';
import { getDisplayName } from '../../names/displayName';
import { isContactError } from '../../platform/addressBook';
import type { OutgoingFile } from '../../platform/fileTransfer';
import type { JobControl } from '../../scheduling/jobControl';
import { getUserNickname } from '../../tagging/userNickname';
import { readGroupNamesByContactId } from '../categories';
import type { TransferDependencies } from '../transferDependencies';
import { formatCard } from './formatCard';

/** In code points. File systems allow 255 bytes. */
const MAX_FILE_NAME_LENGTH = 50;

export interface ExportRequest {
  contactIds: readonly string[];
  /** False removes from each nickname the tags that the app wrote. */
  includeTags: boolean;
}

export interface ExportResult {
  file: OutgoingFile;
  exportedCount: number;
  /** Contacts that were deleted meanwhile or could not be read. They are not in the file. */
  unreadableIds: string[];
}

/** Resolves to null when the job is cancelled, and rejects when permission is lost. */
export async function createExportFile(
  { addressBook, database }: TransferDependencies,
  { contactIds, includeTags }: ExportRequest,
  jobControl: JobControl,
): Promise<ExportResult | null> {
  const groupNamesById = readGroupNamesByContactId(database);
  const omittedTagsById = includeTags ? new Map<string, string[]>() : readAppliedTags(database);
  const cards: string[] = [];
  const unreadableIds: string[] = [];
  let lastDisplayName = '';

  for (const contactId of contactIds) {
    try {
      const contact = await readExistingContact(addressBook, contactId);
      const nickname = getUserNickname(contact.nickname, omittedTagsById.get(contactId) ?? []);
      const photo = await addressBook.readPhoto(contactId);
      const groupNames = groupNamesById.get(contactId) ?? [];
      cards.push(formatCard({ contact: { ...contact, nickname }, groupNames, photo }));
      lastDisplayName = getDisplayName(contact);
    } catch (error) {
      if (!isContactError(error)) throw error;
      unreadableIds.push(contactId);
    }
    await jobControl.reportProgress(cards.length + unreadableIds.length, contactIds.length);
    if (jobControl.isCancelled()) return null;
  }

  const name = getFileName(contactIds.length === 1 ? lastDisplayName : '');
  return {
    file: { name, mimeType: 'text/vcard', text: cards.join('') },
    exportedCount: cards.length,
    unreadableIds,
  };
}

/** Names the file after `displayName`, or after the current time when that is empty. */
function getFileName(displayName: string): string {
  const baseName = [...displayName.replace(/\s+/g, ' ')].slice(0, MAX_FILE_NAME_LENGTH).join('');
  return `${baseName || `contacts-${format(Date.now(), 'yyyy-MM-dd-HHmm')}`}.vcf`;
}
