import { expect } from '@playwright/test';
import path from 'node:path';

import { test as previewTest } from '../browserTests/previewTest';
import { findAccessibilityViolations } from './findAccessibilityViolations';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** Long enough for a sheet's transition and for thumbnails. */
const SETTLE_TIME_MS = 400;

const NOTCH_INSETS = { top: 47, bottom: 34 };
const STATUS_BAR_INSETS = { top: 20 };

/** A test whose `capture` fixture saves a screenshot and checks its accessibility. */
export const test = previewTest.extend<{ capture: (name: string) => Promise<void> }>({
  capture: async ({ page, context, viewport }, runTest, testInfo) => {
    const insets = viewport?.width === 320 ? STATUS_BAR_INSETS : NOTCH_INSETS;
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await runTest(async (name) => {
      await page.waitForTimeout(SETTLE_TIME_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, testInfo.project.name, `${name}.png`),
        style: '.system-notice, .__expo_fast_refresh { display: none !important }',
      });
      expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
    });
  },
});
