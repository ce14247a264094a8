import { insertOperation } from '../../src/services/database/operationRepository';
import { findUndoneOperationIds } from '../../src/services/tagging/operation';
import { createFaultyEnvironment } from '../support/createFaultyEnvironment';
import { createPerson } from '../support/createPerson';
import { CLEAR_ALL, createSingleRequest, LETTERS, RESTORE } from '../support/createTaggingFixture';
import { launchStores, waitUntilIdle } from '../support/createTestEnvironment';

const ZACK = createPerson('Zack Taylor', '415-555-0142', { id: 'zack', nickname: 'Skipper' });
const ANNA = createPerson('Anna Berg', '312-555-0198', { id: 'anna' });
const NEW_IDENTITY = { givenName: 'Zed', phones: [{ label: 'mobile', number: '206-555-0117' }] };

let environment;
let addressBook;
let stores;

beforeEach(async () => {
  environment = await createFaultyEnvironment([ZACK, ANNA]);
  ({ addressBook } = environment);
  stores = await launchStores(environment);
  const groups = stores.groups.getState();
  groups.addMembers(groups.createGroup('Family'), ['zack']);
});

function getMemberIds() {
  return stores.groups.getState().groups[0].memberIds;
}

/** Starts a fault as soon as the next call of an address book method has taken effect. */
function injectFaultAfter(methodName, kind) {
  const method = addressBook[methodName];
  jest.spyOn(addressBook, methodName).mockImplementationOnce(async (...parameters) => {
    const result = await method(...parameters);
    environment.injectFault(kind);
    return result;
  });
}

async function relaunchAfter(killedTask) {
  await expect(killedTask).rejects.toThrow();
  environment.clearFault();
  stores = await launchStores(environment);
}

async function openEditor(contactId) {
  const original = await addressBook.readContact(contactId);
  const save = stores.contactRecords.getState().createSaver(original);
  return (fields) => save({ contact: { ...original, ...fields } });
}

/** A sync that the stores have not seen yet. */
function giveZacksIdToAnna() {
  addressBook.changeContactId('zack', 'synced');
  addressBook.changeContactId('anna', 'zack');
}

describe('after a kill', () => {
  test('a contact whose name and number were both edited keeps its rows', async () => {
    const saveFields = await openEditor('zack');
    injectFaultAfter('patchContact', 'kill');

    await relaunchAfter(saveFields(NEW_IDENTITY));

    expect(getMemberIds()).toEqual(['zack']);
  });

  test('the last tag of a batch is recorded before the batch is resumed', async () => {
    injectFaultAfter('setNickname', 'kill');

    await relaunchAfter(stores.operations.getState().startOperation(LETTERS));

    expect(stores.tagging.getState().tagStates.get('anna').appliedTags).toEqual(['AB']);
  });

  test('one launch settles both a delete and a nickname write', async () => {
    insertOperation(environment.database, createSingleRequest({}));
    injectFaultAfter('deleteContact', 'kill');

    await relaunchAfter(stores.recycleBin.getState().deleteContacts(['zack']));

    expect(stores.recycleBin.getState().deletedCount).toBe(1);
    expect(stores.operations.getState().operations[0].finishedAt).not.toBeNull();
  });
});

test('a merge whose undo failed at its last step is not listed as undone', async () => {
  const copyId = await addressBook.addContact({ ...ZACK, nickname: 'Captain' });
  const { mergeSelection, undoMerge } = stores.merges.getState();
  const operationId = await mergeSelection({ keptId: 'zack', otherIds: [copyId] });
  const { setNickname } = addressBook;
  jest.spyOn(addressBook, 'setNickname').mockImplementationOnce(async (...parameters) => {
    await setNickname(...parameters);
    throw new Error('Unexpected failure');
  });

  await expect(undoMerge(operationId)).rejects.toThrow();

  expect(findUndoneOperationIds(stores.operations.getState().operations)).toEqual(new Set());
});

