import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from '../../components/ConfirmProvider';
import { useTranslation } from '../../components/TranslationContext';
import { useRunAction } from './useRunAction';

/**
 * Asks before the user leaves a screen with unsaved changes. Returns `allowLeaving`, which a screen
 * calls after a successful save and before it navigates.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const { t } = useTranslation();
  const isLeavingAllowed = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, ({ data }) =>
    runAction(async () => {
      if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
    }),
  );

  return () => {
    isLeavingAllowed.current = true;
  };
}
