import { createStore, type StoreApi } from 'zustand';

import { readBackups } from '../../services/database/backupRepository';
import { readTagStates } from '../../services/database/tagStateRepository';
import { readBackupFile } from '../../services/tagging/backupFile';
import {
  createBackupFile,
  importBackupRecords,
  type BackupImportResult,
} from '../../services/tagging/backupTransfer';
import type { NicknameRequest } from '../../services/tagging/operation';
import { previewRequest, type NicknameChange } from '../../services/tagging/previewRequest';
import { getTagProgress, type TagProgress } from '../../services/tagging/tagProgress';
import type { NicknameBackup, TagState } from '../../services/tagging/tagState';
import { subscribeToRevision, type StoreDependencies } from '../storeDependencies';

/** The counts cover the visible contacts; the maps also hold the others. */
export interface TaggingState extends TagProgress {
  tagStates: ReadonlyMap<string, TagState>;
  backups: ReadonlyMap<string, NicknameBackup>;
  backupCount: number;
  previewRequest(request: NicknameRequest): Promise<NicknameChange[]>;
  exportBackups(): Promise<void>;
  /** Resolves to null when the user picks no file. Rejects with `BackupFileError` for a bad one. */
  importBackups(): Promise<BackupImportResult | null>;
}

export type TaggingStore = StoreApi<TaggingState>;

export function createTaggingStore(dependencies: StoreDependencies): TaggingStore {
  const { services, database, contacts, jobs } = dependencies;

  return createStore<TaggingState>((set, get) => {
    function reloadRecords(): void {
      const { entries } = contacts.getState().index;
      const tagStates = readTagStates(database);
      const backups = readBackups(database);
      const backupCount = entries.filter(({ contact }) => backups.has(contact.id)).length;
      set({ tagStates, backups, backupCount, ...getTagProgress(entries, tagStates) });
    }

    subscribeToRevision(contacts, reloadRecords);

    return {
      ...getTagProgress([], new Map()),
      tagStates: new Map(),
      backups: new Map(),
      backupCount: 0,

      previewRequest: (request) =>
        previewRequest(database, request, contacts.getState().index.entries, get().tagStates),

      exportBackups: async () => services.fileTransfer.shareFile(createBackupFile(database)),

      async importBackups() {
        const file = await services.fileTransfer.pickFile();
        if (!file) return null;
        const records = await readBackupFile(file);
        return jobs.getState().runEdit(async () => {
          const result = importBackupRecords(database, records, contacts.getState().contacts);
          reloadRecords();
          return result;
        });
      },
    };
  });
}
