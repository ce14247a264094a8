import type { StoreDependencies } from '../storeDependencies';
import { createDuplicatesStore, type DuplicatesStore } from './duplicatesStore';
import { createMergesStore, type MergesStore } from './mergesStore';

export interface DuplicatesStores {
  duplicates: DuplicatesStore;
  merges: MergesStore;
}

export function createDuplicatesStores(dependencies: StoreDependencies): DuplicatesStores {
  const duplicates = createDuplicatesStore(dependencies);
  return { duplicates, merges: createMergesStore(dependencies, duplicates) };
}
