import { useTranslation } from '../../components/TranslationContext';
import type { ContactPhone } from '../../services/calls/phoneDirectory';
import { formatPhoneNumber } from '../../services/contacts/phoneNumber';
import { getHomeRegion } from '../../services/statistics/homeRegion';
import { useAppStore } from '../../stores/StoresContext';

export const DETAIL_SEPARATOR = ' · ';

interface NumberText {
  formatNumber: (number: string) => string;
  findRegion: (number: string) => string | null;
  /** What follows a number: " · Work · Beijing". A contact's only number needs no label. */
  formatNumberSuffix: (target: ContactPhone) => string;
  /** The number and its suffix. The number is first, so a narrow row never cuts it off. */
  describePhone: (target: ContactPhone) => string;
}

/** Describes phone numbers for the user's region and language. */
export function useNumberText(): NumberText {
  const { language, formatLabel } = useTranslation();
  const defaultRegion = useAppStore('contacts', (state) => state.defaultRegion);
  const formatNumber = (number: string): string => formatPhoneNumber(number, defaultRegion);
  const findRegion = (number: string): string | null =>
    getHomeRegion(number, defaultRegion, language);

  function formatNumberSuffix({ contact, phone }: ContactPhone): string {
    const label = contact.phones.length > 1 ? formatLabel(phone.label) : null;
    return [label, findRegion(phone.number)]
      .map((detail) => (detail ? DETAIL_SEPARATOR + detail : ''))
      .join('');
  }

  return {
    formatNumber,
    findRegion,
    formatNumberSuffix,
    describePhone: (target) => formatNumber(target.phone.number) + formatNumberSuffix(target),
  };
}
