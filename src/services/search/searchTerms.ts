import { mapLettersToKeys } from '../names/keypad';
import type { NameToken } from '../names/nameToken';

/** A query is typed either as letters or as the keypad digits that stand for them. */
export type Alphabet = 'letters' | 'keys';

/**
 * A term is a string that a query can be a prefix of. Terms are written as `<term>`, so that
 * `indexOf('<query')` finds a prefix and `indexOf('<query>')` finds a whole term.
 */
export const TERM_START = '<';
export const TERM_END = '>';
/** Precedes the last token of a line of `tokenLines`. A space precedes each other token. */
const LAST_TOKEN_START = '/';

/** Longer spellings and queries are compared by this many characters. */
export const MAX_TERM_LENGTH = 32;
/** Past this many combinations of readings, a further reading combines with the main ones only. */
const MAX_SEQUENCE_COUNT = 48;
/** Bounds the work for a paragraph pasted into a name field. Later tokens are not searchable. */
const MAX_TOKEN_COUNT = 40;

/** The searchable forms of a name in one alphabet. The examples are for Zack Taylor. */
export interface TokenTerms {
  /** `<zt>` */
  initials: string;
  /** `<zacktaylor>` */
  wholeSpelling: string;
  /** The spelling from each later token to the end: `<taylor>`. */
  laterSpellings: string;
  /** ` zack/taylor`, one line for each way to read the name, for `createPartialTokenPattern`. */
  tokenLines: string;
}

/** Each way to read `tokens`, as one reading per token. The main readings come first. */
function getReadingSequences(tokens: readonly NameToken[]): string[][] {
  const mainSequence = tokens.map((token) => token.spelling);
  const sequences = [mainSequence];
  for (let index = 0; index < tokens.length; index++) {
    const { readings } = tokens[index] as NameToken;
    if (readings.length === 1) continue;
    const isWithinLimit = sequences.length * readings.length <= MAX_SEQUENCE_COUNT;
    for (const sequence of isWithinLimit ? [...sequences] : [mainSequence]) {
      for (const reading of readings.slice(1)) {
        sequences.push(sequence.map((other, position) => (position === index ? reading : other)));
      }
    }
  }
  return sequences;
}

function addTerm(terms: string, text: string): string {
  const term = TERM_START + text + TERM_END;
  return terms !== '' && terms.includes(term) ? terms : terms + term;
}

function addSequence(terms: TokenTerms, sequence: readonly string[]): void {
  let initials = '';
  let spelling = '';
  let line = '\n';
  // From the last token to the first, because each spelling ends with the ones after it.
  for (let index = sequence.length - 1; index >= 0; index--) {
    const reading = sequence[index] as string;
    initials = reading[0] + initials;
    spelling = reading + spelling;
    line = (index === sequence.length - 1 ? LAST_TOKEN_START : ' ') + reading + line;
    if (spelling.length > MAX_TERM_LENGTH) spelling = spelling.slice(0, MAX_TERM_LENGTH);
    if (index > 0) terms.laterSpellings = addTerm(terms.laterSpellings, spelling);
  }
  terms.initials = addTerm(terms.initials, initials);
  terms.wholeSpelling = addTerm(terms.wholeSpelling, spelling);
  if (sequence.length > 1) terms.tokenLines += line;
}

/** Syllables and given names repeat across an address book, and a lookup is faster than a mapping. */
const keysByReading = new Map<string, string>();

function getReadingKeys(reading: string): string {
  let keys = keysByReading.get(reading);
  if (keys === undefined) {
    keys = mapLettersToKeys(reading);
    keysByReading.set(reading, keys);
  }
  return keys;
}

function createEmptyTerms(): TokenTerms {
  return { initials: '', wholeSpelling: '', laterSpellings: '', tokenLines: '' };
}

export function getTokenTerms(allTokens: readonly NameToken[]): Record<Alphabet, TokenTerms> {
  const tokens =
    allTokens.length > MAX_TOKEN_COUNT ? allTokens.slice(0, MAX_TOKEN_COUNT) : allTokens;
  const letters = createEmptyTerms();
  const keys = createEmptyTerms();
  for (const letterSequence of getReadingSequences(tokens)) {
    addSequence(letters, letterSequence);
    addSequence(keys, letterSequence.map(getReadingKeys));
  }
  return { letters, keys };
}

/** The terms of a nickname or a company: its spelling from any word on, and its initials. */
export function getWordTerms(tokens: readonly NameToken[]): Record<Alphabet, string> {
  const { letters, keys } = getTokenTerms(tokens);
  return {
    letters: letters.wholeSpelling + letters.laterSpellings + letters.initials,
    keys: keys.wholeSpelling + keys.laterSpellings + keys.initials,
  };
}

/**
 * Matches `query`, which holds only letters and digits, as prefixes of tokens in order. It can skip
 * to the last token, past middle names. Other gaps would make backtracking exponential, and a long
 * company name match most short queries. A match that starts in the last token is left to
 * `laterSpellings`.
 */
export function createPartialTokenPattern(query: string): RegExp {
  const optionalJump = `(?:\\w* |[\\w ]*${LAST_TOKEN_START})?`;
  return new RegExp(` ${query.split('').join(optionalJump)}`, 'g');
}
