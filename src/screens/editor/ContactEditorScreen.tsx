import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../components/TranslationContext';
import type { StackScreenProps } from '../../navigation/routes';
import { MissingContactState } from '../shared/MissingContactState';
import { useContactRecord } from '../shared/useContactRecord';
import { ContactForm } from './ContactForm';

export function ContactEditorScreen({
  navigation,
  route,
}: StackScreenProps<'ContactEditor'>): ReactElement {
  const { contactId, phoneNumber } = route.params ?? {};

  function showSavedContact(savedId: string): void {
    if (savedId === contactId) navigation.goBack();
    else navigation.replace('ContactDetails', { contactId: savedId });
  }

  const formProps = { phoneNumber, onSaved: showSavedContact };
  if (contactId === undefined) return <ContactForm original={null} {...formProps} />;
  return <ExistingContactForm key={contactId} contactId={contactId} {...formProps} />;
}

interface ExistingContactFormProps {
  contactId: string;
  phoneNumber?: string;
  onSaved: (contactId: string) => void;
}

/** Reads the contact once: the save merges whatever changes outside the app afterwards. */
function ExistingContactForm({ contactId, ...formProps }: ExistingContactFormProps): ReactElement {
  const { t } = useTranslation();
  const { status, record, retry } = useContactRecord(contactId);
  if (record) return <ContactForm original={record.contact} {...formProps} />;

  return (
    <Screen header={<StackHeader title={t('editor.editTitle')} />}>
      {status === 'loading' && <LoadingState message={t('details.loading')} />}
      {status === 'missing' && <MissingContactState />}
      {status === 'error' && (
        <EmptyState
          icon="alert-circle-outline"
          tone="destructive"
          title={t('details.loadFailedTitle')}
          message={t('errors.readFailed')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
    </Screen>
  );
}
