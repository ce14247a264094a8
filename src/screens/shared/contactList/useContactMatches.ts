import { useMemo } from 'react';

import { searchByText, type TextMatch } from '../../../services/search/searchByText';
import { useAppStore } from '../../../stores/StoresContext';

/** The contacts that match `query`, among `contactIds` or, without it, among all contacts. */
export function useContactMatches(query: string, contactIds?: readonly string[]): TextMatch[] {
  const index = useAppStore('contacts', (state) => state.index);
  const includedIds = useMemo(() => contactIds && new Set(contactIds), [contactIds]);
  return useMemo(() => {
    const matches = searchByText(index, query);
    return includedIds ? matches.filter(({ contact }) => includedIds.has(contact.id)) : matches;
  }, [includedIds, index, query]);
}
