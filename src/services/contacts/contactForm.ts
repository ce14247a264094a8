import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { z } from 'zod';

import { createContact, type Contact } from './contact';
import { areRowsEqual, isRowBlank, TEXT_FIELDS, type ContactRow } from './contactFields';
import { PHONE_LABELS } from './labels';
import { getPhoneKey } from './phoneNumber';

/** The messages of the schemas' issues. The editor translates them. */
export const CONTACT_FORM_ERRORS = [
  'identityRequired',
  'invalidEmail',
  'invalidYear',
  'invalidDate',
] as const;

export type ContactFormError = (typeof CONTACT_FORM_ERRORS)[number];

/** `z.email()` is ASCII only, and would refuse an address such as 王涛@例子.中国. */
const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;
const MIN_BIRTH_YEAR = 1000;
const LEAP_YEAR = 2000;

/** February has 29 days when `year` is unknown. `month` is 1-based. */
export function getMonthDayCount(year: number | null, month: number): number {
  return getDaysInMonth(new Date(year ?? LEAP_YEAR, month - 1));
}

const withError = (error: ContactFormError): { error: string } => ({ error });

export const birthdaySchema = z
  .object({
    year: z
      .int(withError('invalidYear'))
      .min(MIN_BIRTH_YEAR, withError('invalidYear'))
      .refine((year) => year <= new Date().getFullYear(), withError('invalidYear'))
      .nullable(),
    month: z.int(withError('invalidDate')).min(1).max(12),
    day: z.int(withError('invalidDate')).min(1),
  })
  .refine(({ year, month, day }) => day <= getMonthDayCount(year, month), withError('invalidDate'));

const rowSchema = z.object({ id: z.string().optional(), label: z.string() });

export const contactFormSchema = z
  .object({
    namePrefix: z.string(),
    givenName: z.string(),
    middleName: z.string(),
    familyName: z.string(),
    nameSuffix: z.string(),
    phoneticGiven: z.string(),
    phoneticFamily: z.string(),
    nickname: z.string(),
    company: z.string(),
    department: z.string(),
    jobTitle: z.string(),
    note: z.string(),
    phones: z.array(rowSchema.extend({ number: z.string() })),
    emails: z.array(
      rowSchema.extend({
        address: z
          .string()
          .refine(
            (text) => !hasText(text) || EMAIL_PATTERN.test(text.trim()),
            withError('invalidEmail'),
          ),
      }),
    ),
    addresses: z.array(
      rowSchema.extend({
        street: z.string(),
        city: z.string(),
        region: z.string(),
        postalCode: z.string(),
        country: z.string(),
      }),
    ),
    websites: z.array(rowSchema.extend({ url: z.string() })),
    birthday: birthdaySchema.nullable(),
  })
  .refine(
    ({ givenName, middleName, familyName, company, phones }) =>
      [givenName, middleName, familyName, company].some(hasText) ||
      phones.some((phone) => hasText(phone.number)),
    { ...withError('identityRequired'), path: ['givenName'] },
  );

export type ContactFormValues = z.infer<typeof contactFormSchema>;

export function toContactFormValues(contact: Contact): ContactFormValues {
  const { id, imageUri, nickname, ...fields } = contact;
  return { ...fields, nickname: nickname ?? '' };
}

/**
 * The values that the editor opens with. `phoneNumber` becomes a row unless `original` already has
 * it. A new contact (`original` is null) always starts with one phone row.
 */
export function createInitialValues(
  original: Contact | null,
  phoneNumber: string | undefined,
  defaultRegion: string,
): ContactFormValues {
  const values = toContactFormValues(original ?? createContact({}));
  const number = phoneNumber ?? '';
  const phoneKey = getPhoneKey(number, defaultRegion);
  const hasNumber = values.phones.some(
    (phone) => getPhoneKey(phone.number, defaultRegion) === phoneKey,
  );
  if (original && (number === '' || hasNumber)) return values;
  return { ...values, phones: [...values.phones, { label: PHONE_LABELS[0], number }] };
}

/** Trims what was typed and drops blank rows. Untouched values stay exactly as in `original`. */
export function toEditedContact(original: Contact, values: ContactFormValues): Contact {
  const changedFields = TEXT_FIELDS.filter((field) => values[field] !== original[field]);
  const isNicknameChanged = values.nickname !== (original.nickname ?? '');
  return {
    ...original,
    ...Object.fromEntries(changedFields.map((field) => [field, values[field].trim()])),
    nickname: isNicknameChanged ? values.nickname.trim() || null : original.nickname,
    phones: normalizeRows(original.phones, values.phones),
    emails: normalizeRows(original.emails, values.emails),
    addresses: normalizeRows(original.addresses, values.addresses),
    websites: normalizeRows(original.websites, values.websites),
    birthday: values.birthday,
  };
}

function normalizeRows<Row extends ContactRow>(originalRows: Row[], rows: Row[]): Row[] {
  return rows.flatMap((row) => {
    const isUntouched = originalRows.some((old) => old.id === row.id && areRowsEqual(old, row));
    if (isUntouched) return [row];
    if (isRowBlank(row)) return [];
    const { id, ...texts } = row;
    const trimmedEntries = Object.entries(texts).map(([key, text]) => [key, String(text).trim()]);
    return [{ ...row, ...Object.fromEntries(trimmedEntries) }];
  });
}

function hasText(text: string): boolean {
  return text.trim() !== '';
}
