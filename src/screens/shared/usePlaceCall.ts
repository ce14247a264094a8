import { useCallback } from 'react';

import { useConfirm } from '../../components/ConfirmProvider';
import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import { toDialString } from '../../services/calls/dialString';
import { useStores } from '../../stores/StoresContext';
import { useCopyText } from './useCopyText';

type PlaceCall = (number: string, contactId?: string) => Promise<boolean>;

/** Returns a function that calls, explains any failure, and resolves to whether the call opened. */
export function usePlaceCall(): PlaceCall {
  const { calls } = useStores();
  const copyText = useCopyText();
  const confirm = useConfirm();
  const { t } = useTranslation();

  return useCallback<PlaceCall>(
    async (number, contactId) => {
      const dialString = toDialString(number);
      const { outcome, hasRecordFailed } = await calls.getState().placeCall(dialString, contactId);

      if (outcome === 'serviceCodeRefused') {
        const shouldCopy = await confirm({
          title: t('dialer.calling.serviceCodeTitle'),
          message: t('dialer.calling.serviceCodeMessage', { number: dialString }),
          confirmLabel: t('common.copy'),
        });
        if (shouldCopy) copyText(dialString);
      } else if (outcome === 'unavailable' || outcome === 'invalidNumber') {
        showToast(t(`dialer.calling.${outcome}`));
      } else if (hasRecordFailed) {
        showToast(t('dialer.calling.recordFailed'));
      }
      return outcome === 'opened';
    },
    [calls, confirm, copyText, t],
  );
}
