import type { Database } from '../services/database/database';
import type { Services } from '../services/platform/services';
import { createCallsStores, type CallsStores } from './calls/createCallsStores';
import { createCardScanStores, type CardScanStores } from './cardScan/createCardScanStores';
import {
  createContactEditingStores,
  type ContactEditingStores,
} from './contactEditing/createContactEditingStores';
import { createContactsStore, type ContactsStore } from './contactsStore';
import { createDuplicatesStores, type DuplicatesStores } from './duplicates/createDuplicatesStores';
import { createGroupsStore, type GroupsStore } from './groupsStore';
import { createJobsStore, type JobsStore } from './jobsStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createTaggingStores, type TaggingStores } from './tagging/createTaggingStores';
import { createThumbnailsStore, type ThumbnailsStore } from './thumbnailsStore';
import { createTransferStores, type TransferStores } from './transfer/createTransferStores';

export interface Stores
  extends
    CallsStores,
    CardScanStores,
    ContactEditingStores,
    DuplicatesStores,
    TaggingStores,
    TransferStores {
  settings: SettingsStore;
  contacts: ContactsStore;
  jobs: JobsStore;
  groups: GroupsStore;
  thumbnails: ThumbnailsStore;
}

export function createStores(services: Services, database: Database): Stores {
  const settings = createSettingsStore(services, database);
  const contacts = createContactsStore(services, database);
  const jobs = createJobsStore(services, database, contacts);
  const dependencies = { services, database, settings, contacts, jobs };

  return {
    settings,
    contacts,
    jobs,
    groups: createGroupsStore(dependencies),
    thumbnails: createThumbnailsStore(dependencies),
    ...createCallsStores(dependencies),
    ...createCardScanStores(dependencies),
    ...createContactEditingStores(dependencies),
    ...createDuplicatesStores(dependencies),
    ...createTaggingStores(dependencies),
    ...createTransferStores(dependencies),
  };
}
