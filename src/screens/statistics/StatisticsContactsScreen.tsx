import { useMemo, type ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../components/TranslationContext';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppStore } from '../../stores/StoresContext';
import { ContactSearchList } from '../shared/ContactSearchList';

/** The contacts behind one bar of a chart. */
export function StatisticsContactsScreen({
  route,
  navigation,
}: StackScreenProps<'StatisticsContacts'>): ReactElement {
  const { label, contactIds } = route.params;
  const { t } = useTranslation();
  const allContacts = useAppStore('contacts', (state) => state.contacts);
  const contacts = useMemo(() => {
    const barContactIds = new Set(contactIds);
    return allContacts.filter((contact) => barContactIds.has(contact.id));
  }, [allContacts, contactIds]);

  return (
    <Screen header={<StackHeader title={label} />}>
      {contacts.length === 0 ? (
        <EmptyState
          icon="account-off-outline"
          title={t('statistics.noContactsTitle')}
          message={t('statistics.noContactsMessage')}
        />
      ) : (
        <ContactSearchList
          contacts={contacts}
          onPressContact={({ id }) => navigation.navigate('ContactDetails', { contactId: id })}
        />
      )}
    </Screen>
  );
}
