import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import { useAppStore } from '../../stores/StoresContext';
import { useRunAction } from './useRunAction';

/** Returns a function that restores recycle bin entries and reports the result in a toast. */
export function useRestoreContacts(): (entryIds: readonly number[]) => void {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const restoreEntries = useAppStore('recycleBin', (state) => state.restoreEntries);

  return (entryIds) =>
    runAction(async () => {
      const { ids, failedCount } = await restoreEntries(entryIds);
      showToast(
        failedCount > 0
          ? t('recycleBin.restoredWithFailures', { restoredCount: ids.length, failedCount })
          : t('recycleBin.restored', { count: ids.length }),
      );
    });
}
