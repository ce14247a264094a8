import {
  countCallsByContactId,
  findFrequentContacts,
  groupCallsByDay,
  resolveCalls,
} from '../../../src/services/calls/callHistory';
import { createPhoneDirectory } from '../../../src/services/calls/phoneDirectory';
import { createPerson } from '../../support/createPerson';

const zack = createPerson('Zack Taylor', '138 0001 0086', { id: 'zack' });
const anna = createPerson('Anna Berg', '139 0000 1122', { id: 'anna' });

function resolveRecords(recordFields, contacts = [zack, anna]) {
  const records = recordFields.map((fields, index) => ({
    id: index,
    contactId: null,
    number: '10086',
    displayName: '',
    startedAt: 0,
    note: null,
    ...fields,
  }));
  return resolveCalls(records, createPhoneDirectory(contacts, 'CN'));
}

describe('resolveCalls', () => {
  test('links a number in its international form', () => {
    expect(resolveRecords([{ number: '+8613800010086' }])[0].owner.contact).toBe(zack);
  });

  test('does not link a number that is only the end of a contact number', () => {
    expect(resolveRecords([{ number: '10086' }])[0].owner).toBeNull();
  });

  test('links a shared number to the contact that was called', () => {
    const colleague = { ...zack, id: 'colleague' };

    const [call] = resolveRecords(
      [{ number: '13800010086', contactId: 'colleague' }],
      [zack, colleague],
    );

    expect(call.owner.contact).toBe(colleague);
  });

  test('links the calls of a deleted contact to the remaining owner of the number', () => {
    const [call] = resolveRecords([{ number: '13800010086', contactId: 'merged' }]);

    expect(call.owner.contact).toBe(zack);
  });

  test('links a stored number that has an extension', () => {
    const desk = createPerson('Front Desk', '010-5555 0100 转 801');

    expect(resolveRecords([{ number: '01055550100,801' }], [desk])[0].owner.contact).toBe(desk);
  });

  test('does not link a service code to the number with the same digits', () => {
    const hotline = createPerson('Hotline', '123');

    expect(resolveRecords([{ number: '*123#' }], [hotline])[0].owner).toBeNull();
  });
});

describe('call frequency', () => {
  const zackCall = { number: '13800010086' };
  const annaCall = { number: '13900001122' };
  const getIds = (owners) => owners.map(({ contact }) => contact.id);

  test('counts the calls of each contact', () => {
    const counts = countCallsByContactId(resolveRecords([zackCall, annaCall, annaCall, {}]));

    expect(Object.fromEntries(counts)).toEqual({ zack: 1, anna: 2 });
  });

  test('lists the most called contact first', () => {
    const calls = resolveRecords([zackCall, annaCall, annaCall]);

    expect(getIds(findFrequentContacts(calls, 5))).toEqual(['anna', 'zack']);
  });

  test('keeps the more recent contact of a tie at the limit', () => {
    const calls = resolveRecords([annaCall, zackCall]);

    expect(getIds(findFrequentContacts(calls, 1))).toEqual(['anna']);
  });
});

test('groupCallsByDay splits at local midnight', () => {
  const midnight = new Date(2026, 2, 9).getTime();
  const calls = resolveRecords(
    [midnight + 1, midnight, midnight - 1].map((startedAt) => ({ startedAt })),
  );

  expect(groupCallsByDay(calls)).toEqual([
    { dayStart: midnight, calls: calls.slice(0, 2) },
    { dayStart: new Date(2026, 2, 8).getTime(), calls: calls.slice(2) },
  ]);
});
