import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SCREEN_MARGIN } from '../../components/theme/metrics';
import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import type { StackScreenProps } from '../../navigation/routes';
import type { ContactSummary } from '../../services/contacts/contact';
import type { Group } from '../../services/contacts/group';
import { getContactTitle } from '../../services/names/displayName';
import { useAppStore } from '../../stores/StoresContext';
import { useContactMatches } from '../shared/contactList/useContactMatches';
import { ContactRow } from '../shared/ContactRow';
import { useRunAction } from '../shared/useRunAction';
import { EmptyGroupState } from './EmptyGroupState';
import { GroupNameSheet } from './GroupNameSheet';
import { GroupOptionsSheet } from './GroupOptionsSheet';
import { useGroup } from './useGroup';

export function GroupMembersScreen({
  navigation,
  route,
}: StackScreenProps<'GroupMembers'>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const { renameGroup, deleteGroup, addMembers, removeMembers } = useAppStore(
    'groups',
    (state) => state,
  );
  const group = useGroup(groupId);
  const members = useContactMatches('', group?.memberIds);
  const [openSheet, setOpenSheet] = useState<'options' | 'rename' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function removeMember(contact: ContactSummary): void {
    removeMembers(groupId, [contact.id]);
    showToast(t('groups.removedMember', { name: getContactTitle(contact) }), {
      label: t('common.undo'),
      onPress: () => runAction(() => addMembers(groupId, [contact.id])),
    });
  }

  async function confirmDeletion({ name, memberIds }: Group): Promise<void> {
    const isConfirmed = await confirm({
      title: t('groups.deleteTitle', { name }),
      message:
        memberIds.length > 0 ? t('groups.deleteMessage', { count: memberIds.length }) : undefined,
      confirmLabel: t('groups.deleteGroup'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteGroup(groupId);
    navigation.goBack();
  }

  // The screen stays mounted during its closing transition, after the group is deleted.
  if (!group) return <Screen header={<StackHeader />}>{null}</Screen>;

  return (
    <Screen
      header={
        <StackHeader
          title={group.name}
          actions={
            <IconButton
              icon="dots-horizontal"
              label={t('common.more')}
              onPress={() => setOpenSheet('options')}
            />
          }
        />
      }
      footer={
        members.length > 0 && (
          <Button
            icon="plus"
            label={t('groups.addMembers')}
            onPress={() => navigation.navigate('AddGroupMembers', { groupId })}
          />
        )
      }
    >
      {members.length === 0 ? (
        <EmptyGroupState groupId={groupId} />
      ) : (
        <FlashList
          data={members}
          keyExtractor={({ contact }) => contact.id}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <View style={styles.count}>
              <Section title={t('common.contactCount', { count: members.length })} />
            </View>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: { contact }, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === members.length - 1}>
              <ContactRow
                contact={contact}
                onPress={() => navigation.navigate('ContactDetails', { contactId: contact.id })}
                action={
                  <IconButton
                    icon="minus-circle-outline"
                    color="secondaryText"
                    label={t('groups.removeMember', { name: getContactTitle(contact) })}
                    onPress={() => runAction(() => removeMember(contact))}
                  />
                }
              />
            </CardSegment>
          )}
        />
      )}
      {openSheet === 'options' && (
        <GroupOptionsSheet
          group={group}
          onRename={() => setOpenSheet('rename')}
          onDelete={() => runAction(() => confirmDeletion(group))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rename' && (
        <GroupNameSheet
          group={group}
          onSubmit={(name) => renameGroup(groupId, name)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  count: { paddingBottom: 8 },
});
