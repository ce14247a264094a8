import { isSamePerson } from '../contacts/fingerprint';
import { finishOperation, readEntries, readOperation } from '../database/operationRepository';
import type { AddressBook } from '../platform/addressBook';
import type { JobControl } from '../scheduling/jobControl';
import type { NamedContact } from './namedContact';
import type { NicknamePlan, NicknameRecord } from './nicknamePlan';
import type { Operation } from './operation';
import { createRequestPlanner, NOT_FOUND_PLAN } from './requestPlanner';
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

  async function planContact(target: NamedContact, current: NicknameRecord): Promise<NicknamePlan> {
    // A batch removes no text of the user's, so an unchanged nickname saves it the read of the contact.
    const needsCheck = request.kind !== 'batch' || current.nickname !== target.contact.nickname;
    if (needsCheck && (await isIdReused(addressBook, target))) return NOT_FOUND_PLAN;
    return planRequest(target, current);
  }

  for (const entry of queuedEntries) {
    if (control.isCancelled()) break;
    const target = contactsById.get(entry.contactId);
    if (target) await writeNickname(writer, entry, (current) => planContact(target, current));
    else skipMissingContact(writer, entry);
    completedCount += 1;
    await control.reportProgress(completedCount, entries.length);
  }

  finishOperation(database, operationId);
  return readOperation(database, operationId);
}

/** Whether a sync gave the contact id to another person after `contact` was loaded. */
async function isIdReused(addressBook: AddressBook, { contact }: NamedContact): Promise<boolean> {
  // A failed read is no evidence of reuse, and the write that follows reports its own failure.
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
