import type { Contact } from '../contacts/contact';
import { containsHan, HAN, removeHanSpaces, splitWords } from './cardText';
import { GENERATION_SUFFIX, getSurname, NAME_PARTICLE, NAME_PREFIX } from './nameVocabulary';

type NameParts = Partial<
  Pick<Contact, 'namePrefix' | 'givenName' | 'middleName' | 'familyName' | 'nameSuffix'>
>;

const HAN_NAME_PATTERN = new RegExp(`^[${HAN}]{2,4}$`);
const PREFIX_PATTERN = new RegExp(`^${NAME_PREFIX}\\.?$`);
const SUFFIX_PATTERN = new RegExp(`^${GENERATION_SUFFIX}\\.?$`);
const PARTICLE_PATTERN = new RegExp(`^${NAME_PARTICLE}$`, 'i');

function splitHanName(name: string): NameParts {
  // A transcribed or mixed name has no reliable boundary, and one field keeps it as written.
  if (!HAN_NAME_PATTERN.test(name)) return { givenName: name };
  const familyName = getSurname(name);
  return { familyName, givenName: name.slice(familyName.length) };
}

function splitLatinName(name: string): NameParts {
  const words = splitWords(name);
  const namePrefix = words.length > 2 && PREFIX_PATTERN.test(words[0] ?? '') ? words.shift() : '';
  const nameSuffix = words.length > 2 && SUFFIX_PATTERN.test(words.at(-1) ?? '') ? words.pop() : '';
  const [givenName = '', ...laterWords] = words;
  const particleIndex = laterWords.findIndex((word) => PARTICLE_PATTERN.test(word));
  const familyIndex = particleIndex === -1 ? laterWords.length - 1 : particleIndex;
  return {
    namePrefix,
    givenName,
    middleName: laterWords.slice(0, familyIndex).join(' '),
    familyName: laterWords.slice(familyIndex).join(' ').replace(/,$/, ''),
    nameSuffix,
  };
}

/** Splits a name as printed on a card into the name fields of a contact. */
export function splitPersonName(name: string): NameParts {
  return containsHan(name) ? splitHanName(removeHanSpaces(name.trim())) : splitLatinName(name);
}
