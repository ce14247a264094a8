import { getDisplayName } from '../names/displayName';
import { hasEastAsianScript } from '../names/scripts';
import type { ContactSummary, PostalAddress } from './contact';

const WEB_SCHEME = /^https?:\/\//i;

/** The display name between its prefix and suffix. */
export function formatFullName(contact: ContactSummary): string {
  return joinParts([contact.namePrefix, getDisplayName(contact), contact.nameSuffix], ' ');
}

/** The phonetic fields, in the order of the display name. */
export function formatSpelling(contact: ContactSummary): string {
  const { phoneticFamily, phoneticGiven } = contact;
  const isFamilyFirst = hasEastAsianScript(contact.familyName + contact.givenName);
  return joinParts(
    isFamilyFirst ? [phoneticFamily, phoneticGiven] : [phoneticGiven, phoneticFamily],
    ' ',
  );
}

/** An East Asian address runs from the country to the street, and any other the opposite way. */
export function formatAddress({
  street,
  city,
  region,
  postalCode,
  country,
}: PostalAddress): string {
  if (hasEastAsianScript(street + city + region)) {
    const area = joinParts([country, region, city === region ? '' : city], ' ');
    return joinParts([area, street, postalCode], '\n');
  }
  const locality = joinParts([city, joinParts([region, postalCode], ' ')], ', ');
  return joinParts([street, locality, country], '\n');
}

/** The result is always a web URL, so an imported contact cannot launch another kind of link. */
export function toWebsiteUrl(text: string): string {
  const url = text.trim();
  return WEB_SCHEME.test(url) ? url : `https://${url}`;
}

function joinParts(parts: readonly string[], separator: string): string {
  return parts
    .map((part) => part.trim())
    .filter(Boolean)
    .join(separator);
}
