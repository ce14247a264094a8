import { useMemo, type ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { useTranslation } from '../../components/TranslationContext';
import type { ImportPlan } from '../../services/vcard/importing/importPlan';
import { useAppStore } from '../../stores/StoresContext';
import { ImportCountsCard } from './ImportCountsCard';
import { ImportList } from './ImportList';
import { createAdditionItems, createProblemItems } from './importListItems';

interface ImportPreviewProps {
  fileName: string;
  plan: ImportPlan;
}

/** What a file holds, before anything is written. */
export function ImportPreview({ fileName, plan }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const isAccessLimited = useAppStore('contacts', (state) => state.permission === 'limited');
  const { additions, supplements, skippedCards, lostNoteCount } = plan;
  const items = useMemo(
    () => [...createProblemItems(skippedCards), ...createAdditionItems(additions)],
    [additions, skippedCards],
  );
  const namesakeCount = additions.filter((item) => item.hasNamesake).length;
  const unreadableBirthdayCount = additions.filter((item) => item.hasUnreadableBirthday).length;

  return (
    <ImportList items={items}>
      {lostNoteCount > 0 && (
        <Banner
          tone="warning"
          icon="note-off-outline"
          message={t('transfer.notices.lostNotes', { count: lostNoteCount })}
        />
      )}
      <ImportCountsCard
        icon="file-account-outline"
        title={
          additions.length > 0
            ? t('transfer.preview.title', { count: additions.length })
            : t('transfer.preview.nothingNew')
        }
        fileName={fileName}
        additionLabel={t('transfer.counts.new')}
        additionCount={additions.length}
        presentCount={plan.presentCount}
        skippedCount={skippedCards.length}
      />
      {isAccessLimited && additions.length > 0 && (
        <Banner icon="account-lock-outline" message={t('transfer.notices.limitedAccess')} />
      )}
      {namesakeCount > 0 && (
        <Banner
          icon="account-multiple-outline"
          message={t('transfer.notices.namesakes', { count: namesakeCount })}
        />
      )}
      {supplements.length > 0 && (
        <Banner
          icon="account-edit-outline"
          message={t('transfer.notices.supplements', { count: supplements.length })}
        />
      )}
      {unreadableBirthdayCount > 0 && (
        <Banner
          tone="warning"
          icon="cake-variant-outline"
          message={t('transfer.notices.unreadableBirthdays', { count: unreadableBirthdayCount })}
        />
      )}
    </ImportList>
  );
}
