/** The Han ranges, for use inside a character class. */
export const HAN = '\\u3400-\\u9fff';
/** The Latin letters, accented ones included, for use inside a character class. */
export const LATIN = 'A-Za-zÀ-ÖØ-öø-ɏ\\u1e00-\\u1eff';

const HAN_PATTERN = new RegExp(`[${HAN}]`);
const HAN_SPACE_PATTERN = new RegExp(`([${HAN}()])\\s+(?=[${HAN}()])`, 'g');
/** Three or more single capitals in a row, which is how wide letter spacing is recognized. */
const SPACED_CAPITALS_PATTERN = /\b[A-Z](?: [A-Z]\b){2,}(?: {2,}[A-Z](?: [A-Z]\b)+)*/g;

/** Converts full-width forms, dashes and quotes to ASCII, and joins letter-spaced words. */
export function normalizeCardText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .replace(/[‘’`]/g, "'")
    .replace(/[【〔〈[]/g, '(')
    .replace(/[】〕〉\]]/g, ')')
    .replace(SPACED_CAPITALS_PATTERN, (capitals) =>
      capitals.replace(/ +/g, (gap) => (gap.length > 1 ? ' ' : '')),
    )
    .trim();
}

export function containsHan(text: string): boolean {
  return HAN_PATTERN.test(text);
}

/** Removes the spaces that recognition or wide letter spacing puts between Chinese characters. */
export function removeHanSpaces(text: string): string {
  return text.replace(HAN_SPACE_PATTERN, '$1');
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter((word) => word !== '');
}

/** Converts a whitespace-separated list to a regex alternation. `_` stands for a space. */
export function createAlternation(wordList: string): string {
  const longestFirst = splitWords(wordList).sort((left, right) => right.length - left.length);
  return `(?:${longestFirst.join('|').replace(/_/g, ' ')})`;
}

/** Matches any of `hanWords` anywhere, or any of `latinWords` as a whole word in any case. */
export function createKeywordPattern(hanWords: string, latinWords: string): RegExp {
  const latinKeyword = `(?:^|[^${LATIN}])${createAlternation(latinWords)}(?![${LATIN}])`;
  return new RegExp(`${createAlternation(hanWords)}|${latinKeyword}`, 'i');
}

/** Returns the item with the highest score, or the first of several. */
export function findHighestScored<Item extends { score: number }>(items: Item[]): Item | null {
  return items.reduce<Item | null>(
    (best, item) => (best && best.score >= item.score ? best : item),
    null,
  );
}
