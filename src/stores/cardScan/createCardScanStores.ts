import type { StoreDependencies } from '../storeDependencies';
import { createCardScanStore, type CardScanStore } from './cardScanStore';

export interface CardScanStores {
  cardScan: CardScanStore;
}

export function createCardScanStores(dependencies: StoreDependencies): CardScanStores {
  return { cardScan: createCardScanStore(dependencies) };
}
