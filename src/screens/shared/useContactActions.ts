import { useMemo } from 'react';

import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import { createMailtoUrl, createSmsUrl } from '../../services/calls/contactUrls';
import { toDialString } from '../../services/calls/dialString';
import { useServices } from '../../stores/StoresContext';
import { usePlaceCall } from './usePlaceCall';
import { useRunAction } from './useRunAction';

/** Each action tells the user when it fails. Numbers can have any formatting. */
export interface ContactActions {
  callNumber: (number: string, contactId?: string) => void;
  sendText: (number: string) => void;
  sendEmail: (address: string) => void;
}

export function useContactActions(): ContactActions {
  const { urlLauncher } = useServices();
  const { t } = useTranslation();
  const placeCall = usePlaceCall();
  const runAction = useRunAction();

  return useMemo<ContactActions>(() => {
    function openUrl(createUrl: () => string, failureMessage: string): void {
      runAction(() => urlLauncher.openUrl(createUrl()).catch(() => showToast(failureMessage)));
    }

    return {
      callNumber: (number, contactId) => runAction(() => placeCall(number, contactId)),
      sendText(number) {
        const dialString = toDialString(number);
        if (dialString === '') showToast(t('dialer.calling.invalidNumber'));
        else openUrl(() => createSmsUrl(dialString), t('dialer.calling.textUnavailable'));
      },
      sendEmail: (address) =>
        openUrl(() => createMailtoUrl(address), t('dialer.calling.emailUnavailable')),
    };
  }, [placeCall, runAction, t, urlLauncher]);
}
