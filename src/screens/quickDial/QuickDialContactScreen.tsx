import { useMemo, useState, type ReactElement } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../components/TranslationContext';
import type { StackScreenProps } from '../../navigation/routes';
import type { ContactSummary } from '../../services/contacts/contact';
import { getContactTitle } from '../../services/names/displayName';
import { isCallable } from '../../services/search/searchSection';
import { useAppStore } from '../../stores/StoresContext';
import { ContactSearchList } from '../shared/ContactSearchList';
import { ContactsGate } from '../shared/ContactsGate';
import { useNumberText } from '../shared/useNumberText';
import { useAssignSlot } from './useAssignSlot';

export function QuickDialContactScreen({
  route,
}: StackScreenProps<'QuickDialContact'>): ReactElement {
  const { slot } = route.params;
  const { t, formatLabel } = useTranslation();
  const { formatNumber } = useNumberText();
  const assignSlot = useAssignSlot();
  const contacts = useAppStore('contacts', (state) => state.contacts);
  const callableContacts = useMemo(
    () => contacts.filter((contact) => contact.phones.some(isCallable)),
    [contacts],
  );
  const [pickedContact, setPickedContact] = useState<ContactSummary | null>(null);

  function pickContact(contact: ContactSummary): void {
    const [firstPhone, secondPhone] = contact.phones.filter(isCallable);
    if (secondPhone) setPickedContact(contact);
    else if (firstPhone) assignSlot(slot, contact, firstPhone.number);
  }

  return (
    <Screen header={<StackHeader title={t('dialer.quickDial.pickTitle', { slot })} />}>
      <ContactsGate>
        <ContactSearchList contacts={callableContacts} onPressContact={pickContact} />
      </ContactsGate>
      {pickedContact && (
        <ActionSheet
          title={getContactTitle(pickedContact)}
          message={t('dialer.quickDial.chooseNumber')}
          onClose={() => setPickedContact(null)}
          actions={pickedContact.phones.filter(isCallable).map(({ label, number }) => ({
            icon: 'phone-outline',
            label: formatNumber(number),
            description: formatLabel(label),
            onPress: () => assignSlot(slot, pickedContact, number),
          }))}
        />
      )}
    </Screen>
  );
}
