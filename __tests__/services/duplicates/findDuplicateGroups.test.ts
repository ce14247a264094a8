import { createContact } from '../../../src/services/contacts/contact';
import { getContactIds } from '../../../src/services/duplicates/duplicateGroup';
import { findDuplicateGroups } from '../../../src/services/duplicates/findDuplicateGroups';
import { createPerson } from '../../support/createPerson';

/** Gives each contact its index as its id. */
function findGroups(contacts, defaultRegion = 'US') {
  const numberedContacts = contacts.map((contact, index) => ({ ...contact, id: String(index) }));
  return findDuplicateGroups(numberedContacts, { defaultRegion });
}

const withEmail = (address) => ({ emails: [{ label: 'work', address }] });

const createColleagues = (number, fields = {}) =>
  Array.from({ length: 40 }, (_, index) => createPerson(`Colleague No${index}`, number, fields));

describe('evidence', () => {
  test('a number matches whatever its formatting and country code', async () => {
    const groups = await findGroups(
      [createPerson('王涛', '138 0000 4321'), createPerson('Wang Tao', '+86-13800004321')],
      'CN',
    );
    expect(groups.map((group) => group.evidence)).toEqual([
      [{ kind: 'phone', value: '138 0000 4321' }],
    ]);
  });

  test.each([
    ['CN', '+1 415 555 0100', '(415) 555-0100'],
    ['US', '+86 138 0000 4321', '13800004321'],
    ['US', '+44 7700 900123', '07700 900123'],
  ])('in %s, the foreign number %s matches %s', async (region, left, right) => {
    const contacts = [createPerson('Ann', right), createPerson('Annie', left)];
    expect(await findGroups(contacts, region)).toHaveLength(1);
  });

  test('an email address matches whatever its case', async () => {
    const [group] = await findGroups([
      createPerson('Bob', null, withEmail('Bob@Example.com')),
      createPerson('Robert', null, withEmail(' bob@example.com')),
    ]);
    expect(group.evidence).toEqual([{ kind: 'email', value: 'Bob@Example.com' }]);
  });

  test.each([
    ['case and accents', createPerson('Chloé Dubois'), createPerson('chloe DUBOIS')],
    ['simplified and traditional forms', createPerson('张学友'), createPerson('張學友')],
    ['swapped fields', createPerson('Anna Berg'), createPerson('Berg Anna')],
    [
      'one field or two',
      createPerson('王涛'),
      createContact({ familyName: '王', givenName: '涛' }),
    ],
  ])('a name matches across %s', async (_, left, right) => {
    expect(await findGroups([left, right])).toHaveLength(1);
  });

  test.each([
    ['empty values', createPerson('', ' ', withEmail('')), createPerson('', ' ', withEmail(''))],
    ['numbers without digits', createPerson('Ann', 'n/a'), createPerson('Bob', 'n/a')],
    ['extensions', createPerson('Ann', '4155550100,1'), createPerson('Bob', '4155550100,2')],
    [
      'two country codes',
      createPerson('Ann', '+14155550100'),
      createPerson('Bob', '+444155550100'),
    ],
    ['homophones', createPerson('王涛'), createPerson('王滔')],
    [
      'a father and son',
      createPerson('John Smith', null, { nameSuffix: 'Sr.' }),
      createPerson('John Smith', null, { nameSuffix: 'Jr.' }),
    ],
  ])('%s do not match', async (_, left, right) => {
    expect(await findGroups([left, right])).toEqual([]);
  });

  test('a contact that lists a number twice is not its own duplicate', async () => {
    const phone = { label: 'home', number: '4155550100' };
    expect(await findGroups([createPerson('Ann', null, { phones: [phone, phone] })])).toEqual([]);
  });

  test('a number and an email address join three entries', async () => {
    const groups = await findGroups([
      createPerson('Ann Lee', '4155550100'),
      createPerson('Ann Lee', '4155550100', withEmail('ann@example.com')),
      createPerson('Ann Lee', null, withEmail('ann@example.com')),
    ]);
    expect(groups.map(getContactIds)).toEqual([['0', '1', '2']]);
  });
});

