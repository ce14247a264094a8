import type { Database } from '../services/database/database';
import type { Services } from '../services/platform/services';
import type { ContactsStore } from './contactsStore';
import type { JobsStore } from './jobsStore';
import type { SettingsStore } from './settingsStore';

/** What every feature store is created from. */
export interface StoreDependencies {
  services: Services;
  database: Database;
  settings: SettingsStore;
  contacts: ContactsStore;
  jobs: JobsStore;
}

/** Calls `listener` whenever rows that refer to contact ids may have changed. */
export function subscribeToRevision(contacts: ContactsStore, listener: () => void): void {
  contacts.subscribe((state, previousState) => {
    if (state.revision !== previousState.revision) listener();
  });
}
