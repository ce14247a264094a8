export const RULE_COMPONENTS = [
  'initials',
  'digits',
  'fullSpelling',
  'givenSpelling',
  'partialWord',
  'custom',
] as const;

export type RuleComponent = (typeof RULE_COMPONENTS)[number];

export const BUILT_IN_MODES = ['letters', 'digits', 'combo'] as const;

export type BuiltInMode = (typeof BUILT_IN_MODES)[number];

/** Its name comes from the translations. */
export interface BuiltInRuleSet {
  builtIn: true;
  id: BuiltInMode;
  components: RuleComponent[];
}

export interface UserRuleSet {
  builtIn: false;
  id: number;
  name: string;
  components: RuleComponent[];
}

export type RuleSetFields = Pick<UserRuleSet, 'name' | 'components'>;

/** `components` is in priority order: earlier tags are written first. */
export type RuleSet = BuiltInRuleSet | UserRuleSet;

export const BUILT_IN_RULE_SETS: Record<BuiltInMode, BuiltInRuleSet> = {
  letters: { builtIn: true, id: 'letters', components: ['initials'] },
  digits: { builtIn: true, id: 'digits', components: ['digits'] },
  combo: { builtIn: true, id: 'combo', components: ['initials', 'fullSpelling', 'givenSpelling'] },
};

/** Every component that a built-in rule set or one of `userRuleSets` uses. */
export function getUsedComponents(userRuleSets: readonly UserRuleSet[]): RuleComponent[] {
  const ruleSets = [...Object.values(BUILT_IN_RULE_SETS), ...userRuleSets];
  return [...new Set(ruleSets.flatMap((ruleSet) => ruleSet.components))];
}
