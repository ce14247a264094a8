import type { Contact, ContactSummary } from '../../contacts/contact';
import { areBirthdaysEqual } from '../../contacts/contactFields';
import { readTagStates } from '../../database/tagStateRepository';
import { hasErrorCode, type AddressBook } from '../../platform/addressBook';
import type { JobControl } from '../../scheduling/jobControl';
import { readGroupNamesByContactId } from '../categories';
import type { ParsedCard, ParsedVCardFile } from '../parsedCard';
import type { TransferDependencies } from '../transferDependencies';
import { createCoverageIndex, getNormalizedName } from './contactCoverage';
import type { Addition, ImportItem, ImportPlan, Supplement } from './importPlan';

/**
 * Decides what to write for each card, and writes nothing. A card is already present only when one
 * contact holds all of its details. Any other card becomes a new contact, so that no detail is
 * dropped and no existing field is overwritten.
 *
 * Resolves to null when the job is cancelled.
 */
export async function planImport(
  { addressBook, database, defaultRegion }: TransferDependencies & { defaultRegion: string },
  { cards, skippedCards }: ParsedVCardFile,
  jobControl: JobControl,
): Promise<ImportPlan | null> {
  const options = {
    defaultRegion,
    supportsNotes: addressBook.supportsNotes,
    tagStates: readTagStates(database),
  };
  const contacts = await addressBook.listContacts();
  const groupNamesById = readGroupNamesByContactId(database);
  const totalCount = cards.length + skippedCards.length;

  const existingIndex = createCoverageIndex<{ contact: ContactSummary }>(options);
  const existingNames = new Set<string>();
  for (const contact of contacts) {
    existingIndex.add({ contact });
    existingNames.add(getNormalizedName(contact));
    await jobControl.reportProgress(0, totalCount);
    if (jobControl.isCancelled()) return null;
  }
  existingNames.delete('');

  const additionIndex = createCoverageIndex<Addition>(options);
  const additions: Addition[] = [];
  const supplementsById = new Map<string, Supplement>();

  /** Returns false when no existing contact covers `card`. */
  async function matchExistingContact(card: ParsedCard): Promise<boolean> {
    let match: Supplement | null = null;
    for (const { contact } of existingIndex.findCovering(card.contact)) {
      const groupNames = groupNamesById.get(contact.id) ?? [];
      const supplement = await createSupplement(addressBook, card, contact.id, groupNames);
      if (supplement?.groupNames.length === 0 && supplement.photoBase64 === null) return true;
      match ??= supplement;
    }
    if (!match) return false;
    const earlierSupplement = supplementsById.get(match.contactId);
    if (earlierSupplement) mergeItem(earlierSupplement, match);
    else supplementsById.set(match.contactId, match);
    return true;
  }

  function addUnlessRepeated(card: ParsedCard): void {
    const earlierAddition = additionIndex
      .findCovering(card.contact)
      .find(({ contact }) => coversBirthday(contact, card.contact));
    if (earlierAddition) {
      mergeItem(earlierAddition, card);
      return;
    }
    const addition = { ...card, hasNamesake: existingNames.has(getNormalizedName(card.contact)) };
    additions.push(addition);
    additionIndex.add(addition);
  }

  for (const card of cards) {
    if (!(await matchExistingContact(card))) addUnlessRepeated(card);
    await jobControl.reportProgress(card.position, totalCount);
    if (jobControl.isCancelled()) return null;
  }

  return {
    additions,
    supplements: [...supplementsById.values()],
    presentCount: cards.length - additions.length,
    skippedCards,
    lostNoteCount: options.supportsNotes ? 0 : cards.filter(({ contact }) => contact.note).length,
  };
}

/** Resolves to null when the contact lacks the card's birthday, which its summary cannot show. */
async function createSupplement(
  addressBook: AddressBook,
  card: ParsedCard,
  contactId: string,
  existingGroupNames: readonly string[],
): Promise<Supplement | null> {
  let { photoBase64 } = card;
  if (card.contact.birthday || photoBase64) {
    const existing = await readContactIfPossible(addressBook, contactId);
    if (!existing || !coversBirthday(existing, card.contact)) return null;
    if (existing.imageUri) photoBase64 = null;
  }
  const lowerCaseNames = existingGroupNames.map((name) => name.toLowerCase());
  const groupNames = card.groupNames.filter((name) => !lowerCaseNames.includes(name.toLowerCase()));
  return { position: card.position, contact: card.contact, contactId, groupNames, photoBase64 };
}

/** An unreadable contact cannot be shown to hold a card's details, so it counts as no match. */
async function readContactIfPossible(
  addressBook: AddressBook,
  contactId: string,
): Promise<Contact | null> {
  try {
    return await addressBook.readContact(contactId);
  } catch (error) {
    if (hasErrorCode(error, 'permissionDenied')) throw error;
    return null;
  }
}

function coversBirthday(existing: Contact, incoming: Contact): boolean {
  if (!incoming.birthday) return true;
  const year = incoming.birthday.year ?? existing.birthday?.year ?? null;
  return areBirthdaysEqual(existing.birthday, { ...incoming.birthday, year });
}

function mergeItem(target: ImportItem, source: ImportItem): void {
  target.groupNames = [...new Set([...target.groupNames, ...source.groupNames])];
  target.photoBase64 ??= source.photoBase64;
}
