import { get, set } from 'idb-keyval';

import type { Database } from '../../src/services/database/database';
import type { AddressBookState, InMemoryAddressBook } from '../standIns/InMemoryAddressBook';
import { openSqlJsDatabase } from '../standIns/sqlJsDatabase';
import { createDemoAddressBook, insertDemoGroups, SCENARIOS, type ScenarioName } from './scenarios';

/** The address book and the database are saved together, so a reload acts like a process kill. */
interface Snapshot {
  addressBookState: AddressBookState;
  databaseBytes: Uint8Array;
}

export interface PersistentState {
  addressBook: InMemoryAddressBook;
  database: Database;
  saveNow(): Promise<void>;
}

/** Saving copies everything, so the delay grows with its cost to bound the share of time spent. */
const SAVE_DELAY_FACTOR = 20;

export async function loadPersistentState(
  scenarioName: ScenarioName,
  options: { isReset: boolean },
): Promise<PersistentState> {
  const storageKey = `scenario-${scenarioName}`;
  const snapshot = options.isReset ? undefined : await get<Snapshot>(storageKey);
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let saveDurationMs = 0;

  const addressBook = await createDemoAddressBook(scenarioName);
  const { client, database } = await openSqlJsDatabase({
    bytes: snapshot?.databaseBytes,
    onQuery: (statement) => !/^\s*select/i.test(statement) && scheduleSave(),
  });
  if (snapshot) addressBook.state = snapshot.addressBookState;
  else if (SCENARIOS[scenarioName].contactCount > 0) insertDemoGroups(database);
  addressBook.subscribeToChanges(scheduleSave);

  function scheduleSave(): void {
    saveTimer ??= setTimeout(() => void saveNow(), saveDurationMs * SAVE_DELAY_FACTOR);
  }

  async function saveNow(): Promise<void> {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    const startTime = performance.now();
    const databaseBytes = client.export();
    // `export` reopens the connection, which resets its pragmas.
    client.run('PRAGMA foreign_keys = ON');
    await set(storageKey, {
      addressBookState: addressBook.state,
      databaseBytes,
    } satisfies Snapshot);
    saveDurationMs = Math.min(performance.now() - startTime, 100);
  }

  return { addressBook, database, saveNow };
}
