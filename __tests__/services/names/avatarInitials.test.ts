import { createContact } from '../../../src/services/contacts/contact';
import { getAvatarInitials } from '../../../src/services/names/avatarInitials';

it.each([
  [{ givenName: 'ada', middleName: 'K', familyName: 'byron' }, 'AB'],
  [{ givenName: '🌟E\u0301lise' }, 'É'],
  [{ givenName: '小明', familyName: '王' }, '明'],
  [{ givenName: '阿𠮷' }, '𠮷'],
  [{ company: '星河科技' }, '星'],
  [{ givenName: '🌟' }, ''],
])('gives %j the initials "%s"', (fields, expected) => {
  expect(getAvatarInitials(createContact(fields))).toBe(expected);
});
