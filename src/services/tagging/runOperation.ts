import { isSamePerson } from '../contacts/fingerprint';
import { finishOperation, readEntries, readOperation } from '../database/operationRepository';
import type { AddressBook } from '../platform/addressBook';
import type { JobControl } from '../scheduling/jobControl';
import type { NamedContact } from './namedContact';
import type { Operation } from './operation';
import { createRequestPlanner } from './requestPlanner';
import {
  createNicknameWriter,
  reconcileIntendedEntries,
  skipMissingContact,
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
  const { database, addressBook } = dependencies;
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
    // A batch only adds tags, so it omits the read that protects another person's text.
    if (target && (request.kind === 'batch' || !(await isIdReused(addressBook, target)))) {
      await writeNickname(writer, entry, (current) => planRequest(target, current));
    } else {
      skipMissingContact(writer, entry);
    }
    completedCount += 1;
    await control.reportProgress(completedCount, entries.length);
  }

  finishOperation(database, operationId);
  return readOperation(database, operationId);
}

/** Whether a sync gave the contact id to another person after `contact` was loaded. */
async function isIdReused(addressBook: AddressBook, { contact }: NamedContact): Promise<boolean> {
  // `writeNickname` reads the contact too, and reports why that fails.
  const current = await addressBook.readContact(contact.id).catch(() => null);
  return current !== null && !isSamePerson(contact, current);
}

/** Finishes an interrupted operation without writing. What it already wrote stays, and is logged. */
export async function discardOperation(
  dependencies: TaggingDependencies,
  operationId: number,
): Promise<void> {
  await reconcileIntendedEntries(dependencies);
  finishOperation(dependencies.database, operationId);
}
