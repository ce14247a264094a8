import { millisecondsInDay } from 'date-fns/constants';

import { moveToRecycleBin } from '../../src/services/contacts/recycleBin';
import { deletedContacts } from '../../src/services/database/schema/recycleBin';
import { createPerson } from '../support/createPerson';
import { createTestEnvironment, launchStores } from '../support/createTestEnvironment';

async function createEnvironmentWithEntry(entryChanges) {
  const environment = await createTestEnvironment([
    createPerson('Zack Taylor', '555-0142', { id: 'zack' }),
  ]);
  await moveToRecycleBin(environment, 'zack');
  environment.database.update(deletedContacts).set(entryChanges).run();
  return environment;
}

test('a launch lists a contact whose delete was interrupted', async () => {
  const stores = await launchStores(await createEnvironmentWithEntry({ state: 'deleting' }));

  expect(stores.recycleBin.getState().deletedCount).toBe(1);
});

test('a launch completes a restore that was interrupted', async () => {
  const environment = await createEnvironmentWithEntry({ state: 'restoring' });
  await environment.addressBook.addContact(createPerson('Zack Taylor', '555-0142'));

  const stores = await launchStores(environment);

  expect(stores.recycleBin.getState().deletedCount).toBe(0);
  expect(stores.contacts.getState().contacts).toHaveLength(1);
});

test('a launch no longer lists an expired entry', async () => {
  const environment = await createEnvironmentWithEntry({
    deletedAt: Date.now() - 31 * millisecondsInDay,
  });

  const stores = await launchStores(environment);

  expect(stores.recycleBin.getState().deletedCount).toBe(0);
});
