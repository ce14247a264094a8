import { createStore, type StoreApi } from 'zustand';

import {
  insertOperation,
  readEntries,
  readOperation,
  readOperations,
} from '../../services/database/operationRepository';
import type { JobControl } from '../../services/scheduling/jobControl';
import { toOperationTarget, type NamedContact } from '../../services/tagging/namedContact';
import {
  isNicknameChanged,
  isResumable,
  type NicknameRequest,
  type Operation,
  type OperationEntry,
  type OperationTarget,
} from '../../services/tagging/operation';
import { discardOperation, runOperation } from '../../services/tagging/runOperation';
import { subscribeToRevision, type StoreDependencies } from '../storeDependencies';

export interface SingleWriteResult {
  operationId: number;
  isChanged: boolean;
  /** Why the contact failed or was skipped. */
  reason: OperationEntry['reason'];
}

/** The actions that resolve to an `Operation` run as a job, with progress and Cancel. */
export interface OperationsState {
  /** Newest first. */
  operations: readonly Operation[];
  readEntries(operationId: number): OperationEntry[];
  /** Without `targets`, it runs on every visible contact. */
  startOperation(request: NicknameRequest, targets?: readonly NamedContact[]): Promise<Operation>;
  undoOperation(operationId: number): Promise<Operation>;
  /** Runs the same request as a new operation, on the contacts that failed. */
  retryFailures(operationId: number): Promise<Operation>;
  resumeOperation(operationId: number): Promise<Operation>;
  discardOperation(operationId: number): Promise<void>;
  writeOneContact(request: NicknameRequest, target: NamedContact): Promise<SingleWriteResult>;
}

export type OperationsStore = StoreApi<OperationsState>;

const JOB_TITLE_KEYS = {
  batch: 'tagging.jobs.writing',
  trial: 'tagging.jobs.writing',
  single: 'tagging.jobs.writing',
  edit: 'tagging.jobs.writing',
  clearMatched: 'tagging.jobs.clearing',
  clearAll: 'tagging.jobs.clearing',
  restore: 'tagging.jobs.restoring',
  undo: 'tagging.jobs.undoing',
} as const;

const SILENT_CONTROL: JobControl = {
  isCancelled: () => false,
  reportProgress: () => Promise.resolve(),
};

export function createOperationsStore(storeDependencies: StoreDependencies): OperationsStore {
  const { services, database, contacts, jobs, settings } = storeDependencies;
  const dependencies = { database, addressBook: services.addressBook };

  function getVisibleContacts(): readonly NamedContact[] {
    return contacts.getState().index.entries;
  }

  function readRequest(operationId: number): NicknameRequest {
    const { request } = readOperation(database, operationId);
    if (request.kind === 'merge') throw new Error(`Operation ${operationId} is a merge`);
    return request;
  }

  async function runAsJob(
    request: NicknameRequest,
    getOperationId: () => Promise<number>,
  ): Promise<Operation> {
    const operation = await jobs
      .getState()
      .runJob(JOB_TITLE_KEYS[request.kind], async (control) =>
        runOperation(dependencies, await getOperationId(), getVisibleContacts(), control),
      );
    const { counts, remainingCount } = operation;
    const isClean = counts.written > 0 && counts.failed === 0 && remainingCount === 0;
    if (request.kind === 'batch' && isClean) void settings.getState().requestRatingIfDue();
    return operation;
  }

  /** Discards an interrupted operation first: resumed later, it would work against the new one. */
  function startJob(
    request: NicknameRequest,
    listTargets: () => readonly OperationTarget[],
  ): Promise<Operation> {
    return runAsJob(request, async () => {
      for (const { id } of readOperations(database).filter(isResumable)) {
        await discardOperation(dependencies, id);
      }
      return insertOperation(database, request, listTargets());
    });
  }

  return createStore<OperationsState>((set) => {
    subscribeToRevision(contacts, () => set({ operations: readOperations(database) }));

    return {
      operations: [],
      readEntries: (operationId) => readEntries(database, operationId),

      startOperation: (request, targets) =>
        startJob(request, () => (targets ?? getVisibleContacts()).map(toOperationTarget)),

      undoOperation: (operationId) =>
        startJob({ kind: 'undo', operationId }, () =>
          readEntries(database, operationId).filter(isNicknameChanged),
        ),

      retryFailures: async (operationId) =>
        startJob(readRequest(operationId), () =>
          readEntries(database, operationId).filter((entry) => entry.status === 'failed'),
        ),

      resumeOperation: async (operationId) =>
        runAsJob(readRequest(operationId), async () => operationId),

      discardOperation: (operationId) =>
        jobs.getState().runEdit(async () => {
          await discardOperation(dependencies, operationId);
          await contacts.getState().reloadContacts();
        }),

      writeOneContact: (request, target) =>
        jobs.getState().runEdit(async () => {
          const operationId = insertOperation(database, request, [toOperationTarget(target)]);
          await runOperation(dependencies, operationId, [target], SILENT_CONTROL);
          await contacts.getState().refreshContact(target.contact.id);
          const [entry] = readEntries(database, operationId);
          const isChanged = entry !== undefined && isNicknameChanged(entry);
          return { operationId, isChanged, reason: entry?.reason ?? null };
        }),
    };
  });
}
