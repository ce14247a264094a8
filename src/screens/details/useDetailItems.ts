import type { IconName } from '../../components/Icon';
import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import type { Birthday, ContactSummary, Phone } from '../../services/contacts/contact';
import {
  formatAddress,
  formatFullName,
  formatSpelling,
  toWebsiteUrl,
} from '../../services/contacts/contactText';
import { useServices } from '../../stores/StoresContext';
import { useContactActions } from '../shared/useContactActions';
import { DETAIL_SEPARATOR, useNumberText } from '../shared/useNumberText';

export interface DetailItem {
  icon: IconName;
  value: string;
  description: string;
  /** Says what a press does, where the value does not. */
  accessibilityLabel?: string;
  /** Without it, a press copies the value. */
  onPress?: () => void;
  secondaryAction?: { icon: IconName; label: string; onPress: () => void };
}

interface DetailItems {
  /** What the heading and the nickname card show. */
  headingItems: DetailItem[];
  /** Phones and emails. */
  channelItems: DetailItem[];
  otherItems: DetailItem[];
}

/** Every field of the contact that has a value, formatted for display and for copying. */
export function useDetailItems(contact: ContactSummary, birthday: Birthday | null): DetailItems {
  const { t, formatLabel, formatBirthday } = useTranslation();
  const { formatNumber, findRegion } = useNumberText();
  const { callNumber, sendText, sendEmail } = useContactActions();
  const { urlLauncher } = useServices();

  function createPhoneItem({ label, number }: Phone): DetailItem {
    const value = formatNumber(number);
    const description = [formatLabel(label), findRegion(number)]
      .filter(Boolean)
      .join(DETAIL_SEPARATOR);
    return {
      icon: 'phone-outline',
      value,
      description,
      accessibilityLabel: t('details.callNumber', { number: value, description }),
      onPress: () => callNumber(number, contact.id),
      secondaryAction: {
        icon: 'message-outline',
        label: t('details.textNumber', { number: value }),
        onPress: () => sendText(number),
      },
    };
  }

  function openWebsite(url: string): void {
    urlLauncher.openUrl(toWebsiteUrl(url)).catch(() => showToast(t('details.websiteFailed')));
  }

  return {
    headingItems: omitBlankItems([
      { icon: 'account-outline', value: formatFullName(contact), description: t('fields.name') },
      {
        icon: 'alphabetical-variant',
        value: formatSpelling(contact),
        description: t('fields.spelling'),
      },
      {
        icon: 'tag-outline',
        value: contact.nickname ?? '',
        description: t('fields.nickname'),
      },
      ...(['company', 'department', 'jobTitle'] as const).map((field): DetailItem => ({
        icon: 'briefcase-outline',
        value: contact[field],
        description: t(`fields.${field}`),
      })),
    ]),
    channelItems: omitBlankItems([
      ...contact.phones.map(createPhoneItem),
      ...contact.emails.map(({ label, address }): DetailItem => ({
        icon: 'email-outline',
        value: address,
        description: formatLabel(label),
        onPress: () => sendEmail(address),
      })),
    ]),
    otherItems: omitBlankItems([
      ...contact.addresses.map((address): DetailItem => ({
        icon: 'map-marker-outline',
        value: formatAddress(address),
        description: formatLabel(address.label),
      })),
      ...contact.websites.map(({ label, url }): DetailItem => ({
        icon: 'web',
        value: url,
        description: formatLabel(label),
        onPress: () => openWebsite(url),
      })),
      {
        icon: 'cake-variant-outline',
        value: birthday ? formatBirthday(birthday) : '',
        description: t('fields.birthday'),
      },
      { icon: 'note-text-outline', value: contact.note, description: t('fields.note') },
    ]),
  };
}

function omitBlankItems(items: DetailItem[]): DetailItem[] {
  return items.filter((item) => item.value.trim() !== '');
}
