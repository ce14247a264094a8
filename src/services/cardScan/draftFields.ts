import { createContact, type Contact, type Email } from '../contacts/contact';
import { contactFormSchema, toContactFormValues, toEditedContact } from '../contacts/contactForm';
import type { CardFields } from './cardFields';
import { splitPersonName } from './splitPersonName';

/** The fields of a card as the user edits them, which gives each email a label. */
export interface DraftFields extends Omit<CardFields, 'emails'> {
  emails: Email[];
}

export const EMPTY_DRAFT_FIELDS: DraftFields = { name: '', phones: [], emails: [], company: '' };

export function toDraftFields(fields: CardFields): DraftFields {
  return { ...fields, emails: fields.emails.map((address) => ({ label: 'work', address })) };
}

/** Returns the texts that are not blank, those that best identify the card first. */
export function getFilledTexts({ name, company, phones, emails }: DraftFields): string[] {
  const numbers = phones.map((phone) => phone.number);
  const addresses = emails.map((email) => email.address);
  return [name, company, ...numbers, ...addresses].filter((text) => text.trim() !== '');
}

export function createDraftContact({ name, ...otherFields }: DraftFields): Contact {
  const contact = createContact({ ...splitPersonName(name), ...otherFields });
  return toEditedContact(createContact({}), toContactFormValues(contact));
}

/** Applies the rules of the contact editor. */
export function areDraftFieldsValid(fields: DraftFields): boolean {
  return contactFormSchema.safeParse(toContactFormValues(createDraftContact(fields))).success;
}
