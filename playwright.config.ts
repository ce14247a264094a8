import { defineConfig } from '@playwright/test';

import { baseConfig } from './dev/browserTests/baseConfig';

export default defineConfig({
  ...baseConfig,
  testDir: '__tests__/e2e',
  // A shared machine can stall past a timeout. A test that passes on retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
});
