import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import type { Tone } from '../../components/theme/tones';
import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import type { MergeAllSummary } from '../../services/duplicates/mergeAllGroups';
import { getContactTitle } from '../../services/names/displayName';
import { useStores } from '../../stores/StoresContext';
import { useRunAction } from '../shared/useRunAction';

const MAX_FAILED_NAME_COUNT = 5;

interface MergeAllSummarySheetProps {
  summary: MergeAllSummary;
  onClose: () => void;
}

export function MergeAllSummarySheet({
  summary,
  onClose,
}: MergeAllSummarySheetProps): ReactElement {
  const { t, formatCount } = useTranslation();
  const { merges } = useStores();
  const runAction = useRunAction();
  const { operationIds, removedContactCount, failedGroups, remainingGroupCount } = summary;
  const failedNames = failedGroups
    .slice(0, MAX_FAILED_NAME_COUNT)
    .flatMap(({ contacts }) => contacts.slice(0, 1).map(getContactTitle));
  if (failedGroups.length > MAX_FAILED_NAME_COUNT) failedNames.push('…');

  async function undoAll(): Promise<void> {
    onClose();
    const undone = await merges.getState().undoAll(operationIds);
    showToast(t('duplicates.mergeAll.undone', { undone, count: operationIds.length }));
  }

  function renderCount(
    key: 'mergedCount' | 'removedCount' | 'remainingCount' | 'failedCount',
    count: number,
    icon: IconName,
    tone: Tone,
  ): ReactElement {
    return (
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={t(`duplicates.mergeAll.${key}`)}
        trailing={
          <AppText variant="title" isNumeric>
            {formatCount(count)}
          </AppText>
        }
      />
    );
  }

  return (
    <Sheet
      title={t(`duplicates.mergeAll.${remainingGroupCount > 0 ? 'stoppedTitle' : 'finishedTitle'}`)}
      onClose={onClose}
      footer={
        <>
          {failedGroups.length > 0 && (
            <Banner
              tone="warning"
              message={t('duplicates.mergeAll.failedMessage', { names: failedNames.join(', ') })}
            />
          )}
          <Button label={t('common.done')} onPress={onClose} />
          {operationIds.length > 0 && (
            <Button
              variant="text"
              label={t('duplicates.mergeAll.undo')}
              onPress={() => runAction(undoAll)}
            />
          )}
        </>
      }
    >
      {renderCount('mergedCount', operationIds.length, 'check', 'accent')}
      {renderCount('removedCount', removedContactCount, 'trash-can-outline', 'neutral')}
      {remainingGroupCount > 0 &&
        renderCount('remainingCount', remainingGroupCount, 'pause', 'neutral')}
      {failedGroups.length > 0 &&
        renderCount('failedCount', failedGroups.length, 'alert-outline', 'destructive')}
    </Sheet>
  );
}
