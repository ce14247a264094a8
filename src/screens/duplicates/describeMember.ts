import type { ContactSummary } from '../../services/contacts/contact';
import { formatPhoneNumber } from '../../services/contacts/phoneNumber';
import type { Translate } from '../../services/i18n/translator';
import { getDisplayName } from '../../services/names/displayName';

export interface MemberDescription {
  title: string;
  /** The first number, the company, the first email address and the number count, where present. */
  details: string[];
}

export function describeMember(
  contact: ContactSummary,
  defaultRegion: string,
  t: Translate,
): MemberDescription {
  const { phones, emails } = contact;
  const name = getDisplayName(contact);
  const company = contact.company.trim();
  const details = [
    phones[0] ? formatPhoneNumber(phones[0].number, defaultRegion) : '',
    company === name ? '' : company,
    emails[0]?.address ?? '',
    phones.length > 1 ? t('duplicates.numberCount', { count: phones.length }) : '',
  ];
  return { title: name || t('common.noName'), details: details.filter((text) => text !== '') };
}
