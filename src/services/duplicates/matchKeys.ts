import type { ContactSummary } from '../contacts/contact';
import { getPhoneKey } from '../contacts/phoneNumber';
import { getDisplayName } from '../names/displayName';
import { toSimplified } from '../names/simplifiedForms';

const NON_ASCII_CHARACTER = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const WORD_SEPARATORS = /[\s.,·・-]+/;
const HAN_CHARACTER = /[\u3400-\u9fff]/;

/** Removes the differences of case, accents and character width. */
export function foldText(text: string): string {
  const unaccentedText = NON_ASCII_CHARACTER.test(text)
    ? text.normalize('NFKD').replace(COMBINING_MARKS, '').replace(/’/g, "'")
    : text;
  return unaccentedText.toLowerCase();
}

/** Equal for texts that differ only in case, accents, width, spacing or word separators. */
export function getTextKey(text: string): string {
  return foldText(text).split(WORD_SEPARATORS).join('');
}

/**
 * Equal for two spellings of one name, simplified and traditional included, and empty for a contact
 * with no name. Word order counts only in Chinese, because other names are often stored with the
 * given and family fields swapped.
 */
export function getNameMatchKey(contact: ContactSummary): string {
  const name = foldText(getDisplayName(contact));
  const words = name.split(WORD_SEPARATORS);
  const key = HAN_CHARACTER.test(name) ? toSimplified(words.join('')) : words.sort().join('');
  // The suffix tells John Smith Jr. from his father.
  return key && contact.nameSuffix ? key + getTextKey(contact.nameSuffix) : key;
}

/**
 * Tells apart the contacts that share a value. Colleagues saved under only their company, or with no
 * name, differ by their other numbers and addresses.
 */
export function getPersonKey(contact: ContactSummary, nameKey: string, region: string): string {
  if (contact.givenName || contact.familyName || contact.middleName) return nameKey;
  const phoneKeys = contact.phones.map(({ number }) => getPhoneKey(number, region));
  const emailKeys = contact.emails.map(({ address }) => getEmailKey(address));
  return [nameKey, ...phoneKeys.sort(), ...emailKeys.sort()].join('\n');
}

export function getEmailKey(address: string): string {
  return address.trim().toLowerCase();
}
