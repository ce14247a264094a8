import { readCallRecords } from '../../../src/services/database/callRecordRepository';
import { createStores } from '../../../src/stores/createStores';
import { createCallRecords } from '../../support/createCallRecords';
import { createPerson } from '../../support/createPerson';
import { createTestEnvironment, launchStores } from '../../support/createTestEnvironment';

const zack = createPerson('Zack Taylor', '(415) 555-0142', { id: 'zack' });
const wendy = createPerson('Wendy Turner', '(206) 555-0117', { id: 'wendy' });

async function launchWithContacts(contacts = [zack, wendy]) {
  const environment = await createTestEnvironment(contacts);
  return { ...environment, stores: await launchStores(environment) };
}

const getCandidateIds = (stores) =>
  stores.dialer.getState().candidates.map(({ contact }) => contact.id);

describe('calls', () => {
  test('a typed number is recorded under the contact that has it', async () => {
    const { stores, database } = await launchWithContacts();

    await stores.calls.getState().placeCall('+14155550142');

    expect(readCallRecords(database)).toMatchObject([
      { contactId: 'zack', displayName: 'Zack Taylor', number: '+14155550142' },
    ]);
  });

  test('a double tap places one call', async () => {
    const { stores, device } = await launchWithContacts();
    const { placeCall } = stores.calls.getState();

    await Promise.all([placeCall('4155550142'), placeCall('4155550142')]);

    expect(device.callPromptUrls).toEqual(['tel:4155550142']);
  });

  test('a call follows a rename', async () => {
    const { stores, addressBook } = await launchWithContacts();
    await stores.calls.getState().placeCall('4155550142', 'zack');

    addressBook.state.contacts.set('zack', { ...zack, givenName: 'Zachary' });
    await stores.contacts.getState().reloadContacts();

    expect(stores.calls.getState().calls[0].owner.contact.givenName).toBe('Zachary');
  });

  test('a number that is saved after the call gets its contact', async () => {
    const { stores, addressBook } = await launchWithContacts([wendy]);
    await stores.calls.getState().placeCall('4155550142');

    addressBook.state.contacts.set('zack', zack);
    await stores.contacts.getState().reloadContacts();

    expect(stores.calls.getState().calls[0].owner.contact.id).toBe('zack');
  });

  test('the history loads when the address book cannot be read', async () => {
    const environment = await createTestEnvironment();
    createCallRecords(environment.database, ['10086']);
    jest.spyOn(environment.addressBook, 'listContacts').mockRejectedValue(new Error('Read failed'));

    const stores = await launchStores(environment);

    expect(stores.calls.getState().calls).toHaveLength(1);
  });

  test('an empty note removes the note', async () => {
    const { stores, database } = await launchWithContacts();
    const [{ id }] = createCallRecords(database, ['10086']);
    stores.calls.getState().saveNote(id, 'Call back');

    stores.calls.getState().saveNote(id, '');

    expect(readCallRecords(database)[0].note).toBeNull();
  });
});

describe('dialer', () => {
  test('digits typed while the index builds are searched once it is ready', async () => {
    const { services, database } = await createTestEnvironment([zack]);
    const stores = createStores(services, database);
    stores.dialer.getState().setInput('98');

    await stores.contacts.getState().reloadContacts();

    expect(getCandidateIds(stores)).toEqual(['zack']);
  });

  test('the more often called contact wins a tie', async () => {
    const { stores } = await launchWithContacts();
    stores.dialer.getState().setInput('98');

    await stores.calls.getState().placeCall('4155550142');

    expect(getCandidateIds(stores)).toEqual(['zack', 'wendy']);
  });

  test('pasting text with no number keeps the input', async () => {
    const { stores, device } = await launchWithContacts();
    stores.dialer.getState().setInput('98');
    device.clipboardText = 'See you soon';

    await stores.dialer.getState().pasteNumber();

    expect(stores.dialer.getState().input).toBe('98');
  });
});

describe('quick dial', () => {
  test('assigning a used slot replaces its contact, also after a restart', async () => {
    const environment = await launchWithContacts();
    const { assignSlot } = environment.stores.quickDial.getState();
    assignSlot({ slot: 2, contactId: 'zack', number: zack.phones[0].number });
    assignSlot({ slot: 2, contactId: 'wendy', number: wendy.phones[0].number });

    const stores = await launchStores(environment);

    expect(stores.quickDial.getState().targetsBySlot.get(2).contact.id).toBe('wendy');
  });
});
