import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import { areDraftFieldsValid } from '../../services/cardScan/draftFields';
import type { ScanDraft } from '../../services/cardScan/scanDraft';
import { useStores } from '../../stores/StoresContext';
import { useRunAction } from '../shared/useRunAction';
import { useExistingContacts } from './useExistingContacts';

/** The next step: save the cards that can be saved, else review one that cannot, else leave. */
export function DraftListAction({ openDrafts }: { openDrafts: ScanDraft[] }): ReactElement {
  const { t, language } = useTranslation();
  const { cardScan } = useStores();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const existingContacts = useExistingContacts();

  async function saveReadyDrafts(): Promise<void> {
    const { saved, duplicate, invalid, failed } = await cardScan.getState().saveReadyDrafts();
    const sentences = [
      saved > 0 && t('cardScan.savedCount', { count: saved }),
      duplicate + invalid > 0 && t('cardScan.skippedCount', { count: duplicate + invalid }),
      failed > 0 && t('cardScan.failedCount', { count: failed }),
    ].filter(Boolean);
    if (sentences.length > 0) showToast(sentences.join(language === 'zh' ? '' : ' '));
  }

  const savableCount = openDrafts.filter(
    ({ state, fields }) =>
      state === 'ready' && areDraftFieldsValid(fields) && !existingContacts.findContact(fields),
  ).length;
  if (savableCount > 0) {
    return (
      <Button
        label={t('cardScan.saveAll', { count: savableCount })}
        onPress={() => runAction(saveReadyDrafts)}
      />
    );
  }

  const [nextDraft] = openDrafts;
  if (!nextDraft) return <Button label={t('common.done')} onPress={() => navigation.goBack()} />;
  return (
    <Button
      label={t('cardScan.reviewNext')}
      onPress={() => navigation.navigate('CardDraft', { draftId: nextDraft.id })}
    />
  );
}
