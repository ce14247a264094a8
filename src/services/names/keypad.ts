import { transliterateText } from './transliterate';

const KEY_BY_LETTER_INDEX = '22233344455566677778889999';
const CHARACTER_CODE_A = 97;

/** Maps the letters of `spelling`, which must be lower-case ASCII, and keeps other characters. */
export function mapLettersToKeys(spelling: string): string {
  let digits = '';
  for (let index = 0; index < spelling.length; index++) {
    digits += KEY_BY_LETTER_INDEX[spelling.charCodeAt(index) - CHARACTER_CODE_A] ?? spelling[index];
  }
  return digits;
}

/** The keys that spell `text`. Digits map to themselves; spaces and punctuation are dropped. */
export function toKeypadDigits(text: string): string {
  return mapLettersToKeys(transliterateText(text));
}
