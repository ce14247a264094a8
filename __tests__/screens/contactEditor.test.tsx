import { fireEvent, screen } from '@testing-library/react-native';

import { createCompleteContact, PHOTO_BYTES } from '../support/createCompleteContact';
import { flushUpdates, openTab, pressControl, renderApp } from '../support/renderApp';

async function openNewContactEditor() {
  const environment = await renderApp([createCompleteContact({ id: 'zack' })]);
  await openTab('Contacts');
  await pressControl('New contact');
  return environment;
}

async function openEditor() {
  const environment = await renderApp([createCompleteContact({ id: 'zack' })]);
  await openTab('Contacts');
  await pressControl(/Zack Lee Taylor/);
  await pressControl('Edit');
  return environment;
}

async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

test('rarely used fields appear on demand', async () => {
  await openNewContactEditor();
  expect(screen.queryByLabelText('Department')).toBeNull();

  await pressControl('More name and work fields');

  expect(screen.getByLabelText('Department')).toBeOnTheScreen();
});

test('each row has the keyboard for its content', async () => {
  await openEditor();

  const keyboardTypes = ['Phone 1', 'Email 1', 'Website 1'].map(
    (label) => screen.getByLabelText(label).props.keyboardType,
  );

  expect(keyboardTypes).toEqual(['phone-pad', 'email-address', 'url']);
});

test('the "name, company or phone" error clears when a phone is typed', async () => {
  await openNewContactEditor();
  await pressControl('Save');
  expect(screen.getByText('Enter a name, company or phone number.')).toBeOnTheScreen();

  await enterText('Phone 1', '10086');

  expect(screen.queryByText('Enter a name, company or phone number.')).toBeNull();
});

test('the suggested spelling fills the spelling fields', async () => {
  await openNewContactEditor();
  await enterText('Last name', '曾');
  await enterText('First name', '平');

  await pressControl('Spell as Zeng Ping');

  expect(screen.getByLabelText('Last name spelling')).toHaveDisplayValue('Zeng');
  expect(screen.getByLabelText('First name spelling')).toHaveDisplayValue('Ping');
});

test('removing one row and editing another keeps the right row id', async () => {
  const { addressBook } = await openEditor();
  const [, secondPhone] = (await addressBook.readContact('zack')).phones;

  await pressControl('Remove Phone 1');
  await enterText('Phone 1', '555-0100');
  await pressControl('Save');

  expect((await addressBook.readContact('zack')).phones).toEqual([
    { ...secondPhone, number: '555-0100' },
  ]);
});

test('February 29 is refused in a year that has none', async () => {
  await openEditor();
  await pressControl(/February 29/);

  await enterText('Year (optional)', '1997');
  await pressControl('Done');

  expect(screen.getByText('That day does not exist in this month and year.')).toBeOnTheScreen();
});

test('a contact deleted elsewhere during the edit can be saved as new', async () => {
  const { addressBook } = await openEditor();
  await enterText('Job title', 'Captain');
  await addressBook.deleteContact('zack');

  await pressControl('Save');
  await pressControl('Save as new');

  expect(await addressBook.listContacts()).toMatchObject([
    { givenName: 'Zack', jobTitle: 'Captain' },
  ]);
});

test('a photo from the camera is saved', async () => {
  const { addressBook, device } = await openEditor();
  device.avatarToPick = { uri: 'file:///avatar.jpg', bytes: PHOTO_BYTES };

  await pressControl('Add photo');
  await pressControl('Take photo');
  await pressControl('Save');

  expect(await addressBook.readPhoto('zack')).toEqual(PHOTO_BYTES);
});

test('refusing the camera prompt is explained', async () => {
  const { device } = await openEditor();
  device.cameraPermissionResponse = 'denied';

  await pressControl('Add photo');
  await pressControl('Take photo');

  expect(screen.getByText('Camera access is off for Ninekey.')).toBeOnTheScreen();
});

test.each([
  ['cameraPermission', 'Take photo', 'Choose from library'],
  ['libraryPermission', 'Choose from library', 'Take photo'],
])('a denied %s hides "%s"', async (permissionName, hiddenOption, remainingOption) => {
  const { device } = await openEditor();
  device[permissionName] = 'denied';

  await pressControl('Add photo');

  expect(screen.queryByText(hiddenOption)).toBeNull();
  expect(screen.getByText(remainingOption)).toBeOnTheScreen();
});
