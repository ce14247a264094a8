import type { Phone } from '../contacts/contact';
import { mapLettersToKeys } from '../names/keypad';
import { type Column, createColumn } from './column';
import { getNumberTerms } from './numberTerms';
import { compareEntries, type SearchEntry } from './searchEntry';
import { getTokenTerms, TERM_START, writeTokenLines } from './searchTerms';

/** A query is typed either as letters or as the keypad digits that stand for them. */
export type Alphabet = 'letters' | 'keys';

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
  return phone.number.trim() !== '';
}

function toKeyColumn({ text, rowEnds }: Column): Column {
  return { text: mapLettersToKeys(text), rowEnds };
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
  const letters = {
    initials: createColumn(nameTerms.map((terms) => terms.initials)),
    wholeSpelling: createColumn(nameTerms.map((terms) => terms.wholeSpelling)),
    laterSpellings: createColumn(nameTerms.map((terms) => terms.laterSpellings)),
    tokenLines: createColumn(entries.map((entry) => writeTokenLines(entry.name.tokens))),
    nickname: createColumn(entries.map((entry) => entry.nickname.terms)),
    company: createColumn(entries.map((entry) => entry.company.terms)),
  };
  return {
    entries,
    hasNoNumber: new Uint8Array(
      entries.map((entry) => (entry.contact.phones.some(isCallable) ? 0 : 1)),
    ),
    letters,
    keys: {
      initials: toKeyColumn(letters.initials),
      wholeSpelling: toKeyColumn(letters.wholeSpelling),
      laterSpellings: toKeyColumn(letters.laterSpellings),
      tokenLines: toKeyColumn(letters.tokenLines),
      nickname: toKeyColumn(letters.nickname),
      company: toKeyColumn(letters.company),
    },
    literal: {
      writtenDigits: createColumn(numberTerms.map((terms) => terms.writtenDigits)),
      numberForms: createColumn(numberTerms.map((terms) => terms.forms)),
      emails: createColumn(entries.map(getEmailTerms)),
      name: createColumn(entries.map((entry) => TERM_START + entry.name.displayName)),
      nickname: createColumn(entries.map((entry) => entry.nickname.text)),
      company: createColumn(entries.map((entry) => entry.company.text)),
    },
  };
}
