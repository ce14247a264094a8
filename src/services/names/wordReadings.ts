import { pinyin } from 'pinyin-pro';

import { type NameToken, setMainReading } from './nameToken';
import { toSimplified } from './simplifiedForms';
import { transliterateText } from './transliterate';

/** 行 reads "hang" in the names of banks and shops, most of which pinyin-pro lacks. */
const SHOP_SUFFIX = /[招农中交央投分支总商洋车琴表茶酒器米药金当卖师宝镜]行(?![政为动程星者健])/;

/** Places, job titles and brands that pinyin-pro reads wrongly. */
const WORD_READINGS: Record<string, string> = {
  乐清: 'yue qing',
  乐亭: 'lao ting',
  单县: 'shan xian',
  蔚县: 'yu xian',
  歙县: 'she xian',
  浚县: 'xun xian',
  繁峙: 'fan shi',
  洪洞: 'hong tong',
  涡阳: 'guo yang',
  泌阳: 'bi yang',
  莘庄: 'xin zhuang',
  闵行: 'min hang',
  尉犁: 'yu li',
  筠连: 'jun lian',
  黄陂: 'huang pi',
  大埔: 'da bu',
  吴堡: 'wu bu',
  什邡: 'shi fang',
  喀什: 'ka shi',
  珲春: 'hun chun',
  穆棱: 'mu ling',
  会稽: 'kuai ji',
  店长: 'dian zhang',
  园长: 'yuan zhang',
  所长: 'suo zhang',
  处长: 'chu zhang',
  厦大: 'xia da',
  美的: 'mei di',
  壳牌: 'qiao pai',
  阿胶: 'e jiao',
  藏药: 'zang yao',
  参茸: 'shen rong',
};
const CORRECTED_WORD = new RegExp(
  [SHOP_SUFFIX.source, ...Object.keys(WORD_READINGS)].join('|'),
  'g',
);

/** In an address book these are names wherever they stand, never the adverb "ceng" or "miu". */
const SURNAME_ONLY_CHARACTERS = '曾曽缪繆';

/** pinyin-pro's own tone removal takes as long as its lookup, and most syllables do not need it. */
function removeTone(syllable: string): string {
  return transliterateText(syllable.replace(/[üǖǘǚǜ]/, 'v'));
}

function getWordReadings(word: string): string[] {
  const simplified = toSimplified(word);
  const readings = pinyin(simplified, { type: 'array' });
  // `matchAll` copies its pattern, which is slow on Hermes, and few words have a match.
  if (simplified.search(CORRECTED_WORD) === -1) return readings;
  for (const { 0: match, index } of simplified.matchAll(CORRECTED_WORD)) {
    // `readings` has one item per code point, and `index` counts UTF-16 units.
    const position = Array.from(simplified.slice(0, index)).length;
    const syllables = WORD_READINGS[match]?.split(' ');
    if (syllables) readings.splice(position, syllables.length, ...syllables);
    else readings[position + 1] = 'hang';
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
