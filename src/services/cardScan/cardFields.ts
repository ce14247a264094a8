import type { Phone } from '../contacts/contact';

/** What a business card says about a person. A field that the card lacks is empty. */
export interface CardFields {
  name: string;
  phones: Phone[];
  emails: string[];
  company: string;
}
