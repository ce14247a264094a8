import { InMemoryAddressBook } from '../../../dev/standIns/InMemoryAddressBook';
import { openSqlJsDatabase } from '../../../dev/standIns/sqlJsDatabase';
import { settleWrites } from '../../../src/services/contacts/unsettledWrites';
import { migrateDatabase } from '../../../src/services/database/migrateDatabase';
import { readOperations } from '../../../src/services/database/operationRepository';
import { readTagStates } from '../../../src/services/database/tagStateRepository';
import { isResumable } from '../../../src/services/tagging/operation';
import { discardOperation } from '../../../src/services/tagging/runOperation';
import { createPerson } from '../../support/createPerson';
import {
  CLEAR_ALL,
  CLEAR_MATCHED,
  COMBO,
  createTaggingFixture,
  LETTERS,
  RESTORE,
} from '../../support/createTaggingFixture';

const CONTACTS = [
  createPerson('Zack Taylor', '555-0100', { nickname: 'Zack' }),
  createPerson('Anna Berg', '555-0101'),
  createPerson('Read Only', '555-0102', { nickname: 'Work' }),
  createPerson('Long Name', '555-0103', { nickname: 'x'.repeat(251) }),
];

class KillError extends Error {}

/**
 * `runUntilKilled` throws at the step boundary with index `killIndex`. The boundaries are before and
 * after each commit and each address book write. An open transaction rolls back, as after a kill.
 */
async function createKillableFixture() {
  let boundariesBeforeKill = Infinity;
  function passBoundary() {
    if (boundariesBeforeKill-- <= 0) throw new KillError();
  }

  const { database } = await openSqlJsDatabase();
  migrateDatabase(database);
  const runTransaction = database.transaction.bind(database);
  database.transaction = (callback) => {
    const result = runTransaction((transaction) => {
      const value = callback(transaction);
      passBoundary();
      return value;
    });
    passBoundary();
    return result;
  };

  const addressBook = new InMemoryAddressBook(CONTACTS);
  addressBook.readOnlyIds.add('contact-3');
  const setNickname = addressBook.setNickname.bind(addressBook);
  addressBook.setNickname = async (contactId, nickname) => {
    passBoundary();
    await setNickname(contactId, nickname).finally(passBoundary);
  };

  /** Resolves to false when `run` has fewer boundaries than `killIndex`. */
  async function runUntilKilled(killIndex, run) {
    boundariesBeforeKill = killIndex;
    try {
      await run();
      return false;
    } catch (error) {
      if (error instanceof KillError) return true;
      throw error;
    } finally {
      boundariesBeforeKill = Infinity;
    }
  }

  return { ...(await createTaggingFixture([], { database, addressBook })), runUntilKilled };
}

async function relaunchAndResume(fixture) {
  await settleWrites(fixture.dependencies);
  const operation = readOperations(fixture.database).find(isResumable);
  if (operation) await fixture.resumeOperation(operation.id);
}

function readFinalState(fixture) {
  return {
    nicknames: fixture.getNicknames(),
    originals: fixture.getOriginals(),
    states: readTagStates(fixture.database),
    operations: readOperations(fixture.database).map((operation) => ({
      isFinished: operation.finishedAt !== null,
      counts: operation.counts,
      entries: fixture.getEntries(operation),
    })),
  };
}

describe.each([
  ['a batch', [], COMBO],
  ['Clear matched', [COMBO], CLEAR_MATCHED],
  ['Clear all', [LETTERS], CLEAR_ALL],
  ['a restore', [COMBO], RESTORE],
  ['an undo', [COMBO], { kind: 'undo', operationId: 1 }],
])('%s killed at any step boundary', (_description, earlierRequests, request) => {
  async function prepareFixture() {
    const fixture = await createKillableFixture();
    for (const earlierRequest of earlierRequests) await fixture.runRequest(earlierRequest);
    return fixture;
  }

  /** Calls `verify` after a kill at each boundary, and returns the number of boundaries. */
  async function killAtEachBoundary(verify) {
    for (let killIndex = 0; ; killIndex++) {
      const fixture = await prepareFixture();
      if (!(await fixture.runUntilKilled(killIndex, () => fixture.runRequest(request)))) {
        return killIndex;
      }
      // A kill before the first commit leaves no operation, so the user starts it again.
      if (readOperations(fixture.database).length === earlierRequests.length) {
        await fixture.runRequest(request);
      }
      await verify(fixture, killIndex);
    }
  }

  async function readUninterruptedState() {
    const fixture = await prepareFixture();
    await fixture.runRequest(request);
    return readFinalState(fixture);
  }

  it('resumes to the state of an uninterrupted run', async () => {
    const expected = await readUninterruptedState();
    const boundaryCount = await killAtEachBoundary(async (fixture) => {
      await relaunchAndResume(fixture);
      expect(readFinalState(fixture)).toEqual(expected);
    });
    expect(boundaryCount).toBeGreaterThan(20);
  });

  it('survives a second kill during the resume', async () => {
    const expected = await readUninterruptedState();
    await killAtEachBoundary(async (fixture, killIndex) => {
      await fixture.runUntilKilled(killIndex % 7, () => relaunchAndResume(fixture));
      await relaunchAndResume(fixture);
      expect(readFinalState(fixture)).toEqual(expected);
    });
  });

  it('can be discarded, with every original still restorable', async () => {
    await killAtEachBoundary(async (fixture) => {
      await discardOperation(fixture.dependencies, readOperations(fixture.database)[0].id);
      await fixture.runRequest(RESTORE);
      expect(fixture.getNicknames()).toEqual(CONTACTS.map((contact) => contact.nickname));
    });
  });
});

describe('a batch killed between a write and its commit', () => {
  async function killAfterFirstWrite() {
    const fixture = await createKillableFixture();
    const { addressBook } = fixture;
    jest
      .spyOn(addressBook, 'readNickname')
      .mockResolvedValueOnce('Zack')
      .mockRejectedValueOnce(new KillError());
    await fixture.runUntilKilled(Infinity, () => fixture.runRequest(LETTERS));
    return fixture;
  }

  it('recognizes its tag in a nickname that was edited before the relaunch', async () => {
    const fixture = await killAfterFirstWrite();
    await fixture.addressBook.setNickname('contact-1', 'Zacky ZT');
    await relaunchAndResume(fixture);
    await fixture.runRequest(CLEAR_MATCHED);
    expect(fixture.getNickname()).toBe('Zacky');
  });

  it('resumes after the contact ids changed', async () => {
    const fixture = await killAfterFirstWrite();
    fixture.addressBook.changeContactId('contact-1', 'synced-1');
    fixture.addressBook.changeContactId('contact-2', 'synced-2');
    await fixture.loadContacts();
    await relaunchAndResume(fixture);
    expect(['synced-1', 'synced-2'].map(fixture.getNickname)).toEqual(['Zack ZT', 'AB']);
  });
});
