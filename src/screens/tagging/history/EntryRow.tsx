import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { useTranslation } from '../../../components/TranslationContext';
import { isNicknameChanged, type OperationEntry } from '../../../services/tagging/operation';
import { useAppStore } from '../../../stores/StoresContext';
import { ContactAvatar } from '../../shared/ContactAvatar';
import { NicknameLine } from '../shared/NicknameLine';

export function EntryRow({ entry }: { entry: OperationEntry }): ReactElement {
  const { t } = useTranslation();
  const contact = useAppStore('contacts', (state) => state.contactsById.get(entry.contactId));
  return (
    <ListRow
      title={entry.contactName || t('common.noName')}
      numberOfLines={1}
      leading={contact ? <ContactAvatar contact={contact} /> : <Avatar name="" initials="" />}
    >
      {isNicknameChanged(entry) && (
        <>
          <NicknameLine label={t('tagging.history.before')} nickname={entry.before} />
          <NicknameLine label={t('tagging.history.after')} nickname={entry.after} />
        </>
      )}
      {entry.reason && (
        <AppText
          variant="secondary"
          color={entry.status === 'failed' ? 'destructive' : 'secondaryText'}
        >
          {t(`tagging.reasons.${entry.reason}`)}
        </AppText>
      )}
    </ListRow>
  );
}
