import type { ContactSummary } from '../contacts/contact';
import { createTimeSlicer } from '../scheduling/timeSlicer';
import {
  type CompanyCache,
  createSearchEntry,
  OTHER_SECTION_LETTER,
  type SearchEntry,
} from './searchEntry';
import { createSearchSection, type SearchSection } from './searchSection';

export type { SearchEntry };

/** Immutable: an update returns a new index that shares the unchanged entries and sections. */
export interface SearchIndex {
  defaultRegion: string;
  /** Every contact, in name order. */
  entries: readonly SearchEntry[];
  /** By section letter, in name order. */
  sections: ReadonlyMap<string, SearchSection>;
}

const SECTION_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ', OTHER_SECTION_LETTER];
const CONTACTS_PER_STEP = 50;

/** Builds the index of `contacts`, pausing after each small step. */
function* buildInSteps(
  previous: SearchIndex,
  contacts: readonly ContactSummary[],
): Generator<void, SearchIndex> {
  const { defaultRegion } = previous;
  const previousEntries = new Map<ContactSummary, SearchEntry>();
  for (const entry of previous.entries) previousEntries.set(entry.contact, entry);
  const companies: CompanyCache = new Map();
  const entriesByLetter = new Map(SECTION_LETTERS.map((letter) => [letter, [] as SearchEntry[]]));
  const changedLetters = new Set<string>();

  for (let start = 0; start < contacts.length; start += CONTACTS_PER_STEP) {
    for (const contact of contacts.slice(start, start + CONTACTS_PER_STEP)) {
      const previousEntry = previousEntries.get(contact);
      const entry = previousEntry ?? createSearchEntry(contact, companies);
      if (!previousEntry) changedLetters.add(entry.sectionLetter);
      entriesByLetter.get(entry.sectionLetter)?.push(entry);
    }
    yield;
  }

  const sections = new Map<string, SearchSection>();
  for (const [letter, entries] of entriesByLetter) {
    if (entries.length === 0) continue;
    const section = previous.sections.get(letter);
    const isUnchanged = !changedLetters.has(letter) && section?.entries.length === entries.length;
    sections.set(letter, isUnchanged ? section : createSearchSection(entries, defaultRegion));
    yield;
  }
  const entries = [...sections.values()].flatMap((section) => section.entries);
  return { defaultRegion, entries, sections };
}

/** Builds the whole index at once. The app uses `updateSearchIndex`, which does not block input. */
export function buildSearchIndex(
  contacts: readonly ContactSummary[],
  { defaultRegion }: { defaultRegion: string },
): SearchIndex {
  const steps = buildInSteps({ defaultRegion, entries: [], sections: new Map() }, contacts);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/**
 * The index of `contacts`, built in time slices. It reuses the entry of each contact object that
 * `index` already holds.
 */
export async function updateSearchIndex(
  index: SearchIndex,
  contacts: readonly ContactSummary[],
): Promise<SearchIndex> {
  const timeSlicer = createTimeSlicer();
  const steps = buildInSteps(index, contacts);
  let step = steps.next();
  while (!step.done) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.yieldToEventLoop();
    step = steps.next();
  }
  return step.value;
}
