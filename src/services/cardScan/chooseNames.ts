import { getInitials, matchesDomain, spellWords, type CardLayout } from './cardLayout';
import { containsHan, findHighestScored, removeHanSpaces, splitWords } from './cardText';
import { findHanNames } from './findHanNames';
import { findLatinNames, isSingleNameWord } from './findLatinNames';
import { getSurnameFrequency, isCommonGivenName } from './nameVocabulary';
import {
  containsFieldLabel,
  containsIndustry,
  containsLegalForm,
  containsOrganizationType,
  containsRole,
  isAddress,
  isDepartment,
  isSlogan,
} from './vocabulary';

export interface NameCandidate {
  text: string;
  lineIndex: number;
  score: number;
}

/** Evidence is added up, so that no single clue, such as the largest type, decides alone. */
const WEIGHTS = {
  height: 2.5,
  mailboxMatch: 3.5,
  titleBesideOrBelow: 2,
  titleNearby: 0.75,
  surname: { common: 2, rare: 1, unknown: -1 },
  commonGivenName: 2,
  domainMatch: -2.5,
  partOfCompany: -3,
  nonNameWord: -4,
};
const MIN_NAME_SCORE = 1;

function matchesMailbox(name: string, { mailboxNames }: CardLayout): boolean {
  const words = spellWords(name);
  const [firstWord = '', ...laterWords] = words;
  const spellings = containsHan(name)
    ? [laterWords.join('') + firstWord, words.join(''), firstWord + getInitials(laterWords)]
    : [...words, words.join('')];
  return mailboxNames.some(
    (mailboxName) =>
      mailboxName === getInitials(words) ||
      spellings.some((spelling) => spelling.length >= 3 && mailboxName.includes(spelling)),
  );
}

function scoreTitlePosition(lineIndex: number, { lines }: CardLayout): number {
  const hasTitleAt = (offset: number): boolean => {
    const text = removeHanSpaces(lines[lineIndex + offset]?.text ?? '');
    // A title below that sits beside a name of its own belongs to that name.
    return containsRole(text) && (offset === 0 || findHanNames(text).length === 0);
  };
  if (hasTitleAt(0) || hasTitleAt(1)) return WEIGHTS.titleBesideOrBelow;
  // A title two lines below belongs to the name between, unless that name is a translation.
  const isHan = containsHan(lines[lineIndex]?.text ?? '');
  const isAboveLatinName = !isHan && findLatinNames(lines[lineIndex + 1]?.text ?? '').length > 0;
  return hasTitleAt(-1) || (hasTitleAt(2) && !isAboveLatinName) ? WEIGHTS.titleNearby : 0;
}

function scoreWords(name: string): number {
  const nonNameTests = [
    containsRole,
    containsIndustry,
    containsOrganizationType,
    isDepartment,
    isSlogan,
  ];
  const penalty = nonNameTests.some((test) => test(name)) ? WEIGHTS.nonNameWord : 0;
  if (containsHan(name)) {
    return penalty + WEIGHTS.surname[name.includes('·') ? 'rare' : getSurnameFrequency(name)];
  }
  return penalty + (isCommonGivenName(splitWords(name)[0] ?? '') ? WEIGHTS.commonGivenName : 0);
}

/** True for a logo, whose text the full company name on another line repeats. */
function isPartOfCompany(name: string, lineIndex: number, { lines }: CardLayout): boolean {
  return lines.some((line, index) => {
    const text = removeHanSpaces(line.text).toLowerCase();
    const isCompany = containsLegalForm(text) || containsIndustry(text);
    return index !== lineIndex && isCompany && text.includes(name.toLowerCase());
  });
}

function scoreName(name: string, lineIndex: number, layout: CardLayout): number {
  const isInMailbox = matchesMailbox(name, layout);
  return (
    WEIGHTS.height * (layout.lines[lineIndex]?.relativeHeight ?? 0) +
    scoreWords(name) +
    scoreTitlePosition(lineIndex, layout) +
    (isInMailbox ? WEIGHTS.mailboxMatch : 0) +
    (!isInMailbox && matchesDomain(name, layout) ? WEIGHTS.domainMatch : 0) +
    (!isInMailbox && isPartOfCompany(name, lineIndex, layout) ? WEIGHTS.partOfCompany : 0)
  );
}

/** A lone word is usually a logo. It is a given name when it is a mailbox and has a title below. */
function isLoneGivenName(text: string, lineIndex: number, layout: CardLayout): boolean {
  return (
    isSingleNameWord(text) &&
    layout.mailboxNames.includes(text.toLowerCase()) &&
    containsRole(layout.lines[lineIndex + 1]?.text ?? '')
  );
}

function findCandidates(layout: CardLayout): NameCandidate[] {
  return layout.lines.flatMap(({ text }, lineIndex) => {
    // The other column of a two-column card can add an address or a number to the name's line.
    const isAddressLine = isAddress(removeHanSpaces(text));
    const nameText = isAddressLine ? (/^(.*?)(?:\||\s{3,})/.exec(text)?.[1] ?? '') : text;
    const latinNames = isLoneGivenName(text, lineIndex, layout)
      ? [text]
      : findLatinNames(nameText.replace(/[+(]?\d.*/, ''));
    return [...findHanNames(nameText), ...latinNames]
      .filter((name) => !containsLegalForm(name) && !containsFieldLabel(name))
      .map((name) => ({ text: name, lineIndex, score: scoreName(name, lineIndex, layout) }))
      .filter((candidate) => candidate.score >= MIN_NAME_SCORE);
  });
}

/** True when a bilingual card gives the two names to the same person. */
function isSamePerson(hanName: NameCandidate, latinName: NameCandidate): boolean {
  const [surnameSpelling = ''] = spellWords(hanName.text);
  const isAdjacent = Math.abs(hanName.lineIndex - latinName.lineIndex) <= 1;
  return (
    spellWords(latinName.text).includes(surnameSpelling) ||
    (isAdjacent && getSurnameFrequency(hanName.text) === 'common')
  );
}

/** Returns the card holder's names: none, one, or the Chinese and then the Latin one. */
export function chooseNames(layout: CardLayout): NameCandidate[] {
  const candidates = findCandidates(layout);
  const bestName = findHighestScored(candidates);
  if (!bestName) return [];

  const isHan = containsHan(bestName.text);
  const otherName = findHighestScored(
    candidates
      .filter((candidate) => containsHan(candidate.text) !== isHan)
      .filter((other) => (isHan ? isSamePerson(bestName, other) : isSamePerson(other, bestName))),
  );
  if (!otherName) return [bestName];
  return isHan ? [bestName, otherName] : [otherName, bestName];
}
