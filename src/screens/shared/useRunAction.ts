import { useCallback } from 'react';

import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import type { TranslationKey } from '../../services/i18n/en';
import { AddressBookError } from '../../services/platform/addressBook';
import { BusyError } from '../../stores/jobsStore';

export function getErrorMessageKey(error: unknown): TranslationKey {
  if (error instanceof AddressBookError) return `errors.${error.code}`;
  return error instanceof BusyError ? 'errors.busy' : 'errors.unexpected';
}

/** Returns a function that runs a user's action and shows a toast if it throws or rejects. */
export function useRunAction(): (action: () => unknown) => void {
  const { t } = useTranslation();
  return useCallback(
    (action) => {
      new Promise((resolve) => resolve(action())).catch((error: unknown) =>
        showToast(t(getErrorMessageKey(error))),
      );
    },
    [t],
  );
}
