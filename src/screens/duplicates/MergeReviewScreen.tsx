import { useCallback, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import type { StackScreenProps } from '../../navigation/routes';
import { hasErrorCode } from '../../services/platform/addressBook';
import { useAppStore, useServices, useStores } from '../../stores/StoresContext';
import { AsyncContent, useAsyncResult } from '../shared/AsyncContent';
import { MissingContactState } from '../shared/MissingContactState';
import { useRunAction } from '../shared/useRunAction';
import { MemberPicker } from './MemberPicker';
import { ConflictList, MergeResult } from './MergeResult';
import { useMergeDraft, type MergeDraft } from './useMergeDraft';
import { useUndoMerge } from './useUndoMerge';

/** The review holds every member's photo in memory, so a larger group is merged in parts. */
const MAX_MEMBER_COUNT = 30;

export function MergeReviewScreen({
  route,
  navigation,
}: StackScreenProps<'MergeReview'>): ReactElement {
  const { contactIds, reviewReason } = route.params;
  const { t } = useTranslation();
  const { supportsNotes } = useServices().addressBook;
  const { merges } = useStores();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const undoMerge = useUndoMerge();
  const result = useAsyncResult(
    useCallback(
      () => merges.getState().readSources(contactIds.slice(0, MAX_MEMBER_COUNT)),
      [merges, contactIds],
    ),
  );
  const draft = useMergeDraft(result.status === 'ready' ? result.value : null);

  function confirmNotesLoss(): Promise<boolean> {
    return confirm({
      title: t('duplicates.review.notesTitle'),
      message: t('duplicates.notesLost'),
      confirmLabel: t('duplicates.review.notesConfirm'),
      isDestructive: true,
    });
  }

  async function mergeDraft({ kept, otherIds }: MergeDraft): Promise<void> {
    if (!supportsNotes && !(await confirmNotesLoss())) return;
    try {
      const selection = { keptId: kept.contact.id, otherIds };
      const operationId = await merges.getState().mergeSelection(selection);
      showToast(t('duplicates.merged', { count: otherIds.length + 1 }), {
        label: t('common.undo'),
        onPress: () => undoMerge(operationId),
      });
    } finally {
      // A failed merge can have changed some members too, so this review is out of date either way.
      if (navigation.isFocused()) navigation.goBack();
    }
  }

  const header = <StackHeader title={t('duplicates.reviewMerge')} />;
  if (result.status === 'error' && hasErrorCode(result.error, 'notFound')) {
    return (
      <Screen header={header}>
        <MissingContactState />
      </Screen>
    );
  }

  const memberNotices = [
    contactIds.length > MAX_MEMBER_COUNT &&
      t('duplicates.review.truncated', { shown: MAX_MEMBER_COUNT, total: contactIds.length }),
    t('recycleBin.notRestorable'),
  ];

  return (
    <Screen
      header={header}
      footer={
        draft && <MergeFooter draft={draft} onMerge={() => runAction(() => mergeDraft(draft))} />
      }
    >
      <AsyncContent
        result={result}
        loadingMessage={t('duplicates.review.loading')}
        errorTitle={t('duplicates.review.readFailedTitle')}
      >
        {() =>
          draft && (
            <ScrollContent>
              {!supportsNotes && (
                <Banner
                  tone="destructive"
                  icon="alert-outline"
                  message={t('duplicates.notesLost')}
                />
              )}
              {reviewReason && (
                <Banner tone="warning" message={t(`duplicates.reason.${reviewReason}`)} />
              )}
              <MemberPicker draft={draft} footnote={memberNotices.filter(Boolean).join('\n')} />
              <MergeResult
                title={t('duplicates.review.result')}
                before={draft.kept.contact}
                after={draft.plan.contact}
                isPhotoAdded={draft.plan.photo !== null}
              />
              <ConflictList conflicts={draft.plan.conflicts} />
            </ScrollContent>
          )
        }
      </AsyncContent>
    </Screen>
  );
}

function MergeFooter({ draft, onMerge }: { draft: MergeDraft; onMerge: () => void }): ReactElement {
  const { t } = useTranslation();
  const isBusy = useAppStore('jobs', (state) => state.isBusy);
  const otherCount = draft.otherIds.length;
  const conflictCount = draft.plan.conflicts.length;
  const lines = [
    otherCount === 0
      ? t('duplicates.review.selectAnother')
      : t('duplicates.review.binCount', { count: otherCount }),
    conflictCount > 0 && t('duplicates.review.conflictCount', { count: conflictCount }),
  ];
  return (
    <>
      <AppText variant="secondary" color="secondaryText" isCentered>
        {lines.filter(Boolean).join('\n')}
      </AppText>
      <Button
        label={
          otherCount === 0
            ? t('duplicates.review.disabledAction')
            : t('duplicates.review.action', { count: otherCount + 1 })
        }
        isDisabled={otherCount === 0}
        isBusy={isBusy}
        onPress={onMerge}
      />
    </>
  );
}
