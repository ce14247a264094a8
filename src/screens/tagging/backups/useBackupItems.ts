import { useMemo } from 'react';

import { searchByText } from '../../../services/search/searchByText';
import { listBackups, type BackupListItem } from '../../../services/tagging/backupList';
import { useAppStore } from '../../../stores/StoresContext';

interface BackupItems {
  allItems: BackupListItem[];
  /** The items whose contact or original nickname matches the query. */
  matchingItems: BackupListItem[];
}

export function useBackupItems(query: string): BackupItems {
  const index = useAppStore('contacts', (state) => state.index);
  const backups = useAppStore('tagging', (state) => state.backups);
  const tagStates = useAppStore('tagging', (state) => state.tagStates);
  const searchText = query.trim().toLowerCase();

  const allItems = useMemo(
    () => listBackups(index.entries, backups, tagStates),
    [index, backups, tagStates],
  );
  const matchingItems = useMemo(() => {
    if (searchText === '') return allItems;
    const matchingIds = new Set(searchByText(index, searchText).map(({ contact }) => contact.id));
    return allItems.filter(
      ({ contact, originalNickname }) =>
        matchingIds.has(contact.id) || originalNickname?.toLowerCase().includes(searchText),
    );
  }, [allItems, index, searchText]);

  return { allItems, matchingItems };
}
