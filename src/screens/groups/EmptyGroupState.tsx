import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { useTranslation } from '../../components/TranslationContext';

export function EmptyGroupState({ groupId }: { groupId: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-multiple-plus-outline"
      title={t('groups.noMembersTitle')}
      message={t('groups.noMembersMessage')}
      action={{
        label: t('groups.addMembers'),
        onPress: () => navigation.navigate('AddGroupMembers', { groupId }),
      }}
    />
  );
}
