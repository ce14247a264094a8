import { addContactWithPhoto } from '../contacts/saveContact';
import { readScanDraft } from '../database/scanDraftRepository';
import type { AddressBook } from '../platform/addressBook';
import type { JobControl } from '../scheduling/jobControl';
import { createCardContact, validateCardFields } from './cardContact';
import { closeDraft, type DraftDependencies } from './draftLifecycle';
import { ExistingContactIndex } from './ExistingContactIndex';
import type { ScanDraft } from './scanDraft';

interface SaveDependencies extends DraftDependencies {
  addressBook: AddressBook;
}

export interface SaveDraftsOptions {
  defaultRegion: string;
  /** `add` once the user has seen that the person exists and still wants a new contact. */
  onDuplicate: 'skip' | 'add';
}

type SaveOutcome = 'saved' | 'duplicate' | 'invalid' | 'failed';

export type SaveCounts = Record<SaveOutcome, number>;

async function saveDraft(
  dependencies: SaveDependencies,
  draft: ScanDraft,
  existingContacts: ExistingContactIndex,
): Promise<SaveOutcome> {
  if (validateCardFields(draft.fields)) return 'invalid';
  if (existingContacts.findContact(draft.fields)) return 'duplicate';

  const contact = createCardContact(draft.fields);
  // Before the write, because a write that fails can still have added the contact.
  existingContacts.addContact(contact);
  try {
    await addContactWithPhoto(dependencies.addressBook, contact, null);
  } catch {
    return 'failed';
  }
  await closeDraft(dependencies, draft, 'saved');
  return 'saved';
}

/**
 * Adds a contact for each of `draftIds` that is `ready`. A draft that is not saved stays as it is.
 *
 * The address book is read afresh, so a draft whose earlier save was interrupted after the contact
 * was added counts as a duplicate. Calls must not overlap.
 */
export async function saveDrafts(
  dependencies: SaveDependencies,
  draftIds: readonly number[],
  { defaultRegion, onDuplicate }: SaveDraftsOptions,
  jobControl: JobControl,
): Promise<SaveCounts> {
  const contacts = onDuplicate === 'skip' ? await dependencies.addressBook.listContacts() : [];
  const existingContacts = new ExistingContactIndex(contacts, defaultRegion);
  const counts: SaveCounts = { saved: 0, duplicate: 0, invalid: 0, failed: 0 };
  for (const [index, draftId] of draftIds.entries()) {
    if (jobControl.isCancelled()) break;
    const draft = readScanDraft(dependencies.database, draftId);
    if (draft?.state === 'ready') counts[await saveDraft(dependencies, draft, existingContacts)]++;
    await jobControl.reportProgress(index + 1, draftIds.length);
  }
  return counts;
}
