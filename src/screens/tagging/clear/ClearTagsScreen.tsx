import { useMemo, useState, type ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useTranslation } from '../../../components/TranslationContext';
import type { StackScreenProps } from '../../../navigation/routes';
import type { NicknameRequest } from '../../../services/tagging/operation';
import { getUsedComponents } from '../../../services/tagging/ruleSet';
import { useAppStore } from '../../../stores/StoresContext';
import { ContactsGate } from '../../shared/ContactsGate';
import { LimitedAccessBanner } from '../../shared/LimitedAccessBanner';
import { BackupAssurance } from '../shared/BackupAssurance';
import { PreviewList } from '../shared/PreviewList';
import { useNicknamePreview } from '../shared/useNicknamePreview';
import { useRunOperation } from '../shared/useRunOperation';

const SCOPES = ['matched', 'all'] as const;

export function ClearTagsScreen({ navigation }: StackScreenProps<'ClearTags'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runOperation = useRunOperation((operationId) =>
    navigation.replace('OperationSummary', { operationId }),
  );
  const userRuleSets = useAppStore('ruleSets', (state) => state.userRuleSets);
  const tagStates = useAppStore('tagging', (state) => state.tagStates);
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('matched');
  const request = useMemo<NicknameRequest>(
    () =>
      scope === 'all'
        ? { kind: 'clearAll' }
        : { kind: 'clearMatched', components: getUsedComponents(userRuleSets) },
    [scope, userRuleSets],
  );
  const changes = useNicknamePreview(request);
  const targets = changes ?? [];
  const unrecordedCount = targets.filter(({ contact }) => !tagStates.has(contact.id)).length;

  function clearNicknames(): void {
    runOperation(async ({ startOperation }) => {
      const isConfirmed = await confirm({
        title: t(`tagging.clear.${scope}.confirmTitle`, { count: targets.length }),
        message: `${t(`tagging.clear.${scope}.description`)}\n${t('tagging.summary.undoHint')}`,
        confirmLabel: t('tagging.clear.confirm'),
        isDestructive: true,
      });
      return isConfirmed ? startOperation(request, targets) : null;
    });
  }

  const footer = (
    <>
      <BackupAssurance />
      <Button
        variant="destructive"
        label={t(`tagging.kinds.${request.kind}`)}
        onPress={clearNicknames}
      />
    </>
  );

  return (
    <Screen
      header={<StackHeader title={t('manage.clearTags')} />}
      footer={targets.length > 0 && footer}
    >
      <ContactsGate>
        <PreviewList
          changes={changes}
          header={
            <>
              <LimitedAccessBanner />
              <SegmentedControl
                label={t('tagging.clear.scope')}
                options={SCOPES.map((value) => ({
                  value,
                  label: t(`tagging.clear.${value}.label`),
                }))}
                value={scope}
                onChange={setScope}
              />
              <AppText color="secondaryText">{t(`tagging.clear.${scope}.description`)}</AppText>
              {scope === 'matched' && unrecordedCount > 0 && (
                <Banner
                  tone="warning"
                  icon="alert-outline"
                  message={t('tagging.clear.guessed', { count: unrecordedCount })}
                />
              )}
            </>
          }
          emptyMessage={{
            icon: 'tag-off-outline',
            title: t('tagging.clear.emptyTitle'),
            message: t(`tagging.clear.${scope}.emptyMessage`),
          }}
        />
      </ContactsGate>
    </Screen>
  );
}
