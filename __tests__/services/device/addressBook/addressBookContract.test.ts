import { createContact, toContactSummary } from '../../../../src/services/contacts/contact';
import {
  ALL_HARNESSES,
  FULL_CONTACT,
  omitAssignedValues,
  PHOTO,
} from '../../../support/addressBookHarnesses';
import { createPerson } from '../../../support/createPerson';

const CONTACT_METHODS = [
  ['patchContact', { company: 'Globex' }],
  ['deleteContact', undefined],
  ['readNickname', undefined],
  ['setNickname', 'ZT'],
  ['setNickname', null],
  ['readThumbnailUri', undefined],
  ['readPhoto', undefined],
  ['setPhoto', PHOTO],
];

describe.each(ALL_HARNESSES)('AddressBook contract: %s', (_name, createHarness) => {
  let harness;
  let addressBook;
  let contactId;
  const readContact = () => addressBook.readContact(contactId);

  beforeEach(async () => {
    harness = createHarness();
    addressBook = harness.addressBook;
    contactId = await addressBook.addContact(FULL_CONTACT);
  });

  describe('adding and reading', () => {
    it('reads back every field of an added contact', async () => {
      expect(omitAssignedValues(await readContact())).toEqual(omitAssignedValues(FULL_CONTACT));
    });

    it('reads absent fields as empty', async () => {
      const id = await addressBook.addContact(createContact({ givenName: 'Amy' }));
      expect(await addressBook.readContact(id)).toEqual(createContact({ id, givenName: 'Amy' }));
    });

    it('lists the summary of each contact', async () => {
      expect(await addressBook.listContacts()).toEqual([toContactSummary(await readContact())]);
    });

    it("gives a copy its own row ids, not the original's", async () => {
      const original = await readContact();
      const copy = await addressBook.readContact(await addressBook.addContact(original));
      expect(copy.phones[0].id).not.toBe(original.phones[0].id);
    });

    it('reads a deleted contact as null', async () => {
      await addressBook.deleteContact(contactId);
      expect(await readContact()).toBeNull();
    });
  });

  describe('patching', () => {
    it.each([
      { givenName: 'Zachary' },
      { middleName: '' },
      { phoneticFamily: 'tailor' },
      { jobTitle: 'Director' },
      { note: '' },
      { emails: [] },
      { websites: [] },
      { birthday: { year: null, month: 2, day: 29 } },
      { birthday: null },
      {},
    ])('applies %j and changes nothing else', async (patch) => {
      const before = await readContact();
      await addressBook.patchContact(contactId, patch);
      expect(await readContact()).toEqual({ ...before, ...patch });
    });

    it('adds a birthday to a contact without one', async () => {
      const id = await addressBook.addContact(createPerson('Amy Chen'));
      await addressBook.patchContact(id, { birthday: FULL_CONTACT.birthday });
      expect((await addressBook.readContact(id)).birthday).toEqual(FULL_CONTACT.birthday);
    });

    it('edits one row and keeps the ids and labels of all rows', async () => {
      const [firstPhone, secondPhone] = (await readContact()).phones;
      const phones = [{ ...firstPhone, number: '555-0199' }, secondPhone];
      await addressBook.patchContact(contactId, { phones });
      expect((await readContact()).phones).toEqual(phones);
    });

    it('clears one part of an address', async () => {
      const addresses = [{ ...(await readContact()).addresses[0], region: '' }];
      await addressBook.patchContact(contactId, { addresses });
      expect((await readContact()).addresses).toEqual(addresses);
    });

    it('deletes omitted rows and adds rows without an id', async () => {
      const keptPhone = (await readContact()).phones[1];
      const newPhone = { label: 'work', number: '555-0102' };
      await addressBook.patchContact(contactId, { phones: [keptPhone, newPhone] });
      expect((await readContact()).phones).toEqual([
        keptPhone,
        { ...newPhone, id: expect.any(String) },
      ]);
    });

    it('adds a row that carries the id of another contact, and leaves that one alone', async () => {
      const before = await readContact();
      const id = await addressBook.addContact(createPerson('Amy Chen'));
      await addressBook.patchContact(id, { phones: [{ ...before.phones[0], number: '555-0199' }] });

      expect((await addressBook.readContact(id)).phones).toMatchObject([{ number: '555-0199' }]);
      expect(await readContact()).toEqual(before);
    });

    it('keeps both rows when an id is repeated', async () => {
      const [phone] = (await readContact()).phones;
      await addressBook.patchContact(contactId, { phones: [phone, { ...phone, number: '911' }] });
      expect((await readContact()).phones).toMatchObject([phone, { number: '911' }]);
    });
  });

  describe('nicknames', () => {
    it('changes the nickname and nothing else', async () => {
      await addressBook.setPhoto(contactId, PHOTO);
      const before = await readContact();
      await addressBook.setNickname(contactId, 'Zacky ZT');
      expect(await readContact()).toEqual({ ...before, nickname: 'Zacky ZT' });
    });

    it('sets a first nickname', async () => {
      const id = await addressBook.addContact(createPerson('Amy Chen'));
      await addressBook.setNickname(id, 'AC');
      expect(await addressBook.readNickname(id)).toBe('AC');
    });

    it.each([null, ''])('reads null after writing %j', async (nickname) => {
      await addressBook.setNickname(contactId, nickname);
      expect(await addressBook.readNickname(contactId)).toBeNull();
    });
  });

  describe('photos', () => {
    it('reads back a photo', async () => {
      await addressBook.setPhoto(contactId, PHOTO);
      expect(await addressBook.readPhoto(contactId)).toEqual(PHOTO);
    });

    it('has no photo, thumbnail or image URI after a removal', async () => {
      await addressBook.setPhoto(contactId, PHOTO);
      await addressBook.setPhoto(contactId, null);

      expect(await addressBook.readPhoto(contactId)).toBeNull();
      expect(await addressBook.readThumbnailUri(contactId)).toBeNull();
      expect((await readContact()).imageUri).toBeNull();
    });

    it('changes the thumbnail URI with the photo', async () => {
      await addressBook.setPhoto(contactId, PHOTO);
      const firstUri = await addressBook.readThumbnailUri(contactId);
      await addressBook.setPhoto(contactId, Uint8Array.of(9, 9));
      expect(await addressBook.readThumbnailUri(contactId)).not.toBe(firstUri);
    });
  });

  describe('failures', () => {
    it.each(CONTACT_METHODS)('%s rejects for an unknown id', async (method, argument) => {
      await expect(addressBook[method]('404', argument)).rejects.toMatchObject({
        code: 'notFound',
      });
    });

    it.each([...CONTACT_METHODS, ['readContact', undefined], ['listContacts', undefined]])(
      '%s reports lost permission',
      async (method, argument) => {
        harness.revokePermission();
        await expect(addressBook[method](contactId, argument)).rejects.toMatchObject({
          code: 'permissionDenied',
        });
      },
    );

    it('addContact reports lost permission', async () => {
      harness.revokePermission();
      await expect(addressBook.addContact(FULL_CONTACT)).rejects.toMatchObject({
        code: 'permissionDenied',
      });
    });

    it.each(CONTACT_METHODS.filter(([method]) => !method.startsWith('read')))(
      '%s reports a refused write',
      async (method, argument) => {
        harness.readOnlyIds.add(contactId);
        await expect(addressBook[method](contactId, argument)).rejects.toMatchObject({
          code: 'writeRefused',
        });
      },
    );

    it('reveals an ignored write in the read that follows', async () => {
      harness.ignoredWriteIds.add(contactId);
      await addressBook.setNickname(contactId, 'ZT');
      expect(await addressBook.readNickname(contactId)).toBe('Zacky');
    });
  });

  it('notifies a listener until it unsubscribes', async () => {
    const listener = jest.fn();
    const unsubscribe = addressBook.subscribeToChanges(listener);
    await addressBook.setNickname(contactId, 'ZT');
    unsubscribe();
    await addressBook.setNickname(contactId, null);
    expect(listener.mock.calls).toEqual([[]]);
  });
});
