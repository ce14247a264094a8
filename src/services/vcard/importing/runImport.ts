import { addContactWithPhoto, PartialSaveError } from '../../contacts/saveContact';
import { writePhoto } from '../../contacts/verifiedWrites';
import { getContactTitle } from '../../names/displayName';
import { hasErrorCode, isContactError, type AddressBook } from '../../platform/addressBook';
import type { JobControl } from '../../scheduling/jobControl';
import { insertMemberships, type Membership } from '../categories';
import { decodePhoto } from '../photo';
import type { TransferDependencies } from '../transferDependencies';
import type { Addition, ImportItem, ImportPlan, Supplement } from './importPlan';

export type WriteProblemReason =
  /** The contact was not added. */
  | 'writeRefused'
  /** The contact was added, but the address book dropped some of its fields. */
  | 'partlySaved'
  /** The photo is corrupt or was refused. */
  | 'photoNotSaved';

export interface WriteProblem {
  position: number;
  name: string;
  reason: WriteProblemReason;
}

export interface ImportResult {
  status: 'completed' | 'cancelled' | 'permissionDenied';
  addedCount: number;
  /** Existing contacts that gained a photo or a group. */
  updatedCount: number;
  /** Additions that the address book refused. */
  failedCount: number;
  problems: WriteProblem[];
}

/**
 * A refused write is recorded and the import goes on; loss of permission stops it. If the app is
 * killed, importing the file again adds the remaining contacts, photos and groups.
 */
export async function runImport(
  { addressBook, database }: TransferDependencies,
  plan: ImportPlan,
  jobControl: JobControl,
): Promise<ImportResult> {
  const result: ImportResult = {
    status: 'completed',
    addedCount: 0,
    updatedCount: 0,
    failedCount: 0,
    problems: [],
  };
  const memberships: Membership[] = [];
  const items: (Addition | Supplement)[] = [...plan.additions, ...plan.supplements];

  function recordProblem({ position, contact }: ImportItem, reason: WriteProblemReason): void {
    result.problems.push({ position, name: getContactTitle(contact), reason });
  }

  /** Resolves to null when the contact was not added. */
  async function addContact(addition: Addition): Promise<string | null> {
    try {
      // The photo is saved separately, so that its failure has a reason of its own.
      return await addContactWithPhoto(addressBook, addition.contact, null);
    } catch (error) {
      if (error instanceof PartialSaveError) {
        recordProblem(addition, 'partlySaved');
        return error.contactId;
      }
      if (!isContactError(error)) throw error;
      recordProblem(addition, 'writeRefused');
      return null;
    }
  }

  async function importItem(item: Addition | Supplement): Promise<void> {
    const isAddition = !('contactId' in item);
    const contactId = isAddition ? await addContact(item) : item.contactId;
    if (contactId === null) {
      result.failedCount += 1;
      return;
    }
    if (isAddition) result.addedCount += 1;
    memberships.push({ contactId, groupNames: item.groupNames });
    if (item.photoBase64 && !(await savePhoto(addressBook, contactId, item.photoBase64))) {
      recordProblem(item, 'photoNotSaved');
    } else if (!isAddition) {
      result.updatedCount += 1;
    }
  }

  try {
    for (const [index, item] of items.entries()) {
      if (jobControl.isCancelled()) return { ...result, status: 'cancelled' };
      await importItem(item);
      await jobControl.reportProgress(index + 1, items.length);
    }
    return result;
  } catch (error) {
    if (hasErrorCode(error, 'permissionDenied')) return { ...result, status: 'permissionDenied' };
    throw error;
  } finally {
    insertMemberships(database, memberships);
  }
}

/** Resolves to false when the photo is corrupt or refused. Never replaces an existing photo. */
async function savePhoto(
  addressBook: AddressBook,
  contactId: string,
  photoBase64: string,
): Promise<boolean> {
  const photo = decodePhoto(photoBase64);
  if (!photo) return false;
  try {
    if (!(await addressBook.readPhoto(contactId))) await writePhoto(addressBook, contactId, photo);
    return true;
  } catch (error) {
    if (!isContactError(error)) throw error;
    return false;
  }
}
