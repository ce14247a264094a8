import type { ReactElement } from 'react';

import { ActionSheet } from '../../../components/ActionSheet';
import { useTranslation } from '../../../components/TranslationContext';
import { useAppStore } from '../../../stores/StoresContext';
import { useRunAction } from '../../shared/useRunAction';

interface BackupFileSheetProps {
  onImport: () => void;
  onClose: () => void;
}

export function BackupFileSheet({ onImport, onClose }: BackupFileSheetProps): ReactElement {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const exportBackups = useAppStore('tagging', (state) => state.exportBackups);
  return (
    <ActionSheet
      title={t('tagging.backupFile.title')}
      message={t('tagging.backupFile.message')}
      actions={[
        {
          icon: 'tray-arrow-up',
          label: t('tagging.backupFile.export'),
          onPress: () => runAction(exportBackups),
        },
        { icon: 'tray-arrow-down', label: t('tagging.backupFile.import'), onPress: onImport },
      ]}
      onClose={onClose}
    />
  );
}
