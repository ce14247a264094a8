import { toBase64 } from '@exodus/bytes/base64.js';

import type { Birthday, Contact } from '../../contacts/contact';
import { getContactTitle } from '../../names/displayName';
import { APPLE_OMITTED_YEAR } from '../parsing/parseBirthday';
import { foldLine } from './foldLine';

const TYPES_BY_LABEL = new Map([
  ['mobile', 'CELL'],
  ['home', 'HOME'],
  ['work', 'WORK'],
  ['main', 'MAIN'],
  ['faxWork', 'WORK,FAX'],
  ['faxHome', 'HOME,FAX'],
  ['pager', 'PAGER'],
  ['other', 'OTHER'],
]);
const APPLE_HOMEPAGE_LABEL = '_$!<HomePage>!$_';
const PNG_FIRST_BYTE = 0x89;
const TEXT_SPECIALS = /\r\n?|[\n\\;,]/g;
/** Commas and semicolons are not delimiters in a URI value, and other readers keep the escapes. */
const URI_SPECIALS = /\r\n?|[\n\\]/g;

export interface OutgoingCard {
  contact: Contact;
  groupNames: readonly string[];
  photo: Uint8Array | null;
}

interface LabeledProperty {
  name: string;
  label: string;
  value: string;
}

/** Returns one vCard 3.0, with a final CRLF. */
export function formatCard({ contact, groupNames, photo }: OutgoingCard): string {
  const { familyName, givenName, middleName, namePrefix, nameSuffix } = contact;
  const { company, department } = contact;
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${formatComponents([familyName, givenName, middleName, namePrefix, nameSuffix])}`,
    `FN:${escapeText(getContactTitle(contact))}`,
    ...formatOptional('NICKNAME', escapeText(contact.nickname ?? '')),
    ...formatOptional('X-PHONETIC-FIRST-NAME', escapeText(contact.phoneticGiven)),
    ...formatOptional('X-PHONETIC-LAST-NAME', escapeText(contact.phoneticFamily)),
    ...formatOptional('ORG', formatComponents(department ? [company, department] : [company])),
    ...formatOptional('TITLE', escapeText(contact.jobTitle)),
    ...getLabeledProperties(contact).flatMap(formatLabeledProperty),
    ...(contact.birthday ? [formatBirthday(contact.birthday)] : []),
    ...formatOptional('NOTE', escapeText(contact.note)),
    ...formatOptional('CATEGORIES', groupNames.map(escapeText).join(',')),
    ...(photo ? [formatPhoto(photo)] : []),
    'END:VCARD',
  ];
  return `${lines.map(foldLine).join('\r\n')}\r\n`;
}

function formatOptional(name: string, value: string): string[] {
  return value === '' ? [] : [`${name}:${value}`];
}

function getLabeledProperties({ phones, emails, addresses, websites }: Contact): LabeledProperty[] {
  return [
    ...phones.map(({ label, number }) => ({ name: 'TEL', label, value: escapeText(number) })),
    ...emails.map(({ label, address }) => ({ name: 'EMAIL', label, value: escapeText(address) })),
    ...addresses.map(({ label, street, city, region, postalCode, country }) => ({
      name: 'ADR',
      label,
      value: formatComponents(['', '', street, city, region, postalCode, country]),
    })),
    ...websites.map(({ label, url }) => ({ name: 'URL', label, value: escapeUri(url) })),
  ];
}

/** A label with no vCard type is written as X-ABLabel, which Apple and Google both read. */
function formatLabeledProperty({ name, label, value }: LabeledProperty, index: number): string[] {
  if (label === '') return [`${name}:${value}`];
  const type = TYPES_BY_LABEL.get(label);
  if (type) return [`${name};TYPE=${type}:${value}`];
  const group = `item${index + 1}`;
  const appleLabel = label === 'homepage' ? APPLE_HOMEPAGE_LABEL : escapeText(label);
  return [`${group}.${name}:${value}`, `${group}.X-ABLabel:${appleLabel}`];
}

/** vCard 3.0 has no date without a year, so that case uses Apple's convention. */
function formatBirthday({ year, month, day }: Birthday): string {
  const padNumber = (value: number, length: number): string => String(value).padStart(length, '0');
  const date = `${padNumber(year ?? APPLE_OMITTED_YEAR, 4)}-${padNumber(month, 2)}-${padNumber(day, 2)}`;
  return year === null ? `BDAY;X-APPLE-OMIT-YEAR=${APPLE_OMITTED_YEAR}:${date}` : `BDAY:${date}`;
}

function formatPhoto(photo: Uint8Array): string {
  const type = photo[0] === PNG_FIRST_BYTE ? 'PNG' : 'JPEG';
  return `PHOTO;ENCODING=b;TYPE=${type}:${toBase64(photo as Uint8Array<ArrayBuffer>)}`;
}

function formatComponents(components: readonly string[]): string {
  return components.map(escapeText).join(';');
}

function escapeText(text: string): string {
  return text === '' ? '' : text.replace(TEXT_SPECIALS, escapeSpecial);
}

function escapeUri(uri: string): string {
  return uri.replace(URI_SPECIALS, escapeSpecial);
}

function escapeSpecial(special: string): string {
  return special.startsWith('\r') || special === '\n' ? '\\n' : `\\${special}`;
}
