import { useMemo } from 'react';

import type { Operation, OperationEntry } from '../../../services/tagging/operation';
import { useAppStore } from '../../../stores/StoresContext';

interface OperationWithEntries {
  operation: Operation;
  entries: OperationEntry[];
}

/** Null until the store has read the operation, which waits for a read of the address book. */
export function useOperation(operationId: number): OperationWithEntries | null {
  const readEntries = useAppStore('operations', (state) => state.readEntries);
  const operation = useAppStore('operations', (state) =>
    state.operations.find(({ id }) => id === operationId),
  );
  return useMemo(
    () => (operation ? { operation, entries: readEntries(operation.id) } : null),
    [operation, readEntries],
  );
}
