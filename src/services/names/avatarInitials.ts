import type { NameFields } from './displayName';
import type { NameToken } from './nameToken';
import { hasEastAsianScript } from './scripts';
import { tokenizeName } from './tokenizeName';

function getFirstCharacter(displayName: string, token: NameToken): string {
  const [character = ''] = displayName.slice(token.start, token.end).normalize('NFKC');
  // Upper-casing can expand a character, as it does ß.
  const [initial = ''] = character.toUpperCase();
  return initial;
}

/**
 * One character for an East Asian name (the surname's, if there is one), else the initials of the
 * first and last words. Returns '' when the name has no letters.
 */
export function getAvatarInitials(contact: NameFields): string {
  const { displayName, tokens } = tokenizeName({
    ...contact,
    phoneticGiven: '',
    phoneticFamily: '',
  });
  const first = tokens[0];
  const last = tokens[tokens.length - 1];
  if (!first || !last) return '';

  const surname = tokens.find((token) => token.isHan && token.part === 'family');
  const initial = getFirstCharacter(displayName, surname ?? first);
  if (first === last || hasEastAsianScript(displayName)) return initial;
  return initial + getFirstCharacter(displayName, last);
}
