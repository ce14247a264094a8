import { readEntries, readOperations } from '../../../src/services/database/operationRepository';
import { readDeletedContacts } from '../../../src/services/database/recycleBinRepository';
import { findDuplicateGroups } from '../../../src/services/duplicates/findDuplicateGroups';
import { mergeAllGroups } from '../../../src/services/duplicates/mergeAllGroups';
import { mergeContacts } from '../../../src/services/duplicates/mergeContacts';
import { InMemoryAddressBook } from '../../../dev/standIns/InMemoryAddressBook';
import { PHOTO_BYTES } from '../../support/createCompleteContact';
import { createJobControl } from '../../support/createJobControl';
import { createMergeFixture, MERGE_SELECTION, readPeople } from '../../support/createMergeFixture';
import { createPerson } from '../../support/createPerson';
import { createTestDatabase } from '../../support/createTestDatabase';

describe('mergeContacts', () => {
  async function createMergedFixture() {
    const fixture = await createMergeFixture();
    const operationId = await mergeContacts(fixture, MERGE_SELECTION);
    await fixture.relaunchApp();
    return { ...fixture, operationId };
  }

  test('one contact remains, with the fields and the photo of the others', async () => {
    expect(await readPeople(await createMergedFixture())).toMatchObject([
      {
        familyName: 'Taylor',
        nickname: 'Skipper Zacky',
        phones: [{ label: 'mobile' }, { label: 'Boat' }, { number: '206-555-0117' }],
        emails: [{ address: 'ZACK@example.com' }],
        note: 'Met at the boat show\n\nOwes me lunch',
        birthday: { month: 2, day: 29 },
        photo: PHOTO_BYTES,
      },
    ]);
  });

  test('the kept contact takes the groups, quick dials and calls', async () => {
    expect(await readPeople(await createMergedFixture())).toMatchObject([
      { groupNames: ['Family', 'Clients'], quickDialCount: 1, callCount: 1 },
    ]);
  });

  test('the others are in the recycle bin', async () => {
    const { database } = await createMergedFixture();
    const deletedIds = readDeletedContacts(database).map((entry) => entry.snapshot.id);
    expect(deletedIds.sort()).toEqual(MERGE_SELECTION.otherIds);
  });

  test('a finished merge operation is logged', async () => {
    const { database } = await createMergedFixture();
    expect(readOperations(database)).toMatchObject([
      { request: { kind: 'merge', contactCount: 3 }, finishedAt: expect.any(Number) },
    ]);
  });

  test('the nickname change is logged under the merge', async () => {
    const { database, operationId } = await createMergedFixture();
    expect(readEntries(database, operationId)).toMatchObject([
      { before: 'Skipper', after: 'Skipper Zacky' },
    ]);
  });

  test.each(['readOnlyIds', 'ignoredWriteIds'])(
    'a kept contact among the %s leaves every contact and the history unchanged',
    async (fault) => {
      const fixture = await createMergeFixture();
      const people = await readPeople(fixture);
      fixture.addressBook[fault].add('kept');
      await expect(mergeContacts(fixture, MERGE_SELECTION)).rejects.toMatchObject({
        code: 'writeRefused',
      });
      expect([await readPeople(fixture), readOperations(fixture.database)]).toEqual([people, []]);
    },
  );

  test('nothing is deleted when the address book drops one added row', async () => {
    const fixture = await createMergeFixture();
    const { addressBook } = fixture;
    const patchContact = addressBook.patchContact.bind(addressBook);
    addressBook.patchContact = (id, patch) =>
      patchContact(id, { ...patch, phones: patch.phones.slice(1) });
    await expect(mergeContacts(fixture, MERGE_SELECTION)).rejects.toThrow('lacks a merged value');
    expect(await addressBook.listContacts()).toHaveLength(3);
  });

  test('nothing is written when a member no longer exists', async () => {
    const fixture = await createMergeFixture();
    await fixture.addressBook.deleteContact('sparse');
    const people = await readPeople(fixture);
    await expect(mergeContacts(fixture, MERGE_SELECTION)).rejects.toMatchObject({
      code: 'notFound',
    });
    expect(await readPeople(fixture)).toEqual(people);
  });

  test('the kept contact cannot also be merged away', async () => {
    const selection = { keptId: 'kept', otherIds: ['kept'] };
    await expect(mergeContacts(await createMergeFixture(), selection)).rejects.toThrow('keptId');
  });
});

describe('mergeAllGroups', () => {
  async function createGroupsFixture() {
    const addressBook = new InMemoryAddressBook([
      createPerson('Ann Lee', '4155550100', { id: 'ann' }),
      createPerson('Ann Lee', '4155550100', { company: 'Harbor' }),
      createPerson('Bob Ray', '4155550101'),
      createPerson('Bob Ray', '4155550101'),
      createPerson('Cy Fox', '4155550102'),
      createPerson('Di Fox', '4155550102'),
      createPerson('Ed Poe', '4155550103'),
      createPerson('Ed Poe', '4155550104'),
    ]);
    const dependencies = { database: await createTestDatabase(), addressBook, defaultRegion: 'US' };
    const groups = await findDuplicateGroups(await addressBook.listContacts(), dependencies);
    const mergeAll = (control = createJobControl()) =>
      mergeAllGroups(dependencies, groups, control);
    return { addressBook, groups, mergeAll };
  }

  test('leaves out namesakes and different names on one number', async () => {
    const { addressBook, mergeAll } = await createGroupsFixture();
    await mergeAll();
    const names = (await addressBook.listContacts()).map((contact) => contact.givenName);
    expect(names).toEqual(['Ann', 'Bob', 'Cy', 'Di', 'Ed', 'Ed']);
  });

  test('reports a refused group and goes on', async () => {
    const { addressBook, groups, mergeAll } = await createGroupsFixture();
    addressBook.readOnlyIds.add('ann');
    expect(await mergeAll()).toMatchObject({
      operationIds: [expect.any(Number)],
      failedGroups: [groups[0]],
    });
  });

  test('a cancellation stops after the current group', async () => {
    const { mergeAll } = await createGroupsFixture();
    expect(await mergeAll(createJobControl({ cancelAfterCount: 1 }))).toMatchObject({
      operationIds: [expect.any(Number)],
      remainingGroupCount: 1,
    });
  });

  test('a lost permission stops the job', async () => {
    const { addressBook, mergeAll } = await createGroupsFixture();
    addressBook.state.permission = 'denied';
    await expect(mergeAll()).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});
