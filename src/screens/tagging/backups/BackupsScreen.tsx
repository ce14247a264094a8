import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { SearchField } from '../../../components/SearchField';
import { Section } from '../../../components/Section';
import { useTranslation } from '../../../components/TranslationContext';
import type { StackScreenProps } from '../../../navigation/routes';
import type { BackupListItem } from '../../../services/tagging/backupList';
import type { ConflictResolution } from '../../../services/tagging/operation';
import { ContactsGate } from '../../shared/ContactsGate';
import { LimitedAccessBanner } from '../../shared/LimitedAccessBanner';
import { useSelection } from '../../shared/useSelection';
import { CardList } from '../shared/CardList';
import { MessageCard } from '../shared/MessageCard';
import { useRunOperation } from '../shared/useRunOperation';
import { BackupFileSheet } from './BackupFileSheet';
import { BackupRow } from './BackupRow';
import { ConflictBanner } from './ConflictBanner';
import { RestoreSheet } from './RestoreSheet';
import { useBackupImport } from './useBackupImport';
import { useBackupItems } from './useBackupItems';

export function BackupsScreen({ navigation }: StackScreenProps<'Backups'>): ReactElement {
  const { t } = useTranslation();
  const { outcomeSheet, importBackupFile } = useBackupImport();
  const { selectedIds, toggleId, setSelectedIds } = useSelection<string>();
  const [query, setQuery] = useState('');
  const [isFileSheetOpen, setIsFileSheetOpen] = useState(false);
  const [itemsToRestore, setItemsToRestore] = useState<BackupListItem[] | null>(null);
  const { allItems, matchingItems } = useBackupItems(query);
  const runOperation = useRunOperation((operationId) => {
    setSelectedIds([]);
    navigation.navigate('OperationSummary', { operationId });
  });

  const hasBackups = allItems.length > 0;
  const selectedItems = allItems.filter(({ contact }) => selectedIds.has(contact.id));
  const hasSelection = selectedItems.length > 0;
  const conflictCount = allItems.filter((item) => item.hasConflict).length;

  function restoreItems(items: BackupListItem[], conflictResolution: ConflictResolution): void {
    setItemsToRestore(null);
    runOperation(({ startOperation }) =>
      startOperation({ kind: 'restore', conflictResolution }, items),
    );
  }

  function toggleAll(): void {
    setSelectedIds(hasSelection ? [] : matchingItems.map(({ contact }) => contact.id));
  }

  const fileButton = (
    <IconButton
      icon="tray-arrow-up"
      label={t('tagging.backupFile.title')}
      onPress={() => setIsFileSheetOpen(true)}
    />
  );
  const restoreButton = (
    <Button
      label={
        hasSelection
          ? t('tagging.backups.restoreSelected', { total: selectedItems.length })
          : t('tagging.backups.restoreAll')
      }
      onPress={() => setItemsToRestore(hasSelection ? selectedItems : allItems)}
    />
  );
  const listHeader = (
    <>
      <LimitedAccessBanner />
      <SearchField
        placeholder={t('tagging.backups.searchPlaceholder')}
        value={query}
        onChange={setQuery}
      />
      {conflictCount > 0 && <ConflictBanner count={conflictCount} />}
      {matchingItems.length > 0 && (
        <View style={styles.listTitle}>
          <Section title={t('common.contactCount', { count: matchingItems.length })} />
          <Button
            variant="text"
            label={t(hasSelection ? 'common.deselectAll' : 'common.selectAll')}
            onPress={toggleAll}
          />
        </View>
      )}
    </>
  );

  return (
    <Screen
      header={<StackHeader title={t('manage.backups')} actions={hasBackups && fileButton} />}
      footer={(hasSelection || matchingItems.length > 0) && restoreButton}
    >
      <ContactsGate>
        {hasBackups ? (
          <CardList
            items={matchingItems}
            getKey={({ contact }) => contact.id}
            renderRow={(item) => (
              <BackupRow
                item={item}
                isChecked={selectedIds.has(item.contact.id)}
                onPress={() => toggleId(item.contact.id)}
              />
            )}
            header={listHeader}
            emptyContent={
              <MessageCard
                icon="magnify"
                title={t('common.noResults')}
                message={t('tagging.backups.noResultsMessage')}
              />
            }
          />
        ) : (
          <EmptyState
            icon="backup-restore"
            title={t('tagging.backups.emptyTitle')}
            message={t('tagging.backups.emptyMessage')}
            action={{ label: t('tagging.backupFile.import'), onPress: importBackupFile }}
          />
        )}
      </ContactsGate>
      {itemsToRestore && (
        <RestoreSheet
          items={itemsToRestore}
          onRestore={(conflictResolution) => restoreItems(itemsToRestore, conflictResolution)}
          onClose={() => setItemsToRestore(null)}
        />
      )}
      {isFileSheetOpen && (
        <BackupFileSheet onImport={importBackupFile} onClose={() => setIsFileSheetOpen(false)} />
      )}
      {outcomeSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -12,
    marginRight: -12,
    marginBottom: -8,
  },
});
