import { act, fireEvent, screen } from '@testing-library/react-native';

import { moveToRecycleBin } from '../../src/services/contacts/recycleBin';
import { tagStates } from '../../src/services/database/schema/tagging';
import { AddressBookError } from '../../src/services/platform/addressBook';
import { EMPTY_TAG_STATE } from '../../src/services/tagging/tagState';
import { createCompleteContact } from '../support/createCompleteContact';
import { createPerson } from '../support/createPerson';
import { createTestEnvironment } from '../support/createTestEnvironment';
import {
  flushUpdates,
  launchApp,
  openManageEntry,
  openTab,
  pressControl,
} from '../support/renderApp';

function createEnvironment(fields = {}) {
  return createTestEnvironment([
    createCompleteContact({ id: 'zack', ...fields }),
    createPerson('Anna Berg', '555-0198', { id: 'anna' }),
  ]);
}

async function openDetails(environment) {
  await launchApp(environment);
  await openTab('Contacts');
  await pressControl(/Zack Lee Taylor/);
  return environment;
}

async function openRecycleBin(deletedIds) {
  const environment = await createEnvironment();
  for (const contactId of deletedIds) await moveToRecycleBin(environment, contactId);
  await launchApp(environment);
  await openManageEntry(/Recycle Bin/);
  return environment;
}

async function listGivenNames({ addressBook }) {
  return (await addressBook.listContacts()).map((contact) => contact.givenName).sort();
}

describe('Details', () => {
  test('shows every field', async () => {
    await openDetails(await createEnvironment());

    for (const text of [
      'Dr. Zack Lee Taylor Jr.',
      'Zak Tayler',
      'Head of Sales · Sales · Harbor Logistics',
      '(415) 555-0142',
      /^Mobile · .+/,
      /^Boat/,
      'zack@example.com',
      'Zacky',
      /12 Pier Street/,
      'example.com/zack',
      'February 29',
      'Met at the boat show',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("shows the app's tags apart from the user's nickname", async () => {
    const environment = await createEnvironment({ nickname: 'Zacky ZLT' });
    const state = { ...EMPTY_TAG_STATE, appliedTags: ['ZLT'] };
    environment.database.insert(tagStates).values({ contactId: 'zack', state, updatedAt: 0 }).run();

    await openDetails(environment);

    expect(screen.getByText('Zacky')).toBeOnTheScreen();
    expect(screen.getByText('ZLT')).toBeOnTheScreen();
  });

  test('a number row calls that number', async () => {
    const { device } = await openDetails(await createEnvironment());

    await pressControl(/^Call \(415\) 555-0177/);

    expect(device.callPromptUrls).toEqual(['tel:4155550177']);
  });

  test('Email is disabled without an address', async () => {
    await openDetails(await createEnvironment({ emails: [] }));

    expect(screen.getByRole('button', { name: 'Email' })).toBeDisabled();
  });

  test('a long press copies the value', async () => {
    const { device } = await openDetails(await createEnvironment());

    fireEvent(screen.getByText('zack@example.com'), 'longPress');
    await flushUpdates();

    expect(device.clipboardText).toBe('zack@example.com');
  });

  test('a failed read keeps the summary and offers a retry', async () => {
    const environment = await createEnvironment();
    jest
      .spyOn(environment.addressBook, 'readContact')
      .mockRejectedValueOnce(new AddressBookError('readFailed', 'Contact read failed'));
    await openDetails(environment);

    await pressControl('Try again');

    expect(screen.getByText('February 29')).toBeOnTheScreen();
  });

  test('a contact deleted elsewhere shows a clear state', async () => {
    const { addressBook, device } = await openDetails(await createEnvironment());

    await addressBook.deleteContact('zack');
    act(() => device.returnToForeground());
    await flushUpdates();

    expect(await screen.findByText('This contact is gone')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('cancelling the confirmation deletes nothing', async () => {
    const environment = await openDetails(await createEnvironment());

    await pressControl('Delete contact');
    await pressControl('Cancel');

    expect(await listGivenNames(environment)).toEqual(['Anna', 'Zack']);
  });

  test('the confirmation says that unshown details cannot be restored', async () => {
    await openDetails(await createEnvironment());

    await pressControl('Delete contact');

    expect(screen.getByText(/Details that Ninekey doesn’t show/)).toBeOnTheScreen();
  });

  test('the confirmation names the loss of notes that cannot be read', async () => {
    const environment = await createEnvironment();
    environment.addressBook.supportsNotes = false;
    await openDetails(environment);

    await pressControl('Delete contact');

    expect(screen.getByText(/notes will be lost/)).toBeOnTheScreen();
  });

  test('a refused delete says why', async () => {
    const { addressBook } = await openDetails(await createEnvironment());
    addressBook.readOnlyIds.add('zack');

    await pressControl('Delete contact');
    await pressControl('Delete');

    expect(await screen.findByText(/refused the change/)).toBeOnTheScreen();
  });
});

describe('Recycle Bin', () => {
  test('states the 30 days when it is empty', async () => {
    await openRecycleBin([]);

    expect(screen.getByText(/stay here for 30 days/)).toBeOnTheScreen();
  });

  test('shows the days left', async () => {
    await openRecycleBin(['anna']);

    expect(screen.getByText('30 days left')).toBeOnTheScreen();
  });

  test('restores only the chosen contact', async () => {
    const environment = await openRecycleBin(['anna', 'zack']);

    await pressControl('Restore Anna Berg');

    expect(await listGivenNames(environment)).toEqual(['Anna']);
  });

  test('Restore all restores every contact', async () => {
    const environment = await openRecycleBin(['anna', 'zack']);

    await pressControl('Restore all');
    await pressControl('Restore');
    await screen.findByText('2 contacts restored');

    expect(await listGivenNames(environment)).toEqual(['Anna', 'Zack']);
  });
});
