import { createContact, type Contact } from '../contacts/contact';
import {
  contactFormSchema,
  toContactFormValues,
  toEditedContact,
  type ContactFormValues,
} from '../contacts/contactForm';
import type { CardFields } from './cardFields';
import { splitPersonName } from './splitPersonName';

export interface CardFieldErrors {
  isIdentityMissing: boolean;
  invalidEmailIndexes: number[];
}

function toFormValues({ name, phones, emails, company }: CardFields): ContactFormValues {
  const emailRows = emails.map((address) => ({ label: 'work', address }));
  return toContactFormValues(
    createContact({ ...splitPersonName(name), company, phones, emails: emailRows }),
  );
}

export function createCardContact(fields: CardFields): Contact {
  return toEditedContact(createContact({}), toFormValues(fields));
}

/** Applies the contact editor's rules. Returns null when `fields` can be saved. */
export function validateCardFields(fields: CardFields): CardFieldErrors | null {
  const issues = contactFormSchema.safeParse(toFormValues(fields)).error?.issues;
  if (!issues) return null;
  return {
    isIdentityMissing: issues.some((issue) => issue.message === 'identityRequired'),
    invalidEmailIndexes: issues
      .filter((issue) => issue.message === 'invalidEmail')
      .map((issue) => Number(issue.path[1])),
  };
}
