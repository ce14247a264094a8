import { createContact } from '../../src/services/contacts/contact';

/** `createPerson('Zack Taylor', '555-0100', { nickname: 'Zack' })`. The number is optional. */
export function createPerson(fullName, number = null, fields = {}) {
  const [givenName, ...familyNames] = fullName.split(' ');
  return createContact({
    givenName,
    familyName: familyNames.join(' '),
    phones: number ? [{ label: 'mobile', number }] : [],
    ...fields,
  });
}
