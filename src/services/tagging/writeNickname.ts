import type { Database } from '../database/database';
import { createNicknameJournal, type NicknameJournal } from '../database/nicknameJournal';
import { readIntendedEntries } from '../database/operationRepository';
import { isContactError, type AddressBook, type ContactErrorCode } from '../platform/addressBook';
import type { NicknamePlan, NicknameRecord } from './nicknamePlan';
import { compareWords, splitWords } from './nicknameText';
import type { FailureReason, OperationEntry } from './operation';

export interface TaggingDependencies {
  database: Database;
  addressBook: AddressBook;
}

export interface NicknameWriter {
  journal: NicknameJournal;
  addressBook: AddressBook;
}

type ReadResult = { nickname: string | null } | { errorCode: ContactErrorCode };

export function createNicknameWriter(dependencies: TaggingDependencies): NicknameWriter {
  const { database, addressBook } = dependencies;
  return { journal: createNicknameJournal(database), addressBook };
}

/**
 * The only code that changes a nickname. Resolves to `queuedEntry` with its result.
 *
 * The address book and SQLite cannot share a transaction, so the steps are: re-read the nickname,
 * commit the backup and the intended entry, write, read back, and commit the result with the
 * TagState. `reconcileIntendedEntries` repairs an interruption between the two commits.
 *
 * A failure of this contact is part of the result. Only a lost permission or a database error
 * rejects, because no other contact could succeed either.
 */
export async function writeNickname(
  { journal, addressBook }: NicknameWriter,
  queuedEntry: OperationEntry,
  planNickname: (current: NicknameRecord) => NicknamePlan | Promise<NicknamePlan>,
): Promise<OperationEntry> {
  function commitResult(result: OperationEntry): OperationEntry {
    journal.commitResult(result);
    return result;
  }

  const { contactId } = queuedEntry;
  const current = await tryReadNickname(addressBook, contactId);
  const state = journal.readTagState(contactId);
  const entry = { ...queuedEntry, stateBefore: state, stateAfter: state };
  if ('errorCode' in current) {
    return current.errorCode === 'notFound'
      ? commitResult({ ...entry, status: 'skipped', reason: 'notFound' })
      : commitResult({ ...entry, status: 'failed', reason: 'readFailed' });
  }

  const { nickname } = current;
  const unchanged = { ...entry, before: nickname, after: nickname };
  const plan = await planNickname({ nickname, state });
  if (plan.action === 'skip') {
    const stateAfter = plan.state ?? state;
    return commitResult({ ...unchanged, status: 'skipped', reason: plan.reason, stateAfter });
  }

  const intended: OperationEntry = {
    ...unchanged,
    status: 'intended',
    reason: plan.isTruncated ? 'tooLong' : null,
    after: plan.nickname,
    stateAfter: plan.state,
  };
  if (plan.nickname === nickname) return commitResult(confirmEntry(intended));

  journal.commitIntent(intended);
  const writeErrorCode = await addressBook
    .setNickname(contactId, plan.nickname)
    .catch(getContactErrorCode);
  const readBack = await tryReadNickname(addressBook, contactId);
  if ('errorCode' in readBack) return commitResult(markUnverified(intended, readBack.errorCode));
  if (readBack.nickname !== nickname) {
    // The log holds what the address book stored, which can be a normalized form of the plan.
    return commitResult(confirmEntry({ ...intended, after: readBack.nickname }));
  }

  const reason: FailureReason = writeErrorCode ? 'writeRefused' : 'notSaved';
  const stateAfter = plan.stateOnFailure ?? state;
  return commitResult({ ...unchanged, status: 'failed', reason, stateAfter });
}

/** Reads nothing from the address book, where a failed lookup can list every contact. */
export function skipMissingContact({ journal }: NicknameWriter, queuedEntry: OperationEntry): void {
  const state = journal.readTagState(queuedEntry.contactId);
  const states = { stateBefore: state, stateAfter: state };
  journal.commitResult({ ...queuedEntry, ...states, status: 'skipped', reason: 'notFound' });
}

/**
 * Settles every write that an interruption left with an unknown result: one that reached the address
 * book is committed, and one that did not is queued again. Safe to repeat. It must run before any
 * new write, and never while an operation is running.
 */
export async function reconcileIntendedEntries(dependencies: TaggingDependencies): Promise<void> {
  const entries = readIntendedEntries(dependencies.database);
  if (entries.length === 0) return;
  const { journal, addressBook } = createNicknameWriter(dependencies);
  for (const entry of entries) {
    const current = await tryReadNickname(addressBook, entry.contactId);
    if ('errorCode' in current) journal.commitResult(markUnverified(entry, current.errorCode));
    else if (wasWriteApplied(entry, current.nickname)) journal.commitResult(confirmEntry(entry));
    else journal.commitResult(requeueEntry(entry));
  }
}

/** The nickname can have been edited since the interruption, so the added words are evidence too. */
function wasWriteApplied({ before, after }: OperationEntry, nickname: string | null): boolean {
  if (nickname === after) return true;
  const { addedWords } = compareWords(before, after);
  const currentWords = splitWords(nickname);
  return addedWords.length > 0 && addedWords.every((word) => currentWords.includes(word));
}

function confirmEntry(entry: OperationEntry): OperationEntry {
  if (entry.reason === 'tooLong') return { ...entry, status: 'failed' };
  return { ...entry, status: entry.before === entry.after ? 'unchanged' : 'written' };
}

function requeueEntry(entry: OperationEntry): OperationEntry {
  const { stateBefore } = entry;
  return {
    ...entry,
    status: 'queued',
    reason: null,
    before: null,
    after: null,
    stateAfter: stateBefore,
  };
}

/** Records the tags of both possible nicknames as the app's, so that a retry or a clear finds them. */
function markUnverified(entry: OperationEntry, errorCode: ContactErrorCode): OperationEntry {
  const { stateBefore, stateAfter } = entry;
  const baseState = stateBefore ?? stateAfter;
  const appliedTags = [...(stateBefore?.appliedTags ?? []), ...(stateAfter?.appliedTags ?? [])];
  return {
    ...entry,
    status: errorCode === 'notFound' ? 'skipped' : 'failed',
    reason: errorCode === 'notFound' ? 'notFound' : 'readFailed',
    stateAfter: baseState && {
      ...baseState,
      appliedTags: [...new Set(appliedTags)],
      textAfterClear: stateAfter?.textAfterClear ?? baseState.textAfterClear,
    },
  };
}

async function tryReadNickname(addressBook: AddressBook, contactId: string): Promise<ReadResult> {
  try {
    return { nickname: await addressBook.readNickname(contactId) };
  } catch (error) {
    return { errorCode: getContactErrorCode(error) };
  }
}

/** Rethrows an `error` that is not limited to one contact. */
function getContactErrorCode(error: unknown): ContactErrorCode {
  if (isContactError(error)) return error.code;
  throw error;
}
