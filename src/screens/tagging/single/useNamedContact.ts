import { useMemo } from 'react';

import { tokenizeName } from '../../../services/names/tokenizeName';
import type { NamedContact } from '../../../services/tagging/namedContact';
import { useAppStore } from '../../../stores/StoresContext';

/** Null when no visible contact has this id. */
export function useNamedContact(contactId: string): NamedContact | null {
  const contact = useAppStore('contacts', (state) => state.contactsById.get(contactId));
  return useMemo(() => (contact ? { contact, name: tokenizeName(contact) } : null), [contact]);
}
