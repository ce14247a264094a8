import { createIosHarness, FULL_CONTACT } from '../../../support/addressBookHarnesses';
import { Contact as NativeContact } from '../../../support/expoContactsDouble';
import { nativeStore } from '../../../support/nativeContactStore';

describe('iOS address book', () => {
  it('reports limited access', async () => {
    const { addressBook } = createIosHarness();
    nativeStore.permission.accessPrivileges = 'limited';
    expect(await addressBook.getPermission()).toBe('limited');
  });

  it('does not call a contact missing when the listing fails too', async () => {
    const { addressBook } = createIosHarness();
    nativeStore.isListingBroken = true;
    await expect(addressBook.readContact('404')).rejects.toMatchObject({ code: 'readFailed' });
  });

  it('confirms its own delete without a listing', async () => {
    const { addressBook } = createIosHarness();
    const contactId = await addressBook.addContact(FULL_CONTACT);
    await addressBook.deleteContact(contactId);
    nativeStore.isListingBroken = true;
    expect(await addressBook.readContact(contactId)).toBeNull();
  });

  it('leaves no contact behind when the birthday of a new one is refused', async () => {
    const { addressBook } = createIosHarness();
    jest.spyOn(NativeContact.prototype, 'setBirthday').mockRejectedValueOnce(new Error('refused'));

    await expect(addressBook.addContact(FULL_CONTACT)).rejects.toMatchObject({
      code: 'writeRefused',
    });
    expect(nativeStore.records.size).toBe(0);
  });

  describe('without the notes entitlement', () => {
    it('adds a contact without its note', async () => {
      const { addressBook } = createIosHarness({ supportsNotes: false });
      const contactId = await addressBook.addContact(FULL_CONTACT);
      expect(await addressBook.readContact(contactId)).toMatchObject({ company: 'Acme', note: '' });
    });

    it('patches the other fields and keeps the stored note', async () => {
      const { addressBook } = createIosHarness({ supportsNotes: false });
      const record = nativeStore.insertRecord({ note: 'Private' });
      await addressBook.patchContact(record.id, { company: 'Globex', note: '' });
      expect(record).toMatchObject({ company: 'Globex', note: 'Private' });
    });
  });
});
