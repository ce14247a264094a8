import { layOutName, type NameFields } from './displayName';
import type { NameToken, TokenizedName } from './nameToken';
import { applyPhoneticFields, type PhoneticFields } from './phoneticReadings';
import { splitTokens } from './splitTokens';
import { applySurname } from './surnames';
import { applyWordReadings } from './wordReadings';

export type { NameToken, TokenizedName };

/** Reads each run of adjacent Han characters within one field as words. */
function applyContextReadings(text: string, tokens: readonly NameToken[]): void {
  let runStart = 0;
  tokens.forEach((token, index) => {
    const next = tokens[index + 1];
    if (token.isHan && next?.isHan && next.start === token.end && next.part === token.part) return;
    if (index > runStart) applyWordReadings(text, tokens.slice(runStart, index + 1));
    runStart = index + 1;
  });
}

/** Tokenizes text that has no surname, such as a company or a nickname. */
export function tokenizeText(text: string): NameToken[] {
  const tokens = splitTokens(text, 'company', 0);
  applyContextReadings(text, tokens);
  return tokens;
}

/** The display name and its tokens, which search, tags, sorting and avatars all share. */
export function tokenizeName(contact: NameFields & PhoneticFields): TokenizedName {
  const { displayName, segments } = layOutName(contact);
  const tokens: NameToken[] = [];
  for (const { text, part, start } of segments) tokens.push(...splitTokens(text, part, start));
  if (!tokens.some((token) => token.isHan)) return { displayName, tokens };

  applyContextReadings(displayName, tokens);
  if (tokens[0]?.part !== 'company') applySurname(displayName, tokens);
  if (contact.phoneticFamily !== '' || contact.phoneticGiven !== '') {
    applyPhoneticFields(contact, displayName, tokens, segments.length === 1);
  }
  return { displayName, tokens };
}
