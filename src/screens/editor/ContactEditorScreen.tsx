import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../components/TranslationContext';
import type { StackScreenProps } from '../../navigation/routes';
import { AsyncContent } from '../shared/AsyncContent';
import { MissingContactState } from '../shared/MissingContactState';
import { useContactRecord } from '../shared/useContactRecord';
import { ContactForm } from './ContactForm';

export function ContactEditorScreen({
  navigation,
  route,
}: StackScreenProps<'ContactEditor'>): ReactElement {
  const { contactId, phoneNumber } = route.params ?? {};

  function showSavedContact(savedId: string): void {
    const isAboveDetails =
      contactId !== undefined && navigation.getState().routes.at(-2)?.name === 'ContactDetails';
    if (savedId === contactId) navigation.goBack();
    // The id changed during the edit, so the Details screen underneath must follow it.
    else if (isAboveDetails) navigation.popTo('ContactDetails', { contactId: savedId });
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
  const result = useContactRecord(contactId);
  if (result.status === 'ready' && result.value) {
    return <ContactForm original={result.value.contact} {...formProps} />;
  }

  return (
    <Screen header={<StackHeader title={t('editor.editTitle')} />}>
      <AsyncContent
        result={result}
        loadingMessage={t('details.loading')}
        errorTitle={t('details.loadFailedTitle')}
      >
        {() => <MissingContactState />}
      </AsyncContent>
    </Screen>
  );
}
