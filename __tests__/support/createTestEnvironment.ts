import { createSimulatedServices } from '../../dev/standIns/createSimulatedServices';
import { InMemoryAddressBook } from '../../dev/standIns/InMemoryAddressBook';
import { SimulatedDevice } from '../../dev/standIns/SimulatedDevice';
import { createStores } from '../../src/stores/createStores';
import { createTestDatabase } from './createTestDatabase';

/** One simulated phone. It outlives an app launch, so a test can launch on it twice. */
export async function createTestEnvironment(contacts = []) {
  const addressBook = new InMemoryAddressBook(contacts);
  const database = await createTestDatabase();
  const device = new SimulatedDevice();
  const services = {
    ...createSimulatedServices(device),
    addressBook,
    openDatabase: async () => database,
  };
  return { addressBook, database, device, services };
}

/** The stores of a launched app, with the contacts loaded. */
export async function launchStores({ services, database }) {
  const stores = createStores(services, database);
  await stores.contacts.getState().reloadContacts();
  return stores;
}
