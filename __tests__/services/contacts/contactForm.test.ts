import { createContact } from '../../../src/services/contacts/contact';
import {
  contactFormSchema,
  createInitialValues,
  toContactFormValues,
  toEditedContact,
} from '../../../src/services/contacts/contactForm';
import { createCompleteContact } from '../../support/createCompleteContact';

function getErrors(fields) {
  const result = contactFormSchema.safeParse(toContactFormValues(createContact(fields)));
  return (result.error?.issues ?? []).map((issue) => issue.message);
}

function editContact(original, changes) {
  return toEditedContact(original, { ...toContactFormValues(original), ...changes });
}

test.each([
  { givenName: 'Zack' },
  { familyName: '王' },
  { company: 'Harbor Logistics' },
  { phones: [{ label: 'mobile', number: '10086' }] },
])('%j is enough to save', (fields) => {
  expect(getErrors(fields)).toEqual([]);
});

test.each([
  {},
  { givenName: '  ' },
  { namePrefix: 'Dr.', note: 'No name' },
  { phones: [{ label: 'mobile', number: ' ' }] },
  { emails: [{ label: 'home', address: 'zack@example.com' }] },
])('%j lacks a name, company or phone', (fields) => {
  expect(getErrors(fields)).toEqual(['identityRequired']);
});

test.each(["o'neil+t9@mail.example.co", '王涛@例子.中国', ' zack@example.com ', ''])(
  'the email "%s" is accepted',
  (address) => {
    expect(getErrors({ givenName: 'Zack', emails: [{ label: 'home', address }] })).toEqual([]);
  },
);

test.each([
  'zack',
  'zack@',
  'zack@example',
  'za ck@example.com',
  'a@b@c.com',
  'a@b..com',
  'a@b.com,',
])('the email "%s" is refused', (address) => {
  expect(getErrors({ givenName: 'Zack', emails: [{ label: 'home', address }] })).toEqual([
    'invalidEmail',
  ]);
});

test('every error is reported at once', () => {
  expect(getErrors({ emails: [{ label: 'home', address: 'zack' }] })).toEqual([
    'invalidEmail',
    'identityRequired',
  ]);
});

test.each([
  [{ year: null, month: 2, day: 29 }, []],
  [{ year: 1996, month: 2, day: 29 }, []],
  [{ year: 1997, month: 2, day: 29 }, ['invalidDate']],
  [{ year: null, month: 4, day: 31 }, ['invalidDate']],
  [{ year: 96, month: 1, day: 1 }, ['invalidYear']],
  [{ year: new Date().getFullYear() + 1, month: 1, day: 1 }, ['invalidYear']],
])('the birthday %j gives the errors %j', (birthday, expectedErrors) => {
  expect(getErrors({ givenName: 'Zack', birthday })).toEqual(expectedErrors);
});

test('an untouched form returns the contact exactly, outer spaces included', () => {
  const original = createCompleteContact({
    note: ' Indented\n',
    nickname: 'Zacky ',
    phones: [{ id: 'row-1', label: 'mobile', number: ' 111' }],
  });

  expect(editContact(original, {})).toEqual(original);
});

test('typed text is trimmed', () => {
  const edited = editContact(createContact({}), {
    givenName: ' Zack ',
    emails: [{ label: 'home', address: 'zack@example.com ' }],
  });

  expect(edited).toMatchObject({ givenName: 'Zack', emails: [{ address: 'zack@example.com' }] });
});

test('blank rows are dropped', () => {
  const edited = editContact(createContact({}), { phones: [{ label: 'mobile', number: ' ' }] });

  expect(edited.phones).toEqual([]);
});

test('a cleared nickname becomes null', () => {
  expect(editContact(createCompleteContact(), { nickname: ' ' }).nickname).toBeNull();
});

test.each([
  ['a new number', '415 555 0100', 3],
  ['a number that the contact has in another format', '+14155550142', 2],
  ['no number', undefined, 2],
])('opening the editor with %s gives the right phone rows', (_, phoneNumber, expectedCount) => {
  expect(createInitialValues(createCompleteContact(), phoneNumber, 'US').phones).toHaveLength(
    expectedCount,
  );
});
