import { useConfirm } from '../../components/ConfirmProvider';
import { useTranslation } from '../../components/TranslationContext';

export function useConfirmDiscard(): (draftCount: number) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (draftCount) =>
    confirm({
      title: t('cardScan.discardTitle', { count: draftCount }),
      message: t('cardScan.discardMessage'),
      confirmLabel: t('cardScan.discard'),
      isDestructive: true,
    });
}
