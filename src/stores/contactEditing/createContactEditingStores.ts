import type { StoreDependencies } from '../storeDependencies';
import { createContactRecordsStore, type ContactRecordsStore } from './contactRecordsStore';
import { createRecycleBinStore, type RecycleBinStore } from './recycleBinStore';

export interface ContactEditingStores {
  contactRecords: ContactRecordsStore;
  recycleBin: RecycleBinStore;
}

export function createContactEditingStores(dependencies: StoreDependencies): ContactEditingStores {
  return {
    contactRecords: createContactRecordsStore(dependencies),
    recycleBin: createRecycleBinStore(dependencies),
  };
}
