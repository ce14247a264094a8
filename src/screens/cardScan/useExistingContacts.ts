import { ExistingContactIndex } from '../../services/cardScan/ExistingContactIndex';
import type { ContactSummary } from '../../services/contacts/contact';
import { useAppStore } from '../../stores/StoresContext';

/** Several components use the index, and building it reads every number of every contact. */
const indexByContacts = new WeakMap<readonly ContactSummary[], ExistingContactIndex>();

export function useExistingContacts(): Pick<ExistingContactIndex, 'findContact'> {
  const contacts = useAppStore('contacts', (state) => state.contacts);
  const defaultRegion = useAppStore('contacts', (state) => state.defaultRegion);
  const index = indexByContacts.get(contacts) ?? new ExistingContactIndex(contacts, defaultRegion);
  indexByContacts.set(contacts, index);
  return index;
}
