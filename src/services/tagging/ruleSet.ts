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

/**
 * Resolves the `selectedRuleSetId` setting. Any id that is not built in means Custom mode, which
 * falls back to the first of `userRuleSets`, and to null when there is none.
 */
export function findSelectedRuleSet(
  selectedId: string | null,
  userRuleSets: readonly UserRuleSet[],
): RuleSet | null {
  const mode = BUILT_IN_MODES.find((builtInMode) => builtInMode === (selectedId ?? 'letters'));
  if (mode) return BUILT_IN_RULE_SETS[mode];
  return userRuleSets.find(({ id }) => String(id) === selectedId) ?? userRuleSets[0] ?? null;
}
