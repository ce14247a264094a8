import {
  ContactField,
  type ContactDate,
  type ContactDetails,
  type CreateContactRecord,
  type NewAddress,
  type NewEmail,
  type NewPhone,
  type NewUrlAddress,
} from 'expo-contacts';

import type {
  Birthday,
  Contact,
  ContactSummary,
  Email,
  Phone,
  PostalAddress,
  Website,
} from '../../contacts/contact';

export type NativeDetails = Partial<ContactDetails> & { id: string };

/**
 * expo-contacts uses the keys of contacts/labels.ts on both platforms and passes other text
 * through, so only a missing label needs translating.
 */
const DEFAULT_LABEL = 'other';

/** Pairs of a `Contact` key and its expo-contacts field. */
export const TEXT_FIELDS = [
  ['namePrefix', ContactField.PREFIX],
  ['givenName', ContactField.GIVEN_NAME],
  ['middleName', ContactField.MIDDLE_NAME],
  ['familyName', ContactField.FAMILY_NAME],
  ['nameSuffix', ContactField.SUFFIX],
  ['phoneticGiven', ContactField.PHONETIC_GIVEN_NAME],
  ['phoneticFamily', ContactField.PHONETIC_FAMILY_NAME],
  ['company', ContactField.COMPANY],
  ['department', ContactField.DEPARTMENT],
  ['jobTitle', ContactField.JOB_TITLE],
  ['note', ContactField.NOTE],
] as const;

export const LIST_FIELDS = [
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.ADDRESSES,
  ContactField.URL_ADDRESSES,
] as const;

export function toSummary(details: NativeDetails, nickname: string | null): ContactSummary {
  return {
    id: details.id,
    namePrefix: details.prefix ?? '',
    givenName: details.givenName ?? '',
    middleName: details.middleName ?? '',
    familyName: details.familyName ?? '',
    nameSuffix: details.suffix ?? '',
    phoneticGiven: details.phoneticGivenName ?? '',
    phoneticFamily: details.phoneticFamilyName ?? '',
    nickname,
    phones: (details.phones ?? []).flatMap(({ id, label, number }) =>
      number ? [{ id, label: label || DEFAULT_LABEL, number }] : [],
    ),
    emails: (details.emails ?? []).flatMap(({ id, label, address }) =>
      address ? [{ id, label: label || DEFAULT_LABEL, address }] : [],
    ),
    addresses: (details.addresses ?? []).map((address) => ({
      id: address.id,
      label: address.label || DEFAULT_LABEL,
      street: address.street ?? '',
      city: address.city ?? '',
      region: address.region ?? '',
      postalCode: address.postcode ?? '',
      country: address.country ?? '',
    })),
    websites: (details.urlAddresses ?? []).flatMap(({ id, label, url }) =>
      url ? [{ id, label: label || DEFAULT_LABEL, url }] : [],
    ),
    company: details.company ?? '',
    department: details.department ?? '',
    jobTitle: details.jobTitle ?? '',
    note: details.note ?? '',
  };
}

/** Leaves out the nickname and the birthday, which each platform stores in its own way. */
export function toCreateRecord(contact: Contact): CreateContactRecord {
  const record: CreateContactRecord = {
    phones: contact.phones.map(toNativePhone),
    emails: contact.emails.map(toNativeEmail),
    addresses: contact.addresses.map(toNativeAddress),
    urlAddresses: contact.websites.map(toNativeWebsite),
  };
  for (const [key, field] of TEXT_FIELDS) {
    if (contact[key]) record[field] = contact[key];
  }
  return record;
}

export function toNativePhone({ label, number }: Phone): NewPhone {
  return { label: label || DEFAULT_LABEL, number };
}

export function toNativeEmail({ label, address }: Email): NewEmail {
  return { label: label || DEFAULT_LABEL, address };
}

export function toNativeAddress(address: PostalAddress): NewAddress {
  const { label, street, city, region, postalCode, country } = address;
  return { label: label || DEFAULT_LABEL, street, city, region, postcode: postalCode, country };
}

export function toNativeWebsite({ label, url }: Website): NewUrlAddress {
  return { label: label || DEFAULT_LABEL, url };
}

export function toBirthday(date: ContactDate | null | undefined): Birthday | null {
  return date ? { year: date.year ?? null, month: date.month, day: date.day } : null;
}

export function toNativeDate({ year, month, day }: Birthday): ContactDate {
  return year === null ? { month, day } : { year, month, day };
}
