import { readExistingContact } from '../contacts/verifiedWrites';
import {
  finishOperation,
  insertOperation,
  insertQueuedEntry,
} from '../database/operationRepository';
import { getContactTitle } from '../names/displayName';
import { AddressBookError } from '../platform/addressBook';
import { planEdit } from './planEdit';
import {
  createNicknameWriter,
  reconcileIntendedEntries,
  writeNickname,
  type TaggingDependencies,
} from './writeNickname';

/**
 * Sets a nickname that the user typed, backed up and logged as an operation of its own. Does nothing
 * when the nickname is already equal. Rejects with `AddressBookError` when it was not saved.
 */
export async function editNickname(
  dependencies: TaggingDependencies,
  contactId: string,
  nickname: string | null,
): Promise<void> {
  const { database, addressBook } = dependencies;
  if ((await addressBook.readNickname(contactId)) === (nickname || null)) return;

  const operationId = insertOperation(database, { kind: 'edit', nickname });
  try {
    await editNicknameInOperation(dependencies, operationId, contactId, nickname);
  } finally {
    await reconcileIntendedEntries(dependencies);
    finishOperation(database, operationId);
  }
}

/**
 * Like `editNickname`, under an operation that the caller opens with `insertOperation` and closes
 * with `finishOperation`, as a merge does. Safe to repeat after an interruption.
 */
export async function editNicknameInOperation(
  dependencies: TaggingDependencies,
  operationId: number,
  contactId: string,
  nickname: string | null,
): Promise<void> {
  const { database, addressBook } = dependencies;
  await reconcileIntendedEntries(dependencies);
  const contact = await readExistingContact(addressBook, contactId);
  if (contact.nickname === (nickname || null)) return;

  const target = { contactId, contactName: getContactTitle(contact) };
  const { reason } = await writeNickname(
    createNicknameWriter(dependencies),
    insertQueuedEntry(database, operationId, target),
    (current) => planEdit(current, nickname),
  );
  if (reason !== null) {
    const code = reason === 'notFound' ? 'notFound' : 'writeRefused';
    throw new AddressBookError(code, `Nickname write of contact ${contactId} failed: ${reason}`);
  }
}
