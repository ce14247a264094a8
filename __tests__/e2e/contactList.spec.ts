import { expect } from '@playwright/test';

import { test } from '../../dev/browserTests/previewTest';
import { exportContacts, readDownload } from '../../dev/browserTests/transferSteps';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.openTab('contacts');
});

test('search finds a Chinese name by its spelling and marks the match', async ({ app, page }) => {
  await page.getByRole('searchbox').fill(' ZengPing ');

  await expect(app.getRow('曾平').getByTestId('highlight').first()).toHaveText('曾平');
});

test('search says when nothing matches', async ({ app, page }) => {
  await page.getByRole('searchbox').fill('qqq');

  await expect(app.getText('No results')).toBeVisible();
});

test('dragging the index scrolls to a section', async ({ app, page }) => {
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();

  await page.mouse.move(x + width / 2, y + 4);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height - 4, { steps: 5 });
  await page.mouse.up();

  await expect(app.getRow('Zack Taylor')).toBeInViewport();
});

test('pressing the Contacts tab again scrolls to the top', async ({ app, page }) => {
  await page.getByRole('slider').click();
  await expect(app.getRow('Aaron').first()).not.toBeInViewport();

  await app.openTab('contacts');

  await expect(app.getRow('Aaron').first()).toBeInViewport();
});

test('a group chip filters the list', async ({ app }) => {
  await app.getRow('Suppliers', 'radio').click();

  await expect(app.getRow('张山')).toBeVisible();
  await expect(app.getRow('Aaron')).toHaveCount(0);
});

test('a contact added outside the app appears', async ({ app, page }) => {
  const zack = await app.readContact('zack');

  await page.evaluate(
    (contact) => window.preview.addressBook.addContact({ ...contact, givenName: 'Aaaron' }),
    zack,
  );

  await expect(app.getRow('Aaaron Taylor')).toBeVisible();
});

test.describe('with all Suppliers selected', () => {
  test.beforeEach(async ({ app }) => {
    await app.getRow('Suppliers', 'radio').click();
    await app.pressButton('Select');
    await app.pressButton('Select all');
  });

  test('Delete removes exactly those contacts', async ({ app }) => {
    await app.pressButton('Delete');
    await app.getSheet().getByRole('button', { name: 'Delete' }).click();

    await expect(app.getRow('All 298', 'radio')).toBeVisible();
    expect([await app.readContact('ben'), await app.readContact('zhangShan')]).toEqual([
      null,
      null,
    ]);
  });

  test('they can be added to another group', async ({ app }) => {
    await app.pressButton('Groups');
    await app.getRow('Family', 'checkbox').click();
    await app.pressButton('Done');

    await app.openManageEntry('Groups');
    await expect(app.getRow('Family')).toContainText('5 contacts');
  });

  test('they can be removed from their group', async ({ app }) => {
    await app.pressButton('Groups');
    await app.getRow('Suppliers', 'checkbox').click();

    await expect(app.getText('This group is empty')).toBeVisible();
  });

  test('Export writes exactly those contacts', async ({ app }) => {
    await app.pressButton('Export');

    const text = await readDownload(await exportContacts(app, 2));

    expect(text.match(/^FN:.*/gm)).toEqual(['FN:Ben Okafor', 'FN:张山']);
  });

  test('the back button ends the selection', async ({ page }) => {
    await page.evaluate(() => window.preview.device.pressBackButton());

    await expect(page.getByRole('checkbox')).toHaveCount(0);
  });
});

test('limited access shows a banner and the shared contacts', async ({ app }) => {
  await app.open({ scenario: 'limited' });
  await app.openTab('contacts');

  await expect(app.getText('Ninekey sees only the contacts you shared.')).toBeVisible();
  await expect(app.getRow('All 12', 'radio')).toBeVisible();
});

test('a slow device survives a search that is cleared and retyped at once', async ({
  app,
  page,
}) => {
  await app.open({ scenario: 'large' });
  await app.openTab('contacts');
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });

  // One of these delays types the next query while the full list is still rendering.
  for (const delayMs of [20, 40, 60, 100, 150]) {
    await page.getByRole('searchbox').fill('zacktay');
    await expect(app.getRow('Aaron')).toHaveCount(0);
    await page.getByRole('searchbox').clear();
    await page.waitForTimeout(delayMs);
  }
  await page.getByRole('searchbox').fill('zacktay');

  await expect(app.getRow('Zack Taylor')).toBeInViewport();
});
