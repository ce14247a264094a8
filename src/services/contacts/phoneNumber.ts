import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

import { toKeypadDigits } from '../names/keypad';
import { findNumberingPlan, getNumberingPlan, type NumberingPlan } from './numberingPlan';

export interface SplitNumber {
  /** The digits, * and # as written, without the extension. */
  digits: string;
  /** What follows a pause, a wait or an extension marker. */
  extension: string;
  /** Null for a service code, or when neither the number nor the default region gives a plan. */
  plan: NumberingPlan | null;
  /** `digits` without the exit prefix, calling code and trunk prefix. */
  nationalNumber: string;
  isInternational: boolean;
}

const DIGIT = /[\d０-９]/;
const PLAIN_NUMBER = /^\+?[\d ()-]*$/;
const CHINA_MOBILE_NUMBER = /^(\+86)?[ -]?(1[3-9]\d)[ -]?(\d{4})[ -]?(\d{4})$/;
const NORTH_AMERICAN_NUMBER = /^(\+1)?[ (-]*([2-9]\d\d)[ )-]*([2-9]\d\d)[ -]?(\d{4})$/;
/** Letters after too few digits for a number, as in 1-800-FLOWERS, are dialled as keys. */
const VANITY_NUMBER = /^\+?\d(?:[ ().-]*\d){2,6}[ ).-]*[A-Z][A-Z\d-]{3,}$/;
/** Its mobile numbers differ in the middle: 011 15 2345 6789 is +54 9 11 2345 6789. */
const ARGENTINA_CALLING_CODE = '54';
const EXTENSION_MARKER = /[,;]|ext(?=\D*\d)|分机|分機|转|轉|[xpw](?=[\s.]*\d)/i;
/** No national number is this long and also starts with its own calling code. */
const MIN_UNMARKED_INTERNATIONAL_LENGTH = 12;

/** False for a blank number and for text such as "n/a". */
export function hasDigit(number: string): boolean {
  return DIGIT.test(number);
}

function removeTrunkPrefix(digits: string, plan: NumberingPlan): string {
  if (!digits.startsWith(plan.trunkPrefix)) return digits;
  const nationalNumber = digits.slice(plan.trunkPrefix.length);
  return plan.nationalLengths.includes(nationalNumber.length) ? nationalNumber : digits;
}

/** The digits from the calling code on, when `digits` is an international number without a +. */
function findInternationalDigits(digits: string, homePlan: NumberingPlan): string | null {
  const exitPrefix = homePlan.exitPrefix.exec(digits)?.[0];
  if (exitPrefix) return digits.slice(exitPrefix.length);
  const { callingCode, nationalLengths } = homePlan;
  const hasCallingCode =
    digits.startsWith(callingCode) &&
    nationalLengths.includes(digits.length - callingCode.length) &&
    (digits.length >= MIN_UNMARKED_INTERNATIONAL_LENGTH ||
      !nationalLengths.includes(digits.length));
  return hasCallingCode ? digits : null;
}

function removeFormatting(text: string): string {
  // On Hermes this loop is three times as fast as a regular expression replacement.
  let digits = '';
  for (let index = 0; index < text.length; index++) {
    const character = text[index] as string;
    const isDigit = character >= '0' && character <= '9';
    if (isDigit || character === '*' || character === '#') digits += character;
  }
  return digits;
}

/**
 * Splits a number by its region's dialling rules. A full libphonenumber-js parse is too slow on
 * Hermes to run on every number of an address book.
 */
export function splitPhoneNumber(number: string, defaultRegion: string): SplitNumber {
  let mainPart = number;
  let extension = '';
  let hasPlus = number.startsWith('+');
  let isServiceCode = false;
  if (!PLAIN_NUMBER.test(number)) {
    const text = number.normalize('NFKC');
    const extensionIndex = text.search(EXTENSION_MARKER);
    mainPart = extensionIndex === -1 ? text : text.slice(0, extensionIndex);
    extension = removeFormatting(text.slice(mainPart.length));
    hasPlus = /^\D*\+/.test(mainPart);
    isServiceCode = /[*#]/.test(mainPart);
    if (VANITY_NUMBER.test(mainPart)) mainPart = toKeypadDigits(mainPart);
  }
  const digits = removeFormatting(mainPart);

  const homePlan = isServiceCode ? null : getNumberingPlan(defaultRegion);
  const internationalDigits = hasPlus
    ? digits
    : homePlan && findInternationalDigits(digits, homePlan);
  const isInternational = internationalDigits !== null;
  const plan = isInternational ? findNumberingPlan(internationalDigits) : homePlan;
  const nationalDigits = internationalDigits?.slice(plan?.callingCode.length) ?? digits;
  const nationalNumber = plan ? removeTrunkPrefix(nationalDigits, plan) : nationalDigits;
  return { digits, extension, plan, nationalNumber, isInternational };
}

/**
 * A key that is equal for two numbers exactly when they are the same whole number, extension
 * included, whatever the formatting. Returns '' when `number` has no digits.
 */
export function getPhoneKey(number: string, defaultRegion: string): string {
  if (!hasDigit(number)) return '';
  const { plan, nationalNumber, extension } = splitPhoneNumber(number, defaultRegion);
  let key = plan ? `+${plan.callingCode}${nationalNumber}` : nationalNumber;
  if (plan?.callingCode === ARGENTINA_CALLING_CODE) {
    key = parsePhoneNumberFromString(key)?.number ?? key;
  }
  return extension === '' ? key : `${key};${extension}`;
}

/**
 * Formats the two commonest kinds of number as libphonenumber-js does. On Hermes the library takes
 * longer for one list of candidates than the whole search. Returns null for any other number.
 */
function formatCommonNumber(text: string, defaultRegion: string): string | null {
  const homeCallingCode = getNumberingPlan(defaultRegion)?.callingCode;
  const china = CHINA_MOBILE_NUMBER.exec(text);
  if (china && (china[1] || homeCallingCode === '86')) {
    return `${china[1] ? '+86 ' : ''}${china[2]} ${china[3]} ${china[4]}`;
  }
  const america = NORTH_AMERICAN_NUMBER.exec(text);
  if (america?.[1]) return `+1 ${america[2]} ${america[3]} ${america[4]}`;
  return america && homeCallingCode === '1' ? `(${america[2]}) ${america[3]}-${america[4]}` : null;
}

/**
 * Groups the digits of a valid number. The result always dials the same as `number`: anything that
 * formatting would change, beyond spaces and punctuation, is returned as written.
 */
export function formatPhoneNumber(number: string, defaultRegion: string): string {
  const text = number.trim();
  const commonFormat = formatCommonNumber(text, defaultRegion);
  if (commonFormat !== null) return commonFormat;
  if (!PLAIN_NUMBER.test(text)) return text;
  const region = isSupportedCountry(defaultRegion) ? defaultRegion : undefined;
  const parsed = parsePhoneNumberFromString(text, region);
  if (!parsed?.isValid()) return text;
  const formatted = text.startsWith('+') ? parsed.formatInternational() : parsed.formatNational();
  return removeFormatting(formatted) === removeFormatting(text) ? formatted : text;
}
