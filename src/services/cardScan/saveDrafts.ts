import { addContactWithPhoto } from '../contacts/saveContact';
import { readScanDraft } from '../database/scanDraftRepository';
import type { AddressBook } from '../platform/addressBook';
import type { JobControl } from '../scheduling/jobControl';
import { areDraftFieldsValid, createDraftContact } from './draftFields';
import { closeDraft, type DraftDependencies } from './draftLifecycle';
import type { ExistingContactIndex } from './ExistingContactIndex';

interface SaveDependencies extends DraftDependencies {
  addressBook: AddressBook;
  /** The contacts that must not be added again. Each save adds to it. */
  existingContacts: ExistingContactIndex;
}

export type SaveResult =
  { outcome: 'saved'; contactId: string } | { outcome: 'duplicate' | 'invalid' };

export type SaveCounts = Record<SaveResult['outcome'] | 'failed', number>;

/**
 * Adds the contact of a `ready` draft, then closes the draft. Rejects when the write fails, and
 * leaves the draft open. After an interruption between the two steps, the next save finds the
 * contact in `existingContacts` and reports a duplicate.
 */
export async function saveDraft(
  dependencies: SaveDependencies,
  draftId: number,
): Promise<SaveResult> {
  const { addressBook, database, existingContacts } = dependencies;
  const draft = readScanDraft(database, draftId);
  if (draft?.state !== 'ready' || !areDraftFieldsValid(draft.fields)) return { outcome: 'invalid' };
  if (existingContacts.findContact(draft.fields)) return { outcome: 'duplicate' };

  const contact = createDraftContact(draft.fields);
  // Before the write, because a write that fails can still have added the contact.
  existingContacts.addContact(contact);
  const contactId = await addContactWithPhoto(addressBook, contact, null);
  await closeDraft(dependencies, draft, 'saved');
  return { outcome: 'saved', contactId };
}

/** Saves each draft in turn. A draft that cannot be saved is counted and stays open. */
export async function saveDrafts(
  dependencies: SaveDependencies,
  draftIds: readonly number[],
  jobControl: JobControl,
): Promise<SaveCounts> {
  const counts: SaveCounts = { saved: 0, duplicate: 0, invalid: 0, failed: 0 };
  for (const [index, draftId] of draftIds.entries()) {
    if (jobControl.isCancelled()) break;
    const result = await saveDraft(dependencies, draftId).catch(() => null);
    counts[result?.outcome ?? 'failed'] += 1;
    await jobControl.reportProgress(index + 1, draftIds.length);
  }
  return counts;
}
