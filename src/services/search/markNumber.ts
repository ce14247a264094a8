import type { Phone } from '../contacts/contact';
import { formatPhoneNumber, splitPhoneNumber } from '../contacts/phoneNumber';
import type { MarkedText, TextRange } from '../names/textRange';
import { getNumberForms, getWrittenDigits } from './numberTerms';

export interface NumberMatch {
  phone: Phone;
  number: MarkedText;
}

const DIAL_CHARACTERS = '0123456789*#０１２３４５６７８９＊＃';

/** Converts a range over the dial characters of `text` to a range over `text`. */
function toTextRanges(text: string, { start, end }: TextRange): TextRange[] {
  let rangeStart = 0;
  let count = 0;
  for (let index = 0; index < text.length && start < end; index++) {
    if (!DIAL_CHARACTERS.includes(text.charAt(index))) continue;
    if (count === start) rangeStart = text.charAt(index - 1) === '+' ? index - 1 : index;
    if (++count === end) return [{ start: rangeStart, end: index + 1 }];
  }
  return [];
}

/** The range of `query` over the dial characters of `phoneNumber`, or null with no match. */
function findDigitRange(phoneNumber: string, query: string, region: string): TextRange | null {
  const number = splitPhoneNumber(phoneNumber, region);
  const offset = getWrittenDigits(number).indexOf(query);
  if (offset !== -1) {
    const start = offset > number.digits.length ? offset - 1 : offset;
    return { start, end: start + query.length };
  }
  const form = getNumberForms(number).find((candidate) => candidate.startsWith(query));
  if (form === undefined) return null;
  // Every form ends with the national number; only that part is sure to be on screen.
  return {
    start: number.digits.length - number.nationalNumber.length,
    end: number.digits.length - (form.length - query.length),
  };
}

/** The first of `phones` that matches `query`, formatted, with the matching digits marked. */
export function markNumber(
  phones: readonly Phone[],
  query: string,
  defaultRegion: string,
): NumberMatch | null {
  for (const phone of phones) {
    const range = findDigitRange(phone.number, query, defaultRegion);
    if (!range) continue;
    const text = formatPhoneNumber(phone.number, defaultRegion);
    return { phone, number: { text, ranges: toTextRanges(text, range) } };
  }
  return null;
}
