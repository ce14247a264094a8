import { getHanReadings } from './hanReadings';
import type { NamePart, NameToken } from './nameToken';
import { ITERATION_MARK, isHanCodePoint } from './scripts';
import { transliterateText } from './transliterate';

const ASCII_WORD = /^[A-Za-z0-9]+$/;
const LETTER_OR_DIGIT = /[\p{L}\p{Nd}\p{Nl}]/u;
const COMBINING_MARK = /\p{M}/u;
/** Apostrophes, the soft hyphen and zero-width joiners, none of which ends a word. */
const WORD_JOINERS = "'`´‘’ʼ＇\u00ad\u200c\u200d";
const EMOJI_PRESENTATION_SELECTOR = 0xfe0f;

function isLetterOrDigit(codePoint: number): boolean {
  if (codePoint >= 0x80) {
    return !isHanCodePoint(codePoint) && LETTER_OR_DIGIT.test(String.fromCodePoint(codePoint));
  }
  return (
    (codePoint >= 0x61 && codePoint <= 0x7a) ||
    (codePoint >= 0x41 && codePoint <= 0x5a) ||
    (codePoint >= 0x30 && codePoint <= 0x39)
  );
}

/** The end of the word at `start`, or `start` when no word begins there. */
function findWordEnd(text: string, start: number): number {
  let wordEnd = start;
  let index = start;
  while (index < text.length) {
    const codePoint = text.codePointAt(index) ?? 0;
    index += codePoint > 0xffff ? 2 : 1;
    if (isLetterOrDigit(codePoint)) {
      if (text.charCodeAt(index) === EMOJI_PRESENTATION_SELECTOR) break;
      wordEnd = index;
      continue;
    }
    if (wordEnd === start) break;
    const character = String.fromCodePoint(codePoint);
    if (codePoint >= 0x80 && COMBINING_MARK.test(character)) wordEnd = index;
    else if (!WORD_JOINERS.includes(character)) break;
  }
  return wordEnd;
}

/**
 * Splits `text` into one token per Han character and one per word, each with its readings out of
 * context. Emoji and punctuation are skipped. `offset` is added to every range.
 */
export function splitTokens(text: string, part: NamePart, offset: number): NameToken[] {
  if (ASCII_WORD.test(text)) {
    const spelling = text.toLowerCase();
    const end = offset + text.length;
    return [{ spelling, readings: [spelling], start: offset, end, isHan: false, part }];
  }

  const tokens: NameToken[] = [];
  let index = 0;
  while (index < text.length) {
    const codePoint = text.codePointAt(index) ?? 0;
    const isHan = isHanCodePoint(codePoint);
    const characterEnd = index + (codePoint > 0xffff ? 2 : 1);
    const end = isHan ? characterEnd : findWordEnd(text, index);
    if (end === index) {
      index = characterEnd;
      continue;
    }

    let readings: readonly string[];
    if (codePoint === ITERATION_MARK) readings = tokens[tokens.length - 1]?.readings ?? [];
    else if (isHan) readings = getHanReadings(text.slice(index, end));
    else readings = [transliterateText(text.slice(index, end))];

    const spelling = readings[0];
    if (spelling) {
      tokens.push({ spelling, readings, start: offset + index, end: offset + end, isHan, part });
    }
    index = end;
  }
  return tokens;
}
