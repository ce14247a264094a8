import { InMemoryAddressBook } from '../../../dev/standIns/InMemoryAddressBook';
import { createContactSaver } from '../../../src/services/contacts/contactSaver';
import { PartialSaveError } from '../../../src/services/contacts/saveContact';
import { nicknameBackups } from '../../../src/services/database/schema/tagging';
import { AddressBookError } from '../../../src/services/platform/addressBook';
import {
  createCompleteContact,
  omitAssignedValues,
  PHOTO_BYTES,
} from '../../support/createCompleteContact';
import { createPerson } from '../../support/createPerson';
import { createTestDatabase } from '../../support/createTestDatabase';

const NEW_PHOTO_BYTES = Uint8Array.from([1, 2, 3]);

async function startEditing() {
  const database = await createTestDatabase();
  const addressBook = new InMemoryAddressBook([createCompleteContact({ id: 'zack' })]);
  await addressBook.setPhoto('zack', PHOTO_BYTES);
  const original = await addressBook.readContact('zack');
  const save = createContactSaver({ database, addressBook }, original);
  return { database, addressBook, original, save };
}

async function startCreating() {
  const addressBook = new InMemoryAddressBook();
  const save = createContactSaver({ database: await createTestDatabase(), addressBook }, null);
  return { addressBook, save };
}

function refuseNextPhotoWrite(addressBook) {
  jest
    .spyOn(addressBook, 'setPhoto')
    .mockRejectedValueOnce(new AddressBookError('writeRefused', 'Photo write refused'));
}

describe('an existing contact', () => {
  test('editing one field leaves the rest, the row ids and the photo untouched', async () => {
    const { addressBook, original, save } = await startEditing();

    await save({ contact: { ...original, jobTitle: 'Captain' } });

    expect(await addressBook.readContact('zack')).toEqual({ ...original, jobTitle: 'Captain' });
  });

  test('only the changed field is sent to the address book', async () => {
    const { addressBook, original, save } = await startEditing();
    const patchContact = jest.spyOn(addressBook, 'patchContact');

    await save({ contact: { ...original, jobTitle: 'Captain' } });

    expect(patchContact.mock.calls).toEqual([['zack', { jobTitle: 'Captain' }]]);
  });

  test('changes made outside during the edit survive', async () => {
    const { addressBook, original, save } = await startEditing();
    const emails = [...original.emails, { label: 'home', address: 'synced@example.com' }];
    await addressBook.patchContact('zack', { company: 'Northwind', emails });
    await addressBook.setNickname('zack', 'Zacky ZT');

    await save({ contact: { ...original, emails: [] } });

    expect(await addressBook.readContact('zack')).toMatchObject({
      company: 'Northwind',
      nickname: 'Zacky ZT',
      emails: [{ address: 'synced@example.com' }],
    });
  });

  test('a nickname edit is backed up', async () => {
    const { database, original, save } = await startEditing();

    await save({ contact: { ...original, nickname: 'Skipper' } });

    expect(database.select().from(nicknameBackups).all()).toMatchObject([
      { originalNickname: 'Zacky' },
    ]);
  });

  test.each([
    ['replaced', NEW_PHOTO_BYTES],
    ['removed', null],
  ])('the photo can be %s', async (_, photo) => {
    const { addressBook, original, save } = await startEditing();

    await save({ contact: original, photo });

    expect(await addressBook.readPhoto('zack')).toEqual(photo);
  });

  test.each([
    ['field', { jobTitle: 'Captain' }, undefined],
    ['nickname', { nickname: 'Skipper' }, undefined],
    ['photo', {}, NEW_PHOTO_BYTES],
  ])('a %s write that changes nothing rejects', async (_, fields, photo) => {
    const { addressBook, original, save } = await startEditing();
    addressBook.ignoredWriteIds.add('zack');

    await expect(save({ contact: { ...original, ...fields }, photo })).rejects.toThrow();
  });

  test('a contact deleted outside rejects with notFound', async () => {
    const { addressBook, original, save } = await startEditing();
    await addressBook.deleteContact('zack');

    await expect(save({ contact: original })).rejects.toMatchObject({ code: 'notFound' });
  });

  test('edits are never written to a person who was given the contact id', async () => {
    const { addressBook, original, save } = await startEditing();
    addressBook.changeContactId(
      await addressBook.addContact(createPerson('Anna Berg', '555-0198')),
      'zack',
    );

    await expect(save({ contact: { ...original, jobTitle: 'Captain' } })).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('a retry can revert what the failed save had written', async () => {
    const { addressBook, original, save } = await startEditing();
    const phones = [...original.phones, { label: 'home', number: '555-0100' }];
    refuseNextPhotoWrite(addressBook);
    const contact = { ...original, jobTitle: 'Captain', nickname: 'Skipper', phones };
    await expect(save({ contact, photo: NEW_PHOTO_BYTES })).rejects.toThrow(PartialSaveError);

    await save({ contact: original });

    expect(await addressBook.readContact('zack')).toEqual(original);
  });
});

describe('a new contact', () => {
  test('is added with every field and its photo', async () => {
    const { addressBook, save } = await startCreating();

    const contactId = await save({ contact: createCompleteContact(), photo: PHOTO_BYTES });

    expect(omitAssignedValues(await addressBook.readContact(contactId))).toEqual(
      omitAssignedValues(createCompleteContact()),
    );
    expect(await addressBook.readPhoto(contactId)).toEqual(PHOTO_BYTES);
  });

  test('is saved where notes are not supported', async () => {
    const { addressBook, save } = await startCreating();
    addressBook.supportsNotes = false;

    await expect(save({ contact: createCompleteContact() })).resolves.toBe('contact-1');
  });

  test('a retry after a partial failure updates the same contact', async () => {
    const { addressBook, save } = await startCreating();
    refuseNextPhotoWrite(addressBook);
    await expect(save({ contact: createCompleteContact(), photo: PHOTO_BYTES })).rejects.toThrow();
    const phones = [{ label: 'mobile', number: '555-0100' }];

    const contactId = await save({
      contact: createCompleteContact({ phones }),
      photo: PHOTO_BYTES,
    });

    expect(await addressBook.listContacts()).toMatchObject([{ id: contactId, phones }]);
    expect(await addressBook.readPhoto(contactId)).toEqual(PHOTO_BYTES);
  });
});
