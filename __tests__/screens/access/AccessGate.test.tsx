import { act, screen } from '@testing-library/react-native';

import { createTestEnvironment } from '../../support/createTestEnvironment';
import { launchApp, pressControl } from '../../support/renderApp';

async function launchWithPermission(permission) {
  const environment = await createTestEnvironment();
  environment.addressBook.state.permission = permission;
  return launchApp(environment);
}

test('granting access in onboarding opens the dialer', async () => {
  await launchWithPermission('undetermined');

  await pressControl('Continue');

  expect(await screen.findByRole('tab', { name: 'Dialer', selected: true })).toBeOnTheScreen();
});

test('refusing access in onboarding shows the denied panel', async () => {
  const { addressBook } = await launchWithPermission('undetermined');
  addressBook.permissionResponse = 'denied';

  await pressControl('Continue');

  expect(await screen.findByText('Contacts access is off')).toBeOnTheScreen();
});

test('the denied panel opens the system settings', async () => {
  const { device } = await launchWithPermission('denied');

  await pressControl('Open Settings');

  expect(device.appSettingsOpenCount).toBe(1);
});

test('the denied panel clears when the user returns with access', async () => {
  const { addressBook, device } = await launchWithPermission('denied');

  addressBook.state.permission = 'granted';
  await act(async () => device.returnToForeground());

  expect(screen.queryByText('Contacts access is off')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Dialer' })).toBeOnTheScreen();
});

test('a database that cannot be opened gives an error screen whose retry opens the app', async () => {
  const environment = await createTestEnvironment();
  jest.spyOn(environment.services, 'openDatabase').mockRejectedValueOnce(new Error('Disk full'));
  await launchApp(environment);
  expect(screen.getByText('Ninekey can’t open its data')).toBeOnTheScreen();

  await pressControl('Try again');

  expect(await screen.findByRole('tab', { name: 'Dialer' })).toBeOnTheScreen();
});
