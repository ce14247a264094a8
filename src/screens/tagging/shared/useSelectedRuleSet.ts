import { findSelectedRuleSet, type RuleSet } from '../../../services/tagging/ruleSet';
import { useAppStore } from '../../../stores/StoresContext';
import { useRunAction } from '../../shared/useRunAction';

interface SelectedRuleSet {
  /** Null in Custom mode while the user has no rule set. */
  ruleSet: RuleSet | null;
  selectRuleSet(id: RuleSet['id'] | 'custom'): void;
}

/** The rule set of Batch Write, which persists as a setting. */
export function useSelectedRuleSet(): SelectedRuleSet {
  const runAction = useRunAction();
  const selectedId = useAppStore('settings', (state) => state.selectedRuleSetId);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  const userRuleSets = useAppStore('ruleSets', (state) => state.userRuleSets);
  return {
    ruleSet: findSelectedRuleSet(selectedId, userRuleSets),
    selectRuleSet: (id) => runAction(() => updateSettings({ selectedRuleSetId: String(id) })),
  };
}
