import type { StoreDependencies } from '../storeDependencies';

export interface ContactEditingStores {}

export function createContactEditingStores(dependencies: StoreDependencies): ContactEditingStores {
  return {};
}
