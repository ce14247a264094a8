import { getNumberingPlan } from '../contacts/numberingPlan';
import { getCharacterForms } from '../names/simplifiedForms';
import type { Column } from './column';
import type { LiteralColumnName, SearchSection, SpellingColumnName } from './searchSection';
import {
  type Alphabet,
  createPartialTokenPattern,
  MAX_TERM_LENGTH,
  TERM_END,
  TERM_START,
} from './searchTerms';

/** How a contact matched. A lower value ranks higher. */
export enum MatchRank {
  ExactInitials = 1,
  NamePrefix,
  LaterTokenPrefix,
  Number,
  InitialsPrefix,
  PartialTokens,
  Nickname,
  Company,
  Email,
  MidWord,
}

/** One way for a query to match: a pattern to find in a column. */
export interface Criterion {
  rank: MatchRank;
  query: string;
  alphabet: Alphabet | 'literal';
  getColumn(section: SearchSection): Column;
  pattern: string | RegExp;
}

/** Shorter queries would match inside most names, addresses and country codes. */
const MIN_SUBSTRING_LENGTH = 3;
/** Bounds the backtracking of the partial token pattern on repetitive names. */
const MAX_PARTIAL_QUERY_LENGTH = 16;

/** The criteria for `text`, which holds only lower-case ASCII letters and digits. */
export function getSpellingCriteria(text: string, alphabet: Alphabet): Criterion[] {
  const query = text.slice(0, MAX_TERM_LENGTH);
  const prefix = TERM_START + query;
  const criteria: Criterion[] = [];
  function addCriterion(rank: MatchRank, name: SpellingColumnName, pattern: string | RegExp): void {
    criteria.push({
      rank,
      query,
      alphabet,
      pattern,
      getColumn: (section) => section[alphabet][name],
    });
  }

  addCriterion(MatchRank.ExactInitials, 'initials', prefix + TERM_END);
  addCriterion(MatchRank.NamePrefix, 'wholeSpelling', prefix);
  addCriterion(MatchRank.LaterTokenPrefix, 'laterSpellings', prefix);
  // With one character, the criteria above already found everything that these two would.
  if (query.length > 1 && query.length <= MAX_PARTIAL_QUERY_LENGTH) {
    addCriterion(MatchRank.InitialsPrefix, 'initials', prefix);
    addCriterion(MatchRank.PartialTokens, 'tokenLines', createPartialTokenPattern(query));
  }
  addCriterion(MatchRank.Nickname, 'nickname', prefix);
  addCriterion(MatchRank.Company, 'company', prefix);
  if (query.length >= MIN_SUBSTRING_LENGTH) addCriterion(MatchRank.MidWord, 'wholeSpelling', query);
  return criteria;
}

function createLiteralCriterion(
  rank: MatchRank,
  name: LiteralColumnName,
  query: string,
  pattern: string | RegExp,
): Criterion {
  return {
    rank,
    query,
    alphabet: 'literal',
    pattern,
    getColumn: (section) => section.literal[name],
  };
}

/** The criteria for a dial string of digits, * and #, with an optional leading +. */
export function getNumberCriteria(dialString: string, defaultRegion: string): Criterion[] {
  const matchFormPrefix = (query: string): Criterion =>
    createLiteralCriterion(MatchRank.Number, 'numberForms', query, TERM_START + query);
  if (dialString.startsWith('+')) {
    return dialString === '+' ? [] : [matchFormPrefix(dialString.slice(1))];
  }

  const criteria = [
    createLiteralCriterion(MatchRank.Number, 'writtenDigits', dialString, dialString),
  ];
  if (dialString.length >= MIN_SUBSTRING_LENGTH) criteria.push(matchFormPrefix(dialString));
  const exitPrefix = getNumberingPlan(defaultRegion)?.exitPrefix.exec(dialString)?.[0];
  const internationalDigits = exitPrefix ? dialString.slice(exitPrefix.length) : '';
  if (internationalDigits.length >= MIN_SUBSTRING_LENGTH) {
    criteria.push(matchFormPrefix(internationalDigits));
  }
  return criteria;
}

/**
 * Matches the Han `characters` in order, simplified or traditional, with any spaces or name dots
 * between them.
 */
export function getHanPatternSource(characters: string): string {
  return Array.from(characters, (character) => {
    const forms = getCharacterForms(character);
    return forms === character ? character : `[${forms}]`;
  }).join('[ \u3000·]*');
}

export function getHanCriteria(characters: string): Criterion[] {
  const source = getHanPatternSource(characters);
  const pattern = new RegExp(source, 'g');
  return [
    createLiteralCriterion(
      MatchRank.NamePrefix,
      'name',
      characters,
      new RegExp(TERM_START + source, 'g'),
    ),
    createLiteralCriterion(MatchRank.LaterTokenPrefix, 'name', characters, pattern),
    createLiteralCriterion(MatchRank.Nickname, 'nickname', characters, pattern),
    createLiteralCriterion(MatchRank.Company, 'company', characters, pattern),
  ];
}

/** `query` must be lower case. */
export function getEmailCriteria(query: string): Criterion[] {
  if (/[\s<]/.test(query)) return [];
  const pattern =
    query.length >= MIN_SUBSTRING_LENGTH || query.includes('@') ? query : TERM_START + query;
  return [createLiteralCriterion(MatchRank.Email, 'emails', query, pattern)];
}
