import type { NameToken } from '../names/nameToken';

/**
 * A term is a string that a query can be a prefix of. Terms are written as `<term>`, so that
 * `indexOf('<query')` finds a prefix and `indexOf('<query>')` finds a whole term.
 */
export const TERM_START = '<';
export const TERM_END = '>';

/** Longer spellings and queries are compared by this many characters. */
export const MAX_TERM_LENGTH = 32;
/** Bounds the combinations of readings. Past it, a further reading combines only with main ones. */
const MAX_VARIANT_COUNT = 24;

/** Every combination of a head and a tail. The first combines the first head and the first tail. */
function prependVariants(heads: readonly string[], tails: readonly string[]): string[] {
  const variants: string[] = [];
  const isWithinLimit = heads.length * tails.length <= MAX_VARIANT_COUNT;
  for (const head of heads) {
    const isMainHead = variants.length === 0;
    for (const tail of tails) {
      const variant = head + tail;
      variants.push(variant.length > MAX_TERM_LENGTH ? variant.slice(0, MAX_TERM_LENGTH) : variant);
      if (!isWithinLimit && !isMainHead) break;
    }
  }
  return variants.length > 2 * MAX_VARIANT_COUNT ? [...new Set(variants)] : variants;
}

function writeTerms(terms: readonly string[]): string {
  let text = '';
  for (const term of terms) text += TERM_START + term + TERM_END;
  return text;
}

function getInitialVariants({ spelling, readings }: NameToken): string[] {
  if (readings.length === 1) return [spelling.charAt(0)];
  return [...new Set(readings.map((reading) => reading.charAt(0)))];
}

export interface TokenTerms {
  /** `<zt>` */
  initials: string;
  /** `<zacktaylor>` */
  wholeSpelling: string;
  /** The spelling from each later token to the end: `<taylor>`. */
  laterSpellings: string;
}

export function getTokenTerms(tokens: readonly NameToken[]): TokenTerms {
  let initials = [''];
  let spellings = [''];
  let wholeSpelling = '';
  let laterSpellings = '';
  for (let index = tokens.length - 1; index >= 0; index--) {
    const token = tokens[index] as NameToken;
    initials = prependVariants(getInitialVariants(token), initials);
    spellings = prependVariants(token.readings, spellings);
    laterSpellings += wholeSpelling;
    wholeSpelling = writeTerms(spellings);
  }
  return { initials: writeTerms(initials), wholeSpelling, laterSpellings };
}

/** The terms of a nickname or a company: its spelling from any word on, and its initials. */
export function getWordTerms(tokens: readonly NameToken[]): string {
  const { initials, wholeSpelling, laterSpellings } = getTokenTerms(tokens);
  return wholeSpelling + laterSpellings + initials;
}

/** The orders in which partial tokens can be typed: all tokens, or without the middle names. */
export function getTokenSequences(tokens: readonly NameToken[]): (readonly NameToken[])[] {
  const first = tokens[0];
  const last = tokens[tokens.length - 1];
  if (tokens.length < 3 || !first || !last || first.isHan || last.isHan) return [tokens];
  return [tokens, [first, last]];
}

/** Writes each sequence on a line, as ` |zhang |le|yue`, for `createPartialTokenPattern`. */
export function writeTokenLines(tokens: readonly NameToken[]): string {
  let text = '';
  for (const sequence of getTokenSequences(tokens)) {
    for (const { spelling, readings } of sequence) {
      text += ` |${readings.length === 1 ? spelling : readings.join('|')}`;
    }
    text += '\n';
  }
  return text;
}

/** Matches `query` as prefixes of consecutive tokens. `query` holds only letters and digits. */
export function createPartialTokenPattern(query: string): RegExp {
  const optionalJumpToNextToken = '(?:[^ \\n]* [^ \\n]*\\|)?';
  return new RegExp(`\\|${query.split('').join(optionalJumpToNextToken)}`, 'g');
}
