import { createPerson } from '../../support/createPerson';
import { createTestEnvironment, launchStores } from '../../support/createTestEnvironment';

async function launchWithPair() {
  const environment = await createTestEnvironment([
    createPerson('Ann Lee', '4155550100', { id: 'first' }),
    createPerson('Ann Lee', '4155550100', { id: 'second', company: 'Harbor' }),
  ]);
  const stores = await launchStores(environment);
  await stores.duplicates.getState().refreshGroups();
  const { groups } = stores.duplicates.getState();
  return { ...environment, stores, groups, merges: stores.merges.getState() };
}

test('the group count follows a merge', async () => {
  const { stores, merges } = await launchWithPair();
  const countBefore = stores.duplicates.getState().groups.length;
  await merges.mergeSelection({ keptId: 'first', otherIds: ['second'] });
  expect([countBefore, stores.duplicates.getState().groups.length]).toEqual([1, 0]);
});

test('a clean merge asks for a rating', async () => {
  const { device, merges } = await launchWithPair();
  await merges.mergeSelection({ keptId: 'first', otherIds: ['second'] });
  expect(device.reviewRequestCount).toBe(1);
});

test('"Merge all" with a failed group asks for no rating', async () => {
  const { addressBook, device, groups, merges } = await launchWithPair();
  addressBook.readOnlyIds.add('first');
  await merges.mergeAll(groups);
  expect(device.reviewRequestCount).toBe(0);
});

test('"Merge all" skips a group whose member changed after the confirmation', async () => {
  const { addressBook, stores, groups, merges } = await launchWithPair();
  await addressBook.patchContact('second', { givenName: 'Max' });
  await stores.contacts.getState().reloadContacts();
  await merges.mergeAll(groups);
  expect(await addressBook.listContacts()).toHaveLength(2);
});
