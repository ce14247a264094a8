import { useMemo, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { useTranslation } from '../../../components/TranslationContext';
import type { StackScreenProps } from '../../../navigation/routes';
import {
  findUndoneOperationIds,
  isNicknameChanged,
  isResumable,
  listEntries,
} from '../../../services/tagging/operation';
import { useAppStore } from '../../../stores/StoresContext';
import { CardList } from '../shared/CardList';
import { MessageCard } from '../shared/MessageCard';
import { getRequestTitle } from '../shared/tagLabels';
import { useRunOperation } from '../shared/useRunOperation';
import { EntryRow } from './EntryRow';
import { OperationGate, type OperationWithEntries } from './OperationGate';
import { OperationStatusLine } from './OperationStatusLine';
import { ResultCounts } from './ResultCounts';

export function OperationDetailsScreen({
  navigation,
  route,
}: StackScreenProps<'OperationDetails'>): ReactElement {
  return (
    <OperationGate operationId={route.params.operationId}>
      {(result) => <OperationDetails {...result} navigation={navigation} />}
    </OperationGate>
  );
}

interface OperationDetailsProps extends OperationWithEntries {
  navigation: StackScreenProps<'OperationDetails'>['navigation'];
}

function OperationDetails({ operation, entries, navigation }: OperationDetailsProps): ReactElement {
  const operationId = operation.id;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runOperation = useRunOperation((id) =>
    navigation.replace('OperationSummary', { operationId: id }),
  );
  const operations = useAppStore('operations', (state) => state.operations);
  const undoneIds = useMemo(() => findUndoneOperationIds(operations), [operations]);
  const listedEntries = listEntries(entries, ['failed', 'written', 'skipped']);
  const changedCount = entries.filter(isNicknameChanged).length;
  const isUndone = undoneIds.has(operationId);

  function confirmAndUndo(): void {
    runOperation(async ({ undoOperation }) => {
      const isConfirmed = await confirm({
        title: t('tagging.history.undoTitle', { count: changedCount }),
        message: t('tagging.history.undoMessage'),
        confirmLabel: t('common.undo'),
      });
      return isConfirmed ? undoOperation(operationId) : null;
    });
  }

  const footer = (
    <>
      {isResumable(operation) && (
        <Button
          label={t('tagging.resume.resume')}
          onPress={() => runOperation(({ resumeOperation }) => resumeOperation(operationId))}
        />
      )}
      {changedCount > 0 && !isUndone && (
        <Button variant="tonal" icon="undo" label={t('common.undo')} onPress={confirmAndUndo} />
      )}
    </>
  );

  return (
    <Screen header={<StackHeader title={getRequestTitle(t, operation.request)} />} footer={footer}>
      <CardList
        items={listedEntries}
        getKey={(entry) => String(entry.id)}
        renderRow={(entry) => <EntryRow entry={entry} />}
        header={
          <>
            <OperationStatusLine operation={operation} isUndone={isUndone} />
            <ResultCounts counts={operation.counts} />
            {listedEntries.length > 0 && <Section title={t('tagging.history.entries')} />}
          </>
        }
        emptyContent={
          <MessageCard
            icon="check"
            title={t('tagging.summary.unchanged')}
            message={t('tagging.history.nothingToUndo')}
          />
        }
      />
    </Screen>
  );
}
