import { sql } from 'drizzle-orm';

import {
  moveToRecycleBin,
  reconcileRecycleBin,
  restoreDeletedContact,
} from '../../../src/services/contacts/recycleBin';
import { readGroupIdsOfContact } from '../../../src/services/database/groupRepository';
import { readDeletedContacts } from '../../../src/services/database/recycleBinRepository';
import { nicknameBackups } from '../../../src/services/database/schema/tagging';
import {
  createCompleteContact,
  omitAssignedValues,
  PHOTO_BYTES,
} from '../../support/createCompleteContact';
import { createPerson } from '../../support/createPerson';
import { createRecycleBinFixture } from '../../support/createRecycleBinFixture';

const ADDRESS_BOOK_METHODS = [
  'listContacts',
  'readContact',
  'readPhoto',
  'addContact',
  'patchContact',
  'deleteContact',
  'setPhoto',
];

/**
 * A fixture whose `runInterrupted` simulates a kill at a step boundary: before each SQL statement,
 * and before and after each address book call. Every later step fails too, except the rollback
 * that SQLite itself performs after a kill.
 */
async function createInterruptibleFixture() {
  let remainingStepCount = Infinity;
  function passStepBoundary() {
    if (remainingStepCount-- <= 0) throw new Error('Process killed');
  }

  const fixture = await createRecycleBinFixture({
    otherContacts: [createCompleteContact({ id: 'namesake' })],
    onQuery: (statement) => statement.startsWith('rollback') || passStepBoundary(),
  });
  const { database, addressBook } = fixture;
  database.insert(nicknameBackups).values({ contactId: 'zack', createdAt: 0 }).run();
  for (const methodName of ADDRESS_BOOK_METHODS) {
    const method = addressBook[methodName].bind(addressBook);
    addressBook[methodName] = async (...parameters) => {
      passStepBoundary();
      const result = await method(...parameters);
      passStepBoundary();
      return result;
    };
  }

  /** Resolves to false when `operation` has fewer than `stepCount` steps, and so completed. */
  async function runInterrupted(stepCount, operation) {
    remainingStepCount = stepCount;
    await operation().catch(() => undefined);
    const wasInterrupted = remainingStepCount < 0;
    remainingStepCount = Infinity;
    return wasInterrupted;
  }
  return { ...fixture, runInterrupted };
}

const OPERATIONS = {
  delete: async (fixture) => () => moveToRecycleBin(fixture, 'zack'),
  restore: async (fixture) => {
    const id = await moveToRecycleBin(fixture, 'zack');
    return () => restoreDeletedContact(fixture, id);
  },
};

async function listCopiesOfZack({ addressBook }) {
  const contacts = await addressBook.listContacts();
  return contacts.filter(({ id, givenName }) => givenName === 'Zack' && id !== 'namesake');
}

const OUTSIDE_CHANGES = {
  'nothing else changes': async () => undefined,
  'a sync changes the contact id': async (fixture) => {
    for (const { id } of await listCopiesOfZack(fixture))
      fixture.addressBook.changeContactId(id, 'synced');
  },
  'another person gets the old id': async ({ addressBook }) => {
    if (await addressBook.readContact('zack')) return;
    addressBook.changeContactId(
      await addressBook.addContact(createPerson('Anna Berg', '555-0198')),
      'zack',
    );
  },
};

/** Relaunches, restores whatever is in the recycle bin, and describes the result. */
async function readRecoveredState(fixture) {
  const { database, addressBook } = fixture;
  await fixture.loadAddressBook();
  await reconcileRecycleBin(fixture);
  for (const { id } of readDeletedContacts(database)) await restoreDeletedContact(fixture, id);

  const backupIds = database
    .select()
    .from(nicknameBackups)
    .all()
    .map((backup) => backup.contactId);
  const copies = (await listCopiesOfZack(fixture)).map(async ({ id }) => ({
    fields: omitAssignedValues(await addressBook.readContact(id)),
    photo: await addressBook.readPhoto(id),
    groupCount: readGroupIdsOfContact(database, id).length,
    hasBackup: backupIds.includes(id),
  }));
  return {
    copies: await Promise.all(copies),
    namesakePhoto: await addressBook.readPhoto('namesake'),
    entries: database.all(sql`SELECT state FROM deleted_contacts`),
  };
}

const EXPECTED_RESULT = {
  copies: [
    {
      fields: omitAssignedValues(createCompleteContact()),
      photo: PHOTO_BYTES,
      groupCount: 1,
      hasBackup: true,
    },
  ],
  namesakePhoto: null,
  entries: [],
};

describe.each(Object.keys(OPERATIONS))('a %s interrupted at any step', (operationName) => {
  test.each(Object.keys(OUTSIDE_CHANGES))(
    'leaves exactly one complete copy when %s',
    async (changeName) => {
      let stepCount = 0;
      for (let wasInterrupted = true; wasInterrupted; stepCount += 1) {
        const fixture = await createInterruptibleFixture();
        const operation = await OPERATIONS[operationName](fixture);
        wasInterrupted = await fixture.runInterrupted(stepCount, operation);
        await OUTSIDE_CHANGES[changeName](fixture);

        const result = await readRecoveredState(fixture);

        expect({ stepCount, ...result }).toEqual({ stepCount, ...EXPECTED_RESULT });
      }
      expect(stepCount).toBeGreaterThan(20);
    },
  );

  test('leaves exactly one complete copy when it is retried before reconciliation', async () => {
    for (let stepCount = 0, wasInterrupted = true; wasInterrupted; stepCount += 1) {
      const fixture = await createInterruptibleFixture();
      const operation = await OPERATIONS[operationName](fixture);
      wasInterrupted = await fixture.runInterrupted(stepCount, operation);
      await fixture.runInterrupted(Infinity, operation);

      const result = await readRecoveredState(fixture);

      expect({ stepCount, ...result }).toEqual({ stepCount, ...EXPECTED_RESULT });
    }
  });
});
