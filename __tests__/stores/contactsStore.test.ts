import { AddressBookError } from '../../src/services/platform/addressBook';
import { createStores } from '../../src/stores/createStores';
import { createPerson } from '../support/createPerson';
import { createTestEnvironment, launchStores } from '../support/createTestEnvironment';

const zack = createPerson('Zack Taylor', '415 555 0142', { id: 'zack' });
const anna = createPerson('Anna Berg', '312 555 0198', { id: 'anna' });

async function launchContactsStore() {
  const environment = await createTestEnvironment([zack, anna]);
  const stores = await launchStores(environment);
  return { ...environment, stores, getState: stores.contacts.getState };
}

function failNextRead(addressBook) {
  const error = new AddressBookError('readFailed', 'Simulated failure');
  jest.spyOn(addressBook, 'listContacts').mockRejectedValueOnce(error);
}

test('contacts are in name order', async () => {
  const { getState } = await launchContactsStore();

  expect(getState().contacts.map(({ id }) => id)).toEqual(['anna', 'zack']);
});

test('a reload without changes keeps the index', async () => {
  const { getState } = await launchContactsStore();
  const { index } = getState();

  await getState().reloadContacts();

  expect(getState().index).toBe(index);
});

test('one changed contact replaces one index entry', async () => {
  const { addressBook, getState } = await launchContactsStore();
  const previousEntries = getState().index.entries;

  await addressBook.patchContact('zack', { givenName: 'Zoe' });
  await getState().reloadContacts();

  const newEntries = getState().index.entries.filter((entry) => !previousEntries.includes(entry));
  expect(newEntries.map((entry) => entry.contact.givenName)).toEqual(['Zoe']);
});

test('a contact keeps its groups when the app changes both its name and its number', async () => {
  const { addressBook, stores, getState } = await launchContactsStore();
  const { createGroup, addMembers } = stores.groups.getState();
  addMembers(createGroup('Clients'), ['zack']);
  const original = await addressBook.readContact('zack');
  const saveContact = stores.contactRecords.getState().createSaver(original);

  await saveContact({ contact: { ...original, givenName: 'Zoe', phones: [] } });
  await getState().reloadContacts();

  expect(stores.groups.getState().groups[0].memberIds).toEqual(['zack']);
});

test('a failed first read is an error state', async () => {
  const { addressBook, database, services } = await createTestEnvironment([zack]);
  failNextRead(addressBook);
  const { contacts } = createStores(services, database);

  await contacts.getState().reloadContacts();

  expect(contacts.getState().status).toBe('error');
});

test('a failed later read keeps the loaded contacts', async () => {
  const { addressBook, getState } = await launchContactsStore();
  failNextRead(addressBook);

  await getState().reloadContacts();

  expect(getState()).toMatchObject({ status: 'ready', contacts: { length: 2 } });
});
