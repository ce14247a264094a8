import { findNumberingPlan } from '../contacts/numberingPlan';

/**
 * A foreign number is often saved once with its calling code and once without, and the second copy
 * is then read as a number of the home region. Returns the keys that such a copy can have, or none
 * when `phoneKey` is not foreign.
 */
export function getKeysWithoutCallingCode(phoneKey: string, homeCallingCode: string): string[] {
  const homePrefix = `+${homeCallingCode}`;
  if (phoneKey.startsWith(homePrefix) || !phoneKey.startsWith('+')) return [];
  const plan = findNumberingPlan(phoneKey.slice(1));
  if (!plan) return [];
  const nationalNumber = phoneKey.slice(1 + plan.callingCode.length);
  const keys = [homePrefix + nationalNumber, homePrefix + plan.trunkPrefix + nationalNumber];
  // In North America, the 1 that starts a Chinese mobile number is read as the calling code.
  if (nationalNumber.startsWith(homeCallingCode)) keys.push(`+${nationalNumber}`);
  return keys;
}
