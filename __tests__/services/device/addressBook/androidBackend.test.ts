import { createAndroidHarness } from '../../../support/addressBookHarnesses';
import { Contact as NativeContact } from '../../../support/expoContactsDouble';
import { nativeStore } from '../../../support/nativeContactStore';

const MAIDEN_NAME = { label: 'maidenName', name: 'Smith' };
const BIRTHDAY = { year: 1990, month: 3, day: 15 };

describe('Android address book', () => {
  let addressBook;

  beforeEach(() => {
    ({ addressBook } = createAndroidHarness());
  });

  describe('note rows of linked entries', () => {
    it('reads a note that precedes an empty note row', async () => {
      const { id } = nativeStore.insertRecord({ firstNoteRow: { note: 'Gate 4' }, note: null });
      expect((await addressBook.readContact(id)).note).toBe('Gate 4');
    });

    it.each([null, 'Gate 4'])('clears the displayed note when the last row is %j', async (note) => {
      const { id } = nativeStore.insertRecord({ firstNoteRow: { note: 'Gate 4' }, note });
      await addressBook.patchContact(id, { note: '' });
      expect((await addressBook.readContact(id)).note).toBe('');
    });

    it('does not clear a note that was not displayed', async () => {
      const record = nativeStore.insertRecord({ firstNoteRow: { note: 'Gate 4' }, note: 'Vegan' });
      await addressBook.patchContact(record.id, { note: '' });
      expect(record.firstNoteRow.note).toBe('Gate 4');
    });
  });

  describe('extra-name rows', () => {
    it.each(['maidenName', 'shortName', 'initials'])(
      'never reads %s as a nickname',
      async (label) => {
        const { id } = nativeStore.insertRecord({ extraNames: [{ label, name: 'Smith' }] });
        expect(await addressBook.readNickname(id)).toBeNull();
      },
    );

    it('adds a default row beside a maiden name', async () => {
      const record = nativeStore.insertRecord({ extraNames: [MAIDEN_NAME] });
      await addressBook.setNickname(record.id, 'ZT');
      expect(record.extraNames).toMatchObject([MAIDEN_NAME, { label: 'default', name: 'ZT' }]);
    });

    it('writes only the default row when there are several', async () => {
      const alias = { label: 'otherName', name: 'Red' };
      const record = nativeStore.insertRecord({
        extraNames: [alias, { label: 'default', name: 'Zacky' }],
      });
      await addressBook.setNickname(record.id, 'Zacky ZT');
      expect(record.extraNames).toMatchObject([alias, { name: 'Zacky ZT' }]);
    });

    it('keeps the custom label of the row that it writes', async () => {
      const record = nativeStore.insertRecord({ extraNames: [{ label: 'Gamer tag', name: 'Z' }] });
      await addressBook.setNickname(record.id, 'Z ZT');
      expect(record.extraNames).toMatchObject([{ label: 'Gamer tag', name: 'Z ZT' }]);
    });

    it('does not give a row without a type a custom label', async () => {
      const record = nativeStore.insertRecord({ extraNames: [{ label: null, name: 'Z' }] });
      await addressBook.setNickname(record.id, 'Z ZT');
      expect(record.extraNames).toMatchObject([{ label: 'default' }]);
    });

    it('deletes the only nickname row on clearing', async () => {
      const record = nativeStore.insertRecord({
        extraNames: [MAIDEN_NAME, { label: 'default', name: 'ZT' }],
      });
      await addressBook.setNickname(record.id, null);
      expect(record.extraNames).toMatchObject([MAIDEN_NAME]);
    });

    it('clears one of two nickname rows without promoting or losing the other', async () => {
      const secondRow = { label: 'default', name: 'Red' };
      const record = nativeStore.insertRecord({
        extraNames: [{ label: 'default', name: 'Zacky' }, secondRow],
      });
      await addressBook.setNickname(record.id, null);

      expect(await addressBook.readNickname(record.id)).toBeNull();
      expect(record.extraNames[1]).toMatchObject(secondRow);
    });
  });

  describe('date rows', () => {
    const MALFORMED_ROW = { label: 'birthday', date: '15/03/1990' };

    it('removes the birthday of each linked account and keeps an anniversary', async () => {
      const anniversary = { label: 'anniversary', date: { month: 6, day: 1 } };
      const birthdayRow = { label: 'birthday', date: BIRTHDAY };
      const record = nativeStore.insertRecord({ dates: [birthdayRow, anniversary, birthdayRow] });
      await addressBook.patchContact(record.id, { birthday: null });
      expect(record.dates).toMatchObject([anniversary]);
    });

    it('lists a contact with a malformed date', async () => {
      nativeStore.insertRecord({ dates: [MALFORMED_ROW] });
      expect(await addressBook.listContacts()).toHaveLength(1);
    });

    it('reads a contact with a malformed date as having no birthday', async () => {
      const { id } = nativeStore.insertRecord({ givenName: 'Zack', dates: [MALFORMED_ROW] });
      expect(await addressBook.readContact(id)).toMatchObject({
        givenName: 'Zack',
        birthday: null,
      });
    });

    it('refuses a birthday that it could not read back', async () => {
      const { id } = nativeStore.insertRecord({ dates: [MALFORMED_ROW] });
      await expect(addressBook.patchContact(id, { birthday: BIRTHDAY })).rejects.toMatchObject({
        code: 'writeRefused',
      });
    });

    it('does not take another failure of the date query for an absent birthday', async () => {
      const { id } = nativeStore.insertRecord({ dates: [{ label: 'birthday', date: BIRTHDAY }] });
      jest
        .spyOn(NativeContact.prototype, 'getDetails')
        .mockResolvedValueOnce({ id })
        .mockRejectedValueOnce(new Error('Cursor returned by query is null'));
      await expect(addressBook.readContact(id)).rejects.toMatchObject({ code: 'readFailed' });
    });
  });
});
