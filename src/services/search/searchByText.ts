import type { ContactSummary } from '../contacts/contact';
import { splitTokens } from '../names/splitTokens';
import type { MarkedText } from '../names/textRange';
import {
  type Criterion,
  getEmailCriteria,
  getHanCriteria,
  getNumberCriteria,
  getSpellingCriteria,
} from './criteria';
import { describeMatch } from './describeMatch';
import { findMatches } from './findMatches';
import type { SearchEntry } from './searchEntry';
import type { SearchIndex } from './searchIndex';

export interface TextMatch {
  contact: ContactSummary;
  entry: SearchEntry;
  /** What `describeTextMatch` needs to mark the match. */
  criteria: readonly Criterion[];
  defaultRegion: string;
}

export interface TextMatchDescription {
  title: MarkedText;
  /** The pinyin of a Chinese name. */
  spelling: MarkedText | null;
  /** The matched nickname, company, email or number. */
  detail: MarkedText | null;
}

/** A run of Han characters, or the spelling of a word. */
interface QueryWord {
  text: string;
  isHan: boolean;
}

const PHONE_NUMBER_QUERY = /^[\d\s+*#().-]+$/;
const FULL_WIDTH_ASCII = /[！-～]+/g;
const MAX_WORD_COUNT = 8;

function splitQueryWords(query: string): QueryWord[] {
  const words: QueryWord[] = [];
  let previousEnd = -1;
  for (const { isHan, spelling, start, end } of splitTokens(query, 'given', 0)) {
    const previous = words[words.length - 1];
    const text = isHan ? query.slice(start, end) : spelling;
    if (isHan && previous?.isHan && previousEnd === start) previous.text += text;
    else words.push({ text, isHan });
    previousEnd = end;
  }
  return words;
}

function getWordCriteria({ text, isHan }: QueryWord, defaultRegion: string): Criterion[] {
  if (isHan) return getHanCriteria(text);
  const numberCriteria = /^\d+$/.test(text) ? getNumberCriteria(text, defaultRegion) : [];
  return [...getSpellingCriteria(text, 'letters'), ...numberCriteria];
}

/** The criteria for the query as one string, with its spaces and punctuation removed. */
function getPhraseCriteria(query: string, words: QueryWord[], defaultRegion: string): Criterion[] {
  if (PHONE_NUMBER_QUERY.test(query) && /[+*#]/.test(query)) {
    return getNumberCriteria(query.replace(/[^\d+*#]/g, ''), defaultRegion);
  }
  const isHan = words[0]?.isHan ?? false;
  const isOneScript = words.length > 0 && words.every((word) => word.isHan === isHan);
  const text = words.map((word) => word.text).join('');
  const criteria = isOneScript ? getWordCriteria({ text, isHan }, defaultRegion) : [];
  return [...criteria, ...getEmailCriteria(query.toLowerCase())];
}

function findTextMatches(index: SearchIndex, criteria: readonly Criterion[]): TextMatch[] {
  const { defaultRegion } = index;
  const matches: TextMatch[] = [];
  for (const group of findMatches(index, criteria, 'allContacts')) {
    const groupCriteria = [group.criterion];
    for (const entry of group.entries) {
      matches[matches.length] = {
        contact: entry.contact,
        entry,
        criteria: groupCriteria,
        defaultRegion,
      };
    }
  }
  return matches;
}

/** The contacts that match every word, in any order and any field, ranked by the first word. */
function matchEveryWord(index: SearchIndex, words: readonly QueryWord[]): TextMatch[] {
  const [firstMatches = [], ...laterMatchLists] = words.map((word) =>
    findTextMatches(index, getWordCriteria(word, index.defaultRegion)),
  );
  return laterMatchLists.reduce((matches, laterMatches) => {
    const criteriaByEntry = new Map(laterMatches.map((match) => [match.entry, match.criteria]));
    return matches.flatMap((match) => {
      const criteria = criteriaByEntry.get(match.entry);
      return criteria ? [{ ...match, criteria: [...match.criteria, ...criteria] }] : [];
    });
  }, firstMatches);
}

/**
 * Every contact that matches `input` by name, initials, number, nickname, company or email, best
 * first. A blank `input` matches every contact.
 */
export function searchByText(index: SearchIndex, input: string): TextMatch[] {
  const { defaultRegion } = index;
  const query = input.replace(FULL_WIDTH_ASCII, (text) => text.normalize('NFKC')).trim();
  if (query === '') {
    return index.entries.map((entry) => ({
      contact: entry.contact,
      entry,
      criteria: [],
      defaultRegion,
    }));
  }

  const words = splitQueryWords(query);
  const phraseMatches = findTextMatches(index, getPhraseCriteria(query, words, defaultRegion));
  const isWordList =
    words.length > 1 &&
    words.length <= MAX_WORD_COUNT &&
    !query.includes('@') &&
    !PHONE_NUMBER_QUERY.test(query);
  if (!isWordList) return phraseMatches;

  const matchedEntries = new Set(phraseMatches.map((match) => match.entry));
  const wordMatches = matchEveryWord(index, words);
  return phraseMatches.concat(wordMatches.filter((match) => !matchedEntries.has(match.entry)));
}

/** Computes the highlights of one match. Call it only for the rows that are rendered. */
export function describeTextMatch(match: TextMatch): TextMatchDescription {
  const { entry, criteria, defaultRegion } = match;
  const { title, spelling, detail, numberMatch } = describeMatch(entry, criteria, defaultRegion);
  return { title, spelling, detail: detail ?? numberMatch?.number ?? null };
}
