import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../components/TranslationContext';
import {
  filterCertainGroups,
  type MergeAllSummary,
} from '../../services/duplicates/mergeAllGroups';
import { useAppStore, useServices, useStores } from '../../stores/StoresContext';
import { AsyncContent } from '../shared/AsyncContent';
import { ContactsGate } from '../shared/ContactsGate';
import { useRunAction } from '../shared/useRunAction';
import { GroupList } from './GroupList';
import { MergeAllSummarySheet } from './MergeAllSummarySheet';

export function DuplicatesScreen(): ReactElement {
  const { t } = useTranslation();
  const { addressBook } = useServices();
  const { duplicates, merges } = useStores();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const status = useAppStore('duplicates', (state) => state.status);
  const groups = useAppStore('duplicates', (state) => state.groups);
  const [summary, setSummary] = useState<MergeAllSummary | null>(null);
  const certainGroups = status === 'ready' ? filterCertainGroups(groups) : [];

  async function confirmAndMergeAll(): Promise<void> {
    const removedCount = certainGroups.reduce((sum, group) => sum + group.contacts.length - 1, 0);
    const leftOutCount = groups.length - certainGroups.length;
    const paragraphs = [
      !addressBook.supportsNotes && t('duplicates.notesLost'),
      t('duplicates.mergeAll.confirmMessage', { count: removedCount }),
      leftOutCount > 0 && t('duplicates.mergeAll.leftOut', { count: leftOutCount }),
      t('recycleBin.notRestorable'),
    ];
    const isConfirmed = await confirm({
      title: t('duplicates.mergeAll.confirmTitle', { count: certainGroups.length }),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('duplicates.mergeAll.confirm'),
      isDestructive: !addressBook.supportsNotes,
    });
    if (isConfirmed) setSummary(await merges.getState().mergeAll(certainGroups));
  }

  const retrySearch = (): void => runAction(duplicates.getState().refreshGroups);

  return (
    <Screen
      header={<StackHeader title={t('manage.duplicates')} />}
      footer={
        certainGroups.length > 0 && (
          <Button
            label={t('duplicates.mergeAll.action', { count: certainGroups.length })}
            onPress={() => runAction(confirmAndMergeAll)}
          />
        )
      }
    >
      <ContactsGate>
        <AsyncContent
          result={{ status, value: groups, error: null, retry: retrySearch }}
          loadingMessage={t('duplicates.searching')}
          errorTitle={t('duplicates.searchFailedTitle')}
        >
          {() => <GroupList groups={groups} />}
        </AsyncContent>
      </ContactsGate>
      {summary && <MergeAllSummarySheet summary={summary} onClose={() => setSummary(null)} />}
    </Screen>
  );
}
