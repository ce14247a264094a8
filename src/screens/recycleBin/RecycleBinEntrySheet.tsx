import type { ReactElement } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { useTranslation } from '../../components/TranslationContext';
import type { Contact } from '../../services/contacts/contact';
import { getDisplayName } from '../../services/names/displayName';
import { useNumberText } from '../shared/useNumberText';

interface RecycleBinEntrySheetProps {
  contact: Contact;
  onRestore: () => void;
  onDeleteForever: () => void;
  onClose: () => void;
}

/** The actions on one deleted contact, under the details that distinguish it from a namesake. */
export function RecycleBinEntrySheet({
  contact,
  onRestore,
  onDeleteForever,
  onClose,
}: RecycleBinEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useNumberText();
  const name = getDisplayName(contact);
  const details = [
    contact.company,
    ...contact.phones.map((phone) => formatNumber(phone.number)),
    ...contact.emails.map((email) => email.address),
  ].filter((detail) => detail && detail !== name);

  return (
    <ActionSheet
      title={name || t('common.noName')}
      message={details.join('\n')}
      onClose={onClose}
      actions={[
        { icon: 'restore', label: t('recycleBin.restore'), onPress: onRestore },
        {
          icon: 'delete-forever-outline',
          label: t('recycleBin.deleteForever'),
          isDestructive: true,
          onPress: onDeleteForever,
        },
      ]}
    />
  );
}
