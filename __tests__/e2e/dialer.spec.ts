import { expect } from '@playwright/test';

import {
  applySettings,
  getCenter,
  getKey,
  getTypedNumber,
  holdKey,
  readCallPromptUrls,
  seedCalls,
  typeKeys,
} from '../../dev/browserTests/dialerSteps';
import { test } from '../../dev/browserTests/previewTest';

const ZACK_URL = 'tel:+14155550142';

const getCandidate = (app, name) =>
  app.page.getByRole('button', { name: new RegExp(`^\\d+ ${name}`) });

test.describe('full keypad', () => {
  test.beforeEach(({ app }) => app.open());

  test('five candidates fit above the keys', async ({ app }) => {
    await typeKeys(app, '98');

    await expect(app.getRow('5 ')).toBeInViewport({ ratio: 1 });
  });

  test('a candidate calls the number that matched', async ({ app }) => {
    await typeKeys(app, '5550177');

    await getCandidate(app, 'Zack Taylor').click();

    await expect.poll(() => readCallPromptUrls(app)).toEqual(['tel:+14155550177']);
  });

  test("a candidate's info button opens its Details", async ({ app, page }) => {
    await typeKeys(app, '922582');

    await app.pressButton('Details for match 1');

    await expect(page.getByRole('heading', { name: 'Zack Taylor' })).toBeVisible();
  });

  test('a key press returns a scrolled list to its first candidate', async ({ app, page }) => {
    await typeKeys(app, '5');
    await page.mouse.move(150, 200);
    await page.mouse.wheel(0, 600);
    await expect(app.getRow('11 ')).toBeInViewport();

    await typeKeys(app, '4');

    await expect(app.getRow('1 ')).toBeInViewport();
  });

  test('a key types when it goes down, and not again when it comes up', async ({ app, page }) => {
    await typeKeys(app, '4');
    await getKey(app, '5').hover();

    await page.mouse.down();
    await expect(getTypedNumber(app)).toHaveText('45');
    await page.mouse.up();
    await typeKeys(app, '6');

    await expect(getTypedNumber(app)).toHaveText('456');
  });

  test('a focused key types with Enter', async ({ app }) => {
    await getKey(app, '5').press('Enter');

    await expect(getTypedNumber(app)).toHaveText('5');
  });

  test('holding backspace clears the number', async ({ app, page }) => {
    await typeKeys(app, '415');

    await page.getByRole('button', { name: 'Delete digit' }).click({ delay: 900 });

    await expect(getTypedNumber(app)).toBeHidden();
  });

  test('pauses and waits reach the system', async ({ app }) => {
    await typeKeys(app, '5550100');
    await holdKey(app, '*');
    await app.pressButton('Keypad options');
    await app.getRow('Add a 2-second pause').click();
    await typeKeys(app, '8');
    await holdKey(app, '#');
    await typeKeys(app, '9');

    await app.pressButton('Call');

    await expect.poll(() => readCallPromptUrls(app)).toEqual(['tel:5550100,,8;9']);
  });

  test('Paste takes the number out of copied text', async ({ app, page }) => {
    await page.evaluate(() => (window.preview.device.clipboardText = 'Tel: 212.555.0188 ext. 4'));

    await app.pressButton('Paste');

    await expect(getTypedNumber(app)).toHaveText('(212) 555-0188,4');
  });

  test('the call key recalls the last number', async ({ app }) => {
    await seedCalls(app, [{ number: '2125550188', minutesAgo: 1 }]);

    await app.pressButton('Call');

    await expect(getTypedNumber(app)).toHaveText('(212) 555-0188');
  });

  test('a frequent contact is called from the empty dialer', async ({ app }) => {
    await seedCalls(app, [{ number: '4155550142', minutesAgo: 1 }]);

    await app.getRow('Zack Taylor').click();

    await expect.poll(() => readCallPromptUrls(app)).toEqual([ZACK_URL]);
  });

  test('with the keypad hidden, the list ends by saying that more match', async ({ app, page }) => {
    await typeKeys(app, '5');
    await app.pressButton('Hide keypad');

    await page.mouse.move(150, 200);
    await page.mouse.wheel(0, 9000);

    await expect(app.getText(/Showing the best 50 of/)).toBeInViewport();
  });

  test('a typed number is added to an existing contact', async ({ app, page }) => {
    await typeKeys(app, '2125550188');
    await app.pressButton('Add to existing contact');
    await page.getByRole('searchbox').fill('Yuki Vance');
    await app.getRow('Yuki Vance').click();

    await app.pressButton('Save');

    await expect.poll(async () => (await app.readContact('yuki')).phones).toHaveLength(2);
  });
});

