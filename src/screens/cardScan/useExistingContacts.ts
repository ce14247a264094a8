import { useMemo } from 'react';

import { ExistingContactIndex } from '../../services/cardScan/ExistingContactIndex';
import { useAppStore } from '../../stores/StoresContext';

export function useExistingContacts(): ExistingContactIndex {
  const contacts = useAppStore('contacts', (state) => state.contacts);
  const defaultRegion = useAppStore('contacts', (state) => state.defaultRegion);
  return useMemo(
    () => new ExistingContactIndex(contacts, defaultRegion),
    [contacts, defaultRegion],
  );
}
