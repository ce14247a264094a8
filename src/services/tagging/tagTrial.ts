import { toKeypadDigits } from '../names/keypad';
import { generateNameTags } from './generateTags';
import type { NamedContact } from './namedContact';
import { BUILT_IN_MODES, BUILT_IN_RULE_SETS, type RuleSet } from './ruleSet';
import { getTagStatus } from './tagProgress';
import type { TagState } from './tagState';

/** Dialers match a prefix, and more digits do not fit one line on a small screen. */
const MAX_TRIAL_DIGIT_COUNT = 10;

/**
 * The contacts that a dialer can list and a batch would tag. Untagged contacts with at least two
 * initials come first, because they give the clearest test.
 */
export function listTrialCandidates(
  contacts: readonly NamedContact[],
  states: ReadonlyMap<string, TagState>,
): NamedContact[] {
  const preferred: NamedContact[] = [];
  const others: NamedContact[] = [];
  for (const candidate of contacts) {
    const status = getTagStatus(candidate, states.get(candidate.contact.id));
    if (candidate.contact.phones.length === 0 || status === null || status === 'custom') continue;
    const isPreferred = status === 'pending' && candidate.name.tokens.length >= 2;
    (isPreferred ? preferred : others).push(candidate);
  }
  return [...preferred, ...others];
}

/** `firstRuleSet`, then the other built-in rule sets. */
export function listTrialRuleSets(firstRuleSet: RuleSet): RuleSet[] {
  const otherModes = BUILT_IN_MODES.filter((mode) => mode !== firstRuleSet.id);
  return [firstRuleSet, ...otherModes.map((mode) => BUILT_IN_RULE_SETS[mode])];
}

/** The keys of the longest tag: the fewest phone numbers and other names match it by chance. */
export function getTrialDigits({ name }: NamedContact, ruleSet: RuleSet): string {
  const [longestTag = ''] = generateNameTags(name, ruleSet.components).sort(
    (left, right) => right.length - left.length,
  );
  return toKeypadDigits(longestTag).slice(0, MAX_TRIAL_DIGIT_COUNT);
}
