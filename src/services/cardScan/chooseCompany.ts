import { matchesDomain, type CardLayout } from './cardLayout';
import {
  containsHan,
  findHighestScored,
  HAN,
  LATIN,
  removeHanSpaces,
  splitWords,
} from './cardText';
import type { NameCandidate } from './chooseNames';
import {
  containsFieldLabel,
  containsIndustry,
  containsLegalForm,
  containsOrganizationType,
  containsRole,
  endsWithLegalForm,
  HAN_LEGAL_FORM,
  HAN_ORGANIZATION,
  isAddress,
  isDepartment,
  isSlogan,
  LATIN_LEGAL_FORM,
} from './vocabulary';

const WEIGHTS = {
  height: 2,
  legalForm: 6,
  organizationType: 4,
  industry: 2,
  domainMatch: 3,
  /** A bilingual card gives both names; the Chinese one goes with a Chinese personal name. */
  sameScriptAsName: 4.5,
  firstLine: 0.5,
  /** The usual order is name, title, company. */
  belowTitle: 0.5,
  slogan: -3,
};
const MIN_COMPANY_SCORE = 1.2;

const COLUMN_SEPARATOR_PATTERN = /[|•]|\s{3,}| \/ /;
/** Splits between a Chinese name and its translation, but not inside 上海ABC贸易. */
const TRANSLATION_PATTERN = new RegExp(
  `[${LATIN}][${LATIN}.,&'-]*(?: [${LATIN}.,&'()-]+)+|[${LATIN}]{5,}`,
);
const HAN_COMPANY_PATTERN = new RegExp(`^.{2,}(?:${HAN_LEGAL_FORM}|${HAN_ORGANIZATION})`);
const COMPANY_LABEL_PATTERN = /^(?:(?:公司|单位|單位)(?:名称|名稱)?|company) ?: ?/i;
/** "Attorney at Law" is a title as a whole. */
const LEADING_TITLE_PATTERN = /^(.*?)(?:, | at (?!law$)| - | · )(.*)$/i;
const EDGE_NOISE_PATTERN = new RegExp(`^[^${HAN}${LATIN}\\d]+|[^${HAN}${LATIN}\\d.)]+$`, 'g');
const LEGAL_FORM_ONLY_PATTERN = new RegExp(
  `^(?:(?:股份)?有限(?:责任)?公司|(?:${LATIN_LEGAL_FORM}[.,\\s]*)+)$`,
  'i',
);
const WORD_PATTERN = new RegExp(`[${HAN}]{2}|[${LATIN}]{3}`);
/** A long word in lower case after a capitalized one, a final full stop, or a list. */
const SENTENCE_PATTERN = /^[A-Z]\S* (?:\S+ )*[a-z]{4,}|[a-z]{4}\.$|[,·].*[,·]/;
/** Two phrases of four characters: 诚信为本 客户至上. */
const MOTTO_PAIR_PATTERN = new RegExp(`^[${HAN}]{4}[,·]?[${HAN}]{4}$`);

interface Segment {
  text: string;
  lineIndex: number;
}

function splitScripts(text: string): string[] {
  if (!containsHan(text)) return [text];
  const translation = TRANSLATION_PATTERN.exec(text)?.[0] ?? '';
  const hanText = text.replace(translation, '').replace(/\s/g, '');
  // Anything after the kind of organization is a department or a title.
  return [HAN_COMPANY_PATTERN.exec(hanText)?.[0] ?? hanText, translation];
}

function removeLeadingTitle(text: string): string {
  const [, title = '', remainder = ''] = LEADING_TITLE_PATTERN.exec(text) ?? [];
  return containsRole(title) && !LEGAL_FORM_ONLY_PATTERN.test(remainder) ? remainder : text;
}

/** A company's name can hold the words of a label or an address: 天翼手机配件有限公司. */
function isContactDetail(text: string): boolean {
  return !endsWithLegalForm(text) && (containsFieldLabel(text) || isAddress(text));
}

