import { HAN, removeHanSpaces, splitWords } from './cardText';
import { getSurname, getSurnameFrequency } from './nameVocabulary';
import { containsRole, HAN_ROLE, HAN_TITLE_START, isDepartment } from './vocabulary';

const HAN_RUN_PATTERN = new RegExp(`[${HAN}](?:[${HAN}\\s]*[${HAN}])?`, 'g');
const TITLE_START_PATTERN = new RegExp(`^${HAN_TITLE_START}`);
/** A title can be a field of work alone: 销售. */
const TITLE_WORDS_PATTERN = new RegExp(`^${HAN_TITLE_START}{1,3}$`);
const LEADING_TITLE_PATTERN = new RegExp(`^(?:.*${HAN_ROLE}|姓名|联系人|聯絡人)`);
/** A transcribed name whose parts a middle dot separates: 阿依古丽·买买提. */
const DOTTED_NAME_PATTERN = new RegExp(`^[${HAN}]{2,5}·[${HAN}]{2,5}$`);

function hasNameLength(text: string): boolean {
  if (text.length !== 4) return text.length === 2 || text.length === 3;
  // Four characters are a compound surname, or the surnames of both parents or spouses.
  const hasTwoSurnames = [text, text.slice(1)].every(
    (part) => getSurnameFrequency(part) === 'common',
  );
  return getSurname(text).length === 2 || hasTwoSurnames;
}

function findNameBeforeTitle(run: string): string | undefined {
  const compactRun = removeHanSpaces(run);
  const prefixes = [2, 3, 4]
    .map((length) => compactRun.slice(0, length))
    .filter((prefix) => hasNameLength(prefix) && !TITLE_START_PATTERN.test(prefix))
    .filter((prefix) => !/[副总總]$/.test(prefix))
    .filter((prefix) => {
      const remainder = compactRun.slice(prefix.length);
      return (
        containsRole(remainder) || isDepartment(remainder) || TITLE_WORDS_PATTERN.test(remainder)
      );
    });
  const isBeforeTitleWord = (prefix: string): boolean =>
    TITLE_START_PATTERN.test(compactRun.slice(prefix.length));
  // Spaces come second, because some recognizers put them between any two characters.
  const isBeforeSpace = (prefix: string): boolean =>
    new RegExp(`^${[...prefix].join('\\s*')}\\s`).test(run);
  return prefixes.find(isBeforeTitleWord) ?? prefixes.find(isBeforeSpace);
}

function findRunNames(run: string): string[] {
  const compactRun = removeHanSpaces(run);
  const textAfterTitle = compactRun.replace(LEADING_TITLE_PATTERN, '');
  if (hasNameLength(textAfterTitle) && !isDepartment(textAfterTitle)) return [textAfterTitle];

  const nameBeforeTitle = findNameBeforeTitle(run);
  if (nameBeforeTitle)
    return getSurnameFrequency(nameBeforeTitle) === 'unknown' ? [] : [nameBeforeTitle];

  // A name can share its line with a company in another column.
  const columns = splitWords(run).length === 2 ? splitWords(run) : run.split(/\s{2,}/);
  return columns
    .map(removeHanSpaces)
    .filter((column) => hasNameLength(column) && getSurnameFrequency(column) === 'common');
}

/** Returns the parts of `line` that have the form of a Chinese personal name. */
export function findHanNames(line: string): string[] {
  const dottedName = line.replace(/\s/g, '').replace(/[•・]/, '·');
  const isPairOfMottoes = /^.{2}·.{2}$|^.{4}·.{4}$/.test(dottedName);
  if (DOTTED_NAME_PATTERN.test(dottedName) && !isPairOfMottoes && !containsRole(dottedName)) {
    return [dottedName];
  }
  return (line.match(HAN_RUN_PATTERN) ?? []).flatMap(findRunNames);
}
