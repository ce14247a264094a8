import { screen } from '@testing-library/react-native';

import { createPerson } from '../support/createPerson';
import { createTestEnvironment } from '../support/createTestEnvironment';
import { launchApp, openManageEntry, pressControl, renderApp } from '../support/renderApp';

const EMAILS = [{ label: 'work', address: 'zack@example.com' }];
const DUPLICATES = [
  createPerson('Zack Taylor', '(415) 555-0142', { id: 'first', company: 'Harbor' }),
  createPerson('Z Taylor', '+1 415 555 0142', { id: 'second', emails: EMAILS }),
];

async function mergeFirstGroup() {
  await openManageEntry(/^Duplicates/);
  await pressControl('Review merge');
  await pressControl('Merge 2 contacts');
}

describe('check 7: merge', () => {
  test('one contact with both details remains', async () => {
    const { addressBook } = await renderApp(DUPLICATES);

    await mergeFirstGroup();

    expect(await screen.findByText('No duplicates')).toBeVisible();
    expect(await addressBook.listContacts()).toMatchObject([
      { id: 'first', company: 'Harbor', phones: [{ number: '(415) 555-0142' }], emails: EMAILS },
    ]);
  });

  test('the other contact is in the recycle bin', async () => {
    await renderApp(DUPLICATES);

    await mergeFirstGroup();
    await pressControl('Back');
    await pressControl(/^Recycle Bin/);

    expect(await screen.findByText('Z Taylor')).toBeVisible();
  });

  test('without access to notes, the merge waits for their loss to be confirmed', async () => {
    const environment = await createTestEnvironment(DUPLICATES);
    environment.addressBook.supportsNotes = false;
    await launchApp(environment);

    await mergeFirstGroup();

    expect(await screen.findByText('Merge and lose notes?')).toBeOnTheScreen();
    expect(await environment.addressBook.listContacts()).toHaveLength(2);
  });
});

test('check 11: statistics count five contacts, two with a company', async () => {
  await renderApp([
    createPerson('Ann Lee', null, { company: 'Harbor' }),
    createPerson('Bob Ray', null, { company: 'Northwind' }),
    createPerson('Cy Fox'),
    createPerson('Di Poe'),
    createPerson('Ed Kim'),
  ]);

  await openManageEntry(/^Statistics/);

  expect(await screen.findByLabelText('Total contacts: 5')).toHaveTextContent(/Total contacts5/);
  expect(screen.getByLabelText('With company: 2')).toHaveTextContent(/With company40%2$/);
});
