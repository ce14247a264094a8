import type { StoreDependencies } from '../storeDependencies';
import { createTransferStore, type TransferStore } from './transferStore';

export interface TransferStores {
  transfer: TransferStore;
}

export function createTransferStores(dependencies: StoreDependencies): TransferStores {
  return { transfer: createTransferStore(dependencies) };
}
