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
  /** ` zack taylor`, one line for each way to read the name, for `createPartialTokenPattern`. */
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

/** Partial tokens can leave out the middle names of a name such as Zoe Tess Adams. */
export function hasMiddleNames(tokens: readonly NameToken[]): boolean {
  return tokens.length > 2 && !tokens[0]?.isHan && !tokens[tokens.length - 1]?.isHan;
}

function addTerm(terms: string, text: string): string {
  const term = TERM_START + text + TERM_END;
  return terms !== '' && terms.includes(term) ? terms : terms + term;
}

function addSequence(terms: TokenTerms, sequence: readonly string[]): void {
  let initials = '';
  let spelling = '';
  // From the last token to the first, because each spelling ends with the ones after it.
  for (let index = sequence.length - 1; index >= 0; index--) {
    const reading = sequence[index] as string;
    initials = reading[0] + initials;
    spelling = reading + spelling;
    if (spelling.length > MAX_TERM_LENGTH) spelling = spelling.slice(0, MAX_TERM_LENGTH);
    if (index > 0) terms.laterSpellings = addTerm(terms.laterSpellings, spelling);
  }
  terms.initials = addTerm(terms.initials, initials);
  terms.wholeSpelling = addTerm(terms.wholeSpelling, spelling);
  if (sequence.length > 1) terms.tokenLines += ' ' + sequence.join(' ') + '\n';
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
    const keySequence = letterSequence.map(mapLettersToKeys);
    addSequence(letters, letterSequence);
    addSequence(keys, keySequence);
    if (hasMiddleNames(allTokens)) {
      letters.tokenLines += ` ${letterSequence[0]} ${letterSequence[tokens.length - 1]}\n`;
      keys.tokenLines += ` ${keySequence[0]} ${keySequence[tokens.length - 1]}\n`;
    }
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

/** Matches `query` as prefixes of consecutive tokens. `query` holds only letters and digits. */
export function createPartialTokenPattern(query: string): RegExp {
  const optionalJumpToNextToken = '(?:\\w* )?';
  return new RegExp(` ${query.split('').join(optionalJumpToNextToken)}`, 'g');
}
