import { createContactSaver } from '../../../../src/services/contacts/contactSaver';
import {
  moveToRecycleBin,
  restoreDeletedContact,
} from '../../../../src/services/contacts/recycleBin';
import { addContactWithPhoto } from '../../../../src/services/contacts/saveContact';
import {
  insertGroup,
  insertGroupMembers,
  readGroupIdsOfContact,
} from '../../../../src/services/database/groupRepository';
import {
  ALL_HARNESSES,
  FULL_CONTACT,
  omitAssignedValues,
  PHOTO,
} from '../../../support/addressBookHarnesses';
import { createPerson } from '../../../support/createPerson';
import { createTaggingFixture, LETTERS, RESTORE } from '../../../support/createTaggingFixture';

/** Stored fields that the app neither reads nor shows. */
const UNSHOWN_FIELDS = {
  phoneticMiddleName: 'lee',
  phoneticCompanyName: 'akmee',
  relations: [{ id: 'relation', label: 'sister', name: 'Ann' }],
};

describe.each(ALL_HARNESSES)('Workflows on %s', (_name, createHarness) => {
  let harness;
  let addressBook;
  let fixture;
  let contactId;

  beforeEach(async () => {
    harness = createHarness();
    addressBook = harness.addressBook;
    fixture = await createTaggingFixture([], { addressBook });
    contactId = await addContactWithPhoto(addressBook, FULL_CONTACT, PHOTO);
    Object.assign(harness.getStoredRecord(contactId), structuredClone(UNSHOWN_FIELDS));
  });

  async function saveEdit(changes) {
    const original = await addressBook.readContact(contactId);
    const saveContact = createContactSaver(fixture.dependencies, original);
    await saveContact({ contact: { ...original, ...changes } });
    return original;
  }

  describe('editing', () => {
    it.each([{ givenName: 'Zachary' }, { company: 'Globex' }, { nickname: 'Z' }, { emails: [] }])(
      'saves %j and leaves the photo, labels, note and unshown fields untouched',
      async (changes) => {
        const original = await saveEdit(changes);

        expect(await addressBook.readContact(contactId)).toEqual({ ...original, ...changes });
        expect(await addressBook.readPhoto(contactId)).toEqual(PHOTO);
        expect(harness.getStoredRecord(contactId)).toMatchObject(UNSHOWN_FIELDS);
      },
    );

    it('rejects a save that the address book ignores', async () => {
      harness.ignoredWriteIds.add(contactId);
      await expect(saveEdit({ company: 'Globex' })).rejects.toMatchObject({ code: 'writeRefused' });
    });
  });

  describe('deleting', () => {
    it('restores every modelled field, the photo and the group membership', async () => {
      const groupId = insertGroup(fixture.database, 'Family');
      insertGroupMembers(fixture.database, groupId, [contactId]);

      const deletedContactId = await moveToRecycleBin(fixture.dependencies, contactId);
      expect(await addressBook.listContacts()).toEqual([]);
      const restoredId = await restoreDeletedContact(fixture.dependencies, deletedContactId);

      const restored = await addressBook.readContact(restoredId);
      expect(omitAssignedValues(restored)).toEqual(omitAssignedValues(FULL_CONTACT));
      expect(await addressBook.readPhoto(restoredId)).toEqual(PHOTO);
      expect(readGroupIdsOfContact(fixture.database, restoredId)).toEqual([groupId]);
    });

    it('leaves a namesake alone', async () => {
      const namesakeId = await addressBook.addContact(FULL_CONTACT);
      const namesake = await addressBook.readContact(namesakeId);
      await moveToRecycleBin(fixture.dependencies, contactId);
      expect(await addressBook.readContact(namesakeId)).toEqual(namesake);
    });

    it('rejects a delete that the address book ignores', async () => {
      harness.ignoredWriteIds.add(contactId);
      await expect(moveToRecycleBin(fixture.dependencies, contactId)).rejects.toMatchObject({
        code: 'writeRefused',
      });
    });
  });

  describe('tagging', () => {
    let plainId;

    beforeEach(async () => {
      plainId = await addressBook.addContact(createPerson('Amy Chen', '555-0150'));
    });

    it('adds tags to the nicknames and changes nothing else', async () => {
      const [fullContact, plainContact] = await addressBook.listContacts();
      await fixture.runRequest(LETTERS);

      expect(await addressBook.listContacts()).toEqual([
        { ...fullContact, nickname: expect.stringMatching(/^Zacky \S/) },
        { ...plainContact, nickname: expect.stringContaining('AC') },
      ]);
    });

    it('returns the stored records to their original state on restore', async () => {
      const readRecords = () =>
        [contactId, plainId].map((id) => ({ nickname: null, ...harness.getStoredRecord(id) }));
      const originalRecords = JSON.stringify(readRecords());

      const batch = await fixture.runRequest(LETTERS);
      await fixture.runRequest(RESTORE);

      expect(batch.counts.written).toBe(2);
      expect(JSON.stringify(readRecords())).toBe(originalRecords);
    });

    it('counts a write that changes nothing as failed', async () => {
      harness.ignoredWriteIds.add(plainId);
      const { counts } = await fixture.runRequest(LETTERS);
      expect(counts).toMatchObject({ written: 1, failed: 1 });
    });
  });
});
