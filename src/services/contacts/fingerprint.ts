import type { ContactSummary } from './contact';

/** Identifies a person independently of the contact id, which can change on sync or linking. */
export interface Fingerprint {
  name: string;
  /** Sorted number suffixes, so that adding a country code does not change the fingerprint. */
  numbers: string[];
}

const NUMBER_SUFFIX_LENGTH = 8;

export function createFingerprint(contact: ContactSummary): Fingerprint {
  const personalName = contact.familyName + contact.givenName + contact.middleName;
  const name = personalName || contact.company || (contact.emails[0]?.address ?? '');
  return {
    name: name.replace(/\s/g, '').toLowerCase(),
    numbers: contact.phones
      .map((phone) => phone.number.replace(/\D/g, '').slice(-NUMBER_SUFFIX_LENGTH))
      .filter((suffix) => suffix !== '')
      .sort(),
  };
}

export function areFingerprintsEqual(left: Fingerprint, right: Fingerprint): boolean {
  return left.name === right.name && left.numbers.join() === right.numbers.join();
}

function haveCompatibleNumbers(left: Fingerprint, right: Fingerprint): boolean {
  const haveNoNumbers = left.numbers.length === 0 && right.numbers.length === 0;
  return haveNoNumbers || left.numbers.some((suffix) => right.numbers.includes(suffix));
}

/** The name and a number both agree: enough evidence to link two different contact ids. */
export function isStrongMatch(left: Fingerprint, right: Fingerprint): boolean {
  return left.name === right.name && haveCompatibleNumbers(left, right);
}

/** The name or a number agrees: enough evidence only when the contact id is also the same. */
export function isWeakMatch(left: Fingerprint, right: Fingerprint): boolean {
  return left.name === right.name || haveCompatibleNumbers(left, right);
}

/** Whether two reads of one contact id show the same person. */
export function isSamePerson(earlier: ContactSummary, later: ContactSummary): boolean {
  return isWeakMatch(createFingerprint(earlier), createFingerprint(later));
}

/**
 * Maps ids of `stored` to ids of `current`, for the pairs whose strong match is unique in both
 * directions. Ambiguous entries are left out.
 */
export function matchFingerprints(
  stored: ReadonlyMap<string, Fingerprint>,
  current: ReadonlyMap<string, Fingerprint>,
): Map<string, string> {
  const currentIdsByKey = new Map<string, string[]>();
  for (const [id, fingerprint] of current) {
    for (const key of getMatchKeys(fingerprint)) {
      const ids = currentIdsByKey.get(key);
      if (ids) ids.push(id);
      else currentIdsByKey.set(key, [id]);
    }
  }

  const claimCounts = new Map<string, number>();
  const matches: [storedId: string, currentId: string][] = [];
  for (const [storedId, fingerprint] of stored) {
    const keys = getMatchKeys(fingerprint);
    const candidateIds = [...new Set(keys.flatMap((key) => currentIdsByKey.get(key) ?? []))];
    for (const id of candidateIds) claimCounts.set(id, (claimCounts.get(id) ?? 0) + 1);
    const [currentId] = candidateIds;
    if (currentId !== undefined && candidateIds.length === 1) matches.push([storedId, currentId]);
  }
  return new Map(matches.filter(([, currentId]) => claimCounts.get(currentId) === 1));
}

/** Two fingerprints are a strong match exactly when they share one of these keys. */
function getMatchKeys({ name, numbers }: Fingerprint): string[] {
  return numbers.length === 0 ? [name] : numbers.map((suffix) => `${name}\n${suffix}`);
}
