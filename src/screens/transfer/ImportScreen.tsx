import { useEffect, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import type { StackScreenProps } from '../../navigation/routes';
import { isPlanEmpty } from '../../services/vcard/importing/importPlan';
import { MAX_CARD_COUNT, MAX_FILE_MEGABYTES } from '../../services/vcard/limits';
import { useAppStore } from '../../stores/StoresContext';
import { useRunAction } from '../shared/useRunAction';
import { ImportPreview } from './ImportPreview';
import { ImportSummary } from './ImportSummary';

export function ImportScreen({ navigation }: StackScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { importState, chooseImportFile, startImport, closeImport } = useAppStore(
    'transfer',
    (state) => state,
  );
  const header = <StackHeader title={t('transfer.import')} />;

  useEffect(() => closeImport, [closeImport]);

  function chooseFile(): void {
    runAction(chooseImportFile);
  }

  async function importContacts(): Promise<void> {
    const result = await startImport();
    if (result?.status === 'permissionDenied') showToast(t('transfer.summary.accessLost'));
  }

  if (!importState) return <Screen header={header}>{null}</Screen>;
  const { fileName } = importState;

  if (importState.step === 'failed') {
    const { failure } = importState;
    const parameters = { fileName, megabytes: MAX_FILE_MEGABYTES, cardCount: MAX_CARD_COUNT };
    return (
      <Screen header={header}>
        <EmptyState
          icon="file-alert-outline"
          tone="warning"
          title={t(`transfer.failures.${failure}.title`)}
          message={t(`transfer.failures.${failure}.message`, parameters)}
          action={{ label: t('transfer.home.chooseFile'), onPress: chooseFile }}
        />
      </Screen>
    );
  }

  const { plan } = importState;
  if (importState.step === 'preview') {
    const importLabel =
      plan.additions.length > 0
        ? t('transfer.preview.importContacts', { count: plan.additions.length })
        : t('transfer.preview.updateContacts', { count: plan.supplements.length });
    const footer = isPlanEmpty(plan) ? (
      <Button variant="tonal" label={t('transfer.chooseAnotherFile')} onPress={chooseFile} />
    ) : (
      <Button label={importLabel} onPress={() => runAction(importContacts)} />
    );
    return (
      <Screen header={header} footer={footer}>
        <ImportPreview fileName={fileName} plan={plan} />
      </Screen>
    );
  }

  const { result } = importState;
  const hasNamesakes = result.addedCount > 0 && plan.additions.some((item) => item.hasNamesake);
  const footer = (
    <>
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      {hasNamesakes && (
        <Button
          variant="text"
          label={t('transfer.summary.reviewDuplicates')}
          onPress={() => navigation.navigate('Duplicates')}
        />
      )}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ImportSummary fileName={fileName} plan={plan} result={result} />
    </Screen>
  );
}
