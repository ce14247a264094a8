import { sql } from 'drizzle-orm';

import {
  moveToRecycleBin,
  reconcileRecycleBin,
  restoreDeletedContact,
} from '../../../src/services/contacts/recycleBin';
import { moveContactsToRecycleBin } from '../../../src/services/contacts/recycleBinJobs';
import {
  deleteGroup,
  insertGroup,
  insertGroupMembers,
  readGroupIdsOfContact,
} from '../../../src/services/database/groupRepository';
import { readDeletedContacts } from '../../../src/services/database/recycleBinRepository';
import { AddressBookError } from '../../../src/services/platform/addressBook';
import {
  createCompleteContact,
  omitAssignedValues,
  PHOTO_BYTES,
} from '../../support/createCompleteContact';
import { createJobControl } from '../../support/createJobControl';
import { createPerson } from '../../support/createPerson';
import { createRecycleBinFixture } from '../../support/createRecycleBinFixture';

async function listContactIds({ addressBook }) {
  return (await addressBook.listContacts()).map((contact) => contact.id);
}

function readAllEntries({ database }) {
  return database.all(sql`SELECT id FROM deleted_contacts`);
}

describe('deleting', () => {
  test('moves the contact from the address book to the recycle bin', async () => {
    const fixture = await createRecycleBinFixture();

    const id = await moveToRecycleBin(fixture, 'zack');

    expect(await listContactIds(fixture)).toEqual([]);
    expect(readDeletedContacts(fixture.database)).toMatchObject([
      { id, snapshot: { givenName: 'Zack' } },
    ]);
  });

  test('leaves a namesake alone', async () => {
    const fixture = await createRecycleBinFixture({
      otherContacts: [createCompleteContact({ id: 'namesake' })],
    });

    await moveToRecycleBin(fixture, 'zack');

    expect(await listContactIds(fixture)).toEqual(['namesake']);
  });

  test('deletes nothing when the snapshot cannot be stored', async () => {
    const fixture = await createRecycleBinFixture();
    fixture.database.run(sql`DROP TABLE deleted_contact_photos`);

    await expect(moveToRecycleBin(fixture, 'zack')).rejects.toThrow();

    expect(await listContactIds(fixture)).toEqual(['zack']);
    expect(readAllEntries(fixture)).toEqual([]);
  });

  test('deletes nothing when the photo cannot be read', async () => {
    const fixture = await createRecycleBinFixture();
    jest
      .spyOn(fixture.addressBook, 'readPhoto')
      .mockRejectedValue(new AddressBookError('readFailed', 'Photo read failed'));

    await expect(moveToRecycleBin(fixture, 'zack')).rejects.toThrow();

    expect(await listContactIds(fixture)).toEqual(['zack']);
  });

  test.each(['readOnlyIds', 'ignoredWriteIds'])(
    'leaves no entry for a contact in %s',
    async (setName) => {
      const fixture = await createRecycleBinFixture();
      fixture.addressBook[setName].add('zack');

      await expect(moveToRecycleBin(fixture, 'zack')).rejects.toMatchObject({
        code: 'writeRefused',
      });

      expect(readAllEntries(fixture)).toEqual([]);
      expect(readGroupIdsOfContact(fixture.database, 'zack')).toEqual([fixture.groupId]);
    },
  );

  test('keeps the snapshot when the delete rejects after taking effect', async () => {
    const fixture = await createRecycleBinFixture();
    jest.spyOn(fixture.addressBook, 'deleteContact').mockImplementation(async (contactId) => {
      fixture.addressBook.state.contacts.delete(contactId);
      throw new AddressBookError('writeRefused', 'Delete timed out');
    });

    await moveToRecycleBin(fixture, 'zack');

    expect(readDeletedContacts(fixture.database)).toHaveLength(1);
  });

  test.each([{ emails: [] }, { nickname: null }])(
    'keeps the snapshot when the delete leaves a contact with %j',
    async (remainingFields) => {
      const fixture = await createRecycleBinFixture();
      jest.spyOn(fixture.addressBook, 'deleteContact').mockImplementation(async (id) => {
        fixture.addressBook.state.contacts.set(
          id,
          createCompleteContact({ id, ...remainingFields }),
        );
      });

      await moveToRecycleBin(fixture, 'zack');

      expect(readDeletedContacts(fixture.database)).toHaveLength(1);
    },
  );

  test('listing the recycle bin reads no photo', async () => {
    const fixture = await createRecycleBinFixture();
    await moveToRecycleBin(fixture, 'zack');
    fixture.database.run(sql`DROP TABLE deleted_contact_photos`);

    expect(readDeletedContacts(fixture.database)[0].snapshot.imageUri).toBeNull();
  });
});

