import { createContact } from '../../src/services/contacts/contact';

export const PHOTO_BYTES = Uint8Array.from([0xff, 0xd8, 0x00, 0x80, 0xff, 0xd9]);

/** A contact with a value in every field. */
export function createCompleteContact(fields = {}) {
  return createContact({
    namePrefix: 'Dr.',
    givenName: 'Zack',
    middleName: 'Lee',
    familyName: 'Taylor',
    nameSuffix: 'Jr.',
    phoneticGiven: 'Zak',
    phoneticFamily: 'Tayler',
    nickname: 'Zacky',
    phones: [
      { label: 'mobile', number: '(415) 555-0142' },
      { label: 'Boat', number: '(415) 555-0177' },
    ],
    emails: [{ label: 'work', address: 'zack@example.com' }],
    addresses: [
      {
        label: 'home',
        street: '12 Pier Street',
        city: 'San Francisco',
        region: 'CA',
        postalCode: '94111',
        country: 'USA',
      },
    ],
    websites: [{ label: 'homepage', url: 'example.com/zack' }],
    company: 'Harbor Logistics',
    department: 'Sales',
    jobTitle: 'Head of Sales',
    note: 'Met at the boat show',
    birthday: { year: null, month: 2, day: 29 },
    ...fields,
  });
}

/** Removes the values that the address book assigns, so that two copies of a contact are equal. */
export function omitAssignedValues(contact) {
  const omitValue = (key, value) => (key === 'id' || key === 'imageUri' ? undefined : value);
  return JSON.parse(JSON.stringify(contact, omitValue));
}
