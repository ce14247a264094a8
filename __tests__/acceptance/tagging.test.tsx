import { act, screen } from '@testing-library/react-native';

import { readBackups } from '../../src/services/database/backupRepository';
import { createPerson } from '../support/createPerson';
import { flushUpdates, openTab, pressControl, renderApp } from '../support/renderApp';

const ZACK = createPerson('Zack Taylor', '555-0100', { nickname: 'Zack' });

/** A list finishes its layout one frame after it mounts. */
async function openListScreen(controlName) {
  await pressControl(controlName);
  await flushUpdates();
}

/** Ends on the Manage tab. */
async function launchAndRunLetters(contacts = [ZACK]) {
  const environment = await renderApp(contacts);
  await openTab('Manage');
  await openListScreen(/^Batch Write/);
  await pressControl('Write tags');
  await openListScreen('Continue');
  await pressControl('Done');
  return environment;
}

async function restoreAll() {
  await openListScreen(/^Backup & Restore/);
  await pressControl('Restore all');
  await openListScreen('Restore');
  await pressControl('Done');
  await pressControl('Back');
}

it('Letters mode appends the initials and backs up the nickname', async () => {
  const { addressBook, database } = await launchAndRunLetters();

  expect(await addressBook.readNickname('contact-1')).toBe('Zack ZT');
  expect([...readBackups(database).values()]).toMatchObject([{ originalNickname: 'Zack' }]);
});

it('a repeated batch changes nothing and reports 1 unchanged', async () => {
  const { addressBook } = await launchAndRunLetters();

  await openListScreen(/^Batch Write/);
  await openListScreen('Write tags');

  expect(await screen.findByLabelText('Unchanged: 1')).toBeOnTheScreen();
  expect(await addressBook.readNickname('contact-1')).toBe('Zack ZT');
});

it('Restore all returns the original nickname', async () => {
  const { addressBook } = await launchAndRunLetters();

  await restoreAll();

  expect(await addressBook.readNickname('contact-1')).toBe('Zack');
});

it('Operation History shows a restore with its before and after values', async () => {
  await launchAndRunLetters();
  await restoreAll();

  await openListScreen(/^Operation History/);
  await openListScreen(/^Restore/);

  const lines = await screen.findAllByText(/^(Before|After|Zack|Zack ZT)$/);
  expect(lines.map((line) => line.props.children)).toEqual(['Before', 'Zack ZT', 'After', 'Zack']);
});

it('a contact added after tagging is the only pending one', async () => {
  const contacts = [ZACK, createPerson('Anna Berg'), createPerson('Ben Okafor')];
  const { addressBook } = await launchAndRunLetters(contacts);
  expect(screen.getByText('Everyone is tagged')).toBeOnTheScreen();

  await act(() => addressBook.addContact(createPerson('Yuki Vance')));

  expect(await screen.findByText('1 contact to tag')).toBeOnTheScreen();
});
