import { useCallback } from 'react';

import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import { useServices } from '../../stores/StoresContext';
import { useRunAction } from './useRunAction';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const runAction = useRunAction();
  return useCallback(
    (text) =>
      runAction(async () => {
        await clipboard.writeText(text);
        showToast(t('common.copied'));
      }),
    [clipboard, runAction, t],
  );
}
