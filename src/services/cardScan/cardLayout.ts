import { createContact } from '../contacts/contact';
import { tokenizeName } from '../names/tokenizeName';

export interface CardLine {
  /** Normalized, and without emails or websites. */
  text: string;
  /** The height as a fraction of the tallest line's. */
  relativeHeight: number;
}

/** The evidence from which the name and the company are chosen. */
export interface CardLayout {
  lines: CardLine[];
  /** The letters before the at sign of each email. */
  mailboxNames: string[];
  domainLabels: string[];
}

const MIN_DOMAIN_MATCH_LENGTH = 4;
const MIN_ACRONYM_LENGTH = 3;

/** Spells `text` in lower-case ASCII, with one item for each word or Chinese character. */
export function spellWords(text: string): string[] {
  return tokenizeName(createContact({ givenName: text })).tokens.map((token) => token.spelling);
}

export function getInitials(words: readonly string[]): string {
  return words.map((word) => word.charAt(0)).join('');
}

/** True when an email or website domain of the card spells `text`, its start or its initials. */
export function matchesDomain(text: string, { domainLabels }: CardLayout): boolean {
  const words = spellWords(text);
  const spelling = words.join('');
  const leadingSpellings = [words[0] ?? '', words.slice(0, 2).join('')].filter(
    (leadingSpelling) => leadingSpelling.length > MIN_DOMAIN_MATCH_LENGTH,
  );
  return domainLabels.some(
    (label) =>
      label === spelling ||
      (label.length >= MIN_DOMAIN_MATCH_LENGTH && spelling.includes(label)) ||
      (label.length >= MIN_ACRONYM_LENGTH && getInitials(words).startsWith(label)) ||
      leadingSpellings.some((leadingSpelling) => label.startsWith(leadingSpelling)),
  );
}
