import { useTranslation } from '../../components/TranslationContext';
import type { Call } from '../../services/calls/callHistory';
import { getDisplayName } from '../../services/names/displayName';
import { DETAIL_SEPARATOR, useNumberText } from '../shared/useNumberText';

/** The name comes from the current contact, else from the record, else it is the number. */
export function useCallText({ record, owner }: Call): { title: string; subtitle: string } {
  const { t } = useTranslation();
  const { formatNumber, findRegion } = useNumberText();
  const name = owner ? getDisplayName(owner.contact) : record.displayName;
  const number = formatNumber(record.number);
  const region = findRegion(record.number);

  if (name) return { title: name, subtitle: region ? number + DETAIL_SEPARATOR + region : number };
  return { title: number, subtitle: region ?? (owner ? '' : t('recents.unsavedNumber')) };
}
