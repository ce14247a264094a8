import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { useTranslation } from '../../../components/TranslationContext';
import type { BackupListItem } from '../../../services/tagging/backupList';
import { ContactRow } from '../../shared/ContactRow';
import { NicknameLine } from '../shared/NicknameLine';
import { TagLine } from '../shared/TagLine';

interface BackupRowProps {
  item: BackupListItem;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress?: () => void;
}

export function BackupRow({ item, ...rowProps }: BackupRowProps): ReactElement {
  const { t } = useTranslation();
  const { contact, originalNickname, hasConflict } = item;
  return (
    <ContactRow contact={contact} subtitle="" {...rowProps}>
      <NicknameLine label={t('tagging.backups.original')} nickname={originalNickname} />
      <NicknameLine label={t('tagging.backups.current')} nickname={contact.nickname} />
      {hasConflict && (
        <TagLine>
          <Badge tone="warning" label={t('tagging.backups.edited')} />
        </TagLine>
      )}
    </ContactRow>
  );
}
