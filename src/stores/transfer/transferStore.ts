import { createStore, type StoreApi } from 'zustand';

import {
  createExportFile,
  type ExportResult,
} from '../../services/vcard/exporting/createExportFile';
import type { ImportPlan } from '../../services/vcard/importing/importPlan';
import { readImportFile, type FileRefusal } from '../../services/vcard/importing/readImportFile';
import { runImport, type ImportResult } from '../../services/vcard/importing/runImport';
import type { StoreDependencies } from '../storeDependencies';

/** `interrupted` is an unexpected error after writing began. */
export type ImportFailure = FileRefusal | 'interrupted';

export type ImportState = { fileName: string } & (
  | { step: 'failed'; failure: ImportFailure }
  | { step: 'preview'; plan: ImportPlan }
  | { step: 'summary'; plan: ImportPlan; result: ImportResult }
);

export interface TransferState {
  importState: ImportState | null;
  /** Picks a file and plans its import. Resolves to false when the user cancels either. */
  chooseImportFile(): Promise<boolean>;
  /** Writes the previewed plan. Resolves to null when there is none. */
  startImport(): Promise<ImportResult | null>;
  /** Releases the plan, which can hold a whole file's photos. */
  closeImport(): void;
  /** Builds the file without sharing it. Resolves to null when the user cancels. */
  exportContacts(
    contactIds: readonly string[],
    options: { includeTags: boolean },
  ): Promise<ExportResult | null>;
}

export type TransferStore = StoreApi<TransferState>;

export function createTransferStore({
  services,
  database,
  contacts,
  jobs,
}: StoreDependencies): TransferStore {
  const { runJob } = jobs.getState();
  const { defaultRegion } = contacts.getState();
  const dependencies = { addressBook: services.addressBook, database, defaultRegion };

  return createStore<TransferState>((set, get) => ({
    importState: null,

    async chooseImportFile() {
      const file = await services.fileTransfer.pickFile();
      if (!file) return false;
      const outcome = await runJob('transfer.jobs.reading', (control) =>
        readImportFile(dependencies, file, control),
      );
      if (!outcome) return false;
      const fileName = file.name;
      if ('plan' in outcome)
        set({ importState: { step: 'preview', fileName, plan: outcome.plan } });
      else set({ importState: { step: 'failed', fileName, failure: outcome.refusal } });
      return true;
    },

    async startImport() {
      const { importState } = get();
      if (importState?.step !== 'preview') return null;
      const { fileName, plan } = importState;
      return runJob('transfer.jobs.importing', async (control) => {
        try {
          const result = await runImport(dependencies, plan, control);
          set({ importState: { step: 'summary', fileName, plan, result } });
          return result;
        } catch (error) {
          // Running a partly written plan again would add its first contacts twice.
          set({ importState: { step: 'failed', fileName, failure: 'interrupted' } });
          throw error;
        }
      });
    },

    closeImport: () => set({ importState: null }),

    exportContacts: (contactIds, { includeTags }) =>
      runJob('transfer.jobs.exporting', (control) =>
        createExportFile(dependencies, { contactIds, includeTags }, control),
      ),
  }));
}
