import { InMemoryAddressBook } from '../../../dev/standIns/InMemoryAddressBook';
import { relinkContacts } from '../../../src/services/contacts/relinkContacts';
import {
  deleteDismissals,
  insertDismissal,
  readDismissalIds,
} from '../../../src/services/database/dismissalRepository';
import { applyDismissals } from '../../../src/services/duplicates/dismissals';
import { findDuplicateGroups } from '../../../src/services/duplicates/findDuplicateGroups';
import { createPerson } from '../../support/createPerson';
import { createTestDatabase } from '../../support/createTestDatabase';

async function dismissPair() {
  const database = await createTestDatabase();
  const addressBook = new InMemoryAddressBook([
    createPerson('Ann Lee', '4155550100', { id: 'ann' }),
    createPerson('Bob Lee', '4155550100', { id: 'bob' }),
  ]);
  async function readOpenGroups() {
    const contacts = await addressBook.listContacts();
    relinkContacts(database, contacts);
    const groups = await findDuplicateGroups(contacts, { defaultRegion: 'US' });
    return applyDismissals(groups, readDismissalIds(database)).openGroups;
  }
  await readOpenGroups();
  const dismissalId = insertDismissal(database, ['ann', 'bob']);
  return { database, addressBook, dismissalId, readOpenGroups };
}

test('a dismissed group is hidden', async () => {
  const { readOpenGroups } = await dismissPair();
  expect(await readOpenGroups()).toEqual([]);
});

test('a dismissed group stays hidden when contact ids change', async () => {
  const { addressBook, readOpenGroups } = await dismissPair();
  addressBook.changeContactId('ann', 'synced-ann');
  addressBook.changeContactId('bob', 'synced-bob');
  expect(await readOpenGroups()).toEqual([]);
});

test('deleting the dismissal shows the group again', async () => {
  const { database, dismissalId, readOpenGroups } = await dismissPair();
  deleteDismissals(database, [dismissalId]);
  expect(await readOpenGroups()).toHaveLength(1);
});

test('a dismissed group that gains a member shows again, for review', async () => {
  const { addressBook, readOpenGroups } = await dismissPair();
  await addressBook.addContact(createPerson('Ann Lee', '4155550100'));
  const [group] = await readOpenGroups();
  expect(group.reviewReason).toBe('previouslyDismissed');
});
