import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { useTranslation } from '../../components/TranslationContext';
import type { ScanDraft } from '../../services/cardScan/scanDraft';
import { getContactTitle } from '../../services/names/displayName';
import { useAppStore } from '../../stores/StoresContext';
import { useRunAction } from '../shared/useRunAction';
import { useExistingContacts } from './useExistingContacts';

/** Says that the image had no text or that the person already exists. Otherwise renders nothing. */
export function DraftWarning({ draft }: { draft: ScanDraft }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const existingContacts = useExistingContacts();
  const retryDraft = useAppStore('cardScan', (state) => state.retryDraft);

  if (draft.state === 'error') {
    return (
      <Banner
        tone="warning"
        icon="text-search"
        message={t('cardScan.noTextBanner')}
        action={{
          label: t('cardScan.readAgain'),
          onPress: () => runAction(() => retryDraft(draft.id)),
        }}
      />
    );
  }

  const contact = draft.state === 'ready' ? existingContacts.findContact(draft.fields) : null;
  if (!contact) return null;
  return (
    <Banner
      tone="warning"
      icon="account-alert-outline"
      message={t('cardScan.duplicateBanner', { name: getContactTitle(contact) })}
      action={{
        label: t('cardScan.viewContact'),
        onPress: () => navigation.navigate('ContactDetails', { contactId: contact.id }),
      }}
    />
  );
}
