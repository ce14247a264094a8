import { utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

import type { PickedFile } from '../platform/fileTransfer';
import { TAG_STATUSES } from './tagState';

export const MAX_BACKUP_FILE_MEGABYTES = 30;

const FORMAT_NAME = 'ninekey-nickname-backup';
const FORMAT_VERSION = 1;

const tagListSchema = z.array(z.string().regex(/^\S+$/));

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });

/** A record has no contact id, because an id means nothing after a reinstall or on another phone. */
const recordSchema = z.object({
  fingerprint: z.object({ name: z.string(), numbers: z.array(z.string()) }),
  originalNickname: z.string().min(1).nullable(),
  createdAt: z.int().nonnegative(),
  state: z.object({
    status: z.enum(TAG_STATUSES),
    appliedTags: tagListSchema,
    customTags: tagListSchema,
    nameKey: z.string(),
    textAfterClear: z.string().nullable(),
  }),
});

const bodySchema = z.object({ records: z.array(recordSchema) });

export type BackupRecord = z.infer<typeof recordSchema>;

export type BackupFileErrorCode = 'tooLarge' | 'invalid' | 'newerVersion';

export class BackupFileError extends Error {
  readonly code: BackupFileErrorCode;

  constructor(code: BackupFileErrorCode, message: string) {
    super(message);
    this.name = 'BackupFileError';
    this.code = code;
  }
}

export function serializeBackupFile(records: readonly BackupRecord[]): string {
  return JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, records });
}

/** Rejects with `BackupFileError` unless the whole file is valid. */
export async function readBackupFile(file: PickedFile): Promise<BackupRecord[]> {
  if (file.byteCount > MAX_BACKUP_FILE_MEGABYTES * 1024 * 1024) {
    throw new BackupFileError('tooLarge', `Backup file of ${file.byteCount} bytes is too large`);
  }
  const json = parseJson(await file.readBytes());
  const header = headerSchema.safeParse(json);
  if (header.success && header.data.version > FORMAT_VERSION) {
    throw new BackupFileError('newerVersion', `Unsupported version ${header.data.version}`);
  }
  const body = bodySchema.safeParse(json);
  if (!header.success || !body.success) {
    throw new BackupFileError('invalid', 'Backup file does not match the schema');
  }
  return body.data.records;
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(utf8toString(bytes as Uint8Array<ArrayBuffer>));
  } catch {
    // The parser's own message quotes the file, which holds names.
    throw new BackupFileError('invalid', 'Backup file is not JSON in UTF-8');
  }
}
