import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import type { Tone } from '../../../components/theme/tones';
import { useTranslation } from '../../../components/TranslationContext';
import type { StackScreenProps } from '../../../navigation/routes';
import type { Translate } from '../../../services/i18n/translator';
import {
  listEntries,
  type Operation,
  type OperationRequest,
} from '../../../services/tagging/operation';
import { CardList } from '../shared/CardList';
import { getRequestTitle } from '../shared/tagLabels';
import { useRunOperation } from '../shared/useRunOperation';
import { EntryRow } from './EntryRow';
import { OperationGate, type OperationWithEntries } from './OperationGate';
import { ResultCounts } from './ResultCounts';

const SUCCESS_KEYS: Partial<Record<OperationRequest['kind'], 'cleared' | 'restored' | 'undone'>> = {
  clearMatched: 'cleared',
  clearAll: 'cleared',
  restore: 'restored',
  undo: 'undone',
};

interface Outcome {
  icon: IconName;
  tone: Tone;
  title: string;
}

export function OperationSummaryScreen({
  navigation,
  route,
}: StackScreenProps<'OperationSummary'>): ReactElement {
  return (
    <OperationGate operationId={route.params.operationId}>
      {(result) => <OperationSummary {...result} navigation={navigation} />}
    </OperationGate>
  );
}

interface OperationSummaryProps extends OperationWithEntries {
  navigation: StackScreenProps<'OperationSummary'>['navigation'];
}

function OperationSummary({ operation, entries, navigation }: OperationSummaryProps): ReactElement {
  const operationId = operation.id;
  const { t } = useTranslation();
  const runOperation = useRunOperation((id) => navigation.setParams({ operationId: id }));
  const { counts, remainingCount } = operation;
  const outcome = describeOutcome(t, operation);
  const problemEntries = listEntries(entries, ['failed', 'skipped']);
  const hasProblems = problemEntries.length > 0;
  const footer = (
    <>
      {counts.failed > 0 && (
        <Button
          label={t('tagging.summary.retry', { count: counts.failed })}
          onPress={() => runOperation(({ retryFailures }) => retryFailures(operationId))}
        />
      )}
      <Button
        variant={counts.failed > 0 ? 'text' : 'primary'}
        label={t('common.done')}
        onPress={() => navigation.goBack()}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={getRequestTitle(t, operation.request)} />} footer={footer}>
      <CardList
        items={problemEntries}
        getKey={(entry) => String(entry.id)}
        renderRow={(entry) => <EntryRow entry={entry} />}
        header={
          <>
            <View style={[styles.outcome, !hasProblems && styles.spacious]}>
              <IconTile icon={outcome.icon} tone={outcome.tone} size={hasProblems ? 48 : 72} />
              <AppText
                role="heading"
                variant={hasProblems ? 'title' : 'headline'}
                isCentered
                style={styles.title}
              >
                {outcome.title}
              </AppText>
              {remainingCount > 0 && (
                <AppText color="secondaryText" isCentered>
                  {t('tagging.summary.remaining', { count: remainingCount })}
                </AppText>
              )}
              {counts.written > 0 && (
                <AppText color="secondaryText" isCentered>
                  {t('tagging.summary.undoHint')}
                </AppText>
              )}
            </View>
            <ResultCounts counts={counts} />
            {counts.written > 0 && (
              <Button
                variant="tonal"
                isCompact
                label={t('tagging.summary.viewChanges')}
                onPress={() => navigation.replace('OperationDetails', { operationId })}
              />
            )}
            {hasProblems && <Section title={t('tagging.summary.problems')} />}
          </>
        }
      />
    </Screen>
  );
}

function describeOutcome(t: Translate, { request, counts, remainingCount }: Operation): Outcome {
  if (counts.failed > 0) {
    const title = t('tagging.summary.failed', { count: counts.failed });
    return { icon: 'alert-outline', tone: 'warning', title };
  }
  if (remainingCount > 0) {
    return { icon: 'pause', tone: 'accent', title: t('tagging.summary.stopped') };
  }
  const titleKey = counts.written === 0 ? 'unchanged' : (SUCCESS_KEYS[request.kind] ?? 'tagged');
  return { icon: 'check', tone: 'accent', title: t(`tagging.summary.${titleKey}`) };
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: 4 },
  spacious: { paddingTop: 40, paddingBottom: 16 },
  title: { marginTop: 8 },
});
