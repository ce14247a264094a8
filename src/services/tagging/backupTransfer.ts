import { format } from 'date-fns/format';

import type { ContactSummary } from '../contacts/contact';
import { createFingerprint, matchFingerprints } from '../contacts/fingerprint';
import { insertImportedBackups, readBackups } from '../database/backupRepository';
import { readFingerprints } from '../database/contactLinkRepository';
import type { Database } from '../database/database';
import { readTagStates } from '../database/tagStateRepository';
import type { OutgoingFile } from '../platform/fileTransfer';
import { serializeBackupFile, type BackupRecord } from './backupFile';
import { EMPTY_TAG_STATE } from './tagState';

export interface BackupImportResult {
  importedCount: number;
  /** Contacts that already have a backup, which stays. */
  existingCount: number;
  /** Records that match no visible contact, or more than one. */
  unmatchedCount: number;
}

/** Includes the backups of contacts that are not visible now. */
export function createBackupFile(database: Database): OutgoingFile {
  const fingerprints = readFingerprints(database);
  const states = readTagStates(database);
  const records = [...readBackups(database).values()].flatMap(({ contactId, ...backup }) => {
    const fingerprint = fingerprints.get(contactId);
    const state = states.get(contactId) ?? EMPTY_TAG_STATE;
    return fingerprint ? [{ fingerprint, ...backup, state }] : [];
  });
  return {
    name: `Ninekey-nicknames-${format(Date.now(), 'yyyy-MM-dd')}.json`,
    mimeType: 'application/json',
    text: serializeBackupFile(records),
  };
}

/** Stores the backup and the tag record of each matching contact. It changes no nickname. */
export function importBackupRecords(
  database: Database,
  records: readonly BackupRecord[],
  contacts: readonly ContactSummary[],
): BackupImportResult {
  const contactIdsByRecordIndex = matchFingerprints(
    new Map(records.map((record, index) => [String(index), record.fingerprint])),
    new Map(contacts.map((contact) => [contact.id, createFingerprint(contact)])),
  );
  const existingBackups = readBackups(database);
  const newBackups = records.flatMap(({ originalNickname, createdAt, state }, index) => {
    const contactId = contactIdsByRecordIndex.get(String(index));
    if (contactId === undefined || existingBackups.has(contactId)) return [];
    return [{ contactId, originalNickname, createdAt, state }];
  });
  insertImportedBackups(database, newBackups);
  return {
    importedCount: newBackups.length,
    existingCount: contactIdsByRecordIndex.size - newBackups.length,
    unmatchedCount: records.length - contactIdsByRecordIndex.size,
  };
}
