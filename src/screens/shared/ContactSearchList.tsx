import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { SCREEN_MARGIN } from '../../components/theme/metrics';
import { useTranslation } from '../../components/TranslationContext';
import type { ContactSummary } from '../../services/contacts/contact';
import { ContactList } from './contactList/ContactList';
import { useContactMatches } from './contactList/useContactMatches';
import { ContactsGate } from './ContactsGate';

interface ContactSearchListProps {
  /** Defaults to all contacts. */
  contacts?: readonly ContactSummary[];
  selectedIds?: ReadonlySet<string>;
  onPressContact: (contact: ContactSummary) => void;
}

/** A search field above a list, for choosing contacts. */
export function ContactSearchList({
  contacts,
  ...listProps
}: ContactSearchListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const contactIds = useMemo(() => contacts?.map((contact) => contact.id), [contacts]);
  const matches = useContactMatches(query, contactIds);

  return (
    <ContactsGate>
      <View style={styles.search}>
        <SearchField
          placeholder={t('contacts.searchPlaceholder')}
          value={query}
          onChange={setQuery}
        />
      </View>
      {matches.length === 0 && query.trim() === '' ? (
        <EmptyState
          icon="account-multiple-outline"
          title={t('contacts.noChoicesTitle')}
          message={t('contacts.noChoicesMessage')}
        />
      ) : (
        <ContactList query={query} matches={matches} {...listProps} />
      )}
    </ContactsGate>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
