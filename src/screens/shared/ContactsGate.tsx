import type { ReactNode } from 'react';

import { LoadingState } from '../../components/LoadingState';
import { useTranslation } from '../../components/TranslationContext';
import { useAppStore } from '../../stores/StoresContext';
import { LoadErrorState } from './LoadErrorState';

/** Shows the loading or error state of the address book, and `children` once it is read. */
export function ContactsGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const status = useAppStore('contacts', (state) => state.status);
  const reloadContacts = useAppStore('contacts', (state) => state.reloadContacts);

  if (status === 'ready') return children;
  if (status === 'loading') return <LoadingState message={t('access.loading')} />;
  return (
    <LoadErrorState
      title={t('access.loadFailedTitle')}
      message={t('access.loadFailedMessage')}
      onRetry={() => void reloadContacts()}
    />
  );
}
