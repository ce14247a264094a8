import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import { useStores } from '../../stores/StoresContext';
import { useRunAction } from '../shared/useRunAction';

/** Returns a function that undoes a merge and reports the outcome in a toast. */
export function useUndoMerge(): (operationId: number) => void {
  const { t } = useTranslation();
  const { merges } = useStores();
  const runAction = useRunAction();
  return (operationId) =>
    runAction(async () => {
      await merges.getState().undoMerge(operationId);
      showToast(t('duplicates.undone'));
    });
}
