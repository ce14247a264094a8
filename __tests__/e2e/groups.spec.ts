import { expect } from '@playwright/test';

import { test } from '../../dev/browserTests/previewTest';
import { exportContacts, readDownload } from '../../dev/browserTests/transferSteps';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.openManageEntry('Groups');
});

async function saveGroupName(app, name) {
  await app.page.getByRole('textbox', { name: 'Group name' }).fill(name);
  await app.pressButton('Save');
}

test('a new group and its members survive a relaunch', async ({ app, page }) => {
  await app.pressButton('New group');
  await saveGroupName(app, "Zack's club");
  await app.pressButton('Add contacts');
  await page.getByRole('searchbox').fill('zack');
  await app.getRow('Zack Taylor', 'checkbox').click();
  await app.pressButton('Add 1 contact');

  await app.relaunch();
  await app.openManageEntry('Groups');

  await expect(app.getRow("Zack's club")).toContainText('1 contact');
});

test('a name that is in use is refused', async ({ app }) => {
  await app.pressButton('New group');

  await saveGroupName(app, 'family');

  await expect(app.getText('You already have a group with this name.')).toBeVisible();
});

test('a group can be renamed', async ({ app, page }) => {
  await app.getRow('Clients').click();
  await app.pressButton('More');
  await app.pressButton('Rename group');

  await saveGroupName(app, 'Customers');

  await expect(page.getByRole('heading', { name: 'Customers' })).toBeVisible();
});

test('a group can be exported', async ({ app }) => {
  await app.getRow('Suppliers').click();
  await app.pressButton('More');
  await app.pressButton('Export group');

  const text = await readDownload(await exportContacts(app, 2));

  expect(text.match(/^FN:.*/gm)).toEqual(['FN:Ben Okafor', 'FN:张山']);
});

test('a removed member returns with Undo', async ({ app }) => {
  await app.getRow('Clients').click();
  await app.pressButton('Remove Zack Taylor from the group');
  await expect(app.getRow('Zack Taylor')).toHaveCount(0);

  await app.pressButton('Undo');

  await expect(app.getRow('Zack Taylor')).toBeVisible();
});

test('deleting a group keeps its contacts', async ({ app }) => {
  await app.getRow('Clients').click();
  await app.pressButton('More');
  await app.pressButton('Delete group');
  await expect(app.getText('Delete “Clients”?')).toBeVisible();
  await app.pressButton('Delete group');

  await expect(app.getRow('Family')).toBeVisible();
  await expect(app.getRow('Clients')).toHaveCount(0);
  expect(await app.readContacts()).toHaveLength(300);
});
