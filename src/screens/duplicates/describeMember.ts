import type { ContactSummary } from '../../services/contacts/contact';
import { formatPhoneNumber } from '../../services/contacts/phoneNumber';
import { getDisplayName } from '../../services/names/displayName';

/** The numbers, the company and the email addresses of `contact`, each as one line if present. */
export function describeMember(contact: ContactSummary, defaultRegion: string): string[] {
  const company = contact.company.trim();
  return [
    contact.phones.map((phone) => formatPhoneNumber(phone.number, defaultRegion)).join(', '),
    company === getDisplayName(contact) ? '' : company,
    contact.emails.map((email) => email.address).join(', '),
  ].filter((line) => line !== '');
}
