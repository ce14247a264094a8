import { expect } from '@playwright/test';

import { test } from '../../dev/browserTests/previewTest';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.openTab('settings');
});

async function chooseOption(app, title, option) {
  await app.getRow(title).click();
  await app.getRow(option, 'radio').click();
}

async function reopenSettings(app) {
  await app.relaunch();
  await app.openTab('settings');
}

function readAppIcon(page) {
  return page.evaluate(() => window.preview.device.appIcon);
}

for (const [title, option] of [
  ['Theme', 'Dark'],
  ['Keypad style', 'Compact'],
  ['One-handed mode', 'Left'],
  ['Candidate display', '1, 2, 3…'],
  ['Background', 'Mint'],
  ['App icon', 'Midnight'],
]) {
  test(`${title} persists`, async ({ app }) => {
    await chooseOption(app, title, option);

    await reopenSettings(app);

    await expect(app.getRow(title)).toContainText(option);
  });
}

for (const title of ['Haptic feedback', 'Notes in Recents', 'Rating prompt']) {
  test(`${title} stays off`, async ({ app }) => {
    await app.getRow(title, 'switch').click();

    await reopenSettings(app);

    await expect(app.getRow(title, 'switch')).not.toBeChecked();
  });
}

test('the language applies at once', async ({ app, page }) => {
  await chooseOption(app, 'Language', '简体中文');

  await expect(page.getByRole('tab', { name: '拨号' })).toBeVisible();
});

test('the language persists', async ({ app, page }) => {
  await chooseOption(app, 'Language', '简体中文');

  await app.relaunch();

  await expect(page.getByRole('tab', { name: '拨号' })).toBeVisible();
});

test('the dark theme applies at once', async ({ app, page }) => {
  await chooseOption(app, 'Theme', 'Dark');

  await expect(page.getByRole('tablist')).toHaveCSS('background-color', 'rgb(24, 27, 34)');
});

test('a background photo shows after a relaunch', async ({ app, page }) => {
  await app.getRow('Background').click();
  await app.chooseFiles('Choose a photo', 'assets/icons/sunrise.png');
  await expect(app.getRow('Remove photo')).toBeVisible();

  await app.relaunch();

  await expect(page.locator('img[src^="blob:"]')).toHaveCount(1);
});

test('choosing an icon changes the icon of the app', async ({ app, page }) => {
  await chooseOption(app, 'App icon', 'Paper');

  await expect.poll(() => readAppIcon(page)).toBe('paper');
});

test('Android warns that the app closes before it changes the icon', async ({ app, page }) => {
  await app.open({ platform: 'android' });
  await app.openTab('settings');

  await chooseOption(app, 'App icon', 'Paper');

  await expect(app.getText('Ninekey will close')).toBeVisible();
  expect(await readAppIcon(page)).toBe('classic');
});

test('About shows the version', async ({ app }) => {
  await app.getRow('About').click();

  await expect(app.getText(/^Version \d/)).toBeVisible();
});