describe('review reasons', () => {
  test.each([
    [null, createPerson('Ann Lee', '4155550100')],
    [null, createPerson('', '4155550100')],
    ['differentNames', createPerson('Bob Lee', '4155550100')],
    ['nameOnly', createPerson('Ann Lee', '2065550117')],
  ])('the reason is %s for case %#', async (expectedReason, other) => {
    const [group] = await findGroups([createPerson('Ann Lee', '4155550100'), other]);
    expect(group.reviewReason).toBe(expectedReason);
  });

  test('a nameless entry that bridges two people makes the group need review', async () => {
    const [group] = await findGroups([
      createPerson('Ann', '4155550100'),
      createPerson('', '4155550100', withEmail('bob@example.com')),
      createPerson('Bob', null, withEmail('bob@example.com')),
    ]);
    expect(group.reviewReason).toBe('differentNames');
  });

  test('groups that need no review come first', async () => {
    const groups = await findGroups([
      createPerson('Ann'),
      createPerson('Ann'),
      createPerson('Bob', '4155550100'),
      createPerson('Bob', '4155550100'),
    ]);
    expect(groups.map((group) => group.reviewReason)).toEqual([null, 'nameOnly']);
  });
});

describe('chaining', () => {
  test('a switchboard number groups no colleagues', async () => {
    expect(await findGroups(createColleagues('4155550100'))).toEqual([]);
  });

  test.each([
    ['no name', '', []],
    ['only their company', 'Acme', ['nameOnly']],
  ])('a switchboard number merges no colleagues saved with %s', async (_, company, expected) => {
    const colleagues = Array.from({ length: 40 }, (_, index) =>
      createPerson('', '4155550100', { company, ...withEmail(`user${index}@example.com`) }),
    );
    const groups = await findGroups(colleagues);
    expect(groups.map((group) => group.reviewReason)).toEqual(expected);
  });

  test('a family landline does not hide a second entry of one member', async () => {
    const groups = await findGroups([
      createPerson('Ann Lee', '4155550100'),
      createPerson('Bob Lee', '4155550100'),
      createPerson('Ann Lee', '2065550117'),
    ]);
    expect(groups.map(getContactIds)).toEqual([['0', '1', '2']]);
  });

  test('a shared mailbox groups no colleagues', async () => {
    expect(await findGroups(createColleagues(null, withEmail('info@example.com')))).toEqual([]);
  });

  test('two entries of one colleague are found, for review', async () => {
    const colleagues = createColleagues('4155550100');
    const groups = await findGroups([...colleagues, colleagues[7]]);
    expect(groups.map((group) => [getContactIds(group), group.reviewReason])).toEqual([
      [['7', '40'], 'sharedValue'],
    ]);
  });

  test('two entries of one colleague with a personal address need no review', async () => {
    const entry = createPerson('Ann Lee', '4155550100', withEmail('ann@example.com'));
    const groups = await findGroups([...createColleagues('4155550100'), entry, entry]);
    expect(groups.map((group) => group.reviewReason)).toEqual([null]);
  });

  test('a namesake does not join a pair that shares a number', async () => {
    const groups = await findGroups([
      createPerson('Ann Lee', '2065550117'),
      createPerson('Ann Lee', '4155550100'),
      createPerson('Ann Lee', '4155550100'),
    ]);
    expect(groups.map(getContactIds)).toEqual([['1', '2']]);
  });

  test('people who each share a number with the next do not form one long group', async () => {
    const createPhone = (index) => ({ label: 'home', number: `41555501${index + 10}` });
    const people = Array.from({ length: 30 }, (_, index) =>
      createPerson(`Person${index}`, null, {
        phones: [createPhone(index), createPhone(index + 1)],
      }),
    );
    const groupSizes = (await findGroups(people)).map((group) => group.contacts.length);
    expect(Math.max(...groupSizes)).toBe(4);
  });

  test('thousands of copies of one contact form one group', async () => {
    const groups = await findGroups(new Array(5000).fill(createPerson('Ann Lee', '4155550100')));
    expect(groups.map((group) => group.contacts.length)).toEqual([5000]);
  });
});
