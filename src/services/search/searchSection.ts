import type { Phone } from '../contacts/contact';
import { hasDigit } from '../contacts/phoneNumber';
import { type Column, createColumn } from './column';
import { getNumberTerms } from './numberTerms';
import { compareEntries, type SearchEntry } from './searchEntry';
import { type Alphabet, getTokenTerms, TERM_START, type TokenTerms } from './searchTerms';

export type SpellingColumnName =
  'initials' | 'wholeSpelling' | 'laterSpellings' | 'tokenLines' | 'nickname' | 'company';

export type LiteralColumnName =
  'writtenDigits' | 'numberForms' | 'emails' | 'name' | 'nickname' | 'company';

/** The entries under one letter, in name order, with the columns that search scans. */
export interface SearchSection {
  entries: readonly SearchEntry[];
  /** 1 for each entry that has no number to call. */
  hasNoNumber: Uint8Array;
  letters: Record<SpellingColumnName, Column>;
  keys: Record<SpellingColumnName, Column>;
  literal: Record<LiteralColumnName, Column>;
}

export function isCallable(phone: Phone): boolean {
  return hasDigit(phone.number);
}

function createSpellingColumns(
  entries: readonly SearchEntry[],
  nameTerms: readonly Record<Alphabet, TokenTerms>[],
  alphabet: Alphabet,
): Record<SpellingColumnName, Column> {
  return {
    initials: createColumn(nameTerms, (terms) => terms[alphabet].initials),
    wholeSpelling: createColumn(nameTerms, (terms) => terms[alphabet].wholeSpelling),
    laterSpellings: createColumn(nameTerms, (terms) => terms[alphabet].laterSpellings),
    tokenLines: createColumn(nameTerms, (terms) => terms[alphabet].tokenLines),
    nickname: createColumn(entries, (entry) => entry.nickname.terms[alphabet]),
    company: createColumn(entries, (entry) => entry.company.terms[alphabet]),
  };
}

function getEmailTerms({ contact }: SearchEntry): string {
  let terms = '';
  for (const { address } of contact.emails) terms += TERM_START + address.trim().toLowerCase();
  return terms;
}

export function createSearchSection(
  unsortedEntries: readonly SearchEntry[],
  defaultRegion: string,
): SearchSection {
  const entries = [...unsortedEntries].sort(compareEntries);
  const nameTerms = entries.map((entry) => getTokenTerms(entry.name.tokens));
  const numberTerms = entries.map((entry) => getNumberTerms(entry.contact.phones, defaultRegion));
  return {
    entries,
    hasNoNumber: new Uint8Array(
      entries.map((entry) => (entry.contact.phones.some(isCallable) ? 0 : 1)),
    ),
    letters: createSpellingColumns(entries, nameTerms, 'letters'),
    keys: createSpellingColumns(entries, nameTerms, 'keys'),
    literal: {
      writtenDigits: createColumn(numberTerms, (terms) => terms.writtenDigits),
      numberForms: createColumn(numberTerms, (terms) => terms.forms),
      emails: createColumn(entries, getEmailTerms),
      name: createColumn(entries, (entry) => TERM_START + entry.name.displayName),
      nickname: createColumn(entries, (entry) => entry.nickname.text),
      company: createColumn(entries, (entry) => entry.company.text),
    },
  };
}
