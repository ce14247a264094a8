import type { StoreDependencies } from '../storeDependencies';
import { createCallsStore, type CallsStore } from './callsStore';
import { createDialerStore, type DialerStore } from './dialerStore';
import { createDirectoryGetter } from './createDirectoryGetter';
import { createQuickDialStore, type QuickDialStore } from './quickDialStore';

export interface CallsStores {
  calls: CallsStore;
  dialer: DialerStore;
  quickDial: QuickDialStore;
}

export function createCallsStores(dependencies: StoreDependencies): CallsStores {
  const getDirectory = createDirectoryGetter(dependencies.contacts);
  const calls = createCallsStore(dependencies, getDirectory);
  return {
    calls,
    dialer: createDialerStore(dependencies, calls),
    quickDial: createQuickDialStore(dependencies, getDirectory),
  };
}
