import { createContact, type Contact } from '../../contacts/contact';
import type { ParsedCard } from '../parsedCard';
import { parseBirthday } from './parseBirthday';
import type { Property } from './propertyParser';
import { parseAppleLabel, readLabel } from './readLabel';
import { applyFormattedName, applyStructuredName } from './readName';
import { parseAddress, parseEmailAddress, parsePhoneNumber, parsePhoto } from './parseValues';
import type { ValueReader } from './valueReader';

/** Google adds this category to every contact. It is not a group that the user made. */
const GOOGLE_SYSTEM_CATEGORY = /^(?:\* )?myContacts$/;
const ANDROID_NICKNAME_PREFIX = 'vnd.android.cursor.item/nickname';

/** The state of one card while its properties are applied. */
interface CardDraft {
  card: ParsedCard;
  contact: Contact;
  reader: ValueReader;
  /** X-ABLabel properties by their `item1.` group. */
  appleLabels: Map<string, Property> | null;
  /** These are read only when the card lacks N, ADR and TITLE respectively. */
  formattedName: Property | null;
  addressLabels: Property[];
  role: Property | null;
}

type PropertyHandler = (draft: CardDraft, property: Property) => void;

/**
 * Properties with no handler are ignored and never decoded. Where the contact has one field and
 * the card several properties, the first non-empty one is kept; notes and nicknames are joined.
 */
const HANDLERS = new Map<string, PropertyHandler>([
  ['N', ({ contact, reader }, property) => applyStructuredName(contact, property, reader)],
  ['FN', (draft, property) => (draft.formattedName ??= property)],
  ['X-PHONETIC-FIRST-NAME', createTextHandler('phoneticGiven')],
  ['X-PHONETIC-LAST-NAME', createTextHandler('phoneticFamily')],
  ['SOUND', applySound],
  ['NICKNAME', applyNickname],
  ['X-NICKNAME', applyNickname],
  ['X-EPOCSECONDNAME', applyNickname],
  ['X-ANDROID-CUSTOM', applyAndroidRow],
  ['TEL', applyPhone],
  // Outlook's company, assistant and callback numbers.
  ['X-MS-TEL', applyPhone],
  ['EMAIL', applyEmail],
  ['ADR', applyAddress],
  ['LABEL', (draft, property) => draft.addressLabels.push(property)],
  ['URL', applyWebsite],
  ['ORG', applyOrganization],
  ['TITLE', createTextHandler('jobTitle')],
  ['ROLE', (draft, property) => (draft.role ??= property)],
  ['NOTE', applyNote],
  ['BDAY', applyBirthday],
  ['PHOTO', ({ card }, property) => (card.photoBase64 ??= parsePhoto(property))],
  ['CATEGORIES', applyCategories],
  ['X-GROUP-MEMBERSHIP', applyCategories],
]);

/** @throws TextDecodingError */
export function readCard(
  position: number,
  properties: readonly Property[],
  reader: ValueReader,
): ParsedCard {
  const contact = createContact({});
  const draft: CardDraft = {
    card: { position, contact, groupNames: [], photoBase64: null, hasUnreadableBirthday: false },
    contact,
    reader,
    appleLabels: null,
    formattedName: null,
    addressLabels: [],
    role: null,
  };
  for (const property of properties) {
    const { name, group } = property.header;
    if (name === 'X-ABLABEL' && group) (draft.appleLabels ??= new Map()).set(group, property);
  }
  for (const property of properties) {
    if (property.rawValue !== '') HANDLERS.get(property.header.name)?.(draft, property);
  }

  if (draft.formattedName) applyFormattedName(contact, draft.formattedName, reader);
  if (draft.role) contact.jobTitle ||= reader.readText(draft.role);
  if (contact.addresses.length === 0) {
    for (const property of draft.addressLabels) {
      const address = parseAddress(getLabel(draft, property), [reader.readText(property)]);
      if (address) contact.addresses.push(address);
    }
  }
  return draft.card;
}

function getLabel({ appleLabels, reader }: CardDraft, { header }: Property): string {
  const appleLabel = appleLabels && reader.readText(appleLabels.get(header.group));
  return appleLabel ? parseAppleLabel(appleLabel) : readLabel(header, reader.decoder);
}

function createTextHandler(
  field: 'phoneticGiven' | 'phoneticFamily' | 'jobTitle',
): PropertyHandler {
  return ({ contact, reader }, property) => (contact[field] ||= reader.readText(property));
}

/** Japanese and Nokia phones write the phonetic name as `SOUND;X-IRMC-N:family;given`. */
function applySound({ contact, reader }: CardDraft, property: Property): void {
  if (!property.header.types.some((type) => type.toUpperCase() === 'X-IRMC-N')) return;
  const [familyName = '', givenName = ''] = reader.readComponents(property);
  contact.phoneticFamily ||= familyName;
  contact.phoneticGiven ||= givenName;
}

function applyNickname({ contact, reader }: CardDraft, property: Property): void {
  addNickname(contact, reader.readText(property));
}

function applyAndroidRow({ contact, reader }: CardDraft, property: Property): void {
  if (!property.rawValue.startsWith(ANDROID_NICKNAME_PREFIX)) return;
  addNickname(contact, reader.readComponents(property)[1] ?? '');
}

function addNickname(contact: Contact, nickname: string): void {
  if (nickname === '' || nickname === contact.nickname) return;
  contact.nickname = contact.nickname ? `${contact.nickname} ${nickname}` : nickname;
}

function applyPhone(draft: CardDraft, property: Property): void {
  const number = parsePhoneNumber(draft.reader.readText(property));
  if (number) draft.contact.phones.push({ label: getLabel(draft, property), number });
}

function applyEmail(draft: CardDraft, property: Property): void {
  const address = parseEmailAddress(draft.reader.readText(property));
  if (address) draft.contact.emails.push({ label: getLabel(draft, property), address });
}

function applyAddress(draft: CardDraft, property: Property): void {
  const address = parseAddress(getLabel(draft, property), draft.reader.readComponents(property));
  if (address) draft.contact.addresses.push(address);
}

function applyWebsite(draft: CardDraft, property: Property): void {
  const url = draft.reader.readText(property);
  if (url) draft.contact.websites.push({ label: getLabel(draft, property), url });
}

function applyOrganization({ contact, reader }: CardDraft, property: Property): void {
  if (contact.company || contact.department) return;
  const units = reader.readComponents(property);
  contact.company = units[0] ?? '';
  if (units.length > 1) contact.department = units.slice(1).filter(Boolean).join(', ');
}

function applyNote({ contact, reader }: CardDraft, property: Property): void {
  const note = reader.readMultilineText(property);
  if (note !== contact.note) contact.note += contact.note ? `\n${note}` : note;
}

function applyBirthday({ card, contact, reader }: CardDraft, property: Property): void {
  const text = reader.readText(property);
  if (contact.birthday || text === '') return;
  contact.birthday = parseBirthday(text, property.header.parameters.get('X-APPLE-OMIT-YEAR'));
  card.hasUnreadableBirthday = contact.birthday === null;
}

function applyCategories({ card, reader }: CardDraft, property: Property): void {
  for (const name of reader.readComponents(property, ',')) {
    if (name !== '' && !GOOGLE_SYSTEM_CATEGORY.test(name)) card.groupNames.push(name);
  }
}
