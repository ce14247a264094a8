import { InMemoryAddressBook } from '../../dev/standIns/InMemoryAddressBook';
import { reconcileRecycleBin } from '../../src/services/contacts/recycleBin';
import { relinkContacts } from '../../src/services/contacts/relinkContacts';
import {
  insertCallRecord,
  readCallRecords,
} from '../../src/services/database/callRecordRepository';
import {
  insertGroup,
  insertGroupMembers,
  readGroups,
} from '../../src/services/database/groupRepository';
import { readQuickDials, saveQuickDial } from '../../src/services/database/quickDialRepository';
import { createCompleteContact, omitAssignedValues, PHOTO_BYTES } from './createCompleteContact';
import { createPerson } from './createPerson';
import { createTestDatabase } from './createTestDatabase';

export const MERGE_SELECTION = { keptId: 'kept', otherIds: ['complete', 'sparse'] };

/**
 * Three entries of one person. `kept` has almost nothing and is in the group Family. `complete` has
 * every field, a photo, the group Clients, a quick dial and a call.
 */
export async function createMergeFixture({ onQuery = undefined } = {}) {
  const database = await createTestDatabase({ onQuery });
  const addressBook = new InMemoryAddressBook([
    createPerson('Zack', null, {
      id: 'kept',
      nickname: 'Skipper',
      emails: [{ label: 'home', address: 'ZACK@example.com' }],
    }),
    createCompleteContact({ id: 'complete' }),
    createPerson('Zack Taylor', '206-555-0117', { id: 'sparse', note: 'Owes me lunch' }),
  ]);
  await addressBook.setPhoto('complete', PHOTO_BYTES);
  insertGroupMembers(database, insertGroup(database, 'Family'), ['kept']);
  insertGroupMembers(database, insertGroup(database, 'Clients'), ['complete']);
  const link = { contactId: 'complete', number: '(415) 555-0142' };
  saveQuickDial(database, { ...link, slot: 2 });
  insertCallRecord(database, { ...link, displayName: 'Zack', startedAt: 1, note: null });

  const dependencies = { database, addressBook, defaultRegion: 'US' };
  async function relaunchApp() {
    relinkContacts(database, await addressBook.listContacts());
    await reconcileRecycleBin(dependencies);
  }
  await relaunchApp();
  return { ...dependencies, relaunchApp };
}

/** Every contact with its photo, groups, quick dials and calls, independent of ids and order. */
export async function readPeople({ database, addressBook }) {
  const people = [];
  for (const { id } of await addressBook.listContacts()) {
    const isLinked = (row) => row.contactId === id;
    people.push({
      ...omitAssignedValues(await addressBook.readContact(id)),
      photo: await addressBook.readPhoto(id),
      groupNames: readGroups(database)
        .filter((group) => group.memberIds.includes(id))
        .map((group) => group.name),
      quickDialCount: readQuickDials(database).filter(isLinked).length,
      callCount: readCallRecords(database).filter(isLinked).length,
    });
  }
  return people.sort((left, right) => JSON.stringify(left).localeCompare(JSON.stringify(right)));
}