describe('restoring', () => {
  test('returns every field, the photo and the group membership', async () => {
    const fixture = await createRecycleBinFixture();
    const { addressBook, database, groupId } = fixture;

    const contactId = await restoreDeletedContact(fixture, await moveToRecycleBin(fixture, 'zack'));

    expect(omitAssignedValues(await addressBook.readContact(contactId))).toEqual(
      omitAssignedValues(createCompleteContact()),
    );
    expect(await addressBook.readPhoto(contactId)).toEqual(PHOTO_BYTES);
    expect(readGroupIdsOfContact(database, contactId)).toEqual([groupId]);
    expect(readAllEntries(fixture)).toEqual([]);
  });

  test('writes a birthday that the address book dropped on creation', async () => {
    const fixture = await createRecycleBinFixture();
    const { addressBook } = fixture;
    const id = await moveToRecycleBin(fixture, 'zack');
    const addContact = addressBook.addContact.bind(addressBook);
    addressBook.addContact = (contact) => addContact({ ...contact, birthday: null });

    const contactId = await restoreDeletedContact(fixture, id);

    expect((await addressBook.readContact(contactId)).birthday).toEqual(
      createCompleteContact().birthday,
    );
  });

  test('skips a group that was deleted meanwhile', async () => {
    const fixture = await createRecycleBinFixture();
    const id = await moveToRecycleBin(fixture, 'zack');
    deleteGroup(fixture.database, fixture.groupId);

    const contactId = await restoreDeletedContact(fixture, id);

    expect(readGroupIdsOfContact(fixture.database, contactId)).toEqual([]);
  });

  test('takes no rows from a person who was given the old id', async () => {
    const fixture = await createRecycleBinFixture({
      otherContacts: [createPerson('Anna Berg', '555-0198', { id: 'anna' })],
    });
    const { addressBook, database } = fixture;
    const familyId = insertGroup(database, 'Family');
    insertGroupMembers(database, familyId, ['anna']);
    const id = await moveToRecycleBin(fixture, 'zack');
    addressBook.changeContactId('anna', 'zack');
    await fixture.loadAddressBook();

    const contactId = await restoreDeletedContact(fixture, id);

    expect(readGroupIdsOfContact(database, 'zack')).toEqual([familyId]);
    expect(readGroupIdsOfContact(database, contactId)).toEqual([fixture.groupId]);
  });

  test('inherits no rows from the previous holder of the new id', async () => {
    const fixture = await createRecycleBinFixture({
      otherContacts: [createPerson('Anna Berg', '555-0198', { id: 'contact-1' })],
    });
    const { addressBook, database } = fixture;
    insertGroupMembers(database, insertGroup(database, 'Family'), ['contact-1']);
    await addressBook.deleteContact('contact-1');

    const contactId = await restoreDeletedContact(fixture, await moveToRecycleBin(fixture, 'zack'));

    expect(contactId).toBe('contact-1');
    expect(readGroupIdsOfContact(database, contactId)).toEqual([fixture.groupId]);
  });

  test('a retry after an ignored photo write adds no second contact', async () => {
    const fixture = await createRecycleBinFixture();
    const id = await moveToRecycleBin(fixture, 'zack');
    fixture.addressBook.ignoredWriteIds.add('contact-1');
    await expect(restoreDeletedContact(fixture, id)).rejects.toMatchObject({
      code: 'writeRefused',
    });
    fixture.addressBook.ignoredWriteIds.clear();

    await restoreDeletedContact(fixture, id);

    expect(await listContactIds(fixture)).toEqual(['contact-1']);
    expect(await fixture.addressBook.readPhoto('contact-1')).toEqual(PHOTO_BYTES);
  });

  test('a restore that cannot be completed at launch stays in the recycle bin', async () => {
    const fixture = await createRecycleBinFixture();
    const id = await moveToRecycleBin(fixture, 'zack');
    fixture.addressBook.readOnlyIds.add('contact-1');
    await expect(restoreDeletedContact(fixture, id)).rejects.toThrow();

    await reconcileRecycleBin(fixture);

    expect(readDeletedContacts(fixture.database)).toMatchObject([{ id }]);
  });
});

describe('deleting several contacts', () => {
  const otherContacts = [
    createPerson('Anna Berg', null, { id: 'anna' }),
    createPerson('Ben Okafor', null, { id: 'ben' }),
  ];
  const contactIds = ['zack', 'anna', 'ben'];

  test('a refused contact is counted and the others are deleted', async () => {
    const fixture = await createRecycleBinFixture({ otherContacts });
    fixture.addressBook.readOnlyIds.add('anna');

    const result = await moveContactsToRecycleBin(fixture, contactIds, createJobControl());

    expect(result.failedCount).toBe(1);
    expect(await listContactIds(fixture)).toEqual(['anna']);
  });

  test('cancelling stops after the current contact', async () => {
    const fixture = await createRecycleBinFixture({ otherContacts });

    await moveContactsToRecycleBin(fixture, contactIds, createJobControl({ cancelAfterCount: 1 }));

    expect(await listContactIds(fixture)).toEqual(['anna', 'ben']);
  });

  test('losing permission fails the remaining contacts', async () => {
    const fixture = await createRecycleBinFixture({ otherContacts });
    fixture.addressBook.state.permission = 'denied';

    const result = await moveContactsToRecycleBin(fixture, contactIds, createJobControl());

    expect(result).toEqual({ ids: [], failedCount: 3 });
  });
});
