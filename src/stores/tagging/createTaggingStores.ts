import type { StoreDependencies } from '../storeDependencies';

export interface TaggingStores {}

export function createTaggingStores(dependencies: StoreDependencies): TaggingStores {
  return {};
}
