import { layOutName, type NameFields } from './displayName';
import type { NameToken } from './nameToken';
import { hasEastAsianScript } from './scripts';
import { splitTokens } from './splitTokens';

function getFirstCharacter(displayName: string, token: NameToken): string {
  const [character = ''] = displayName.slice(token.start, token.end).normalize('NFKC');
  // Upper-casing can expand a character, as it does ß.
  const [initial = ''] = character.toUpperCase();
  return initial;
}

/**
 * The last character of a Chinese name, the first of a Chinese company, else the initials of the
 * first and last words. Returns '' when the name has no letters.
 */
export function getAvatarInitials(contact: NameFields): string {
  const { displayName, segments } = layOutName(contact);
  const tokens = segments.flatMap(({ text, part, start }) => splitTokens(text, part, start));
  const first = tokens[0];
  const last = tokens[tokens.length - 1];
  if (!first || !last) return '';

  if (hasEastAsianScript(displayName)) {
    const lastHan = tokens.filter((token) => token.isHan && token.part !== 'company').pop();
    return getFirstCharacter(displayName, lastHan ?? first);
  }
  const initial = getFirstCharacter(displayName, first);
  return first === last ? initial : initial + getFirstCharacter(displayName, last);
}
