import { moveToRecycleBin } from '../../../../src/services/contacts/recycleBin';
import { DEVICE_HARNESSES, FULL_CONTACT, PHOTO } from '../../../support/addressBookHarnesses';
import { createTestDatabase } from '../../../support/createTestDatabase';
import { File, files } from '../../../support/expoFileSystemDouble';
import { nativeStore } from '../../../support/nativeContactStore';

afterEach(() => jest.restoreAllMocks());

describe.each(DEVICE_HARNESSES)('DeviceAddressBook: %s', (_name, createHarness) => {
  let addressBook;

  beforeEach(() => {
    ({ addressBook } = createHarness());
  });

  it.each(['readContact', 'readNickname', 'readPhoto', 'readThumbnailUri'])(
    '%s reports a failed read as readFailed, not as an empty value',
    async (method) => {
      const contactId = await addressBook.addContact(FULL_CONTACT);
      nativeStore.unreadableIds.add(contactId);
      await expect(addressBook[method](contactId)).rejects.toMatchObject({ code: 'readFailed' });
    },
  );

  it('reports a failed listing as readFailed', async () => {
    nativeStore.isListingBroken = true;
    await expect(addressBook.listContacts()).rejects.toMatchObject({ code: 'readFailed' });
  });

  it('reports a photo file that cannot be opened as readFailed', async () => {
    const { id } = nativeStore.insertRecord({ photo: PHOTO });
    jest.spyOn(File.prototype, 'bytes').mockRejectedValue(new Error('I/O error'));
    await expect(addressBook.readPhoto(id)).rejects.toMatchObject({ code: 'readFailed' });
  });

  it('keeps a contact whose photo cannot be read for the snapshot', async () => {
    const record = nativeStore.insertRecord({ givenName: 'Zack', photo: PHOTO });
    const dependencies = { addressBook, database: await createTestDatabase() };
    jest.spyOn(File.prototype, 'bytes').mockRejectedValue(new Error('I/O error'));

    await expect(moveToRecycleBin(dependencies, record.id)).rejects.toThrow();
    expect(nativeStore.records.has(record.id)).toBe(true);
  });

  it('lists contacts without writing image files', async () => {
    nativeStore.insertRecord({ photo: PHOTO });
    await addressBook.listContacts();
    expect(files.size).toBe(0);
  });

  it('deletes its temporary files after a refused photo write', async () => {
    const { id } = nativeStore.insertRecord({});
    nativeStore.readOnlyIds.add(id);
    await expect(addressBook.setPhoto(id, PHOTO)).rejects.toThrow();
    expect(files.size).toBe(0);
  });

  it('reads a missing label as other', async () => {
    const { id } = nativeStore.insertRecord({ phones: [{ label: null, number: '555-0100' }] });
    expect((await addressBook.readContact(id)).phones).toMatchObject([{ label: 'other' }]);
  });

  it('does not write back the label of an edited row', async () => {
    const record = nativeStore.insertRecord({ phones: [{ label: null, number: '555-0100' }] });
    const [phone] = (await addressBook.readContact(record.id)).phones;
    await addressBook.patchContact(record.id, { phones: [{ ...phone, number: '555-0199' }] });
    expect(record.phones).toMatchObject([{ label: null, number: '555-0199' }]);
  });

  it('leaves the formatted text of an address alone when another is added', async () => {
    const address = { label: 'home', city: 'Austin', formattedAddress: 'Austin, by the lake' };
    const record = nativeStore.insertRecord({ addresses: [address] });
    const { addresses } = await addressBook.readContact(record.id);
    await addressBook.patchContact(record.id, {
      addresses: [...addresses, ...FULL_CONTACT.addresses],
    });
    expect(record.addresses[0]).toMatchObject(address);
  });
});
