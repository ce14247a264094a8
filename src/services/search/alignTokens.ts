import { mapLettersToKeys } from '../names/keypad';
import type { NameToken } from '../names/nameToken';
import { type Criterion, MatchRank } from './criteria';

/** The letters `start` to `end` of the token's `reading` are part of the match. */
export interface TokenSpan {
  token: NameToken;
  reading: string;
  start: number;
  end: number;
}

/** How much of a token the query covers before it moves on to the next token. */
type Coverage = 'initial' | 'whole' | 'prefix';

interface Alignment {
  tokens: readonly NameToken[];
  coverage: Coverage;
  isKeypad: boolean;
  canSkipToLastToken?: boolean;
}

function countCommonPrefix(text: string, start: number, query: string): number {
  let length = 0;
  while (length < query.length && text[start + length] === query[length]) length++;
  return length;
}

/** Aligns `query` with the tokens from `index` on, beginning at letter `start` of the first. */
function alignFrom(
  alignment: Alignment,
  query: string,
  index: number,
  start: number,
): TokenSpan[] | null {
  const { tokens, coverage, isKeypad } = alignment;
  const token = tokens[index];
  if (!token) return null;
  const lastIndex = tokens.length - 1;
  const canSkip = alignment.canSkipToLastToken && index + 1 < lastIndex;
  for (const reading of token.readings) {
    const text = isKeypad ? mapLettersToKeys(reading) : reading;
    const commonLength = countCommonPrefix(text, start, query);
    const maxLength = coverage === 'initial' ? Math.min(commonLength, 1) : commonLength;
    for (let length = maxLength; length > 0; length--) {
      const span = { token, reading, start, end: start + length };
      if (length === query.length) return [span];
      if (coverage === 'whole' && span.end < reading.length) break;
      const remainder = query.slice(length);
      const laterSpans =
        alignFrom(alignment, remainder, index + 1, 0) ??
        (canSkip ? alignFrom(alignment, remainder, lastIndex, 0) : null);
      if (laterSpans) return [span, ...laterSpans];
    }
  }
  return null;
}

function alignFromAnyToken(alignment: Alignment, query: string): TokenSpan[] | null {
  for (let index = 0; index < alignment.tokens.length; index++) {
    const spans = alignFrom(alignment, query, index, 0);
    if (spans) return spans;
  }
  return null;
}

function alignMidWord(alignment: Alignment, query: string): TokenSpan[] | null {
  for (const [index, token] of alignment.tokens.entries()) {
    const maxLength = Math.max(...token.readings.map((reading) => reading.length));
    for (let start = 1; start < maxLength; start++) {
      const spans = alignFrom(alignment, query, index, start);
      if (spans) return spans;
    }
  }
  return null;
}

/** Prefers consecutive tokens. */
function alignPartialTokens(alignment: Alignment, query: string): TokenSpan[] | null {
  return (
    alignFromAnyToken(alignment, query) ??
    alignFromAnyToken({ ...alignment, canSkipToLastToken: true }, query)
  );
}

/** Locates, in `tokens`, the match that `criterion` found in the terms made from them. */
export function alignTokens(tokens: readonly NameToken[], criterion: Criterion): TokenSpan[] {
  const { query, rank } = criterion;
  const isKeypad = criterion.alphabet === 'keys';
  const initials: Alignment = { tokens, isKeypad, coverage: 'initial' };
  const spelling: Alignment = { tokens, isKeypad, coverage: 'whole' };
  switch (rank) {
    case MatchRank.ExactInitials:
    case MatchRank.InitialsPrefix:
      return alignFrom(initials, query, 0, 0) ?? [];
    case MatchRank.PartialTokens:
      return alignPartialTokens({ tokens, isKeypad, coverage: 'prefix' }, query) ?? [];
    case MatchRank.MidWord:
      return alignMidWord(spelling, query) ?? [];
    default:
      return alignFromAnyToken(spelling, query) ?? alignFrom(initials, query, 0, 0) ?? [];
  }
}