function findSegments({ lines }: CardLayout, names: NameCandidate[]): Segment[] {
  return lines.flatMap((line, lineIndex) => {
    const lineText = line.text.split(COLUMN_SEPARATOR_PATTERN).map(removeHanSpaces).join('|');
    const namesInLine = names.filter((name) => name.lineIndex === lineIndex);
    return namesInLine
      .reduce((text, name) => text.replace(name.text, '|'), lineText)
      .split('|')
      .map((column) => column.replace(COMPANY_LABEL_PATTERN, ''))
      .filter((column) => !isContactDetail(column))
      .flatMap(splitScripts)
      .map((text) => removeLeadingTitle(text).replace(EDGE_NOISE_PATTERN, ''))
      .filter((text) => WORD_PATTERN.test(text) && !/\d{4}|[@:]/.test(text))
      .filter((text) => namesInLine.length === 0 || scoreWords(text) > 0)
      .map((text) => ({ text, lineIndex }));
  });
}

/** Joins a company name that continues on the next line: "Northwind" above "Studio". */
function joinContinuations(segments: Segment[]): Segment[] {
  return segments.map((segment, index) => {
    const next = segments[index + 1];
    if (next?.lineIndex !== segment.lineIndex + 1) return segment;
    if (containsHan(next.text) !== containsHan(segment.text)) return segment;
    const isGenericWord =
      !containsHan(next.text) &&
      splitWords(next.text).every(containsIndustry) &&
      !containsLegalForm(segment.text);
    if (!isGenericWord && !LEGAL_FORM_ONLY_PATTERN.test(next.text)) return segment;
    return { ...segment, text: removeHanSpaces(`${segment.text} ${next.text}`) };
  });
}

function isTitleOrDepartment(text: string): boolean {
  if (containsLegalForm(text) || containsOrganizationType(text)) return false;
  const endsWithIndustry = !containsHan(text) && containsIndustry(splitWords(text).at(-1) ?? '');
  const isTitle = containsRole(text) && (!endsWithIndustry || / (?:of|at) /i.test(text));
  return isTitle || isDepartment(text);
}

function scoreWords(text: string): number {
  if (containsLegalForm(text)) return WEIGHTS.legalForm;
  if (containsOrganizationType(text)) return WEIGHTS.organizationType;
  return containsIndustry(text) ? WEIGHTS.industry : 0;
}

function readsAsSlogan(text: string): boolean {
  if (containsLegalForm(text)) return false;
  const isPairOfMottoes = MOTTO_PAIR_PATTERN.test(text) && scoreWords(text) === 0;
  return isSlogan(text) || SENTENCE_PATTERN.test(text) || isPairOfMottoes;
}

/** True for the line below a job title, unless it has the comma or digits of an address. */
function isBelowTitle({ text, lineIndex }: Segment, { lines }: CardLayout): boolean {
  const textAbove = removeHanSpaces(lines[lineIndex - 1]?.text ?? '');
  return containsRole(textAbove) && !/[,\d]/.test(text);
}

function scoreSegment(segment: Segment, layout: CardLayout, isNameHan: boolean): number {
  const { text, lineIndex } = segment;
  const evidenceScore = scoreWords(text) + (matchesDomain(text, layout) ? WEIGHTS.domainMatch : 0);
  const isPreferredScript = isNameHan && containsHan(text) && evidenceScore > 0;
  return (
    WEIGHTS.height * (layout.lines[lineIndex]?.relativeHeight ?? 0) +
    evidenceScore +
    (lineIndex === 0 ? WEIGHTS.firstLine : 0) +
    (isBelowTitle(segment, layout) ? WEIGHTS.belowTitle : 0) +
    (readsAsSlogan(text) ? WEIGHTS.slogan : isPreferredScript ? WEIGHTS.sameScriptAsName : 0)
  );
}

/** Returns the company, or the empty string when no line is likely to be one. */
export function chooseCompany(layout: CardLayout, names: NameCandidate[]): string {
  const isNameHan = containsHan(names[0]?.text ?? '');
  const segments = findSegments(layout, names).filter(({ text }) => !isTitleOrDepartment(text));
  const candidates = joinContinuations(segments)
    .map((segment) => ({ ...segment, score: scoreSegment(segment, layout, isNameHan) }))
    .filter((candidate) => candidate.score >= MIN_COMPANY_SCORE);
  const company = splitWords(findHighestScored(candidates)?.text ?? '').join(' ');
  // Normalizing narrowed the brackets, which a Chinese name writes in full width.
  return containsHan(company) ? company.replace(/\(/g, '（').replace(/\)/g, '）') : company;
}
