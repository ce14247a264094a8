import type { FieldPathByValue } from 'react-hook-form';

import type { ContactFormValues } from '../../services/contacts/contactForm';
import {
  LIST_FIELDS,
  NAME_PART_FIELDS,
  type ListField,
  type TextField,
} from '../../services/contacts/contactFields';
import type { Language } from '../../services/i18n/translator';

export type InputName = FieldPathByValue<ContactFormValues, string>;
export type NameField = Exclude<TextField, 'note'> | 'nickname';

/** These follow the fields of the personal name. */
export const NON_NAME_FIELDS: readonly NameField[] = [
  'nickname',
  'company',
  'department',
  'jobTitle',
];

/** Chinese names and addresses are written from the largest unit to the smallest. */
export const NAME_FIELDS: Record<Language, readonly NameField[]> = {
  en: [...NAME_PART_FIELDS, ...NON_NAME_FIELDS],
  zh: [
    'namePrefix',
    'familyName',
    'middleName',
    'givenName',
    'nameSuffix',
    'phoneticFamily',
    'phoneticGiven',
    ...NON_NAME_FIELDS,
  ],
};

export const ADDRESS_PARTS = {
  en: ['street', 'city', 'region', 'postalCode', 'country'],
  zh: ['country', 'region', 'city', 'street', 'postalCode'],
} as const;

const COMMON_NAME_FIELDS: readonly NameField[] = ['givenName', 'familyName', 'company'];

/** A rarely used field is hidden until the user asks for it, unless it has a value. */
export function getInitialNameFields(values: ContactFormValues): NameField[] {
  return NAME_FIELDS.en.filter((field) => COMMON_NAME_FIELDS.includes(field) || values[field]);
}

/** Returns the names of the row inputs from top to bottom. */
export function getRowInputNames(values: ContactFormValues, language: Language): InputName[] {
  const getNames: Record<ListField, (index: number) => InputName[]> = {
    phones: (index) => [`phones.${index}.number`],
    emails: (index) => [`emails.${index}.address`],
    addresses: (index) =>
      ADDRESS_PARTS[language].map((part) => `addresses.${index}.${part}` as const),
    websites: (index) => [`websites.${index}.url`],
  };
  return LIST_FIELDS.flatMap((list) =>
    values[list].flatMap((_row, index) => getNames[list](index)),
  );
}
