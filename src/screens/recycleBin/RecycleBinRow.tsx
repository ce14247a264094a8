import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { useTranslation } from '../../components/TranslationContext';
import { getAvatarInitials } from '../../services/names/avatarInitials';
import { getContactTitle, getDisplayName } from '../../services/names/displayName';
import type { RecycleBinEntry } from '../../stores/contactEditing/recycleBinStore';
import { ContactRow } from '../shared/ContactRow';

const WARNING_DAYS_LEFT = 3;

interface RecycleBinRowProps {
  entry: RecycleBinEntry;
  onPress: () => void;
  onRestore: () => void;
}

export function RecycleBinRow({ entry, onPress, onRestore }: RecycleBinRowProps): ReactElement {
  const { t } = useTranslation();
  const { contact, daysLeft } = entry;
  const name = getContactTitle(contact) || t('common.noName');
  return (
    <ContactRow
      contact={contact}
      // The snapshot's contact id can belong to another person by now, so no photo is loaded.
      leading={<Avatar name={getDisplayName(contact)} initials={getAvatarInitials(contact)} />}
      action={
        <IconButton
          icon="restore"
          label={t('recycleBin.restoreNamed', { name })}
          onPress={onRestore}
        />
      }
      onPress={onPress}
    >
      <AppText
        variant="secondary"
        color={daysLeft <= WARNING_DAYS_LEFT ? 'destructive' : 'secondaryText'}
      >
        {t('recycleBin.daysLeft', { count: daysLeft })}
      </AppText>
    </ContactRow>
  );
}
