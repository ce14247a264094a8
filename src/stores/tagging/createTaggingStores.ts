import type { StoreDependencies } from '../storeDependencies';
import { createOperationsStore, type OperationsStore } from './operationsStore';
import { createRuleSetsStore, type RuleSetsStore } from './ruleSetsStore';
import { createTaggingStore, type TaggingStore } from './taggingStore';

export interface TaggingStores {
  tagging: TaggingStore;
  operations: OperationsStore;
  ruleSets: RuleSetsStore;
}

export function createTaggingStores(dependencies: StoreDependencies): TaggingStores {
  return {
    tagging: createTaggingStore(dependencies),
    operations: createOperationsStore(dependencies),
    ruleSets: createRuleSetsStore(dependencies),
  };
}