test.describe('touch screen', () => {
  test.use({ hasTouch: true });

  test('overlapping thumbs lose no digit', async ({ app, page, context }) => {
    await app.open();
    const session = await context.newCDPSession(page);
    const sendTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    const thumbs = [];
    for (const [index, character] of [...'4679'].entries()) {
      thumbs.push({ id: index, ...(await getCenter(getKey(app, character))) });
    }

    // Each thumb lands before the previous one lifts.
    await sendTouch('touchStart', [thumbs[0]]);
    for (let index = 1; index < thumbs.length; index++) {
      await sendTouch('touchStart', [thumbs[index - 1], thumbs[index]]);
      await sendTouch('touchEnd', [thumbs[index - 1]]);
    }
    await sendTouch('touchEnd', []);

    await expect(getTypedNumber(app)).toHaveText('4679');
  });

  test('a tap types once', async ({ app }) => {
    await app.open();

    for (const character of '558') await getKey(app, character).tap();

    await expect(getTypedNumber(app)).toHaveText('558');
  });
});

test.describe('compact keypad', () => {
  for (const [candidateLabel, chipText] of [
    ['name', 'Zack Taylor'],
    ['number', '1'],
  ]) {
    test(`a chip labelled by ${candidateLabel} calls`, async ({ app, page }) => {
      await app.open();
      await applySettings(app, { keyboard: 'compact', candidateLabel });
      await typeKeys(app, '922582');
      const chip = page.getByRole('button', { name: 'Call 1, Zack Taylor' });
      await expect(chip).toHaveText(chipText);

      await chip.click();

      await expect.poll(() => readCallPromptUrls(app)).toEqual([ZACK_URL]);
    });
  }
});

test.describe('one-handed keypad', () => {
  const getKeypadCenter = async (app) => (await getCenter(getKey(app, '5'))).x;

  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.pressButton('One-handed keypad');
  });

  test('starts on the right', async ({ app }) => {
    await expect.poll(() => getKeypadCenter(app)).toBeGreaterThan(215);
  });

  test('stays on the left after a restart', async ({ app }) => {
    await app.pressButton('Move keypad left');

    await app.relaunch();

    await expect.poll(() => getKeypadCenter(app)).toBeLessThan(175);
  });

  test('returns to full width', async ({ app }) => {
    await app.pressButton('Full-width keypad');

    await expect.poll(() => getKeypadCenter(app)).toBeCloseTo(195, 0);
  });
});

test.describe('quick dial', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open();
    await holdKey(app, '2');
    await app.pressButton('Choose a contact');
    await page.getByRole('searchbox').fill('Zack Taylor');
    await app.getRow('Zack Taylor').click();
    await app.getRow('+1 415 555 0177').click();
    await app.relaunch();
  });

  test('holding an assigned key calls the chosen number', async ({ app }) => {
    await holdKey(app, '2');

    await expect.poll(() => readCallPromptUrls(app)).toEqual(['tel:+14155550177']);
  });

  test('a removed slot is empty', async ({ app }) => {
    await app.pressButton('Keypad options');
    await app.pressButton('Quick dial');
    await app.pressButton('Key 2, Zack Taylor');

    await app.pressButton('Remove');

    await expect(app.getRow('Key 2, Not set')).toBeVisible();
  });
});

test.describe('Android', () => {
  test.beforeEach(({ app }) => app.open({ platform: 'android' }));

  test('one tap starts the call', async ({ app, page }) => {
    await typeKeys(app, '98');

    await getCandidate(app, 'Zack Taylor').click();

    await expect
      .poll(() => page.evaluate(() => window.preview.device.directCallUrls))
      .toEqual([ZACK_URL]);
  });

  test('a service code goes to the system dialer', async ({ app }) => {
    await typeKeys(app, '*123#');

    await app.pressButton('Call');

    await expect.poll(() => readCallPromptUrls(app)).toEqual(['tel:*123%23']);
  });
});
