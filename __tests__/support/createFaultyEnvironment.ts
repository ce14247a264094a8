import { createTestEnvironment } from './createTestEnvironment';

const ADDRESS_BOOK_METHODS = [
  'listContacts',
  'readContact',
  'readNickname',
  'readPhoto',
  'addContact',
  'patchContact',
  'deleteContact',
  'setNickname',
  'setPhoto',
];

/**
 * A test environment whose `injectFault(kind, stepCount)` starts a fault after that many steps. A
 * step is an SQL statement, or the start or end of an address book call.
 *
 * - `kill`: every step fails, except the rollback that SQLite itself performs.
 * - `fullDatabase`: every SQL write fails.
 * - `lostPermission`: the contacts permission is denied.
 */
export async function createFaultyEnvironment(contacts) {
  let faultKind = null;
  let remainingStepCount = 0;

  function passStep(statement = '') {
    if (faultKind === null || /^rollback/i.test(statement) || remainingStepCount-- > 0) return;
    if (faultKind === 'kill') throw new Error('Injected fault: process killed');
    if (faultKind === 'lostPermission') addressBook.state.permission = 'denied';
    else if (/^\s*(insert|update|delete)/i.test(statement)) {
      throw new Error('Injected fault: database or disk is full');
    }
  }

  const environment = await createTestEnvironment(contacts, { onQuery: passStep });
  const { addressBook } = environment;
  for (const methodName of ADDRESS_BOOK_METHODS) {
    const method = addressBook[methodName].bind(addressBook);
    addressBook[methodName] = async (...parameters) => {
      passStep();
      const result = await method(...parameters);
      passStep();
      return result;
    };
  }

  return {
    ...environment,
    injectFault(kind, stepCount = 0) {
      faultKind = kind;
      remainingStepCount = stepCount;
    },
    /** Returns whether the fault had started. */
    clearFault() {
      const hasStarted = faultKind !== null && remainingStepCount < 0;
      faultKind = null;
      addressBook.state.permission = addressBook.hiddenIds.size > 0 ? 'limited' : 'granted';
      return hasStarted;
    },
  };
}
