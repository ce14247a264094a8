import { HAN, LATIN, splitWords } from './cardText';
import { CREDENTIAL, GENERATION_SUFFIX, NAME_PARTICLE, NAME_PREFIX } from './nameVocabulary';
import { containsLegalForm, containsRole, LATIN_TITLE_START } from './vocabulary';

const MAX_NAME_WORDS = 5;

const SEGMENT_SEPARATOR_PATTERN = new RegExp(`[|/·•:,${HAN}]+| - |\\s{3,}`);
const BRACKETED_PATTERN = /\([^)]*\)|["“][^"”]*["”]/g;
const PRONOUNS_PATTERN = /\(?\b(?:he|she|they) ?\/[\w/ ]+\)?/i;
const PREFIX_PATTERN = new RegExp(`^(?:${NAME_PREFIX}(?:\\.\\s*|\\s+))+`, 'i');
const CREDENTIALS_PATTERN = new RegExp(`(?:\\s+${CREDENTIAL}\\.?)+$`);
const GENERATION_COMMA_PATTERN = new RegExp(`,(?= ${GENERATION_SUFFIX}\\b)`);
/** The title starts at the third word or later, so that Lisa Head keeps her surname. */
const TRAILING_TITLE_PATTERN = new RegExp(`^(\\S+(?: \\S+)+?) ${LATIN_TITLE_START}\\b.*`, 'i');
/** A title before a name of two words: "Sales Manager John Smith". */
const LEADING_TITLE_PATTERN = new RegExp(`^(?:${LATIN_TITLE_START} )+(?=\\S+ \\S+$)`, 'i');
const TITLE_START_PATTERN = new RegExp(`^${LATIN_TITLE_START}\\b`, 'i');
const WORD_PATTERN = new RegExp(`^[${LATIN}][${LATIN}'.-]*$`);
const PARTICLE_PATTERN = new RegExp(`^${NAME_PARTICLE}$`);
/** The lower-case start of el-Sayed or d'Angelo. */
const ATTACHED_PARTICLE_PATTERN = /^[a-z]{1,3}['-]/;

function isCapitalized(word: string): boolean {
  const initial = word.replace(ATTACHED_PARTICLE_PATTERN, '').charAt(0);
  return initial !== initial.toLowerCase();
}

function hasNameForm(text: string): boolean {
  const words = splitWords(text);
  const nameWords = words.filter((word) => !PARTICLE_PATTERN.test(word));
  const hasConsistentCase = nameWords.every(isCapitalized) || text === text.toLowerCase();
  return (
    words.length >= 2 &&
    words.length <= MAX_NAME_WORDS &&
    words.every((word) => WORD_PATTERN.test(word)) &&
    words.some((word) => word.length > 2 || /[a-z]/.test(word)) &&
    hasConsistentCase &&
    !TITLE_START_PATTERN.test(text)
  );
}

function removeTitle(text: string): string {
  if (!containsRole(text)) return text;
  const leadingTitle = LEADING_TITLE_PATTERN.exec(text)?.[0] ?? '';
  return containsRole(leadingTitle)
    ? text.slice(leadingTitle.length)
    : text.replace(TRAILING_TITLE_PATTERN, '$1');
}

function removeTitleAndCredentials(segment: string): string {
  const text = splitWords(segment).join(' ').replace(PREFIX_PATTERN, '');
  return removeTitle(text).replace(CREDENTIALS_PATTERN, '');
}

/** Returns the parts of `line` that have the form of a personal name in Latin letters. */
export function findLatinNames(line: string): string[] {
  const segments = line
    .replace(PRONOUNS_PATTERN, '')
    .replace(GENERATION_COMMA_PATTERN, '')
    .replace(/, (?=\S+$)/, (comma) => (containsLegalForm(line) ? ' ' : comma))
    .split(SEGMENT_SEPARATOR_PATTERN);
  return segments
    .map((segment) => segment.replace(/^\s*\((.*)\)\s*$/, '$1').replace(BRACKETED_PATTERN, ' '))
    .map(removeTitleAndCredentials)
    .filter(hasNameForm);
}

/** True for one capitalized word, which can be a given name or a surname. */
export function isSingleNameWord(text: string): boolean {
  return WORD_PATTERN.test(text) && isCapitalized(text) && !TITLE_START_PATTERN.test(text);
}

/** Converts a name that is set in one case to ordinary capitalization, and keeps any other. */
export function capitalizeName(name: string): string {
  if (name !== name.toUpperCase() && name !== name.toLowerCase()) return name;
  const capitalizedWords = splitWords(name.toLowerCase()).map((word, index, words) => {
    if (/^(?:ii|iii|iv)$/.test(word)) return word.toUpperCase();
    if (index > 0 && index < words.length - 1 && PARTICLE_PATTERN.test(word)) return word;
    return word
      .replace(/(?:^|['.-])./g, (start) => start.toUpperCase())
      .replace(/\bMc(.)/g, (_, letter: string) => `Mc${letter.toUpperCase()}`);
  });
  return capitalizedWords.join(' ');
}
