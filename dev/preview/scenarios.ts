import type { Database } from '../../src/services/database/database';
import { insertGroup, insertGroupMembers } from '../../src/services/database/groupRepository';
import { migrateDatabase } from '../../src/services/database/migrateDatabase';
import type { ContactsPermission } from '../../src/services/platform/addressBook';
import { createDemoContacts } from '../contacts/demoContacts';
import { InMemoryAddressBook } from '../standIns/InMemoryAddressBook';
import { drawDemoPhoto } from './drawDemoPhoto';

export const SCENARIOS = {
  default: { contactCount: 300, permission: 'granted' },
  'first-launch': { contactCount: 300, permission: 'undetermined' },
  denied: { contactCount: 300, permission: 'denied' },
  limited: { contactCount: 300, permission: 'limited' },
  empty: { contactCount: 0, permission: 'granted' },
  large: { contactCount: 5000, permission: 'granted' },
  'database-error': { contactCount: 300, permission: 'granted' },
} as const satisfies Record<string, { contactCount: number; permission: ContactsPermission }>;

export type ScenarioName = keyof typeof SCENARIOS;

/** How many contacts limited access shows. */
const SHARED_CONTACT_COUNT = 12;

const PHOTO_HUES = { chloe: 18, yuki: 205, zengPing: 150 };

const DEMO_GROUPS = {
  Family: ['yuki', 'lena', 'zengPing'],
  Clients: ['zack', 'anna', 'wangTao', 'chloe'],
  Suppliers: ['ben', 'zhangShan'],
};

export async function createDemoAddressBook(name: ScenarioName): Promise<InMemoryAddressBook> {
  const { contactCount, permission } = SCENARIOS[name];
  const contacts = createDemoContacts(contactCount);
  const addressBook = new InMemoryAddressBook(contacts);
  addressBook.state.permission = permission;
  for (const { id } of contacts.slice(SHARED_CONTACT_COUNT)) addressBook.hiddenIds.add(id);
  for (const [contactId, hue] of Object.entries(PHOTO_HUES)) {
    if (!addressBook.state.contacts.has(contactId)) continue;
    addressBook.state.photos.set(contactId, await drawDemoPhoto(hue));
  }
  return addressBook;
}

export function insertDemoGroups(database: Database): void {
  migrateDatabase(database);
  for (const [name, memberIds] of Object.entries(DEMO_GROUPS)) {
    insertGroupMembers(database, insertGroup(database, name), memberIds);
  }
}
