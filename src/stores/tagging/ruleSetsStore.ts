import { createStore, type StoreApi } from 'zustand';

import {
  deleteRuleSet,
  insertRuleSet,
  readRuleSets,
  updateRuleSet,
  updateRuleSetOrder,
} from '../../services/database/ruleSetRepository';
import { moveItem } from '../../services/tagging/moveItem';
import type { RuleSetFields, UserRuleSet } from '../../services/tagging/ruleSet';
import type { StoreDependencies } from '../storeDependencies';

export interface RuleSetsState {
  userRuleSets: readonly UserRuleSet[];
  createRuleSet(fields: RuleSetFields): number;
  updateRuleSet(ruleSetId: number, fields: RuleSetFields): void;
  moveRuleSet(fromIndex: number, toIndex: number): void;
  deleteRuleSet(ruleSetId: number): void;
}

export type RuleSetsStore = StoreApi<RuleSetsState>;

export function createRuleSetsStore({ database }: StoreDependencies): RuleSetsStore {
  return createStore<RuleSetsState>((set, get) => {
    function reloadRuleSets(): void {
      set({ userRuleSets: readRuleSets(database) });
    }

    return {
      userRuleSets: readRuleSets(database),

      createRuleSet(fields) {
        const ruleSetId = insertRuleSet(database, fields);
        reloadRuleSets();
        return ruleSetId;
      },
      updateRuleSet(ruleSetId, fields) {
        updateRuleSet(database, ruleSetId, fields);
        reloadRuleSets();
      },
      moveRuleSet(fromIndex, toIndex) {
        const ruleSetIds = get().userRuleSets.map((ruleSet) => ruleSet.id);
        updateRuleSetOrder(database, moveItem(ruleSetIds, fromIndex, toIndex));
        reloadRuleSets();
      },
      deleteRuleSet(ruleSetId) {
        deleteRuleSet(database, ruleSetId);
        reloadRuleSets();
      },
    };
  });
}
