import { createPhoneDirectory } from '../../../src/services/calls/phoneDirectory';
import { resolveQuickDials } from '../../../src/services/calls/quickDial';
import { createPerson } from '../../support/createPerson';

const ASSIGNED_NUMBER = '(415) 555-0177';

function resolveSlot(contacts) {
  const quickDials = [{ slot: 2, contactId: 'zack', number: ASSIGNED_NUMBER }];
  const contactsById = new Map(contacts.map((contact) => [contact.id, contact]));
  return resolveQuickDials(quickDials, contactsById, createPhoneDirectory(contacts, 'US')).get(2);
}

test('calls the assigned number rather than the first', () => {
  const phones = [
    { label: 'mobile', number: '(415) 555-0142' },
    { label: 'work', number: ASSIGNED_NUMBER },
  ];

  expect(resolveSlot([createPerson('Zack Taylor', null, { id: 'zack', phones })]).phone).toBe(
    phones[1],
  );
});

test('follows the contact when another person has taken over the number', () => {
  const zack = createPerson('Zack Taylor', '(206) 555-0117', { id: 'zack' });
  const successor = createPerson('Anna Berg', ASSIGNED_NUMBER, { id: 'anna' });

  expect(resolveSlot([zack, successor])).toEqual({ contact: zack, phone: zack.phones[0] });
});

test('skips a phone row without digits when it follows the contact', () => {
  const phones = [
    { label: 'home', number: 'n/a' },
    { label: 'mobile', number: '(206) 555-0117' },
  ];

  expect(resolveSlot([createPerson('Zack Taylor', null, { id: 'zack', phones })]).phone).toBe(
    phones[1],
  );
});

test('follows the number when the contact was merged into another', () => {
  const kept = createPerson('Zack Taylor', ASSIGNED_NUMBER, { id: 'kept' });

  expect(resolveSlot([kept]).contact).toBe(kept);
});

test('is empty while the contact is not visible', () => {
  expect(resolveSlot([])).toBeUndefined();
});

test('is empty when the contact has no number left', () => {
  expect(resolveSlot([createPerson('Zack Taylor', null, { id: 'zack' })])).toBeUndefined();
});
