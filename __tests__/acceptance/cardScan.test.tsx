import { act, fireEvent, screen } from '@testing-library/react-native';

import { AddressBookError } from '../../src/services/platform/addressBook';
import { addCardPhotos, MAYA_CARD, ZHOU_CARD } from '../support/cardScanFixtures';
import { createPerson } from '../support/createPerson';
import { createTestEnvironment, launchStores } from '../support/createTestEnvironment';
import { flushUpdates, launchApp, openManageEntry, pressControl } from '../support/renderApp';

async function openCardScan(environment) {
  await launchApp(environment);
  await openManageEntry(/^Card Scan/);
  return environment;
}

async function openWithDevice(deviceState, contacts = []) {
  const environment = await createTestEnvironment(contacts);
  Object.assign(environment.device, deviceState);
  return openCardScan(environment);
}

async function choosePhotos({ device }, ...cards) {
  addCardPhotos(device, ...cards);
  await pressControl('Choose photos');
}

async function openMayaDraft(contacts = []) {
  const environment = await openWithDevice({}, contacts);
  await choosePhotos(environment, MAYA_CARD);
  await pressControl(/^Maya Collins/);
  return environment;
}

async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

test('check 8: with the camera denied, a library photo yields an editable draft', async () => {
  const environment = await openWithDevice({ cameraPermission: 'denied' });
  expect(screen.queryByRole('button', { name: 'Take photos' })).toBeNull();

  await choosePhotos(environment, MAYA_CARD);
  await pressControl(/^Maya Collins/);
  expect(screen.getByLabelText('Phone 1')).toHaveDisplayValue('(628) 555-0136');
  await typeText('Name', 'Maya Colling');
  await pressControl('Save contact');

  expect(await environment.addressBook.listContacts()).toMatchObject([{ familyName: 'Colling' }]);
});

test('with the library denied, only the camera is offered', async () => {
  await openWithDevice({ libraryPermission: 'denied' });

  expect(screen.getByRole('button', { name: 'Take photos' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Choose photos' })).toBeNull();
});

test('refusing the camera prompt removes the camera option', async () => {
  await openWithDevice({ cameraPermissionResponse: 'denied' });

  await pressControl('Take photos');

  expect(screen.queryByRole('button', { name: 'Take photos' })).toBeNull();
});

test('with both denied, access granted in Settings takes effect on return', async () => {
  const { device } = await openWithDevice({
    cameraPermission: 'denied',
    libraryPermission: 'denied',
  });
  await pressControl('Open Settings');

  device.cameraPermission = 'granted';
  await act(async () => device.returnToForeground());

  expect(device.appSettingsOpenCount).toBe(1);
  expect(await screen.findByRole('button', { name: 'Take photos' })).toBeOnTheScreen();
});

test('the camera takes several photos in a row', async () => {
  const { device } = await openWithDevice({});
  addCardPhotos(device, MAYA_CARD, ZHOU_CARD);

  await pressControl('Take photos');
  await pressControl('Take photo');
  await pressControl('Take photo');
  await pressControl('Done');

  expect(await screen.findByText('2 cards to review')).toBeOnTheScreen();
});

test('a camera that does not start says so', async () => {
  const environment = await createTestEnvironment();
  let reportError;
  environment.services.camera.Viewfinder = ({ onError }) => void (reportError = onError);
  await openCardScan(environment);
  await pressControl('Take photos');

  act(() => reportError());

  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
});

test('too many photos are refused with the limit', async () => {
  await choosePhotos(await openWithDevice({}), ...Array(51).fill([]));

  expect(await screen.findByText('You can scan up to 50 photos at a time.')).toBeOnTheScreen();
});

test('a draft that was left reading is read after a restart', async () => {
  const environment = await createTestEnvironment();
  const { cardScan } = await launchStores(environment);
  await cardScan.getState().addImages(addCardPhotos(environment.device, MAYA_CARD));

  await openCardScan(environment);

  expect(await screen.findByText('Maya Collins')).toBeOnTheScreen();
});

test('an invalid email blocks saving', async () => {
  const { addressBook } = await openMayaDraft();

  await typeText('Email 1', 'maya@');
  await pressControl('Save contact');

  expect(screen.getByRole('alert')).toHaveTextContent(/name@example\.com/);
  expect(await addressBook.listContacts()).toEqual([]);
});

test('a removed phone stays removed after leaving the draft', async () => {
  await openMayaDraft();

  await pressControl('Remove Phone 1');
  await pressControl('Back');
  await pressControl(/^Maya Collins/);

  expect(screen.queryByLabelText('Phone 1')).toBeNull();
});

test('cancelling the duplicate warning adds no contact', async () => {
  const { addressBook } = await openMayaDraft([createPerson('Maya Collins')]);

  await pressControl('Save contact');
  await pressControl('Cancel');

  expect(await addressBook.listContacts()).toHaveLength(1);
});

test('a failed save is reported and the editor stays open', async () => {
  const { addressBook } = await openMayaDraft();
  addressBook.addContact = () => Promise.reject(new AddressBookError('writeRefused', ''));

  await pressControl('Save contact');

  expect(await screen.findByText(/address book refused the change/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Collins');
});
