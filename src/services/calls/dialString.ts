import { AsYouType, isSupportedCountry, parseDigits } from 'libphonenumber-js';

import { toKeypadDigits } from '../names/keypad';

/** A dial string holds digits, `+`, `*`, `#`, `,` (pause) and `;` (wait), and nothing else. */
const DIAL_STRING = /^[\d+*#,;]*$/;
const NON_DIAL_CHARACTERS = /[^\d+*#,;]/g;

const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** The `(0)` of `+44 (0)20 7946 0000` is dialled only in place of the country code. */
const OPTIONAL_TRUNK_PREFIX = /(\+\d{1,3}) ?\(0\)/;
/** The slash of `030/1234567` follows an area code. Any other slash separates two numbers. */
const AREA_CODE_SLASH = /\b(0\d{1,4}) ?\/ ?/;
const EXTENSION_MARKER =
  /(\d)[ ,;(-]{0,3}(?:ext(?:ension|n)?|x|p|转|轉|分机号?|分機號?)[ .:=]{0,3}(?=\d)/gi;
/** Letters are digits only after a toll-free code, so `555-0100 FAX` keeps its label out. */
const VANITY_NUMBER =
  /(^|\D)((?:1[ .-]?)?\(?8(?:00|33|44|55|66|77|88)\)?[ .-]?)((?:\d{1,3}[ .-]?)?[a-z](?:[ .-]?[a-z\d]){3,})/i;
/** With any other area code, only a form such as `212-555-HELP` is unambiguous. */
const LOCAL_VANITY_NUMBER = /(^|\D)(\(?[2-9]\d\d\)?[ .-]?)([2-9]\d\d-[A-Z]{4})\b/;
const VANITY_SUBSCRIBER_LENGTH = 7;
/** Older phones store a pause as `p` and a wait as `w`. */
const PAUSE_LETTERS = /(\d)([pw]+)(?=\d)/gi;
/** No single number has two unspaced runs of ten digits. */
const SPACE_BETWEEN_NUMBERS = /((?:\d[.-]?){10}) +(?=\+?(?:\d[.-]?){10})/g;
const NUMBER_IN_TEXT = /\+?[ (]{0,2}[*#]*\d(?:(?:[ ().,;-]{0,4}|[,;]+)(?:[\d#]|\*\+?))*/g;

const DATE_OR_TIME = /\b(?:20\d\d-[01]\d-[0-3]\d(?![\d-])|\d\d?[:：]\d\d\b|\d\d? ?[ap]m\b)/gi;
/** In prose, a comma before a long number is punctuation, unless a `#` marks an access code. */
const LIST_SEPARATOR = /(?:[，；]|[,;] ) *(?=[+(]*(?:\d[ ().-]{0,2}){7})(?![\d ]*#)/g;

/** Shorter numbers are emergency, carrier or service numbers. */
const MIN_SUBSCRIBER_NUMBER_LENGTH = 7;
/** Shorter input is usually a name search, where brackets and dashes are noise. */
const MIN_FORMATTED_LENGTH = 5;

/**
 * Extracts a dial string from a stored phone number or from pasted text. Of several numbers, the
 * first that is not short is returned. Returns '' when `text` holds no number.
 */
export function toDialString(text: string): string {
  if (DIAL_STRING.test(text)) return text;
  const normalizedText = text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(DASHES, '-')
    .replace(ARABIC_DIGITS, parseDigits)
    .replace(/%23/g, '#')
    .replace(/%2B/gi, '+')
    .replace(/%20/g, ' ')
    .replace(OPTIONAL_TRUNK_PREFIX, '$1')
    .replace(AREA_CODE_SLASH, '$1')
    .replace(VANITY_NUMBER, convertVanityNumber)
    .replace(LOCAL_VANITY_NUMBER, convertVanityNumber)
    .replace(PAUSE_LETTERS, convertPauseLetters)
    .replace(EXTENSION_MARKER, '$1,')
    .replace(SPACE_BETWEEN_NUMBERS, '$1\n');
  const numbers = (normalizedText.match(NUMBER_IN_TEXT) ?? []).map((number) =>
    number.replace(NON_DIAL_CHARACTERS, ''),
  );
  return numbers.find((number) => !isShortNumber(number)) ?? numbers[0] ?? '';
}

/** `toDialString` for prose, where a date, a time or a second number can adjoin the number. */
export function extractPastedNumber(text: string): string {
  return toDialString(text.replace(DATE_OR_TIME, '\n').replace(LIST_SEPARATOR, '\n'));
}

function convertPauseLetters(_match: string, digit: string, letters: string): string {
  return digit + letters.replace(/p/gi, ',').replace(/w/gi, ';');
}

function convertVanityNumber(match: string, before: string, code: string, word: string): string {
  const digits = toKeypadDigits(word);
  if (digits.length < VANITY_SUBSCRIBER_LENGTH) return match;
  return `${before}${code}${digits.slice(0, VANITY_SUBSCRIBER_LENGTH)}`;
}

/** Returns the part of `dialString` before its first pause or wait. */
export function getNetworkNumber(dialString: string): string {
  return dialString.replace(/[,;].*/, '');
}

export function isShortNumber(dialString: string): boolean {
  return getNetworkNumber(dialString).replace(/\D/g, '').length < MIN_SUBSCRIBER_NUMBER_LENGTH;
}

export function hasServiceCharacters(dialString: string): boolean {
  return /[*#]/.test(dialString);
}

/** Formats a possibly incomplete `dialString`. No character is added to or dropped from it. */
export function formatDialString(dialString: string, defaultRegion: string): string {
  const networkNumber = getNetworkNumber(dialString);
  if (networkNumber.length < MIN_FORMATTED_LENGTH) return dialString;
  const formatter = new AsYouType(isSupportedCountry(defaultRegion) ? defaultRegion : undefined);
  const formattedNumber = formatter.input(networkNumber);
  const isLossless = formattedNumber.replace(NON_DIAL_CHARACTERS, '') === networkNumber;
  return isLossless ? formattedNumber + dialString.slice(networkNumber.length) : dialString;
}
