import type { PickedFile } from '../../platform/fileTransfer';
import type { JobControl } from '../../scheduling/jobControl';
import { assertByteCountWithinLimit, VCardLimitError, type VCardLimit } from '../limits';
import { parseVCardFileInSlices } from '../parseVCardFile';
import type { TransferDependencies } from '../transferDependencies';
import type { ImportPlan } from './importPlan';
import { planImport } from './planImport';

const PHASE_COUNT = 2;

export type FileRefusal = VCardLimit | 'unreadable' | 'noCards';

export type ReadOutcome = { plan: ImportPlan } | { refusal: FileRefusal };

/** Parses `file` and plans its import. Resolves to null when the job is cancelled. */
export async function readImportFile(
  dependencies: TransferDependencies & { defaultRegion: string },
  file: PickedFile,
  jobControl: JobControl,
): Promise<ReadOutcome | null> {
  try {
    assertByteCountWithinLimit(file.byteCount);
    const bytes = await file.readBytes().catch(() => null);
    if (!bytes) return { refusal: 'unreadable' };

    const parsedFile = await parseVCardFileInSlices(bytes, createPhaseControl(jobControl, 0));
    if (!parsedFile) return null;
    if (parsedFile.cards.length + parsedFile.skippedCards.length === 0) {
      return { refusal: 'noCards' };
    }
    const plan = await planImport(dependencies, parsedFile, createPhaseControl(jobControl, 1));
    return plan && { plan };
  } catch (error) {
    if (error instanceof VCardLimitError) return { refusal: error.limit };
    throw error;
  }
}

/** Parsing and planning each count the cards, and each fills half of one progress bar. */
function createPhaseControl(jobControl: JobControl, phaseIndex: number): JobControl {
  return {
    isCancelled: () => jobControl.isCancelled(),
    reportProgress(completedCount, totalCount) {
      const overallCount = Math.floor((phaseIndex * totalCount + completedCount) / PHASE_COUNT);
      return jobControl.reportProgress(overallCount, totalCount);
    },
  };
}
