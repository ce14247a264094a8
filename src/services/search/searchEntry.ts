import type { ContactSummary } from '../contacts/contact';
import { mapLettersToKeys } from '../names/keypad';
import type { NameToken, TokenizedName } from '../names/nameToken';
import { tokenizeName, tokenizeText } from '../names/tokenizeName';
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

const EMPTY_TEXT: SearchableText = { text: '', tokens: [], terms: { letters: '', keys: '' } };

function createSearchableText(text: string): SearchableText {
  if (text === '') return EMPTY_TEXT;
  const tokens = tokenizeText(text);
  return { text, tokens, terms: getWordTerms(tokens) };
}

/** True when `word` is initials, keypad digits or a run of spellings of the name, as tags are. */
function isNameTag(word: string, tokens: readonly NameToken[]): boolean {
  const tag = word.toLowerCase();
  const initials = tokens.map((token) => token.spelling.charAt(0)).join('');
  const spellings = tokens.map((token) => token.spelling);
  if (/^\d+$/.test(tag)) {
    return (
      tag === mapLettersToKeys(initials) || mapLettersToKeys(spellings.join('')).startsWith(tag)
    );
  }
  return tag === initials || spellings.some((_, index) => isSpellingRun(tag, spellings, index));
}

function isSpellingRun(tag: string, spellings: readonly string[], index: number): boolean {
  const spelling = spellings[index];
  if (spelling === undefined || !tag.startsWith(spelling)) return false;
  return tag === spelling || isSpellingRun(tag.slice(spelling.length), spellings, index + 1);
}

function getOwnNickname(nickname: string | null, tokens: readonly NameToken[]): string {
  if (!nickname) return '';
  return nickname
    .split(/\s+/)
    .filter((word) => word !== '' && !isNameTag(word, tokens))
    .join(' ');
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
