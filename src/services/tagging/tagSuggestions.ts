import type { TokenizedName } from '../names/tokenizeName';
import { generateComponentTags } from './generateTags';
import { RULE_COMPONENTS, type RuleComponent } from './ruleSet';

export interface TagSuggestion {
  tag: string;
  component: RuleComponent;
}

/** Every tag that `components` generate for `name`, each under the first component that does. */
export function listTagSuggestions(
  name: TokenizedName,
  components: readonly RuleComponent[] = RULE_COMPONENTS,
): TagSuggestion[] {
  const suggestions = components.flatMap((component) =>
    component === 'custom'
      ? []
      : generateComponentTags(name.tokens, component).map((tag) => ({ tag, component })),
  );
  return suggestions.filter(
    ({ tag }, index) => suggestions.findIndex((other) => other.tag === tag) === index,
  );
}
