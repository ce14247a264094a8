import { createContact } from '../../../src/services/contacts/contact';
import { planMerge } from '../../../src/services/duplicates/planMerge';
import { createCompleteContact, PHOTO_BYTES } from '../../support/createCompleteContact';

function createSource({ photo = null, userNickname = undefined, ...fields }) {
  const contact = createContact(fields);
  return {
    contact,
    photo,
    userNickname: userNickname === undefined ? contact.nickname : userNickname,
  };
}

const planFields = (kept, ...others) =>
  planMerge(createSource(kept), others.map(createSource), 'US');

const createPhones = (...numbers) => numbers.map((number) => ({ label: 'mobile', number }));

test('an empty contact takes every field', () => {
  const contact = createCompleteContact();
  expect(planFields({}, contact)).toEqual({ contact, photo: null, conflicts: [] });
});

test('merging a copy changes nothing', () => {
  const contact = createCompleteContact();
  expect(planFields(contact, contact)).toEqual({ contact, photo: null, conflicts: [] });
});

describe('names', () => {
  test('a partial name is completed', () => {
    const { contact } = planFields({ givenName: 'zack' }, { givenName: 'Zack', familyName: 'Lee' });
    expect(contact).toMatchObject({ givenName: 'zack', familyName: 'Lee' });
  });

  test('a different name is a conflict and fills nothing', () => {
    expect(planFields({ givenName: '王涛' }, { givenName: 'Tao', familyName: 'Wang' })).toEqual({
      contact: createContact({ givenName: '王涛' }),
      photo: null,
      conflicts: [{ field: 'name', value: 'Tao Wang' }],
    });
  });

  test('a given name and an unrelated family name are not joined', () => {
    expect(planFields({ givenName: 'Mom' }, { familyName: 'Lee' }).contact.familyName).toBe('');
  });

  test('one name split in two ways is neither doubled nor a conflict', () => {
    const plan = planFields({ givenName: '王涛' }, { familyName: '王', givenName: '涛' });
    expect(plan).toMatchObject({ contact: { familyName: '', givenName: '王涛' }, conflicts: [] });
  });
});

test('a job title at another company is a conflict', () => {
  const plan = planFields({ company: 'Harbor' }, { company: 'Northwind', jobTitle: 'Designer' });
  expect(plan.conflicts).toEqual([
    { field: 'company', value: 'Northwind' },
    { field: 'jobTitle', value: 'Designer' },
  ]);
});

describe('lists', () => {
  test('a number in another format is not added', () => {
    const plan = planFields(
      { phones: createPhones('(415) 555-0142') },
      { phones: createPhones('+1 415 555 0142', '206-555-0117') },
      { phones: createPhones('2065550117') },
    );
    expect(plan.contact.phones).toEqual(createPhones('(415) 555-0142', '206-555-0117'));
  });

  test.each([
    ['4155550142', '4155550142,12'],
    ['1-800-FLOWERS', '1-800-PLUMBER'],
    ['ask Ann', 'unlisted'],
  ])('%s and %s are both kept', (keptNumber, otherNumber) => {
    const plan = planFields(
      { phones: createPhones(keptNumber) },
      { phones: createPhones(otherNumber) },
    );
    expect(plan.contact.phones).toHaveLength(2);
  });

  test('an added row does not carry its old row id', () => {
    const plan = planFields({}, { emails: [{ id: 'row-1', label: 'work', address: 'a@b.co' }] });
    expect(plan.contact.emails).toEqual([{ label: 'work', address: 'a@b.co' }]);
  });

  test('an address that repeats part of a kept one is not added', () => {
    const { addresses } = createCompleteContact();
    const partialAddress = { ...addresses[0], street: '', city: 'san francisco' };
    const plan = planFields({ addresses }, { addresses: [partialAddress] });
    expect(plan.contact.addresses).toEqual(addresses);
  });

  test('a website matches without its scheme, but not with another path', () => {
    const createWebsites = (...urls) => urls.map((url) => ({ label: 'homepage', url }));
    const plan = planFields(
      { websites: createWebsites('example.com/a') },
      { websites: createWebsites('https://www.Example.com/a/', 'example.com/A') },
    );
    expect(plan.contact.websites).toEqual(createWebsites('example.com/a', 'example.com/A'));
  });
});

describe('notes', () => {
  test('differing notes are joined', () => {
    expect(planFields({ note: 'A book' }, { note: 'ok' }).contact.note).toBe('A book\n\nok');
  });

  test('a note that is already there is not repeated', () => {
    expect(planFields({ note: 'One\n\nTwo' }, { note: 'Two ' }).contact.note).toBe('One\n\nTwo');
  });
});

describe('birthdays', () => {
  const birthday = { year: 1990, month: 3, day: 9 };

  test('a missing year is filled', () => {
    const plan = planFields({ birthday: { ...birthday, year: null } }, { birthday });
    expect(plan.contact.birthday).toEqual(birthday);
  });

  test('another year is a conflict', () => {
    const plan = planFields({ birthday: { ...birthday, year: 1991 } }, { birthday });
    expect(plan.conflicts).toEqual([{ field: 'birthday', value: birthday }]);
  });
});

describe('nicknames', () => {
  test("the others' own words are added without their tags", () => {
    const plan = planFields(
      { nickname: 'Zack ZT', userNickname: 'Zack' },
      { nickname: 'zack Skipper 98', userNickname: 'zack Skipper' },
    );
    expect(plan.contact.nickname).toBe('Zack ZT Skipper');
  });

  test('words that do not fit are a conflict', () => {
    const plan = planFields({ nickname: 'a'.repeat(250) }, { nickname: 'Skipper' });
    expect(plan.conflicts).toEqual([{ field: 'nickname', value: 'Skipper' }]);
  });
});

describe('photos', () => {
  test('a contact without a photo takes the first one', () => {
    expect(planFields({}, {}, { photo: PHOTO_BYTES }).photo).toBe(PHOTO_BYTES);
  });

  test('a second, different photo is a conflict', () => {
    const plan = planFields({ photo: Uint8Array.of(1) }, { photo: PHOTO_BYTES });
    expect(plan).toMatchObject({ photo: null, conflicts: [{ field: 'photo' }] });
  });
});
