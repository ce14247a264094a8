import { useCallback, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { useTranslation } from '../../components/TranslationContext';
import type { StackScreenProps } from '../../navigation/routes';
import { canUndoMerge, type MergeDetails } from '../../services/duplicates/mergeDetails';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { AsyncContent, useAsyncResult } from '../shared/AsyncContent';
import { ConflictList, MergeResult } from './MergeResult';
import { useUndoMerge } from './useUndoMerge';

const STATUS_TILES = {
  merged: { icon: 'check', tone: 'accent' },
  incomplete: { icon: 'alert-outline', tone: 'warning' },
  undone: { icon: 'undo', tone: 'neutral' },
} as const;

const LOCATION_ICONS = {
  recycleBin: 'trash-can-outline',
  addressBook: 'account-outline',
  missing: 'account-off-outline',
} as const;

export function MergeDetailsScreen({ route }: StackScreenProps<'MergeDetails'>): ReactElement {
  const { operationId } = route.params;
  const { t } = useTranslation();
  const { merges } = useStores();
  const undoMerge = useUndoMerge();
  const isBusy = useAppStore('jobs', (state) => state.isBusy);
  const revision = useAppStore('contacts', (state) => state.revision);
  const result = useAsyncResult(
    useCallback(() => merges.getState().readDetails(operationId), [merges, operationId]),
    revision,
  );
  const canUndo = result.status === 'ready' && result.value !== null && canUndoMerge(result.value);

  return (
    <Screen
      header={<StackHeader title={t('duplicates.details.title')} />}
      footer={
        canUndo && (
          <>
            <AppText variant="secondary" color="secondaryText" isCentered>
              {t('duplicates.details.undoHint')}
            </AppText>
            <Button
              icon="undo"
              label={t('duplicates.details.undo')}
              isBusy={isBusy}
              onPress={() => undoMerge(operationId)}
            />
          </>
        )
      }
    >
      <AsyncContent
        result={result}
        loadingMessage={t('duplicates.details.loading')}
        errorTitle={t('duplicates.details.readFailedTitle')}
      >
        {(details) =>
          details ? (
            <DetailsContent details={details} />
          ) : (
            <EmptyState
              icon="account-off-outline"
              title={t('duplicates.details.missingTitle')}
              message={t('duplicates.details.missingMessage')}
            />
          )
        }
      </AsyncContent>
    </Screen>
  );
}

function DetailsContent({ details }: { details: MergeDetails }): ReactElement {
  const { t, formatDayAndTime } = useTranslation();
  const { status, members } = details;
  const isIrreversible = status !== 'undone' && !canUndoMerge(details);
  const contactCount = t('common.contactCount', { count: members.length + 1 });

  return (
    <ScrollContent>
      <RowCard>
        <ListRow
          leading={<IconTile {...STATUS_TILES[status]} size={44} />}
          title={t(`duplicates.details.status.${status}`)}
          subtitle={`${contactCount} · ${formatDayAndTime(details.startedAt)}`}
        />
      </RowCard>
      {isIrreversible && <Banner tone="warning" message={t('duplicates.details.irreversible')} />}
      {!isIrreversible && status === 'incomplete' && (
        <Banner tone="warning" message={t('duplicates.details.incomplete')} />
      )}
      <Section title={t('duplicates.details.members')}>
        <RowCard>
          {members.map(({ id, contactName, location }) => (
            <ListRow
              key={id}
              leading={<IconTile icon={LOCATION_ICONS[location.kind]} tone="neutral" />}
              title={contactName || t('common.noName')}
              subtitle={t(`duplicates.details.location.${location.kind}`)}
            />
          ))}
        </RowCard>
      </Section>
      <MergeResult
        title={t('duplicates.details.result')}
        before={details.before}
        after={details.after}
        isPhotoAdded={details.photoChecksum !== null}
      />
      {members.some(({ location }) => location.kind === 'recycleBin') && (
        <ConflictList conflicts={details.conflicts} />
      )}
    </ScrollContent>
  );
}
