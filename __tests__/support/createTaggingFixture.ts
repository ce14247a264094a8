import { InMemoryAddressBook } from '../../dev/standIns/InMemoryAddressBook';
import { relinkContacts } from '../../src/services/contacts/relinkContacts';
import { readBackups } from '../../src/services/database/backupRepository';
import { insertOperation, readEntries } from '../../src/services/database/operationRepository';
import { readTagStates } from '../../src/services/database/tagStateRepository';
import { tokenizeName } from '../../src/services/names/tokenizeName';
import { toOperationTarget } from '../../src/services/tagging/namedContact';
import { BUILT_IN_RULE_SETS, getUsedComponents } from '../../src/services/tagging/ruleSet';
import { runOperation } from '../../src/services/tagging/runOperation';
import { getTagProgress } from '../../src/services/tagging/tagProgress';
import { createJobControl } from './createJobControl';
import { createTestDatabase } from './createTestDatabase';

export const LETTERS = { kind: 'batch', ruleSet: BUILT_IN_RULE_SETS.letters };
export const DIGITS = { kind: 'batch', ruleSet: BUILT_IN_RULE_SETS.digits };
export const COMBO = { kind: 'batch', ruleSet: BUILT_IN_RULE_SETS.combo };
export const CLEAR_MATCHED = { kind: 'clearMatched', components: getUsedComponents([]) };
export const CLEAR_ALL = { kind: 'clearAll' };
export const RESTORE = { kind: 'restore', conflictResolution: 'keepEdit' };
export const RESTORE_ORIGINAL = { kind: 'restore', conflictResolution: 'useOriginal' };

export function createBatchRequest(components) {
  return { kind: 'batch', ruleSet: { builtIn: false, id: 1, name: 'Test', components } };
}

export function createSingleRequest(selection) {
  const defaults = { generatedTags: [], customTags: [], isSkippedByBatches: true };
  return { kind: 'single', selection: { ...defaults, ...selection } };
}

export function createUndoRequest(operation) {
  return { kind: 'undo', operationId: operation.id };
}

/** An address book of `contacts` (ids `contact-1` and so on), a database, and helpers over both. */
export async function createTaggingFixture(contacts, overrides = {}) {
  const addressBook = overrides.addressBook ?? new InMemoryAddressBook(contacts);
  const database = overrides.database ?? (await createTestDatabase());
  const dependencies = { database, addressBook };

  async function loadContacts() {
    const summaries = await addressBook.listContacts();
    relinkContacts(database, summaries);
    return summaries.map((contact) => ({ contact, name: tokenizeName(contact) }));
  }

  return {
    addressBook,
    database,
    dependencies,
    loadContacts,
    /** Runs `request` on every contact. */
    async runRequest(request, control = createJobControl()) {
      const targets = await loadContacts();
      const operationId = insertOperation(database, request, targets.map(toOperationTarget));
      return runOperation(dependencies, operationId, targets, control);
    },
    async resumeOperation(operationId) {
      return runOperation(dependencies, operationId, await loadContacts(), createJobControl());
    },
    getNickname: (contactId = 'contact-1') => addressBook.state.contacts.get(contactId).nickname,
    getNicknames: () => [...addressBook.state.contacts.values()].map(({ nickname }) => nickname),
    getOriginals: () => [...readBackups(database).values()].map((row) => row.originalNickname),
    getEntries: (operation) => readEntries(database, operation.id),
    getProgress: async () => getTagProgress(await loadContacts(), readTagStates(database)),
  };
}
