import type { ContactSummary } from '../contacts/contact';
import { expandUmlaut } from './hanReadings';
import type { NameToken } from './nameToken';
import { hasEastAsianScript, hasHan } from './scripts';
import { splitTokens } from './splitTokens';

export type PhoneticFields = Pick<ContactSummary, 'phoneticGiven' | 'phoneticFamily'>;

const PINYIN_SYLLABLE =
  /^([zcs]h|[b-df-hj-np-tw-z])?([iu]?a(ng?|[io])?|i?o(ng|u)?|e(ng?|[ir])?|i(ng?|[eu])?|u[eino]?|v(e|n|an)?)$/;
const MAX_SYLLABLE_LENGTH = 6;
/** Bounds the backtracking in `splitSyllables`. No personal name has more characters. */
const MAX_SYLLABLE_COUNT = 10;
const BOPOMOFO = /[\u3105-\u312f]/;
const U_WITH_UMLAUT = /u\u0308|u:/gi;

type SyllableTest = (syllable: string, token: NameToken) => boolean;

const SYLLABLE_TESTS: SyllableTest[] = [
  (syllable, token) => token.readings.includes(syllable),
  (syllable) => PINYIN_SYLLABLE.test(syllable),
];

/** The words of a phonetic field, without tones. Han and Bopomofo give no Latin spelling. */
function parsePhoneticField(field: string): string[] {
  if (field === '' || hasHan(field) || BOPOMOFO.test(field)) return [];
  const text = field
    .normalize('NFD')
    .replace(U_WITH_UMLAUT, 'v')
    .replace(/[\d'’]/g, ' ');
  return splitTokens(text, 'given', 0).map((token) => token.spelling);
}

/** Splits `words` into one accepted syllable per token, or returns null. */
function splitSyllables(
  words: readonly string[],
  tokens: readonly NameToken[],
  isAccepted: SyllableTest,
): string[] | null {
  const [word, ...laterWords] = words;
  const [token, ...laterTokens] = tokens;
  if (word === undefined || !token) return word === undefined && !token ? [] : null;
  for (let length = Math.min(word.length, MAX_SYLLABLE_LENGTH); length > 0; length--) {
    const syllable = word.slice(0, length);
    if (!isAccepted(syllable, token)) continue;
    const remainingWords = length < word.length ? [word.slice(length), ...laterWords] : laterWords;
    const syllables = splitSyllables(remainingWords, laterTokens, isAccepted);
    if (syllables) return [syllable, ...syllables];
  }
  return null;
}

function overrideReadings(tokens: readonly NameToken[], spellings: readonly string[]): void {
  tokens.forEach((token, index) => {
    token.spelling = spellings[index] ?? token.spelling;
    token.readings = expandUmlaut(token.spelling);
  });
}

/** Gives each token of the first target that fits its own syllable. Returns false if none fits. */
function assignSyllables(words: readonly string[], targets: readonly NameToken[][]): boolean {
  for (const isAccepted of SYLLABLE_TESTS) {
    for (const target of targets) {
      const syllables =
        target.length <= MAX_SYLLABLE_COUNT ? splitSyllables(words, target, isAccepted) : null;
      if (!syllables) continue;
      overrideReadings(target, syllables);
      return true;
    }
  }
  // Other romanizations, such as the Cantonese "Hok Yau", align only by their spaces.
  const target = targets.find((tokens) => tokens.length === words.length);
  if (target) overrideReadings(target, words);
  return target !== undefined;
}

/** Replaces `target` with one token, for a reading that spans characters: 山田 as "yamada". */
function mergeTokens(tokens: NameToken[], target: readonly NameToken[], spelling: string): void {
  const first = target[0];
  const last = target[target.length - 1];
  if (!first || !last) return;
  const index = tokens.indexOf(first);
  const merged = { ...first, end: last.end, isHan: true, spelling, readings: [spelling] };
  tokens.splice(index, tokens.indexOf(last) - index + 1, merged);
}

/** Replaces the generated pinyin in `tokens` with the readings of the phonetic fields. */
export function applyPhoneticFields(
  contact: PhoneticFields,
  displayName: string,
  tokens: NameToken[],
  isNameInOneField: boolean,
): void {
  const familyWords = parsePhoneticField(contact.phoneticFamily);
  const givenWords = parsePhoneticField(contact.phoneticGiven);
  const name = tokens.filter((token) =>
    hasEastAsianScript(displayName.slice(token.start, token.end)),
  );
  if (!name.some((token) => token.isHan)) return;
  const family = name.filter((token) => token.part === 'family');
  const given = name.filter((token) => token.part !== 'family');

  // Kana and Hangul give the reading of a whole word, which pinyin syllables would cut wrongly.
  const isRomanized = !hasEastAsianScript(contact.phoneticFamily + contact.phoneticGiven);

  function applyWords(words: string[], targets: NameToken[][], mergeTarget: NameToken[]): void {
    if (words.length === 0 || (isRomanized && assignSyllables(words, targets))) return;
    mergeTokens(tokens, mergeTarget, words.join(''));
  }

  if (familyWords.length === 0 || givenWords.length === 0) {
    // A lone phonetic field holds the reading of its own part or of the whole name.
    const part = familyWords.length > 0 ? family : given;
    applyWords([...familyWords, ...givenWords], [part, name], isNameInOneField ? name : part);
  } else if (isNameInOneField) {
    applyWords([...familyWords, ...givenWords], [name], name);
  } else if (!isRomanized || !assignSyllables([...familyWords, ...givenWords], [name])) {
    applyWords(familyWords, [family], family);
    applyWords(givenWords, [given], given);
  }
}
