import { useCallback, useMemo, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../components/TranslationContext';
import type { StackScreenProps } from '../../navigation/routes';
import type { ContactSummary } from '../../services/contacts/contact';
import { useAppStore } from '../../stores/StoresContext';
import { ContactSearchList } from '../shared/ContactSearchList';
import { useRunAction } from '../shared/useRunAction';
import { useSelection } from '../shared/useSelection';
import { useGroup } from './useGroup';

export function AddGroupMembersScreen({
  navigation,
  route,
}: StackScreenProps<'AddGroupMembers'>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const runAction = useRunAction();
  const contacts = useAppStore('contacts', (state) => state.contacts);
  const addMembers = useAppStore('groups', (state) => state.addMembers);
  const group = useGroup(groupId);
  const { selectedIds, toggleId } = useSelection<string>();
  const toggleContact = useCallback(({ id }: ContactSummary) => toggleId(id), [toggleId]);
  const nonMembers = useMemo(() => {
    const memberIds = new Set(group?.memberIds);
    return contacts.filter(({ id }) => !memberIds.has(id));
  }, [contacts, group]);

  function addSelection(): void {
    addMembers(groupId, [...selectedIds]);
    navigation.goBack();
  }

  const count = selectedIds.size;
  return (
    <Screen
      header={<StackHeader title={t('groups.addMembers')} />}
      footer={
        <Button
          label={count > 0 ? t('groups.addCount', { count }) : t('common.add')}
          isDisabled={count === 0}
          onPress={() => runAction(addSelection)}
        />
      }
    >
      <ContactSearchList
        contacts={nonMembers}
        selectedIds={selectedIds}
        onPressContact={toggleContact}
      />
    </Screen>
  );
}
