import { useEffect, type ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../components/TranslationContext';
import { isDraftOpen } from '../../services/cardScan/scanDraft';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { ContactsGate } from '../shared/ContactsGate';
import { useRunAction } from '../shared/useRunAction';
import { DraftList } from './DraftList';
import { DraftListAction } from './DraftListAction';
import { ScanIntro } from './ScanIntro';
import { SourceButtons } from './SourceButtons';
import { useConfirmDiscard } from './useConfirmDiscard';
import { useImageSources } from './useImageSources';

export function CardScanScreen(): ReactElement {
  const { t } = useTranslation();
  const { cardScan } = useStores();
  const runAction = useRunAction();
  const confirmDiscard = useConfirmDiscard();
  const sources = useImageSources();
  const drafts = useAppStore('cardScan', (state) => state.drafts);
  const areContactsLoaded = useAppStore('contacts', (state) => state.status === 'ready');

  const openDrafts = drafts.filter(isDraftOpen);
  const savedDrafts = drafts.filter((draft) => draft.state === 'saved');
  const hasDrafts = openDrafts.length + savedDrafts.length > 0;

  useEffect(() => {
    // Resumed here and not at launch, so an image that crashes the recognizer cannot block the app.
    runAction(cardScan.getState().recognizeDrafts);
    return () => runAction(cardScan.getState().purgeClosedDrafts);
  }, [cardScan, runAction]);

  async function discardOpenDrafts(): Promise<void> {
    if (await confirmDiscard(openDrafts.length))
      await cardScan.getState().discardDrafts(openDrafts);
  }

  function renderContent(): ReactElement | null {
    if (!sources) return null;
    if (hasDrafts) {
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
    if (hasDrafts) return <DraftListAction openDrafts={openDrafts} />;
    return <SourceButtons sources={sources} isMainAction />;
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
