import { createContact } from '../../../src/services/contacts/contact';
import { getContactTitle, getDisplayName } from '../../../src/services/names/displayName';

it.each([
  [{ givenName: ' Ada ', middleName: 'K', familyName: 'Byron' }, 'Ada K Byron'],
  [{ givenName: '白', familyName: '李' }, '李白'],
  [{ givenName: '明', middleName: '小', familyName: '王' }, '王小明'],
  [{ givenName: 'Lucy', familyName: '刘' }, '刘 Lucy'],
  [{ givenName: '민수', familyName: '김' }, '김민수'],
  [{ givenName: ' ', company: 'Acme' }, 'Acme'],
  [{}, ''],
])('shows %j as "%s"', (fields, expected) => {
  expect(getDisplayName(createContact(fields))).toBe(expected);
});

const phones = [{ label: 'mobile', number: '555-0142' }];
const emails = [{ label: 'home', address: 'ada@example.com' }];

it('titles a contact without a name by its number', () => {
  expect(getContactTitle(createContact({ phones, emails }))).toBe('555-0142');
});

it('titles a contact without a name or number by its email', () => {
  expect(getContactTitle(createContact({ emails }))).toBe('ada@example.com');
});
