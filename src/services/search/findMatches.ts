import { collectRows } from './column';
import type { Criterion } from './criteria';
import type { SearchEntry } from './searchEntry';
import type { SearchIndex } from './searchIndex';

/** The entries, in name order, whose best criterion is `criterion`. */
export interface MatchGroup {
  criterion: Criterion;
  entries: SearchEntry[];
}

/** Groups the matching entries by their best criterion, best group first. */
export function findMatches(
  index: SearchIndex,
  criteria: readonly Criterion[],
  scope: 'allContacts' | 'contactsWithNumber',
): MatchGroup[] {
  const groups = [...criteria]
    .sort((left, right) => left.rank - right.rank)
    .map((criterion): MatchGroup => ({ criterion, entries: [] }));

  for (const section of index.sections.values()) {
    const isExcluded = new Uint8Array(section.entries.length);
    if (scope === 'contactsWithNumber') isExcluded.set(section.hasNoNumber);
    for (const { criterion, entries } of groups) {
      const column = criterion.getColumn(section);
      collectRows(column, criterion.pattern, section.entries, isExcluded, entries);
    }
  }
  return groups;
}
