import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { useTranslation } from '../../components/TranslationContext';
import type { Call } from '../../services/calls/callHistory';
import { useContactActions } from '../shared/useContactActions';
import { useNumberActions } from '../shared/useNumberActions';
import { useCallText } from './useCallText';

interface CallOptionsSheetProps {
  call: Call;
  onEditNote: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function CallOptionsSheet({
  call,
  onEditNote,
  onDelete,
  onClose,
}: CallOptionsSheetProps): ReactElement {
  const { record, owner } = call;
  const navigation = useNavigation();
  const { t, formatDayAndTime } = useTranslation();
  const { callNumber } = useContactActions();
  const { createContact, addToContact, sendText, copy } = useNumberActions(record.number);
  const { title, subtitle } = useCallText(call);

  const contactActions: SheetAction[] = owner
    ? [
        {
          icon: 'account-outline',
          label: t('recents.viewContact'),
          onPress: () => navigation.navigate('ContactDetails', { contactId: owner.contact.id }),
        },
      ]
    : [createContact, addToContact];

  return (
    <ActionSheet
      title={title}
      message={[subtitle, formatDayAndTime(record.startedAt)].filter(Boolean).join('\n')}
      onClose={onClose}
      actions={[
        {
          icon: 'phone-outline',
          label: t('dialer.call'),
          onPress: () => callNumber(record.number, owner?.contact.id),
        },
        sendText,
        {
          icon: record.note ? 'note-edit-outline' : 'note-plus-outline',
          label: t(record.note ? 'recents.editNote' : 'recents.addNote'),
          onPress: onEditNote,
        },
        ...contactActions,
        copy,
        {
          icon: 'trash-can-outline',
          label: t('common.delete'),
          isDestructive: true,
          onPress: onDelete,
        },
      ]}
    />
  );
}
