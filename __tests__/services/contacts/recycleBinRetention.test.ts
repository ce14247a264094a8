import { millisecondsInDay } from 'date-fns/constants';

import { moveToRecycleBin, restoreDeletedContact } from '../../../src/services/contacts/recycleBin';
import {
  deleteForever,
  getDaysLeft,
  purgeExpiredContacts,
} from '../../../src/services/contacts/recycleBinRetention';
import { readDeletedContacts } from '../../../src/services/database/recycleBinRepository';
import { callRecords, quickDials } from '../../../src/services/database/schema/calls';
import { groupMembers } from '../../../src/services/database/schema/core';
import { deletedContactPhotos } from '../../../src/services/database/schema/recycleBin';
import { nicknameBackups, tagStates } from '../../../src/services/database/schema/tagging';
import { EMPTY_TAG_STATE } from '../../../src/services/tagging/tagState';
import { createRecycleBinFixture } from '../../support/createRecycleBinFixture';

const LINKED_TABLES = [groupMembers, quickDials, tagStates, nicknameBackups];

async function deleteLinkedContact() {
  const fixture = await createRecycleBinFixture();
  const { database } = fixture;
  const contactId = 'zack';
  database.insert(quickDials).values({ slot: 2, contactId, number: '111' }).run();
  database
    .insert(callRecords)
    .values({ contactId, number: '111', displayName: 'Zack Taylor', startedAt: 0 })
    .run();
  database.insert(tagStates).values({ contactId, state: EMPTY_TAG_STATE, updatedAt: 0 }).run();
  database.insert(nicknameBackups).values({ contactId, createdAt: 0 }).run();
  return { ...fixture, deletedContactId: await moveToRecycleBin(fixture, contactId) };
}

function readRows(database, tables) {
  return tables.flatMap((table) => database.select().from(table).all());
}

test('groups, quick dials, tag state, backups and calls are retained for a restore', async () => {
  const fixture = await deleteLinkedContact();
  await fixture.loadAddressBook();

  const contactId = await restoreDeletedContact(fixture, fixture.deletedContactId);

  const rows = readRows(fixture.database, [...LINKED_TABLES, callRecords]);
  expect(rows.map((row) => row.contactId)).toEqual(Array(5).fill(contactId));
});

test("deleting forever removes the snapshot, the photo and the person's rows", async () => {
  const { database, deletedContactId } = await deleteLinkedContact();

  deleteForever(database, [deletedContactId]);

  expect(readDeletedContacts(database)).toEqual([]);
  expect(readRows(database, [...LINKED_TABLES, deletedContactPhotos])).toEqual([]);
});

test('deleting forever keeps call records', async () => {
  const { database, deletedContactId } = await deleteLinkedContact();

  deleteForever(database, [deletedContactId]);

  expect(readRows(database, [callRecords])).toMatchObject([
    { contactId: null, displayName: 'Zack Taylor' },
  ]);
});

test('deleting forever keeps the rows of a person who was given the old id', async () => {
  const { database, deletedContactId } = await deleteLinkedContact();
  database.insert(quickDials).values({ slot: 3, contactId: 'zack', number: '222' }).run();

  deleteForever(database, [deletedContactId]);

  expect(readRows(database, [quickDials])).toMatchObject([{ slot: 3 }]);
});

test.each([
  [29.99, 1],
  [30, 0],
])('a purge after %d days leaves %d entries', async (elapsedDays, expectedCount) => {
  const { database } = await deleteLinkedContact();
  const [{ deletedAt }] = readDeletedContacts(database);

  purgeExpiredContacts(database, deletedAt + elapsedDays * millisecondsInDay);

  expect(readDeletedContacts(database)).toHaveLength(expectedCount);
});

test('a purge erases an entry that expired a day earlier', async () => {
  const { database } = await deleteLinkedContact();
  purgeExpiredContacts(database, Date.now() + 31 * millisecondsInDay);

  purgeExpiredContacts(database, Date.now() + 32 * millisecondsInDay);

  expect(readRows(database, [...LINKED_TABLES, deletedContactPhotos])).toEqual([]);
});

test('an entry returns when a clock that was set forward is corrected', async () => {
  const { database } = await deleteLinkedContact();
  purgeExpiredContacts(database, Date.now() + 365 * millisecondsInDay);

  purgeExpiredContacts(database, Date.now());

  expect(readDeletedContacts(database)).toHaveLength(1);
});

test.each([
  [-3, 30],
  [0, 30],
  [1, 29],
  [29.5, 1],
  [45, 0],
])('after %d days, %d days are left', (elapsedDays, expectedDaysLeft) => {
  expect(getDaysLeft(0, elapsedDays * millisecondsInDay)).toBe(expectedDaysLeft);
});
