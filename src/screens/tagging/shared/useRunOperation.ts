import { showToast } from '../../../components/Toast';
import { useTranslation } from '../../../components/TranslationContext';
import { hasErrorCode } from '../../../services/platform/addressBook';
import type { Operation } from '../../../services/tagging/operation';
import type { OperationsState } from '../../../stores/tagging/operationsStore';
import { useStores } from '../../../stores/StoresContext';
import { useRunAction } from '../../shared/useRunAction';

/** Resolves to null when the user declines a confirmation. */
type OperationStarter = (operations: OperationsState) => Promise<Operation | null>;

/** Returns a function that runs an operation, then passes its id to `showSummary`. */
export function useRunOperation(
  showSummary: (operationId: number) => void,
): (start: OperationStarter) => void {
  const { t } = useTranslation();
  const { operations } = useStores();
  const runAction = useRunAction();

  return (start) =>
    runAction(async () => {
      try {
        const operation = await start(operations.getState());
        if (operation) showSummary(operation.id);
      } catch (error) {
        if (!hasErrorCode(error, 'permissionDenied')) throw error;
        showToast(t('tagging.jobs.permissionLost'));
      }
    });
}
