import { useState, type ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useTranslation } from '../../../components/TranslationContext';
import { BackupFileError, MAX_BACKUP_FILE_MEGABYTES } from '../../../services/tagging/backupFile';
import type { BackupImportResult } from '../../../services/tagging/backupTransfer';
import { useAppStore } from '../../../stores/StoresContext';
import { useRunAction } from '../../shared/useRunAction';

type ImportOutcome = BackupImportResult | BackupFileError;

interface BackupImport {
  /** The screen renders this. */
  outcomeSheet: ReactElement | null;
  importBackupFile(): void;
}

export function useBackupImport(): BackupImport {
  const runAction = useRunAction();
  const importBackups = useAppStore('tagging', (state) => state.importBackups);
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);

  return {
    outcomeSheet: outcome && <OutcomeSheet outcome={outcome} onClose={() => setOutcome(null)} />,
    importBackupFile: () =>
      runAction(async () => {
        try {
          setOutcome(await importBackups());
        } catch (error) {
          if (!(error instanceof BackupFileError)) throw error;
          setOutcome(error);
        }
      }),
  };
}

interface OutcomeSheetProps {
  outcome: ImportOutcome;
  onClose: () => void;
}

function OutcomeSheet({ outcome, onClose }: OutcomeSheetProps): ReactElement {
  const { t, formatCount } = useTranslation();
  if (outcome instanceof BackupFileError) {
    return (
      <Sheet
        onClose={onClose}
        footer={<Button label={t('common.close')} onPress={onClose} />}
        title={t('tagging.backupFile.failedTitle')}
        message={t(`tagging.backupFile.${outcome.code}`, { megabytes: MAX_BACKUP_FILE_MEGABYTES })}
      />
    );
  }

  const omissions = [
    { title: t('tagging.backupFile.existing'), count: outcome.existingCount },
    { title: t('tagging.backupFile.unmatched'), count: outcome.unmatchedCount },
  ].filter(({ count }) => count > 0);
  return (
    <Sheet
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      title={
        outcome.importedCount > 0
          ? t('tagging.backupFile.importedTitle', { count: outcome.importedCount })
          : t('tagging.backupFile.nothingImportedTitle')
      }
      message={t('tagging.backupFile.importedMessage')}
    >
      {omissions.map(({ title, count }) => (
        <ListRow
          key={title}
          title={title}
          trailing={<AppText color="secondaryText">{formatCount(count)}</AppText>}
        />
      ))}
    </Sheet>
  );
}
