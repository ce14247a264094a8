import type { ContactSummary } from '../contacts/contact';
import type { NameToken, TokenizedName } from '../names/nameToken';
import { tokenizeName, tokenizeText } from '../names/tokenizeName';
import { generateComponentTags } from '../tagging/generateTags';
import { type Alphabet, getWordTerms } from './searchTerms';

export const OTHER_SECTION_LETTER = '#';

/** A nickname or a company, prepared for search. */
export interface SearchableText {
  text: string;
  tokens: readonly NameToken[];
  terms: Record<Alphabet, string>;
}

export interface SearchEntry {
  contact: ContactSummary;
  name: TokenizedName;
  /** 'A' to 'Z', or '#' when the name does not start with a letter. */
  sectionLetter: string;
  sortKey: string;
  /** The user's own words, without tags that derive from the name. */
  nickname: SearchableText;
  /** Empty when the company is the contact's name. */
  company: SearchableText;
}

/** Many contacts share a company, so one build tokenizes each company once. */
export type CompanyCache = Map<string, SearchableText>;

const GENERATED_COMPONENTS = [
  'initials',
  'fullSpelling',
  'givenSpelling',
  'digits',
  'partialWord',
] as const;

const EMPTY_TEXT: SearchableText = { text: '', tokens: [], terms: { letters: '', keys: '' } };

function createSearchableText(text: string): SearchableText {
  if (text === '') return EMPTY_TEXT;
  const tokens = tokenizeText(text);
  return { text, tokens, terms: getWordTerms(tokens) };
}

/** The words of `nickname` that are not tags that the app would generate from `tokens`. */
function getOwnNickname(nickname: string | null, tokens: readonly NameToken[]): string {
  if (!nickname) return '';
  let words = nickname.split(' ').filter((word) => word !== '');
  for (const component of GENERATED_COMPONENTS) {
    if (words.length === 0) break;
    for (const tag of generateComponentTags(tokens, component)) {
      const lowerCaseTag = tag.toLowerCase();
      words = words.filter((word) => word.toLowerCase() !== lowerCaseTag);
    }
  }
  return words.join(' ');
}

function getCompany(company: string, cache: CompanyCache): SearchableText {
  let searchable = cache.get(company);
  if (!searchable) {
    searchable = createSearchableText(company.trim());
    cache.set(company, searchable);
  }
  return searchable;
}

export function createSearchEntry(contact: ContactSummary, companies: CompanyCache): SearchEntry {
  const name = tokenizeName(contact);
  let sortKey = '';
  for (const token of name.tokens) sortKey += token.spelling + ' ';
  const isCompanyName = name.tokens[0]?.part === 'company';
  return {
    contact,
    name,
    sectionLetter: sortKey >= 'a' ? sortKey.charAt(0).toUpperCase() : OTHER_SECTION_LETTER,
    // Contacts with no letters or digits in their name sort last.
    sortKey: sortKey || '~',
    nickname: createSearchableText(getOwnNickname(contact.nickname, name.tokens)),
    company: isCompanyName ? EMPTY_TEXT : getCompany(contact.company, companies),
  };
}

/** Name order: by spelling, word by word, so that Chinese and Latin names interleave. */
export function compareEntries(left: SearchEntry, right: SearchEntry): number {
  if (left.sortKey !== right.sortKey) return left.sortKey < right.sortKey ? -1 : 1;
  if (left.name.displayName !== right.name.displayName) {
    return left.name.displayName < right.name.displayName ? -1 : 1;
  }
  return left.contact.id < right.contact.id ? -1 : Number(left.contact.id > right.contact.id);
}
