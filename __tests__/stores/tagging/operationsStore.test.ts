import { insertOperation } from '../../../src/services/database/operationRepository';
import { isResumable } from '../../../src/services/tagging/operation';
import { BusyError } from '../../../src/stores/jobsStore';
import { createPerson } from '../../support/createPerson';
import { CLEAR_ALL, createSingleRequest, LETTERS } from '../../support/createTaggingFixture';
import { createTestEnvironment, launchStores } from '../../support/createTestEnvironment';

const CONTACTS = [createPerson('Anna Berg', '555-0101'), createPerson('Zack Taylor', '555-0100')];
const TARGETS = [{ contactId: 'contact-1', contactName: 'Anna Berg' }];

async function launchWithContacts(prepareEnvironment = () => {}) {
  const environment = await createTestEnvironment(CONTACTS);
  prepareEnvironment(environment);
  const stores = await launchStores(environment);
  return { ...environment, stores, getState: stores.operations.getState };
}

function waitForTasks() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

describe('the operations store', () => {
  it('asks for a rating after a clean batch', async () => {
    const { getState, device } = await launchWithContacts();
    await getState().startOperation(LETTERS);
    expect(device.reviewRequestCount).toBe(1);
  });

  it('does not ask for a rating after a failure', async () => {
    const { getState, device, addressBook } = await launchWithContacts();
    addressBook.readOnlyIds.add('contact-1');
    await getState().startOperation(LETTERS);
    expect(device.reviewRequestCount).toBe(0);
  });

  it('never runs two operations at once', async () => {
    const { getState } = await launchWithContacts();
    const batch = getState().startOperation(LETTERS);
    await expect(getState().startOperation(CLEAR_ALL)).rejects.toThrow(BusyError);
    await batch;
    expect(getState().operations).toHaveLength(1);
  });

  it('retries only the contacts that failed', async () => {
    const { getState, addressBook } = await launchWithContacts();
    addressBook.readOnlyIds.add('contact-1');
    const { id } = await getState().startOperation(LETTERS);
    addressBook.readOnlyIds.clear();
    const { counts } = await getState().retryFailures(id);
    expect(counts).toEqual({ written: 1, unchanged: 0, skipped: 0, failed: 0 });
  });

  it('discards an interrupted operation when another starts', async () => {
    const { getState } = await launchWithContacts(({ database }) =>
      insertOperation(database, LETTERS, TARGETS),
    );
    expect(getState().operations.some(isResumable)).toBe(true);
    await getState().startOperation(CLEAR_ALL);
    expect(getState().operations.some(isResumable)).toBe(false);
  });

  it('finishes an interrupted one-contact write at launch without an offer', async () => {
    const { getState } = await launchWithContacts(({ database }) =>
      insertOperation(database, createSingleRequest({}), TARGETS),
    );
    await waitForTasks();
    expect(getState().operations).toMatchObject([{ finishedAt: expect.any(Number) }]);
  });
});
