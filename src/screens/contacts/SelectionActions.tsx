import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useTranslation } from '../../components/TranslationContext';
import { GroupMembershipSheet } from '../groups/GroupMembershipSheet';
import { useDeleteContacts } from '../shared/useDeleteContacts';
import { useRunAction } from '../shared/useRunAction';

interface SelectionActionsProps {
  contactIds: string[];
  onFinish: () => void;
}

export function SelectionActions({ contactIds, onFinish }: SelectionActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const deleteContacts = useDeleteContacts();
  const [isChoosingGroups, setIsChoosingGroups] = useState(false);
  const buttonProps = {
    isCompact: true,
    isDisabled: contactIds.length === 0,
    style: styles.button,
  };

  async function deleteSelection(): Promise<void> {
    if (await deleteContacts(contactIds)) onFinish();
  }

  return (
    <View style={styles.actions}>
      <Button
        {...buttonProps}
        variant="tonal"
        label={t('contacts.groupsAction')}
        onPress={() => setIsChoosingGroups(true)}
      />
      <Button
        {...buttonProps}
        variant="tonal"
        label={t('contacts.exportAction')}
        onPress={() => navigation.navigate('Export', { contactIds })}
      />
      <Button
        {...buttonProps}
        variant="destructive"
        label={t('common.delete')}
        onPress={() => runAction(deleteSelection)}
      />
      {isChoosingGroups && (
        <GroupMembershipSheet contactIds={contactIds} onClose={() => setIsChoosingGroups(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
