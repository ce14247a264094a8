import { useMemo, type ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { useTranslation } from '../../../components/TranslationContext';
import type { StackScreenProps } from '../../../navigation/routes';
import { findUndoneOperationIds, type Operation } from '../../../services/tagging/operation';
import { useAppStore } from '../../../stores/StoresContext';
import { ContactsGate } from '../../shared/ContactsGate';
import { CardList } from '../shared/CardList';
import { OperationRow } from './OperationRow';

export function OperationHistoryScreen({
  navigation,
}: StackScreenProps<'OperationHistory'>): ReactElement {
  const { t } = useTranslation();
  const operations = useAppStore('operations', (state) => state.operations);
  const undoneIds = useMemo(() => findUndoneOperationIds(operations), [operations]);

  function findUndoneOperation({ request }: Operation): Operation | undefined {
    if (request.kind !== 'undo') return undefined;
    return operations.find(({ id }) => id === request.operationId);
  }

  return (
    <Screen header={<StackHeader title={t('manage.history')} />}>
      <ContactsGate>
        {operations.length > 0 ? (
          <CardList
            items={operations}
            getKey={(operation) => String(operation.id)}
            renderRow={(operation) => (
              <OperationRow
                operation={operation}
                undoneOperation={findUndoneOperation(operation)}
                isUndone={undoneIds.has(operation.id)}
              />
            )}
          />
        ) : (
          <EmptyState
            icon="history"
            title={t('tagging.history.emptyTitle')}
            message={t('tagging.history.emptyMessage')}
            action={{
              label: t('tagging.batch.write'),
              onPress: () => navigation.navigate('BatchWrite'),
            }}
          />
        )}
      </ContactsGate>
    </Screen>
  );
}
