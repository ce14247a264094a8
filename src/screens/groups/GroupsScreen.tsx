import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { NavigationRow } from '../../components/NavigationRow';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useTranslation } from '../../components/TranslationContext';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppStore } from '../../stores/StoresContext';
import { ContactsGate } from '../shared/ContactsGate';
import { GroupNameSheet } from './GroupNameSheet';

export function GroupsScreen({ navigation }: StackScreenProps<'Groups'>): ReactElement {
  const { t } = useTranslation();
  const { groups, createGroup } = useAppStore('groups', (state) => state);
  const [isNaming, setIsNaming] = useState(false);
  const newGroupAction = { label: t('groups.newGroup'), onPress: () => setIsNaming(true) };

  function openGroup(groupId: number): void {
    navigation.navigate('GroupMembers', { groupId });
  }

  return (
    <Screen
      header={<StackHeader title={t('manage.groups')} />}
      footer={groups.length > 0 && <Button icon="plus" {...newGroupAction} />}
    >
      <ContactsGate>
        {groups.length === 0 ? (
          <EmptyState
            icon="account-group-outline"
            title={t('groups.emptyTitle')}
            message={t('groups.emptyMessage')}
            action={newGroupAction}
          />
        ) : (
          <ScrollContent>
            <RowCard>
              {groups.map(({ id, name, memberIds }) => (
                <NavigationRow
                  key={id}
                  icon="account-group-outline"
                  title={name}
                  subtitle={t('common.contactCount', { count: memberIds.length })}
                  onPress={() => openGroup(id)}
                />
              ))}
            </RowCard>
          </ScrollContent>
        )}
      </ContactsGate>
      {isNaming && (
        <GroupNameSheet
          onSubmit={(name) => openGroup(createGroup(name))}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Screen>
  );
}
