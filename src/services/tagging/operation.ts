import type { RuleComponent, RuleSet } from './ruleSet';
import type { TagState } from './tagState';

export interface TagSelection {
  /** The chosen suggestions. */
  generatedTags: string[];
  customTags: string[];
  isSkippedByBatches: boolean;
}

/** What restore does with a nickname that was edited after its backup. */
export type ConflictResolution = 'keepEdit' | 'useOriginal';

/** Everything needed to run an operation again after an interruption. */
export type NicknameRequest =
  | { kind: 'batch' | 'trial'; ruleSet: RuleSet }
  | { kind: 'single'; selection: TagSelection }
  | { kind: 'edit'; nickname: string | null }
  | { kind: 'clearMatched'; components: RuleComponent[] }
  | { kind: 'clearAll' }
  | { kind: 'restore'; conflictResolution: ConflictResolution }
  | { kind: 'undo'; operationId: number };

/** A merge is listed in Operation History, but the duplicates feature runs, resumes and undoes it. */
export interface MergeRequest {
  kind: 'merge';
  /** The title of the kept contact. */
  contactName: string;
  /** The number of merged contacts, the kept one included. */
  contactCount: number;
}

export type OperationRequest = NicknameRequest | MergeRequest;

export const ENTRY_RESULTS = ['written', 'unchanged', 'skipped', 'failed'] as const;

export type EntryResult = (typeof ENTRY_RESULTS)[number];

export type OperationCounts = Record<EntryResult, number>;

export interface Operation {
  id: number;
  request: OperationRequest;
  startedAt: number;
  /** Null while the operation runs, and after an interruption. */
  finishedAt: number | null;
  counts: OperationCounts;
  /** The number of contacts that the operation did not reach. */
  remainingCount: number;
}

export type SkipReason = 'customTags' | 'nothingToTag' | 'notFound' | 'editedLater';

export type FailureReason = 'writeRefused' | 'notSaved' | 'readFailed' | 'tooLong';

/** `intended` means that the address book write may or may not have happened. */
export type EntryStatus = 'queued' | 'intended' | EntryResult;

/** One contact's part in an operation. The nickname changed when `before` and `after` differ. */
export interface OperationEntry {
  id: number;
  operationId: number;
  contactId: string;
  /** Kept so that the log stays readable after the contact is deleted. */
  contactName: string;
  status: EntryStatus;
  reason: SkipReason | FailureReason | null;
  before: string | null;
  after: string | null;
  stateBefore: TagState | null;
  stateAfter: TagState | null;
}

export type OperationTarget = Pick<OperationEntry, 'contactId' | 'contactName'>;

export function isNicknameChanged(entry: OperationEntry): boolean {
  return entry.before !== entry.after;
}

/** The entries that have one of `statuses`, grouped in that order. */
export function listEntries(
  entries: readonly OperationEntry[],
  statuses: readonly EntryStatus[],
): OperationEntry[] {
  return statuses.flatMap((status) => entries.filter((entry) => entry.status === status));
}

/** The ids of the operations that a complete undo reverted, unless that undo was itself undone. */
export function findUndoneOperationIds(newestFirst: readonly Operation[]): Set<number> {
  const undoneIds = new Set<number>();
  for (const { id, request, finishedAt, remainingCount, counts } of newestFirst) {
    const isComplete = finishedAt !== null && remainingCount + counts.failed + counts.skipped === 0;
    if (request.kind === 'undo' && isComplete && !undoneIds.has(id)) {
      undoneIds.add(request.operationId);
    }
  }
  return undoneIds;
}

const RESUMABLE_KINDS: readonly OperationRequest['kind'][] = [
  'batch',
  'clearMatched',
  'clearAll',
  'restore',
  'undo',
];

export function isResumable({ request, finishedAt, remainingCount }: Operation): boolean {
  return finishedAt === null && remainingCount > 0 && RESUMABLE_KINDS.includes(request.kind);
}

/** True for an interrupted operation with nothing to offer: it had one contact, or has none left. */
export function needsSettling(operation: Operation): boolean {
  const { finishedAt, request } = operation;
  return finishedAt === null && request.kind !== 'merge' && !isResumable(operation);
}

export function getCompletedCount({ counts }: Operation): number {
  return counts.written + counts.unchanged + counts.skipped + counts.failed;
}
