import type { ContactSummary, Phone } from '../contacts/contact';
import { formatPhoneNumber } from '../contacts/phoneNumber';
import { mapLettersToKeys } from '../names/keypad';
import type { MarkedText } from '../names/textRange';
import { type Criterion, getNumberCriteria, getSpellingCriteria, MatchRank } from './criteria';
import { describeMatch } from './describeMatch';
import { findMatches, type MatchGroup } from './findMatches';
import type { SearchEntry } from './searchEntry';
import type { SearchIndex } from './searchIndex';
import { isCallable } from './searchSection';

export const MAX_CANDIDATE_COUNT = 50;
const MAX_QUERY_LENGTH = 20;

export interface Candidate {
  contact: ContactSummary;
  entry: SearchEntry;
  /** The best way in which the contact matched, with its rank. */
  criterion: Criterion;
  defaultRegion: string;
}

export interface CandidateDescription {
  contact: ContactSummary;
  /** The row to call: the matched number if the match was on a number, else the first. */
  phone: Phone;
  title: MarkedText;
  /** The pinyin of a Chinese name. */
  spelling: MarkedText | null;
  /** `phone`, formatted. */
  number: MarkedText;
  /** The matched nickname or company. */
  detail: MarkedText | null;
}

export interface DigitSearchResult {
  /** The best matches, at most `MAX_CANDIDATE_COUNT`. */
  candidates: Candidate[];
  matchCount: number;
}

export interface DigitSearchOptions {
  /** Calls made from this app, by contact id. */
  callCounts?: ReadonlyMap<string, number>;
}

function getKeypadCriteria(input: string, defaultRegion: string): Criterion[] {
  // What follows a pause or a wait is sent after the call connects, so it selects no contact.
  const [dialString = ''] = input.replace(/[^\d+*#,;]/g, '').split(/[,;]/);
  const query = dialString.slice(0, MAX_QUERY_LENGTH);
  if (query === '') return [];
  const numberCriteria = getNumberCriteria(query, defaultRegion);
  return /^\d+$/.test(query)
    ? [...getSpellingCriteria(query, 'keys'), ...numberCriteria]
    : numberCriteria;
}

/**
 * 98 is the initials of Zack Taylor and of Yuki Vance, but also the start of "Yuki". Zack goes
 * first, because one more key narrows the list to Yuki and no further key does so for Zack.
 */
function moveSpelledInitialsLast(entries: readonly SearchEntry[], query: string): SearchEntry[] {
  const initialsOnly: SearchEntry[] = [];
  const alsoSpelled: SearchEntry[] = [];
  for (const entry of entries) {
    const isSpelled = mapLettersToKeys(entry.sortKey.slice(0, query.length)) === query;
    (isSpelled ? alsoSpelled : initialsOnly).push(entry);
  }
  return initialsOnly.concat(alsoSpelled);
}

/** The first `count` entries of the group: the most called first, then in name order. */
function selectEntries(
  { criterion, entries }: MatchGroup,
  count: number,
  callCounts: ReadonlyMap<string, number> | undefined,
): SearchEntry[] {
  const ordered =
    criterion.rank === MatchRank.ExactInitials
      ? moveSpelledInitialsLast(entries, criterion.query)
      : entries;
  if (!callCounts?.size) return ordered.slice(0, count);

  const called: { entry: SearchEntry; callCount: number }[] = [];
  const uncalled: SearchEntry[] = [];
  for (const entry of ordered) {
    const callCount = callCounts.get(entry.contact.id);
    if (callCount) called.push({ entry, callCount });
    else if (uncalled.length < count) uncalled.push(entry);
  }
  called.sort((left, right) => right.callCount - left.callCount);
  return [...called.map(({ entry }) => entry), ...uncalled].slice(0, count);
}

/** Computes the number to call and the highlights. Call it only for the rows that are rendered. */
export function describeCandidate(candidate: Candidate): CandidateDescription {
  const { contact, entry, criterion, defaultRegion: region } = candidate;
  const { title, spelling, detail, numberMatch } = describeMatch(entry, [criterion], region);
  const phone = numberMatch?.phone ?? (contact.phones.find(isCallable) as Phone);
  const number = numberMatch?.number ?? {
    text: formatPhoneNumber(phone.number, region),
    ranges: [],
  };
  return { contact, phone, title, spelling, number, detail };
}

/** Ranks the contacts with a number that match the keypad input `digits`. */
export function searchByDigits(
  index: SearchIndex,
  digits: string,
  { callCounts }: DigitSearchOptions = {},
): DigitSearchResult {
  const { defaultRegion } = index;
  const criteria = getKeypadCriteria(digits, defaultRegion);
  const candidates: Candidate[] = [];
  let matchCount = 0;
  for (const group of findMatches(index, criteria, 'contactsWithNumber')) {
    matchCount += group.entries.length;
    const remainingCount = MAX_CANDIDATE_COUNT - candidates.length;
    if (remainingCount === 0) continue;
    for (const entry of selectEntries(group, remainingCount, callCounts)) {
      candidates.push({ contact: entry.contact, entry, criterion: group.criterion, defaultRegion });
    }
  }
  return { candidates, matchCount };
}
