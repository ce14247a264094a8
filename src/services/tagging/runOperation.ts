import {
  finishOperation,
  readEntries,
  readOperation,
  readOperations,
} from '../database/operationRepository';
import type { JobControl } from '../scheduling/jobControl';
import type { NamedContact } from './namedContact';
import { needsSettling, type Operation } from './operation';
import { createRequestPlanner, NOT_FOUND_PLAN } from './requestPlanner';
import {
  createNicknameWriter,
  reconcileIntendedEntries,
  writeNickname,
  type TaggingDependencies,
} from './writeNickname';

/**
 * Writes the queued entries of an operation and finishes it. Starting and resuming are the same
 * call. `contacts` is every visible contact. When this rejects, the operation stays resumable.
 */
export async function runOperation(
  dependencies: TaggingDependencies,
  operationId: number,
  contacts: readonly NamedContact[],
  control: JobControl,
): Promise<Operation> {
  const { database } = dependencies;
  const { request } = readOperation(database, operationId);
  if (request.kind === 'merge') throw new Error(`Operation ${operationId} is a merge`);
  await reconcileIntendedEntries(dependencies);

  const writer = createNicknameWriter(dependencies);
  const planRequest = createRequestPlanner(database, request);
  const contactsById = new Map(contacts.map((target) => [target.contact.id, target]));
  const entries = readEntries(database, operationId);
  const queuedEntries = entries.filter((entry) => entry.status === 'queued');
  let completedCount = entries.length - queuedEntries.length;
  await control.reportProgress(completedCount, entries.length);

  for (const entry of queuedEntries) {
    if (control.isCancelled()) break;
    const target = contactsById.get(entry.contactId);
    await writeNickname(writer, entry, (current) =>
      target ? planRequest(target, current) : NOT_FOUND_PLAN,
    );
    completedCount += 1;
    await control.reportProgress(completedCount, entries.length);
  }

  finishOperation(database, operationId);
  return readOperation(database, operationId);
}

/** Finishes an interrupted operation without writing. What it already wrote stays, and is logged. */
export async function discardOperation(
  dependencies: TaggingDependencies,
  operationId: number,
): Promise<void> {
  await reconcileIntendedEntries(dependencies);
  finishOperation(dependencies.database, operationId);
}

/**
 * Runs at launch. Finishes the interrupted operations that `needsSettling` selects. The others
 * remain for the resume offer.
 */
export async function settleInterruptedOperations(
  dependencies: TaggingDependencies,
): Promise<void> {
  const { database } = dependencies;
  await reconcileIntendedEntries(dependencies);
  for (const operation of readOperations(database)) {
    if (needsSettling(operation)) finishOperation(database, operation.id);
  }
}
