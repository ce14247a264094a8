import { expect } from '@playwright/test';

import { addContacts } from '../../dev/browserTests/addressBookSteps';
import { test } from '../../dev/browserTests/previewTest';
import { createPerson } from '../support/createPerson';

test.beforeEach(async ({ app }) => {
  await app.open({ scenario: 'empty' });
  await app.openManageEntry('Statistics');
  await addContacts(app, [
    createPerson('Ann Lee', '+86 138 0013 8000', { company: 'Harbor' }),
    createPerson('Bob Ray', '+86 10 5555 0100'),
    createPerson('Cy Fox', '+1 415 555 0142'),
  ]);
});

test('the counters follow changes made outside the app', async ({ page }) => {
  await expect(page.getByLabel('Total contacts: 3')).toBeVisible();
});

test('a bar opens its contacts', async ({ app, page }) => {
  await app.pressButton('Beijing, 2 contacts');

  await expect(page.getByRole('button', { name: /Ann Lee|Bob Ray|Cy Fox/ })).toHaveText([
    /Ann Lee/,
    /Bob Ray/,
  ]);
});
