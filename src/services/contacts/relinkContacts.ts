import {
  deleteUnreferencedFingerprints,
  markContactsMissing,
  readFingerprints,
  readMissingContactIds,
  reassignContactIds,
  saveFingerprints,
} from '../database/contactLinkRepository';
import type { Database } from '../database/database';
import type { ContactSummary } from './contact';
import { createDetachedId } from './contactLinks';
import {
  areFingerprintsEqual,
  createFingerprint,
  isStrongMatch,
  isWeakMatch,
  matchFingerprints,
  type Fingerprint,
} from './fingerprint';

type Fingerprints = ReadonlyMap<string, Fingerprint>;

/**
 * Makes every stored contact id point at the person it was stored for, given the complete list of
 * visible `contacts`. Rows of a contact that is not visible are kept.
 */
export function relinkContacts(database: Database, contacts: readonly ContactSummary[]): void {
  const current = new Map(contacts.map((contact) => [contact.id, createFingerprint(contact)]));
  const stored = readFingerprints(database);
  const earlierMissingIds = readMissingContactIds(database);
  const newIdByOldId = findReassignments(stored, current, earlierMissingIds);
  const changed = filterFingerprints(current, (id, fingerprint) => {
    const previous = stored.get(id);
    if (!previous || newIdByOldId.has(id) || earlierMissingIds.has(id)) return true;
    return !areFingerprintsEqual(previous, fingerprint);
  });
  const missingIds = [...stored.keys()]
    .map((id) => newIdByOldId.get(id) ?? id)
    .filter((id) => !current.has(id));
  const newlyMissingIds = missingIds.filter((id) => !earlierMissingIds.has(id));

  try {
    database.transaction((transaction) => {
      reassignContactIds(transaction, newIdByOldId);
      saveFingerprints(transaction, changed);
      markContactsMissing(transaction, newlyMissingIds);
      deleteUnreferencedFingerprints(transaction, missingIds);
    });
  } catch (error) {
    // With no row to move every id is still right, so full storage need not block the contact list.
    if (newIdByOldId.size > 0) throw error;
  }
}

function findReassignments(
  stored: Fingerprints,
  current: Fingerprints,
  earlierMissingIds: ReadonlySet<string>,
): Map<string, string> {
  function matchesUnderSameId(id: string, isMatch: typeof isStrongMatch): boolean {
    const previous = stored.get(id);
    const present = current.get(id);
    return previous !== undefined && present !== undefined && isMatch(previous, present);
  }

  const isUnconfirmed = (id: string): boolean => !matchesUnderSameId(id, isStrongMatch);
  const unconfirmed = filterFingerprints(stored, isUnconfirmed);
  if (unconfirmed.size === 0) return new Map();
  const candidates = filterFingerprints(current, isUnconfirmed);
  // A duplicate that was deleted earlier must not make the remaining contact's match ambiguous.
  const recentlySeen = filterFingerprints(unconfirmed, (id) => !earlierMissingIds.has(id));
  const matches = new Map([
    ...matchFingerprints(unconfirmed, candidates),
    ...matchFingerprints(recentlySeen, candidates),
  ]);

  // An edited contact keeps its own rows, even when the edit makes it resemble a missing contact.
  const isEditedContact = (id: string): boolean =>
    !matches.has(id) && matchesUnderSameId(id, isWeakMatch);
  const newIdByOldId = new Map([...matches].filter(([, newId]) => !isEditedContact(newId)));

  // An id that now belongs to another person is renamed, so its rows never apply to that person.
  const claimedIds = new Set(newIdByOldId.values());
  for (const id of unconfirmed.keys()) {
    const isReused =
      claimedIds.has(id) || (current.has(id) && !matchesUnderSameId(id, isWeakMatch));
    if (isReused && !newIdByOldId.has(id)) newIdByOldId.set(id, createDetachedId(id));
  }
  return newIdByOldId;
}

function filterFingerprints(
  fingerprints: Fingerprints,
  predicate: (id: string, fingerprint: Fingerprint) => boolean,
): Fingerprints {
  return new Map([...fingerprints].filter(([id, fingerprint]) => predicate(id, fingerprint)));
}
