import { defineConfig } from '@playwright/test';

import { baseConfig } from './dev/browserTests/baseConfig';

export default defineConfig({ ...baseConfig, testDir: '__tests__/e2e' });
