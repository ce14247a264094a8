import { watchAddressBook } from '../../src/stores/watchAddressBook';
import { createPerson } from '../support/createPerson';
import { createTestEnvironment, launchStores } from '../support/createTestEnvironment';

let addressBook;
let stores;
let stopWatching;

beforeEach(async () => {
  const environment = await createTestEnvironment();
  addressBook = environment.addressBook;
  stores = await launchStores(environment);
  stopWatching = watchAddressBook(environment.services, stores);
  await stores.contacts.getState().waitUntilIdle();
  jest.useFakeTimers();
  jest.spyOn(addressBook, 'listContacts');
});

afterEach(() => {
  stopWatching();
  jest.useRealTimers();
});

test('an outside change appears without a restart', async () => {
  await addressBook.addContact(createPerson('Anna Berg'));

  await jest.advanceTimersByTimeAsync(1000);

  expect(stores.contacts.getState().contacts).toHaveLength(1);
});

test('a burst of changes causes one read', async () => {
  for (const name of ['Anna Berg', 'Ben Okafor']) await addressBook.addContact(createPerson(name));

  await jest.advanceTimersByTimeAsync(1000);

  expect(addressBook.listContacts).toHaveBeenCalledTimes(1);
});

test('the address book is not read while a job runs', async () => {
  const readCount = await stores.jobs.getState().runJob('manage.batchWrite', async () => {
    await addressBook.addContact(createPerson('Anna Berg'));
    await jest.advanceTimersByTimeAsync(1000);
    return addressBook.listContacts.mock.calls.length;
  });

  expect(readCount).toBe(0);
});
