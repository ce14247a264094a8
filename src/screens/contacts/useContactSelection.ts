import { useCallback, useMemo, useState } from 'react';

import type { ContactSummary } from '../../services/contacts/contact';
import type { TextMatch } from '../../services/search/searchByText';
import { useAppStore } from '../../stores/StoresContext';
import { useSelection } from '../shared/useSelection';

interface ContactSelection {
  isActive: boolean;
  selectedIds: ReadonlySet<string>;
  /** The selected contacts that still exist. */
  contactIds: string[];
  isAllSelected: boolean;
  startSelection(): void;
  finishSelection(): void;
  /** Also starts selecting. */
  toggleContact(contact: ContactSummary): void;
  toggleAll(): void;
}

/** The selection survives a change of query or group. "Select all" adds the listed `matches`. */
export function useContactSelection(matches: readonly TextMatch[]): ContactSelection {
  const contactsById = useAppStore('contacts', (state) => state.contactsById);
  const [isActive, setIsActive] = useState(false);
  const { selectedIds, toggleId, setSelectedIds } = useSelection<string>();
  const contactIds = useMemo(
    () => [...selectedIds].filter((id) => contactsById.has(id)),
    [contactsById, selectedIds],
  );
  const isAllSelected =
    matches.length > 0 && matches.every(({ contact }) => selectedIds.has(contact.id));

  const toggleContact = useCallback(
    ({ id }: ContactSummary) => {
      setIsActive(true);
      toggleId(id);
    },
    [toggleId],
  );

  return {
    isActive,
    selectedIds,
    contactIds,
    isAllSelected,
    toggleContact,
    startSelection: () => setIsActive(true),
    finishSelection() {
      setIsActive(false);
      setSelectedIds([]);
    },
    toggleAll() {
      const listedIds = matches.map(({ contact }) => contact.id);
      setSelectedIds(isAllSelected ? [] : [...selectedIds, ...listedIds]);
    },
  };
}
