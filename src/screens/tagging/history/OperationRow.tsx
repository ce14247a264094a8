import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { Icon, type IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useTranslation } from '../../../components/TranslationContext';
import {
  ENTRY_RESULTS,
  getCompletedCount,
  type Operation,
  type OperationRequest,
} from '../../../services/tagging/operation';
import { useAppStore } from '../../../stores/StoresContext';
import { getRequestTitle } from '../shared/tagLabels';
import { OperationStatusLine } from './OperationStatusLine';

const KIND_ICONS: Record<OperationRequest['kind'], IconName> = {
  batch: 'tag-multiple-outline',
  trial: 'flask-outline',
  single: 'tag-outline',
  edit: 'pencil-outline',
  clearMatched: 'tag-off-outline',
  clearAll: 'eraser',
  restore: 'backup-restore',
  undo: 'undo',
  merge: 'call-merge',
};

interface OperationRowProps {
  operation: Operation;
  /** The operation that `operation` reverts, when it is an undo. */
  undoneOperation: Operation | undefined;
  isUndone: boolean;
}

export function OperationRow({
  operation,
  undoneOperation,
  isUndone,
}: OperationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readEntries = useAppStore('operations', (state) => state.readEntries);
  const { request, counts } = operation;
  // The duplicates feature shows a merge and its undo on one screen.
  const subject = undoneOperation?.request.kind === 'merge' ? undoneOperation : operation;
  const onlyContactName = useMemo(() => {
    const hasOneContact = getCompletedCount(operation) + operation.remainingCount === 1;
    return hasOneContact ? readEntries(operation.id)[0]?.contactName : undefined;
  }, [operation, readEntries]);

  function listDetails(): (string | undefined)[] {
    if (subject.request.kind === 'merge') {
      const { contactName, contactCount } = subject.request;
      return [contactName, t('common.contactCount', { count: contactCount })];
    }
    const results = ENTRY_RESULTS.filter((result) => counts[result] > 0);
    return [
      onlyContactName,
      ...results.map((result) => t(`tagging.resultCounts.${result}`, { total: counts[result] })),
    ];
  }

  function openDetails(): void {
    const routeName = subject.request.kind === 'merge' ? 'MergeDetails' : 'OperationDetails';
    navigation.navigate(routeName, { operationId: subject.id });
  }

  const title = undoneOperation
    ? t('tagging.history.undoOf', { operation: getRequestTitle(t, undoneOperation.request) })
    : getRequestTitle(t, request);
  return (
    <ListRow
      title={title}
      subtitle={listDetails().filter(Boolean).join(' · ')}
      numberOfLines={2}
      leading={
        <IconTile icon={KIND_ICONS[request.kind]} tone={counts.failed > 0 ? 'warning' : 'accent'} />
      }
      trailing={<Icon name="chevron-right" size={20} />}
      onPress={openDetails}
    >
      <OperationStatusLine operation={operation} isUndone={isUndone} />
    </ListRow>
  );
}
