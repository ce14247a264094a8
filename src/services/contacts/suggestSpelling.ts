import type { NameFields } from '../names/displayName';
import { tokenizeName, type NameToken } from '../names/tokenizeName';
import type { Contact } from './contact';

export type NameSpelling = Pick<Contact, 'phoneticFamily' | 'phoneticGiven'>;

/** Returns the generated pinyin of a Chinese personal name, or null for any other name. */
export function suggestSpelling(name: Omit<NameFields, 'company'>): NameSpelling | null {
  const { tokens } = tokenizeName({ ...name, company: '', phoneticFamily: '', phoneticGiven: '' });
  if (!tokens.some((token) => token.isHan)) return null;
  return {
    phoneticFamily: joinSpellings(tokens.filter((token) => token.part === 'family')),
    phoneticGiven: joinSpellings(tokens.filter((token) => token.part !== 'family')),
  };
}

function joinSpellings(tokens: readonly NameToken[]): string {
  return tokens
    .map(({ spelling }) => spelling.charAt(0).toUpperCase() + spelling.slice(1))
    .join(' ');
}
