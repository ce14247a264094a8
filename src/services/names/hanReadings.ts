import { polyphonic } from 'pinyin-pro';

import { transliterateText } from './transliterate';

/**
 * Frequent characters whose other dictionary readings are archaic. Accepting those would list
 * every 孙 (sun, archaic xun) under the wrong keys.
 */
const SINGLE_READING_CHARACTERS =
  '丁万不仰俞信勃南厂县合吾喬奥女妃孙孫家广彭思愉提景朱枝氏汤湯泽澤淳港疆硕碩竺红紅羊育艾若莫虹许详陶革顿齐齊冯馮';

/** Characters for which pinyin-pro's first reading is not the usual one, or a reading is missing. */
const CORRECTED_READINGS: Record<string, string[]> = {
  曾: ['zeng', 'ceng'],
  曽: ['zeng', 'ceng'],
  車: ['che', 'ju'],
  繆: ['miao', 'miu', 'mou', 'liao'],
  缪: ['miao', 'miu', 'mou', 'liao'],
  樸: ['pu', 'piao'],
  種: ['zhong', 'chong'],
  靚: ['liang', 'jing'],
  嚣: ['xiao', 'ao'],
  鵑: ['juan'],
  蘋: ['ping', 'pin'],
  燾: ['tao', 'dao'],
  頻: ['pin'],
  祕: ['mi', 'bi'],
  妳: ['ni'],
  㐂: ['xi'],
  𠮷: ['ji'],
};

const readingsByCharacter = new Map<string, readonly string[]>();

/** Adds the "u" form of a syllable that spells ü as "v". */
export function expandUmlaut(syllable: string): string[] {
  return /^[ln]ve?$/.test(syllable) ? [syllable, syllable.replace('v', 'u')] : [syllable];
}

function lookUpReadings(character: string): readonly string[] {
  const dictionaryReadings =
    CORRECTED_READINGS[character] ??
    polyphonic(character, { type: 'array', toneType: 'none', v: true })[0] ??
    [];
  const readings = dictionaryReadings.filter((reading) => /^[a-z]+$/.test(reading));
  if (readings.length === 0) {
    // any-ascii covers the rare characters that pinyin-pro lacks.
    const reading = transliterateText(character);
    return reading === '' ? [] : [reading];
  }
  if (SINGLE_READING_CHARACTERS.includes(character)) readings.length = 1;
  return [...new Set(readings.flatMap(expandUmlaut))];
}

/** The common toneless readings of one Han character, the usual one first; empty when unknown. */
export function getHanReadings(character: string): readonly string[] {
  let readings = readingsByCharacter.get(character);
  if (!readings) {
    readings = lookUpReadings(character.normalize('NFKC'));
    readingsByCharacter.set(character, readings);
  }
  return readings;
}
