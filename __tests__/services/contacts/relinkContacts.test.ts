import { relinkContacts } from '../../../src/services/contacts/relinkContacts';
import { readFingerprints } from '../../../src/services/database/contactLinkRepository';
import {
  insertGroup,
  insertGroupMembers,
  readGroups,
} from '../../../src/services/database/groupRepository';
import { createPerson } from '../../support/createPerson';
import { createTestDatabase } from '../../support/createTestDatabase';

const zack = createPerson('Zack Taylor', '415 555 0142', { id: '1' });
const anna = createPerson('Anna Berg', '312 555 0198', { id: '2' });

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  relinkContacts(database, [zack, anna]);
  insertGroupMembers(database, insertGroup(database, 'Family'), [zack.id]);
});

function readMemberIds() {
  return readGroups(database)[0].memberIds;
}

test('rows follow a contact whose id changed', () => {
  relinkContacts(database, [{ ...zack, id: '7' }, anna]);

  expect(readMemberIds()).toEqual(['7']);
});

test('rows follow a contact whose id changed and whose number gained a country code', () => {
  relinkContacts(database, [createPerson('Zack Taylor', '+1 (415) 555-0142', { id: '7' }), anna]);

  expect(readMemberIds()).toEqual(['7']);
});

test('rows follow two contacts that swapped ids', () => {
  relinkContacts(database, [
    { ...zack, id: '2' },
    { ...anna, id: '1' },
  ]);

  expect(readMemberIds()).toEqual(['2']);
});

test('rows stay with a renamed contact', () => {
  relinkContacts(database, [{ ...zack, givenName: 'Zachary' }, anna]);

  expect(readMemberIds()).toEqual(['1']);
});

test('rows stay unchanged when two contacts match the fingerprint', () => {
  relinkContacts(database, [
    { ...zack, id: '7' },
    { ...zack, id: '8' },
  ]);

  expect(readMemberIds()).toEqual(['1']);
});

test('rows follow a contact whose duplicate was deleted earlier', () => {
  relinkContacts(database, [zack, { ...zack, id: '3' }]);
  insertGroupMembers(database, insertGroup(database, 'Clients'), ['3']);
  relinkContacts(database, [zack]);

  relinkContacts(database, [{ ...zack, id: '7' }]);

  expect(readMemberIds()).toEqual(['7']);
});

test('rows do not move to a namesake with another number', () => {
  relinkContacts(database, [createPerson('Zack Taylor', '206 555 0117', { id: '7' })]);

  expect(readMemberIds()).toEqual(['1']);
});

test('rows do not move to a contact that was edited to resemble the missing one', () => {
  relinkContacts(database, [{ ...zack, id: anna.id, phones: [...anna.phones, ...zack.phones] }]);

  expect(readMemberIds()).toEqual(['1']);
});

test('rows are detached from an id that another person now has', () => {
  relinkContacts(database, [createPerson('Ben Okafor', '646 555 0120', { id: '1' })]);

  expect(readMemberIds()).not.toContain('1');
});

test('detached rows return when their contact reappears', () => {
  const ben = createPerson('Ben Okafor', '646 555 0120', { id: '1' });
  relinkContacts(database, [ben]);

  relinkContacts(database, [ben, { ...zack, id: '9' }]);

  expect(readMemberIds()).toEqual(['9']);
});

test('only the fingerprints that rows refer to outlive their contacts', () => {
  relinkContacts(database, []);

  expect([...readFingerprints(database).keys()]).toEqual([zack.id]);
});
