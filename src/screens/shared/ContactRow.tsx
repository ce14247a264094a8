import type { ReactElement } from 'react';

import { ChoiceRow } from '../../components/ChoiceRow';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { useTranslation } from '../../components/TranslationContext';
import type { ContactSummary } from '../../services/contacts/contact';
import { formatPhoneNumber } from '../../services/contacts/phoneNumber';
import { getContactTitle } from '../../services/names/displayName';
import { useAppStore } from '../../stores/StoresContext';
import { ContactAvatar } from './ContactAvatar';

interface ContactRowProps extends Partial<Omit<ListRowProps, 'role'>> {
  contact: ContactSummary;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
}

/** A contact's avatar and name, above its company or number unless `subtitle` is given. */
export function ContactRow({ contact, isChecked, ...overrides }: ContactRowProps): ReactElement {
  const { t } = useTranslation();
  const defaultRegion = useAppStore('contacts', (state) => state.defaultRegion);
  const rowProps = {
    numberOfLines: 1,
    leading: <ContactAvatar contact={contact} />,
    ...overrides,
    title: overrides.title ?? (getContactTitle(contact) || t('common.noName')),
    subtitle: overrides.subtitle ?? getContactSubtitle(contact, defaultRegion),
  };

  if (isChecked === undefined) return <ListRow {...rowProps} />;
  return <ChoiceRow {...rowProps} isChecked={isChecked} onPress={() => overrides.onPress?.()} />;
}

function getContactSubtitle(contact: ContactSummary, defaultRegion: string): string {
  const title = getContactTitle(contact);
  const number = contact.phones[0]?.number;
  if (contact.company && contact.company !== title) return contact.company;
  if (number && number !== title) return formatPhoneNumber(number, defaultRegion);
  const email = contact.emails[0]?.address ?? '';
  return email === title ? '' : email;
}
