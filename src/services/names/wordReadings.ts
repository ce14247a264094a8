import { pinyin } from 'pinyin-pro';

import { type NameToken, setMainReading } from './nameToken';
import { toSimplified } from './simplifiedForms';
import { transliterate } from './transliterate';

/** 行 reads "hang" in the names of banks and shops, most of which pinyin-pro lacks. */
const SHOP_SUFFIX = /[招农中交分支总商洋车琴表茶酒器米药金当卖]行(?![政为动程星者健])/g;

/** In an address book these are names wherever they stand, never the adverb "ceng" or "miu". */
const SURNAME_ONLY_CHARACTERS = '曾曽缪繆';

/** pinyin-pro's own tone removal takes as long as its lookup, and most syllables do not need it. */
function removeTone(syllable: string): string {
  return transliterate(syllable.replace(/[üǖǘǚǜ]/, 'v'));
}

function getWordReadings(word: string): string[] {
  const simplified = toSimplified(word);
  const readings = pinyin(simplified, { type: 'array' });
  for (const match of simplified.matchAll(SHOP_SUFFIX)) {
    readings[Array.from(simplified.slice(0, match.index)).length + 1] = 'hang';
  }
  return readings;
}

/**
 * Selects the readings that the surrounding word requires, as in 重庆 and 银行.
 * `tokens` are adjacent Han characters of `text`.
 */
export function applyWordReadings(text: string, tokens: readonly NameToken[]): void {
  const first = tokens[0];
  const last = tokens[tokens.length - 1];
  if (!first || !last || first === last) return;
  if (tokens.every((token) => token.readings.length === 1)) return;

  const readings = getWordReadings(text.slice(first.start, last.end));
  tokens.forEach((token, index) => {
    if (token.readings.length === 1 || SURNAME_ONLY_CHARACTERS.includes(text.charAt(token.start)))
      return;
    const reading = removeTone(readings[index] ?? '');
    if (token.readings.includes(reading)) setMainReading(token, reading);
  });
}
