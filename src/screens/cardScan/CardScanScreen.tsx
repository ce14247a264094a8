import { useEffect, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import { isDraftOpen } from '../../services/cardScan/scanDraft';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { ContactsGate } from '../shared/ContactsGate';
import { useRunAction } from '../shared/useRunAction';
import { DraftList } from './DraftList';
import { ScanIntro } from './ScanIntro';
import { SourceButtons } from './SourceButtons';
import { useConfirmDiscard } from './useConfirmDiscard';
import { useImageSources } from './useImageSources';

export function CardScanScreen(): ReactElement {
  const { t, language } = useTranslation();
  const { cardScan } = useStores();
  const runAction = useRunAction();
  const confirmDiscard = useConfirmDiscard();
  const sources = useImageSources();
  const drafts = useAppStore('cardScan', (state) => state.drafts);
  const areContactsLoaded = useAppStore('contacts', (state) => state.status === 'ready');

  const openDrafts = drafts.filter(isDraftOpen);
  const savedDrafts = drafts.filter((draft) => draft.state === 'saved');
  const readyCount = drafts.filter((draft) => draft.state === 'ready').length;

  useEffect(() => {
    // Resumed here and not at launch, so an image that crashes the recognizer cannot block the app.
    runAction(cardScan.getState().recognizeDrafts);
    return () => runAction(cardScan.getState().purgeClosedDrafts);
  }, [cardScan, runAction]);

  async function saveReadyDrafts(): Promise<void> {
    const { saved, duplicate, invalid, failed } = await cardScan.getState().saveReadyDrafts();
    const sentences = [
      saved > 0 && t('cardScan.savedCount', { count: saved }),
      duplicate + invalid > 0 && t('cardScan.skippedCount', { count: duplicate + invalid }),
      failed > 0 && t('cardScan.failedCount', { count: failed }),
    ].filter(Boolean);
    if (sentences.length > 0) showToast(sentences.join(language === 'zh' ? '' : ' '));
  }

  async function discardOpenDrafts(): Promise<void> {
    if (await confirmDiscard(openDrafts.length))
      await cardScan.getState().discardDrafts(openDrafts);
  }

  function renderContent(): ReactElement | null {
    if (!sources) return null;
    if (openDrafts.length + savedDrafts.length > 0) {
      return <DraftList openDrafts={openDrafts} savedDrafts={savedDrafts} sources={sources} />;
    }
    if (sources.canUseCamera || sources.canUseLibrary) return <ScanIntro sources={sources} />;
    return (
      <EmptyState
        icon="camera-off-outline"
        title={t('cardScan.deniedTitle')}
        message={t('cardScan.deniedMessage')}
        action={{ label: t('common.openSettings'), onPress: sources.openSettings }}
      />
    );
  }

  function renderFooter(): ReactElement | null {
    if (!sources || !areContactsLoaded) return null;
    if (openDrafts.length === 0) return <SourceButtons sources={sources} isMainAction />;
    return (
      <Button
        label={readyCount > 0 ? t('cardScan.saveAll', { count: readyCount }) : t('common.save')}
        isDisabled={readyCount === 0}
        onPress={() => runAction(saveReadyDrafts)}
      />
    );
  }

  const discardButton = openDrafts.length > 0 && (
    <IconButton
      icon="trash-can-outline"
      label={t('cardScan.discardAll')}
      onPress={() => runAction(discardOpenDrafts)}
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('manage.cardScan')} actions={discardButton} />}
      footer={renderFooter()}
    >
      <ContactsGate>{renderContent()}</ContactsGate>
    </Screen>
  );
}
