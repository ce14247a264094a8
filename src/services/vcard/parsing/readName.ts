import type { Contact } from '../../contacts/contact';
import type { Property } from './propertyParser';
import type { ValueReader } from './valueReader';

/** With a comma, or in a script that puts the family name first, the last word is no surname. */
const UNSPLITTABLE_NAME = /[,\u3040-\u9fff\uac00-\ud7af]/;

/** Applies N, which holds the pronunciation when it has a PHONETIC parameter (RFC 9554). */
export function applyStructuredName(
  contact: Contact,
  property: Property,
  reader: ValueReader,
): void {
  const isPhonetic = property.header.parameters.has('PHONETIC');
  if (!isPhonetic && hasPersonalName(contact)) return;
  const components = reader.readComponents(property);
  if (isPhonetic) {
    contact.phoneticFamily ||= components[0] ?? '';
    contact.phoneticGiven ||= components[1] ?? '';
    return;
  }
  contact.familyName = components[0] ?? '';
  contact.givenName = components[1] ?? '';
  contact.middleName = components[2] ?? '';
  contact.namePrefix = components[3] ?? '';
  contact.nameSuffix = components[4] ?? '';
}

/** Applies FN to a contact that N left nameless. Call it after every other property. */
export function applyFormattedName(
  contact: Contact,
  property: Property,
  reader: ValueReader,
): void {
  if (hasPersonalName(contact)) return;
  const name = reader.readText(property);
  // FN is mandatory, so exporters fill it from another field when the contact has no name.
  const isCopyOfAnotherField =
    name === contact.company ||
    contact.phones.some(({ number }) => number === name) ||
    contact.emails.some(({ address }) => address === name);
  if (isCopyOfAnotherField) return;

  const lastSpaceIndex = name.lastIndexOf(' ');
  if (lastSpaceIndex === -1 || UNSPLITTABLE_NAME.test(name)) {
    contact.givenName = name;
  } else {
    contact.givenName = name.slice(0, lastSpaceIndex).trim();
    contact.familyName = name.slice(lastSpaceIndex + 1);
  }
}

function hasPersonalName(contact: Contact): boolean {
  return contact.givenName !== '' || contact.familyName !== '' || contact.middleName !== '';
}