test('undoing a merge keeps a number that the restored contact has lost since', async () => {
  const copyId = await addressBook.addContact({ ...ZACK, phones: NEW_IDENTITY.phones });
  const { mergeSelection, undoMerge } = stores.merges.getState();
  const operationId = await mergeSelection({ keptId: 'zack', otherIds: [copyId] });
  const { ids } = await stores.recycleBin.getState().restoreEntries([1]);
  await addressBook.patchContact(ids[0], { phones: [] });

  await undoMerge(operationId);

  expect((await addressBook.readContact('zack')).phones).toHaveLength(2);
});

describe('with a full database', () => {
  test('a deleted contact reaches the recycle bin without a relaunch', async () => {
    injectFaultAfter('deleteContact', 'fullDatabase');
    await expect(stores.recycleBin.getState().deleteContacts(['zack'])).rejects.toThrow();

    environment.clearFault();
    await stores.contacts.getState().reloadContacts();
    await waitUntilIdle(stores);

    expect(stores.recycleBin.getState().deletedCount).toBe(1);
  });

  test('a launch still lists the contacts', async () => {
    await addressBook.addContact(createPerson('Ben Okafor', '646-555-0120'));
    environment.injectFault('fullDatabase');

    stores = await launchStores(environment);

    expect(stores.contacts.getState().contacts).toHaveLength(3);
  });
});

test('a restore that lost the permission completes when the permission returns', async () => {
  const { ids } = await stores.recycleBin.getState().deleteContacts(['zack']);
  injectFaultAfter('addContact', 'lostPermission');
  await expect(stores.recycleBin.getState().restoreEntries(ids)).rejects.toThrow();

  environment.clearFault();
  await stores.contacts.getState().reloadContacts();
  await waitUntilIdle(stores);

  expect(stores.recycleBin.getState().deletedCount).toBe(0);
});

describe('with a contact id that a sync has just given to another person', () => {
  test('a restore leaves that person alone', async () => {
    await stores.operations.getState().startOperation(CLEAR_ALL);
    giveZacksIdToAnna();

    await stores.operations.getState().startOperation(RESTORE);

    expect(await addressBook.readNickname('zack')).toBeNull();
  });

  test("a batch does not back up that person's nickname for the previous owner", async () => {
    giveZacksIdToAnna();

    await stores.operations.getState().startOperation(LETTERS);

    expect(stores.tagging.getState().backups.size).toBe(0);
  });

  test('a delete leaves that person alone', async () => {
    giveZacksIdToAnna();

    const deletion = stores.recycleBin.getState().deleteContacts(['zack']);

    await expect(deletion).rejects.toMatchObject({ code: 'notFound' });
  });

  test('a merge leaves that person alone', async () => {
    const copyId = await addressBook.addContact(ZACK);
    giveZacksIdToAnna();

    const merge = stores.merges.getState().mergeSelection({ keptId: 'zack', otherIds: [copyId] });

    await expect(merge).rejects.toMatchObject({ code: 'notFound' });
  });

  test('refreshing one contact does not give that person the rows', async () => {
    giveZacksIdToAnna();

    await stores.contacts.getState().refreshContact('zack');

    expect(getMemberIds()).toEqual(['synced']);
  });
});

describe('an open editor', () => {
  test('saves to the same person after an id change', async () => {
    const saveFields = await openEditor('zack');
    giveZacksIdToAnna();

    await saveFields(NEW_IDENTITY);

    expect(await addressBook.readContact('synced')).toMatchObject(NEW_IDENTITY);
    expect(getMemberIds()).toEqual(['synced']);
  });

  test('does not save to a duplicate after its contact was deleted', async () => {
    await addressBook.addContact(ZACK);
    await stores.contacts.getState().reloadContacts();
    const saveFields = await openEditor('zack');
    await addressBook.deleteContact('zack');

    await expect(saveFields(NEW_IDENTITY)).rejects.toMatchObject({ code: 'notFound' });
  });
});

test('an undo looks up no contact that is in the recycle bin', async () => {
  const { id } = await stores.operations.getState().startOperation(LETTERS);
  await stores.recycleBin.getState().deleteContacts(['zack']);
  const readNickname = jest.spyOn(addressBook, 'readNickname');

  await stores.operations.getState().undoOperation(id);

  expect(new Set(readNickname.mock.calls.flat())).toEqual(new Set(['anna']));
});
