import type { ContactSummary } from '../contacts/contact';
import { toKeypadDigits } from '../names/keypad';
import { tokenizeName, type NameToken, type TokenizedName } from '../names/tokenizeName';
import type { RuleComponent } from './ruleSet';

const MIN_PARTIAL_WORD_LENGTH = 2;
const REPEATED_INITIAL_DIGIT_COUNT = 4;

/** The tags of `contact` in the order of `components`, without repeats that differ only in case. */
export function generateTags(
  contact: ContactSummary,
  components: readonly RuleComponent[],
  customTags: readonly string[] = [],
): string[] {
  return generateNameTags(tokenizeName(contact), components, customTags);
}

/** `generateTags` for a name that is already tokenized. */
export function generateNameTags(
  name: TokenizedName,
  components: readonly RuleComponent[],
  customTags: readonly string[] = [],
): string[] {
  const tags = components.flatMap((component) =>
    component === 'custom' ? customTags : generateComponentTags(name.tokens, component),
  );
  const lowerCaseTags = tags.map((tag) => tag.toLowerCase());
  return tags.filter((tag, index) => lowerCaseTags.indexOf(tag.toLowerCase()) === index);
}

/** The tags of one component. Empty when the name has nothing for it. */
export function generateComponentTags(
  tokens: readonly NameToken[],
  component: Exclude<RuleComponent, 'custom'>,
): string[] {
  switch (component) {
    case 'initials':
      return toTagList(joinInitials(tokens).toUpperCase());
    case 'digits':
      return toTagList(generateDigitTag(tokens));
    case 'fullSpelling':
      return toTagList(joinSpellings(tokens));
    case 'givenSpelling':
      return toTagList(joinSpellings(tokens.filter((token) => token.part === 'given')));
    case 'partialWord':
      return tokens
        .map((token) => token.spelling)
        .filter((spelling) => spelling.length >= MIN_PARTIAL_WORD_LENGTH);
  }
}

/** Changes whenever the name or its reading does, which makes the contact pending again. */
export function getNameKey(name: TokenizedName): string {
  return `${name.displayName}\n${name.tokens.map((token) => token.spelling).join(' ')}`;
}

/** A doubled digit such as `99` occurs in too many phone numbers, so the spelling replaces it. */
function generateDigitTag(tokens: readonly NameToken[]): string {
  const initials = joinInitials(tokens);
  const hasRepeatedInitial = initials.length === 2 && initials[0] === initials[1];
  return toKeypadDigits(
    hasRepeatedInitial ? joinSpellings(tokens).slice(0, REPEATED_INITIAL_DIGIT_COUNT) : initials,
  );
}

function joinInitials(tokens: readonly NameToken[]): string {
  return tokens.map((token) => token.spelling.charAt(0)).join('');
}

function joinSpellings(tokens: readonly NameToken[]): string {
  return tokens.map((token) => token.spelling).join('');
}

function toTagList(tag: string): string[] {
  return tag === '' ? [] : [tag];
}
