import type { Contact } from '../../contacts/contact';
import type { ParsedCard, SkippedCard, SkipReason } from '../parsedCard';
import type { RawCard } from './cardSplitter';
import { TextDecodingError, type FileDecoder } from './fileDecoder';
import type { Property } from './propertyParser';
import { readCard } from './readCard';
import { ValueReader } from './valueReader';

const KIND_PROPERTY_NAMES = ['KIND', 'X-ADDRESSBOOKSERVER-KIND'];
const TITLE_PROPERTY_NAMES = ['FN', 'N', 'ORG', 'TEL', 'EMAIL'];

interface CardSource {
  position: number;
  properties: readonly Property[];
  defect: RawCard['defect'];
}

export function parseCard(source: CardSource, decoder: FileDecoder): ParsedCard | SkippedCard {
  const { position, properties, defect } = source;
  const version = properties.find(({ header }) => header.name === 'VERSION')?.rawValue ?? '';
  const reader = new ValueReader(decoder, version);
  const skipCard = (reason: SkipReason): SkippedCard => ({
    position,
    reason,
    name: readTitle(properties, reader),
  });

  if (defect) return skipCard(defect);
  try {
    const card = readCard(position, properties, reader);
    if (!hasIdentity(card.contact)) return skipCard('noIdentity');
    return isGroupCard(card.contact, properties) ? skipCard('groupCard') : card;
  } catch (error) {
    if (error instanceof TextDecodingError) return skipCard(error.reason);
    throw error;
  }
}

function hasIdentity(contact: Contact): boolean {
  const name = contact.givenName || contact.familyName || contact.middleName || contact.company;
  return name !== '' || contact.phones.length > 0 || contact.emails.length > 0;
}

/** A group with its own number or address, such as a mailing list, is imported as a contact. */
function isGroupCard(contact: Contact, properties: readonly Property[]): boolean {
  if (contact.phones.length > 0 || contact.emails.length > 0) return false;
  return properties.some(
    ({ header, rawValue }) => KIND_PROPERTY_NAMES.includes(header.name) && /^group/i.test(rawValue),
  );
}

/** Returns the first readable value by which the user can recognize a skipped card. */
function readTitle(properties: readonly Property[], reader: ValueReader): string | null {
  for (const name of TITLE_PROPERTY_NAMES) {
    try {
      const property = properties.find(({ header }) => header.name === name);
      const title = reader.readComponents(property).join(' ').trim();
      if (title !== '') return title;
    } catch (error) {
      if (!(error instanceof TextDecodingError)) throw error;
    }
  }
  return null;
}
