import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SCREEN_MARGIN } from '../../components/theme/metrics';
import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import { RETENTION_DAYS } from '../../services/contacts/recycleBinRetention';
import type { RecycleBinEntry } from '../../stores/contactEditing/recycleBinStore';
import { useAppStore } from '../../stores/StoresContext';
import { LoadErrorState } from '../shared/LoadErrorState';
import { useRestoreContacts } from '../shared/useRestoreContacts';
import { useRunAction } from '../shared/useRunAction';
import { RecycleBinEntrySheet } from './RecycleBinEntrySheet';
import { RecycleBinRow } from './RecycleBinRow';

export function RecycleBinScreen(): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const restoreContacts = useRestoreContacts();
  const revision = useAppStore('contacts', (state) => state.revision);
  const { entries, hasLoadFailed, loadEntries, deleteEntriesForever } = useAppStore(
    'recycleBin',
    (state) => state,
  );
  const [openEntry, setOpenEntry] = useState<RecycleBinEntry | null>(null);
  const allIds = entries?.map((entry) => entry.id) ?? [];
  const retentionNotice = t('recycleBin.retention', { days: RETENTION_DAYS });

  useEffect(loadEntries, [loadEntries, revision]);

  async function confirmDeleteForever(entryIds: number[]): Promise<void> {
    const count = entryIds.length;
    const isConfirmed = await confirm({
      title: t('recycleBin.deleteForeverTitle', { count }),
      message: t('recycleBin.deleteForeverMessage'),
      confirmLabel: t('recycleBin.deleteForever'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteEntriesForever(entryIds);
    showToast(t('recycleBin.deletedForever', { count }));
  }

  async function confirmRestoreAll(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('recycleBin.restoreAllTitle', { count: allIds.length }),
      message: t('recycleBin.restoreAllMessage'),
      confirmLabel: t('recycleBin.restore'),
    });
    if (isConfirmed) restoreContacts(allIds);
  }

  function renderContent(): ReactElement {
    if (hasLoadFailed) {
      return (
        <LoadErrorState
          title={t('recycleBin.loadFailedTitle')}
          message={t('errors.unexpected')}
          onRetry={loadEntries}
        />
      );
    }
    if (!entries) return <LoadingState message={t('recycleBin.loading')} />;
    if (entries.length === 0) {
      return (
        <EmptyState
          icon="trash-can-outline"
          title={t('recycleBin.emptyTitle')}
          message={retentionNotice}
        />
      );
    }
    return (
      <FlashList
        data={entries}
        keyExtractor={(entry) => String(entry.id)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <AppText color="secondaryText" style={styles.notice}>
            {retentionNotice}
          </AppText>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
            <RecycleBinRow
              entry={item}
              onPress={() => setOpenEntry(item)}
              onRestore={() => restoreContacts([item.id])}
            />
          </CardSegment>
        )}
      />
    );
  }

  const emptyButton = allIds.length > 0 && (
    <Button
      variant="destructiveText"
      label={t('recycleBin.emptyBin')}
      onPress={() => runAction(() => confirmDeleteForever(allIds))}
    />
  );
  const restoreAllButton = allIds.length > 1 && (
    <Button
      variant="tonal"
      label={t('recycleBin.restoreAll')}
      onPress={() => runAction(confirmRestoreAll)}
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('manage.recycleBin')} actions={emptyButton} />}
      footer={restoreAllButton}
    >
      {renderContent()}
      {openEntry && (
        <RecycleBinEntrySheet
          contact={openEntry.contact}
          onRestore={() => restoreContacts([openEntry.id])}
          onDeleteForever={() => runAction(() => confirmDeleteForever([openEntry.id]))}
          onClose={() => setOpenEntry(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: SCREEN_MARGIN, paddingTop: 4 },
  notice: { marginBottom: 16 },
});
