import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../components/TranslationContext';
import type { TabScreenProps } from '../../navigation/routes';
import { useAppStore } from '../../stores/StoresContext';
import { LoadErrorState } from '../shared/LoadErrorState';
import { useBackButton } from '../shared/useBackButton';
import { useRunAction } from '../shared/useRunAction';
import { useSelection } from '../shared/useSelection';
import { CallList } from './CallList';
import { useDeleteCalls } from './useDeleteCalls';

export function RecentsScreen({ navigation }: TabScreenProps<'Recents'>): ReactElement {
  const { t } = useTranslation();
  const status = useAppStore('calls', (state) => state.status);
  const calls = useAppStore('calls', (state) => state.calls);
  const reloadCalls = useAppStore('calls', (state) => state.reloadCalls);
  const confirm = useConfirm();
  const runAction = useRunAction();
  const deleteCalls = useDeleteCalls();
  const selection = useSelection<number>();
  const [isEditing, setIsEditing] = useState(false);
  const selectedCount = selection.selectedIds.size;

  useBackButton(isEditing, stopEditing);

  function stopEditing(): void {
    setIsEditing(false);
    selection.setSelectedIds([]);
  }

  function deleteSelected(): void {
    deleteCalls([...selection.selectedIds]);
    stopEditing();
  }

  async function clearAll(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('recents.clearTitle', { count: calls.length }),
      message: t('recents.clearMessage'),
      confirmLabel: t('recents.clearAll'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteCalls(calls.map(({ record }) => record.id));
    stopEditing();
  }

  function renderContent(): ReactElement {
    if (status === 'loading') return <LoadingState message={t('recents.loading')} />;
    if (status === 'error') {
      return (
        <LoadErrorState
          title={t('recents.loadFailedTitle')}
          message={t('recents.loadFailedMessage')}
          onRetry={reloadCalls}
        />
      );
    }
    if (calls.length === 0) {
      return (
        <EmptyState
          icon="phone-outgoing-outline"
          title={t('recents.emptyTitle')}
          message={t('recents.emptyMessage')}
          action={{ label: t('recents.openKeypad'), onPress: () => navigation.navigate('Dialer') }}
        />
      );
    }
    return (
      <CallList calls={calls} selection={selection} isEditing={isEditing} onDelete={deleteCalls} />
    );
  }

  const editButton = isEditing ? (
    <Button variant="text" label={t('common.done')} onPress={stopEditing} />
  ) : (
    <Button variant="text" label={t('common.edit')} onPress={() => setIsEditing(true)} />
  );

  return (
    <Screen
      header={<TabHeader title={t('recents.title')} actions={calls.length > 0 && editButton} />}
      footer={
        isEditing && (
          <View style={styles.editActions}>
            <Button
              variant="destructiveText"
              label={t('recents.clearAll')}
              onPress={() => runAction(clearAll)}
            />
            <Button
              variant="destructive"
              label={
                selectedCount > 0
                  ? t('recents.deleteSelected', { count: selectedCount })
                  : t('common.delete')
              }
              isDisabled={selectedCount === 0}
              onPress={deleteSelected}
              style={styles.deleteButton}
            />
          </View>
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  editActions: { flexDirection: 'row', gap: 12 },
  deleteButton: { flex: 1 },
});
