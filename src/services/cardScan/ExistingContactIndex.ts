import type { ContactSummary } from '../contacts/contact';
import { getPhoneKey } from '../contacts/phoneNumber';
import { getDisplayName } from '../names/displayName';
import { createDraftContact, type DraftFields } from './draftFields';

/** Finds the contact that a card probably describes, by phone, email or name. */
export class ExistingContactIndex {
  private readonly contactsByKey = new Map<string, ContactSummary>();

  constructor(
    contacts: readonly ContactSummary[],
    private readonly defaultRegion: string,
  ) {
    for (const contact of contacts) this.addContact(contact);
  }

  addContact(contact: ContactSummary): void {
    for (const key of this.getIdentityKeys(contact)) this.contactsByKey.set(key, contact);
  }

  findContact(fields: DraftFields): ContactSummary | null {
    const contact = createDraftContact(fields);
    // Colleagues share a switchboard and a fax, so those identify only a card without a name.
    const hasName = fields.name.trim() !== '';
    const phones = contact.phones.filter((phone) => !hasName || phone.label === 'mobile');
    const matches = this.getIdentityKeys({ ...contact, phones }).map((key) =>
      this.contactsByKey.get(key),
    );
    return matches.find((match) => match !== undefined) ?? null;
  }

  /** Returns the strongest evidence first. */
  private getIdentityKeys(contact: ContactSummary): string[] {
    return [
      ...contact.phones.map((phone) => getPhoneKey(phone.number, this.defaultRegion)),
      ...contact.emails.map((email) => email.address.trim().toLowerCase()),
      getDisplayName(contact).toLowerCase().replace(/\s/g, ''),
    ].filter((key) => key !== '');
  }
}
