import { createPhoneDirectory, type PhoneDirectory } from '../../services/calls/phoneDirectory';
import type { ContactSummary } from '../../services/contacts/contact';
import type { ContactsStore } from '../contactsStore';

export type GetDirectory = () => PhoneDirectory;

/** The returned function rebuilds the directory only when the contacts have changed. */
export function createDirectoryGetter(contactsStore: ContactsStore): GetDirectory {
  let cache: { contacts: readonly ContactSummary[]; directory: PhoneDirectory } | undefined;
  return () => {
    const { contacts, defaultRegion } = contactsStore.getState();
    if (cache?.contacts !== contacts) {
      cache = { contacts, directory: createPhoneDirectory(contacts, defaultRegion) };
    }
    return cache.directory;
  };
}
