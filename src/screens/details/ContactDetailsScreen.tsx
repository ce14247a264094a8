import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../components/TranslationContext';
import type { StackScreenProps } from '../../navigation/routes';
import type { ContactSummary } from '../../services/contacts/contact';
import { useAppStore } from '../../stores/StoresContext';
import { ContactsGate } from '../shared/ContactsGate';
import { MissingContactState } from '../shared/MissingContactState';
import { useDeleteContacts } from '../shared/useDeleteContacts';
import { useRunAction } from '../shared/useRunAction';
import { ContactDetails } from './ContactDetails';

export function ContactDetailsScreen({
  navigation,
  route,
}: StackScreenProps<'ContactDetails'>): ReactElement {
  const { contactId } = route.params;
  const { t } = useTranslation();
  const runAction = useRunAction();
  const deleteContacts = useDeleteContacts();
  const currentContact = useAppStore('contacts', (state) => state.contactsById.get(contactId));
  // Stays on screen while it closes, so the user's own delete never shows the missing state.
  const [contactBeingDeleted, setContactBeingDeleted] = useState<ContactSummary>();
  const contact = currentContact ?? contactBeingDeleted;

  async function deleteContact(): Promise<void> {
    setContactBeingDeleted(currentContact);
    const isDeleted = await deleteContacts([contactId]);
    if (!isDeleted) setContactBeingDeleted(undefined);
    else if (navigation.isFocused()) navigation.goBack();
  }

  const editButton = contact && (
    <Button
      variant="text"
      label={t('common.edit')}
      onPress={() => navigation.navigate('ContactEditor', { contactId })}
    />
  );

  return (
    <Screen header={<StackHeader actions={editButton} />}>
      <ContactsGate>
        {contact ? (
          <ContactDetails
            key={contactId}
            contact={contact}
            onDelete={() => runAction(deleteContact)}
          />
        ) : (
          <MissingContactState />
        )}
      </ContactsGate>
    </Screen>
  );
}
