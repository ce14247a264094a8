import { createTestEnvironment, launchStores } from '../../support/createTestEnvironment';
import { createCard, createPickedFile } from '../../support/vcardFixtures';

const FILE = createPickedFile(createCard('FN:Ada', 'CATEGORIES:Family') + createCard('FN:Grace'));

async function chooseFile(file) {
  const environment = await createTestEnvironment();
  const stores = await launchStores(environment);
  environment.device.fileToPick = file;
  await stores.transfer.getState().chooseImportFile();
  return { ...environment, ...stores };
}

test('cancelling the picker starts no import', async () => {
  const { transfer } = await chooseFile(null);
  expect(transfer.getState().importState).toBeNull();
});

test('refuses an oversized file without reading it', async () => {
  const readBytes = jest.fn();
  const { transfer } = await chooseFile({ ...FILE, byteCount: 101 * 1024 * 1024, readBytes });
  expect(transfer.getState().importState).toMatchObject({ failure: 'fileSize' });
  expect(readBytes).not.toHaveBeenCalled();
});

test.each([
  ['unreadable', { ...FILE, readBytes: () => Promise.reject(new Error('Not downloaded')) }],
  ['noCards', createPickedFile('name,phone')],
])('reports the failure %s', async (failure, file) => {
  const { transfer } = await chooseFile(file);
  expect(transfer.getState().importState).toMatchObject({ step: 'failed', failure });
});

test('imported groups appear in the groups store', async () => {
  const { transfer, groups } = await chooseFile(FILE);
  await transfer.getState().startImport();
  expect(groups.getState().groups).toMatchObject([{ name: 'Family', memberIds: ['contact-1'] }]);
});

test('a plan that failed midway cannot run again', async () => {
  const { transfer, addressBook } = await chooseFile(FILE);
  jest.spyOn(addressBook, 'addContact').mockRejectedValueOnce(new Error('Disk full'));
  await expect(transfer.getState().startImport()).rejects.toThrow('Disk full');
  expect(await transfer.getState().startImport()).toBeNull();
});
