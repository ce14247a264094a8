import { restoreDeletedContact } from '../../../src/services/contacts/recycleBin';
import { deleteForever } from '../../../src/services/contacts/recycleBinRetention';
import { readOperations } from '../../../src/services/database/operationRepository';
import { readQuickDials, saveQuickDial } from '../../../src/services/database/quickDialRepository';
import { readDeletedContacts } from '../../../src/services/database/recycleBinRepository';
import { mergeContacts } from '../../../src/services/duplicates/mergeContacts';
import { undoMerge } from '../../../src/services/duplicates/undoMerge';
import { findUndoneOperationIds } from '../../../src/services/tagging/operation';
import { createMergeFixture, MERGE_SELECTION, readPeople } from '../../support/createMergeFixture';

async function createMergedFixture() {
  const fixture = await createMergeFixture();
  const originalPeople = await readPeople(fixture);
  const operationId = await mergeContacts(fixture, MERGE_SELECTION);
  await fixture.relaunchApp();
  return { ...fixture, originalPeople, operationId, undo: () => undoMerge(fixture, operationId) };
}

test('every contact returns to its state before the merge', async () => {
  const fixture = await createMergedFixture();
  await fixture.undo();
  expect(await readPeople(fixture)).toEqual(fixture.originalPeople);
});

test('the history marks the merge as undone', async () => {
  const { database, operationId, undo } = await createMergedFixture();
  await undo();
  expect(findUndoneOperationIds(readOperations(database))).toEqual(new Set([operationId]));
});

test('a second undo changes nothing', async () => {
  const fixture = await createMergedFixture();
  await fixture.undo();
  await fixture.undo();
  expect(await readPeople(fixture)).toEqual(fixture.originalPeople);
});

test('the undo follows a changed id of the kept contact', async () => {
  const fixture = await createMergedFixture();
  fixture.addressBook.changeContactId('kept', 'synced');
  await fixture.relaunchApp();
  await fixture.undo();
  expect(await readPeople(fixture)).toEqual(fixture.originalPeople);
});

test('a member that the user has already restored is not added twice', async () => {
  const fixture = await createMergedFixture();
  await restoreDeletedContact(fixture, readDeletedContacts(fixture.database)[0].id);
  await fixture.undo();
  expect(await readPeople(fixture)).toEqual(fixture.originalPeople);
});

test('the undo is refused when a member was deleted forever', async () => {
  const fixture = await createMergedFixture();
  const mergedPeople = await readPeople(fixture);
  deleteForever(fixture.database, [readDeletedContacts(fixture.database)[0].id]);
  await expect(fixture.undo()).rejects.toMatchObject({ code: 'notFound' });
  expect(await readPeople(fixture)).toEqual(mergedPeople);
});

describe('edits made since the merge', () => {
  async function undoAfterPatch(createPatch) {
    const { addressBook, undo } = await createMergedFixture();
    await addressBook.patchContact('kept', createPatch(await addressBook.readContact('kept')));
    await undo();
    return addressBook.readContact('kept');
  }

  test('an edited note stays', async () => {
    const contact = await undoAfterPatch(() => ({ note: 'Paid for lunch' }));
    expect(contact.note).toBe('Paid for lunch');
  });

  test('an edited name stays whole', async () => {
    const contact = await undoAfterPatch(() => ({ givenName: 'Zachary' }));
    expect(contact).toMatchObject({ givenName: 'Zachary', familyName: 'Taylor' });
  });

  test('a corrected number and a new number stay', async () => {
    const contact = await undoAfterPatch(({ phones: [firstPhone, ...otherPhones] }) => ({
      phones: [{ ...firstPhone, number: '111' }, ...otherPhones, { label: 'home', number: '222' }],
    }));
    expect(contact.phones.map((phone) => phone.number)).toEqual(['111', '222']);
  });

  test('a new photo stays', async () => {
    const { addressBook, undo } = await createMergedFixture();
    await addressBook.setPhoto('kept', Uint8Array.of(1, 2));
    await undo();
    expect(await addressBook.readPhoto('kept')).toEqual(Uint8Array.of(1, 2));
  });

  test('new nickname words stay', async () => {
    const { addressBook, undo } = await createMergedFixture();
    await addressBook.setNickname('kept', 'Skipper Zacky ZT');
    await undo();
    expect(await addressBook.readNickname('kept')).toBe('Skipper ZT');
  });

  test('a reassigned quick dial stays', async () => {
    const { database, undo } = await createMergedFixture();
    const quickDial = { slot: 2, contactId: 'kept', number: '206-555-0117' };
    saveQuickDial(database, quickDial);
    await undo();
    expect(readQuickDials(database)).toEqual([quickDial]);
  });
});

test('no value is removed when the restored contacts are linked to the kept contact', async () => {
  const { addressBook, undo } = await createMergedFixture();
  const { phones } = await addressBook.readContact('kept');
  // Android answers with the id of the contact to which it has linked the new entry.
  jest.spyOn(addressBook, 'addContact').mockResolvedValue('kept');
  await undo();
  expect((await addressBook.readContact('kept')).phones).toEqual(expect.arrayContaining(phones));
});
