import { createSimulatedServices } from '../../dev/standIns/createSimulatedServices';
import { InMemoryAddressBook } from '../../dev/standIns/InMemoryAddressBook';
import { SimulatedDevice } from '../../dev/standIns/SimulatedDevice';
import { createStores } from '../../src/stores/createStores';
import { createTestDatabase } from './createTestDatabase';

/** One simulated phone. It outlives an app launch, so a test can launch on it twice. */
export async function createTestEnvironment(contacts = [], databaseOptions = {}) {
  const addressBook = new InMemoryAddressBook(contacts);
  const database = await createTestDatabase(databaseOptions);
  const device = new SimulatedDevice();
  const services = {
    ...createSimulatedServices(device),
    addressBook,
    openDatabase: async () => database,
  };
  return { addressBook, database, device, services };
}

/** The stores of a launched app, with the contacts loaded and interrupted writes settled. */
export async function launchStores({ services, database }) {
  const stores = createStores(services, database);
  await stores.contacts.getState().reloadContacts();
  await waitUntilIdle(stores);
  return stores;
}

export async function waitUntilIdle({ jobs, contacts }) {
  while (jobs.getState().isBusy) await new Promise((resolve) => setTimeout(resolve, 0));
  await contacts.getState().waitUntilIdle();
}
