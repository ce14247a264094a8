import type { StoreDependencies } from '../storeDependencies';

export interface TransferStores {}

export function createTransferStores(dependencies: StoreDependencies): TransferStores {
  return {};
}
