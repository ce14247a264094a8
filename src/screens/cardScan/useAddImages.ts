import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import { MAX_IMAGES_PER_SCAN } from '../../services/cardScan/scanDraft';
import { useStores } from '../../stores/StoresContext';
import { useRunAction } from '../shared/useRunAction';

/** Returns a function that turns images into drafts and resolves to the number that it added. */
export function useAddImages(): (temporaryUris: string[]) => Promise<number> {
  const { t } = useTranslation();
  const { cardScan } = useStores();
  const runAction = useRunAction();

  return async (temporaryUris) => {
    const result = await cardScan.getState().addImages(temporaryUris);
    if (result.outcome === 'overLimit') {
      showToast(t('cardScan.overLimit', { limit: MAX_IMAGES_PER_SCAN }));
      return 0;
    }
    if (result.failedCount > 0) showToast(t('cardScan.addFailed', { count: result.failedCount }));
    runAction(cardScan.getState().recognizeDrafts);
    return temporaryUris.length - result.failedCount;
  };
}
