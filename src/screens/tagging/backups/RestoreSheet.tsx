import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useTranslation } from '../../../components/TranslationContext';
import type { BackupListItem } from '../../../services/tagging/backupList';
import type { ConflictResolution } from '../../../services/tagging/operation';
import { BackupRow } from './BackupRow';
import { ConflictBanner } from './ConflictBanner';

interface RestoreSheetProps {
  items: readonly BackupListItem[];
  onRestore: (conflictResolution: ConflictResolution) => void;
  onClose: () => void;
}

/** Confirms a restore, and asks what to do with the nicknames that were edited after the backup. */
export function RestoreSheet({ items, onRestore, onClose }: RestoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const count = items.length;
  const conflictCount = items.filter((item) => item.hasConflict).length;

  const restoreButtons =
    conflictCount > 0 ? (
      <>
        {count > 1 && <ConflictBanner count={conflictCount} />}
        <AppText variant="secondary" color="secondaryText" style={styles.hint}>
          {t('tagging.backups.conflictHint')}
        </AppText>
        <Button
          label={t('tagging.backups.keepEdits', { count: conflictCount })}
          onPress={() => onRestore('keepEdit')}
        />
        <Button
          variant="tonal"
          label={t('tagging.backups.useOriginals', { count })}
          onPress={() => onRestore('useOriginal')}
        />
      </>
    ) : (
      <Button label={t('tagging.backups.restore')} onPress={() => onRestore('keepEdit')} />
    );

  return (
    <Sheet
      title={t('tagging.backups.restoreTitle', { count })}
      message={t('tagging.summary.undoHint')}
      onClose={onClose}
      footer={
        <>
          {restoreButtons}
          <Button variant="text" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      {count === 1 && items.map((item) => <BackupRow key={item.contact.id} item={item} />)}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: 8 },
});
