import type { ContactSummary } from '../../contacts/contact';
import { getRowValues } from '../../contacts/contactFields';
import { getPhoneKey } from '../../contacts/phoneNumber';
import { getDisplayName } from '../../names/displayName';
import { generateTags } from '../../tagging/generateTags';
import { splitWords } from '../../tagging/nicknameText';
import { RULE_COMPONENTS } from '../../tagging/ruleSet';
import type { TagState } from '../../tagging/tagState';

const DETAIL_FIELDS = [
  'namePrefix',
  'nameSuffix',
  'phoneticGiven',
  'phoneticFamily',
  'company',
  'department',
  'jobTitle',
] as const;

export interface CoverageOptions {
  defaultRegion: string;
  supportsNotes: boolean;
  tagStates: ReadonlyMap<string, TagState>;
}

/** Finds the entries that already hold everything that a card says. */
export interface CoverageIndex<Entry> {
  add(entry: Entry): void;
  /** Compares every `ContactSummary` field. Labels, order, case and formatting are ignored. */
  findCovering(contact: ContactSummary): Entry[];
}

/** Returns '' for a contact with no name or company. */
export function getNormalizedName(contact: ContactSummary): string {
  return normalizeText(getDisplayName(contact));
}

export function createCoverageIndex<Entry extends { contact: ContactSummary }>({
  defaultRegion,
  supportsNotes,
  tagStates,
}: CoverageOptions): CoverageIndex<Entry> {
  const entriesByKey = new Map<string, Set<Entry>>();

  return {
    add(entry) {
      for (const key of getDetailKeys(entry.contact, defaultRegion)) {
        entriesByKey.set(key, (entriesByKey.get(key) ?? new Set<Entry>()).add(entry));
      }
    },

    findCovering(contact) {
      // Starting from the rarest detail keeps a file of namesakes from taking quadratic time.
      const [rarest = [], ...others] = getDetailKeys(contact, defaultRegion)
        .map((key) => entriesByKey.get(key) ?? new Set<Entry>())
        .sort((left, right) => left.size - right.size);
      return [...rarest].filter(
        (entry) =>
          others.every((entries) => entries.has(entry)) &&
          coversNickname(entry.contact, contact, tagStates.get(entry.contact.id)?.customTags) &&
          (!supportsNotes || coversNote(entry.contact, contact)),
      );
    },
  };
}

/** One key for the name, and one for each detail together with that name. */
function getDetailKeys(contact: ContactSummary, defaultRegion: string): string[] {
  const details = [
    '',
    ...contact.phones.map(({ number }) => `phone:${getPhoneKey(number, defaultRegion) || number}`),
    ...[...contact.emails, ...contact.addresses, ...contact.websites].map(
      (row) => `row:${getRowValues(row).join('')}`,
    ),
    ...DETAIL_FIELDS.filter((field) => contact[field]).map((field) => `${field}:${contact[field]}`),
  ];
  const nameKey = getNormalizedName(contact);
  return details.map((detail) => `${nameKey}\n${normalizeText(detail)}`);
}

/** Tags do not count: they may have been cleared or rewritten since an export. */
function coversNickname(
  existing: ContactSummary,
  incoming: ContactSummary,
  customTags?: readonly string[],
): boolean {
  const existingWords = splitWords(existing.nickname?.toLowerCase() ?? null);
  const missingWords = splitWords(incoming.nickname).filter(
    (word) => !existingWords.includes(word.toLowerCase()),
  );
  if (missingWords.length === 0) return true;
  const tags = generateTags(incoming, RULE_COMPONENTS, customTags);
  return missingWords.every((word) => tags.includes(word));
}

function coversNote(existing: ContactSummary, incoming: ContactSummary): boolean {
  return normalizeText(existing.note).includes(normalizeText(incoming.note));
}

function normalizeText(text: string): string {
  return text.replace(/\s+/g, '').toLowerCase();
}
