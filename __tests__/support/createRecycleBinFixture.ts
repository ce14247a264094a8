import { InMemoryAddressBook } from '../../dev/standIns/InMemoryAddressBook';
import { relinkContacts } from '../../src/services/contacts/relinkContacts';
import { insertGroup, insertGroupMembers } from '../../src/services/database/groupRepository';
import { createCompleteContact, PHOTO_BYTES } from './createCompleteContact';
import { createTestDatabase } from './createTestDatabase';

/** The contact `zack` has every field, a photo and a group. `otherContacts` follow it. */
export async function createRecycleBinFixture({ otherContacts = [], onQuery = undefined } = {}) {
  const database = await createTestDatabase({ onQuery });
  const addressBook = new InMemoryAddressBook([
    createCompleteContact({ id: 'zack' }),
    ...otherContacts,
  ]);
  await addressBook.setPhoto('zack', PHOTO_BYTES);
  const groupId = insertGroup(database, 'Clients');
  insertGroupMembers(database, groupId, ['zack']);
  const loadAddressBook = async () => relinkContacts(database, await addressBook.listContacts());
  await loadAddressBook();
  return { database, addressBook, groupId, loadAddressBook };
}
