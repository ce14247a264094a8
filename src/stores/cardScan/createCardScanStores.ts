import type { StoreDependencies } from '../storeDependencies';

export interface CardScanStores {}

export function createCardScanStores(dependencies: StoreDependencies): CardScanStores {
  return {};
}
