import type { NameToken } from '../names/nameToken';
import { createMarkedText, type MarkedText, type TextRange } from '../names/textRange';
import { transliterateText } from '../names/transliterate';
import type { TokenSpan } from './alignTokens';

const CHARACTER_WITH_MARKS = /.\p{M}*/gu;

/** The characters of `text` that produce the span's letters: "æ" for "ae", and no apostrophe. */
export function getSourceRange(text: string, { token, reading, start, end }: TokenSpan): TextRange {
  if (token.isHan) return { start: token.start, end: token.end };
  const word = text.slice(token.start, token.end);
  if (word.toLowerCase() === reading) {
    return { start: token.start + start, end: token.start + end };
  }
  // A phonetic field replaced the transliteration, so no letter maps to one character.
  if (transliterateText(word) !== reading) return { start: token.start, end: token.end };

  const range = { start: token.start, end: token.start };
  for (const character of word.match(CHARACTER_WITH_MARKS) ?? []) {
    range.end += character.length;
    const letterCount = transliterateText(text.slice(token.start, range.end)).length;
    if (letterCount <= start) range.start = range.end;
    if (letterCount >= end) break;
  }
  return range;
}

/** The pinyin of a Chinese name in the readings that matched, or null for any other name. */
export function markSpelling(
  tokens: readonly NameToken[],
  spans: readonly TokenSpan[],
): MarkedText | null {
  if (!tokens.some((token) => token.isHan)) return null;
  let text = '';
  const ranges: TextRange[] = [];
  for (const token of tokens) {
    if (text !== '') text += ' ';
    const span = spans.find((candidate) => candidate.token === token);
    if (span) ranges.push({ start: text.length + span.start, end: text.length + span.end });
    text += span?.reading ?? token.spelling;
  }
  return createMarkedText(text, ranges);
}
