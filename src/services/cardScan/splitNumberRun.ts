import { isPossiblePhoneNumber } from 'libphonenumber-js';

/** Up to this many digits, a run is one number: two numbers have at least 14. */
const MAX_SINGLE_NUMBER_DIGITS = 13;
const MAX_POSTAL_CODE_DIGITS = 6;
/** Bounds the search for a split, which is exponential in the number of groups. */
const MAX_GROUP_COUNT = 16;

/** Chinese mobile, Chinese landline, national number with a trunk prefix, and North American. */
const NATIONAL_NUMBER_PATTERN =
  /^(?:(?:86)?1[3-9]\d{9}|(?:86)?0(?:10|2\d|[3-9]\d\d)\d{7,8}|0[1-9]\d{8,9}|1?[2-9]\d{9})$/;
const LOCAL_NUMBER_PATTERN = /^[2-9]\d{2,3}[ -]?\d{4}$/;

export function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** True when `text` has the form of a whole number with its area or country code. */
export function isFullNumber(text: string): boolean {
  const digits = getDigits(text);
  if (/^\(?(?:\+|00)/.test(text)) return isPossiblePhoneNumber(`+${digits.replace(/^00/, '')}`);
  return NATIONAL_NUMBER_PATTERN.test(digits);
}

function partitionGroups(groups: string[]): string[] | null {
  if (groups.length === 0) return [];
  for (let groupCount = groups.length; groupCount > 0; groupCount--) {
    const number = groups.slice(0, groupCount).join(' ');
    if (!isFullNumber(number) && !LOCAL_NUMBER_PATTERN.test(number)) continue;
    const remainingNumbers = partitionGroups(groups.slice(groupCount));
    if (remainingNumbers) return [number, ...remainingNumbers];
  }
  return null;
}

/**
 * Splits a run of digit groups that only spaces separate into its numbers, and drops a postal code
 * in front of them. A run that has no such split is returned whole.
 */
export function splitNumberRun(run: string): string[] {
  const groups = run.split(/\s+/).filter((group) => group !== '-');
  const isSplittable =
    getDigits(run).length > MAX_SINGLE_NUMBER_DIGITS && groups.length <= MAX_GROUP_COUNT;
  if (!isSplittable) return [run];

  const [firstGroup = '', ...laterGroups] = groups;
  const startsWithPostalCode =
    /^\d{5,}$/.test(firstGroup) && firstGroup.length <= MAX_POSTAL_CODE_DIGITS;
  return (
    partitionGroups(groups) ?? (startsWithPostalCode ? partitionGroups(laterGroups) : null) ?? [run]
  );
}
