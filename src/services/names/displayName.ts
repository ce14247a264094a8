import type { ContactSummary } from '../contacts/contact';
import type { NamePart } from './nameToken';
import { hasEastAsianScript } from './scripts';

export type NameFields = Pick<
  ContactSummary,
  'givenName' | 'middleName' | 'familyName' | 'company'
>;

/** A field's text and its offset in the display name. */
export interface NameSegment {
  part: NamePart;
  text: string;
  start: number;
}

export interface NameLayout {
  displayName: string;
  segments: NameSegment[];
}

function appendSegment(layout: NameLayout, part: NamePart, text: string, isSpaced: boolean): void {
  if (text === '') return;
  if (isSpaced && layout.displayName !== '') layout.displayName += ' ';
  layout.segments.push({ part, text, start: layout.displayName.length });
  layout.displayName += text;
}

/** Orders and joins the name fields. A contact with no personal name uses its company. */
export function layOutName(contact: NameFields): NameLayout {
  const given = contact.givenName.trim();
  const middle = contact.middleName.trim();
  const family = contact.familyName.trim();
  const layout: NameLayout = { displayName: '', segments: [] };
  const isGivenEastAsian = hasEastAsianScript(given);
  const isFamilyEastAsian = hasEastAsianScript(family);

  if (isGivenEastAsian || isFamilyEastAsian) {
    // Android stores the second character of a three-character name as the middle name.
    const isMiddleEastAsian = middle !== '' && family !== '' && hasEastAsianScript(middle);
    appendSegment(layout, 'family', family, false);
    if (isMiddleEastAsian) appendSegment(layout, 'middle', middle, !isFamilyEastAsian);
    const isJoined = isGivenEastAsian && (isFamilyEastAsian || isMiddleEastAsian);
    appendSegment(layout, 'given', given, !isJoined);
    if (!isMiddleEastAsian) appendSegment(layout, 'middle', middle, !hasEastAsianScript(middle));
  } else {
    appendSegment(layout, 'given', given, true);
    appendSegment(layout, 'middle', middle, true);
    appendSegment(layout, 'family', family, true);
  }
  if (layout.displayName === '') appendSegment(layout, 'company', contact.company.trim(), false);
  return layout;
}

/** The personal name, else the company, else ''. */
export function getDisplayName(contact: NameFields): string {
  return layOutName(contact).displayName;
}

/** What a row shows: the display name, else the first number, else the first email, else ''. */
export function getContactTitle(
  contact: NameFields & Pick<ContactSummary, 'phones' | 'emails'>,
): string {
  return getDisplayName(contact) || contact.phones[0]?.number || contact.emails[0]?.address || '';
}
