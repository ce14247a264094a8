import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { useTranslation } from '../../../components/TranslationContext';
import type { StackScreenProps } from '../../../navigation/routes';
import type { NicknameRequest } from '../../../services/tagging/operation';
import { useAppStore } from '../../../stores/StoresContext';
import { ContactsGate } from '../../shared/ContactsGate';
import { LimitedAccessBanner } from '../../shared/LimitedAccessBanner';
import { BackupAssurance } from '../shared/BackupAssurance';
import type { MessageCardProps } from '../shared/MessageCard';
import { PreviewList } from '../shared/PreviewList';
import { useNicknameNotice } from '../shared/useNicknameNotice';
import { useNicknamePreview } from '../shared/useNicknamePreview';
import { useRunOperation } from '../shared/useRunOperation';
import { useSelectedRuleSet } from '../shared/useSelectedRuleSet';
import { ModeSelector } from './ModeSelector';

export function BatchWriteScreen({ navigation }: StackScreenProps<'BatchWrite'>): ReactElement {
  const { t } = useTranslation();
  const { ruleSet } = useSelectedRuleSet();
  const { noticeSheet, runAfterNotice } = useNicknameNotice();
  const runOperation = useRunOperation((operationId) =>
    navigation.replace('OperationSummary', { operationId }),
  );
  const pendingCount = useAppStore('tagging', (state) => state.pendingCount);
  const hasContacts = useAppStore('tagging', (state) => state.taggableCount > 0);
  const request = useMemo<NicknameRequest | null>(
    () => ruleSet && { kind: 'batch', ruleSet },
    [ruleSet],
  );
  const changes = useNicknamePreview(request);

  function writeTags(batchRequest: NicknameRequest): void {
    runAfterNotice(() => runOperation(({ startOperation }) => startOperation(batchRequest)));
  }

  const pendingLabel = (
    <AppText
      variant="label"
      color="secondaryText"
      maxFontSizeMultiplier={1.3}
      style={styles.pendingLabel}
    >
      {t('tagging.batch.pendingCount', { count: pendingCount })}
    </AppText>
  );
  const footer = request ? (
    <>
      <BackupAssurance />
      <Button label={t('tagging.batch.write')} onPress={() => writeTags(request)} />
      <Button
        variant="text"
        label={t('tagging.trial.title')}
        onPress={() => navigation.navigate('TagTrial')}
      />
    </>
  ) : (
    <Button
      label={t('tagging.rules.create')}
      onPress={() => navigation.navigate('RuleEditor', {})}
    />
  );
  const emptyMessage: MessageCardProps = request
    ? {
        icon: 'check',
        title: t('tagging.batch.upToDateTitle'),
        message: t('tagging.batch.upToDateMessage'),
      }
    : {
        icon: 'tune-variant',
        title: t('tagging.rules.emptyTitle'),
        message: t('tagging.batch.noRuleSetMessage'),
      };

  return (
    <Screen
      header={<StackHeader title={t('manage.batchWrite')} actions={hasContacts && pendingLabel} />}
      footer={hasContacts && footer}
    >
      <ContactsGate>
        {hasContacts ? (
          <PreviewList
            changes={request ? changes : []}
            header={
              <>
                <LimitedAccessBanner />
                <ModeSelector />
              </>
            }
            emptyMessage={emptyMessage}
          />
        ) : (
          <EmptyState
            icon="tag-multiple-outline"
            title={t('tagging.batch.emptyTitle')}
            message={t('tagging.batch.emptyMessage')}
            action={{
              label: t('tagging.batch.emptyAction'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Contacts' }),
            }}
          />
        )}
      </ContactsGate>
      {noticeSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pendingLabel: { marginRight: 10 },
});
