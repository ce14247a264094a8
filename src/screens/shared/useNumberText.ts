import { useTranslation } from '../../components/TranslationContext';
import type { Phone } from '../../services/contacts/contact';
import { formatPhoneNumber } from '../../services/contacts/phoneNumber';
import { getHomeRegion } from '../../services/statistics/homeRegion';
import { useAppStore } from '../../stores/StoresContext';

export const DETAIL_SEPARATOR = ' · ';

interface NumberText {
  formatNumber: (number: string) => string;
  findRegion: (number: string) => string | null;
  /** "Mobile · 138 0000 4321 · Beijing" */
  describePhone: (phone: Phone) => string;
}

/** Describes phone numbers for the user's region and language. */
export function useNumberText(): NumberText {
  const { language, formatLabel } = useTranslation();
  const defaultRegion = useAppStore('contacts', (state) => state.defaultRegion);
  const formatNumber = (number: string): string => formatPhoneNumber(number, defaultRegion);
  const findRegion = (number: string): string | null =>
    getHomeRegion(number, defaultRegion, language);

  return {
    formatNumber,
    findRegion,
    describePhone: ({ label, number }) =>
      [formatLabel(label), formatNumber(number), findRegion(number)]
        .filter(Boolean)
        .join(DETAIL_SEPARATOR),
  };
}
