import { BusyError } from '../../src/stores/jobsStore';
import { createPerson } from '../support/createPerson';
import { createTestEnvironment, launchStores } from '../support/createTestEnvironment';

const TITLE_KEY = 'manage.batchWrite';

let environment;
let stores;
let jobs;

beforeEach(async () => {
  environment = await createTestEnvironment();
  stores = await launchStores(environment);
  jobs = stores.jobs.getState();
});

test('an edit is refused while a job runs', async () => {
  const job = jobs.runJob(TITLE_KEY, async () => undefined);

  await expect(jobs.runEdit(async () => undefined)).rejects.toThrow(BusyError);
  await job;
});

test('the screen stays awake during a job', async () => {
  const wakeLockCount = await jobs.runJob(TITLE_KEY, async () => environment.device.wakeLockCount);

  expect(wakeLockCount).toBe(1);
});

test('a failed job releases the wake lock and the job lock', async () => {
  await expect(jobs.runJob(TITLE_KEY, () => Promise.reject(new Error('Failed')))).rejects.toThrow();

  expect(environment.device.wakeLockCount).toBe(0);
  expect(stores.jobs.getState().isBusy).toBe(false);
});

test('cancelling reaches the running job', async () => {
  const job = jobs.runJob(TITLE_KEY, async (control) => control.isCancelled());

  jobs.cancelJob();

  expect(await job).toBe(true);
});

test('the contacts are reloaded before a job resolves', async () => {
  await jobs.runJob(TITLE_KEY, () => environment.addressBook.addContact(createPerson('Anna Berg')));

  expect(stores.contacts.getState().contacts).toHaveLength(1);
});
