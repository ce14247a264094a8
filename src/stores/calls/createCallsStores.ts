import type { StoreDependencies } from '../storeDependencies';

export interface CallsStores {}

export function createCallsStores(dependencies: StoreDependencies): CallsStores {
  return {};
}
