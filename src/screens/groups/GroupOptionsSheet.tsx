import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { useTranslation } from '../../components/TranslationContext';
import type { Group } from '../../services/contacts/group';

interface GroupOptionsSheetProps {
  group: Group;
  onRename: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function GroupOptionsSheet({
  group,
  onRename,
  onDelete,
  onClose,
}: GroupOptionsSheetProps): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const exportAction: SheetAction = {
    icon: 'export-variant',
    label: t('groups.exportGroup'),
    onPress: () => navigation.navigate('Export', { contactIds: [...group.memberIds] }),
  };

  return (
    <ActionSheet
      title={group.name}
      onClose={onClose}
      actions={[
        { icon: 'pencil-outline', label: t('groups.renameGroup'), onPress: onRename },
        ...(group.memberIds.length > 0 ? [exportAction] : []),
        {
          icon: 'trash-can-outline',
          label: t('groups.deleteGroup'),
          isDestructive: true,
          onPress: onDelete,
        },
      ]}
    />
  );
}
