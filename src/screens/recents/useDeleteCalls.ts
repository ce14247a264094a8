import { useCallback } from 'react';

import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import { useStores } from '../../stores/StoresContext';
import { useRunAction } from '../shared/useRunAction';

/** Returns a function that deletes call records and offers Undo. */
export function useDeleteCalls(): (recordIds: number[]) => void {
  const { calls } = useStores();
  const { t } = useTranslation();
  const runAction = useRunAction();

  return useCallback(
    (recordIds) =>
      runAction(() => {
        const records = calls.getState().deleteRecords(recordIds);
        showToast(t('recents.deleted', { count: records.length }), {
          label: t('common.undo'),
          onPress: () => runAction(() => calls.getState().restoreRecords(records)),
        });
      }),
    [calls, runAction, t],
  );
}
