import type { Phone } from '../contacts/contact';
import { removeHanSpaces } from './cardText';
import { findLeadingLabel, findTrailingLabel, type NumberLabel } from './numberLabels';
import { getDigits, isFullNumber, splitNumberRun } from './splitNumberRun';
import { isAddress } from './vocabulary';

const MIN_PHONE_DIGITS = 7;
const MAX_PHONE_DIGITS = 15;

/** Digit groups with their punctuation, then an optional extension. */
const NUMBER_RUN_PATTERN =
  /(\(?\+? ?\(?\d(?:[\s().-]*\d){6,})(?:[\s,(]*(?:extension|extn?|x|#|转|轉|分机|分機)[\s.:]*(\d{1,6})(?![\d-])\)?)?/gi;
const DASHED_EXTENSION_PATTERN = /^(.*\d{4} ?\d{3,4})-(\d{1,4})$/;
const MOBILE_DIGITS_PATTERN = /^(?:(?:0086|86)?1[3-9]\d{9}|(?:440?|0)7[1-9]\d{8}|(?:886|0)9\d{8})$/;
/** The label O, for office, recognized as a zero before a North American number. */
const MISREAD_OFFICE_LABEL_PATTERN = /^0:? (?=\(?[2-9]\d\d\)?[ .-]?\d{3}[ .-]?\d{4}\b)/;
const NOT_PHONE_PATTERNS = [
  /^(?:19|20)\d\d ?[.-] ?(?:0?[1-9]|1[0-2]) ?[.-] ?[0-3]?\d(?!\d)/, // 2024-03-18
  /^[0-3]?\d[.-][0-3]?\d[.-](?:19|20)\d\d$/, // 18.03.2024
  /^(?:19|20)\d\d ?- ?(?:19|20)\d\d$/, // 1998-2024
  /^\d{5}-\d{3,4}$/, // ZIP+4, or a Brazilian postal code
  /^\d\d?\.\d\d ?- ?\d\d?\.\d\d$/, // opening hours
  /^\d{4}(?: \d{4}){3}/, // bank card
];

interface NumberRun {
  text: string;
  extension: string;
  textBefore: string;
  textAfter: string;
}

/** Joins an area code to the rest of its number after a slash: 0711/278 01234. */
function joinAreaCodes(text: string): string {
  return text.replace(/(^|[^\d\s-] ?)(0\d{2,4}) ?\/ ?(?=\d)/g, '$1$2 ');
}

/** Recognition confuses O with 0, and l or I with 1. */
function repairDigits(text: string): string {
  return text
    .replace(MISREAD_OFFICE_LABEL_PATTERN, 'O ')
    .replace(/(\d[ -]?)[Oo](?=\d)/g, (_, digit: string) => `${digit}0`)
    .replace(/(\d)[lI](?=\d)/g, (_, digit: string) => `${digit}1`);
}

function findNumberRuns(line: string): NumberRun[] {
  const matches = [...line.matchAll(NUMBER_RUN_PATTERN)];
  return matches.map((match, index) => {
    const previousMatch = matches[index - 1];
    const gapStart = previousMatch ? previousMatch.index + previousMatch[0].length : 0;
    return {
      text: (match[1] ?? '').trim(),
      extension: match[2] ?? '',
      textBefore: line.slice(gapStart, match.index),
      textAfter: line.slice(match.index + match[0].length, matches[index + 1]?.index),
    };
  });
}

/** A line puts its labels either before or after its numbers; the first number shows which. */
function findRunLabels(runs: NumberRun[], previousLine: string): (NumberLabel | null)[] {
  const firstTextBefore = runs[0]?.textBefore ?? '';
  const hasTrailingLabels =
    findLeadingLabel(firstTextBefore) === null &&
    findTrailingLabel(runs.at(-1)?.textAfter ?? '') !== null;
  if (hasTrailingLabels) return runs.map((run) => findTrailingLabel(run.textAfter));

  const isLabelAbove = firstTextBefore.trim() === '' && /^\D{1,12}$/.test(previousLine);
  let label = isLabelAbove && isBareLabel(previousLine) ? findLeadingLabel(previousLine) : null;
  return runs.map((run) => {
    // In "Tel: A / B", B shares the label of A.
    const isContinuation = /^[\s/,;、|]*$/.test(run.textBefore);
    if (!isContinuation)
      label = findLeadingLabel(run.textBefore.replace(/^\s*\([^)]*\)(?=.*\w)/, ''));
    const isBracketedAfter = /^\s*\([^)]*\)/.test(run.textAfter);
    return label === 'phone' && isBracketedAfter
      ? (findTrailingLabel(run.textAfter) ?? label)
      : label;
  });
}

/** Tells a heading such as "Fax" or "账号:" from a name that holds a label, such as "Union Bank". */
function isBareLabel(line: string): boolean {
  return /^(?:[a-z]+|.{2,4}|.*:)$/i.test(line.trim());
}

/** Without a label, only the form of a number and its surroundings show that it is a phone. */
function isPlausibleWithoutLabel(number: string, run: NumberRun): boolean {
  const isInsideCode = /[A-Z]$/.test(run.textBefore) || /^[A-Z]/.test(run.textAfter);
  const hasSeparators = /\D/.test(number);
  if (isFullNumber(number)) {
    return hasSeparators || (!isInsideCode && /^[014]/.test(number)) || run.textBefore === '';
  }
  const isInsideAddress = isAddress(run.textBefore + run.text + run.textAfter);
  return hasSeparators && !isInsideCode && !isInsideAddress;
}

function isPhone(number: string, label: NumberLabel | null, run: NumberRun): boolean {
  const digitCount = getDigits(number).length;
  if (digitCount < MIN_PHONE_DIGITS || digitCount > MAX_PHONE_DIGITS) return false;
  if (label !== null) return label !== 'notPhone';
  const isOtherNumber = NOT_PHONE_PATTERNS.some((pattern) => pattern.test(run.text));
  return !isOtherNumber && isPlausibleWithoutLabel(number, run);
}

function getPhoneLabel(number: string, label: NumberLabel | null): string {
  if (label !== null && label !== 'phone') return label;
  // A North American number with its country code has the digits of a Chinese mobile.
  const isNorthAmerican = /^(?:\(?\+ ?1|1\D)/.test(number);
  return !isNorthAmerican && MOBILE_DIGITS_PATTERN.test(getDigits(number)) ? 'mobile' : 'work';
}

function tidyNumber(number: string): string {
  const tidyText = number
    .replace(/^\d(?: \d)+$/, getDigits)
    .replace(/\s*([.-])\s*/g, '$1')
    .replace(/([(+])\s+/g, '$1');
  const isBalanced = tidyText.includes('(') === tidyText.includes(')');
  return (isBalanced ? tidyText : tidyText.replace(/[()]/g, ' ')).replace(/\s+/g, ' ').trim();
}

/** Chinese cards append an extension to a landline with a dash: 0755-86001234-802. */
function detachDashedExtension(run: NumberRun): NumberRun {
  const [, number = '', extension = ''] = DASHED_EXTENSION_PATTERN.exec(run.text) ?? [];
  return isFullNumber(number) ? { ...run, text: number, extension } : run;
}

function extractLinePhones(line: string, previousLine: string): Phone[] {
  const runs = findNumberRuns(line).map(detachDashedExtension);
  const labels = findRunLabels(runs, previousLine);
  return runs.flatMap((run, runIndex) => {
    const label = labels[runIndex] ?? null;
    const numbers = splitNumberRun(run.text).filter((number) => isPhone(number, label, run));
    return numbers.map((number, index) => {
      // A comma makes the phone pause, then dial the extension.
      const suffix = run.extension && index === numbers.length - 1 ? `,${run.extension}` : '';
      return { label: getPhoneLabel(number, label), number: tidyNumber(number) + suffix };
    });
  });
}

/** Returns each distinct phone of `lines`, which must be free of emails and websites. */
export function extractPhones(lines: readonly string[]): Phone[] {
  const compactLines = lines.map((line) => joinAreaCodes(repairDigits(removeHanSpaces(line))));
  const phones = compactLines.flatMap((line, index) =>
    extractLinePhones(line, compactLines[index - 1] ?? ''),
  );
  const digitStrings = phones.map((phone) => getDigits(phone.number));
  return phones.filter((phone, index) => digitStrings.indexOf(getDigits(phone.number)) === index);
}
