import type { DuplicateGroup } from './duplicateGroup';

/** The ids of the "Not the same" answers that each contact was part of. */
export type DismissalIdsByContactId = ReadonlyMap<string, readonly number[]>;

export interface DismissalResult {
  openGroups: DuplicateGroup[];
  /** One id for each hidden group. */
  appliedDismissalIds: number[];
}

/**
 * Hides each group whose members were dismissed together. A dismissed group that has gained a
 * member shows again, but always needs review.
 */
export function applyDismissals(
  groups: readonly DuplicateGroup[],
  dismissalIds: DismissalIdsByContactId,
): DismissalResult {
  const result: DismissalResult = { openGroups: [], appliedDismissalIds: [] };
  for (const group of groups) {
    const memberCounts = countMembersByDismissalId(group, dismissalIds);
    const coveringEntry = memberCounts.find(([, count]) => count === group.contacts.length);
    if (coveringEntry) {
      result.appliedDismissalIds.push(coveringEntry[0]);
    } else if (memberCounts.some(([, count]) => count > 1)) {
      result.openGroups.push({ ...group, reviewReason: 'previouslyDismissed' });
    } else {
      result.openGroups.push(group);
    }
  }
  return result;
}

function countMembersByDismissalId(
  group: DuplicateGroup,
  dismissalIds: DismissalIdsByContactId,
): [dismissalId: number, memberCount: number][] {
  const memberCounts = new Map<number, number>();
  for (const contact of group.contacts) {
    for (const id of dismissalIds.get(contact.id) ?? []) {
      memberCounts.set(id, (memberCounts.get(id) ?? 0) + 1);
    }
  }
  return [...memberCounts];
}
