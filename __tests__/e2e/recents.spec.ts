import { expect } from '@playwright/test';

import {
  applySettings,
  dragRowLeft,
  readCallPromptUrls,
  seedCalls,
  typeKeys,
} from '../../dev/browserTests/dialerSteps';
import { test } from '../../dev/browserTests/previewTest';

const NOTE = 'Send the quote';

test('a call from the keypad appears under Today', async ({ app, page }) => {
  await app.open();
  await typeKeys(app, '2065550117');
  await app.pressButton('Call');

  await app.openTab('recents');

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(app.getRow('Yuki Vance')).toBeVisible();
});

test('Today becomes Yesterday at midnight while Recents is open', async ({ app, page }) => {
  await page.clock.install({ time: new Date(2026, 2, 9, 23, 50) });
  await app.open();
  await typeKeys(app, '2065550117');
  await app.pressButton('Call');
  await app.openTab('recents');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();

  await page.clock.fastForward('15:00');

  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
});

test('only the visible rows of 10,000 calls are rendered', async ({ app }) => {
  await app.open();
  await seedCalls(
    app,
    Array.from({ length: 10_000 }, (_value, index) => ({
      number: '10086',
      minutesAgo: index * 30,
    })),
  );

  await app.openTab('recents');

  await expect(app.getRow('10086').first()).toBeVisible();
  expect(await app.getRow('10086').count()).toBeLessThan(40);
});

test.describe('with three calls', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await seedCalls(app, [
      { number: '+14155550142', minutesAgo: 1, note: NOTE },
      { number: '+12065550117', minutesAgo: 2 },
      { number: '10086', minutesAgo: 3 },
    ]);
    await app.openTab('recents');
  });

  test('a row calls again', async ({ app }) => {
    await app.getRow('Yuki Vance').click();

    await expect.poll(() => readCallPromptUrls(app)).toEqual(['tel:+12065550117']);
  });

  test('a row sends a text', async ({ app, page }) => {
    await app.pressButton('Options for Yuki Vance');

    await app.pressButton('Send a text');

    await expect
      .poll(() => page.evaluate(() => window.preview.device.openedUrls))
      .toEqual(['sms:+12065550117']);
  });

  test('a swipe deletes the call and does not dial it', async ({ app, page }) => {
    await dragRowLeft(app, app.getRow('Yuki Vance'), 200);
    await page.mouse.up();

    await expect(app.getRow('Yuki Vance')).toBeHidden();
    expect(await readCallPromptUrls(app)).toEqual([]);
  });

  test('Undo brings a swiped call back with its note', async ({ app, page }) => {
    await dragRowLeft(app, app.getRow('Zack Taylor'), 200);
    await page.mouse.up();

    await app.pressButton('Undo');

    await expect(app.getText(NOTE)).toBeVisible();
  });

  test('a note survives a restart', async ({ app, page }) => {
    await app.pressButton('Options for 10086');
    await app.pressButton('Add note');
    await page.getByRole('textbox').fill('Ask about roaming');
    await app.pressButton('Save');

    await app.relaunch();
    await app.openTab('recents');

    await expect(app.getText('Ask about roaming')).toBeVisible();
  });

  test('notes are hidden when the setting is off', async ({ app }) => {
    await applySettings(app, { showNotes: false });

    await app.openTab('recents');

    await expect(app.getRow('Zack Taylor')).not.toContainText(NOTE);
  });

  test("a contact's Details show its call notes", async ({ app, page }) => {
    await app.pressButton('Options for Zack Taylor');

    await app.pressButton('View contact');

    await expect(page.getByRole('heading', { name: 'Recent calls' })).toBeVisible();
    await expect(app.getText(NOTE)).toBeVisible();
  });

  test('edit mode deletes only the selected calls', async ({ app, page }) => {
    await app.pressButton('Edit');
    await app.getRow('Zack Taylor', 'checkbox').click();
    await app.getRow('10086', 'checkbox').click();

    await app.pressButton('Delete 2 calls');

    await expect(page.getByRole('button', { name: /^Options for/ })).toHaveAccessibleName(
      'Options for Yuki Vance',
    );
  });

  test('cancelling Clear all keeps the calls', async ({ app, page }) => {
    await app.pressButton('Edit');
    await app.pressButton('Clear all');

    await app.pressButton('Cancel');

    await expect(page.getByRole('checkbox')).toHaveCount(3);
  });
});
