import { createContext, useContext } from 'react';
import { useStore, type ExtractState, type StoreApi } from 'zustand';

import type { Services } from '../services/platform/services';
import type { Stores } from './createStores';

export const StoresContext = createContext<Stores | null>(null);

export const ServicesContext = createContext<Services | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

/** Subscribes to a part of one store: `useAppStore('settings', (state) => state.theme)`. */
export function useAppStore<Name extends keyof Stores, Selection>(
  storeName: Name,
  selector: (state: ExtractState<Stores[Name]>) => Selection,
): Selection {
  const store = useStores()[storeName] as StoreApi<unknown> as StoreApi<ExtractState<Stores[Name]>>;
  return useStore<typeof store, Selection>(store, selector);
}
