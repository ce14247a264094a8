import { useTranslation } from '../../components/TranslationContext';
import type { StackRoutes } from '../../navigation/routes';
import { useAppStore } from '../../stores/StoresContext';
import { getRuleSetName } from '../tagging/shared/tagLabels';
import { useSelectedRuleSet } from '../tagging/shared/useSelectedRuleSet';

/** The short value at the end of each Manage row. A count of zero is left out. */
export function useManageValues(): Partial<Record<keyof StackRoutes, string>> {
  const { t, formatCount, formatDay } = useTranslation();
  const { ruleSet } = useSelectedRuleSet();
  const backupCount = useAppStore('tagging', (state) => state.backupCount);
  const lastOperation = useAppStore('operations', (state) => state.operations[0]);
  const duplicateCount = useAppStore('duplicates', (state) => state.groups.length);
  const draftCount = useAppStore('cardScan', (state) => state.unsavedCount);
  const groupCount = useAppStore('groups', (state) => state.groups.length);
  const deletedCount = useAppStore('recycleBin', (state) => state.deletedCount);

  return {
    BatchWrite: ruleSet ? getRuleSetName(t, ruleSet) : '',
    Backups: backupCount > 0 ? formatCount(backupCount) : '',
    OperationHistory: lastOperation ? formatDay(lastOperation.startedAt) : '',
    Duplicates:
      duplicateCount > 0 ? t('manage.duplicateGroupCount', { count: duplicateCount }) : '',
    CardScan: draftCount > 0 ? t('manage.draftCount', { count: draftCount }) : '',
    Groups: groupCount > 0 ? formatCount(groupCount) : '',
    RecycleBin: deletedCount > 0 ? formatCount(deletedCount) : '',
  };
}
