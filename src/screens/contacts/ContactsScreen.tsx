import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SelectionHeader } from '../../components/SelectionHeader';
import { SCREEN_MARGIN } from '../../components/theme/metrics';
import { useTranslation } from '../../components/TranslationContext';
import type { TabScreenProps } from '../../navigation/routes';
import type { ContactSummary } from '../../services/contacts/contact';
import { useAppStore } from '../../stores/StoresContext';
import { EmptyGroupState } from '../groups/EmptyGroupState';
import { useGroup } from '../groups/useGroup';
import { ContactList } from '../shared/contactList/ContactList';
import { useContactMatches } from '../shared/contactList/useContactMatches';
import { ContactsGate } from '../shared/ContactsGate';
import { LimitedAccessBanner } from '../shared/LimitedAccessBanner';
import { useBackButton } from '../shared/useBackButton';
import { GroupChips } from './GroupChips';
import { SelectionActions } from './SelectionActions';
import { useContactSelection } from './useContactSelection';

export function ContactsScreen({ navigation }: TabScreenProps<'Contacts'>): ReactElement {
  const { t } = useTranslation();
  const hasContacts = useAppStore('contacts', (state) => state.contacts.length > 0);
  const [query, setQuery] = useState('');
  const [groupId, setGroupId] = useState<number | null>(null);
  const group = useGroup(groupId);
  const matches = useContactMatches(query, group?.memberIds);
  const selection = useContactSelection(matches);
  useBackButton(selection.isActive, selection.finishSelection);

  const openDetails = useCallback(
    ({ id }: ContactSummary) => navigation.navigate('ContactDetails', { contactId: id }),
    [navigation],
  );
  const openEditor = (): void => navigation.navigate('ContactEditor');

  const header = selection.isActive ? (
    <SelectionHeader
      selectedCount={selection.contactIds.length}
      isAllSelected={selection.isAllSelected}
      onToggleAll={selection.toggleAll}
      onClose={selection.finishSelection}
    />
  ) : (
    <TabHeader
      title={t('tabs.contacts')}
      actions={
        <>
          {hasContacts && (
            <IconButton
              icon="checkbox-multiple-marked-outline"
              label={t('common.select')}
              onPress={selection.startSelection}
            />
          )}
          <IconButton icon="plus" label={t('contacts.newContact')} onPress={openEditor} />
        </>
      }
    />
  );
  const footer = selection.isActive && (
    <SelectionActions contactIds={selection.contactIds} onFinish={selection.finishSelection} />
  );

  return (
    <Screen header={header} footer={footer}>
      <ContactsGate>
        <LimitedAccessBanner style={styles.banner} />
        {hasContacts ? (
          <>
            <View style={styles.search}>
              <SearchField
                placeholder={t('contacts.searchPlaceholder')}
                value={query}
                onChange={setQuery}
              />
            </View>
            <GroupChips
              selectedGroupId={group?.id ?? null}
              onSelectGroup={setGroupId}
              onManageGroups={() => navigation.navigate('Groups')}
            />
            {group?.memberIds.length === 0 ? (
              <EmptyGroupState groupId={group.id} />
            ) : (
              <ContactList
                key={group?.id}
                query={query}
                matches={matches}
                selectedIds={selection.isActive ? selection.selectedIds : undefined}
                onPressContact={selection.isActive ? selection.toggleContact : openDetails}
                onLongPressContact={selection.toggleContact}
              />
            )}
          </>
        ) : (
          <EmptyState
            icon="account-multiple-outline"
            title={t('contacts.emptyTitle')}
            message={t('contacts.emptyMessage')}
            action={{ label: t('contacts.newContact'), onPress: openEditor }}
          >
            <Button
              variant="text"
              label={t('contacts.importFile')}
              onPress={() => navigation.navigate('ImportExport')}
            />
          </EmptyState>
        )}
      </ContactsGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  search: { paddingHorizontal: SCREEN_MARGIN },
});
