import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useTranslation } from '../../components/TranslationContext';
import type { StackScreenProps } from '../../navigation/routes';
import type { ScanDraft } from '../../services/cardScan/scanDraft';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { useRunAction } from '../shared/useRunAction';
import { CardPhoto } from './CardPhoto';
import { DraftEditor } from './DraftEditor';
import { useConfirmDiscard } from './useConfirmDiscard';

export function CardDraftScreen({
  navigation,
  route,
}: StackScreenProps<'CardDraft'>): ReactElement | null {
  const { t } = useTranslation();
  const { cardScan } = useStores();
  const runAction = useRunAction();
  const confirmDiscard = useConfirmDiscard();
  const isBusy = useAppStore('jobs', (state) => state.isBusy);
  const draft = useAppStore('cardScan', (state) =>
    state.drafts.find(({ id }) => id === route.params.draftId),
  );
  if (!draft) return null;

  function returnToList(): void {
    // The user may have gone back while the draft was being saved.
    if (navigation.isFocused()) navigation.goBack();
  }

  async function discardDraft(discardedDraft: ScanDraft): Promise<void> {
    if (!(await confirmDiscard(1))) return;
    await cardScan.getState().discardDrafts([discardedDraft]);
    returnToList();
  }

  const discardButton = (
    <IconButton
      icon="trash-can-outline"
      label={t('cardScan.discardCard')}
      isDisabled={isBusy}
      onPress={() => runAction(() => discardDraft(draft))}
    />
  );
  const header = <StackHeader title={t('cardScan.draftTitle')} actions={discardButton} />;

  if (draft.state !== 'reading')
    return <DraftEditor draft={draft} header={header} onSaved={returnToList} />;
  return (
    <Screen header={header}>
      <ScrollContent>
        <CardPhoto imageKey={draft.imageKey} />
        <LoadingState message={t('cardScan.reading')} />
      </ScrollContent>
    </Screen>
  );
}
