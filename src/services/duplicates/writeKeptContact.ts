import type { Contact } from '../contacts/contact';
import { createFingerprint } from '../contacts/fingerprint';
import { readExistingContact, writeChangedFields } from '../contacts/verifiedWrites';
import { saveFingerprints } from '../database/contactLinkRepository';
import type { MergeDependencies } from './mergeSource';

/**
 * Patches the kept contact from `current` to `target`, and resolves to it as read back.
 *
 * A merge can change the name and the numbers at once, which `relinkContacts` would take for another
 * person. So during the write the stored fingerprint matches both the old and the new contact.
 */
export async function writeKeptContact(
  { database, addressBook }: MergeDependencies,
  current: Contact,
  target: Contact,
): Promise<Contact> {
  const interimFingerprint = createFingerprint({ ...current, phones: target.phones });
  saveFingerprints(database, new Map([[current.id, interimFingerprint]]));
  await writeChangedFields(addressBook, current, target);
  const saved = await readExistingContact(addressBook, current.id);
  saveFingerprints(database, new Map([[current.id, createFingerprint(saved)]]));
  return saved;
}
