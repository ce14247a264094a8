import type { StoreDependencies } from '../storeDependencies';

export interface DuplicatesStores {}

export function createDuplicatesStores(dependencies: StoreDependencies): DuplicatesStores {
  return {};
}
