import { getContactTitle } from '../names/displayName';
import { createMarkedText, type MarkedText, type TextRange } from '../names/textRange';
import { alignTokens, type TokenSpan } from './alignTokens';
import { type Criterion, getHanPatternSource, MatchRank } from './criteria';
import { markNumber, type NumberMatch } from './markNumber';
import { getSourceRange, markSpelling } from './markTokens';
import type { SearchableText, SearchEntry } from './searchEntry';

export interface MatchDescription {
  title: MarkedText;
  /** The pinyin of a Chinese name. */
  spelling: MarkedText | null;
  /** The matched nickname, company or email. */
  detail: MarkedText | null;
  numberMatch: NumberMatch | null;
}

function findHanRanges(text: string, characters: string): TextRange[] {
  const match = new RegExp(getHanPatternSource(characters)).exec(text);
  return match ? [{ start: match.index, end: match.index + match[0].length }] : [];
}

function markSearchableText({ text, tokens }: SearchableText, criterion: Criterion): MarkedText {
  return createMarkedText(
    text,
    criterion.alphabet === 'literal'
      ? findHanRanges(text, criterion.query)
      : alignTokens(tokens, criterion).map((span) => getSourceRange(text, span)),
  );
}

function markEmail({ contact }: SearchEntry, query: string): MarkedText | null {
  const addresses = contact.emails.map((email) => email.address.trim());
  const text =
    addresses.find((address) => address.toLowerCase().startsWith(query)) ??
    addresses.find((address) => address.toLowerCase().includes(query));
  if (text === undefined) return null;
  const start = text.toLowerCase().indexOf(query);
  return { text, ranges: [{ start, end: start + query.length }] };
}

/** Marks what each of `criteria` matched in `entry`. */
export function describeMatch(
  entry: SearchEntry,
  criteria: readonly Criterion[],
  defaultRegion: string,
): MatchDescription {
  const { contact, name } = entry;
  let spans: TokenSpan[] = [];
  let titleRanges: TextRange[] = [];
  let detail: MarkedText | null = null;
  let numberMatch: NumberMatch | null = null;

  for (const criterion of criteria) {
    const { rank, query } = criterion;
    if (rank === MatchRank.Number) numberMatch = markNumber(contact.phones, query, defaultRegion);
    else if (rank === MatchRank.Nickname) detail = markSearchableText(entry.nickname, criterion);
    else if (rank === MatchRank.Company) detail = markSearchableText(entry.company, criterion);
    else if (rank === MatchRank.Email) detail = markEmail(entry, query);
    else if (criterion.alphabet === 'literal') {
      titleRanges = titleRanges.concat(findHanRanges(name.displayName, query));
    } else spans = spans.concat(alignTokens(name.tokens, criterion));
  }
  for (const span of spans) titleRanges.push(getSourceRange(name.displayName, span));

  return {
    title: createMarkedText(name.displayName || getContactTitle(contact), titleRanges),
    spelling: markSpelling(name.tokens, spans),
    detail,
    numberMatch,
  };
}
