import type { Phone } from '../contacts/contact';
import { type SplitNumber, splitPhoneNumber } from '../contacts/phoneNumber';
import { TERM_START } from './searchTerms';

const CHINA_CALLING_CODE = '86';
const CHINA_MOBILE_NUMBER = /^1\d{10}$/;

/** The digits as written. A query matches anywhere in them, but not across the extension. */
export function getWrittenDigits({ digits, extension }: SplitNumber): string {
  return extension === '' ? digits : `${digits};${extension}`;
}

/**
 * The international and national forms of a number. A query matches only at their start, or else
 * every local number would match the digits of its calling code.
 */
export function getNumberForms(number: SplitNumber): string[] {
  const { plan, nationalNumber, isInternational } = number;
  if (!plan || nationalNumber === '') return isInternational ? [nationalNumber] : [];
  const internationalForm = plan.callingCode + nationalNumber;
  const isDialledWithoutTrunkPrefix =
    plan.callingCode === CHINA_CALLING_CODE && CHINA_MOBILE_NUMBER.test(nationalNumber);
  return isInternational && !isDialledWithoutTrunkPrefix
    ? [internationalForm, plan.trunkPrefix + nationalNumber]
    : [internationalForm];
}

export function getNumberTerms(
  phones: readonly Phone[],
  defaultRegion: string,
): { writtenDigits: string; forms: string } {
  let writtenDigits = '';
  let forms = '';
  for (const phone of phones) {
    const number = splitPhoneNumber(phone.number, defaultRegion);
    writtenDigits += `${getWrittenDigits(number)} `;
    for (const form of getNumberForms(number)) forms += TERM_START + form;
  }
  return { writtenDigits, forms };
}
