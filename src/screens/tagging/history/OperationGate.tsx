import { useMemo, type ReactElement } from 'react';

import { LoadingState } from '../../../components/LoadingState';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { useTranslation } from '../../../components/TranslationContext';
import type { Operation, OperationEntry } from '../../../services/tagging/operation';
import { useAppStore } from '../../../stores/StoresContext';

export interface OperationWithEntries {
  operation: Operation;
  entries: OperationEntry[];
}

interface OperationGateProps {
  operationId: number;
  children: (result: OperationWithEntries) => ReactElement;
}

/** Shows a loading screen until the store has the operation, which waits for the address book. */
export function OperationGate({ operationId, children }: OperationGateProps): ReactElement {
  const { t } = useTranslation();
  const readEntries = useAppStore('operations', (state) => state.readEntries);
  const operation = useAppStore('operations', (state) =>
    state.operations.find(({ id }) => id === operationId),
  );
  const result = useMemo(
    () => operation && { operation, entries: readEntries(operation.id) },
    [operation, readEntries],
  );
  if (result) return children(result);

  return (
    <Screen header={<StackHeader />}>
      <LoadingState message={t('common.preparing')} />
    </Screen>
  );
}
