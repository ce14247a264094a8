import { screen } from '@testing-library/react-native';

import { AddressBookError } from '../../src/services/platform/addressBook';
import { createPerson } from '../support/createPerson';
import { createTaggingFixture, LETTERS } from '../support/createTaggingFixture';
import { createTestEnvironment } from '../support/createTestEnvironment';
import {
  flushUpdates,
  launchApp,
  openManageEntry,
  pressControl,
  renderApp,
} from '../support/renderApp';
import {
  createCard,
  createPickedFile,
  TWO_VALID_CARDS_AND_ONE_MALFORMED,
} from '../support/vcardFixtures';

/** A newly mounted FlashList renders once more on the next frame. */
async function pressAndShowList(name) {
  await pressControl(name);
  await flushUpdates();
}

async function chooseFile({ device }, text) {
  device.fileToPick = createPickedFile(text);
  await openManageEntry('Import & Export');
  await pressAndShowList('Choose a file');
}

async function openExportOfAllContacts() {
  await openManageEntry('Import & Export');
  await pressControl(/^All contacts/);
}

test('acceptance check 10: two valid cards are added and the malformed one is skipped', async () => {
  const environment = await renderApp();
  await chooseFile(environment, TWO_VALID_CARDS_AND_ONE_MALFORMED);

  await pressAndShowList('Import 2 contacts');

  expect(await screen.findByLabelText('Added: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Skipped: 1')).toBeOnTheScreen();
  expect(screen.getByText('Skipped: the card is cut off')).toBeOnTheScreen();
  expect(environment.addressBook.state.contacts.size).toBe(2);
});

test('Manage offers an import when there are no contacts', async () => {
  await renderApp();

  await openManageEntry('Import contacts');

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('the preview names the loss of notes before anything is written', async () => {
  const environment = await renderApp();
  environment.addressBook.supportsNotes = false;

  await chooseFile(environment, createCard('FN:Ada', 'NOTE:Met in London'));

  expect(await screen.findByText(/1 contact’s note will be left out/)).toBeOnTheScreen();
  expect(environment.addressBook.state.contacts.size).toBe(0);
});

test('switching off the tags shares nicknames without them', async () => {
  const environment = await createTestEnvironment([
    createPerson('Zack Taylor', null, { nickname: 'Zack' }),
  ]);
  await (await createTaggingFixture([], environment)).runRequest(LETTERS);
  await launchApp(environment);
  await openExportOfAllContacts();

  await pressControl(/^Include search tags/, 'switch');
  await pressControl('Export 1 contact');

  await screen.findByText('1 contact exported');
  expect(environment.device.sharedFiles).toMatchObject([
    { name: 'Zack Taylor.vcf', text: expect.stringContaining('NICKNAME:Zack\r\n') },
  ]);
});

test('an incomplete export names the missing contact before it is shared', async () => {
  const { addressBook, device } = await renderApp([
    createPerson('Ada Byron'),
    createPerson('Ben Okafor'),
  ]);
  jest
    .spyOn(addressBook, 'readPhoto')
    .mockRejectedValueOnce(new AddressBookError('readFailed', 'Failed'));
  await openExportOfAllContacts();

  await pressControl('Export 2 contacts');

  expect(await screen.findByText(/is not in the file: Ada Byron/)).toBeOnTheScreen();
  expect(device.sharedFiles).toEqual([]);
});
