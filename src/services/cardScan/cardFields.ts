import type { Phone } from '../contacts/contact';

/** What a business card says about a person. A field that the card lacks is empty. */
export interface CardFields {
  name: string;
  phones: Phone[];
  emails: string[];
  company: string;
}

export const EMPTY_CARD_FIELDS: CardFields = { name: '', phones: [], emails: [], company: '' };

export function areCardFieldsBlank({ name, phones, emails, company }: CardFields): boolean {
  const texts = [name, company, ...emails, ...phones.map((phone) => phone.number)];
  return texts.every((text) => text.trim() === '');
}
